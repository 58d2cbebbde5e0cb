import { dayIn, daySpan, dotted, formatAge } from '@hiring/shared/format';
import { placeOf } from '@hiring/shared/interviews';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import type { Db } from '../database/scope';
import { Prisma } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { visibleInterviews, withAnyOf } from './interview-rows';

const DAYS_TO_ASK_FOR_FEEDBACK = 14;

async function today(db: Db, caller: Caller): Promise<HomePart> {
  const day = dayIn(new Date(), caller.timeZone);
  const { from, to } = daySpan(day, day, caller.timeZone);
  const rows = await visibleInterviews(
    db,
    caller,
    Prisma.sql`i.status <> 'cancelled' AND i.start >= ${from} AND i.start < ${to} ORDER BY i.start`,
  );
  return {
    counts: { interviewsToday: rows.length },
    today: rows.map((row) => ({
      start: row.start,
      title: row.candidateName,
      detail: dotted(row.requisitionTitle, `${row.durationMin} min`, placeOf(row.location)),
      path: `/interviews/${row.id}`,
    })),
  };
}

async function feedbackOwed(db: Db, caller: Caller): Promise<HomePart> {
  const now = new Date();
  const rows = await visibleInterviews(
    db,
    caller,
    Prisma.sql`i.status <> 'cancelled' AND i.start BETWEEN ${subDays(now, DAYS_TO_ASK_FOR_FEEDBACK)} AND ${now}
      AND ${withAnyOf([caller.id])} AND c."deletedAt" IS NULL
      AND NOT EXISTS (SELECT FROM "Feedback" f WHERE f."interviewId" = i.id AND f."memberId" = ${caller.id}::uuid)
      ORDER BY i.start LIMIT 10`,
  );
  return {
    todos: rows.map((row) => ({
      kind: 'feedback',
      title: `Give feedback on ${row.candidateName}`,
      detail: dotted(row.requisitionTitle, `interviewed ${formatAge(row.start, caller.timeZone)}`),
      path: `/interviews/${row.id}/feedback`,
    })),
  };
}

@Injectable()
export class InterviewsOnHome {
  constructor(home: HomeService) {
    home.include(today);
    home.include(feedbackOwed);
  }
}
