import type { Requisition as Presented } from '@hiring/shared/requisitions';
import { COMPANY, type Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { ownRequisitionsSql } from './visibility';

interface Surroundings {
  names: Record<string, string> | null;
  departmentName: string | null;
  replacesName: string | null;
  stages: Presented['stages'] | null;
  unsignedOffers: number;
}

/** What a requisition's detail shows from other tables, in one statement. */
export async function readSurroundings(
  db: Db,
  caller: Caller,
  { id, departmentId, replacesApplicationId }: Requisition,
  { memberIds, withCandidates }: { memberIds: string[]; withCandidates: boolean },
): Promise<Surroundings> {
  const [surroundings] = await db.sql<Surroundings>`
    SELECT
      (SELECT json_object_agg(id, name) FROM "Member"
       WHERE "companyId" = ${COMPANY} AND id = ANY (${memberIds}::uuid[])) AS names,
      (SELECT name FROM "Department" WHERE id = ${departmentId}::uuid) AS "departmentName",
      (SELECT (SELECT name FROM "Candidate" WHERE id = a."candidateId") FROM "Application" a
       JOIN "Requisition" r ON r.id = a."requisitionId"
       WHERE a.id = ${replacesApplicationId}::uuid AND ${ownRequisitionsSql(caller)}) AS "replacesName",
      (SELECT json_agg(json_build_object('id', s.id, 'name', s.name, 'kind', s.kind, 'count',
         (SELECT count(*) FROM "Application"
          WHERE "companyId" = ${COMPANY} AND "requisitionId" = ${id}::uuid AND "stageId" = s.id)) ORDER BY s."order")
       FROM "Stage" s WHERE ${withCandidates} AND s."companyId" = ${COMPANY}) AS stages,
      (SELECT count(*)::int FROM "Offer" o JOIN "Application" a ON a.id = o."applicationId"
       WHERE ${withCandidates} AND o."companyId" = ${COMPANY} AND a."requisitionId" = ${id}::uuid
         AND o.status IN ('sent', 'viewed') AND o."expiresAt" > now()) AS "unsignedOffers"`;
  return surroundings as Surroundings;
}
