import { can } from '@hiring/shared/access';
import { conflictSchema, endOf, type Conflict, type Slot } from '@hiring/shared/interviews';
import { COMPANY, type Db } from '../database/scope';
import type { Member, Requisition } from '../generated/client';
import { isOwnRequisition } from '../requisitions/visibility';
import { overlapping } from './interview-rows';

/** What the interviewers are already doing during a slot, apart from the interview that is being moved. */
export async function conflictsOf(db: Db, slot: Slot, movedId?: string): Promise<Conflict[]> {
  const [from, to] = [new Date(slot.start), endOf(slot)];
  // A calendar that hides its UIDs shows one of our interviews as a block with the very same times.
  const rows = await db.sql`
    SELECT m.id AS "memberId", m.name AS "memberName", taken.* FROM "Member" m, LATERAL (
      SELECT 'interview' AS kind, i.start, i.start + i."durationMin" * interval '1 minute' AS "end"
      FROM "Interview" i
      WHERE i."companyId" = m."companyId" AND m.id = ANY (i."interviewerIds") AND ${overlapping(from, to)}
        AND i.id IS DISTINCT FROM ${movedId ?? null}::uuid
      UNION ALL
      SELECT 'busy', b.start, b."end" FROM "BusyBlock" b
      WHERE b."memberId" = m.id AND b."end" > ${from} AND b.start < ${to} AND NOT (b.synced AND EXISTS (
        SELECT FROM "Interview" i
        WHERE i."companyId" = m."companyId" AND m.id = ANY (i."interviewerIds") AND i.status <> 'cancelled'
          AND i.start = b.start AND i.start + i."durationMin" * interval '1 minute' = b."end"))
    ) taken
    WHERE m."companyId" = ${COMPANY} AND m.id = ANY (${slot.interviewerIds}::uuid[])
    ORDER BY taken.start, m.name LIMIT 100`;
  return conflictSchema.array().parse(rows);
}

export function seesCandidates(member: Member, requisition: Requisition): boolean {
  return can(member, 'recruit') || isOwnRequisition(member, requisition);
}

/** The interviewers who could not see the candidate, or give feedback. */
export async function outsidersOf(db: Db, requisition: Requisition, ids: string[]): Promise<Member[]> {
  const members = await db.member.findMany({ where: { id: { in: ids } } });
  return members.filter((member) => !seesCandidates(member, requisition));
}
