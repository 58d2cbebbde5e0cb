CREATE TYPE "StageKind" AS ENUM ('active', 'hired', 'rejected');
CREATE TYPE "Source" AS ENUM ('careers_page', 'referral', 'agency', 'sourced', 'other');
CREATE TYPE "TimelineType" AS ENUM ('note', 'email_out', 'email_in', 'stage_change', 'system');

CREATE TABLE "Stage" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  name text NOT NULL,
  "order" int NOT NULL,
  kind "StageKind" NOT NULL,
  UNIQUE ("companyId", id)
);

CREATE TABLE "Candidate" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  name text NOT NULL,
  email text NOT NULL,
  phone text,
  source "Source" NOT NULL,
  skills text[] NOT NULL DEFAULT '{}',
  "yearsExperience" double precision,
  "educationLevel" "EducationLevel",
  "statedFacts" text[] NOT NULL DEFAULT '{}',
  "removedSkills" text[] NOT NULL DEFAULT '{}',
  "bestScore" int NOT NULL DEFAULT -1,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "deletedAt" timestamptz(3),
  UNIQUE ("companyId", id),
  UNIQUE ("companyId", email)
);

ALTER TABLE "Email" ADD FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id);
ALTER TABLE "Notification" ADD FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id);

CREATE TABLE "Application" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "candidateId" uuid NOT NULL,
  "requisitionId" uuid NOT NULL,
  "stageId" uuid NOT NULL,
  source "Source" NOT NULL,
  score int CHECK (score BETWEEN 0 AND 100),
  "scoreBreakdown" jsonb,
  "scoredOn" jsonb,
  "matchedSkills" text[] NOT NULL DEFAULT '{}',
  "appliedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "hiredAt" timestamptz(3),
  UNIQUE ("companyId", id),
  UNIQUE ("candidateId", "requisitionId"),
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "requisitionId") REFERENCES "Requisition" ("companyId", id),
  FOREIGN KEY ("companyId", "stageId") REFERENCES "Stage" ("companyId", id)
);

CREATE TABLE "StageMove" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  "fromStageId" uuid,
  "toStageId" uuid,
  "memberId" uuid,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id),
  FOREIGN KEY ("companyId", "fromStageId") REFERENCES "Stage" ("companyId", id) ON DELETE SET NULL ("fromStageId"),
  FOREIGN KEY ("companyId", "toStageId") REFERENCES "Stage" ("companyId", id) ON DELETE SET NULL ("toStageId"),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "StageMove" ("applicationId");

CREATE TABLE "TimelineEntry" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "candidateId" uuid NOT NULL,
  "applicationId" uuid,
  type "TimelineType" NOT NULL,
  subject text,
  body text NOT NULL,
  "authorId" uuid,
  "emailId" uuid,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id),
  FOREIGN KEY ("companyId", "authorId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "emailId") REFERENCES "Email" ("companyId", id) ON DELETE SET NULL ("emailId")
);
CREATE INDEX ON "TimelineEntry" ("candidateId", at);
CREATE INDEX ON "TimelineEntry" ("applicationId");
CREATE INDEX ON "TimelineEntry" ("emailId") WHERE "emailId" IS NOT NULL;
