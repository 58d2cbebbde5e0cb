import { conflict } from '@hiring/shared/api';
import { listed } from '@hiring/shared/format';
import {
  endOf,
  type Conflict,
  type interviewChangeSchema,
  type newInterviewSchema,
  type Slot,
  type slotCheckSchema,
} from '@hiring/shared/interviews';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { lockCandidate, refuseErased, visibleApplication, type FullApplication } from '../candidates/access';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import type { Db } from '../database/scope';
import type { Member } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { SeatsService } from '../requisitions/seats.service';
import { conflictsOf, outsidersOf } from './conflicts';
import { readInterview, visibleInterview, type InterviewReply, type InterviewRow } from './interview-rows';
import { InvitationsService } from './invitations.service';

type Change = z.output<typeof interviewChangeSchema>;
type Saved = InterviewReply & { conflicts: Conflict[] };

function requireScheduled({ status }: InterviewRow): void {
  if (status !== 'scheduled') throw conflict('not_scheduled', `This interview is already ${status}.`);
}

function refuseRejected({ stage, candidate }: FullApplication): void {
  if (stage.kind !== 'rejected') return;
  const message = `${candidate.name} was rejected for this job. Move them back into the pipeline before inviting them.`;
  throw conflict('application_rejected', message);
}

/** An interview that is entered after the event invites nobody. */
const isAhead = (interview: InterviewRow): boolean => endOf(interview) > new Date();

@Injectable()
export class SchedulingService {
  constructor(
    private readonly database: Database,
    private readonly seats: SeatsService,
    private readonly invitations: InvitationsService,
  ) {}

  async check(
    caller: Caller,
    slot: z.output<typeof slotCheckSchema>,
  ): Promise<{ conflicts: Conflict[]; outsiders: Member[] }> {
    const db = this.database.of(caller);
    const { requisition } = await visibleApplication(db, caller, slot.applicationId);
    await requireActiveMembers(db, 'interviewerIds', slot.interviewerIds);
    return {
      conflicts: await conflictsOf(db, slot, slot.interviewId),
      outsiders: await outsidersOf(db, requisition, slot.interviewerIds),
    };
  }

  schedule(
    caller: Caller,
    { confirm, addToTeam, ...terms }: z.output<typeof newInterviewSchema>,
  ): Promise<Saved> {
    return this.database.transaction(caller, async (db) => {
      const locked = await this.lock(db, caller, terms.applicationId);
      await requireActiveMembers(db, 'interviewerIds', terms.interviewerIds);
      const conflicts = await this.accepted(db, terms, { confirm });
      const application = addToTeam ? await this.widenTeam(db, caller, locked, terms) : locked;
      const { id } = await db.interview.create({ data: { ...terms, companyId: db.companyId } });

      const occasion = { caller, application, interview: await visibleInterview(db, caller, id) };
      if (isAhead(occasion.interview)) {
        refuseRejected(application);
        await this.invitations.tellCandidate(db, occasion, 'new');
        await this.invitations.tellInterviewers(db, occasion, 'new', terms.interviewerIds);
      }
      return { ...(await readInterview(db, caller, id)), conflicts };
    });
  }

