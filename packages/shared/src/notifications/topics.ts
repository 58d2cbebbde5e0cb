import { z } from 'zod';

export const TOPIC_LABELS = {
  approval_asked: 'A decision is asked of me',
  approval_reminder: 'Reminders and nudges',
  approval_decided: 'Decisions on my requests',
  comment: 'Comments on requests',
  requisition: 'Changes to my requisitions',
  applicant: 'Applications, replies and answers',
  interview: 'Interviews',
  offer: 'Offers',
  task: 'Onboarding tasks',
  deletion: 'Deletion requests',
} as const;
export type Topic = keyof typeof TOPIC_LABELS;
export const TOPICS = Object.keys(TOPIC_LABELS) as Topic[];

const channelsSchema = z.object({ inbox: z.boolean(), email: z.boolean() });
export type Channels = z.output<typeof channelsSchema>;

export const preferencesSchema = z.partialRecord(z.enum(TOPICS), channelsSchema);
export type Preferences = z.output<typeof preferencesSchema>;

/** Applicants can arrive by the hundred, so they are not emailed unless a member asks. */
export function channelsFor(preferences: Preferences, topic: Topic): Channels {
  return preferences[topic] ?? { inbox: true, email: topic !== 'applicant' };
}
