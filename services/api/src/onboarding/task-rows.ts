import type { Actor } from '@hiring/shared/access';
import { MAX_TASKS, taskActions, type OnboardingTask } from '@hiring/shared/onboarding';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';

/** Tasks that meet a condition on `t`, soonest first. */
export async function readTasks(
  db: Db,
  actor: Actor,
  where: Prisma.Sql,
  limit = MAX_TASKS,
): Promise<OnboardingTask[]> {
  const rows = await db.prepared<Omit<OnboardingTask, 'actions'>>`
    SELECT t.id, t."applicationId", t.title, t."ownerId", to_char(t.due, 'YYYY-MM-DD') AS due, t.done,
           c.id AS "candidateId", c.name AS "candidateName", m.name AS "ownerName"
    FROM "OnboardingTask" t
    JOIN "Application" a ON a.id = t."applicationId"
    JOIN "Candidate" c ON c.id = a."candidateId"
    JOIN "Member" m ON m.id = t."ownerId"
    WHERE t."companyId" = ${COMPANY} AND ${where}
    ORDER BY t.due, t.id LIMIT ${limit}`;
  return rows.map((row) => ({ ...row, actions: taskActions(actor, row) }));
}

/** What a member still has to do. Tasks rest while their offer is void. */
export function openFor({ id }: Actor): Prisma.Sql {
  return Prisma.sql`t."ownerId" = ${id}::uuid AND NOT t.done AND EXISTS (
    SELECT FROM "Offer" o WHERE o."applicationId" = a.id AND o.status = 'signed' AND o."voidedAt" IS NULL)`;
}
