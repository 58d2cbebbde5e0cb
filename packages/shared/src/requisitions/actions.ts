import { can, type Actor } from '../access';
import { mayDecide } from '../approvals/routing';
import { canMove, isInForce, type Move, type RequisitionStatus } from './moves';

export const REQUISITION_ACTIONS = [
  'edit',
  'delete',
  'duplicate',
  'submit',
  'withdraw',
  'approve',
  'reject',
  'revise',
  'open',
  'cancel',
  'hold',
  'resume',
  'close',
  'reopen',
  'settle',
  'withdraw_change',
  'view_candidates',
] as const;
export type RequisitionAction = (typeof REQUISITION_ACTIONS)[number];

export interface RequisitionPeople {
  requesterId: string;
  hiringManagerId: string | null;
  teamIds: string[];
}

export interface RequisitionStanding extends RequisitionPeople {
  status: RequisitionStatus;
  headcount: number;
  filled: number;
  /** Whoever wrote or submitted the terms. */
  authorIds: string[];
  askedIds: string[];
  /** Everyone who was ever asked to decide it. */
  readerIds: string[];
  /** It closed itself, and nobody has yet rejected or kept the other applicants. */
  unsettled: boolean;
  change?: { authorId: string } | null;
}

export function mayEditRequisition(
  actor: Actor,
  { requesterId, hiringManagerId }: RequisitionPeople,
): boolean {
  return can(actor, 'recruit') || actor.id === requesterId || actor.id === hiringManagerId;
}

/** Whether the member may see its candidates. */
export function isOwnRequisition(actor: Actor, requisition: RequisitionPeople): boolean {
  return mayEditRequisition(actor, requisition) || requisition.teamIds.includes(actor.id);
}

/** The members who may never approve what is now being decided. */
export function requestersOf({ requesterId, authorIds, change }: RequisitionStanding): string[] {
  return [...new Set([requesterId, ...(change ? [change.authorId] : authorIds)])];
}

/** Whether the member is someone who may do it, whatever the status. */
export function isPermitted(
  actor: Actor,
  requisition: RequisitionStanding,
  action: RequisitionAction,
): boolean {
  switch (action) {
    case 'duplicate':
      return true;
    case 'view_candidates':
      return isOwnRequisition(actor, requisition);
    case 'approve':
    case 'reject':
      return mayDecide(actor, { authorIds: requestersOf(requisition), askedIds: requisition.askedIds });
    case 'edit':
    case 'delete':
    case 'submit':
    case 'withdraw':
    case 'revise':
    case 'withdraw_change':
      return mayEditRequisition(actor, requisition);
    default:
      return can(actor, 'recruit');
  }
}

/** Whether the requisition is in a state for it, whoever asks. */
export function isPossible(requisition: RequisitionStanding, action: RequisitionAction): boolean {
  const { status, change } = requisition;
  switch (action) {
    case 'duplicate':
    case 'view_candidates':
      return true;
    case 'edit':
      return status === 'draft' || isInForce(status);
    case 'delete':
      return status === 'draft' && requisition.readerIds.length === 0;
    case 'approve':
    case 'reject':
      return canMove(status, action) || Boolean(change);
    case 'withdraw_change':
      return Boolean(change);
    case 'settle':
      return requisition.unsettled;
    case 'reopen':
      return canMove(status, action) && requisition.filled < requisition.headcount;
    default:
      return canMove(status, action satisfies Move);
  }
}

export function requisitionActions(actor: Actor, requisition: RequisitionStanding): RequisitionAction[] {
  return REQUISITION_ACTIONS.filter(
    (action) => isPermitted(actor, requisition, action) && isPossible(requisition, action),
  );
}
