CREATE TYPE "CompanyStatus" AS ENUM ('active', 'suspended');
CREATE TYPE "Role" AS ENUM ('admin', 'recruiter', 'hiring_manager');
CREATE TYPE "TokenPurpose" AS ENUM ('magic', 'invite', 'reset');
CREATE TYPE "Delivery" AS ENUM ('waiting', 'sent', 'not_set_up', 'failed');

CREATE TABLE "Company" (
  id uuid PRIMARY KEY,
  name text NOT NULL,
  slug text NOT NULL UNIQUE,
  status "CompanyStatus" NOT NULL DEFAULT 'active',
  "timeZone" text NOT NULL,
  currency text NOT NULL,
  locale text NOT NULL,
  "planYearStartMonth" int NOT NULL DEFAULT 1 CHECK ("planYearStartMonth" BETWEEN 1 AND 12),
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);

CREATE TABLE "User" (
  id uuid PRIMARY KEY,
  email text NOT NULL UNIQUE,
  "passwordHash" text
);

CREATE TABLE "Email" (
  id uuid PRIMARY KEY,
  "companyId" uuid REFERENCES "Company",
  "candidateId" uuid,
  "to" text NOT NULL,
  content bytea,
  delivery "Delivery" NOT NULL,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("companyId", id)
);
CREATE INDEX ON "Email" ("candidateId");
CREATE INDEX ON "Email" ("to");

CREATE TABLE "Member" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  "userId" uuid REFERENCES "User",
  name text NOT NULL,
  email text NOT NULL,
  role "Role" NOT NULL,
  active boolean NOT NULL DEFAULT true,
  "timeZone" text,
  locale text,
  notifications jsonb NOT NULL DEFAULT '{}',
  "invitationEmailId" uuid,
  "joinedAt" timestamptz(3),
  "lastUsedAt" timestamptz(3),
  UNIQUE ("companyId", id),
  UNIQUE ("userId", "companyId"),
  FOREIGN KEY ("companyId", "invitationEmailId") REFERENCES "Email" ("companyId", id) ON DELETE SET NULL ("invitationEmailId")
);

CREATE TABLE "Session" (
  id uuid PRIMARY KEY,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "memberId" uuid NOT NULL REFERENCES "Member",
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "Session" ("userId");

CREATE TABLE "AccountToken" (
  hash text PRIMARY KEY,
  purpose "TokenPurpose" NOT NULL,
  "userId" uuid NOT NULL REFERENCES "User" ON DELETE CASCADE,
  "memberId" uuid REFERENCES "Member",
  "codeHash" text,
  "codeTries" int NOT NULL DEFAULT 0,
  "expiresAt" timestamptz(3) NOT NULL
);
CREATE INDEX ON "AccountToken" ("userId");

CREATE TABLE "Notification" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "candidateId" uuid,
  topic text NOT NULL,
  title text NOT NULL,
  body text NOT NULL,
  path text NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT now(),
  "readAt" timestamptz(3),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Notification" ("memberId", id);
CREATE INDEX ON "Notification" ("memberId") WHERE "readAt" IS NULL;
CREATE INDEX ON "Notification" ("candidateId");

CREATE TABLE "StoredFile" (
  key text PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  claimed boolean NOT NULL DEFAULT false,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now()
);
CREATE INDEX ON "StoredFile" ("createdAt") WHERE NOT claimed;

-- The shape that rate-limiter-flexible expects.
CREATE TABLE "RateLimit" (
  key varchar(255) PRIMARY KEY,
  points int NOT NULL DEFAULT 0,
  expire bigint
);

CREATE TABLE "JobRunner" (
  id text PRIMARY KEY,
  "seenAt" timestamptz NOT NULL
);
