import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';

export const departmentSchema = z.object({
  id: out.id,
  companyId: out.id,
  name: z.string(),
  budgetHeadcount: z.int(),
  /** Decides its requests, unless a policy applies. */
  approverId: out.id.nullable(),
});
export type Department = z.output<typeof departmentSchema>;

export const departmentInputSchema = z.object({
  name: field.text(80),
  budgetHeadcount: field.whole(0, 100_000),
  approverId: field.id.nullish(),
  /** Kept in the budget's history. */
  note: field.prose(500).optional(),
});
export type DepartmentInput = z.output<typeof departmentInputSchema>;

const budgetChangeSchema = z.object({
  id: out.id,
  /** Empty for the budget that the department began with. */
  before: z.int().nullable(),
  after: z.int(),
  note: z.string().nullable(),
  memberName: z.string().nullable(),
  at: out.instant,
});

export const departmentApi = {
  list: endpoint('GET', '/departments', {
    summary: 'List departments',
    query: pageQuery,
    reply: pageOf(departmentSchema),
  }),
  read: endpoint('GET', '/departments/:id', { summary: 'Read a department', reply: departmentSchema }),
  create: endpoint('POST', '/departments', {
    summary: 'Add a department with its budget',
    needs: 'administer',
    body: departmentInputSchema,
    reply: departmentSchema,
    status: 201,
  }),
  update: endpoint('PATCH', '/departments/:id', {
    summary: "Change a department's name, budget or approver. A budget may be cut below its use",
    needs: 'administer',
    body: departmentInputSchema.partial(),
    reply: departmentSchema,
  }),
  remove: endpoint('DELETE', '/departments/:id', {
    summary: 'Remove a department that has no requisitions',
    needs: 'administer',
  }),
  history: endpoint('GET', '/departments/:id/budget-history', {
    summary: "The changes to a department's budget, newest first",
    needs: 'administer',
    query: pageQuery,
    reply: pageOf(budgetChangeSchema),
  }),
};
