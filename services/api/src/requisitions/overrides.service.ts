import { conflict, forbidden, type ParsedInputOf } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import { mayEditRequisition, requestersOf, type requisitionApi } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Caller } from '../http/caller';
import { adminIds } from '../members/directory';
import { BudgetCheckService, keepOverride } from './budget-check.service';
import type { Detail } from './detail.service';
import { NoticesService } from './notices.service';
import { record } from './record';
import { termsAfter } from './rows';
import { WorkbenchService } from './workbench.service';

type Body<Name extends 'askAdmin' | 'override'> = ParsedInputOf<(typeof requisitionApi)[Name]>['body'];

const ASK_AGAIN_MS = 3_600_000;

const withinBudget = (): Error => conflict('within_budget', 'The budget has room for this request now.');

@Injectable()
export class OverridesService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly budget: BudgetCheckService,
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
      await this.notices.tell(db, row, caller.id, {
        topic: 'approval_asked',
        to: await adminIds(db),
        title: `${caller.name} needs budget for ${row.title}`,
        body: `${need}. Override the budget with a note, or raise it.`,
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
      if (!row.change && row.status !== 'draft' && row.status !== 'pending_approval') {
        throw conflict(
          'wrong_status',
          'Only a draft or a request that waits for approval takes an override.',
        );
      }
      const terms = termsAfter(row, row.change);
      const { override, isNew } = await this.budget.require(db, caller, row, terms, body);
      if (!override) throw withinBudget();
      if (!isNew) return row;
      await keepOverride(db, row, override);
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
}
