import { can } from '@hiring/shared/access';
import type { Analytics, AnalyticsQuery } from '@hiring/shared/analytics';
import { notFound } from '@hiring/shared/api';
import { SOURCES } from '@hiring/shared/candidates';
import { daySpan } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { Jobs } from '../jobs/jobs';
import { ownRequisitions } from '../requisitions/visibility';
import { allStages } from '../stages/pipeline';
import { foldTallies, funnelCells, type Cell } from './funnel-tally';

/** The requisitions to count, or nothing for all of the company's. */
async function scopeOf(db: Db, caller: Caller, id: string | undefined): Promise<string[] | undefined> {
  if (!id && can(caller, 'recruit')) return undefined;
  const rows = await db.requisition.findMany({
    where: { id, ...ownRequisitions(caller) },
    select: { id: true },
  });
  if (id && rows.length === 0) throw notFound('requisition');
  return rows.map((row) => row.id);
}

const total = (cells: Cell[], column: 'count' | 'reached' = 'count'): number =>
  cells.reduce((sum, cell) => sum + cell[column], 0);

@Injectable()
export class AnalyticsService {
  constructor(
    private readonly database: Database,
    jobs: Jobs,
  ) {
    jobs.every('37 2 * * *', 'fold-funnel-tallies', () => foldTallies(database));
  }

  async read(caller: Caller, query: AnalyticsQuery): Promise<Analytics> {
    const db = this.database.of(caller);
    const ids = await scopeOf(db, caller, query.requisitionId);
    const scope = Prisma.sql`"companyId" = ${COMPANY}
      ${ids ? Prisma.sql`AND "requisitionId" = ANY (${ids}::uuid[])` : Prisma.empty}`;
    const { from, to } = daySpan(
      query.from ?? '1970-01-01',
      query.to ?? '2199-12-31',
      caller.company.timeZone,
    );

    const [stages, cells, [speed]] = await Promise.all([
      allStages(db),
      funnelCells(db, scope, { from, to }),
      db.sql<Pick<Analytics, 'hires' | 'medianTimeToHireDays'>>`
        SELECT count(*)::int AS hires, percentile_cont(0.5) WITHIN GROUP (
          ORDER BY date_part('epoch', "hiredAt" - "appliedAt") / 86400) AS "medianTimeToHireDays"
        FROM "Application"
        WHERE ${scope} AND "hiredAt" >= ${from}::timestamptz AND "hiredAt" < ${to}::timestamptz`,
    ]);

    const hiredIds = stages.filter(({ kind }) => kind === 'hired').map(({ id }) => id);
    const sources = SOURCES.map((source) => {
      const theirs = cells.filter((cell) => cell.source === source);
      const [applicants, hires] = [
        total(theirs),
        total(theirs.filter((cell) => hiredIds.includes(cell.stageId))),
      ];
      return { source, applicants, hires, rate: hires / applicants };
    });
    return {
      applications: total(cells),
      funnel: stages.map(({ id, name, kind }) => {
        const theirs = cells.filter(({ stageId }) => stageId === id);
        return { stageId: id, name, kind, count: total(theirs), reached: total(theirs, 'reached') };
      }),
      sources: sources.filter(({ applicants }) => applicants > 0).sort((a, b) => b.applicants - a.applicants),
      hires: speed?.hires ?? 0,
      medianTimeToHireDays: speed?.medianTimeToHireDays ?? null,
    };
  }
}
