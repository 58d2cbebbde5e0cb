import { conflict } from '@hiring/shared/api';
import type { Approval, Subject } from '@hiring/shared/approvals';
import { Injectable } from '@nestjs/common';
import { ApprovalsService, type Choice } from '../approvals/approvals.service';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Caller } from '../http/caller';
import { logEvent } from './offer-log';
import { requireDraft, requireRevision, requireStep } from './readiness';
import { lockOffer, offerPath, visibleOffer, type OfferRow } from './rows';

const subjectOf = ({ id }: { id: string }): Subject => ({ kind: 'offer', id });

/** Puts an offer through the approval that requisitions use, in one step. */
@Injectable()
export class OfferApprovalsService {
  constructor(
    private readonly database: Database,
    private readonly approvals: ApprovalsService,
    events: Events,
  ) {
    events.on('approvalRerouted', async (db, { subject, askedIds }) => {
      if (subject.kind !== 'offer') return;
      await db.offer.updateMany({ where: { id: subject.id }, data: { readerIds: { push: askedIds } } });
    });
  }

  request(caller: Caller, seen: OfferRow, note = ''): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, seen);
      requireDraft(offer, 'put up for approval');
      if (offer.approval === 'pending')
        throw conflict('already_asked', 'This offer is already waiting for approval.');
      const { approvalReasons } = requireStep(offer, 'approval', caller.company.locale);
      const { candidate, requisition } = offer.application;
      const approverId = await this.approvals.finalApproverId(db, requisition.id);
      const { askedIds, authorIds } = await this.approvals.start(db, caller, {
        subject: subjectOf(offer),
        requisitionId: requisition.id,
        candidateId: candidate.id,
        authorIds: offer.authorIds,
        approverId,
        title: `Offer to ${candidate.name}`,
        // No pay: this text reaches lists that devices keep.
        detail: requisition.title,
        path: offerPath(offer),
      });
      const readerIds = [...new Set([...offer.readerIds, ...askedIds])];
      await db.offer.update({ where: { id: offer.id }, data: { approval: 'pending', authorIds, readerIds } });
      await logEvent(db, offer, {
        kind: 'approval_asked',
        actorId: caller.id,
        note: [...approvalReasons.map((reason) => `${reason}.`), note].join('\n').trim(),
      });
    });
  }

  decide(caller: Caller, id: string, { revision, ...choice }: Choice & { revision: number }): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, await visibleOffer(db, caller, id));
      requireRevision(offer, revision);
      await this.approvals.decide(db, caller, subjectOf(offer), choice);
      await db.offer.update({ where: { id }, data: { approval: choice.verdict } });
      await logEvent(db, offer, { kind: choice.verdict, actorId: caller.id, note: choice.reason });
    });
  }

  async cancel(db: Db, offer: Pick<OfferRow, 'id' | 'approval'>, actorId?: string | null): Promise<void> {
    if (offer.approval === 'pending') await this.approvals.cancel(db, subjectOf(offer), actorId);
  }

  async view(db: Db, caller: Caller, offer: OfferRow): Promise<Approval | null> {
    return offer.approval === 'none' ? null : this.approvals.read(db, caller, subjectOf(offer));
  }
}
