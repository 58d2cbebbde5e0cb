import { can } from '@hiring/shared/access';
import type { Db } from '../database/scope';

/** Whoever opened a job or wrote to a candidate may have lost sight of them since, by a change of role. */
export async function stillRecruiting(db: Db, ...memberIds: (string | null)[]): Promise<string[]> {
  const members = await db.member.findMany({
    where: { id: { in: memberIds.filter((id) => id !== null) }, active: true },
    select: { id: true, role: true },
  });
  return members.filter((member) => can(member, 'recruit')).map(({ id }) => id);
}
