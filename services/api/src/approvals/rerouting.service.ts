import { conflict, invalid } from '@hiring/shared/api';
import { askedNow, reassigned, stepIndex, type Step } from '@hiring/shared/approvals';
import { listed } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Approval } from '../generated/client';
import type { Caller } from '../http/caller';
import { Jobs } from '../jobs/jobs';
import { requireActiveMembers } from '../members/directory';
import { ApprovalNoticesService } from './approval-notices.service';
import {
  asJson,
  asking,
  inEachWaitingCompany,
  lockWithRequisition,
  noLongerPending,
  requestOf,
  subjectOf,
  visibleApproval,
} from './approval-rows';
import { mention, withNames } from './mentions';
import { readRoster, type NamedRoster } from './roster';

interface Handover {
  actorId: string | null;
  /** The steps after a reassignment. */
  steps?: Step[];
}

const sameMembers = (a: string[], b: string[]): boolean =>
  a.length === b.length && a.every((id) => b.includes(id));

/** Keeps pending approvals with people who can answer them. */
@Injectable()
export class ReroutingService {
  constructor(
    private readonly database: Database,
    private readonly notices: ApprovalNoticesService,
    private readonly events: Events,
    jobs: Jobs,
  ) {
    events.on('memberDeactivated', (db, { actorId }) => this.rerouteAll(db, actorId));
    // Cover begins and ends at each company's midnight, and zones differ by quarters of an hour.
    jobs.every('*/15 * * * *', 'reroute-approvals', () =>
      inEachWaitingCompany(database, (db) => this.rerouteAll(db, null)),
    );
  }

  async rerouteAll(db: Db, actorId: string | null): Promise<void> {
    const roster = await readRoster(db);
    const isStale = (row: Approval): boolean => !sameMembers(row.askedIds, askedNow(requestOf(row), roster));
    const pending = await db.approval.findMany({
      where: { status: 'pending' },
      orderBy: { requisitionId: 'asc' },
    });
    for (const stale of pending.filter(isStale)) {
      const row = await lockWithRequisition(db, stale);
      if (row && isStale(row)) await this.handOver(db, row, roster, { actorId });
    }
  }

  reassign(caller: Caller, id: string, { toId, fromId }: { toId: string; fromId?: string }): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const row = await lockWithRequisition(db, await visibleApproval(db, caller, id));
      if (!row) throw noLongerPending();
      await requireActiveMembers(db, 'toId', [toId]);
      const roster = await readRoster(db);
      const request = requestOf(row);
      const hasDecided = request.steps
        .slice(0, stepIndex(request.steps) + 1)
        .some(({ decisions }) => decisions.some(({ memberId }) => memberId === toId));
      if (row.authorIds.includes(toId)) {
        throw invalid({ toId: `${roster.nameOf(toId)} wrote or submitted this, and cannot decide it.` });
      }
      if (hasDecided) throw invalid({ toId: `${roster.nameOf(toId)} has already approved this.` });
      if (fromId && !row.askedIds.includes(fromId)) {
        throw conflict('not_asked', 'That member is no longer being asked. Look at it again.');
      }
      const steps = reassigned(request, roster, toId, fromId);
      await this.handOver(db, row, roster, { actorId: caller.id, steps });
    });
  }

  private async handOver(db: Db, before: Approval, roster: NamedRoster, change: Handover): Promise<void> {
    const { actorId, steps = requestOf(before).steps } = change;
    const askedIds = askedNow({ steps, authorIds: before.authorIds }, roster);
    const row = await db.approval.update({
      where: { id: before.id },
      data: { steps: asJson(steps), ...asking(before, askedIds), remindedAt: new Date(), nudgedAt: null },
    });
    if (sameMembers(before.askedIds, askedIds)) return;

    const people = (ids: string[]): string => listed(ids.map(mention)) || 'nobody';
    const how = change.steps ? 'Reassigned' : 'Passed';
    const body = `${how} from ${people(before.askedIds)} to ${people(askedIds)}.`;
    await db.approvalComment.createMany({
      data: {
        companyId: db.companyId,
        approvalId: row.id,
        kind: 'notice',
        authorId: change.steps && actorId,
        body,
      },
    });
    await this.events.emit(db, 'approvalRerouted', {
      subject: subjectOf(row),
      requisitionId: row.requisitionId,
      askedIds,
      note: change.steps ? 'Reassigned by an admin' : 'Cover or membership changed',
      actorId,
    });
    if (askedIds.length === 0) return this.notices.stranded(db, row, roster);
    const newlyAsked = askedIds.filter((id) => !before.askedIds.includes(id));
    await this.notices.ask(db, row, newlyAsked, roster);
    await this.notices.send(db, row, {
      topic: 'approval_decided',
      to: row.authorIds,
      except: actorId,
      title: `New approver: ${row.title}`,
      body: withNames(body, roster),
    });
  }
}
