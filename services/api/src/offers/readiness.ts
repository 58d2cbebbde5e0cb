// What stands between an offer and the candidate.
import { conflict, type Refusal } from '@hiring/shared/api';
import { approvalReasons, nextDraftStep, STANDING_LABELS, standingOf } from '@hiring/shared/offers';
import { REQUISITION_STATUS_LABELS } from '@hiring/shared/requisitions';
import { refuseErased, type FullApplication } from '../candidates/access';
import { rangeOf, stateOf, termsOf, type OfferRow } from './rows';
import { letterIfKept } from './stored-letter';

export function obstacleTo({ candidate, requisition, stage, hiredAt }: FullApplication): string | null {
  if (stage.kind === 'rejected') {
    return `${candidate.name} was rejected for ${requisition.title}. Move them to another stage before making an offer.`;
  }
  if (requisition.status === 'open' || hiredAt) return null;
  const status = REQUISITION_STATUS_LABELS[requisition.status].toLowerCase();
  return `${requisition.title} is ${status}. Offers go out only from an open requisition.`;
}

export function refuseObstacle(application: FullApplication): void {
  refuseErased(application.candidate);
  const obstacle = obstacleTo(application);
  if (obstacle) throw conflict('no_offer_possible', obstacle);
}

export interface Readiness {
  problems: string[];
  approvalReasons: string[];
  hasProblems: boolean;
  needsApproval: boolean;
  needsCountersignature: boolean;
}

export function readinessOf(offer: OfferRow, locale: string): Readiness {
  const letter = offer.status === 'draft' ? letterIfKept(offer) : null;
  const lapsed = offer.expiresAt <= new Date() && 'Its expiry has passed. Choose a later one.';
  const problems = letter ? [obstacleTo(offer.application), ...letter.problems, lapsed] : [];
  const range = rangeOf(offer.application.requisition);
  const reasons = letter ? approvalReasons(termsOf(offer), range, letter.rules, locale) : [];
  return {
    problems: problems.filter((problem) => typeof problem === 'string'),
    approvalReasons: reasons,
    hasProblems: problems.some(Boolean),
    needsApproval: reasons.length > 0,
    needsCountersignature: Boolean(letter?.requiresCountersignature) && !offer.countersignedAt,
  };
}

/** `done` completes "so it cannot be …". */
export function wrongStatus(offer: OfferRow, done: string): Refusal {
  const state = stateOf(offer);
  const standing = STANDING_LABELS[standingOf(state)].toLowerCase();
  const now = state.status === 'draft' ? 'a draft' : standing;
  return conflict('wrong_status', `This offer is ${now}, so it cannot be ${done}.`, { status: state.status });
}

export function requireDraft(offer: OfferRow, done: string): void {
  refuseErased(offer.application.candidate);
  if (offer.status !== 'draft') throw wrongStatus(offer, done);
}

export function requireRevision(offer: OfferRow, revision: number | undefined): void {
  if (revision !== undefined && revision !== offer.revision) {
    throw conflict('stale', 'This offer was changed since you opened it. Look at it again.');
  }
}

export function requirePreviewed(offer: OfferRow, letterSha256: string | undefined): void {
  if (letterSha256 && letterSha256 !== offer.letterSha256) {
    throw conflict('stale', 'The letter has changed since you previewed it. Read it again.');
  }
}

/** Refuses unless this is the step that the draft has reached, and names what comes first. */
export function requireStep(
  offer: OfferRow,
  step: ReturnType<typeof nextDraftStep>,
  locale: string,
): Readiness {
  const readiness = readinessOf(offer, locale);
  const next = nextDraftStep({ ...readiness, approval: offer.approval });
  if (next === step) return readiness;
  const { problems, approvalReasons: reasons } = readiness;
  if (next === 'mend') throw conflict('offer_not_ready', problems.join(' '), { problems });
  if (next === 'approval') {
    const why = reasons.map((reason) => ` ${reason}.`).join('');
    throw conflict('approval_needed', `This offer needs approval first.${why}`, { approvalReasons: reasons });
  }
  throw step === 'send'
    ? conflict('countersignature_needed', 'An admin must countersign this letter first.')
    : conflict('not_needed', `This offer needs no ${step} now.`);
}
