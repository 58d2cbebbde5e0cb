import { can } from '@hiring/shared/access';
import { dotted } from '@hiring/shared/format';
import { nextDraftStep } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { COMPANY, type Db } from '../database/scope';
import { Prisma } from '../generated/client';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { readinessOf } from './readiness';
import { offerPath, WITH_APPLICATION, type OfferRow } from './rows';

const MOST = 20;
/** A company that does not use onboarding is not asked about it for ever. */
const ONBOARDING_PROMPT_DAYS = 14;

type Todo = NonNullable<HomePart['todos']>[number];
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

const todoOf = (offer: { id: string }, [title, detail]: [string, string]): Todo => ({
  kind: 'offer',
  title,
  detail,
  path: offerPath(offer),
});

const NOT_REJECTED = Prisma.sql`(SELECT kind FROM "Stage" WHERE id = a."stageId") <> 'rejected'`;

async function draftTodos(db: Db, caller: Caller): Promise<Todo[]> {
  // Ids first: most visits to Home find none, and each include is a query even then.
  const due = await db.prepared<{ id: string }>`
    SELECT o.id FROM "Offer" o, LATERAL (SELECT * FROM "Application" WHERE id = o."applicationId" OFFSET 0) a
    WHERE o."companyId" = ${COMPANY} AND o.status = 'draft' AND o."pdfKey" IS NOT NULL AND ${NOT_REJECTED} AND (
      ${caller.id}::uuid = ANY (o."authorIds") AND (o.approval <> 'none' OR o."countersignedAt" IS NOT NULL)
      OR ${can(caller, 'administer')} AND o."countersignedAt" IS NULL AND o.letter -> 'requiresCountersignature' = 'true')
    ORDER BY o.id DESC LIMIT ${MOST}`;
  if (due.length === 0) return [];
  const offers = await db.offer.findMany({
    where: { id: { in: due.map(({ id }) => id) } },
    include: WITH_APPLICATION,
    orderBy: { id: 'desc' },
  });
  return offers.flatMap((offer) => {
    const prompt = draftPrompt(offer, caller);
    return prompt ? todoOf(offer, prompt) : [];
  });
}

async function signedTodos(db: Db, caller: Caller): Promise<Todo[]> {
  const me = Prisma.sql`${caller.id}::uuid`;
  // Nearly all signed offers are of earlier hires, which the two indexes rule out by themselves.
  const offers = await db.prepared<{ id: string; name: string; isHired: boolean; isOnboarding: boolean }>`
    SELECT o.id, (SELECT name FROM "Candidate" WHERE id = a."candidateId"), a."isHired", a."isOnboarding"
    FROM (
      SELECT id, "applicationId", "senderId" FROM "Offer"
      WHERE "companyId" = ${COMPANY} AND status = 'signed' AND "voidedAt" IS NULL
        AND ("signedAt" > ${subDays(new Date(), ONBOARDING_PROMPT_DAYS)} OR "applicationId" NOT IN (
          SELECT id FROM "Application" WHERE "companyId" = ${COMPANY} AND "hiredAt" IS NOT NULL))
      OFFSET 0
    ) o, LATERAL (
      SELECT *, "hiredAt" IS NOT NULL AS "isHired",
        EXISTS (SELECT FROM "Onboarding" WHERE "companyId" = ${COMPANY} AND "applicationId" = o."applicationId") AS "isOnboarding"
      FROM "Application" WHERE id = o."applicationId" OFFSET 0
    ) a
    WHERE NOT (a."isHired" AND a."isOnboarding") AND ${NOT_REJECTED} AND (${can(caller, 'administer')}
      OR o."senderId" = ${me} OR (SELECT "recruiterId" FROM "Requisition" WHERE id = a."requisitionId") = ${me})
    ORDER BY o.id DESC LIMIT ${MOST}`;
  return offers.map((offer) => {
    const toHire = offer.isOnboarding ? 'Mark as hired' : 'Mark as hired and start onboarding';
    return todoOf(offer, [`Offer signed by ${offer.name}`, offer.isHired ? 'Start onboarding' : toHire]);
  });
}

/** What offers ask of a recruiter or an admin on Home. */
@Injectable()
export class OfferPromptsService {
  constructor(home: HomeService) {
    for (const todos of [signedTodos, draftTodos])
      home.include(async (db, caller) => (can(caller, 'recruit') ? { todos: await todos(db, caller) } : {}));
  }
}
