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
import { COMPANY, type Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { memberNames } from '../members/directory';
import { BudgetCheckService, overrideOf } from './budget-check.service';
import { changeWording } from './change-wording';
import { readableRequisition } from './guards';
import { RoutingService } from './routing.service';
import { changeOn, termsAfter, termsOf } from './rows';
import { changesSinceLastSeen } from './sightings';
import { ownRequisitions } from './visibility';

export type Detail = z.input<typeof requisitionSchema>;

type StageCount = Detail['stages'][number] & { offers: number };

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

function stageCounts(db: Db, requisitionId: string): Promise<StageCount[]> {
  return db.sql`
    SELECT s.id, s.name, s.kind::text, count(DISTINCT a.id)::int AS count, count(o.id)::int AS offers
    FROM "Stage" s
    LEFT JOIN "Application" a
      ON a."companyId" = ${COMPANY} AND a."requisitionId" = ${requisitionId}::uuid AND a."stageId" = s.id
    LEFT JOIN "Offer" o ON o."applicationId" = a.id AND o.status IN ('sent', 'viewed') AND o."expiresAt" > now()
    WHERE s."companyId" = ${COMPANY}
    GROUP BY s.id ORDER BY s."order"`;
}

async function replacedName(db: Db, caller: Caller, id: string | null): Promise<string | null> {
  if (!id) return null;
  const hire = await db.application.findFirst({
    where: { id, requisition: ownRequisitions(caller) },
    select: { candidate: { select: { name: true } } },
  });
  return hire?.candidate.name ?? null;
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
      row.approverId,
      override?.adminId,
      change?.authorId,
      ...team.map(({ id }) => id),
    ];

    const [nameOf, department, stages, replacesName, unseen, budget, approval] = await Promise.all([
      memberNames(db, people),
      row.departmentId ? db.department.findUnique({ where: { id: row.departmentId } }) : null,
      isOwn && !isRequest ? stageCounts(db, row.id) : [],
      replacedName(db, caller, row.replacesApplicationId),
      isRequest && actions.includes('approve') ? changesSinceLastSeen(db, caller, row) : null,
      isRequest || change ? this.budget.effect(db, caller, row, termsAfter(row, change)) : null,
      this.routing.read(db, caller, standing),
    ]);
    const proposed = change && termChanges(termsOf(row), termsAfter(row, change));
    const describe = await changeWording(db, caller.locale, [unseen, proposed]);
    const total = (name: 'count' | 'offers'): number => stages.reduce((sum, stage) => sum + stage[name], 0);

    return {
      ...row,
      actions,
      stages,
      budget,
      approval,
      replacesName,
      departmentName: department?.name ?? null,
      requesterName: nameOf(row.requesterId),
      waitingOn: row.askedIds.length > 0 ? nameOf(row.approverId) : null,
      waitingOnMe: row.askedIds.includes(caller.id),
      team: team.map((member) => ({ ...member, name: nameOf(member.id) })),
      applicants: isOwn ? total('count') : null,
      unsignedOffers: total('offers'),
      override: override && { ...override, adminName: nameOf(override.adminId) },
      sinceLastSeen: describe(unseen),
      change: change && {
        ...change,
        authorName: nameOf(change.authorId),
        differences: describe(proposed),
        yearlyCost: yearlyCost(termsAfter(row, change)),
      },
    };
  }
}
