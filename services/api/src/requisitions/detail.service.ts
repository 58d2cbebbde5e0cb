import {
  isOwnRequisition,
  requisitionActions,
  termChanges,
  wasApproved,
  yearlyCost,
  type requisitionSchema,
} from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { BudgetCheckService, overrideOf } from './budget-check.service';
import { changeWording } from './change-wording';
import { readableRequisition } from './guards';
import { RoutingService } from './routing.service';
import { changeOn, termsAfter, termsOf } from './rows';
import { changesSinceLastSeen } from './sightings';
import { readSurroundings } from './surroundings';

export type Detail = z.input<typeof requisitionSchema>;

function teamOf({ hiringManagerId, recruiterId, teamIds }: Requisition): { id: string; part: string }[] {
  const parts = [
    { id: hiringManagerId, part: 'Hiring manager' },
    { id: recruiterId, part: 'Recruiter' },
    ...teamIds.map((id) => ({ id, part: 'Team member' })),
  ];
  return parts.flatMap(({ id, part }, index) =>
    id && parts.findIndex((other) => other.id === id) === index ? { id, part } : [],
  );
}

@Injectable()
export class DetailService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetCheckService,
    private readonly routing: RoutingService,
  ) {}

  async read(caller: Caller, id: string): Promise<Detail> {
    return this.present(caller, await readableRequisition(this.database.of(caller), caller, id));
  }

  async present(caller: Caller, row: Requisition): Promise<Detail> {
    const db = this.database.of(caller);
    const isRequest = !wasApproved(row.status);
    const change = await changeOn(db, row);
    const standing = { ...row, change };
    const actions = requisitionActions(caller, standing);
    const override = overrideOf(standing);
    const team = teamOf(row);
    const isOwn = isOwnRequisition(caller, row);
    const people = [
      row.requesterId,
      row.askedIds[0],
      override?.adminId,
      change?.authorId,
      ...team.map(({ id }) => id),
    ];
    const wanted = {
      memberIds: people.filter((id) => id !== undefined),
      withCandidates: isOwn && !isRequest,
    };

    const [around, unseen, budget, approval] = await Promise.all([
      readSurroundings(db, caller, row, wanted),
      isRequest && actions.includes('approve') ? changesSinceLastSeen(db, caller, row) : null,
      isRequest || change ? this.budget.effect(db, caller, row, termsAfter(row, change)) : null,
      this.routing.read(db, caller, standing),
    ]);
    const proposed = change && termChanges(termsOf(row), termsAfter(row, change));
    const describe = await changeWording(db, caller.locale, [unseen, proposed]);
    const nameOf = (id: string | undefined): string | null => around.names?.[id ?? ''] ?? null;
    const stages = around.stages ?? [];

    return {
      ...row,
      ...around,
      actions,
      stages,
      budget,
      approval,
      requesterName: nameOf(row.requesterId),
      waitingOn: nameOf(row.askedIds[0]),
      waitingOnMe: row.askedIds.includes(caller.id),
      team: team.map((member) => ({ ...member, name: nameOf(member.id) })),
      applicants: isOwn ? stages.reduce((sum, { count }) => sum + count, 0) : null,
      override: override && { ...override, adminName: nameOf(override.adminId) },
      sinceLastSeen: describe(unseen),
      change: change && {
        ...change,
        authorName: nameOf(change.authorId),
        differences: describe(proposed),
        currency: termsAfter(row, change).currency,
        yearlyCost: yearlyCost(termsAfter(row, change)),
      },
    };
  }
}
