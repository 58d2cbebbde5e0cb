import { z } from 'zod';
import { can, type Actor } from '../access';
import { field, out } from '../api';
import { formatIn, zoneName, type Moment } from '../format';

export const INTERVIEW_STATUSES = ['scheduled', 'done', 'cancelled'] as const;
export type InterviewStatus = (typeof INTERVIEW_STATUSES)[number];
export const INTERVIEW_STATUS_LABELS: Record<InterviewStatus, string> = {
  scheduled: 'Scheduled',
  done: 'Done',
  cancelled: 'Cancelled',
};

const INTERVIEW_ACTIONS = ['reschedule', 'cancel', 'complete', 'feedback'] as const;
export type InterviewAction = (typeof INTERVIEW_ACTIONS)[number];

export const LONGEST_INTERVIEW_MIN = 720;

export const slotSchema = z.object({
  start: field.instant,
  durationMin: field.whole(5, LONGEST_INTERVIEW_MIN),
  interviewerIds: z
    .array(field.id)
    .min(1, 'Choose at least one interviewer.')
    .max(20, 'Choose at most 20 interviewers.')
    .overwrite((ids) => [...new Set(ids)]),
});
export type Slot = z.output<typeof slotSchema>;

export const interviewTermsSchema = slotSchema.extend({ location: field.text(1000) });
export type InterviewTerms = z.output<typeof interviewTermsSchema>;

export const feedbackSchema = z.object({
  rating: z.int('Choose a rating.').min(1, 'Rate from 1 to 5.').max(5, 'Rate from 1 to 5.'),
  text: field.prose(10_000).default(''),
});

export const conflictSchema = z.object({
  memberId: out.id,
  memberName: z.string(),
  kind: z.enum(['interview', 'busy']),
  start: out.instant,
  end: out.instant,
});
export type Conflict = z.output<typeof conflictSchema>;

export const interviewSummarySchema = z.object({
  id: out.id,
  applicationId: out.id,
  candidateId: out.id,
  candidateName: z.string(),
  requisitionTitle: z.string(),
  start: out.instant,
  durationMin: z.int(),
  interviewerIds: z.array(out.id),
  location: z.string(),
  status: z.enum(INTERVIEW_STATUSES),
});
export type InterviewSummary = z.output<typeof interviewSummarySchema>;

export const interviewSchema = interviewSummarySchema.extend({
  interviewerNames: z.array(z.string()),
  feedback: z.array(
    z.object({ memberId: out.id, memberName: z.string(), rating: z.int(), text: z.string() }),
  ),
  actions: z.array(z.enum(INTERVIEW_ACTIONS)),
});
export type Interview = z.output<typeof interviewSchema>;

interface Timed {
  start: Moment;
  durationMin: number;
}

export function endOf({ start, durationMin }: Timed): Date {
  return new Date(new Date(start).getTime() + durationMin * 60_000);
}

/** `10:30–11:15`. */
export function formatHours(start: Moment, end: Moment, zone: string): string {
  return `${formatIn(start, zone, 'HH:mm')}–${formatIn(end, zone, 'HH:mm')}`;
}

/** `Monday 15 March 2027, 10:00–10:45 New York time`. */
export function formatSlot(slot: Timed, zone: string): string {
  const day = formatIn(slot.start, zone, 'EEEE d MMMM yyyy');
  return `${day}, ${formatHours(slot.start, endOf(slot), zone)} ${zoneName(zone)} time`;
}

/** The video link in a location, if it holds one. */
export function linkIn(location: string): string | undefined {
  return /https?:\/\/\S+[^\s.,;)]/i.exec(location)?.[0];
}

export function placeOf(location: string): string {
  return linkIn(location) ? 'Video' : location;
}

export function interviewActions(
  actor: Actor,
  interview: { status: InterviewStatus; start: Moment; interviewerIds: string[] },
  now: Date = new Date(),
): InterviewAction[] {
  const mayChange = can(actor, 'recruit') && interview.status === 'scheduled';
  const hasBegun = new Date(interview.start) <= now;
  const allowed: Record<InterviewAction, boolean> = {
    reschedule: mayChange,
    cancel: mayChange,
    complete: mayChange && hasBegun,
    feedback: interview.status !== 'cancelled' && hasBegun && interview.interviewerIds.includes(actor.id),
  };
  return INTERVIEW_ACTIONS.filter((action) => allowed[action]);
}
