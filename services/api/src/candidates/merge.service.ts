import { invalid } from '@hiring/shared/api';
import { isFurtherAlong } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { min } from 'date-fns/min';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Application, Candidate, Stage } from '../generated/client';
import { SeatsService } from '../requisitions/seats.service';
import { addToTimeline } from '../timeline/add-to-timeline';
import { lockWithRequisitions, refuseErased } from './access';
import { combine } from './combine';
import { ProfileService } from './profile.service';

type Staged = Application & { stage: Stage };

@Injectable()
export class MergeService {
  constructor(
    private readonly events: Events,
    private readonly seats: SeatsService,
    private readonly profiles: ProfileService,
  ) {}

  async merge(db: Db, actorId: string, intoId: string, fromId: string): Promise<void> {
    if (intoId === fromId) throw invalid({ duplicateId: 'Choose another record.' });
    const both = [intoId, fromId];
    const [kept, duplicate] = (await lockWithRequisitions(db, both)) as [Candidate, Candidate];
    [kept, duplicate].forEach(refuseErased);

    const applications = await db.application.findMany({
      where: { candidateId: { in: both } },
      include: { stage: true },
    });
    for (const theirs of applications.filter(({ candidateId }) => candidateId === fromId)) {
      const ours = applications.find(
        (each) => each !== theirs && each.requisitionId === theirs.requisitionId,
      );
      if (!ours) continue;
      const [into, from] = isFurtherAlong(theirs.stage, ours.stage) ? [theirs, ours] : [ours, theirs];
      await this.mergeApplications(db, actorId, into, from);
    }
    await db.application.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } });
    await this.events.emit(db, 'candidatesMerged', { fromId, intoId });
    await db.candidate.delete({ where: { id: fromId } });

    const { data, differences } = combine(kept, duplicate);
    const createdAt = min([kept.createdAt, duplicate.createdAt]);
    // The kept address too, since staff often go on to replace it with the other.
    const mergedEmails = [
      ...new Set([kept, duplicate].flatMap((each) => [each.email, ...each.mergedEmails])),
    ];
    await db.candidate.update({ where: { id: intoId }, data: { ...data, createdAt, mergedEmails } });
    const body = ['Merged with a second record.', ...differences].join('\n');
    await addToTimeline(db, { candidateId: intoId, type: 'system', body, authorId: actorId });
    await this.profiles.refresh(db, intoId);
  }

  private async mergeApplications(db: Db, actorId: string, into: Staged, from: Staged): Promise<void> {
    await this.events.emit(db, 'applicationsMerged', { fromId: from.id, intoId: into.id });
    await db.stageMove.updateMany({ where: { applicationId: from.id }, data: { applicationId: into.id } });
    // One person was hired twice, and holds one seat.
    if (from.stage.kind === 'hired') {
      await this.seats.undoHire(db, { requisitionId: from.requisitionId, applicationId: from.id, actorId });
    }
    await db.application.delete({ where: { id: from.id } });
    await db.application.update({
      where: { id: into.id },
      data: { appliedAt: min([into.appliedAt, from.appliedAt]) },
    });
  }
}
