// Reads and folds the sums that the triggers of 0016_analytics.sql keep.
import type { Source } from '@hiring/shared/candidates';
import type { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';

export interface Cell {
  stageId: string;
  source: Source;
  count: number;
  reached: number;
}

const monthStart = (moment: Date, later = 0): Date =>
  new Date(Date.UTC(moment.getUTCFullYear(), moment.getUTCMonth() + later));

/** Whole months come from the tallies; only the days at the span's two ends are counted one by one. */
export function funnelCells(
  db: Db,
  scope: Prisma.Sql,
  { from, to }: { from: Date; to: Date },
): Promise<Cell[]> {
  const first = new Date(Math.min(+monthStart(from, 1), +to));
  const past = new Date(Math.max(+monthStart(to), +first));
  return db.sql<Cell>`
    SELECT "stageId", source::text, sum(count)::int AS count, sum(reached)::int AS reached FROM (
      SELECT "stageId", source, count, reached FROM "FunnelTally"
      WHERE ${scope} AND month >= ${first}::timestamptz AND month < ${past}::timestamptz
      UNION ALL
      SELECT visited, source, alike * (visited = stages[1])::int, alike FROM (
        SELECT source, stages, count(*)::int AS alike FROM "FunnelFact"
        WHERE ${scope} AND (("appliedAt" >= ${from}::timestamptz AND "appliedAt" < ${first}::timestamptz)
          OR ("appliedAt" >= ${past}::timestamptz AND "appliedAt" < ${to}::timestamptz))
        GROUP BY source, stages
      ) ends, unnest(stages) visited
    ) cells GROUP BY "stageId", cells.source`;
}

export async function foldTallies({ pool }: Database): Promise<void> {
  await pool.query(`
    WITH folded AS (DELETE FROM "FunnelTally" RETURNING *)
    INSERT INTO "FunnelTally"
    SELECT "companyId", "requisitionId", month, source, "stageId", sum(count), sum(reached) FROM folded
    GROUP BY 1, 2, 3, 4, 5 HAVING (sum(count), sum(reached)) <> (0, 0)`);
}
