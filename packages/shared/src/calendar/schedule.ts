import { z } from 'zod';
import { endpoint, field, out } from '../api';

export const calendarAddressSchema = z.object({
  address: field
    .prose(2000)
    .overwrite((address) => address.replace(/^webcals?:/i, 'https:'))
    .check(
      z.url({ protocol: /^https?$/, error: 'Paste an address that starts with https:// or webcal://.' }),
    ),
});

export const remindersSchema = z.object({
  /** Minutes before an interview; empty for no reminder. */
  interviewLeadMin: field.whole(1, 1440).nullable(),
  remindOfTasks: z.boolean(),
});
export type ReminderSettings = z.output<typeof remindersSchema>;

export const scheduleSchema = remindersSchema.extend({
  /** The connected calendar's host. Its full address is a secret, and is never returned. */
  host: z.string().nullable(),
  syncedAt: out.instant.nullable(),
  syncError: z.string().nullable(),
  hasFeed: z.boolean(),
});
export type Schedule = z.output<typeof scheduleSchema>;

const reply = scheduleSchema;

export const scheduleApi = {
  read: endpoint('GET', '/me/schedule', { summary: 'Your calendar sync, feed and reminders', reply }),
  connect: endpoint('PUT', '/me/schedule/calendar', {
    summary: 'Connect your calendar by its ICS address, and read it at once',
    body: calendarAddressSchema,
    reply,
  }),
  sync: endpoint('POST', '/me/schedule/sync', { summary: 'Read your calendar now', reply }),
  disconnect: endpoint('DELETE', '/me/schedule/calendar', {
    summary: 'Forget your calendar and its busy blocks',
    reply,
  }),
  setReminders: endpoint('PATCH', '/me/schedule/reminders', {
    summary: 'Choose your reminders',
    body: remindersSchema.partial(),
    reply,
  }),
  newFeed: endpoint('POST', '/me/schedule/feed', {
    summary:
      'Make a private feed of your interviews, which replaces the earlier one. Its address is shown once',
    reply: out.link,
  }),
  revokeFeed: endpoint('DELETE', '/me/schedule/feed', { summary: 'Revoke your private feed', reply }),
  feed: endpoint('GET', '/public/calendar-feeds/:token', {
    summary: "A member's interviews as an ICS file",
    public: true,
  }),
};
