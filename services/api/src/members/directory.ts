import { invalid, notFound } from '@hiring/shared/api';
import { anyOf, COMPANY, type Db } from '../database/scope';

/** What stands in place of an erased member's name. */
export const FORMER_MEMBER = 'Former member';

/** A look-up of these members' names, from one query. */
export async function memberNames(
  db: Db,
  ids: (string | null | undefined)[],
): Promise<(id: string | null | undefined) => string | null> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  const members = wanted.length
    ? await db.prepared<{ id: string; name: string }>`
        SELECT id, name FROM "Member" WHERE "companyId" = ${COMPANY} AND id = ${anyOf(wanted)}`
    : [];
  const names = new Map<unknown, string>(members.map(({ id, name }) => [id, name]));
  return (id) => names.get(id) ?? null;
}

export async function adminIds(db: Db): Promise<string[]> {
  const admins = await db.member.findMany({ where: { role: 'admin', active: true }, orderBy: { id: 'asc' } });
  return admins.map(({ id }) => id);
}

/** Refuses ids that are not this company's members (404), or are deactivated ones (400, naming the field). */
export async function requireActiveMembers(
  db: Db,
  field: string,
  ids: (string | null | undefined)[],
): Promise<void> {
  const wanted = [...new Set(ids)].filter((id) => typeof id === 'string');
  if (wanted.length === 0) return;
  const members = await db.member.findMany({
    where: { id: { in: wanted } },
    select: { name: true, active: true },
  });
  if (members.length < wanted.length) throw notFound('member');
  const inactive = members.find(({ active }) => !active);
  if (inactive) throw invalid({ [field]: `${inactive.name} is no longer an active member.` });
}
