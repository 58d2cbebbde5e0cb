CREATE TYPE "DocumentKind" AS ENUM ('cv', 'other', 'offer_signed');
CREATE TYPE "ParseStatus" AS ENUM ('pending', 'done', 'failed');

CREATE TABLE "Document" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "candidateId" uuid NOT NULL,
  "applicationId" uuid,
  kind "DocumentKind" NOT NULL,
  "fileName" text NOT NULL,
  "fileKey" text NOT NULL,
  mime text NOT NULL,
  "sizeBytes" int NOT NULL,
  "uploadedBy" uuid,
  "parseStatus" "ParseStatus" NOT NULL,
  "parseError" text,
  parsed jsonb,
  text text,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id),
  FOREIGN KEY ("companyId", "uploadedBy") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Document" ("candidateId");
CREATE INDEX ON "Document" ("applicationId");

CREATE TABLE "CareersSettings" (
  "companyId" uuid PRIMARY KEY REFERENCES "Company" (id),
  intro text NOT NULL,
  "privacyNotice" text NOT NULL
);
