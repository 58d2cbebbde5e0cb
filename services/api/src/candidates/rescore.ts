import { scoreOf } from '@hiring/shared/score';
import { COMPANY, type Db } from '../database/scope';
import type { Candidate } from '../generated/client';
import { cvFor, qualificationsOf, type ReadCv } from './facts';

/** Scores the applications of candidates that the caller has locked: all of them, or those to one requisition. */
export async function rescore(
  db: Db,
  candidates: Candidate[],
  cvs: ReadCv[],
  requisitionId?: string,
): Promise<void> {
  const candidateIds = candidates.map(({ id }) => id);
  const applications = await db.application.findMany({
    where: { candidateId: { in: candidateIds }, requisitionId },
    select: {
      id: true,
      candidateId: true,
      requisition: { select: { requiredSkills: true, minYears: true, educationLevel: true } },
    },
  });
  if (applications.length === 0) return;

  const scores = candidates.flatMap((candidate) => {
    const theirCvs = cvs.filter(({ candidateId }) => candidateId === candidate.id);
    return applications
      .filter(({ candidateId }) => candidateId === candidate.id)
      .map(({ id, requisition }) => {
        const held = qualificationsOf(candidate, cvFor(id, theirCvs), requisition.requiredSkills);
        if (!held) return { id, matchedSkills: [] };
        const { matchedSkills, ...scoredOn } = held;
        return { id, matchedSkills, scoredOn, ...scoreOf(requisition, held) };
      });
  });
  await db.sql`
    UPDATE "Application" a
    SET score = s.score, "scoreBreakdown" = s.breakdown, "scoredOn" = s."scoredOn", "matchedSkills" = s."matchedSkills"
    FROM jsonb_to_recordset(${JSON.stringify(scores)}::jsonb)
      AS s(id uuid, score int, breakdown jsonb, "scoredOn" jsonb, "matchedSkills" text[])
    WHERE a."companyId" = ${COMPANY} AND a.id = s.id`;
  await db.sql`
    UPDATE "Candidate" c
    SET "bestScore" = (SELECT coalesce(max(score), -1) FROM "Application" WHERE "candidateId" = c.id)
    WHERE c."companyId" = ${COMPANY} AND c.id = ANY(${candidateIds}::uuid[])`;
}
