export const REQUISITION_STATUSES = [
  'draft',
  'pending_approval',
  'approved',
  'rejected',
  'open',
  'on_hold',
  'closed',
] as const;
export type RequisitionStatus = (typeof REQUISITION_STATUSES)[number];

export const REQUISITION_STATUS_LABELS: Record<RequisitionStatus, string> = {
  draft: 'Draft',
  pending_approval: 'Pending approval',
  approved: 'Approved',
  rejected: 'Rejected',
  open: 'Open',
  on_hold: 'On hold',
  closed: 'Closed',
};

/** Every way in which a status can change. */
export const MOVES = {
  submit: { from: ['draft'], to: 'pending_approval' },
  withdraw: { from: ['pending_approval'], to: 'draft' },
  approve: { from: ['pending_approval'], to: 'approved' },
  reject: { from: ['pending_approval'], to: 'rejected' },
  revise: { from: ['rejected'], to: 'draft' },
  open: { from: ['approved'], to: 'open' },
  cancel: { from: ['approved'], to: 'closed' },
  hold: { from: ['open'], to: 'on_hold' },
  resume: { from: ['on_hold'], to: 'open' },
  close: { from: ['open', 'on_hold'], to: 'closed' },
  reopen: { from: ['closed'], to: 'open' },
} satisfies Record<string, { from: RequisitionStatus[]; to: RequisitionStatus }>;
export type Move = keyof typeof MOVES;

export function canMove(status: RequisitionStatus, move: Move): boolean {
  return MOVES[move].from.some((from) => from === status);
}

/** The statuses in which approved terms apply, and unfilled seats count against the budget. */
export const IN_FORCE: RequisitionStatus[] = ['approved', 'open', 'on_hold'];

export function isInForce(status: RequisitionStatus): boolean {
  return IN_FORCE.includes(status);
}

export function wasApproved(status: RequisitionStatus): boolean {
  return isInForce(status) || status === 'closed';
}
