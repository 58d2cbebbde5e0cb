import { can } from '@hiring/shared/access';
import { forbidden, type Page, type PageQuery } from '@hiring/shared/api';
import type { Approval, ApprovalSummary, ApprovalView } from '@hiring/shared/approvals';
import { counted, dotted } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { differenceInDays } from 'date-fns/differenceInDays';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import { COMPANY, type Db } from '../database/scope';
import type { Approval as Row, Prisma } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { visibleApproval } from './approval-rows';
import { peopleIn, summaryOf, viewOf } from './approval-view';
import { readRoster } from './roster';

const TODOS_ON_HOME = 5;

/** An offer's title starts with a common noun, and a request's with the job's name. */
function todoTitle({ kind, title }: Pick<Row, 'kind' | 'title'>): string {
  return kind === 'offer'
    ? `Review ${title.replace(/^Offer/, 'offer')}`
    : `${kind === 'change' ? 'Review' : 'Approve'} ${title}`;
}

function inView(view: ApprovalView, { id }: Caller): Prisma.ApprovalWhereInput {
  return { waiting: { askedIds: { has: id } }, mine: { authorIds: { has: id } }, all: {} }[view];
}

/** What waits for a decision, as the list and Home show it. */
@Injectable()
export class QueueService {
  constructor(
    private readonly database: Database,
    home: HomeService,
  ) {
    home.include((db, caller) => this.onHome(db, caller));
  }

  async list(caller: Caller, query: PageQuery & { view: ApprovalView }): Promise<Page<ApprovalSummary>> {
    if (query.view === 'all' && !can(caller, 'administer'))
      throw forbidden('Only an admin sees all approvals.');
    const db = this.database.of(caller);
    const where = { status: 'pending', ...inView(query.view, caller) } as const;
    const [page, roster] = await Promise.all([
      pageById(query, 'asc', (args) => db.approval.findMany({ ...args, where: { ...args.where, ...where } })),
      readRoster(db),
    ]);
    return { ...page, items: page.items.map((row) => summaryOf(row, roster)) };
  }

  async read(caller: Caller, id: string): Promise<Approval> {
    const db = this.database.of(caller);
    const row = await visibleApproval(db, caller, id);
    return viewOf(row, await readRoster(db, peopleIn(row)), caller);
  }

  private async onHome(db: Db, caller: Caller): Promise<HomePart> {
    const rows = await db.prepared<
      Pick<Row, 'kind' | 'title' | 'detail' | 'path' | 'askedAt'> & { total: number }
    >`
      SELECT kind::text, title, detail, path, "askedAt", (count(*) OVER ())::int AS total FROM "Approval"
      WHERE "companyId" = ${COMPANY} AND status = 'pending' AND ${caller.id}::uuid = ANY ("askedIds")
      ORDER BY id LIMIT ${TODOS_ON_HOME}`;
    return {
      counts: { approvals: rows[0]?.total ?? 0 },
      todos: rows.map(({ kind, title, detail, path, askedAt }) => {
        const days = differenceInDays(new Date(), askedAt);
        return {
          kind: 'approval',
          title: todoTitle({ kind, title }),
          detail: dotted(detail, days > 0 && `waiting ${counted(days, 'day')}`),
          path,
        };
      }),
    };
  }
}
