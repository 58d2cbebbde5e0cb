import type { Roster } from '@hiring/shared/approvals';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';

export interface NamedRoster extends Roster {
  nameOf: (id: string) => string;
}

interface Row {
  id: string;
  name: string;
  active: boolean;
  isAdmin: boolean;
  delegateId: string | null;
}

/**
 * Who is here, who is an admin and who covers for whom today, in the company's zone.
 * `among` narrows it to those members, and to whoever could be asked in their place.
 */
export async function readRoster(db: Db, among?: (string | undefined)[]): Promise<NamedRoster> {
  const narrowed = Prisma.sql`AND m.id = ANY (${among?.filter(Boolean)}::uuid[]
    || ARRAY(SELECT id FROM "Member" WHERE "companyId" = ${COMPANY} AND role = 'admin')
    || ARRAY(SELECT "delegateId" FROM today))`;
  const members = await db.prepared<Row>`
    WITH today AS (
      SELECT "memberId", "delegateId" FROM "Cover" WHERE "companyId" = ${COMPANY}
        AND (SELECT (now() AT TIME ZONE "timeZone")::date FROM "Company" WHERE id = ${COMPANY}) BETWEEN "firstDay" AND "lastDay")
    SELECT m.id, m.name, m.active, m.role = 'admin' AS "isAdmin",
      (SELECT "delegateId" FROM today WHERE "memberId" = m.id LIMIT 1)
    FROM "Member" m WHERE m."companyId" = ${COMPANY} ${among ? narrowed : Prisma.empty} ORDER BY m.id`;
  const active = members.filter((member) => member.active);
  const names = new Map(members.map(({ id, name }) => [id, name]));
  return {
    activeIds: active.map(({ id }) => id),
    adminIds: active.filter(({ isAdmin }) => isAdmin).map(({ id }) => id),
    covers: Object.fromEntries(
      members.flatMap(({ id, delegateId }) => (delegateId ? [[id, delegateId]] : [])),
    ),
    nameOf: (id) => names.get(id) ?? 'A former member',
  };
}
