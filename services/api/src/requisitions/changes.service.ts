import { conflict } from '@hiring/shared/api';
import { termChanges, type Overriding, type Terms } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { ApprovalsService } from '../approvals/approvals.service';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { BudgetCheckService } from './budget-check.service';
import { NEXT_VERSION, record, type Entry } from './record';
import { NOBODY_ASKED, RoutingService } from './routing.service';
import { columnsOf, termsAfter, termsOf, type Change, type Standing } from './rows';
import { SeatsService } from './seats.service';

interface ChangeRequest extends Overriding {
  proposed: Partial<Terms>;
  note?: string;
  approverId?: string | null;
}

/** Edits of approved terms that need approving themselves. The job stays live on its terms meanwhile. */
@Injectable()
export class ChangesService {
  constructor(
    private readonly budget: BudgetCheckService,
    private readonly routing: RoutingService,
    private readonly approvals: ApprovalsService,
    private readonly seats: SeatsService,
  ) {}

  async request(db: Db, caller: Caller, row: Standing, request: ChangeRequest): Promise<Requisition> {
    if (row.change) {
      throw conflict(
        'change_pending',
        'Another change waits for approval. Withdraw it to request a different one.',
      );
    }
    const { proposed, note } = request;
    const terms = { ...termsOf(row), ...proposed };
    const { override, seats } = await this.budget.require(db, caller, row, terms, request);
    const change = await db.requisitionChange.create({
      data: {
        companyId: row.companyId,
        requisitionId: row.id,
        authorId: caller.id,
        departmentId: terms.departmentId ?? '',
        extraSeats: seats,
        proposed,
        note: note || null,
        override: override ?? undefined,
      },
    });
    const asked = await this.routing.start(
      db,
      caller,
      { ...row, change },
      request.approverId ?? (await this.approvals.finalApproverId(db, row.id)),
    );
    const changes = termChanges(termsOf(row), terms);
    const entry: Entry = { kind: 'request_change', actorId: caller.id, note, changes };
    return record(db, row, entry, { ...asked, ...NEXT_VERSION, overrideAskedAt: null });
  }

  async apply(
    db: Db,
    caller: Caller,
    before: Requisition,
    change: Change,
    note: string | null,
  ): Promise<Requisition> {
    await db.requisitionChange.update({ where: { id: change.id }, data: { status: 'approved' } });
    const terms = termsAfter(before, change);
    const changes = termChanges(termsOf(before), terms);
    const row = await record(
      db,
      before,
      { kind: 'approve_change', actorId: caller.id, note, changes },
      {
        ...columnsOf(terms),
        ...NOBODY_ASKED,
        ...NEXT_VERSION,
        approverId: caller.id,
        editedAt: new Date(),
        overrideAskedAt: null,
      },
    );
    // The last approved seat may have been filled while more were being asked for.
    return this.seats.reopenIfFreed(db, row);
  }

  async withdraw(db: Db, caller: Caller, row: Standing): Promise<Requisition> {
    if (!row.change) return row;
    await this.routing.cancel(db, caller, row);
    return this.drop(db, row, row.change, { kind: 'withdraw_change', actorId: caller.id });
  }

  async drop(db: Db, row: Requisition, change: Change, entry: Entry): Promise<Requisition> {
    const status = entry.kind === 'reject_change' ? 'rejected' : 'withdrawn';
    await db.requisitionChange.update({ where: { id: change.id }, data: { status } });
    const changes = termChanges(termsOf(row), termsAfter(row, change));
    const approverId = await this.approvals.finalApproverId(db, row.id);
    return record(
      db,
      row,
      { ...entry, changes },
      { ...NOBODY_ASKED, ...NEXT_VERSION, approverId, overrideAskedAt: null },
    );
  }
}
