import { z } from 'zod';
import { endpoint, field, LIMITS, out, pageOf, pageQuery } from '../api';
import { deliverySchema } from '../mail';

export const TIMELINE_TYPES = ['note', 'email_out', 'email_in', 'stage_change', 'system'] as const;
export type TimelineType = (typeof TIMELINE_TYPES)[number];

export const timelineEntrySchema = z.object({
  id: out.id,
  candidateId: out.id,
  applicationId: out.id.nullable(),
  type: z.enum(TIMELINE_TYPES),
  subject: z.string().nullable(),
  body: z.string(),
  authorId: out.id.nullable(),
  authorName: z.string().nullable(),
  /** How an outgoing email has fared. */
  delivery: deliverySchema.nullable(),
  at: out.instant,
});
export type TimelineEntry = z.output<typeof timelineEntrySchema>;

export const noteSchema = z.object({
  /** Made by the client, so that sending a note again adds nothing. */
  id: field.id.optional(),
  body: field.prose(LIMITS.noteChars).min(1, 'Write the note first.'),
  applicationId: field.id.nullish(),
});
export type Note = z.output<typeof noteSchema>;

export const timelineApi = {
  list: endpoint('GET', '/candidates/:id/timeline', {
    summary: "A candidate's notes, emails and stage changes, newest first",
    query: pageQuery,
    reply: pageOf(timelineEntrySchema),
  }),
  addNote: endpoint('POST', '/candidates/:id/notes', {
    summary: 'Add a note. A repeat with the same `id` succeeds and adds nothing',
    body: noteSchema,
    reply: timelineEntrySchema,
    status: 201,
  }),
};
