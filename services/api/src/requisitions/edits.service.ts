import { conflict, invalid, type ParsedInputOf } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import {
  changedTerms,
  gaps,
  splitEdit,
  termChanges,
  type requisitionApi,
  type Term,
  type Terms,
} from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import { Prisma, type Requisition } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { ChangesService } from './changes.service';
import type { Detail } from './detail.service';
import { edited } from './drafts.service';
import { refuseProblems, requireAction, requireVersion } from './guards';
import { NEXT_VERSION, record } from './record';
import { checkReferences } from './references';
import { columnsOf, termsOf } from './rows';
import { SeatsService } from './seats.service';
import { WorkbenchService } from './workbench.service';

type Edit = ParsedInputOf<typeof requisitionApi.update>['body'];

const SCORED: Term[] = ['requiredSkills', 'minYears', 'educationLevel'];
/** Changing only who works on a request does not make someone its author. */
const STAFFING: Term[] = ['approverId', 'recruiterId', 'teamIds'];
const BUDGETED: Term[] = ['departmentId', 'headcount', 'replacesApplicationId'];

/** The approver is on record by then. A backfill that leaves its department no longer replaces anyone. */
function onceApproved({ approverId, departmentId }: Terms, given: Partial<Terms>): Partial<Terms> {
  const moves = given.departmentId && given.departmentId !== departmentId;
  return { ...given, approverId, ...(moves && { replacesApplicationId: null }) };
}

@Injectable()
export class EditsService {
  constructor(
    private readonly workbench: WorkbenchService,
    private readonly changes: ChangesService,
    private readonly seats: SeatsService,
    private readonly events: Events,
  ) {}

  update(caller: Caller, id: string, edit: Edit): Promise<Detail> {
    const { version, changeNote, overrideNote, shortfall, ...given } = edit;
    return this.workbench.act(caller, { id, departmentId: given.departmentId }, async (db, standing) => {
      requireAction(caller, standing, 'edit');
      requireVersion(standing, version);
      const before = termsOf(standing);
      const isDraft = standing.status === 'draft';
      const wanted = edited(before, isDraft ? given : onceApproved(before, given));
      await checkReferences(db, caller, wanted, changedTerms(before, wanted), before.teamIds);
      if (isDraft) return this.editDraft(db, caller, standing, wanted);

      await this.checkApproved(db, standing, wanted);
      const { atOnce, proposed } = splitEdit(before, wanted);
      const row = await this.editApproved(db, caller, standing, { ...before, ...atOnce });
      if (Object.keys(proposed).length === 0) return row;
      const request = { proposed, note: changeNote, overrideNote, shortfall, approverId: given.approverId };
      return this.changes.request(db, caller, { ...row, change: standing.change }, request);
    });
  }

  addToTeam(caller: Caller, id: string, memberIds: string[]): Promise<Detail> {
    return this.workbench.act(caller, { id }, async (db, standing) => {
      requireAction(caller, standing, 'edit');
      await requireActiveMembers(db, 'memberIds', memberIds);
      return this.seats.addToTeam(db, { requisitionId: id, memberIds, actorId: caller.id });
    });
  }

  private editDraft(db: Db, caller: Caller, row: Requisition, terms: Terms): Promise<Requisition> {
    const changed = changedTerms(termsOf(row), terms);
    const writes = changed.some((name) => !STAFFING.includes(name)) && !row.authorIds.includes(caller.id);
    return this.save(db, caller, row, terms, {
      ...(writes && { authorIds: { push: caller.id } }),
      // The admin allowed these seats in this department, not others.
      ...(changed.some((name) => BUDGETED.includes(name)) && {
        override: Prisma.DbNull,
        overrideAskedAt: null,
      }),
    });
  }

  private async checkApproved(db: Db, row: Requisition, wanted: Terms): Promise<void> {
    refuseProblems(gaps(wanted));
    if (
      wanted.departmentId === row.departmentId &&
      wanted.replacesApplicationId !== row.replacesApplicationId
    ) {
      throw invalid({
        replacesApplicationId: 'The hire that a backfill replaces is fixed once it is approved.',
      });
    }
    if (wanted.headcount >= row.headcount) return;
    const taken = row.headcount - (await this.seats.freeSeats(db, row));
    if (wanted.headcount < taken) {
      throw conflict('seats_taken', `Hires and live offers already take ${counted(taken, 'seat')}.`);
    }
  }

  private async editApproved(
    db: Db,
    caller: Caller,
    before: Requisition,
    terms: Terms,
  ): Promise<Requisition> {
    const row = await this.save(db, caller, before, terms);
    const earlier = [before.hiringManagerId, before.recruiterId, ...before.teamIds];
    const joined = [row.hiringManagerId, row.recruiterId, ...row.teamIds].filter(
      (id) => !earlier.includes(id),
    );
    await this.seats.welcome(db, row, joined, caller.id);
    return this.seats.closeIfFull(db, row);
  }

  private async save(
    db: Db,
    caller: Caller,
    before: Requisition,
    terms: Terms,
    extra: Prisma.RequisitionUncheckedUpdateInput = {},
  ): Promise<Requisition> {
    const changes = termChanges(termsOf(before), terms);
    if (changes.terms.length === 0) return before;
    const data = { ...columnsOf(terms), ...extra, ...NEXT_VERSION, editedAt: new Date() };
    const row = await record(db, before, { kind: 'edit', actorId: caller.id, changes }, data);
    if (changes.terms.some((name) => SCORED.includes(name))) {
      await this.events.emit(db, 'requirementsChanged', { requisitionId: row.id });
    }
    return row;
  }
}
