import { conflict, forbidden } from '@hiring/shared/api';
import { approvalActions, REMIND_AFTER_DAYS } from '@hiring/shared/approvals';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { Jobs } from '../jobs/jobs';
import { ApprovalNoticesService } from './approval-notices.service';
import {
  inEachWaitingCompany,
  lockPendingOf,
  noLongerPending,
  subjectOf,
  visibleApproval,
} from './approval-rows';

@Injectable()
export class RemindersService {
  constructor(
    private readonly database: Database,
    private readonly notices: ApprovalNoticesService,
    jobs: Jobs,
  ) {
    jobs.every('11 * * * *', 'remind-approvers', () =>
      inEachWaitingCompany(database, (db) => this.remind(db)),
    );
  }

  nudge(caller: Caller, id: string): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const row = await lockPendingOf(db, subjectOf(await visibleApproval(db, caller, id)));
      if (row?.id !== id) throw noLongerPending();
      if (!row.authorIds.includes(caller.id)) throw forbidden('Only whoever asked can nudge.');
      if (row.askedIds.length === 0) throw conflict('no_approver', 'Nobody is being asked. Tell an admin.');
      if (!approvalActions(caller, row).includes('nudge')) {
        throw conflict('nudged_lately', 'They were nudged less than a day ago.');
      }
      const now = new Date();
      await db.approval.updateMany({ where: { id }, data: { nudgedAt: now, remindedAt: now } });
      await this.notices.remind(db, row, caller.name);
    });
  }

  private async remind(db: Db): Promise<void> {
    const now = new Date();
    const due = await db.approval.updateManyAndReturn({
      where: { status: 'pending', remindedAt: { lte: subDays(now, REMIND_AFTER_DAYS) } },
      data: { remindedAt: now },
    });
    for (const row of due) await this.notices.remind(db, row);
  }
}
