import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { interviewSummarySchema } from '../interviews';

export const LONGEST_SPAN_DAYS = 366;

const busyBlockSchema = z.object({
  id: out.id,
  memberId: out.id,
  start: out.instant,
  end: out.instant,
});

export const newBusyBlockSchema = z
  .object({ memberId: field.id.optional(), start: field.instant, end: field.instant })
  .refine(({ start, end }) => !(new Date(end) <= new Date(start)), {
    path: ['end'],
    error: 'The end must be after the start.',
  });

export const calendarSchema = z.object({
  interviews: z.array(interviewSummarySchema),
  deadlines: z.array(z.object({ requisitionId: out.id, title: z.string(), deadline: out.day })),
  busyBlocks: z.array(busyBlockSchema),
});
export type CalendarData = z.output<typeof calendarSchema>;

const bound = z.union([field.day, field.instant], 'Give a date, or a date and time with its zone.');
export const calendarQuery = z.object({
  from: bound,
  to: bound,
  memberIds: field.queryList(field.id).optional(),
});

export const calendarApi = {
  read: endpoint('GET', '/calendar', {
    summary: 'Interviews, deadlines and busy blocks. Plain dates are read in your zone, both days included',
    query: calendarQuery,
    reply: calendarSchema,
  }),
  busyBlocks: endpoint('GET', '/busy-blocks', {
    summary: "A member's coming busy blocks that were added by hand; your own by default",
    query: pageQuery.extend({ memberId: field.id.optional() }),
    reply: pageOf(busyBlockSchema),
  }),
  addBusyBlock: endpoint('POST', '/busy-blocks', {
    summary: 'Add a busy block. Recruiters and admins may add one for someone else',
    body: newBusyBlockSchema,
    reply: busyBlockSchema,
    status: 201,
  }),
  removeBusyBlock: endpoint('DELETE', '/busy-blocks/:id', {
    summary: 'Remove a busy block that was added by hand',
  }),
};
