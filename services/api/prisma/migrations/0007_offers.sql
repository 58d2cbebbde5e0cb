CREATE TYPE "OfferStatus" AS ENUM ('draft', 'sent', 'viewed', 'signed', 'declined', 'expired', 'withdrawn');
CREATE TYPE "OfferApproval" AS ENUM ('none', 'pending', 'approved', 'rejected');

CREATE TABLE "Offer" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  status "OfferStatus" NOT NULL DEFAULT 'draft',
  version int NOT NULL DEFAULT 1,
  revision int NOT NULL DEFAULT 1,
  "previousId" uuid UNIQUE,
  replaced boolean NOT NULL DEFAULT false,
  changes jsonb NOT NULL DEFAULT '[]',
  "templateId" uuid NOT NULL,
  "templateVersion" int NOT NULL,
  salary numeric(14, 2) NOT NULL,
  currency text NOT NULL,
  "payPeriod" "PayPeriod" NOT NULL,
  "startDate" date NOT NULL,
  "expiresAt" timestamptz(3) NOT NULL,
  "fieldValues" jsonb NOT NULL DEFAULT '{}',
  "bodyHtml" text,
  "authorIds" uuid[] NOT NULL DEFAULT '{}',
  "readerIds" uuid[] NOT NULL DEFAULT '{}',
  approval "OfferApproval" NOT NULL DEFAULT 'none',
  "countersignerName" text,
  "countersignedAt" timestamptz(3),
  "pdfKey" text,
  "letterSha256" text,
  "letterSource" text,
  letter jsonb,
  "senderId" uuid,
  "sentTo" text,
  "sentAt" timestamptz(3),
  message text,
  "requiresCode" boolean NOT NULL DEFAULT false,
  "codeHash" text,
  "codeExpiresAt" timestamptz(3),
  "codeTries" int NOT NULL DEFAULT 0,
  "signedAt" timestamptz(3),
  "signerName" text,
  "signedPdfKey" text,
  "signedSha256" text,
  "voidedAt" timestamptz(3),
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("companyId", id),
  CHECK ((status = 'signed') = ("signedAt" IS NOT NULL)),
  CHECK ("voidedAt" IS NULL OR status = 'signed'),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id),
  FOREIGN KEY ("companyId", "templateId", "templateVersion")
    REFERENCES "OfferTemplateVersion" ("companyId", "templateId", version),
  FOREIGN KEY ("companyId", "previousId") REFERENCES "Offer" ("companyId", id),
  FOREIGN KEY ("companyId", "senderId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Offer" ("applicationId");
CREATE INDEX ON "Offer" ("companyId", status, id);
CREATE UNIQUE INDEX one_live_offer ON "Offer" ("applicationId")
  WHERE status IN ('sent', 'viewed', 'signed') AND "voidedAt" IS NULL;

CREATE TABLE "OfferEvent" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "offerId" uuid NOT NULL,
  position serial NOT NULL,
  kind text NOT NULL,
  "actorId" uuid,
  note text,
  address text,
  browser text,
  "emailId" uuid,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "offerId") REFERENCES "Offer" ("companyId", id),
  FOREIGN KEY ("companyId", "actorId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "emailId") REFERENCES "Email" ("companyId", id) ON DELETE SET NULL ("emailId")
);
CREATE INDEX ON "OfferEvent" ("offerId", position);
CREATE INDEX ON "OfferEvent" ("emailId");

CREATE TABLE "OfferLink" (
  hash text PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "offerId" uuid NOT NULL,
  retired boolean NOT NULL DEFAULT false,
  FOREIGN KEY ("companyId", "offerId") REFERENCES "Offer" ("companyId", id)
);
CREATE INDEX ON "OfferLink" ("offerId");

CREATE TABLE "SigningSettings" (
  "companyId" uuid PRIMARY KEY REFERENCES "Company" (id),
  "requireCode" boolean NOT NULL
);

CREATE TABLE "SealCertificate" (
  name text PRIMARY KEY,
  content bytea NOT NULL
);
