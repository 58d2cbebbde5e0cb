import { OFFER_EVENT_LABELS, type OfferEventKind } from '@hiring/shared/offers';
import type { Request } from 'express';
import type { Db } from '../database/scope';
import { addToTimeline } from '../timeline/add-to-timeline';
import type { OfferRow } from './rows';

/** Where a request came from, for the certificate page. */
export interface Origin {
  address: string | null;
  browser: string | null;
}

export function originOf(request: Request): Origin {
  // The sender chooses this header, and the certificate must be able to print it.
  const browser = request.get('user-agent')?.replace(/[^ -~]/g, '?');
  return {
    address: request.ip?.replace(/^::ffff:/, '').slice(0, 45) ?? null,
    browser: browser?.slice(0, 250) ?? null,
  };
}

export interface Happening extends Partial<Origin> {
  kind: OfferEventKind;
  actorId?: string | null;
  note?: string | null;
  emailId?: string;
  at?: Date;
}

const ON_TIMELINE: OfferEventKind[] = [
  'sent',
  'resent',
  'reminded',
  'extended',
  'signed',
  'declined',
  'expired',
  'withdrawn',
  'replaced',
  'voided',
];

/** The whole hiring team reads the timeline, so its entry leaves out pay, reasons and messages. */
export async function logEvent(db: Db, offer: OfferRow, happening: Happening): Promise<void> {
  const { kind, actorId, emailId, at } = happening;
  const data = { ...happening, note: happening.note || null, companyId: db.companyId, offerId: offer.id };
  await db.offerEvent.createMany({ data });
  if (!ON_TIMELINE.includes(kind)) return;
  await addToTimeline(db, {
    candidateId: offer.application.candidateId,
    applicationId: offer.applicationId,
    type: 'system',
    body: `Offer for ${offer.application.requisition.title}: ${OFFER_EVENT_LABELS[kind].toLowerCase()}`,
    authorId: actorId,
    emailId,
    at,
  });
}
