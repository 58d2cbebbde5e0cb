import { z } from 'zod';
import { endpoint, field, out, pageOf, pageQuery } from '../api';
import { MAX_STEPS } from '../approvals';
import { rejectionEmailSchema } from '../candidates/application';
import { historyEntrySchema } from './history';
import { REQUISITION_STATUSES } from './moves';
import { requisitionSchema, requisitionSummarySchema } from './requisition';
import { termsSchema } from './terms';

export const remarkSchema = field.prose(2000);
export const noteSchema = remarkSchema.min(1, 'This is required.');
const remark = remarkSchema.optional();
const version = field.whole(1, 2 ** 31 - 1);
const shortfall = field.whole(1, 1_000_000);

/** What the approver saw. `step` counts from 0. */
const decision = { version, step: field.whole(0, MAX_STEPS).optional() };

/** For admins. `shortfall` is the one they saw: the call is refused if it has grown since. */
const overriding = z.object({ overrideNote: remark, shortfall: shortfall.optional() });
export type Overriding = z.output<typeof overriding>;

/** `email` goes to each applicant who is rejected. */
export const settlingSchema = z.object({
  openApplications: z.enum(['keep', 'reject'], 'Choose one.'),
  email: rejectionEmailSchema.optional(),
});
export type Settling = z.output<typeof settlingSchema>;

const filters = z.object({
  q: field.prose(200).optional(),
  departmentId: field.id.optional(),
  scope: z.enum(['mine', 'waiting']).optional(),
});

const reply = requisitionSchema;

export const requisitionApi = {
  list: endpoint('GET', '/requisitions', {
    summary: 'List the requisitions that you may read, newest first',
    query: pageQuery.extend({
      ...filters.shape,
      status: field.queryList(z.enum(REQUISITION_STATUSES)).optional(),
    }),
    reply: pageOf(requisitionSummarySchema),
  }),
  counts: endpoint('GET', '/requisition-counts', {
    summary: 'Count the requisitions that you may read, by status',
    query: filters,
    reply: z.object({ statuses: z.partialRecord(z.enum(REQUISITION_STATUSES), z.int()), waiting: z.int() }),
  }),
  read: endpoint('GET', '/requisitions/:id', { summary: 'Read a requisition', reply }),
  history: endpoint('GET', '/requisitions/:id/history', {
    summary: "A requisition's history, newest first",
    query: pageQuery,
    reply: pageOf(historyEntrySchema),
  }),
  hires: endpoint('GET', '/departments/:id/hires', {
    summary: 'The hires of a department that a backfill can replace, as far as you may see them',
    query: pageQuery,
    reply: pageOf(z.object({ id: out.id, name: z.string(), title: z.string() })),
  }),
  create: endpoint('POST', '/requisitions', {
    summary: 'Save a draft, which needs only a title',
    body: termsSchema.partial().required({ title: true }),
    reply,
    status: 201,
  }),
  update: endpoint('PATCH', '/requisitions/:id', {
    summary: 'Edit a requisition. After approval, an edit that needs approving becomes a change request',
    body: termsSchema.partial().extend({ version, changeNote: remark, ...overriding.shape }),
    reply,
  }),
  remove: endpoint('DELETE', '/requisitions/:id', { summary: 'Delete a draft that was never submitted' }),
  duplicate: endpoint('POST', '/requisitions/:id/duplicate', {
    summary: 'Start a draft from this requisition',
    reply,
    status: 201,
  }),
  addToTeam: endpoint('POST', '/requisitions/:id/team', {
    summary: 'Add members to the hiring team',
    body: z.object({ memberIds: z.array(field.id).min(1).max(100) }),
    reply,
  }),
  submit: endpoint('POST', '/requisitions/:id/submit', {
    summary: 'Submit a draft for approval. Over budget, the answer is 409 with the shortfall',
    body: overriding.extend({ version: version.optional() }),
    reply,
  }),
  askAdmin: endpoint('POST', '/requisitions/:id/ask-admin', {
    summary: 'Ask the admins for the seats that the budget lacks',
    body: z.object({
      note: remark,
      wanted: termsSchema.pick({ departmentId: true, headcount: true }).optional(),
    }),
    reply,
  }),
  override: endpoint('POST', '/requisitions/:id/override', {
    summary: 'Let a draft, a pending request or a change request exceed the budget, without deciding it',
    needs: 'administer',
    body: z.object({ overrideNote: noteSchema, shortfall }),
    reply,
  }),
  withdraw: endpoint('POST', '/requisitions/:id/withdraw', {
    summary: 'Take back a pending request, or a pending change request',
    reply,
  }),
  approve: endpoint('POST', '/requisitions/:id/approve', {
    summary: 'Approve the current step of a request, or of its change request',
    body: overriding.extend(decision),
    reply,
  }),
  reject: endpoint('POST', '/requisitions/:id/reject', {
    summary: 'Reject a request, or its change request',
    body: z.object({ ...decision, reason: noteSchema }),
    reply,
  }),
  revise: endpoint('POST', '/requisitions/:id/revise', {
    summary: 'Make a rejected request a draft again',
    reply,
  }),
  open: endpoint('POST', '/requisitions/:id/open', {
    summary: 'Open an approved requisition, or resume one that is on hold',
    reply,
  }),
  hold: endpoint('POST', '/requisitions/:id/hold', {
    summary: 'Put an open requisition on hold',
    body: z.object({ reason: remark }),
    reply,
  }),
  close: endpoint('POST', '/requisitions/:id/close', {
    summary: 'Close a requisition, or cancel an approved one. Say what becomes of open applications',
    body: settlingSchema.partial().extend({ reason: remark }),
    reply,
  }),
  settle: endpoint('POST', '/requisitions/:id/settle', {
    summary: 'Reject or keep the other applications of a requisition that closed itself',
    body: settlingSchema,
    reply,
  }),
  reopen: endpoint('POST', '/requisitions/:id/reopen', {
    summary: 'Reopen a closed requisition for its unfilled seats, with a budget check',
    body: overriding,
    reply,
  }),
};
