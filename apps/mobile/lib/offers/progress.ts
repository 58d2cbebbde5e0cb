import { isLiveOffer, type Offer } from '@hiring/shared/offers';

export interface Milestone {
  label: string;
  isReached: boolean;
}

/** The way from draft to signature, with only the steps that this offer needs. One that has ended has none. */
export function milestonesOf(offer: Offer): Milestone[] {
  const { status, approval, approvalReasons, needsCountersignature, countersignerName } = offer;
  if (status !== 'draft' && !isLiveOffer(offer)) return [];
  const step = (label: string, isReached: boolean, isNeeded = true): Milestone[] =>
    isNeeded ? [{ label, isReached }] : [];
  if (status !== 'draft')
    return [
      ...step('Drafted', true),
      ...step('Sent', true),
      ...step('Viewed', status !== 'sent'),
      ...step('Signed', status === 'signed'),
    ];
  return [
    ...step('Drafted', true),
    ...step('Approved', approval === 'approved', approval !== 'none' || approvalReasons.length > 0),
    ...step('Co-signed', countersignerName !== null, needsCountersignature || countersignerName !== null),
    ...step('Sent', false),
    ...step('Signed', false),
  ];
}
