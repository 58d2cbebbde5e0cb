import type { Prisma } from '../generated/client';

/** Sent and not yet answered. The clock decides, since the timer that marks expiry may be late. */
export function awaitingSignature(): Prisma.OfferWhereInput {
  return { status: { in: ['sent', 'viewed'] }, expiresAt: { gt: new Date() } };
}

/** Past their expiry, and not yet marked so. */
export function overdueOffers(): Prisma.OfferWhereInput {
  return { status: { in: ['sent', 'viewed'] }, expiresAt: { lte: new Date() } };
}

export const ACCEPTED = { status: 'signed', voidedAt: null } satisfies Prisma.OfferWhereInput;

/** An application has at most one of these, and it holds a seat. */
export function liveOffers(): Prisma.OfferWhereInput {
  return { OR: [awaitingSignature(), ACCEPTED] };
}
