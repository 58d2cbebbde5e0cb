import { gaps, type Overriding } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { Prisma, type Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { BudgetCheckService } from './budget-check.service';
import { ChangesService } from './changes.service';
import type { Detail } from './detail.service';
import { refuseProblems, requireAction, requireVersion } from './guards';
import { recordMove } from './record';
import { NOBODY_ASKED, RoutingService } from './routing.service';
import { termsOf } from './rows';
import { WorkbenchService } from './workbench.service';

/** An override belongs to one submission, and so does whoever stood in for the approver. */
function backToDraft({ pickedApproverId: approverId }: Requisition): Prisma.RequisitionUncheckedUpdateInput {
  return { ...NOBODY_ASKED, approverId, override: Prisma.DbNull, overrideAskedAt: null };
}

@Injectable()
export class SubmissionsService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly budget: BudgetCheckService,
    private readonly routing: RoutingService,
    private readonly changes: ChangesService,
  ) {}

  submit(caller: Caller, id: string, body: Overriding & { version?: number }): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'submit');
      requireVersion(row, body.version);
      const terms = termsOf(row);
      refuseProblems(gaps(terms));
      await requireActiveMembers(db, 'hiringManagerId', [terms.hiringManagerId]);
      const { override } = await this.budget.require(db, caller, row, terms, body);
      const authorIds = [...new Set([...row.authorIds, caller.id])];
      const asked = await this.routing.start(db, caller, { ...row, authorIds, override }, row.approverId);
      return recordMove(
        db,
        row,
        { kind: 'submit', actorId: caller.id },
        {
          ...asked,
          authorIds,
          pickedApproverId: row.approverId,
          override: override ?? Prisma.DbNull,
          overrideAskedAt: null,
          rejectReason: null,
        },
      );
    });
  }

  withdraw(caller: Caller, id: string): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, row.change ? 'withdraw_change' : 'withdraw');
      if (row.change) return this.changes.withdraw(db, caller, row);
      await this.routing.cancel(db, caller, row);
      return recordMove(db, row, { kind: 'withdraw', actorId: caller.id }, backToDraft(row));
    });
  }

  /** The reason for the rejection stays on the draft until it is submitted again. */
  revise(caller: Caller, id: string): Promise<Detail> {
    return this.workbench.act(caller, { id }, (db, row) => {
      requireAction(caller, row, 'revise');
      return recordMove(db, row, { kind: 'revise', actorId: caller.id }, backToDraft(row));
    });
  }
}
