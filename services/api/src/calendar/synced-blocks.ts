import type { Db } from '../database/scope';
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
  const wanted = new Map(spans.map((span) => [span.join(), span]));

  // Most syncs change little, so only the difference is written.
  const held = await db.busyBlock.findMany({ where: { memberId, synced: true } });
  const gone = held.filter(({ start, end }) => !wanted.delete([start.getTime(), end.getTime()].join()));
  await db.busyBlock.deleteMany({ where: { id: { in: gone.map(({ id }) => id) } } });
  await db.busyBlock.createMany({
    data: [...wanted.values()].map(([start, end]) => ({
      companyId: db.companyId,
      memberId,
      start: new Date(start),
      end: new Date(end),
      synced: true,
    })),
  });
}
