import { isByCandidate, type OfferEventKind } from '@hiring/shared/offers';
import type { Db } from '../database/scope';
import type { Offer, OfferEvent } from '../generated/client';

/** Ends the note of an event that sends the offer to an address. */
export const addressedTo = (email: string | null): string => `To ${email}`;

/** An offer's log, without what was done through links to an earlier address, which may be a stranger's. */
export async function eventsOfRecipient(
  db: Db,
  { id, sentTo }: Pick<Offer, 'id' | 'sentTo'>,
): Promise<OfferEvent[]> {
  const events = await db.offerEvent.findMany({ where: { offerId: id }, orderBy: { position: 'asc' } });
  const first = events.findIndex(({ note }) => note?.endsWith(addressedTo(sentTo)));
  return events.filter(({ kind }, index) => index > first || !isByCandidate(kind as OfferEventKind));
}
