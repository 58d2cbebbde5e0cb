import { found } from '@hiring/shared/api';
import type { Requisition as Presented } from '@hiring/shared/requisitions';
import type { ApprovalRow } from '../approvals/approval-view';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { STANDING, type Standing } from './rows';
import { ownRequisitionsSql } from './visibility';

export interface DetailRow extends Standing {
  /** Of the members that the row itself names. */
  names: Record<string, string>;
  departmentName: string | null;
  replacesName: string | null;
  stages: Presented['stages'];
  unsignedOffers: number;
  /** Of the waiting change request, or else of the latest submission. */
  approval: ApprovalRow | null;
}

const STAGES = Prisma.sql`
  SELECT json_agg(json_build_object('id', s.id, 'name', s.name, 'kind', s.kind, 'count', (
    SELECT coalesce(sum(count), 0) FROM "StageTally" WHERE "requisitionId" = r.id AND "stageId" = s.id)) ORDER BY s."order")
  FROM "Stage" s WHERE s."companyId" = r."companyId"`;

const UNSIGNED_OFFERS = Prisma.sql`
  SELECT count(*)::int FROM "Offer" o
  WHERE o."companyId" = r."companyId" AND o.status IN ('sent', 'viewed') AND o."expiresAt" > now()
    AND (SELECT "requisitionId" FROM "Application" WHERE id = o."applicationId" AND "hiredAt" IS NULL) = r.id`;

/** A requisition `r` that meets a condition, and what its detail shows from other tables, in one statement. */
export async function readDetailRow(
  db: Db,
  caller: Caller,
  id: string,
  condition: Prisma.Sql,
): Promise<DetailRow> {
  const [row] = await db.prepared<DetailRow>`
    SELECT r.*, (${STAGES}) AS stages, (${UNSIGNED_OFFERS}) AS "unsignedOffers",
      (SELECT json_object_agg(id, name) FROM "Member" WHERE id = ANY (r."teamIds" || r."authorIds" || r."readerIds"
        || ARRAY[r."requesterId", r."hiringManagerId", r."recruiterId", r."approverId"])) AS names,
      (SELECT name FROM "Department" WHERE id = r."departmentId") AS "departmentName",
      (SELECT (SELECT name FROM "Candidate" WHERE id = a."candidateId")
       FROM "Application" a JOIN "Requisition" former ON former.id = a."requisitionId"
       WHERE a.id = r."replacesApplicationId" AND ${ownRequisitionsSql(caller, 'former')}) AS "replacesName",
      (SELECT to_json(a) FROM "Approval" a
       WHERE a."requisitionId" = r.id AND a."offerId" IS NULL AND a."changeId" IS NOT DISTINCT FROM (r.change ->> 'id')::uuid
       ORDER BY a.id DESC LIMIT 1) AS approval
    FROM (${STANDING} WHERE r."companyId" = ${COMPANY} AND r.id = ${id}::uuid AND ${condition} OFFSET 0) r`;
  return found(row, 'requisition');
}
