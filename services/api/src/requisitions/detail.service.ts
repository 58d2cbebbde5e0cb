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
import { peopleIn, viewOf } from '../approvals/approval-view';
import { readRoster, type NamedRoster } from '../approvals/roster';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Prisma, type Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { BudgetCheckService, overrideOf } from './budget-check.service';
import { changeWording } from './change-wording';
import { readDetailRow, type DetailRow } from './detail-row';
import { termsAfter, termsOf } from './rows';
import { changesSinceLastSeen } from './sightings';
import { readableRequisitionsSql } from './visibility';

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

/** Once all is decided, nobody is asked and only names are needed. The row has most of them. */
async function rosterFor(
  db: Db,
  { approval, names }: DetailRow,
  people: (string | undefined)[],
): Promise<NamedRoster> {
  if (approval?.status === 'pending' || people.some((id) => id && !names[id])) return readRoster(db, people);
  return { activeIds: [], adminIds: [], covers: {}, nameOf: (id) => names[id] as string };
}

@Injectable()
export class DetailService {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetCheckService,
  ) {}

  async read(caller: Caller, id: string): Promise<Detail> {
    const db = this.database.of(caller);
    return this.present(db, caller, await readDetailRow(db, caller, id, readableRequisitionsSql(caller)));
  }

  /** For the member who has just changed it, even where that took it out of their sight. */
  async afterChange(db: Db, caller: Caller, id: string): Promise<Detail> {
    return this.present(db, caller, await readDetailRow(db, caller, id, Prisma.sql`TRUE`));
  }

  private async present(db: Db, caller: Caller, row: DetailRow): Promise<Detail> {
    const { change, approval } = row;
    const isRequest = !wasApproved(row.status);
    const actions = requisitionActions(caller, row);
    const override = overrideOf(row);
    const team = teamOf(row);
    const isOwn = isOwnRequisition(caller, row);
    const people = [
      row.requesterId,
      row.askedIds[0],
      override?.adminId,
      change?.authorId,
      ...team.map(({ id }) => id),
      ...(approval ? peopleIn(approval) : []),
    ];

    const [roster, unseen, budget] = await Promise.all([
      rosterFor(db, row, people),
      isRequest && actions.includes('approve') ? changesSinceLastSeen(db, caller, row) : null,
      isRequest || change ? this.budget.effect(db, caller, row, termsAfter(row, change)) : null,
    ]);
    const proposed = change && termChanges(termsOf(row), termsAfter(row, change));
    const describe = await changeWording(db, caller.locale, [unseen, proposed]);
    const nameOf = (id: string | undefined): string | null => (id ? roster.nameOf(id) : null);
    const { stages, unsignedOffers } = isOwn && !isRequest ? row : { stages: [], unsignedOffers: 0 };

    return {
      ...row,
      unsignedOffers,
      actions,
      stages,
      budget,
      approval: approval && viewOf(approval, roster, caller),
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
