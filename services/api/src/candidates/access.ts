// Who may see a candidate. A hiring manager sees only applications to their own requisitions.
import { can, type Actor } from '@hiring/shared/access';
import { conflict, found } from '@hiring/shared/api';
import { COMPANY, type Db } from '../database/scope';
import type { Candidate, Prisma } from '../generated/client';
import { ownRequisitions } from '../requisitions/visibility';

export type FullApplication = Prisma.ApplicationGetPayload<{
  include: { candidate: true; requisition: true; stage: true };
}>;

export function applicationsVisibleTo(actor: Actor): Prisma.ApplicationWhereInput {
  return can(actor, 'recruit') ? {} : { requisition: ownRequisitions(actor) };
}

export async function visibleCandidate(db: Db, actor: Actor, id: string): Promise<Candidate> {
  const theirs = can(actor, 'recruit') ? {} : { applications: { some: applicationsVisibleTo(actor) } };
  return found(await db.candidate.findFirst({ where: { id, ...theirs } }), 'candidate');
}

export async function visibleApplication(db: Db, actor: Actor, id: string): Promise<FullApplication> {
  const application = await db.application.findFirst({
    where: { id, ...applicationsVisibleTo(actor) },
    include: { candidate: true, requisition: true, stage: true },
  });
  return found(application, 'application');
}

/** A condition for a candidate's notes, emails, documents and questionnaires, which may name an application. */
export async function rowsVisibleTo(
  db: Db,
  actor: Actor,
  candidateId: string,
): Promise<{ applicationId?: { in: string[] } }> {
  if (can(actor, 'recruit')) return {};
  const theirs = await db.application.findMany({
    where: { candidateId, ...applicationsVisibleTo(actor) },
    select: { id: true },
  });
  return { applicationId: { in: theirs.map(({ id }) => id) } };
}

/** The application that a new row names, if it names one. It must be this candidate's. */
export async function namedApplication(
  db: Db,
  actor: Actor,
  candidateId: string,
  id: string | null | undefined,
): Promise<string | null> {
  if (!id) return null;
  const where = { id, candidateId, ...applicationsVisibleTo(actor) };
  return found(await db.application.findFirst({ where, select: { id: true } }), 'application').id;
}

export function refuseErased({ deletedAt }: Pick<Candidate, 'deletedAt'>): void {
  if (deletedAt) throw conflict('candidate_erased', "This candidate's data has been deleted.");
}

/** In the order of their ids, so that two callers never wait for each other. */
export async function lockCandidates(db: Db, ids: string[]): Promise<void> {
  await db.sql`
    SELECT 1 FROM "Candidate" WHERE "companyId" = ${COMPANY} AND id = ANY(${ids}::uuid[])
    ORDER BY id FOR NO KEY UPDATE`;
}

export async function lockCandidate(db: Db, id: string): Promise<Candidate> {
  await lockCandidates(db, [id]);
  return found(await db.candidate.findUnique({ where: { id } }), 'candidate');
}

/** Requisitions come before candidates in every transaction's lock order. */
export async function lockWithRequisitions(db: Db, candidateIds: string[]): Promise<Candidate[]> {
  await db.sql`
    SELECT 1 FROM "Requisition" WHERE "companyId" = ${COMPANY}
      AND id IN (SELECT "requisitionId" FROM "Application" WHERE "candidateId" = ANY(${candidateIds}::uuid[]))
    ORDER BY id FOR NO KEY UPDATE`;
  await lockCandidates(db, candidateIds);
  return Promise.all(candidateIds.map((id) => lockCandidate(db, id)));
}
