import type { Roster } from '@hiring/shared/approvals';
import { COMPANY, type Db } from '../database/scope';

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

/** Who is here, who is an admin and who covers for whom today, in the company's zone. */
export async function readRoster(db: Db): Promise<NamedRoster> {
  const members = await db.sql<Row>`
    SELECT m.id, m.name, m.active, m.role = 'admin' AS "isAdmin", cover."delegateId"
    FROM "Member" m JOIN "Company" c ON c.id = m."companyId"
    LEFT JOIN "Cover" cover ON cover."companyId" = c.id AND cover."memberId" = m.id
      AND (now() AT TIME ZONE c."timeZone")::date BETWEEN cover."firstDay" AND cover."lastDay"
    WHERE m."companyId" = ${COMPANY} ORDER BY m.id`;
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
