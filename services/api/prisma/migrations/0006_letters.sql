CREATE TABLE "OfferTemplate" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company" (id),
  version int NOT NULL DEFAULT 1,
  archived boolean NOT NULL DEFAULT false,
  UNIQUE ("companyId", id)
);

CREATE TABLE "OfferTemplateVersion" (
  "companyId" uuid NOT NULL,
  "templateId" uuid NOT NULL,
  version int NOT NULL,
  name text NOT NULL,
  title text NOT NULL,
  "employmentType" "EmploymentType",
  "bodyHtml" text NOT NULL,
  fields jsonb NOT NULL,
  "allowsEdits" boolean NOT NULL,
  "requiresCountersignature" boolean NOT NULL,
  "requiresCode" boolean NOT NULL,
  changes text[] NOT NULL DEFAULT '{}',
  "authorId" uuid,
  "savedAt" timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY ("companyId", "templateId", version),
  FOREIGN KEY ("companyId", "templateId") REFERENCES "OfferTemplate" ("companyId", id),
  FOREIGN KEY ("companyId", "authorId") REFERENCES "Member" ("companyId", id)
);

CREATE TYPE "Paper" AS ENUM ('A4', 'LETTER');

CREATE TABLE "Letterhead" (
  "companyId" uuid PRIMARY KEY REFERENCES "Company" (id),
  logo text,
  address text NOT NULL,
  color text NOT NULL,
  "signatoryName" text NOT NULL,
  "signatoryTitle" text NOT NULL,
  paper "Paper" NOT NULL,
  locale text NOT NULL
);
