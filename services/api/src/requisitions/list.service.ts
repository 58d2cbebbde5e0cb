import type { ParsedInputOf } from '@hiring/shared/api';
import { fold } from '@hiring/shared/format';
import { isOwnRequisition, requisitionActions, type requisitionApi } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import type { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import type { Reply } from '../http/route';
import { memberNames } from '../members/directory';
import { involving, readableRequisitions } from './visibility';

type Api = typeof requisitionApi;
type Filters = ParsedInputOf<Api['counts']>['query'];

function matching(caller: Caller, { q = '', departmentId, scope }: Filters): Prisma.RequisitionWhereInput {
  const words = fold(q).split(/\s+/).filter(Boolean);
  return {
    departmentId,
    AND: [
      readableRequisitions(caller),
      scope === 'mine' ? { OR: [...involving(caller), { recruiterId: caller.id }] } : {},
      scope === 'waiting' ? { askedIds: { has: caller.id } } : {},
      // Prisma hands `contains` to LIKE as it is.
      ...words.map((word) => ({ searchText: { contains: word.replace(/[\\%_]/g, '\\$&') } })),
    ],
  };
}

@Injectable()
export class ListService {
  constructor(private readonly database: Database) {}

  async list(caller: Caller, query: ParsedInputOf<Api['list']>['query']): Reply<Api['list']> {
    const db = this.database.of(caller);
    const { items, nextCursor } = await pageById(query, 'desc', (page) =>
      db.requisition.findMany({
        ...page,
        where: { ...page.where, ...matching(caller, query), status: query.status && { in: query.status } },
        omit: { descriptionHtml: true, justification: true, searchText: true, override: true },
      }),
    );
    const idsOf = (rows: typeof items): { in: string[] } => ({ in: rows.map(({ id }) => id) });
    const waiting = items.filter(({ askedIds }) => askedIds.length > 0);
    const changing = waiting.filter(({ status }) => status !== 'pending_approval');
    const [departments, applicants, changes, nameOf] = await Promise.all([
      db.department.findMany({ select: { id: true, name: true } }),
      db.application.groupBy({ by: ['requisitionId'], where: { requisitionId: idsOf(items) }, _count: true }),
      changing.length
        ? db.requisitionChange.findMany({ where: { requisitionId: idsOf(changing), status: 'pending' } })
        : [],
      memberNames(
        db,
        waiting.map(({ approverId }) => approverId),
      ),
    ]);
    return {
      nextCursor,
      items: items.map((row) => {
        const isIts = ({ requisitionId }: { requisitionId: string }): boolean => requisitionId === row.id;
        return {
          ...row,
          departmentName: departments.find(({ id }) => id === row.departmentId)?.name ?? null,
          waitingOn: row.askedIds.length > 0 ? nameOf(row.approverId) : null,
          waitingOnMe: row.askedIds.includes(caller.id),
          applicants: isOwnRequisition(caller, row) ? (applicants.find(isIts)?._count ?? 0) : null,
          actions: requisitionActions(caller, { ...row, change: changes.find(isIts) }),
        };
      }),
    };
  }

  async counts(caller: Caller, filters: Filters): Reply<Api['counts']> {
    const db = this.database.of(caller);
    const [groups, waiting] = await Promise.all([
      db.requisition.groupBy({ by: ['status'], where: matching(caller, filters), _count: true }),
      db.requisition.count({ where: matching(caller, { ...filters, scope: 'waiting' }) }),
    ]);
    return { statuses: Object.fromEntries(groups.map(({ status, _count }) => [status, _count])), waiting };
  }
}
