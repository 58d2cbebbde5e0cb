import type { Actor } from '@hiring/shared/access';
import { found } from '@hiring/shared/api';
import { interviewActions, LONGEST_INTERVIEW_MIN, type interviewSchema } from '@hiring/shared/interviews';
import { subMinutes } from 'date-fns/subMinutes';
import type { z } from 'zod';
import { COMPANY, type Db } from '../database/scope';
import { Prisma, type Interview } from '../generated/client';
import { memberNames } from '../members/directory';
import { ownRequisitionsSql } from '../requisitions/visibility';

export interface InterviewRow extends Omit<Interview, 'companyId'> {
  candidateId: string;
  candidateName: string;
  requisitionId: string;
  requisitionTitle: string;
  /** Whether the reader may see its candidate. */
  visible: boolean;
}

export type InterviewReply = z.input<typeof interviewSchema>;

/** Interviews `i` that take up part of a half-open span. The lower bound on `start` lets the index serve. */
export function overlapping(from: Date, to: Date): Prisma.Sql {
  return Prisma.sql`i.status <> 'cancelled' AND i.start > ${subMinutes(from, LONGEST_INTERVIEW_MIN)}
    AND i.start < ${to} AND i.start + i."durationMin" * interval '1 minute' > ${from}`;
}

export function withAnyOf(memberIds: string[]): Prisma.Sql {
  return Prisma.sql`i."interviewerIds" && ${memberIds}::uuid[]`;
}

/** `rest` is a condition on interview `i`, application `a`, candidate `c` and requisition `r`, with any order. */
export function interviewRows(db: Db, reader: Actor, rest: Prisma.Sql): Promise<InterviewRow[]> {
  // OFFSET 0 keeps each join a look-up by key: `rest` always narrows the interviews, and planning is then quick.
  return db.prepared<InterviewRow>`
    SELECT i.id, i."applicationId", i.start, i."durationMin", to_json(i."interviewerIds") AS "interviewerIds", i.location, i.sequence,
      i.status::text, a."candidateId", a."requisitionId", c.name AS "candidateName", r.title AS "requisitionTitle",
      ${ownRequisitionsSql(reader)} AS visible
    FROM "Interview" i
    CROSS JOIN LATERAL (SELECT * FROM "Application" WHERE id = i."applicationId" OFFSET 0) a
    CROSS JOIN LATERAL (SELECT * FROM "Candidate" WHERE id = a."candidateId" OFFSET 0) c
    CROSS JOIN LATERAL (SELECT * FROM "Requisition" WHERE id = a."requisitionId" OFFSET 0) r
    WHERE i."companyId" = ${COMPANY} AND ${rest}`;
}

export function visibleInterviews(db: Db, reader: Actor, rest: Prisma.Sql): Promise<InterviewRow[]> {
  return interviewRows(db, reader, Prisma.sql`${ownRequisitionsSql(reader)} AND ${rest}`);
}

export async function visibleInterview(db: Db, reader: Actor, id: string): Promise<InterviewRow> {
  return found((await visibleInterviews(db, reader, Prisma.sql`i.id = ${id}::uuid`))[0], 'interview');
}

export async function describeInterviews(
  db: Db,
  reader: Actor,
  rows: InterviewRow[],
): Promise<InterviewReply[]> {
  const feedback = await db.feedback.findMany({
    where: { interviewId: { in: rows.map(({ id }) => id) } },
    orderBy: { memberId: 'asc' },
  });
  const nameOf = await memberNames(db, [
    ...rows.flatMap(({ interviewerIds }) => interviewerIds),
    ...feedback.map(({ memberId }) => memberId),
  ]);
  return rows.map((row) => ({
    ...row,
    interviewerNames: row.interviewerIds.map((id) => nameOf(id) ?? ''),
    feedback: feedback
      .filter(({ interviewId }) => interviewId === row.id)
      .map((given) => ({ ...given, memberName: nameOf(given.memberId) ?? '' })),
    actions: interviewActions(reader, row),
  }));
}

export async function readInterview(db: Db, reader: Actor, id: string): Promise<InterviewReply> {
  const [interview] = await describeInterviews(db, reader, [await visibleInterview(db, reader, id)]);
  return found(interview, 'interview');
}
