CREATE TYPE "ApprovalKind" AS ENUM ('requisition', 'change', 'offer');
CREATE TYPE "ApprovalStatus" AS ENUM ('pending', 'approved', 'rejected', 'cancelled');
CREATE TYPE "CommentKind" AS ENUM ('comment', 'notice');

CREATE TABLE "BudgetChange" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "departmentId" uuid NOT NULL,
  before int,
  after int NOT NULL,
  note text,
  "memberId" uuid NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "departmentId") REFERENCES "Department" ("companyId", id) ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "BudgetChange" ("departmentId", id);

-- A plan year's hires, for the budget, and a date range's, for time-to-hire.
CREATE INDEX "Application_hires" ON "Application" ("companyId", "hiredAt")
  INCLUDE (id, "requisitionId", "appliedAt") WHERE "hiredAt" IS NOT NULL;

CREATE TABLE "ApprovalPolicy" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  "departmentId" uuid,
  steps jsonb NOT NULL,
  UNIQUE NULLS NOT DISTINCT ("companyId", "departmentId"),
  FOREIGN KEY ("companyId", "departmentId") REFERENCES "Department" ("companyId", id) ON DELETE CASCADE
);

CREATE TABLE "Approval" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  kind "ApprovalKind" NOT NULL,
  status "ApprovalStatus" NOT NULL DEFAULT 'pending',
  "requisitionId" uuid NOT NULL,
  "changeId" uuid CHECK (("changeId" IS NOT NULL) = (kind = 'change')),
  "offerId" uuid CHECK (("offerId" IS NOT NULL) = (kind = 'offer')),
  "candidateId" uuid,
  title text NOT NULL,
  detail text NOT NULL,
  path text NOT NULL,
  "requesterId" uuid NOT NULL,
  "authorIds" uuid[] NOT NULL,
  steps jsonb NOT NULL,
  "askedIds" uuid[] NOT NULL CHECK (NOT "askedIds" && "authorIds"),
  "everAskedIds" uuid[] NOT NULL,
  "askedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "remindedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "nudgedAt" timestamptz(3),
  "decidedById" uuid CHECK ("decidedById" <> ALL ("authorIds")),
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "requisitionId") REFERENCES "Requisition" ("companyId", id) ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "changeId") REFERENCES "RequisitionChange" ("companyId", id) ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "requesterId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "decidedById") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Approval" ("requisitionId", id);
CREATE INDEX ON "Approval" ("changeId") WHERE "changeId" IS NOT NULL;
CREATE INDEX ON "Approval" ("offerId") WHERE "offerId" IS NOT NULL;
CREATE INDEX ON "Approval" ("candidateId") WHERE "candidateId" IS NOT NULL;
CREATE INDEX ON "Approval" ("companyId", id) WHERE status = 'pending';
CREATE UNIQUE INDEX ON "Approval" (coalesce("offerId", "changeId", "requisitionId")) WHERE status = 'pending';

CREATE TABLE "ApprovalComment" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "approvalId" uuid NOT NULL,
  kind "CommentKind" NOT NULL,
  "authorId" uuid,
  body text NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "approvalId") REFERENCES "Approval" ("companyId", id) ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "authorId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "ApprovalComment" ("approvalId");

CREATE TABLE "Cover" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "delegateId" uuid NOT NULL CHECK ("delegateId" <> "memberId"),
  "firstDay" date NOT NULL,
  "lastDay" date NOT NULL CHECK ("lastDay" >= "firstDay"),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "delegateId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Cover" ("companyId", "lastDay");
