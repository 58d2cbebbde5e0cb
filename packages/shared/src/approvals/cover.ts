import { z } from 'zod';
import { endpoint, field, out, pageOf } from '../api';

export const coverInputSchema = z
  .object({
    /** Who is away: you, unless an admin names someone else. */
    memberId: field.id.optional(),
    delegateId: field.id,
    firstDay: field.day,
    lastDay: field.day,
  })
  .refine(({ firstDay, lastDay }) => firstDay <= lastDay, {
    path: ['lastDay'],
    error: 'The last day cannot be before the first.',
  });
export type CoverInput = z.output<typeof coverInputSchema>;

export const coverSchema = z.object({
  id: out.id,
  memberId: out.id,
  memberName: z.string().nullable(),
  delegateId: out.id,
  delegateName: z.string().nullable(),
  firstDay: out.day,
  lastDay: out.day,
  inForce: z.boolean(),
  actions: z.array(z.literal('end')),
});
export type Cover = z.output<typeof coverSchema>;

export const coverApi = {
  list: endpoint('GET', '/covers', {
    summary: "Current and coming cover that involves you, or for an admin everyone's",
    reply: pageOf(coverSchema),
  }),
  create: endpoint('POST', '/covers', {
    summary: "Hand approvals to someone else between two days, both included, in the company's zone",
    body: coverInputSchema,
    reply: coverSchema,
    status: 201,
  }),
  remove: endpoint('DELETE', '/covers/:id', { summary: 'End or call off a cover' }),
};
