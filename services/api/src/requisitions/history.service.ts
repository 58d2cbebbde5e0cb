import type { PageQuery } from '@hiring/shared/api';
import type { HistoryKind, requisitionApi, TermChanges } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { z } from 'zod';
import { Database } from '../database/database';
import { readCursor, toPage } from '../database/paging';
import type { Caller } from '../http/caller';
import type { Reply } from '../http/route';
import { memberNames } from '../members/directory';
import { changeWording } from './change-wording';
import { readableRequisition } from './guards';

@Injectable()
export class HistoryService {
  constructor(private readonly database: Database) {}

  async list(caller: Caller, id: string, query: PageQuery): Reply<typeof requisitionApi.history> {
    const db = this.database.of(caller);
    await readableRequisition(db, caller, id);
    const rows = await db.requisitionEvent.findMany({
      where: { requisitionId: id, position: { lt: readCursor(query, z.int32()) } },
      orderBy: { position: 'desc' },
      take: query.limit + 1,
    });
    const { items, nextCursor } = toPage(rows, query, ({ position }) => position);
    const [nameOf, describe] = await Promise.all([
      memberNames(
        db,
        items.map(({ actorId }) => actorId),
      ),
      changeWording(
        db,
        caller.locale,
        items.map(({ changes }) => changes as TermChanges | null),
      ),
    ]);
    return {
      nextCursor,
      items: items.map((entry) => ({
        ...entry,
        kind: entry.kind as HistoryKind,
        actorName: nameOf(entry.actorId),
        differences: describe(entry.changes as TermChanges | null),
      })),
    };
  }
}
