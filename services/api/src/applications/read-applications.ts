import { can, type Actor } from '@hiring/shared/access';
import { found, type Page, type PageQuery } from '@hiring/shared/api';
import type { applicationSchema } from '@hiring/shared/candidates';
import { z } from 'zod';
import { readCursor, toPage } from '../database/paging';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';
import { ownRequisitionsSql } from '../requisitions/visibility';

const { sql, empty } = Prisma;

/** Of the application that a query calls `a`. */
export const HAS_UNSIGNED_OFFER = sql`EXISTS (SELECT FROM "Offer" o WHERE o."companyId" = a."companyId"
  AND o."applicationId" = a.id AND o.status IN ('sent', 'viewed') AND o."expiresAt" > now())`;

export type ApplicationReply = z.input<typeof applicationSchema>;

/** The applications that meet some conditions and that the actor may see, newest first. */
async function select(
  db: Db,
  actor: Actor,
  conditions: Prisma.Sql,
  limit?: number,
): Promise<ApplicationReply[]> {
  const recruits = can(actor, 'recruit');
  // A page's best plan depends on the size of its requisition or stage; a look-up by key has only one.
  const rows = await (limit ? db.sql : db.prepared)<Omit<ApplicationReply, 'actions'> & { erased: boolean }>`
    SELECT a.*, c.name AS "candidateName", c."deletedAt" IS NOT NULL AS erased, r.title AS "requisitionTitle",
      s.name AS "stageName", s.kind AS "stageKind",
      ${HAS_UNSIGNED_OFFER} AS "hasUnsignedOffer",
      json_build_object('requiredSkills', r."requiredSkills", 'minYears', r."minYears",
        'educationLevel', r."educationLevel") AS requirements
    FROM "Application" a
    JOIN "Candidate" c ON c.id = a."candidateId"
    JOIN "Requisition" r ON r.id = a."requisitionId"
    JOIN "Stage" s ON s.id = a."stageId"
    WHERE a."companyId" = ${COMPANY} ${conditions} ${recruits ? empty : sql`AND ${ownRequisitionsSql(actor, 'r')}`}
    ORDER BY a."appliedAt" DESC, a."candidateId" DESC, a.id DESC LIMIT ${limit ?? null}::int`;
  return rows.map((row) => ({ ...row, actions: recruits && !row.erased ? ['move'] : [] }));
}

export async function readApplication(db: Db, actor: Actor, id: string): Promise<ApplicationReply> {
  return found((await select(db, actor, sql`AND a.id = ${id}::uuid`))[0], 'application');
}

export function applicationsOf(db: Db, actor: Actor, candidateId: string): Promise<ApplicationReply[]> {
  return select(db, actor, sql`AND a."candidateId" = ${candidateId}::uuid`);
}

const FILTERS = ['requisitionId', 'candidateId', 'stageId'] as const;
const cursorKey = z.tuple([z.iso.datetime(), z.guid(), z.guid()]);

export async function listApplications(
  db: Db,
  actor: Actor,
  query: PageQuery & Partial<Record<(typeof FILTERS)[number], string>>,
): Promise<Page<ApplicationReply>> {
  const last = readCursor(query, cursorKey);
  const conditions = [
    ...FILTERS.map((name) => (query[name] ? sql`AND a."${Prisma.raw(name)}" = ${query[name]}::uuid` : empty)),
    last
      ? sql`AND (a."appliedAt", a."candidateId", a.id) < (${last[0]}::timestamptz, ${last[1]}::uuid, ${last[2]}::uuid)`
      : empty,
  ];
  const rows = await select(db, actor, Prisma.join(conditions, ' '), query.limit + 1);
  if (rows.length === 0) await refuseUnknownIds(db, query);
  return toPage(rows, query, ({ appliedAt, candidateId, id }) => [appliedAt, candidateId, id]);
}

/** For a list that came back empty, which is when an unknown id in its filters could be the reason. */
export async function refuseUnknownIds(
  db: Db,
  { requisitionId, candidateId, stageId }: Partial<Record<(typeof FILTERS)[number], string>>,
): Promise<void> {
  const byId = (id: string) => ({ where: { id }, select: { id: true } });
  if (requisitionId) found(await db.requisition.findUnique(byId(requisitionId)), 'requisition');
  if (candidateId) found(await db.candidate.findUnique(byId(candidateId)), 'candidate');
  if (stageId) found(await db.stage.findUnique(byId(stageId)), 'stage');
}
