import { awaitsSignature, offerApi, type Offer } from '@hiring/shared/offers';
import type { UseQueryResult } from '@tanstack/react-query';
import { useRead } from '../queries';

const EMAIL_POLL_MS = 3000;
const ANSWER_POLL_MS = 15_000;

function pollOf(offer: Offer | undefined): number | false {
  if (offer?.delivery === 'waiting') return EMAIL_POLL_MS;
  return offer && awaitsSignature(offer.status) ? ANSWER_POLL_MS : false;
}

/** An offer that keeps itself up to date while its email or its answer is awaited. */
export function useOffer(id: string): UseQueryResult<Offer> {
  return useRead(offerApi.read, { params: { id } }, { poll: pollOf });
}
