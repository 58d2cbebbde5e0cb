import { conflict, forbidden, type Page } from '@hiring/shared/api';
import { interviewActions, type feedbackSchema, type interviewQuery } from '@hiring/shared/interviews';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { lockCandidate, refuseErased, visibleApplication, visibleCandidate } from '../candidates/access';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import {
  describeInterviews,
  readInterview,
  visibleInterview,
  visibleInterviews,
  type InterviewReply,
} from './interview-rows';
import { upcomingFor } from './rejections.service';

/** Ratings and counts stay. Whatever was written about the person goes. */
async function erase(db: Db, applicationIds: string[]): Promise<void> {
  const where = { applicationId: { in: applicationIds } };
  const ids = (await db.interview.findMany({ where, select: { id: true } })).map(({ id }) => id);
  await db.feedback.updateMany({ where: { interviewId: { in: ids } }, data: { text: '' } });
  await db.interview.updateMany({ where, data: { location: '' } });
  await db.interview.updateMany({
    where: { ...where, status: 'scheduled', start: { gt: new Date() } },
    data: { status: 'cancelled' },
  });
}

@Injectable()
export class InterviewsService {
  constructor(
    private readonly database: Database,
    events: Events,
  ) {
    events.on('applicationsMerged', (db, { fromId, intoId }) =>
      db.interview.updateMany({ where: { applicationId: fromId }, data: { applicationId: intoId } }),
    );
    events.on('candidateErased', (db, { applicationIds }) => erase(db, applicationIds));
  }

  async list(caller: Caller, query: z.output<typeof interviewQuery>): Promise<Page<InterviewReply>> {
    const db = this.database.of(caller);
    const { candidateId, applicationId, upcomingOf } = query;
    if (candidateId) await visibleCandidate(db, caller, candidateId);
    if (applicationId) await visibleApplication(db, caller, applicationId);
    const last = readCursor(query, z.tuple([z.iso.datetime(), z.guid()]));
    const conditions = [
      Prisma.sql`TRUE`,
      ...(candidateId
        ? [
            Prisma.sql`i."applicationId" = ANY (ARRAY(SELECT id FROM "Application" WHERE "candidateId" = ${candidateId}::uuid))`,
          ]
        : []),
      ...(applicationId ? [Prisma.sql`i."applicationId" = ${applicationId}::uuid`] : []),
      ...(upcomingOf ? [upcomingFor(upcomingOf)] : []),
      ...(last ? [Prisma.sql`(i.start, i.id) < (${last[0]}::timestamptz, ${last[1]}::uuid)`] : []),
    ];
    const rows = await visibleInterviews(
      db,
      caller,
      Prisma.sql`${Prisma.join(conditions, ' AND ')} ORDER BY i.start DESC, i.id DESC LIMIT ${query.limit + 1}`,
    );
    return toPage(await describeInterviews(db, caller, rows), query, ({ start, id }) => [start, id]);
  }

  read(caller: Caller, id: string): Promise<InterviewReply> {
    return readInterview(this.database.of(caller), caller, id);
  }

  giveFeedback(caller: Caller, id: string, given: z.output<typeof feedbackSchema>): Promise<InterviewReply> {
    return this.database.transaction(caller, async (db) => {
      const interview = await visibleInterview(db, caller, id);
      if (!interview.interviewerIds.includes(caller.id))
        throw forbidden('Only its interviewers give feedback.');
      if (!interviewActions(caller, interview).includes('feedback')) {
        throw conflict('not_held', 'This interview was cancelled, or has not begun yet.');
      }
      refuseErased(await lockCandidate(db, interview.candidateId));
      const key = { interviewId: id, memberId: caller.id };
      await db.feedback.upsert({
        where: { interviewId_memberId: key },
        create: { ...key, ...given, companyId: db.companyId },
        update: given,
      });
      return readInterview(db, caller, id);
    });
  }
}
