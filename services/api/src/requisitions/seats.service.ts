import { conflict } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import { canMove, REQUISITION_STATUS_LABELS, termChanges } from '@hiring/shared/requisitions';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import type { Requisition } from '../generated/client';
import { liveOffers } from '../offers/live';
import { NoticesService, peopleOf } from './notices.service';
import { NEXT_VERSION, NOT_CLOSED, record, recordMove } from './record';
import { SEATED_BACKFILL } from './references';
import { lockRequisition, termsOf } from './rows';

interface Hire {
  requisitionId: string;
  applicationId: string;
  actorId: string | null;
}

@Injectable()
export class SeatsService {
  constructor(private readonly notices: NoticesService) {}

  lock(db: Db, id: string): Promise<Requisition> {
    return lockRequisition(db, id);
  }

  /** Seats that are neither filled nor held by a live offer, other than that of `exceptApplicationId`. */
  async freeSeats(
    db: Db,
    { id, headcount, filled }: Pick<Requisition, 'id' | 'headcount' | 'filled'>,
    exceptApplicationId?: string,
  ): Promise<number> {
    const held = await db.application.count({
      where: {
        requisitionId: id,
        hiredAt: null,
        ...(exceptApplicationId && { id: { not: exceptApplicationId } }),
        offers: { some: liveOffers() },
      },
    });
    return headcount - filled - held;
  }

  async recordHire(db: Db, { requisitionId, applicationId, actorId }: Hire): Promise<Requisition> {
    const row = await this.lock(db, requisitionId);
    if (row.filled >= row.headcount) {
      throw conflict('no_seat', `Every seat of ${row.title} is filled.`);
    }
    if (!canMove(row.status, 'close')) {
      const status = REQUISITION_STATUS_LABELS[row.status].toLowerCase();
      throw conflict('not_open', `${row.title} is ${status}. Open it before hiring anyone.`);
    }
    if ((await this.freeSeats(db, row, applicationId)) < 1) {
      throw conflict('no_seat', `The remaining seats of ${row.title} are held by other people's offers.`);
    }
    const filled = row.filled + 1;
    const note = `${filled} of ${row.headcount} filled`;
    return this.closeIfFull(
      db,
      await record(db, row, { kind: 'hire', actorId, note }, { filled }),
      applicationId,
    );
  }

  async undoHire(db: Db, { requisitionId, applicationId, actorId }: Hire): Promise<Requisition> {
    const before = await this.lock(db, requisitionId);
    // A seat that a backfill has taken over does not come back, or two people could be hired into it.
    const isTakenOver =
      (await db.requisition.count({ where: { replacesApplicationId: applicationId, ...SEATED_BACKFILL } })) >
      0;
    const filled = before.filled - 1;
    const headcount = isTakenOver ? Math.max(1, before.headcount - 1) : before.headcount;
    const note = `${filled} of ${headcount} filled${isTakenOver ? '. A backfill keeps the seat' : ''}`;
    const row = await record(db, before, { kind: 'undo_hire', actorId, note }, { filled, headcount });
    return isTakenOver ? row : this.reopenIfFreed(db, row);
  }

  async reopenIfFreed(db: Db, row: Requisition): Promise<Requisition> {
    if (!row.closedItself || row.filled >= row.headcount) return row;
    await this.notices.tell(db, row, null, {
      title: `${row.title} is open again`,
      body: 'It had closed itself, and now has a seat to fill.',
    });
    return recordMove(db, row, { kind: 'reopen', actorId: null, note: 'A seat came free' }, NOT_CLOSED);
  }

  async closeIfFull(db: Db, row: Requisition, hiredId?: string): Promise<Requisition> {
    if (row.filled < row.headcount) return row;
    const others = await db.application.count({
      where: {
        requisitionId: row.id,
        stage: { kind: 'active' },
        candidate: { deletedAt: null },
        ...(hiredId && { id: { not: hiredId } }),
      },
    });
    const closeReason = 'Every seat is filled';
    const closed = await recordMove(
      db,
      row,
      { kind: 'close', actorId: null, note: closeReason },
      { closedAt: new Date(), closeReason, closedItself: true, unsettled: others > 0, overrideAskedAt: null },
    );
    await this.notices.tell(db, row, null, {
      to: [...peopleOf(row), ...(await this.notices.recruitersOf(db, row))],
      title: `${row.title} is filled`,
      body: `It has closed itself.${others ? ` A recruiter can now reject or keep the ${counted(others, 'other applicant')}.` : ''}`,
    });
    return closed;
  }

  /** Lets these members see the requisition and its candidates. The caller has checked that they are members. */
  async addToTeam(
    db: Db,
    { requisitionId, memberIds, actorId }: { requisitionId: string; memberIds: string[]; actorId: string },
  ): Promise<Requisition> {
    const row = await this.lock(db, requisitionId);
    const added = [...new Set(memberIds)].filter((id) => !row.teamIds.includes(id));
    if (added.length === 0) return row;
    const terms = termsOf(row);
    const teamIds = [...row.teamIds, ...added];
    await this.welcome(db, row, added, actorId);
    const changes = termChanges(terms, { ...terms, teamIds });
    return record(db, row, { kind: 'edit', actorId, changes }, { teamIds, ...NEXT_VERSION });
  }

  welcome(db: Db, row: Requisition, memberIds: (string | null)[], actorId: string): Promise<void> {
    return this.notices.tell(db, row, actorId, {
      to: memberIds,
      title: `You are on the hiring team for ${row.title}`,
      body: 'You can now see the requisition and its candidates.',
    });
  }
}
