import { can } from '@hiring/shared/access';
import { counted, dotted } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Prisma, Requisition } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { readableRequisitions } from './visibility';

const MOST = 10;
const REJECTION_SHOWN_MS = 14 * 86_400_000;

type Row = Pick<Requisition, 'title' | 'status' | 'headcount' | 'unsettled' | 'overrideAskedAt'>;

function needing(caller: Caller): Prisma.RequisitionWhereInput[] {
  const runsIt = { OR: [{ recruiterId: caller.id }, { recruiterId: null }] };
  const since = new Date(Date.now() - REJECTION_SHOWN_MS);
  return [
    { status: 'rejected', requesterId: caller.id, movedAt: { gt: since } },
    ...(can(caller, 'recruit') ? [{ unsettled: true }, { status: 'approved' as const, ...runsIt }] : []),
    ...(can(caller, 'administer') ? [{ overrideAskedAt: { not: null } }] : []),
  ];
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
    const [openRequisitions, rows] = await Promise.all([
      db.requisition.count({ where: { status: 'open', ...readableRequisitions(caller) } }),
      db.requisition.findMany({
        where: { OR: needing(caller) },
        select: {
          id: true,
          title: true,
          status: true,
          headcount: true,
          unsettled: true,
          overrideAskedAt: true,
        },
        orderBy: [{ unsettled: 'desc' }, { movedAt: 'desc' }],
        take: MOST,
      }),
    ]);
    return {
      counts: { openRequisitions },
      todos: rows.map((row) => ({
        kind: 'requisition',
        path: `/requisitions/${row.id}`,
        ...wording(caller, row),
      })),
    };
  }
}
