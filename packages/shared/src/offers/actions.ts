import { can, type Actor } from '../access';
import { awaitsSignature, type OfferState } from './status';

export const OFFER_ACTIONS = [
  'edit',
  'request_approval',
  'approve',
  'reject',
  'request_countersignature',
  'countersign',
  'send',
  'discard',
  'resend',
  'extend',
  'withdraw',
  'revise',
  'mark_hired',
  'start_onboarding',
  'void',
] as const;
export type OfferAction = (typeof OFFER_ACTIONS)[number];

export interface OfferSituation extends OfferState {
  /** Something in the letter or its dates must be mended first. */
  hasProblems: boolean;
  needsApproval: boolean;
  needsCountersignature: boolean;
  /** Whether the approval's own rules let this member decide. */
  mayDecide: boolean;
  isHired: boolean;
  isOnboarding: boolean;
  isErased: boolean;
}

type DraftStep = 'mend' | 'approval' | 'countersignature' | 'send';

/** A draft is mended, approved, countersigned and sent, in that order. */
export function nextDraftStep(
  offer: Pick<OfferSituation, 'hasProblems' | 'needsApproval' | 'approval' | 'needsCountersignature'>,
): DraftStep {
  if (offer.hasProblems) return 'mend';
  const isAsked = offer.approval === 'pending' || offer.approval === 'rejected';
  if (isAsked || (offer.needsApproval && offer.approval !== 'approved')) return 'approval';
  return offer.needsCountersignature ? 'countersignature' : 'send';
}

function draftActions(offer: OfferSituation, actor: Actor): OfferAction[] {
  const forward: Record<DraftStep, OfferAction[]> = {
    mend: [],
    approval: offer.approval === 'pending' ? [] : ['request_approval'],
    countersignature: [can(actor, 'administer') ? 'countersign' : 'request_countersignature'],
    send: ['send'],
  };
  return [...forward[nextDraftStep(offer)], 'edit', 'discard'];
}

function signedActions(offer: OfferSituation, actor: Actor): OfferAction[] {
  return [
    ...(offer.isHired ? [] : ['mark_hired' as const]),
    ...(offer.isOnboarding ? [] : ['start_onboarding' as const]),
    ...(can(actor, 'administer') ? ['void' as const] : []),
  ];
}

export function canRevise({ status, sentAt, replaced, voidedAt }: OfferState): boolean {
  return sentAt !== null && !replaced && (status !== 'signed' || voidedAt !== null);
}

export function canExtend({ status, replaced }: OfferState): boolean {
  return awaitsSignature(status) || (status === 'expired' && !replaced);
}

function recruiterActions(offer: OfferSituation, actor: Actor): OfferAction[] {
  if (offer.status === 'draft') return draftActions(offer, actor);
  if (offer.status === 'signed' && !offer.voidedAt) return signedActions(offer, actor);
  return [
    ...(awaitsSignature(offer.status) ? (['resend', 'withdraw'] as const) : []),
    ...(canExtend(offer) ? ['extend' as const] : []),
    ...(canRevise(offer) ? ['revise' as const] : []),
  ];
}

export function offerActions(offer: OfferSituation, actor: Actor): OfferAction[] {
  if (offer.isErased) return [];
  const decides = offer.status === 'draft' && offer.approval === 'pending' && offer.mayDecide;
  return [
    ...(decides ? (['approve', 'reject'] as const) : []),
    ...(can(actor, 'recruit') ? recruiterActions(offer, actor) : []),
  ];
}
