import { invalid, notFound } from '@hiring/shared/api';
import type { Move } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { refuseErased } from '../candidates/access';
import { anyOf, COMPANY, type Db } from '../database/scope';
import type { DomainEvents } from '../events/domain-events';
import { Events } from '../events/events';
import type { Stage } from '../generated/client';
import { ACCEPTED } from '../offers/live';
import { SeatsService } from '../requisitions/seats.service';
import { allStages, firstStage, stageIn } from '../stages/pipeline';
import { RejectionEmailsService, type Applicant } from './rejection-emails.service';

interface Standing extends Applicant {
  requisitionId: string;
  stageId: string;
}

type Moving = Standing & { from: Stage };

function refuseEmail(email: Move['email']): void {
  if (email) throw invalid({ email: 'Only a rejection sends an email.' });
}

/** Locks requisitions, then candidates, then applications, as every other change does. */
async function lockApplications(db: Db, ids: string[]): Promise<Standing[]> {
  await db.prepared`
    SELECT 1 FROM "Requisition" WHERE "companyId" = ${COMPANY}
      AND id IN (SELECT "requisitionId" FROM "Application" WHERE id = ${anyOf(ids)})
    ORDER BY id FOR NO KEY UPDATE`;
  return db.prepared<Standing>`
    SELECT a.id, a."candidateId", a."requisitionId", a."stageId", c.name, c.email, c."deletedAt",
      (SELECT title FROM "Requisition" WHERE id = a."requisitionId") AS job
    FROM "Candidate" c JOIN "Application" a ON a."candidateId" = c.id
    WHERE a."companyId" = ${COMPANY} AND a.id = ${anyOf(ids)}
    ORDER BY c.id, a.id FOR NO KEY UPDATE OF c, a`;
}

/** The new stage, the move as data and its timeline entry, in one statement however many there are. */
async function saveMoves(
  db: Db,
  actorId: string,
  moving: Moving[],
  to: Stage,
  reason?: string,
): Promise<void> {
  const rows = moving.map(({ id, candidateId, deletedAt, from }) => ({
    id,
    candidateId,
    moveId: newId(),
    fromId: from.id,
    body: deletedAt ? null : `Moved from ${from.name} to ${to.name}.${reason ? `\nReason: ${reason}` : ''}`,
  }));
  const now = new Date();
  await db.prepared`
    WITH moving AS (
      SELECT * FROM jsonb_to_recordset(${JSON.stringify(rows)}::jsonb)
        AS m(id uuid, "candidateId" uuid, "moveId" uuid, "fromId" uuid, body text)
    ), moves AS (
      INSERT INTO "StageMove" (id, "companyId", "applicationId", "fromStageId", "toStageId", "memberId", at)
      SELECT "moveId", ${COMPANY}::uuid, id, "fromId", ${to.id}::uuid, ${actorId}::uuid, ${now}::timestamptz FROM moving
    ), entries AS (
      INSERT INTO "TimelineEntry" (id, "companyId", "candidateId", "applicationId", type, body, "authorId", at)
      SELECT "moveId", ${COMPANY}::uuid, "candidateId", id, 'stage_change', body, ${actorId}::uuid, ${now}::timestamptz
      FROM moving WHERE body IS NOT NULL
    )
    UPDATE "Application" SET "stageId" = ${to.id}::uuid,
      "hiredAt" = CASE WHEN ${to.kind === 'hired'}::boolean THEN coalesce("hiredAt", ${now}::timestamptz) END
    WHERE "companyId" = ${COMPANY} AND id = ${anyOf(rows.map(({ id }) => id))}`;
}

@Injectable()
export class StageMovesService {
  constructor(
    private readonly seats: SeatsService,
    private readonly events: Events,
    private readonly rejectionEmails: RejectionEmailsService,
  ) {
    events.on('requisitionClosed', (db, closing) => this.settle(db, closing));
  }

  move(db: Db, actorId: string, applicationId: string, move: Move): Promise<number> {
    return this.moveMany(db, actorId, [applicationId], move);
  }

  /** Returns how many moved. One that is already in the stage is left as it is. */
  async moveMany(db: Db, actorId: string, ids: string[], move: Move): Promise<number> {
    const applications = await lockApplications(db, ids);
    if (applications.length < new Set(ids).size) throw notFound('application');
    applications.forEach(refuseErased);
    return this.apply(db, actorId, applications, move);
  }

  private async settle(
    db: Db,
    { requisitionId, openApplications, email, actorId }: DomainEvents['requisitionClosed'],
  ): Promise<void> {
    if (openApplications === 'keep') return refuseEmail(email);
    const open = await db.application.findMany({
      // Someone who has signed is as good as hired, and is never turned down along with the rest.
      where: { requisitionId, stage: { kind: 'active' }, offers: { none: ACCEPTED } },
      select: { id: true },
    });
    const applications = await lockApplications(
      db,
      open.map(({ id }) => id),
    );
    const { id: stageId } = await firstStage(db, 'rejected');
    await this.apply(db, actorId, applications, { stageId, email, reason: 'The requisition was closed.' });
  }

  private async apply(db: Db, actorId: string, applications: Standing[], move: Move): Promise<number> {
    const stages = await allStages(db);
    const to = stageIn(stages, move.stageId);
    if (to.kind !== 'rejected') refuseEmail(move.email);
    const moving = applications
      .filter(({ stageId }) => stageId !== to.id)
      .map((application) => ({ ...application, from: stageIn(stages, application.stageId) }));
    if (moving.length === 0) return 0;

    const changesKind = ({ from }: Moving): boolean => from.kind !== to.kind;
    // Each hire is saved before the next is tried, so that its offer no longer counts as holding a seat.
    for (const group of to.kind === 'hired' ? moving.map((one) => [one]) : [moving]) {
      for (const { id: applicationId, requisitionId, from } of group.filter(changesKind)) {
        if (to.kind === 'hired') await this.seats.recordHire(db, { requisitionId, applicationId, actorId });
        if (from.kind === 'hired') await this.seats.undoHire(db, { requisitionId, applicationId, actorId });
      }
      await saveMoves(db, actorId, group, to, move.reason);
    }
    if (move.email) await this.rejectionEmails.send(db, actorId, moving, move.email);
    const crossing = moving.filter(changesKind);
    if (to.kind === 'rejected' && crossing.length > 0) {
      await this.events.emit(db, 'applicationsRejected', {
        applicationIds: crossing.map(({ id }) => id),
        actorId,
        emailed: Boolean(move.email),
      });
    }
    return moving.length;
  }
}
