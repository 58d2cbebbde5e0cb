import { counted, dotted, formatAge, formatDay, formatMoneyRange } from '@hiring/shared/format';
import { wasApproved, type Requisition, type RequisitionSummary } from '@hiring/shared/requisitions';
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
