import { can } from '@hiring/shared/access';
import { invalid, type Page } from '@hiring/shared/api';
import type { CandidateQuery, candidateRowSchema } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { HAS_UNSIGNED_OFFER, refuseUnknownIds } from '../../applications/read-applications';
import { Database } from '../../database/database';
import { readCursor, toPage } from '../../database/paging';
import { COMPANY, type Db } from '../../database/scope';
import { Prisma } from '../../generated/client';
import { HomeService } from '../../home/home.service';
import type { Caller } from '../../http/caller';
import { ownRequisitionIds, ownRequisitionsSql } from '../../requisitions/visibility';
import { firstStage } from '../../stages/pipeline';
import { findPage } from './find-page';
import { among, inScope, inStage, type Search } from './listing-sql';

type Row = z.input<typeof candidateRowSchema>;

const CURSOR_KEYS = {
  date: z.object({ key: z.iso.datetime().transform((text) => new Date(text)), id: z.guid() }),
  score: z.object({ key: z.int().min(-1).max(100), id: z.guid() }),
};

async function searchFor(db: Db, caller: Caller, query: CandidateQuery): Promise<Search> {
  const { requisitionId, scoreMin = 0, scoreMax = 100 } = query;
  if (scoreMin > scoreMax) throw invalid({ scoreMin: 'The lowest score is above the highest.' });
  const [ownIds, stage] = await Promise.all([
    ownRequisitionIds(db, caller),
    query.stageId === 'first' ? firstStage(db) : undefined,
  ]);
  const named = requisitionId && [requisitionId].filter((id) => ownIds?.includes(id) ?? true);
  return { ...query, stageId: stage?.id ?? query.stageId, ownIds, requisitionIds: named || ownIds };
}

function rowsOf(db: Db, search: Search, ids: string[]): Promise<Row[]> {
  return db.prepared<Row>`
    SELECT c.id, c."companyId", c.name, c.email, c.phone, c.source, c.skills, c."yearsExperience",
      c."educationLevel", c."createdAt", c."deletedAt", theirs.*
    FROM unnest(${ids}::uuid[]) WITH ORDINALITY AS page(id, place)
    JOIN "Candidate" c ON c."companyId" = ${COMPANY} AND c.id = page.id,
    LATERAL (
      SELECT count(*)::int AS "applicationCount", max(a.score) FILTER (WHERE ${inScope('a', search)}) AS score,
        (array_agg(json_build_object(
            'id', a.id, 'appliedAt', a."appliedAt", 'requisitionId', a."requisitionId",
            'requisitionTitle', (SELECT title FROM "Requisition" WHERE id = a."requisitionId"),
            'stageId', a."stageId", 'hasUnsignedOffer', ${HAS_UNSIGNED_OFFER},
            'stageName', (SELECT name FROM "Stage" WHERE id = a."stageId"),
            'stageKind', (SELECT kind FROM "Stage" WHERE id = a."stageId"))
          ORDER BY a.score DESC NULLS LAST, a."appliedAt" DESC
        ) FILTER (WHERE ${inScope('a', search)} AND ${inStage('a', search)}))[1] AS application
      FROM "Application" a WHERE a."candidateId" = c.id AND ${among('a', search.ownIds)}
    ) theirs
    ORDER BY page.place`;
}

@Injectable()
export class SearchService {
  constructor(
    private readonly database: Database,
    home: HomeService,
  ) {
    home.include(async (db, caller) => ({ counts: { newApplicants: await this.newApplicants(db, caller) } }));
  }

  async list(caller: Caller, query: CandidateQuery): Promise<Page<Row>> {
    const db = this.database.of(caller);
    const after = readCursor(query, CURSOR_KEYS[query.sort]);
    const search = await searchFor(db, caller, query);
    const positions = await findPage(db, search, query.limit + 1, after);
    const { items, nextCursor } = toPage(positions, query, ({ key, id }) => ({ key, id }));
    const ids = items.map(({ id }) => id);
    if (ids.length > 0) return { items: await rowsOf(db, search, ids), nextCursor };
    await refuseUnknownIds(db, search);
    return { items: [], nextCursor };
  }

  async count(caller: Caller): Promise<number> {
    const db = this.database.of(caller);
    const ownIds = await ownRequisitionIds(db, caller);
    const people = Prisma.sql`FROM "Candidate" WHERE "companyId" = ${COMPANY}`;
    // Each is answered from indexes alone.
    const [row] = await (ownIds
      ? db.sql<{ count: number }>`
          SELECT count(*)::int FROM (
            SELECT "candidateId" FROM "Application" WHERE "requisitionId" = ANY (${ownIds}::uuid[])
            EXCEPT SELECT id ${people} AND "deletedAt" IS NOT NULL) theirs`
      : db.sql<{ count: number }>`SELECT count(*)::int ${people} AND "deletedAt" IS NULL`);
    return row?.count ?? 0;
  }

  /** The tally counts erased candidates too, for the analytics. They are taken off it here. */
  private async newApplicants(db: Db, caller: Caller): Promise<number> {
    // IS TRUE keeps a manager's requisitions from becoming a join, so they are a hashed filter.
    const isOwn = can(caller, 'recruit')
      ? Prisma.empty
      : Prisma.sql`AND (a."requisitionId" IN (SELECT id FROM "Requisition" r WHERE ${ownRequisitionsSql(caller)})) IS TRUE`;
    const isNew = Prisma.sql`a."stageId" = (SELECT id FROM first) ${isOwn}`;
    const [row] = await db.prepared<{ count: number }>`
      WITH first AS (SELECT id FROM "Stage" WHERE "companyId" = ${COMPANY} ORDER BY "order" LIMIT 1)
      SELECT ((SELECT coalesce(sum(count), 0) FROM "StageTally" a WHERE ${isNew}) - (
        SELECT count(*) FROM "Candidate" c,
          LATERAL (SELECT * FROM "Application" WHERE "candidateId" = c.id OFFSET 0) a
        WHERE c."companyId" = ${COMPANY} AND c."deletedAt" IS NOT NULL AND ${isNew}))::int AS count`;
    return row?.count ?? 0;
  }
}
