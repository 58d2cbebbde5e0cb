import { can } from '@hiring/shared/access';
import { conflict, forbidden } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import type { BudgetEffect } from '@hiring/shared/headcount';
import { seatsWanted, type Override, type Overriding, type Terms } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import { BudgetService } from '../headcount/budget.service';
import type { Caller } from '../http/caller';
import { addHistory } from './record';
import type { Standing } from './rows';

export interface Cleared {
  seats: number;
  /** What lets the request exceed the budget, if it does. */
  override: Override | null;
  isNew: boolean;
}

/** The override of whatever is being decided: the change request, if one waits. */
export function overrideOf(row: Standing): Override | null {
  return (row.change ?? row).override as Override | null;
}

export function isUndecided({ change, status }: Standing): boolean {
  return change !== null || status === 'draft' || status === 'pending_approval';
}

@Injectable()
export class BudgetCheckService {
  constructor(private readonly budget: BudgetService) {}

  /** What putting these terms in force would do to their department. */
  async effect(db: Db, caller: Caller, row: Requisition, terms: Terms): Promise<BudgetEffect | null> {
    const { departmentId, replacesApplicationId } = terms;
    if (!departmentId) return null;
    const hires =
      departmentId !== row.departmentId && row.filled > 0
        ? await this.budget.countedHires(db, caller, row.id)
        : 0;
    const requested = seatsWanted(row, terms, hires);
    return this.budget.effect(db, caller, { departmentId, requested, replacesApplicationId });
  }

  /** Refuses terms that overrun the budget without an override. The caller holds the department's lock. */
  async require(db: Db, caller: Caller, row: Standing, terms: Terms, asked: Overriding): Promise<Cleared> {
    if (asked.overrideNote && !can(caller, 'administer'))
      throw forbidden('Only an admin can override the budget.');
    const effect = await this.effect(db, caller, row, terms);
    if (!effect?.shortfall) return { seats: effect?.requested ?? 0, override: null, isNew: false };

    const { shortfall, requested: seats } = effect;
    // An override is spent once its request is approved: a later change or reopening needs its own.
    const standing = isUndecided(row) ? overrideOf(row) : null;
    if (standing && shortfall <= standing.shortfall) return { seats, override: standing, isNew: false };
    if (!asked.overrideNote || shortfall > (asked.shortfall ?? shortfall))
      throw await this.refusal(db, caller, effect);

    const note = `${counted(shortfall, 'seat')} beyond the ${effect.name} budget: ${asked.overrideNote}`;
    await addHistory(db, row, { kind: 'override', actorId: caller.id, note });
    return { seats, override: { note: asked.overrideNote, shortfall, adminId: caller.id }, isNew: true };
  }

  private async refusal(db: Db, caller: Caller, budget: BudgetEffect): Promise<Error> {
    const { shortfall, name, budgeted, departmentId } = budget;
    const { items, hidden, more } = await this.budget.holders(db, caller, departmentId);
    const message = `${name} is short by ${counted(shortfall, 'seat')}: its budget is ${budgeted}.`;
    return conflict('over_budget', message, {
      shortfall,
      budget,
      usedBy: items,
      usedElsewhere: hidden + more,
    });
  }
}
