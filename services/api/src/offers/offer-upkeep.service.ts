import { conflict } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import { Prisma } from '../generated/client';
import { FORMER_MEMBER } from '../members/directory';
import { Files } from '../storage/files';
import { ClosingService } from './closing.service';
import { liveOffers } from './live';
import { OfferApprovalsService } from './offer-approvals.service';

const NO_ORIGIN = { address: null, browser: null };

/** Follows merges and erasures. */
@Injectable()
export class OfferUpkeepService {
  constructor(
    private readonly files: Files,
    private readonly approvals: OfferApprovalsService,
    private readonly closing: ClosingService,
    events: Events,
  ) {
    events.on('applicationsMerged', (db, { fromId, intoId }) => this.merge(db, fromId, intoId));
    events.on('candidateErased', (db, { applicationIds }) => this.erase(db, applicationIds));
    events.on('memberErased', (db, { memberId }) => this.eraseMember(db, memberId));
  }

  private async eraseMember(db: Db, memberId: string): Promise<void> {
    await db.sql`
      UPDATE "Offer" o SET "countersignerName" = ${FORMER_MEMBER} FROM "OfferEvent" e
      WHERE o."companyId" = ${COMPANY} AND e."offerId" = o.id AND e."actorId" = ${memberId}::uuid
        AND e.kind = 'countersigned' AND e.at = o."countersignedAt"`;
    await db.offerEvent.updateMany({ where: { actorId: memberId }, data: NO_ORIGIN });
  }

  private async merge(db: Db, fromId: string, intoId: string): Promise<void> {
    const both = { applicationId: { in: [fromId, intoId] } };
    await this.closing.expireOverdue(db, both);
    if ((await db.offer.count({ where: { ...both, ...liveOffers() } })) > 1) {
      throw conflict(
        'live_offer',
        'Both records have a sent or signed offer for the same job. Withdraw or void one first.',
      );
    }
    await db.offer.updateMany({ where: { applicationId: fromId }, data: { applicationId: intoId } });
  }

  /** Statuses and dates stay for the counts. A signed offer gives its seat back unless the person was hired. */
  private async erase(db: Db, applicationIds: string[]): Promise<void> {
    const where = { applicationId: { in: applicationIds } };
    const offers = await db.offer.findMany({ where });
    const ofThese = { offerId: { in: offers.map(({ id }) => id) } };
    for (const offer of offers) await this.approvals.cancel(db, offer);
    await this.files.remove(
      db,
      ...offers.flatMap(({ pdfKey, signedPdfKey }) => [pdfKey ?? [], signedPdfKey ?? []].flat()),
    );
    await db.offerLink.deleteMany({ where: ofThese });
    await db.offerEvent.deleteMany({ where: ofThese });
    await db.offer.updateMany({
      where: { ...where, status: { in: ['draft', 'sent', 'viewed'] } },
      data: { status: 'withdrawn' },
    });
    await db.offer.updateMany({
      where: { ...where, status: 'signed', voidedAt: null, application: { hiredAt: null } },
      data: { voidedAt: new Date() },
    });
    await db.offer.updateMany({
      where,
      data: {
        fieldValues: {},
        changes: [],
        letter: Prisma.DbNull,
        bodyHtml: null,
        pdfKey: null,
        letterSha256: null,
        letterSource: null,
        sentTo: null,
        message: null,
        codeHash: null,
        signerName: null,
        signedPdfKey: null,
        signedSha256: null,
      },
    });
  }
}
