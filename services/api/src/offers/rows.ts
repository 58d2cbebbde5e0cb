import { can, type Actor } from '@hiring/shared/access';
import { found } from '@hiring/shared/api';
import type { FieldValues } from '@hiring/shared/letters';
import { statusAt, type OfferState, type Pay, type PayRange } from '@hiring/shared/offers';
import { lockCandidates } from '../candidates/access';
import type { Db } from '../database/scope';
import type { Offer, Prisma, Requisition } from '../generated/client';
import { lockRequisition } from '../requisitions/rows';

export const WITH_APPLICATION = {
  application: { include: { candidate: true, requisition: true, stage: true } },
} as const;

export type OfferRow = Prisma.OfferGetPayload<{ include: typeof WITH_APPLICATION }>;

/** What a person decides of an offer. The rest of its letter comes from the application. */
export interface Terms extends Pay {
  templateId: string;
  templateVersion: number;
  startDate: string;
  expiresAt: string;
  fieldValues: FieldValues;
  bodyHtml: string | null;
}

export function termsOf(offer: Offer): Terms {
  return {
    templateId: offer.templateId,
    templateVersion: offer.templateVersion,
    salary: offer.salary.toNumber(),
    currency: offer.currency,
    payPeriod: offer.payPeriod,
    startDate: offer.startDate.toISOString().slice(0, 10),
    expiresAt: offer.expiresAt.toISOString(),
    fieldValues: offer.fieldValues as FieldValues,
    bodyHtml: offer.bodyHtml,
  };
}

export function rangeOf({ salaryMin, salaryMax, currency, payPeriod }: Requisition): PayRange {
  return {
    salaryMin: salaryMin?.toNumber() ?? null,
    salaryMax: salaryMax?.toNumber() ?? null,
    currency,
    payPeriod,
  };
}

export function stateOf(offer: OfferState & { expiresAt: Date }): OfferState {
  const { approval, replaced, sentAt, voidedAt } = offer;
  return { status: statusAt(offer), approval, replaced, sentAt, voidedAt };
}

export const offerPath = ({ id }: { id: string }): string => `/offers/${id}`;

/** Pay is narrower than the candidate: the rest of a hiring team does not see it. */
export function offersVisibleTo(actor: Actor): Prisma.OfferWhereInput {
  if (can(actor, 'recruit')) return {};
  return {
    OR: [{ application: { requisition: { hiringManagerId: actor.id } } }, { readerIds: { has: actor.id } }],
  };
}

export async function readOffer(db: Db, id: string, where: Prisma.OfferWhereInput = {}): Promise<OfferRow> {
  return found(await db.offer.findFirst({ where: { id, ...where }, include: WITH_APPLICATION }), 'offer');
}

export function visibleOffer(db: Db, actor: Actor, id: string): Promise<OfferRow> {
  return readOffer(db, id, offersVisibleTo(actor));
}

/**
 * Every change to an offer holds its requisition and its candidate, in the order that the other features take
 * them. So it takes turns with hires, rejections, merges and erasures, and with the other offers for these seats.
 */
export async function lockApplication(
  db: Db,
  { requisitionId, candidateId }: { requisitionId: string; candidateId: string },
): Promise<void> {
  await lockRequisition(db, requisitionId);
  await lockCandidates(db, [candidateId]);
}

/** The offer as it is now, and as it stays until the transaction ends. */
export async function lockOffer(db: Db, { id, application }: OfferRow): Promise<OfferRow> {
  await lockApplication(db, application);
  return readOffer(db, id);
}
