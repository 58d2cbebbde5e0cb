import type { ReminderSettings } from '@hiring/shared/calendar';
import { counted, dotted, formatIn, instantAt } from '@hiring/shared/format';
import { placeOf, type InterviewSummary } from '@hiring/shared/interviews';

export type Permission = 'granted' | 'denied' | 'undetermined';

export interface Reminder {
  at: number;
  title: string;
  body: string;
  path: string;
}

/** iOS keeps 64 for an app, and drops the rest silently. */
const MOST_REMINDERS = 60;

interface Coming {
  interviews: InterviewSummary[];
  tasks: { due: string }[];
}

/** The next reminders, soonest first. They show on a locked screen, so they name no candidate. */
export function planReminders(
  { interviewLeadMin, remindOfTasks }: ReminderSettings,
  { interviews, tasks }: Coming,
  zone: string,
): Reminder[] {
  const forInterviews = interviews
    .filter(({ status }) => status === 'scheduled' && interviewLeadMin !== null)
    .map(({ id, start, requisitionTitle, location }) => ({
      at: Date.parse(start) - (interviewLeadMin ?? 0) * 60_000,
      title: `Interview on ${formatIn(start, zone, "EEEE 'at' HH:mm")}`,
      body: dotted(requisitionTitle, placeOf(location)),
      path: `/interviews/${id}`,
    }));
  const dueDays = remindOfTasks ? tasks.map(({ due }) => due) : [];
  const forTasks = [...new Set(dueDays)].map((day) => ({
    at: instantAt(day, '09:00', zone).getTime(),
    title: `${counted(dueDays.filter((due) => due === day).length, 'onboarding task')} due today`,
    body: 'Open Hiring to see your tasks.',
    path: '/tasks',
  }));
  return [...forInterviews, ...forTasks]
    .filter(({ at }) => at > Date.now())
    .sort((a, b) => a.at - b.at)
    .slice(0, MOST_REMINDERS);
}
