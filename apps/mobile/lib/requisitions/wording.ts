import { counted, dotted, formatAge, formatDay, formatMoneyRange } from '@hiring/shared/format';
import {
  wasApproved,
  type HistoryEntry,
  type Requisition,
  type RequisitionSummary,
} from '@hiring/shared/requisitions';
import { PAY_PERIOD_LABELS, WORKPLACE_LABELS } from '@hiring/shared/terms';

export function payRange(
  { salaryMin, salaryMax, currency }: RequisitionSummary,
  locale: string,
): string | null {
  return salaryMin === null || salaryMax === null
    ? null
    : formatMoneyRange(salaryMin, salaryMax, currency, locale);
}

export function payText(job: RequisitionSummary, locale: string): string | null {
  const range = payRange(job, locale);
  return range && `${range} ${PAY_PERIOD_LABELS[job.payPeriod]}`;
}

export function placeText({ location, workplace }: RequisitionSummary): string {
  return location ? `${location}, ${WORKPLACE_LABELS[workplace].toLowerCase()}` : WORKPLACE_LABELS[workplace];
}

export function seatsText({ status, filled, headcount, applicants }: RequisitionSummary): string {
  if (!wasApproved(status) || status === 'approved') return counted(headcount, 'seat');
  return dotted(`${filled} of ${headcount} filled`, applicants !== null && counted(applicants, 'applicant'));
}

/** What a list says of where a requisition stands. */
export function standingText(job: RequisitionSummary, zone: string): string {
  const since = formatAge(job.movedAt, zone);
  if (job.waitingOn) {
    return `${job.status === 'pending_approval' ? 'Waiting' : 'Change waiting'} on ${job.waitingOnMe ? 'you' : job.waitingOn}`;
  }
  return {
    draft: `Edited ${formatAge(job.editedAt, zone)}`,
    pending_approval: 'Needs an approver',
    approved: 'Ready to open',
    rejected: `Rejected ${since}`,
    open: job.deadline ? `Deadline ${formatDay(job.deadline, 'd MMM')}` : `Opened ${since}`,
    on_hold: `Held ${since}`,
    closed: `Closed ${since}`,
  }[job.status];
}

const isDraftEdit = ({ kind, toStatus }: HistoryEntry): boolean => kind === 'edit' && toStatus === 'draft';

/** A draft saves at every pause, so one person's run of edits reads as one. Entries come newest first. */
export function foldDraftEdits(entries: HistoryEntry[]): HistoryEntry[] {
  const folded: HistoryEntry[] = [];
  for (const entry of entries) {
    const later = folded.at(-1);
    if (!later || !isDraftEdit(later) || !isDraftEdit(entry) || later.actorId !== entry.actorId) {
      folded.push(entry);
      continue;
    }
    const byTerm = new Map(entry.differences.map((difference) => [difference.term, difference]));
    for (const each of later.differences) {
      byTerm.set(each.term, { ...each, before: byTerm.get(each.term)?.before ?? each.before });
    }
    folded[folded.length - 1] = { ...later, differences: [...byTerm.values()] };
  }
  return folded;
}

export function costText(
  cost: { min: number; max: number } | null,
  currency: string,
  locale: string,
): string | null {
  return cost && formatMoneyRange(cost.min, cost.max, currency, locale);
}

export function openApplicationsOf({ stages }: Requisition): number {
  return stages.reduce((sum, { kind, count }) => sum + (kind === 'active' ? count : 0), 0);
}
