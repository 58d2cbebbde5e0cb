import type { Moment } from '../format';

export const OFFER_STATUSES = [
  'draft',
  'sent',
  'viewed',
  'signed',
  'declined',
  'expired',
  'withdrawn',
] as const;
export type OfferStatus = (typeof OFFER_STATUSES)[number];

export const OFFER_APPROVALS = ['none', 'pending', 'approved', 'rejected'] as const;
export type OfferApproval = (typeof OFFER_APPROVALS)[number];

export interface OfferState {
  status: OfferStatus;
  approval: OfferApproval;
  replaced: boolean;
  sentAt: Moment | null;
  voidedAt: Moment | null;
}

export function awaitsSignature(status: OfferStatus): boolean {
  return status === 'sent' || status === 'viewed';
}

export function isLiveOffer({ status, voidedAt }: Pick<OfferState, 'status' | 'voidedAt'>): boolean {
  return awaitsSignature(status) || (status === 'signed' && !voidedAt);
}

/** An offer is expired from the instant of its expiry, whether or not a timer has marked it. */
export function statusAt(
  { status, expiresAt }: { status: OfferStatus; expiresAt: Moment },
  now: Moment = new Date(),
): OfferStatus {
  return awaitsSignature(status) && new Date(expiresAt) <= new Date(now) ? 'expired' : status;
}

/** The status as people speak of it, which tells apart what the seven stored ones do not. */
export const STANDING_LABELS = {
  draft: 'Draft',
  pending: 'Pending approval',
  approved: 'Approved',
  rejected: 'Not approved',
  sent: 'Sent',
  viewed: 'Viewed',
  signed: 'Signed',
  void: 'Void',
  declined: 'Declined',
  expired: 'Expired',
  withdrawn: 'Withdrawn',
  replaced: 'Replaced',
  discarded: 'Discarded',
} as const;
export type OfferStanding = keyof typeof STANDING_LABELS;

export function standingOf({ status, approval, replaced, sentAt, voidedAt }: OfferState): OfferStanding {
  if (status === 'draft') return approval === 'none' ? 'draft' : approval;
  if (voidedAt) return 'void';
  if (status !== 'withdrawn') return status;
  if (replaced) return 'replaced';
  return sentAt ? 'withdrawn' : 'discarded';
}
