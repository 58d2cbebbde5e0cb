import { can } from '@hiring/shared/access';
import { forbidden, found, type Page, type PageQuery } from '@hiring/shared/api';
import type { newBusyBlockSchema } from '@hiring/shared/calendar';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import type { BusyBlock } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';

function requireOwnOrRecruiter(caller: Caller, memberId: string): void {
  if (memberId !== caller.id && !can(caller, 'recruit'))
    throw forbidden('You can change only your own schedule.');
}

/** Busy blocks that are added by hand. */
@Injectable()
export class BusyBlocksService {
  constructor(private readonly database: Database) {}

  list(caller: Caller, query: PageQuery & { memberId?: string }): Promise<Page<BusyBlock>> {
    const coming = { memberId: query.memberId ?? caller.id, synced: false, end: { gt: new Date() } };
    return pageById(query, 'asc', (page) =>
      this.database.of(caller).busyBlock.findMany({ ...page, where: { ...page.where, ...coming } }),
    );
  }

  async add(
    caller: Caller,
    { memberId = caller.id, start, end }: z.output<typeof newBusyBlockSchema>,
  ): Promise<BusyBlock> {
    const db = this.database.of(caller);
    await requireActiveMembers(db, 'memberId', [memberId]);
    requireOwnOrRecruiter(caller, memberId);
    return db.busyBlock.create({ data: { companyId: db.companyId, memberId, start, end } });
  }

  async remove(caller: Caller, id: string): Promise<void> {
    const { busyBlock } = this.database.of(caller);
    const block = found(await busyBlock.findFirst({ where: { id, synced: false } }), 'busy block');
    requireOwnOrRecruiter(caller, block.memberId);
    await busyBlock.deleteMany({ where: { id } });
  }
}
