CREATE TYPE "OfferStatus" AS ENUM ('draft', 'sent', 'viewed', 'signed', 'declined', 'expired', 'withdrawn');

CREATE TABLE "Offer" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  status "OfferStatus" NOT NULL DEFAULT 'draft',
  "voidedAt" timestamptz(3),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id)
);
