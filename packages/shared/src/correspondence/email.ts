import { z } from 'zod';
import { endpoint, field, LIMITS } from '../api';
import { timelineEntrySchema } from '../candidates';

export const emailSchema = z.object({
  subject: field.text(200),
  body: field.prose(LIMITS.noteChars).min(1, 'Write the message first.'),
  applicationId: field.id.nullish(),
});

export const emailApi = {
  send: endpoint('POST', '/candidates/:id/emails', {
    summary: 'Email a candidate. The email and their replies join the timeline',
    needs: 'recruit',
    body: emailSchema,
    reply: timelineEntrySchema,
    status: 201,
  }),
};
