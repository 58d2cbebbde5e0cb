import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { preferencesSchema, TOPICS } from './topics';

export const notificationSchema = z.object({
  id: out.id,
  topic: z.enum(TOPICS),
  title: z.string(),
  body: z.string(),
  /** The screen of the staff app that it leads to. */
  path: z.string(),
  at: out.instant,
  readAt: out.instant.nullable(),
});
export type Notification = z.output<typeof notificationSchema>;

export const notificationApi = {
  list: endpoint('GET', '/notifications', {
    summary: 'Your inbox, newest first',
    query: pageQuery,
    reply: pageOf(notificationSchema),
  }),
  markRead: endpoint('POST', '/notifications/read', {
    summary: 'Mark one notification as read, or all without an id',
    body: z.object({ id: field.id.optional() }),
  }),
  preferences: endpoint('GET', '/me/notifications', {
    summary: 'Your choices of what reaches you; topics left out have their defaults',
    reply: preferencesSchema,
  }),
  setPreferences: endpoint('PATCH', '/me/notifications', {
    summary: 'Choose what reaches you',
    body: preferencesSchema,
    reply: preferencesSchema,
  }),
};
