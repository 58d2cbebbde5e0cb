import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import type { Standing } from './guards';

type Asked = Pick<Requisition, 'approverId' | 'askedIds' | 'readerIds'>;

export const NOBODY_ASKED = { askedIds: [] };

@Injectable()
export class RoutingService {
  start(_db: Db, _caller: Caller, row: Standing, picked?: string | null): Promise<Asked> {
    const approverId = picked ?? row.approverId;
    const askedIds = approverId ? [approverId] : [];
    return Promise.resolve({ approverId, askedIds, readerIds: [...row.readerIds, ...askedIds] });
  }

  decide(
    _db: Db,
    _caller: Caller,
    row: Standing,
    _reason?: string,
  ): Promise<{ isSettled: boolean; steppedIn: boolean; asked: Asked }> {
    return Promise.resolve({ isSettled: true, steppedIn: false, asked: row });
  }

  cancel(_db: Db, _caller: Caller, _row: Standing): Promise<void> {
    return Promise.resolve();
  }
}
