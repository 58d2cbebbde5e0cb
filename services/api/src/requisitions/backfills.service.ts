import { found, type PageQuery } from '@hiring/shared/api';
import type { requisitionApi } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import { Events } from '../events/events';
import type { Caller } from '../http/caller';
import type { Reply } from '../http/route';
import { SEATED_BACKFILL } from './references';
import { ownRequisitions } from './visibility';

@Injectable()
export class BackfillsService {
  constructor(
    private readonly database: Database,
    events: Events,
  ) {
    events.on('applicationsMerged', (db, { fromId, intoId }) =>
      db.requisition.updateMany({
        where: { replacesApplicationId: fromId },
        data: { replacesApplicationId: intoId },
      }),
    );
  }

  async replaceableHires(
    caller: Caller,
    departmentId: string,
    query: PageQuery,
  ): Reply<typeof requisitionApi.hires> {
    const db = this.database.of(caller);
    found(await db.department.findUnique({ where: { id: departmentId } }), 'department');
    const backfills = await db.requisition.findMany({
      where: { departmentId, replacesApplicationId: { not: null }, ...SEATED_BACKFILL },
      select: { replacesApplicationId: true },
    });
    const { items, nextCursor } = await pageById(query, 'desc', (page) =>
      db.application.findMany({
        ...page,
        where: {
          id: { ...page.where.id, notIn: backfills.flatMap((row) => row.replacesApplicationId ?? []) },
          hiredAt: { not: null },
          requisition: { departmentId, ...ownRequisitions(caller) },
        },
        include: { candidate: { select: { name: true } }, requisition: { select: { title: true } } },
      }),
    );
    return {
      nextCursor,
      items: items.map(({ id, candidate, requisition }) => ({
        id,
        name: candidate.name,
        title: requisition.title,
      })),
    };
  }
}
