CREATE TYPE "DeletionStatus" AS ENUM ('open', 'done');

CREATE TABLE "DeletionRequest" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "candidateId" uuid,
  "memberId" uuid CHECK (("memberId" IS NULL) <> ("candidateId" IS NULL)),
  "requestedBy" uuid,
  status "DeletionStatus" NOT NULL DEFAULT 'open',
  at timestamptz(3) NOT NULL DEFAULT now(),
  "dueAt" timestamptz(3) NOT NULL,
  warned boolean NOT NULL DEFAULT false,
  "doneAt" timestamptz(3),
  "completedById" uuid,
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "requestedBy") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "completedById") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "DeletionRequest" ("companyId", status, id);
CREATE UNIQUE INDEX ON "DeletionRequest" ("candidateId");
CREATE UNIQUE INDEX ON "DeletionRequest" ("memberId");

CREATE TABLE "DeletionLink" (
  hash text PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "candidateId" uuid NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id) ON DELETE CASCADE
);
CREATE INDEX ON "DeletionLink" ("candidateId");
