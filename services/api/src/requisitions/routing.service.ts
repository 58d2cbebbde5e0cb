import type { Subject } from '@hiring/shared/approvals';
import { counted, dotted } from '@hiring/shared/format';
import { requestersOf } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import { ApprovalsService, type Choice, type Result } from '../approvals/approvals.service';
import { overrideSteps } from '../approvals/plan-steps';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { overrideOf } from './budget-check.service';
import { record } from './record';
import { termsAfter, type Standing } from './rows';

/** Kept on the requisition, so that lists and access checks need no join. */
type Asked = Pick<Requisition, 'approverId' | 'askedIds' | 'readerIds'>;

export const NOBODY_ASKED = { askedIds: [] };

export function asking(row: Requisition, askedIds: string[]): Asked {
  const readerIds = [...new Set([...row.readerIds, ...askedIds])];
  return { approverId: askedIds[0] ?? row.approverId, askedIds, readerIds };
}

function subjectOf({ id, change }: Standing): Subject {
  return change ? { kind: 'change', id: change.id } : { kind: 'requisition', id };
}

/** Puts a request, or the change that waits on it, through the approval engine. */
@Injectable()
export class RoutingService {
  constructor(
    private readonly approvals: ApprovalsService,
    events: Events,
  ) {
    events.on('approvalRerouted', async (db, { subject, requisitionId, askedIds, note, actorId }) => {
      if (subject.kind === 'offer') return;
      const row = await db.requisition.findUniqueOrThrow({ where: { id: requisitionId } });
      await record(db, row, { kind: 'reroute', actorId, note }, asking(row, askedIds));
    });
  }

  async start(db: Db, caller: Caller, row: Standing, approverId: string | null): Promise<Asked> {
    const terms = termsAfter(row, row.change);
    const department = await db.department.findUnique({ where: { id: terms.departmentId ?? '' } });
    const { askedIds } = await this.approvals.start(db, caller, {
      subject: subjectOf(row),
      requisitionId: row.id,
      authorIds: requestersOf(row),
      title: row.title,
      detail: dotted(department?.name, counted(terms.headcount, 'seat')),
      path: `/requisitions/${row.id}`,
      facts: { ...terms, override: overrideOf(row) !== null },
      approverId,
    });
    return asking(row, askedIds);
  }

  /** An override that comes after submission must not pass by those whom a policy asks about overrides. */
  async noteOverride(db: Db, row: Standing): Promise<void> {
    const steps = await overrideSteps(db, termsAfter(row, row.change));
    await this.approvals.append(db, subjectOf(row), steps);
  }

  decide(db: Db, caller: Caller, row: Standing, choice: Choice): Promise<Result> {
    return this.approvals.decide(db, caller, subjectOf(row), choice);
  }

  cancel(db: Db, caller: Caller, row: Standing): Promise<void> {
    return this.approvals.cancel(db, subjectOf(row), caller.id);
  }
}
