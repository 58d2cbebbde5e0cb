import { describeChanges, type Difference, type TermChanges } from '@hiring/shared/requisitions';
import type { Db } from '../database/scope';
import { memberNames } from '../members/directory';

/** Puts changes into words, with one look-up of names for all of them. */
export async function changeWording(
  db: Db,
  locale: string,
  all: (TermChanges | null)[],
): Promise<(changes: TermChanges | null) => Difference[]> {
  const sides = all.flatMap((changes) => (changes ? [changes.before, changes.after] : []));
  const memberName = await memberNames(
    db,
    sides.flatMap((side) => [
      side.hiringManagerId,
      side.recruiterId,
      side.approverId,
      ...(side.teamIds ?? []),
    ]),
  );
  const departmentIds = sides.flatMap(({ departmentId }) => departmentId ?? []);
  const departments = departmentIds.length
    ? await db.department.findMany({ where: { id: { in: departmentIds } } })
    : [];
  const nameOf = (id: string): string | null | undefined =>
    memberName(id) ?? departments.find((department) => department.id === id)?.name;
  return (changes) => (changes ? describeChanges(changes, { locale, nameOf }) : []);
}
