import { endOf } from '@hiring/shared/interviews';
import type { ICalCalendarData, ICalEventData, ICalEventStatus } from 'ical-generator';
import type { InterviewRow } from './interview-rows';

const uidOf = (id: string): string => `${id}@interview.hiring`;

/** The interview that a calendar's UID stands for. Outlook wraps a foreign UID in hexadecimal. */
export function interviewIdIn(uid: string): string | undefined {
  const plain = /^[\da-f]+$/i.test(uid) ? Buffer.from(uid, 'hex').toString('latin1') : uid;
  return /([\da-f]{8}(?:-[\da-f]{4}){3}-[\da-f]{12})@interview\.hiring/.exec(plain)?.[1];
}

/** Only someone who may see the candidate is told who it is. */
export function staffTitle(row: InterviewRow, maySee: boolean): string {
  return maySee ? `Interview: ${row.candidateName}, ${row.requisitionTitle}` : 'Interview';
}

interface Entry extends Pick<ICalEventData, 'organizer' | 'attendees'> {
  interview: InterviewRow;
  title: string;
  cancelled?: boolean;
}

/** Interviews as an ICS file, in UTC. */
export async function calendarFile(calendar: ICalCalendarData, entries: Entry[]): Promise<string> {
  const { default: ical } = await import('ical-generator');
  const events = entries.map(({ interview, title, cancelled, ...people }) => ({
    id: uidOf(interview.id),
    sequence: interview.sequence,
    start: interview.start,
    end: endOf(interview),
    summary: title,
    location: interview.location || null,
    status: (cancelled ? 'CANCELLED' : 'CONFIRMED') as ICalEventStatus,
    ...people,
  }));
  return ical({ prodId: '//Hiring//Interviews//EN', ...calendar, events }).toString();
}
