import { conflict, forbidden, type ParsedInputOf } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import {
  mayEditRequisition,
  requestersOf,
  type Overriding,
  type requisitionApi,
} from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { adminIds } from '../members/directory';
import { BudgetCheckService, isUndecided, overrideOf, type Cleared } from './budget-check.service';
import type { Detail } from './detail.service';
import { NoticesService } from './notices.service';
import { record } from './record';
import { RoutingService } from './routing.service';
import { termsAfter, type Standing } from './rows';
import { WorkbenchService } from './workbench.service';

type Body<Name extends 'askAdmin' | 'override'> = ParsedInputOf<(typeof requisitionApi)[Name]>['body'];

const ASK_AGAIN_MS = 3_600_000;

const withinBudget = (): Error => conflict('within_budget', 'The budget has room for this request now.');

@Injectable()
export class OverridesService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly budget: BudgetCheckService,
    private readonly routing: RoutingService,
    private readonly notices: NoticesService,
  ) {}

  askAdmin(caller: Caller, id: string, { note, wanted }: Body<'askAdmin'>): Promise<Detail> {
    return this.workbench.act(caller, { id, departmentId: wanted?.departmentId }, async (db, row) => {
      if (!mayEditRequisition(caller, row) && !row.askedIds.includes(caller.id)) throw forbidden();
      const effect = await this.budget.effect(db, caller, row, { ...termsAfter(row, row.change), ...wanted });
      if (!effect?.shortfall) throw withinBudget();
      if (row.overrideAskedAt && Date.now() - row.overrideAskedAt.getTime() < ASK_AGAIN_MS) {
        throw conflict('already_asked', 'The admins were asked within the last hour.');
      }
      const need = `${effect.name} is short by ${counted(effect.shortfall, 'seat')}`;
      // A change or a reopening that the budget refused is not stored, so there is nothing yet to override.
      const remedy = isUndecided(row)
        ? 'Override the budget with a note, or raise it.'
        : `Raise the budget so that ${caller.name} can go ahead, or add the ${counted(effect.requested, 'seat')} yourself with an override.`;
      await this.notices.tell(db, row, caller.id, {
        topic: 'approval_asked',
        to: await adminIds(db),
        title: `${caller.name} needs budget for ${row.title}`,
        body: `${need}. ${remedy}`,
        quote: note,
      });
      const entry = {
        kind: 'ask_admin',
        actorId: caller.id,
        note: [`${need}.`, note].join(' ').trim(),
      } as const;
      return record(db, row, entry, { overrideAskedAt: new Date() });
    });
  }

  /** Apart from submitting and approving, so that the admin who allows the seats can still be the approver. */
  override(caller: Caller, id: string, body: Body<'override'>): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      if (!isUndecided(row)) {
        throw conflict(
          'wrong_status',
          'Only a draft or a request that waits for approval takes an override.',
        );
      }
      const { override, isNew } = await this.clear(db, caller, row, body);
      if (!override) throw withinBudget();
      if (!isNew) return row;
      await this.notices.tell(db, row, caller.id, {
        topic: 'approval_decided',
        to: [...requestersOf(row), ...row.askedIds],
        title: `${row.title} may exceed the budget`,
        body: `${caller.name} allowed ${counted(override.shortfall, 'seat')} more. It can now be ${row.status === 'draft' ? 'submitted' : 'approved'}.`,
        quote: override.note,
      });
      return db.requisition.update({ where: { id }, data: { overrideAskedAt: null } });
    });
  }

  /** Checks the budget for what is being decided, and keeps an override that is given for it now. */
  async clear(db: Db, caller: Caller, row: Standing, asked: Overriding): Promise<Cleared> {
    const cleared = await this.budget.require(db, caller, row, termsAfter(row, row.change), asked);
    const { override, isNew } = cleared;
    if (!override || !isNew) return cleared;
    if (row.change) await db.requisitionChange.update({ where: { id: row.change.id }, data: { override } });
    else await db.requisition.update({ where: { id: row.id }, data: { override } });
    if (!overrideOf(row)) await this.routing.noteOverride(db, row);
    return cleared;
  }
}
