import { can } from '@hiring/shared/access';
import { dotted } from '@hiring/shared/format';
import { nextDraftStep } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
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

/** Ids alone, since most visits to Home find none. */
function dueOffers(db: Db, caller: Caller): Promise<{ id: string }[]> {
  const isAdmin = can(caller, 'administer');
  const me = Prisma.sql`${caller.id}::uuid`;
  const signed = Prisma.sql`o.status = 'signed' AND o."voidedAt" IS NULL
    AND (a."hiredAt" IS NULL OR o."signedAt" > ${subDays(new Date(), ONBOARDING_PROMPT_DAYS)})
    AND (${isAdmin} OR o."senderId" = ${me} OR (SELECT "recruiterId" FROM "Requisition" WHERE id = a."requisitionId") = ${me})`;
  const cleared = Prisma.sql`${me} = ANY (o."authorIds") AND (o.approval <> 'none' OR o."countersignedAt" IS NOT NULL)`;
  const toCountersign = Prisma.sql`${isAdmin} AND o."countersignedAt" IS NULL
    AND o.letter -> 'requiresCountersignature' = 'true'`;
  return db.prepared`
    SELECT o.id FROM "Offer" o,
      LATERAL (SELECT * FROM "Application" WHERE id = o."applicationId" OFFSET 0) a
    WHERE o."companyId" = ${COMPANY} AND o.status IN ('signed', 'draft') AND o."pdfKey" IS NOT NULL
      AND (${signed} OR o.status = 'draft' AND (${cleared} OR ${toCountersign}))
      AND (SELECT kind FROM "Stage" WHERE id = a."stageId") <> 'rejected'
    ORDER BY o.id DESC LIMIT ${MOST}`;
}

/** What offers ask of a recruiter or an admin on Home. */
@Injectable()
export class OfferPromptsService {
  constructor(home: HomeService) {
    home.include((db, caller) => this.promptsFor(db, caller));
  }

  private async promptsFor(db: Db, caller: Caller): Promise<HomePart> {
    if (!can(caller, 'recruit')) return {};
    const due = await dueOffers(db, caller);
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
