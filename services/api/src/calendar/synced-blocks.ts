import { COMPANY, type Db } from '../database/scope';
import { interviewIdIn } from '../interviews/calendar-file';
import type { BusyTime } from './ics/busy-times';

/** Makes a member's synced busy blocks those of their calendar. */
export async function replaceBlocks(db: Db, memberId: string, times: BusyTime[]): Promise<void> {
  // Our own invitations come back through the member's calendar, and are interviews here already.
  const ours = await db.interview.findMany({
    where: { id: { in: times.flatMap(({ uid }) => interviewIdIn(uid) ?? []) } },
    select: { id: true },
  });
  const ourIds = new Set<unknown>(ours.map(({ id }) => id));
  const spans = times.filter(({ uid }) => !ourIds.has(interviewIdIn(uid))).map(({ span }) => span);
  const [starts, ends] = [spans.map(([start]) => new Date(start)), spans.map(([, end]) => new Date(end))];

  // Most syncs change little, so only the difference is written. Through Prisma, a full calendar took 500 MB.
  await db.sql`
    WITH wanted AS (SELECT * FROM unnest(${starts}::timestamptz[], ${ends}::timestamptz[]) AS span (start, "end")),
    held AS (
      SELECT id, start, "end" FROM "BusyBlock" WHERE "companyId" = ${COMPANY} AND "memberId" = ${memberId}::uuid AND synced
    ),
    -- A full join is hashed or merged, whatever the planner believes of the sizes.
    differing AS (
      SELECT DISTINCT held.id, wanted.* FROM held FULL JOIN wanted USING (start, "end") WHERE held.id IS NULL OR wanted.start IS NULL
    ),
    gone AS (DELETE FROM "BusyBlock" WHERE id = ANY(ARRAY(SELECT id FROM differing WHERE id IS NOT NULL)))
    INSERT INTO "BusyBlock" (id, "companyId", "memberId", start, "end", synced)
    SELECT gen_random_uuid(), ${COMPANY}::uuid, ${memberId}::uuid, start, "end", true FROM differing WHERE id IS NULL`;
}
