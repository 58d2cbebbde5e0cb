import { can } from '@hiring/shared/access';
import { dotted } from '@hiring/shared/format';
import { nextDraftStep } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { ACCEPTED } from './live';
import { onboardingStarted } from './onboarding-started';
import { readinessOf } from './readiness';
import { offerPath, WITH_APPLICATION, type OfferRow } from './rows';

const MOST = 20;
/** A company that does not use onboarding is not asked about it for ever. */
const ONBOARDING_PROMPT_DAYS = 14;

type Prompt = [title: string, detail: string] | undefined;

function draftPrompt(offer: OfferRow, caller: Caller): Prompt {
  const { candidate, requisition } = offer.application;
  const step = nextDraftStep({ ...readinessOf(offer, caller.locale), approval: offer.approval });
  if (step === 'countersignature' && can(caller, 'administer')) {
    return [`Countersign the offer to ${candidate.name}`, requisition.title];
  }
  if (!offer.authorIds.includes(caller.id)) return undefined;
  if (offer.approval === 'rejected')
    return [`Offer to ${candidate.name} was not approved`, 'Edit or discard it'];
  const wasCleared = offer.approval === 'approved' || offer.countersignedAt;
  if (step !== 'send' || !wasCleared) return undefined;
  return [`Send the offer to ${candidate.name}`, dotted(requisition.title, 'ready to send')];
}

function signedPrompt({ application }: OfferRow, isOnboarding: boolean): Prompt {
  const title = `Offer signed by ${application.candidate.name}`;
  if (application.hiredAt) return isOnboarding ? undefined : [title, 'Start onboarding'];
  return [title, isOnboarding ? 'Mark as hired' : 'Mark as hired and start onboarding'];
}

/** What offers ask of a recruiter or an admin on Home. */
@Injectable()
export class OfferPromptsService {
  constructor(home: HomeService) {
    home.include((db, caller) => this.promptsFor(db, caller));
  }

  private async promptsFor(db: Db, caller: Caller): Promise<HomePart> {
    if (!can(caller, 'recruit')) return {};
    const isAdmin = can(caller, 'administer');
    const theirs = isAdmin
      ? {}
      : { OR: [{ senderId: caller.id }, { application: { requisition: { recruiterId: caller.id } } }] };
    const recently = { gt: subDays(new Date(), ONBOARDING_PROMPT_DAYS) };
    const unsettled = { OR: [{ application: { hiredAt: null } }, { signedAt: recently }] };
    const toCountersign = {
      countersignedAt: null,
      letter: { path: ['requiresCountersignature'], equals: true },
    };
    const cleared = { OR: [{ approval: { not: 'none' as const } }, { countersignedAt: { not: null } }] };
    const drafts = [{ authorIds: { has: caller.id }, ...cleared }, ...(isAdmin ? [toCountersign] : [])];
    const OR: Prisma.OfferWhereInput[] = [
      { ...ACCEPTED, AND: [theirs, unsettled] },
      { status: 'draft', OR: drafts },
    ];
    // Ids first: most visits to Home find none, and each include is a query even then.
    const due = await db.offer.findMany({
      where: { OR, pdfKey: { not: null }, application: { stage: { kind: { not: 'rejected' } } } },
      select: { id: true },
      orderBy: { id: 'desc' },
      take: MOST,
    });
    if (due.length === 0) return {};
    const offers = await db.offer.findMany({
      where: { id: { in: due.map(({ id }) => id) } },
      include: WITH_APPLICATION,
      orderBy: { id: 'desc' },
    });
    const started = await onboardingStarted(
      db,
      offers.map(({ applicationId }) => applicationId),
    );
    const todos = offers.flatMap((offer) => {
      const prompt =
        offer.status === 'draft'
          ? draftPrompt(offer, caller)
          : signedPrompt(offer, started.has(offer.applicationId));
      return prompt
        ? { kind: 'offer' as const, title: prompt[0], detail: prompt[1], path: offerPath(offer) }
        : [];
    });
    return { todos };
  }
}
