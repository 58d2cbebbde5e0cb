import { z } from 'zod';
import { endpoint, field, out, pageOf } from '../api';
import { SEAT_COLUMNS } from './budget';

const columns = { approved: z.int(), open: z.int(), filled: z.int(), pending: z.int() };

export const headcountRowSchema = z.object({
  departmentId: out.id,
  name: z.string(),
  budgeted: z.int(),
  ...columns,
});
export type HeadcountRow = z.output<typeof headcountRowSchema>;

/** A department's seats before a request, and what the request would do to them. */
export const budgetEffectSchema = headcountRowSchema.extend({ requested: z.int(), shortfall: z.int() });
export type BudgetEffect = z.output<typeof budgetEffectSchema>;

export const seatHoldersSchema = z.object({
  items: z.array(z.object({ id: out.id, title: z.string(), status: z.string(), ...columns })),
  /** Seats on requisitions that the caller may not read. */
  hidden: z.int(),
  /** Seats on requisitions past the longest list that is sent. */
  more: z.int(),
});
export type SeatHolders = z.output<typeof seatHoldersSchema>;

export const headcountApi = {
  read: endpoint('GET', '/headcount', {
    summary: "Every department's budgeted, approved, open, filled and pending seats",
    reply: pageOf(headcountRowSchema).extend({ planYear: z.string() }),
  }),
  export: endpoint('POST', '/headcount/export', {
    summary: 'A short-lived link to the headcount table as CSV',
    needs: 'administer',
    reply: out.link,
  }),
  effect: endpoint('GET', '/departments/:id/budget-effect', {
    summary: 'What a request for some seats would do to the budget',
    query: z.object({
      requested: field.queryNumber(field.whole(0, 500)),
      replacesApplicationId: field.id.optional(),
    }),
    reply: budgetEffectSchema,
  }),
  holders: endpoint('GET', '/departments/:id/seats', {
    summary: "The requisitions behind one of a department's numbers, or behind all its used seats",
    query: z.object({ column: z.enum(SEAT_COLUMNS).optional() }),
    reply: seatHoldersSchema,
  }),
};
