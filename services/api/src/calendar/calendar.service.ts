import { invalid } from '@hiring/shared/api';
import { LONGEST_SPAN_DAYS, type calendarQuery, type calendarSchema } from '@hiring/shared/calendar';
import { dayIn, daySpan } from '@hiring/shared/format';
import { endOf } from '@hiring/shared/interviews';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import { COMPANY } from '../database/scope';
import { Prisma, type BusyBlock } from '../generated/client';
import type { Caller } from '../http/caller';
import { interviewRows, overlapping, withAnyOf } from '../interviews/interview-rows';
import { ownRequisitionsSql } from '../requisitions/visibility';

type Query = z.output<typeof calendarQuery>;
type Calendar = z.input<typeof calendarSchema>;

function spanOf(query: Query, zone: string): { from: Date; to: Date } {
  const bound = (side: 'from' | 'to'): Date =>
    query[side].includes('T') ? new Date(query[side]) : daySpan(query[side], query[side], zone)[side];
  const [from, to] = [bound('from'), bound('to')];
  const days = (to.getTime() - from.getTime()) / 86_400_000;
  if (days <= 0) throw invalid({ to: 'The end must be after the start.' });
  if (days > LONGEST_SPAN_DAYS + 1) throw invalid({ to: `Ask for at most ${LONGEST_SPAN_DAYS} days.` });
  return { from, to };
}

@Injectable()
export class CalendarService {
  constructor(private readonly database: Database) {}

  async read(caller: Caller, query: Query): Promise<Calendar> {
    const db = this.database.of(caller);
    const { from, to } = spanOf(query, caller.timeZone);
    const people = query.memberIds?.length ? query.memberIds : undefined;
    const forPeople = (condition: (ids: string[]) => Prisma.Sql): Prisma.Sql =>
      people ? condition(people) : Prisma.sql`TRUE`;

    const [interviews, deadlines, busyBlocks] = await Promise.all([
      interviewRows(
        db,
        caller,
        Prisma.sql`${overlapping(from, to)} AND ${forPeople(withAnyOf)} ORDER BY i.start`,
      ),
      db.prepared<Calendar['deadlines'][number]>`
        SELECT r.id AS "requisitionId", r.title, r.deadline FROM "Requisition" r
        WHERE r."companyId" = ${COMPANY} AND r.status IN ('approved', 'open', 'on_hold')
          AND r.deadline BETWEEN ${dayIn(from, caller.timeZone)}::date
            AND ${dayIn(new Date(to.getTime() - 1), caller.timeZone)}::date
          AND ${ownRequisitionsSql(caller)}
          AND ${forPeople(
            (ids) =>
              Prisma.sql`r."teamIds" || ARRAY[r."requesterId", r."recruiterId", r."hiringManagerId"] && ${ids}::uuid[]`,
          )}
        ORDER BY r.deadline`,
      db.prepared<BusyBlock>`
        SELECT id, "memberId", start, "end" FROM "BusyBlock"
        WHERE "companyId" = ${COMPANY} AND "end" > ${from} AND start < ${to}
          AND ${forPeople((ids) => Prisma.sql`"memberId" = ANY (${ids}::uuid[])`)}
        ORDER BY start`,
    ]);
    // Someone who interviews outside their own requisitions sees the time, and not the candidate.
    const unnamed = interviews
      .filter(({ visible, interviewerIds }) => !visible && interviewerIds.includes(caller.id))
      .map((row) => ({ id: row.id, memberId: caller.id, start: row.start, end: endOf(row) }));
    return {
      interviews: interviews.filter(({ visible }) => visible),
      deadlines,
      busyBlocks: [...busyBlocks, ...(!people || people.includes(caller.id) ? unnamed : [])],
    };
  }
}
