import { z } from 'zod';
import { endpoint, field, LIMITS, out, pageOf, pageQuery } from '../api';
import {
  conflictSchema,
  feedbackSchema,
  interviewSchema,
  interviewTermsSchema,
  slotSchema,
} from './interview';

const decisions = {
  /** Save although an interviewer has a conflict. */
  confirm: z.boolean().optional(),
  /** Add hiring managers among the interviewers to the hiring team, if they are not on it. */
  addToTeam: z.boolean().optional(),
};

export const newInterviewSchema = interviewTermsSchema.extend({ applicationId: field.id, ...decisions });
export const interviewChangeSchema = interviewTermsSchema.partial().extend(decisions);
export const slotCheckSchema = slotSchema.extend({
  applicationId: field.id,
  interviewId: field.id.optional(),
});

export const interviewQuery = pageQuery.extend({
  candidateId: field.id.optional(),
  applicationId: field.id.optional(),
  /** Only those that rejecting these applications would cancel. */
  upcomingOf: field.queryList(field.id, LIMITS.pageRows).optional(),
});

const saved = interviewSchema.extend({ conflicts: z.array(conflictSchema) });

export const interviewApi = {
  list: endpoint('GET', '/interviews', {
    summary: 'List interviews, newest first',
    query: interviewQuery,
    reply: pageOf(interviewSchema),
  }),
  check: endpoint('POST', '/interviews/check', {
    summary:
      "A time's conflicts, and the interviewers who are outside the hiring team. Saves and sends nothing",
    needs: 'recruit',
    body: slotCheckSchema,
    reply: z.object({
      conflicts: z.array(conflictSchema),
      outsiders: z.array(z.object({ id: out.id, name: z.string() })),
    }),
  }),
  schedule: endpoint('POST', '/interviews', {
    summary: 'Schedule an interview and email the invitations. A 409 lists `conflicts`, unless confirmed',
    needs: 'recruit',
    body: newInterviewSchema,
    reply: saved,
    status: 201,
  }),
  read: endpoint('GET', '/interviews/:id', { summary: 'Read an interview', reply: interviewSchema }),
  reschedule: endpoint('PATCH', '/interviews/:id', {
    summary: "Change an interview's time, place or interviewers, and update the invitations",
    needs: 'recruit',
    body: interviewChangeSchema,
    reply: saved,
  }),
  cancel: endpoint('POST', '/interviews/:id/cancel', {
    summary: 'Cancel an interview and its invitations',
    needs: 'recruit',
    reply: interviewSchema,
  }),
  complete: endpoint('POST', '/interviews/:id/done', {
    summary: 'Mark an interview as done',
    needs: 'recruit',
    reply: interviewSchema,
  }),
  giveFeedback: endpoint('POST', '/interviews/:id/feedback', {
    summary: 'Give or replace your feedback, as an interviewer',
    body: feedbackSchema,
    reply: interviewSchema,
  }),
};
