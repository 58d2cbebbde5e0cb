import { dayIn, formatAge, formatDay, formatMoney } from '@hiring/shared/format';
import { awaitsSignature, type OfferStanding, type OfferSummary, type Pay } from '@hiring/shared/offers';
import { PAY_PERIOD_LABELS } from '@hiring/shared/terms';
import type { Tone } from '../theme';

export const STANDING_TONES: Record<OfferStanding, Tone> = {
  draft: 'quiet',
  pending: 'waiting',
  approved: 'action',
  rejected: 'bad',
  sent: 'action',
  viewed: 'action',
  signed: 'good',
  void: 'quiet',
  declined: 'bad',
  expired: 'waiting',
  withdrawn: 'quiet',
  replaced: 'quiet',
  discarded: 'quiet',
};

export function payText({ salary, currency, payPeriod }: Pay, locale: string): string {
  return `${formatMoney(salary, currency, locale)} ${PAY_PERIOD_LABELS[payPeriod]}`;
}

export const startText = ({ startDate }: OfferSummary): string =>
  `Starts ${formatDay(startDate, 'd MMM yyyy')}`;

/** The date that matters most at this point of an offer's life. */
export function progressText(offer: OfferSummary, zone: string): string {
  if (offer.signedAt) return `Signed ${formatAge(offer.signedAt, zone)}`;
  if (awaitsSignature(offer.status)) return `Expires ${formatDay(dayIn(offer.expiresAt, zone), 'd MMM')}`;
  if (offer.status === 'expired') return `Expired ${formatAge(offer.expiresAt, zone)}`;
  return offer.sentAt
    ? `Sent ${formatAge(offer.sentAt, zone)}`
    : `Drafted ${formatAge(offer.createdAt, zone)}`;
}
