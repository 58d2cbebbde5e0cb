import { found, type Page, type ParsedInputOf } from '@hiring/shared/api';
import { awaitsSignature, offerActions, statusAt } from '@hiring/shared/offers';
import type { offerApi, OfferChange, OfferEventKind, offerSchema, OfferStatus } from '@hiring/shared/offers';
import type { OfferBasis, offerSummarySchema } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { refuseErased, visibleApplication } from '../candidates/access';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import type { Offer, Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { memberNames } from '../members/directory';
import { SeatsService } from '../requisitions/seats.service';
import { Files } from '../storage/files';
import { DraftsService } from './drafts.service';
import { jobFacts } from './job-facts';
import { overdueOffers } from './live';
import { OfferApprovalsService } from './offer-approvals.service';
import { onboardingStarted } from './onboarding-started';
import { obstacleTo, readinessOf } from './readiness';
import { offersVisibleTo, rangeOf, stateOf, termsOf, type OfferRow } from './rows';
import { fileNameOf, letterIfKept } from './stored-letter';

const NAMES = {
  select: {
    candidateId: true,
    requisitionId: true,
    candidate: { select: { name: true } },
    requisition: { select: { title: true } },
  },
} as const;

type Summary = z.input<typeof offerSummarySchema>;

function summaryOf(
  offer: Omit<Offer, 'letter' | 'bodyHtml'> & { application: Prisma.ApplicationGetPayload<typeof NAMES> },
): Summary {
  const { candidateId, candidate, requisitionId, requisition } = offer.application;
  const names = { candidateName: candidate.name, jobTitle: requisition.title };
  return { ...offer, ...names, candidateId, requisitionId, status: statusAt(offer) };
}

function withStatus(status: OfferStatus): Prisma.OfferWhereInput {
  if (status === 'expired') return { OR: [{ status }, overdueOffers()] };
  return awaitsSignature(status) ? { status, expiresAt: { gt: new Date() } } : { status };
}

@Injectable()
export class OfferViewsService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly mail: Mail,
    private readonly drafts: DraftsService,
    private readonly approvals: OfferApprovalsService,
    private readonly seats: SeatsService,
  ) {}

  async list(caller: Caller, query: ParsedInputOf<typeof offerApi.list>['query']): Promise<Page<Summary>> {
    const { applicationId, candidateId, status } = query;
    const AND = [
      offersVisibleTo(caller),
      { applicationId },
      candidateId ? { application: { candidateId } } : {},
      status?.length ? { OR: status.map(withStatus) } : {},
    ];
    const page = await pageById(query, 'desc', ({ where, ...order }) =>
      this.database.of(caller).offer.findMany({
        ...order,
        where: { ...where, AND },
        omit: { letter: true, bodyHtml: true },
        include: { application: NAMES },
      }),
    );
    return { ...page, items: page.items.map(summaryOf) };
  }

  async basis(caller: Caller, applicationId: string): Promise<OfferBasis> {
    const db = this.database.of(caller);
    const application = await visibleApplication(db, caller, applicationId);
    const { candidate, requisition, hiredAt } = application;
    refuseErased(candidate);
    return {
      facts: await jobFacts(db, application),
      targetStartDate: requisition.targetStartDate?.toISOString() ?? null,
      range: rangeOf(requisition),
      obstacle: obstacleTo(application),
      hasSeat: hiredAt !== null || (await this.seats.freeSeats(db, requisition, applicationId)) > 0,
    };
  }

  async read(caller: Caller, id: string): Promise<z.input<typeof offerSchema>> {
    return this.show(caller, await this.drafts.current(caller, id));
  }

  async show(caller: Caller, offer: OfferRow): Promise<z.input<typeof offerSchema>> {
    const db = this.database.of(caller);
    const { candidate, requisition, hiredAt } = offer.application;
    const [events, next, review, isOnboarding] = await Promise.all([
      db.offerEvent.findMany({ where: { offerId: offer.id }, orderBy: { position: 'asc' } }),
      offer.replaced ? db.offer.findFirst({ where: { previousId: offer.id }, select: { id: true } }) : null,
      this.approvals.view(db, caller, offer),
      offer.status === 'signed' && onboardingStarted(db, [offer.applicationId]).then(({ size }) => size > 0),
    ]);
    const emailIds = events.map(({ emailId }) => emailId);
    const actorIds = events.map(({ actorId }) => actorId);
    const [nameOf, deliveryOf] = await Promise.all([
      memberNames(db, actorIds),
      this.mail.deliveries(db, emailIds),
    ]);
    const letter = letterIfKept(offer);
    const readiness = readinessOf(offer, caller.locale);
    const situation = {
      mayDecide: review?.actions.includes('approve') ?? false,
      isHired: hiredAt !== null,
      isOnboarding,
      isErased: candidate.deletedAt !== null,
    };

    return {
      ...offer,
      ...termsOf(offer),
      ...summaryOf(offer),
      ...readiness,
      review,
      nextId: next?.id ?? null,
      changes: offer.changes as OfferChange[],
      templateName: letter?.templateName ?? '',
      extras: letter?.extras ?? [],
      range: rangeOf(requisition),
      candidateEmail: candidate.email,
      delivery: deliveryOf(emailIds.findLast(Boolean) ?? null),
      events: events.map((event) => ({
        ...event,
        kind: event.kind as OfferEventKind,
        by: nameOf(event.actorId),
        delivery: deliveryOf(event.emailId),
      })),
      actions: offerActions({ ...stateOf(offer), ...readiness, ...situation }, caller),
    };
  }

  async link(caller: Caller, id: string, file: 'letter' | 'signed'): Promise<{ url: string }> {
    const offer = await this.drafts.current(caller, id);
    const key =
      file === 'signed' ? found(offer.signedPdfKey, 'signed letter') : found(offer.pdfKey, 'letter');
    const name = fileNameOf(offer, file === 'signed' ? 'Signed offer' : 'Offer');
    return this.files.link({ key, name, mime: 'application/pdf' });
  }
}
