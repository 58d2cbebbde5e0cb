import { formatSlot } from '@hiring/shared/interviews';
import { Injectable } from '@nestjs/common';
import { visibleApplication } from '../candidates/access';
import { COMPANY, type Db } from '../database/scope';
import type { DomainEvents } from '../events/domain-events';
import { Events } from '../events/events';
import { Prisma } from '../generated/client';
import { addToTimeline } from '../timeline/add-to-timeline';
import { visibleInterview } from './interview-rows';
import { InvitationsService } from './invitations.service';

/** Interviews `i` of these applications that have not begun. */
export function upcomingFor(applicationIds: string[]): Prisma.Sql {
  return Prisma.sql`i."applicationId" = ANY (${applicationIds}::uuid[]) AND i.status = 'scheduled' AND i.start > now()`;
}

/** A rejection takes the application's upcoming interviews off everyone's calendar. */
@Injectable()
export class RejectionsService {
  constructor(
    private readonly invitations: InvitationsService,
    events: Events,
  ) {
    events.on('applicationsRejected', (db, rejection) => this.cancelUpcoming(db, rejection));
  }

  private async cancelUpcoming(
    db: Db,
    { applicationIds, actorId, emailed }: DomainEvents['applicationsRejected'],
  ): Promise<void> {
    const cancelled = await db.sql<{ id: string }>`
      UPDATE "Interview" i SET status = 'cancelled', sequence = sequence + 1
      WHERE i."companyId" = ${COMPANY} AND ${upcomingFor(applicationIds)} RETURNING id`;
    if (cancelled.length === 0 || !actorId) return;
    const caller = await db.member.findUniqueOrThrow({ where: { id: actorId }, include: { company: true } });
    for (const { id } of cancelled) {
      const interview = await visibleInterview(db, caller, id);
      const { applicationId, candidateId, interviewerIds } = interview;
      const occasion = {
        caller,
        interview,
        application: await visibleApplication(db, caller, applicationId),
      };
      await this.invitations.tellInterviewers(db, occasion, 'cancelled', interviewerIds);
      // A bare cancellation must not be how someone learns that they were turned down.
      if (emailed) await this.invitations.tellCandidate(db, occasion, 'cancelled');
      else {
        const slot = formatSlot(interview, caller.company.timeZone);
        const body = `The interview on ${slot} was cancelled. The candidate has not been told.`;
        await addToTimeline(db, { candidateId, applicationId, type: 'system', body, authorId: actorId });
      }
    }
  }
}
