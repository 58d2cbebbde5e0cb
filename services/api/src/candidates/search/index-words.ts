import { COMPANY, type Db } from '../../database/scope';
import type { Candidate } from '../../generated/client';
import type { ReadCv } from '../facts';
import { termsOf } from './words';

async function dropApplicationWords(db: Db, candidateId: string): Promise<void> {
  await db.sql`
    DELETE FROM "ApplicationWords" w USING "Application" a
    WHERE a."companyId" = ${COMPANY} AND a."candidateId" = ${candidateId}::uuid AND w."applicationId" = a.id`;
}

export async function dropWords(db: Db, candidateId: string): Promise<void> {
  await dropApplicationWords(db, candidateId);
  await db.sql`DELETE FROM "CandidateWords" WHERE "companyId" = ${COMPANY} AND "candidateId" = ${candidateId}::uuid`;
}

export async function indexWords(db: Db, candidate: Candidate, cvs: ReadCv[]): Promise<void> {
  const termsWith = (some: ReadCv[]): string[] =>
    termsOf(
      candidate,
      some.map(({ text }) => text),
    );
  await db.sql`
    INSERT INTO "CandidateWords" AS w ("candidateId", "companyId", words)
    VALUES (${candidate.id}::uuid, ${COMPANY}, array_to_tsvector(${termsWith(cvs)}::text[]))
    ON CONFLICT ("candidateId") DO UPDATE SET words = excluded.words WHERE w.words <> excluded.words`;

  await dropApplicationWords(db, candidate.id);
  if (cvs.length === 0) return;
  // A hiring manager must not find someone by the words of a CV that they may not read.
  const applications = await db.application.findMany({
    where: { candidateId: candidate.id },
    select: { id: true },
  });
  for (const { id } of applications) {
    const readable = cvs.filter(({ applicationId }) => applicationId === id);
    if (readable.length === cvs.length) continue;
    await db.sql`
      INSERT INTO "ApplicationWords" ("applicationId", "companyId", words)
      VALUES (${id}::uuid, ${COMPANY}, array_to_tsvector(${termsWith(readable)}::text[]))`;
  }
}
