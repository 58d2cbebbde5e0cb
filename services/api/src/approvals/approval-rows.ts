import { can } from '@hiring/shared/access';
import { conflict, found } from '@hiring/shared/api';
import type { Request, Step, Subject } from '@hiring/shared/approvals';
import type { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import { Prisma, type Approval } from '../generated/client';
import type { Caller } from '../http/caller';
import { log } from '../logging/log';
import { lockRequisition } from '../requisitions/rows';
import { readableRequisitionsSql } from '../requisitions/visibility';

declare module '../events/domain-events' {
  interface DomainEvents {
    /** Other members are asked, without a decision: cover, reassignment or a deactivation. */
    approvalRerouted: {
      subject: Subject;
      requisitionId: string;
      askedIds: string[];
      note: string;
      actorId: string | null;
    };
  }
}

const SUBJECT_COLUMNS = { requisition: 'requisitionId', change: 'changeId', offer: 'offerId' } as const;

/** The columns that name a subject, for a `where` or for `data`. */
export function ofSubject({ kind, id }: Subject): Pick<Approval, 'kind'> {
  return { kind, [SUBJECT_COLUMNS[kind]]: id };
}

export function subjectOf(row: Approval): Subject {
  return { kind: row.kind, id: row[SUBJECT_COLUMNS[row.kind]] as string };
}

export function requestOf({ steps, authorIds }: Pick<Approval, 'steps' | 'authorIds'>): Request {
  return { steps: steps as unknown as Step[], authorIds };
}

export const asJson = (steps: Step[]): Prisma.InputJsonValue => steps as unknown as Prisma.InputJsonValue;

/** The columns that change when other members are asked. */
export function asking(row: Approval, askedIds: string[]): Pick<Approval, 'askedIds' | 'everAskedIds'> {
  return { askedIds, everAskedIds: [...new Set([...row.everAskedIds, ...askedIds])] };
}

export const noLongerPending = (): Error =>
  conflict('not_pending', 'This is no longer waiting for a decision.');

async function lockPending(db: Db, condition: Prisma.Sql): Promise<Approval | null> {
  const [row] = await db.prepared<Approval>`
    SELECT * FROM "Approval" WHERE "companyId" = ${COMPANY} AND status = 'pending' AND ${condition} FOR NO KEY UPDATE`;
  return row ?? null;
}

export function lockPendingOf(db: Db, { id }: Subject): Promise<Approval | null> {
  return lockPending(db, Prisma.sql`coalesce("offerId", "changeId", "requisitionId") = ${id}::uuid`);
}

/** For changes that start from the approval. Its requisition is locked first, as a decision does. */
export async function lockWithRequisition(db: Db, { id, requisitionId }: Approval): Promise<Approval | null> {
  await lockRequisition(db, requisitionId);
  return lockPending(db, Prisma.sql`id = ${id}::uuid`);
}

/** An approval whose subject the caller may read, or a 404. */
export async function visibleApproval(db: Db, caller: Caller, id: string): Promise<Approval> {
  const row = found(await db.approval.findUnique({ where: { id } }), 'approval');
  if (can(caller, 'recruit') || row.everAskedIds.includes(caller.id)) return row;
  const readable =
    row.kind === 'offer'
      ? Prisma.sql`r."hiringManagerId" = ${caller.id}::uuid`
      : readableRequisitionsSql(caller);
  const [requisition] = await db.sql<object>`
    SELECT FROM "Requisition" r WHERE "companyId" = ${COMPANY} AND id = ${row.requisitionId}::uuid AND ${readable}`;
  return found(requisition && row, 'approval');
}

/** Runs timed work for each active company that has something pending. One that fails holds up no other. */
export async function inEachWaitingCompany(
  database: Database,
  work: (db: Db) => Promise<void>,
): Promise<void> {
  const companies = await database.unscoped.$queryRaw<{ companyId: string }[]>`
    SELECT id AS "companyId" FROM "Company" c
    WHERE status = 'active' AND EXISTS (SELECT FROM "Approval" WHERE "companyId" = c.id AND status = 'pending')`;
  for (const company of companies) {
    await database
      .transaction(company, work)
      .catch((err: unknown) => log.error({ err, ...company }, 'timed work on approvals failed'));
  }
}
