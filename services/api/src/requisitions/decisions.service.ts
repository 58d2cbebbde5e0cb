import type { ParsedInputOf } from '@hiring/shared/api';
import { requestersOf, type requisitionApi } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { ChangesService } from './changes.service';
import type { Detail } from './detail.service';
import { requireAction, requireVersion } from './guards';
import { NoticesService, peopleOf } from './notices.service';
import { OverridesService } from './overrides.service';
import { record, recordMove } from './record';
import { asking, NOBODY_ASKED, RoutingService } from './routing.service';
import type { Standing } from './rows';
import { noteSighting } from './sightings';
import { WorkbenchService } from './workbench.service';

type Body<Name extends 'approve' | 'reject'> = ParsedInputOf<(typeof requisitionApi)[Name]>['body'];

@Injectable()
export class DecisionsService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly routing: RoutingService,
    private readonly overrides: OverridesService,
    private readonly changes: ChangesService,
    private readonly notices: NoticesService,
  ) {}

  approve(caller: Caller, id: string, body: Body<'approve'>): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'approve');
      requireVersion(row, body.version);
      // An override comes first, since it can add steps.
      const cleared = body.overrideNote && (await this.overrides.clear(db, caller, row, body));
      const result = await this.routing.decide(db, caller, row, { verdict: 'approved', step: body.step });
      const note = result.steppedIn ? `Stepped in as an admin for ${result.stepName}` : null;
      if (result.status === 'approved') {
        // Other requests may have taken the seats since it was submitted.
        if (!cleared) await this.overrides.clear(db, caller, row, {});
        return this.approveFinally(db, caller, row, note);
      }
      await noteSighting(db, caller, row);
      const entry = { kind: 'approve_step', actorId: caller.id, note: note ?? result.stepName } as const;
      return record(db, row, entry, asking(row, result.askedIds));
    });
  }

  reject(caller: Caller, id: string, { version, step, reason }: Body<'reject'>): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, row) => {
      requireAction(caller, row, 'reject');
      requireVersion(row, version);
      await this.routing.decide(db, caller, row, { verdict: 'rejected', reason, step });
      await noteSighting(db, caller, row);
      await this.tellOthers(db, caller, row, peopleOf(row), reason);
      const entry = { actorId: caller.id, note: reason };
      if (row.change) return this.changes.drop(db, row, row.change, { ...entry, kind: 'reject_change' });
      const data = { ...NOBODY_ASKED, approverId: caller.id, rejectReason: reason, overrideAskedAt: null };
      return recordMove(db, row, { ...entry, kind: 'reject' }, data);
    });
  }

  private async approveFinally(
    db: Db,
    caller: Caller,
    row: Standing,
    note: string | null,
  ): Promise<Requisition> {
    const recruiters = row.change ? [] : await this.notices.recruitersOf(db, row);
    await this.tellOthers(db, caller, row, [...peopleOf(row), ...recruiters]);
    if (row.change) return this.changes.apply(db, caller, row, row.change, note);
    const data = { ...NOBODY_ASKED, approverId: caller.id, overrideAskedAt: null };
    return recordMove(db, row, { kind: 'approve', actorId: caller.id, note }, data);
  }

  /** The approval engine has told the requesters. A rejection is a decision with a `reason`. */
  private tellOthers(
    db: Db,
    caller: Caller,
    row: Standing,
    ids: (string | null)[],
    reason?: string,
  ): Promise<void> {
    const verdict = reason ? 'rejected' : 'approved';
    return this.notices.tell(db, row, caller.id, {
      to: ids.filter((id) => id && !requestersOf(row).includes(id)),
      title: `${row.change ? `The change to ${row.title}` : row.title} was ${verdict}`,
      body: `${caller.name} ${verdict} it.${reason || row.change ? '' : ' A recruiter can now open it.'}`,
      quote: reason,
    });
  }
}
