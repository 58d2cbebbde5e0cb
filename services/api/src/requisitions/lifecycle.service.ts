import { conflict } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import type { Overriding, Settling } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { Events } from '../events/events';
import type { Caller } from '../http/caller';
import { BudgetCheckService } from './budget-check.service';
import { ChangesService } from './changes.service';
import type { Detail } from './detail.service';
import { requireAction } from './guards';
import { NoticesService } from './notices.service';
import { NOT_CLOSED, record, recordMove } from './record';
import { termsOf } from './rows';
import { WorkbenchService } from './workbench.service';

type Closing = Partial<Settling> & { reason?: string };

/** A recruiter's moves, from approval to close. */
@Injectable()
export class LifecycleService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly budget: BudgetCheckService,
    private readonly changes: ChangesService,
    private readonly notices: NoticesService,
    private readonly events: Events,
  ) {}

  open(caller: Caller, id: string): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      const kind = row.status === 'on_hold' ? 'resume' : 'open';
      requireAction(caller, row, kind);
      await this.notices.tell(db, row, caller.id, {
        title: `${row.title} is open`,
        body: `${caller.name} ${kind === 'open' ? 'opened' : 'resumed'} it.${row.listed ? ' It is on the careers page.' : ''}`,
      });
      const data = { openedAt: row.openedAt ?? new Date(), recruiterId: row.recruiterId ?? caller.id };
      return recordMove(db, row, { kind, actorId: caller.id }, data);
    });
  }

  hold(caller: Caller, id: string, reason?: string): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'hold');
      await this.notices.tell(db, row, caller.id, {
        title: `${row.title} is on hold`,
        body: `${caller.name} paused it. It keeps its seats and its candidates.`,
        quote: reason,
      });
      return recordMove(db, row, { kind: 'hold', actorId: caller.id, note: reason });
    });
  }

  close(caller: Caller, id: string, { reason, openApplications, email }: Closing): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, before) => {
      const kind = before.status === 'approved' ? 'cancel' : 'close';
      requireAction(caller, before, kind);
      const open = await db.application.count({ where: { requisitionId: id, stage: { kind: 'active' } } });
      if (open > 0 && !openApplications) {
        const message = `It has ${counted(open, 'open application')}. Choose whether to reject or keep them.`;
        throw conflict('open_applications', message, { openApplications: open });
      }
      const row = await recordMove(
        db,
        await this.changes.withdraw(db, caller, before),
        { kind, actorId: caller.id, note: reason },
        { closedAt: new Date(), closeReason: reason || null, overrideAskedAt: null },
      );
      await this.events.emit(db, 'requisitionClosed', {
        requisitionId: id,
        openApplications: openApplications ?? 'keep',
        email,
        actorId: caller.id,
      });
      await this.notices.tell(db, row, caller.id, {
        title: `${row.title} was ${kind === 'close' ? 'closed' : 'cancelled'}`,
        body: `${caller.name} returned ${counted(row.headcount - row.filled, 'unfilled seat')} to the budget.`,
        quote: reason,
      });
      return row;
    });
  }

  settle(caller: Caller, id: string, settling: Settling): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'settle');
      await this.events.emit(db, 'requisitionClosed', { ...settling, requisitionId: id, actorId: caller.id });
      const note = settling.openApplications === 'keep' ? 'Kept' : 'Rejected';
      return record(db, row, { kind: 'settle', actorId: caller.id, note }, { unsettled: false });
    });
  }

  reopen(caller: Caller, id: string, overriding: Overriding): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'reopen');
      const { override } = await this.budget.require(db, caller, row, termsOf(row), overriding);
      await this.notices.tell(db, row, caller.id, {
        title: `${row.title} is open again`,
        body: `${caller.name} reopened it for ${counted(row.headcount - row.filled, 'seat')}.`,
      });
      const data = { ...NOT_CLOSED, openedAt: row.openedAt ?? new Date(), overrideAskedAt: null };
      return recordMove(
        db,
        row,
        { kind: 'reopen', actorId: caller.id },
        { ...data, override: override ?? undefined },
      );
    });
  }
}
