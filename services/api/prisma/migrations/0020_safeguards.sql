ALTER TABLE "Session" ADD confined boolean NOT NULL DEFAULT false;
ALTER TABLE "Member" ADD "trustsPassword" boolean NOT NULL DEFAULT true;

-- A session that began as its member joined may be an invitation's. Its 30 days can span a clock change.
UPDATE "Session" s SET confined = true FROM "Member" m
WHERE m.id = s."memberId" AND s."expiresAt" - m."joinedAt" IN ('719 hours', '720 hours', '721 hours')
  AND EXISTS (SELECT FROM "Member" other WHERE other."userId" = s."userId" AND other.id <> m.id);
