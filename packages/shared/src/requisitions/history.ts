import { z } from 'zod';
import { out } from '../api';
import { differenceSchema } from './differences';
import { REQUISITION_STATUSES } from './moves';

export const HISTORY_LABELS = {
  create: 'Created',
  edit: 'Edited',
  submit: 'Submitted for approval',
  ask_admin: 'Asked an admin for budget',
  override: 'Budget overridden',
  withdraw: 'Withdrawn',
  approve_step: 'Approval given',
  reroute: 'Approver changed',
  approve: 'Approved',
  reject: 'Rejected',
  revise: 'Taken back to revise',
  open: 'Opened',
  cancel: 'Cancelled',
  hold: 'Put on hold',
  resume: 'Resumed',
  close: 'Closed',
  reopen: 'Reopened',
  settle: 'Remaining applicants settled',
  hire: 'Seat filled',
  undo_hire: 'Hire undone',
  request_change: 'Change requested',
  approve_change: 'Change approved',
  reject_change: 'Change rejected',
  withdraw_change: 'Change withdrawn',
} as const;
export type HistoryKind = keyof typeof HISTORY_LABELS;

export const historyEntrySchema = z.object({
  id: out.id,
  kind: z.enum(Object.keys(HISTORY_LABELS) as HistoryKind[]),
  fromStatus: z.enum(REQUISITION_STATUSES).nullable(),
  toStatus: z.enum(REQUISITION_STATUSES),
  /** Empty where the requisition acted by itself. */
  actorId: out.id.nullable(),
  actorName: z.string().nullable(),
  note: z.string().nullable(),
  differences: z.array(differenceSchema),
  version: z.int(),
  at: out.instant,
});
export type HistoryEntry = z.output<typeof historyEntrySchema>;
