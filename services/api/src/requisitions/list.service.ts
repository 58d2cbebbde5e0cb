import type { ParsedInputOf } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import {
  isOwnRequisition,
  requisitionActions,
  requisitionSummarySchema,
  type requisitionApi,
  type RequisitionStanding,
  type RequisitionStatus,
  type RequisitionSummary,
} from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import { COMPANY } from '../database/scope';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import type { Reply } from '../http/route';
import { involvingSql, readableRequisitionsSql } from './visibility';

type Api = typeof requisitionApi;
type Filters = Partial<ParsedInputOf<Api['list']>['query']>;
type Row = Omit<RequisitionSummary, 'actions' | 'waitingOnMe'> & RequisitionStanding;

const COLUMNS = Prisma.raw(
  [...Object.keys(requisitionSummarySchema.shape), 'authorIds', 'askedIds', 'readerIds', 'unsettled']
    .filter((name) => name in Prisma.RequisitionScalarFieldEnum)
    .map((name) => `r."${name}"`)
    .join(),
);

const waitsOn = ({ id }: Caller): Prisma.Sql =>
  Prisma.sql`r."askedIds" <> '{}' AND ${id}::uuid = ANY (r."askedIds")`;

const containing = (word: string): string => `%${word.replace(/[%_\\]/g, '\\$&')}%`;

function matching(caller: Caller, { q = '', departmentId, scope, status }: Filters): Prisma.Sql {
  const words = fold(q).split(/\s+/).filter(Boolean);
  const conditions = [
    Prisma.sql`r."companyId" = ${COMPANY}`,
    readableRequisitionsSql(caller),
    departmentId && Prisma.sql`r."departmentId" = ${departmentId}::uuid`,
    status && Prisma.sql`r.status = ANY (${status}::"RequisitionStatus"[])`,
    scope === 'mine' && Prisma.sql`(${involvingSql(caller)} OR r."recruiterId" = ${caller.id}::uuid)`,
    scope === 'waiting' && waitsOn(caller),
    words.length > 0 && Prisma.sql`r."searchText" LIKE ALL (${words.map(containing)}::text[])`,
  ];
  return Prisma.join(conditions.filter(Boolean), ' AND ');
}

@Injectable()
export class ListService {
  constructor(private readonly database: Database) {}

  /** One statement, with each row as JSON: decoding a page column by column costs more than reading it. */
  async list(caller: Caller, query: ParsedInputOf<Api['list']>['query']): Reply<Api['list']> {
    const last = readCursor(query, z.guid());
    const db = this.database.of(caller);
    // A filter's best plan depends on how much it lets through. With none, and the limit hidden, one plan serves.
    const [run, limit] =
      query.q || query.departmentId || query.status || query.scope
        ? [db.sql, Prisma.sql`${query.limit + 1}`]
        : [db.prepared, Prisma.sql`(SELECT ${query.limit + 1}::int)`];
    const rows = await run<{ json: string }>`
      SELECT row_to_json(page)::text AS json FROM (
        SELECT r.*,
          (SELECT name FROM "Department" WHERE id = r."departmentId") AS "departmentName",
          (SELECT name FROM "Member" WHERE id = r."askedIds"[1]) AS "waitingOn",
          (SELECT coalesce(sum(count), 0) FROM "StageTally" WHERE "requisitionId" = r.id) AS applicants,
          (SELECT json_build_object('authorId', "authorId") FROM "RequisitionChange"
           WHERE "requisitionId" = r.id AND status = 'pending') AS change
        FROM (
          SELECT ${COLUMNS} FROM "Requisition" r
          WHERE ${matching(caller, query)} ${last ? Prisma.sql`AND r.id < ${last}::uuid` : Prisma.empty}
          ORDER BY r.id DESC LIMIT ${limit}) r
      ) page ORDER BY id DESC`;
    const items = rows.map(({ json }) => {
      const row = JSON.parse(json) as Row;
      return Object.assign(row, {
        waitingOnMe: row.askedIds.includes(caller.id),
        applicants: isOwnRequisition(caller, row) ? row.applicants : null,
        actions: requisitionActions(caller, row),
      });
    });
    return toPage(items, query, ({ id }) => id);
  }

  async counts(caller: Caller, filters: Filters): Reply<Api['counts']> {
    const db = this.database.of(caller);
    const from = Prisma.sql`FROM "Requisition" r WHERE ${matching(caller, filters)}`;
    // Apart, each is answered from an index.
    const [groups, [waiting]] = await Promise.all([
      db.sql<{
        status: RequisitionStatus;
        count: number;
      }>`SELECT r.status, count(*)::int ${from} GROUP BY r.status`,
      db.sql<{ count: number }>`SELECT count(*)::int ${from} AND ${waitsOn(caller)}`,
    ]);
    return {
      statuses: Object.fromEntries(groups.map(({ status, count }) => [status, count])),
      waiting: waiting?.count ?? 0,
    };
  }
}
