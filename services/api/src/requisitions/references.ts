import { can } from '@hiring/shared/access';
import { found, invalid } from '@hiring/shared/api';
import { IN_FORCE, type Term, type Terms } from '@hiring/shared/requisitions';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { ownRequisitions } from './visibility';

/** The backfills that have taken over a seat. */
export const SEATED_BACKFILL = {
  OR: [{ status: { in: IN_FORCE } }, { filled: { gt: 0 } }],
} satisfies Prisma.RequisitionWhereInput;

/** Checks the ids among the `changed` terms. A member who left earlier does not block an edit of something else. */
export async function checkReferences(
  db: Db,
  caller: Caller,
  terms: Terms,
  changed: readonly Term[],
  earlierTeam: string[] = [],
): Promise<void> {
  for (const name of ['hiringManagerId', 'recruiterId', 'approverId'] as const) {
    if (changed.includes(name)) await requireActiveMembers(db, name, [terms[name]]);
  }
  await requireActiveMembers(
    db,
    'teamIds',
    terms.teamIds.filter((id) => !earlierTeam.includes(id)),
  );

  const { departmentId, recruiterId, replacesApplicationId } = terms;
  if (departmentId && changed.includes('departmentId')) {
    found(await db.department.findUnique({ where: { id: departmentId } }), 'department');
  }
  if (recruiterId && changed.includes('recruiterId')) {
    const member = await db.member.findUniqueOrThrow({ where: { id: recruiterId } });
    if (!can(member, 'recruit')) throw invalid({ recruiterId: 'Choose a recruiter or an admin.' });
  }
  const isNamedNow = changed.includes('replacesApplicationId');
  if (replacesApplicationId && (isNamedNow || changed.includes('departmentId'))) {
    const hire = await db.application.findFirst({
      where: { id: replacesApplicationId, ...(isNamedNow && { requisition: ownRequisitions(caller) }) },
      select: { hiredAt: true, requisition: { select: { departmentId: true } } },
    });
    const { hiredAt, requisition } = found(hire, 'hire');
    if (!hiredAt || requisition.departmentId !== departmentId) {
      throw invalid({
        replacesApplicationId: 'A backfill replaces someone who was hired into the same department.',
      });
    }
  }
}
