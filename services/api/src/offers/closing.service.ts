import { awaitsSignature, statusAt, type OfferStatus } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { refuseErased } from '../candidates/access';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { awaitingSignature, overdueOffers } from './live';
import { OfferApprovalsService } from './offer-approvals.service';
import { withdrawnEmail } from './offer-emails';
import { logEvent, type Happening } from './offer-log';
import { OfferPostService } from './offer-post.service';
import { wrongStatus } from './readiness';
import { lockOffer, readOffer, visibleOffer, WITH_APPLICATION, type OfferRow } from './rows';

export interface OfferJob {
  companyId: string;
  offerId: string;
}

export const expireOffer = defineJob<OfferJob>('expire-offer');

const UNANSWERED: OfferStatus[] = ['draft', 'sent', 'viewed'];

/** The ways in which an offer ends without the candidate's answer. */
@Injectable()
export class ClosingService {
  constructor(
    private readonly database: Database,
    private readonly approvals: OfferApprovalsService,
    private readonly post: OfferPostService,
    jobs: Jobs,
    events: Events,
  ) {
    jobs.handle(expireOffer, (job) => this.expire(job));
    events.on('applicationsRejected', (db, { applicationIds, actorId }) =>
      this.withdrawAll(db, { id: { in: applicationIds } }, actorId, 'The application was rejected'),
    );
    // Someone who is already hired keeps their seat, and so their offer.
    events.on('requisitionClosed', (db, { requisitionId, actorId }) =>
      this.withdrawAll(db, { requisitionId, hiredAt: null }, actorId, 'The requisition was closed'),
    );
  }

  withdraw(caller: Caller, id: string, body: { reason?: string; tellCandidate: boolean }): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, await visibleOffer(db, caller, id));
      if (!UNANSWERED.includes(statusAt(offer))) throw wrongStatus(offer, 'withdrawn');
      const { wasTold } = await this.post.recall(db, offer);
      const emailId =
        body.tellCandidate && wasTold
          ? await this.post.write(db, offer, (company) => withdrawnEmail(offer, company))
          : undefined;
      const kind = offer.sentAt ? 'withdrawn' : 'discarded';
      await this.close(db, offer, 'withdrawn', { kind, actorId: caller.id, note: body.reason, emailId });
    });
  }

  recordVoid(caller: Caller, id: string, reason: string): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, await visibleOffer(db, caller, id));
      refuseErased(offer.application.candidate);
      if (offer.status !== 'signed' || offer.voidedAt) throw wrongStatus(offer, 'recorded as void');
      await db.offer.update({ where: { id }, data: { voidedAt: new Date() } });
      await logEvent(db, offer, { kind: 'voided', actorId: caller.id, note: reason });
      await this.post.tell(db, offer, {
        except: caller.id,
        title: `The signed offer to ${offer.application.candidate.name} is void`,
        body: `${caller.name} has recorded it as void.`,
        quote: reason,
      });
    });
  }

  /** Ends an offer that is still unanswered, and says whether it was. */
  async close(db: Db, offer: OfferRow, status: OfferStatus, happening: Happening): Promise<boolean> {
    // The condition decides, since other features end offers under locks of their own.
    const { count } = await db.offer.updateMany({
      where: { id: offer.id, status: { in: UNANSWERED } },
      data: { status, codeHash: null },
    });
    if (count === 0) return false;
    if (offer.status === 'draft') await this.approvals.cancel(db, offer, happening.actorId);
    else await this.post.recall(db, offer);
    await logEvent(db, offer, happening);
    return true;
  }

  async expireOverdue(db: Db, where: Prisma.OfferWhereInput): Promise<void> {
    const offers = await db.offer.findMany({
      where: { ...where, ...overdueOffers() },
      include: WITH_APPLICATION,
    });
    for (const offer of offers) {
      if (!(await this.close(db, offer, 'expired', { kind: 'expired', at: offer.expiresAt }))) continue;
      const { candidate, requisition } = offer.application;
      await this.post.tell(db, offer, {
        title: `The offer to ${candidate.name} has expired`,
        body: `It was not signed in time, and no longer holds a seat of ${requisition.title}. It can be extended or revised.`,
      });
    }
  }

  private expire(job: OfferJob): Promise<void> {
    return this.database.transaction(job, async (db) => {
      const offer = await lockOffer(db, await readOffer(db, job.offerId));
      // The database's clock started this job, and it may be ahead of ours.
      const isEarly = awaitsSignature(statusAt(offer));
      if (isEarly)
        await enqueue(db, expireOffer, job, {
          runAt: new Date(offer.expiresAt.getTime() + 1000),
          key: offer.id,
        });
      else await this.expireOverdue(db, { id: offer.id });
    });
  }

  private async withdrawAll(
    db: Db,
    application: Prisma.ApplicationWhereInput,
    actorId: string | null,
    note: string,
  ): Promise<void> {
    const offers = await db.offer.findMany({
      where: { application, OR: [{ status: 'draft' }, awaitingSignature()] },
      include: WITH_APPLICATION,
      orderBy: { id: 'asc' },
    });
    for (const offer of offers) {
      await this.close(db, offer, 'withdrawn', {
        kind: offer.sentAt ? 'withdrawn' : 'discarded',
        actorId,
        note,
      });
    }
  }
}
