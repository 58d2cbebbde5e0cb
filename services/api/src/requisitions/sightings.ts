import { termChanges, type TermChanges, type Terms } from '@hiring/shared/requisitions';
import { COMPANY, type Db } from '../database/scope';
import type { Requisition, RequisitionSighting } from '../generated/client';
import type { Caller } from '../http/caller';
import { termsOf } from './rows';

/** Who is asked changes from step to step, and is no change of terms. */
const decidedTerms = (row: Requisition): Terms => ({ ...termsOf(row), approverId: null });

export async function noteSighting(db: Db, caller: Caller, row: Requisition): Promise<void> {
  if (row.status !== 'pending_approval') return;
  const { companyId, id: requisitionId, movedAt: submittedAt } = row;
  await db.requisitionSighting.createMany({
    data: { companyId, requisitionId, memberId: caller.id, submittedAt, terms: decidedTerms(row) },
    skipDuplicates: true,
  });
}

/** Notes that an approver sees this submission, and compares it with the last one that they saw before. */
export async function changesSinceLastSeen(
  db: Db,
  caller: Caller,
  row: Requisition,
): Promise<TermChanges | null> {
  const sightings = await db.prepared<RequisitionSighting>`
    SELECT * FROM "RequisitionSighting"
    WHERE "companyId" = ${COMPANY} AND "requisitionId" = ${row.id}::uuid AND "memberId" = ${caller.id}::uuid
    ORDER BY "submittedAt" DESC LIMIT 2`;
  const earlier = sightings.find(({ submittedAt }) => submittedAt < row.movedAt);
  if (sightings[0] === earlier) await noteSighting(db, caller, row);
  return earlier ? termChanges(earlier.terms as Terms, decidedTerms(row)) : null;
}
