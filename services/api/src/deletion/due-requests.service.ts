import { can } from '@hiring/shared/access';
import { isRefusal } from '@hiring/shared/api';
import { counted, formatIn } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import { addHours } from 'date-fns/addHours';
import { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import type { DeletionRequest } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { Jobs } from '../jobs/jobs';
import { log } from '../logging/log';
import { DeletionRequestsService } from './deletion-requests.service';
import { ErasureService } from './erasure.service';

const WARNING_DAYS = 3;

async function onHome(db: Db, caller: Caller): Promise<HomePart> {
  if (!can(caller, 'administer')) return {};
  const [open] = await db.prepared<{ count: number; dueAt: Date | null }>`
    SELECT count(*)::int, min("dueAt") AS "dueAt" FROM "DeletionRequest"
    WHERE "companyId" = ${COMPANY} AND status = 'open'`;
  if (!open?.dueAt) return {};
  const todo = {
    kind: 'deletion',
    title: `Review ${counted(open.count, 'deletion request')}`,
    detail: `Next due ${formatIn(open.dueAt, caller.timeZone, 'd MMMM')}`,
    path: '/settings/deletion',
  } as const;
  return { todos: [todo] };
}

/** Sees that no request outlives its due date, in suspended companies too. */
@Injectable()
export class DueRequestsService {
  constructor(
    private readonly database: Database,
    private readonly requests: DeletionRequestsService,
    private readonly erasure: ErasureService,
    home: HomeService,
    jobs: Jobs,
  ) {
    home.include(onHome);
    jobs.every('41 * * * *', 'complete-due-deletions', () => this.sweep());
  }

  private async sweep(): Promise<void> {
    const now = new Date();
    const nextSweep = addHours(now, 1);
    const { deletionLink, deletionRequest } = this.database.unscoped;
    await deletionLink.deleteMany({ where: { expiresAt: { lt: now } } });
    const near = await deletionRequest.findMany({
      where: { status: 'open', dueAt: { lte: addDays(now, WARNING_DAYS) } },
    });
    for (const row of near) {
      // One that fails, such as a last admin's, must not hold up the rest. The next sweep tries it again.
      await (row.dueAt <= nextSweep ? this.erasure.complete(row, null) : this.warn(row)).catch(
        (err: unknown) => {
          const cause = isRefusal(err) ? { code: err.code } : { err };
          log.error({ ...cause, id: row.id }, 'a deletion request could not be completed');
        },
      );
    }
  }

  private async warn(row: DeletionRequest): Promise<void> {
    await this.database.transaction(row, async (db) => {
      const [due] = await db.deletionRequest.updateManyAndReturn({
        where: { id: row.id, status: 'open', warned: false },
        data: { warned: true },
      });
      if (due) await this.requests.tellAdmins(db, due, 'Deletion is near');
    });
  }
}
