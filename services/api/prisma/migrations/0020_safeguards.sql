ALTER TABLE "Session" ADD confined boolean NOT NULL DEFAULT false;
ALTER TABLE "Member" ADD "trustsPassword" boolean NOT NULL DEFAULT true;

-- A session that began as its member joined may be an invitation's. Its 30 days can span a clock change.
UPDATE "Session" s SET confined = true FROM "Member" m
WHERE m.id = s."memberId" AND s."expiresAt" - m."joinedAt" IN ('719 hours', '720 hours', '721 hours')
  AND EXISTS (SELECT FROM "Member" other WHERE other."userId" = s."userId" AND other.id <> m.id);

-- Earlier erasures left a member's name in these two places.
UPDATE "Offer" o SET "countersignerName" = m.name FROM "OfferEvent" e JOIN "Member" m ON m.id = e."actorId"
WHERE m."userId" IS NULL AND e."offerId" = o.id AND e.kind = 'countersigned' AND e.at = o."countersignedAt";
UPDATE "TimelineEntry" t SET body = regexp_replace(t.body, '^.*(?= has [0-9]+ questions? for you)', m.name)
FROM "QuestionnaireSend" s JOIN "Member" m ON m.id = s."senderId"
WHERE m."userId" IS NULL AND s."emailId" = t."emailId";

-- One row, which tells the SECRET_KEY that the server last started with from any other.
CREATE TABLE "KeyInUse" (
  one boolean PRIMARY KEY DEFAULT true CHECK (one),
  digest text NOT NULL
);