  reschedule(caller: Caller, id: string, { confirm, addToTeam, ...change }: Change): Promise<Saved> {
    return this.changing(caller, id, async (db, before, locked) => {
      const terms = { ...before, start: before.start.toISOString(), ...change };
      const added = terms.interviewerIds.filter((member) => !before.interviewerIds.includes(member));
      const dropped = before.interviewerIds.filter((member) => !terms.interviewerIds.includes(member));
      const kept = terms.interviewerIds.filter((member) => !added.includes(member));
      const moved =
        Date.parse(terms.start) !== before.start.getTime() || terms.durationMin !== before.durationMin;
      await requireActiveMembers(db, 'interviewerIds', added);
      // Conflicts that were accepted for this very time are not asked about again.
      const conflicts = await this.accepted(db, moved ? terms : { ...terms, interviewerIds: added }, {
        confirm,
        id,
      });
      const application = addToTeam ? await this.widenTeam(db, caller, locked, terms) : locked;
      await db.interview.update({ where: { id }, data: { ...change, sequence: { increment: 1 } } });

      const occasion = { caller, application, interview: await visibleInterview(db, caller, id) };
      if (isAhead(occasion.interview)) refuseRejected(application);
      if (isAhead(before) || isAhead(occasion.interview)) {
        if (moved || terms.location !== before.location) {
          await this.invitations.tellCandidate(db, occasion, 'changed');
          await this.invitations.tellInterviewers(db, occasion, 'changed', kept);
        }
        await this.invitations.tellInterviewers(db, occasion, 'new', added);
        await this.invitations.tellInterviewers(db, occasion, 'cancelled', dropped);
      }
      return { ...(await readInterview(db, caller, id)), conflicts };
    });
  }

  cancel(caller: Caller, id: string): Promise<InterviewReply> {
    return this.changing(caller, id, async (db, before, application) => {
      await db.interview.update({ where: { id }, data: { status: 'cancelled', sequence: { increment: 1 } } });
      const occasion = { caller, application, interview: await visibleInterview(db, caller, id) };
      if (isAhead(before)) {
        await this.invitations.tellCandidate(db, occasion, 'cancelled');
        await this.invitations.tellInterviewers(db, occasion, 'cancelled', before.interviewerIds);
      }
      return readInterview(db, caller, id);
    });
  }

  complete(caller: Caller, id: string): Promise<InterviewReply> {
    return this.changing(caller, id, async (db, { start }) => {
      if (start > new Date()) throw conflict('not_begun', 'This interview has not begun yet.');
      await db.interview.update({ where: { id }, data: { status: 'done' } });
      return readInterview(db, caller, id);
    });
  }

  private changing<Result>(
    caller: Caller,
    id: string,
    work: (db: Db, interview: InterviewRow, application: FullApplication) => Promise<Result>,
  ): Promise<Result> {
    return this.database.transaction(caller, async (db) => {
      const application = await this.lock(db, caller, (await visibleInterview(db, caller, id)).applicationId);
      const interview = await visibleInterview(db, caller, id);
      requireScheduled(interview);
      return work(db, interview, application);
    });
  }

  private async lock(db: Db, caller: Caller, applicationId: string): Promise<FullApplication> {
    // A company's bookings take turns, so two that race for one interviewer see each other.
    await takeTurns(db, 'interviews');
    const { requisitionId, candidateId } = await visibleApplication(db, caller, applicationId);
    await this.seats.lock(db, requisitionId);
    refuseErased(await lockCandidate(db, candidateId));
    // Read again, since a stage move may have held the locks first.
    return visibleApplication(db, caller, applicationId);
  }

  private async accepted(
    db: Db,
    slot: Slot,
    { confirm, id }: { confirm?: boolean; id?: string },
  ): Promise<Conflict[]> {
    const conflicts = await conflictsOf(db, slot, id);
    if (confirm || conflicts.length === 0) return conflicts;
    const names = [...new Set(conflicts.map(({ memberName }) => memberName))];
    const message = `${listed(names)} ${names.length === 1 ? 'is' : 'are'} busy at that time.`;
    throw conflict('interview_conflict', message, { conflicts });
  }

  private async widenTeam(
    db: Db,
    caller: Caller,
    application: FullApplication,
    slot: Slot,
  ): Promise<FullApplication> {
    const outsiders = await outsidersOf(db, application.requisition, slot.interviewerIds);
    const requisition = await this.seats.addToTeam(db, {
      requisitionId: application.requisitionId,
      memberIds: outsiders.map(({ id }) => id),
      actorId: caller.id,
    });
    return { ...application, requisition };
  }
}
