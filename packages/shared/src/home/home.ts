import { z } from 'zod';
import { endpoint, out } from '../api';

/** In the order that Home lists them. */
export const TODO_KINDS = [
  'approval',
  'offer',
  'requisition',
  'feedback',
  'task',
  'deletion',
  'setup',
] as const;
export type TodoKind = (typeof TODO_KINDS)[number];

const entry = { title: z.string(), detail: z.string(), path: z.string() };

export const homeSchema = z.object({
  counts: z.object({
    approvals: z.int(),
    interviewsToday: z.int(),
    openRequisitions: z.int(),
    newApplicants: z.int(),
    unread: z.int(),
  }),
  todos: z.array(z.object({ kind: z.enum(TODO_KINDS), ...entry })),
  today: z.array(z.object({ start: out.instant, ...entry })),
});
export type Home = z.output<typeof homeSchema>;

export const homeApi = {
  read: endpoint('GET', '/home', {
    summary: "Your counts, what needs you, and today's interviews",
    reply: homeSchema,
  }),
};
