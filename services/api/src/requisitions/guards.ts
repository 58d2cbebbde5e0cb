import { conflict, forbidden, invalid } from '@hiring/shared/api';
import {
  isPermitted,
  isPossible,
  requestersOf,
  REQUISITION_STATUS_LABELS,
  type RequisitionAction,
  type TermProblems,
} from '@hiring/shared/requisitions';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { readStanding, type Standing } from './rows';
import { readableRequisitionsSql } from './visibility';

export function readableRequisition(db: Db, caller: Caller, id: string): Promise<Standing> {
  return readStanding(db, id, readableRequisitionsSql(caller));
}

function whyNotPermitted(caller: Caller, standing: Standing, action: RequisitionAction): string | undefined {
  if (action !== 'approve' && action !== 'reject') return undefined;
  return requestersOf(standing).includes(caller.id)
    ? 'You cannot decide a request that you raised or wrote.'
    : 'Only the approver or an admin can decide this request.';
}

function whyNotPossible({ status }: Standing, action: RequisitionAction): string {
  if (action === 'edit' && status === 'pending_approval') return 'Withdraw the request before editing it.';
  if (action === 'edit' && status === 'rejected') return 'Choose Revise to edit a rejected request.';
  if (action === 'delete') return 'Only a draft that was never submitted can be deleted.';
  if (action === 'reopen' && status === 'closed')
    return 'Every seat is filled. Duplicate it to request more.';
  if (action === 'settle') return 'No applications are waiting to be rejected or kept.';
  const now = REQUISITION_STATUS_LABELS[status].toLowerCase();
  return `This requisition is ${status === 'draft' ? 'a draft' : now} now, so that cannot be done.`;
}

export function requireAction(caller: Caller, standing: Standing, action: RequisitionAction): void {
  const isPossibleNow = isPossible(standing, action);
  // Nobody is asked once a request is decided, so the state is the better answer to a second press.
  const isLateDecision = !isPossibleNow && (action === 'approve' || action === 'reject');
  if (!isLateDecision && !isPermitted(caller, standing, action)) {
    throw forbidden(whyNotPermitted(caller, standing, action));
  }
  if (!isPossibleNow) throw conflict('wrong_status', whyNotPossible(standing, action));
}

export function staleVersion(version: number): Error {
  return conflict('stale_version', 'This requisition has changed since you opened it. Look at it again.', {
    version,
  });
}

export function requireVersion(row: Requisition, version: number | undefined): void {
  if (version !== undefined && version !== row.version) throw staleVersion(row.version);
}

export function refuseProblems(problems: TermProblems): void {
  if (Object.keys(problems).length > 0) throw invalid(problems);
}
