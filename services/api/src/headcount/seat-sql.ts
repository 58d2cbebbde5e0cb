import type { PlanYear } from '@hiring/shared/headcount';
import { COMPANY } from '../database/scope';
import { Prisma } from '../generated/client';

interface Scope {
  departmentId?: string;
  /** A hire whose seat the request at hand would take over. */
  replacesApplicationId?: string | null;
}

/** Every seat that counts or is asked for, as rows of department, requisition and the four columns. */
export function seatRows(year: PlanYear, { departmentId, replacesApplicationId }: Scope = {}): Prisma.Sql {
  const within = departmentId ? Prisma.sql`AND "departmentId" = ${departmentId}::uuid` : Prisma.empty;
  return Prisma.sql`
    SELECT "departmentId", id AS "requisitionId",
      CASE WHEN status = 'approved' THEN headcount - filled ELSE 0 END AS approved,
      CASE WHEN status IN ('open', 'on_hold') THEN headcount - filled ELSE 0 END AS open,
      0 AS filled,
      CASE WHEN status = 'pending_approval' THEN headcount ELSE 0 END AS pending
    FROM "Requisition"
    WHERE "companyId" = ${COMPANY} AND status IN ('pending_approval', 'approved', 'open', 'on_hold') ${within}
    UNION ALL
    SELECT r."departmentId", r.id, 0, 0, 1, 0
    FROM "Application" hire JOIN "Requisition" r ON r.id = hire."requisitionId"
    WHERE hire."companyId" = ${COMPANY} ${within}
      AND hire."hiredAt" >= ${year.from}::timestamptz AND hire."hiredAt" < ${year.to}::timestamptz
      AND hire.id IS DISTINCT FROM ${replacesApplicationId ?? null}::uuid
      AND NOT EXISTS (
        SELECT FROM "Requisition" backfill
        WHERE backfill."replacesApplicationId" = hire.id
          AND (backfill.status IN ('approved', 'open', 'on_hold') OR backfill.filled > 0))
    UNION ALL
    SELECT "departmentId", "requisitionId", 0, 0, 0, "extraSeats"
    FROM "RequisitionChange"
    WHERE "companyId" = ${COMPANY} AND status = 'pending' AND "extraSeats" > 0 ${within}`;
}

/** The four columns of `seatRows`, under the alias `s`, added up. */
export const SEAT_SUMS = Prisma.sql`
  coalesce(sum(s.approved), 0)::int AS approved, coalesce(sum(s.open), 0)::int AS open,
  coalesce(sum(s.filled), 0)::int AS filled, coalesce(sum(s.pending), 0)::int AS pending`;
