import { can } from '@hiring/shared/access';
import { counted, dotted } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { COMPANY, type Db } from '../database/scope';
import { Prisma, type Requisition } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { readableRequisitionsSql } from './visibility';

const MOST = 10;
/** For a rejection or a plea for budget, which nobody has to answer. */
const SHOWN_DAYS = 14;

type Row = Pick<Requisition, 'id' | 'title' | 'status' | 'headcount' | 'unsettled' | 'overrideAskedAt'>;

function needing(caller: Caller): Prisma.Sql {
  const since = subDays(new Date(), SHOWN_DAYS);
  const conditions = [
    Prisma.sql`status = 'rejected' AND "requesterId" = ${caller.id}::uuid AND "movedAt" > ${since}`,
    can(caller, 'recruit') &&
      Prisma.sql`unsettled OR status = 'approved' AND coalesce("recruiterId" = ${caller.id}::uuid, TRUE)`,
    can(caller, 'administer') && Prisma.sql`"overrideAskedAt" > ${since}`,
  ];
  return Prisma.join(conditions.filter(Boolean), ' OR ');
}

function wording(caller: Caller, row: Row): { title: string; detail: string } {
  const seats = counted(row.headcount, 'seat');
  if (row.unsettled)
    return { title: `${row.title} is filled`, detail: 'Reject or keep the other applicants' };
  if (row.status === 'rejected')
    return { title: `${row.title} was rejected`, detail: 'Read why, and revise it' };
  if (row.overrideAskedAt && can(caller, 'administer')) {
    return { title: `${row.title} is over budget`, detail: 'Override it, or raise the budget' };
  }
  return { title: `Open ${row.title}`, detail: dotted('Approved', seats) };
}

@Injectable()
export class TodosService {
  constructor(home: HomeService) {
    home.include((db, caller) => this.read(db, caller));
  }

  private async read(db: Db, caller: Caller): Promise<HomePart> {
    const [[open], rows] = await Promise.all([
      db.prepared<{ count: number }>`
        SELECT count(*)::int FROM "Requisition" r
        WHERE "companyId" = ${COMPANY} AND status = 'open' AND ${readableRequisitionsSql(caller)}`,
      db.prepared<Row>`
        SELECT id, title, status, headcount, unsettled, "overrideAskedAt" FROM "Requisition"
        WHERE "companyId" = ${COMPANY} AND (${needing(caller)})
        ORDER BY unsettled DESC, "movedAt" DESC LIMIT ${MOST}`,
    ]);
    return {
      counts: { openRequisitions: open?.count },
      todos: rows.map((row) => ({
        kind: 'requisition',
        path: `/requisitions/${row.id}`,
        ...wording(caller, row),
      })),
    };
  }
}
