import { requestersOf, type Overriding } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { BudgetCheckService, keepOverride, overrideOf } from './budget-check.service';
import { ChangesService } from './changes.service';
import type { Detail } from './detail.service';
import { requireAction, requireVersion, type Standing } from './guards';
import { NoticesService, peopleOf } from './notices.service';
import { NEXT_VERSION, record, recordMove } from './record';
import { NOBODY_ASKED, RoutingService } from './routing.service';
import { termsAfter } from './rows';
import { noteSighting } from './sightings';
import { WorkbenchService } from './workbench.service';

@Injectable()
export class DecisionsService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly routing: RoutingService,
    private readonly budget: BudgetCheckService,
    private readonly changes: ChangesService,
    private readonly notices: NoticesService,
  ) {}

  approve(caller: Caller, id: string, body: Overriding & { version: number }): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'approve');
      requireVersion(row, body.version);
      await noteSighting(db, caller, row);
      const { isSettled, steppedIn, asked } = await this.routing.decide(db, caller, row);
      if (isSettled) return this.approveFinally(db, caller, row, body, steppedIn);
      // A new step is a new version, so that an admin's second tap cannot settle that one too.
      const isNewStep = asked.askedIds.some((memberId) => !row.askedIds.includes(memberId));
      const entry = { kind: steppedIn ? 'step_in' : 'approve_step', actorId: caller.id } as const;
      return record(db, row, entry, { ...asked, ...(isNewStep && NEXT_VERSION) });
    });
  }

  reject(
    caller: Caller,
    id: string,
    { version, reason }: { version: number; reason: string },
  ): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'reject');
      requireVersion(row, version);
      await noteSighting(db, caller, row);
      await this.routing.decide(db, caller, row, reason);
      await this.tell(db, caller, row, 'rejected', reason);
      const entry = { actorId: caller.id, note: reason };
      if (row.change) return this.changes.drop(db, row, row.change, { ...entry, kind: 'reject_change' });
      const data = { ...NOBODY_ASKED, approverId: caller.id, rejectReason: reason };
      return recordMove(db, row, { ...entry, kind: 'reject' }, data);
    });
  }

  /** The budget is checked again here, under its lock: other requests may have taken the seats since. */
  private async approveFinally(
    db: Db,
    caller: Caller,
    row: Standing,
    overriding: Overriding,
    steppedIn: boolean,
  ): Promise<Requisition> {
    const terms = termsAfter(row, row.change);
    const { override } = await this.budget.require(db, caller, row, terms, overrideOf(row), overriding);
    if (override) await keepOverride(db, row, override);
    await this.tell(db, caller, row, 'approved');
    if (row.change) return this.changes.apply(db, caller, row, row.change);

    await this.notices.tell(db, row, caller.id, {
      to: (await this.notices.recruitersOf(db, row)).filter((id) => !this.requesters(row).includes(id)),
      title: `${row.title} is ready to open`,
      body: `${caller.name} approved it.`,
    });
    const note = steppedIn ? 'As an admin, in place of the approver' : null;
    const data = { ...NOBODY_ASKED, approverId: caller.id, overrideAskedAt: null };
    return recordMove(db, row, { kind: 'approve', actorId: caller.id, note }, data);
  }

  private requesters(row: Standing): (string | null)[] {
    return [...requestersOf(row), ...peopleOf(row)];
  }

  private tell(db: Db, caller: Caller, row: Standing, verdict: string, quote?: string): Promise<void> {
    return this.notices.tell(db, row, caller.id, {
      topic: 'approval_decided',
      to: this.requesters(row),
      title: `${row.change ? `The change to ${row.title}` : row.title} was ${verdict}`,
      body: `${caller.name} ${verdict} it${quote ? ', and gave a reason' : ''}.`,
      quote,
    });
  }
}
