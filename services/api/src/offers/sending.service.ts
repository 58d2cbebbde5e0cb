import { conflict, invalid } from '@hiring/shared/api';
import { dotted, formatInstant } from '@hiring/shared/format';
import { awaitsSignature, canExtend, reminderTime, statusAt } from '@hiring/shared/offers';
import type { sendOfferSchema } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { SeatsService } from '../requisitions/seats.service';
import { ClosingService, expireOffer, type OfferJob } from './closing.service';
import { DraftsService } from './drafts.service';
import { liveOffers } from './live';
import type { Invitation } from './offer-emails';
import type { Happening, Origin } from './offer-log';
import { OfferPostService } from './offer-post.service';
import { refuseObstacle, requireDraft, requirePreviewed, requireStep, wrongStatus } from './readiness';
import { addressedTo, eventsOfRecipient } from './recipient';
import { lockOffer, readOffer, stateOf, visibleOffer, type OfferRow } from './rows';
import { SealService } from './seal/seal.service';
import { letterOf } from './stored-letter';

/** `expiresAt` is the deadline that the reminder was set for. */
const remindCandidate = defineJob<OfferJob & { expiresAt: string }>('remind-of-offer');

type Sending = z.output<typeof sendOfferSchema>;

@Injectable()
export class SendingService {
  constructor(
    private readonly database: Database,
    private readonly drafts: DraftsService,
    private readonly closing: ClosingService,
    private readonly seats: SeatsService,
    private readonly seal: SealService,
    private readonly post: OfferPostService,
    jobs: Jobs,
  ) {
    jobs.handle(remindCandidate, (job) => this.remind(job));
  }

  async send(caller: Caller, id: string, { message, letterSha256 }: Sending, origin: Origin): Promise<void> {
    const seen = await this.drafts.current(caller, id);
    // A seal that cannot be used should stop the sender, and not the signer.
    await this.seal.checkSupplied();
    await this.database.transaction(caller, async (db) => {
      const draft = await lockOffer(db, seen);
      requireDraft(draft, 'sent');
      requireStep(draft, 'send', caller.locale);
      requirePreviewed(draft, letterSha256);
      await this.requireSeat(db, draft);
      const offer = await this.change(db, draft, {
        status: 'sent',
        sentAt: new Date(),
        senderId: caller.id,
        sentTo: draft.application.candidate.email,
        message: message || null,
        requiresCode:
          letterOf(draft).requiresCode || Boolean((await db.signingSettings.findFirst())?.requireCode),
      });
      await this.post.invite(db, offer, {
        kind: 'sent',
        actorId: caller.id,
        note: addressedTo(offer.sentTo),
        ...origin,
      });
      await this.setTimers(db, offer);
    });
  }

  async resend(caller: Caller, id: string, message: string | undefined, origin: Origin): Promise<void> {
    await this.database.transaction(caller, async (db) => {
      const sent = await lockOffer(db, await visibleOffer(db, caller, id));
      if (!awaitsSignature(statusAt(sent))) throw wrongStatus(sent, 'sent again');
      const offer = await this.readdress(db, sent, { message: (message ?? sent.message) || null });
      await this.post.invite(db, offer, {
        kind: 'resent',
        actorId: caller.id,
        note: addressedTo(offer.sentTo),
        ...origin,
      });
    });
  }

  async extend(caller: Caller, id: string, until: string, origin: Origin): Promise<void> {
    await this.database.transaction(caller, async (db) => {
      const before = await lockOffer(db, await visibleOffer(db, caller, id));
      const state = stateOf(before);
      if (!canExtend(state)) throw wrongStatus(before, 'extended');
      const { timeZone } = letterOf(before);
      if (new Date(until) <= before.expiresAt) {
        throw invalid({ expiresAt: `Choose a time after ${formatInstant(before.expiresAt, timeZone)}.` });
      }
      if (state.status === 'expired') {
        refuseObstacle(before.application);
        await this.requireSeat(db, before);
      }
      const wasViewed = (await eventsOfRecipient(db, before)).some(({ kind }) => kind === 'viewed');
      const offer = await this.change(db, before, {
        status: wasViewed ? 'viewed' : 'sent',
        expiresAt: until,
      });
      const note = `Until ${formatInstant(until, timeZone)} time`;
      await this.followUp(db, offer, { kind: 'extended', actorId: caller.id, note, ...origin });
      await this.setTimers(db, offer);
    });
  }

  private async change(db: Db, offer: OfferRow, data: Prisma.OfferUncheckedUpdateInput): Promise<OfferRow> {
    return { ...(await db.offer.update({ where: { id: offer.id }, data })), application: offer.application };
  }

  /** Points the offer at the candidate's present address. Earlier links and codes stop working. */
  private async readdress(
    db: Db,
    offer: OfferRow,
    data?: Prisma.OfferUncheckedUpdateInput,
  ): Promise<OfferRow> {
    await this.post.recall(db, offer);
    await db.offerLink.updateMany({ where: { offerId: offer.id }, data: { retired: true } });
    const sentTo = offer.application.candidate.email;
    const status = sentTo === offer.sentTo ? offer.status : 'sent';
    return this.change(db, offer, { ...data, sentTo, status, codeHash: null });
  }

  /** Emails one more link. An address that has since been corrected may be a stranger's. */
  private async followUp(
    db: Db,
    offer: OfferRow,
    happening: Happening & { kind: Invitation },
  ): Promise<void> {
    const { email } = offer.application.candidate;
    if (offer.sentTo === email) return this.post.invite(db, offer, happening);
    const note = dotted(happening.note, addressedTo(email));
    await this.post.invite(db, await this.readdress(db, offer), { ...happening, note });
  }

  private async requireSeat(db: Db, { applicationId, application }: OfferRow): Promise<void> {
    const { candidate, requisition, hiredAt } = application;
    await this.closing.expireOverdue(db, { application: { requisitionId: requisition.id } });
    const live = await db.offer.findFirst({
      where: { applicationId, ...liveOffers() },
      select: { id: true },
    });
    if (live) {
      const message = `${candidate.name} already has an offer for ${requisition.title} that is sent or signed.`;
      throw conflict('live_offer', message, { offerId: live.id });
    }
    if (!hiredAt && (await this.seats.freeSeats(db, requisition, applicationId)) < 1) {
      throw conflict('no_seat', `Every seat of ${requisition.title} is filled or held by another offer.`);
    }
  }

  private async setTimers(db: Db, { id, companyId, expiresAt }: OfferRow): Promise<void> {
    const job = { companyId, offerId: id };
    await enqueue(db, expireOffer, job, { runAt: expiresAt, key: id });
    const runAt = reminderTime(new Date(), expiresAt);
    if (runAt)
      await enqueue(db, remindCandidate, { ...job, expiresAt: expiresAt.toISOString() }, { runAt, key: id });
  }

  private remind(job: OfferJob & { expiresAt: string }): Promise<void> {
    return this.database.transaction(job, async (db) => {
      const offer = await lockOffer(db, await readOffer(db, job.offerId));
      if (!awaitsSignature(statusAt(offer)) || offer.expiresAt.toISOString() !== job.expiresAt) return;
      if ((await db.company.count({ where: { status: 'active' } })) === 0) return;
      // A job may run twice. One reminder follows each setting of the deadline.
      const last = await db.offerEvent.findFirst({
        where: { offerId: offer.id, kind: { in: ['sent', 'extended', 'reminded'] } },
        orderBy: { position: 'desc' },
      });
      if (last?.kind !== 'reminded') await this.followUp(db, offer, { kind: 'reminded' });
    });
  }
}
