-- Home looks through all signed offers for those whose signer is not yet hired.
CREATE INDEX ON "Offer" ("companyId") INCLUDE (id, "applicationId", "senderId", "signedAt")
  WHERE status = 'signed' AND "voidedAt" IS NULL;

-- The requisitions that wait for a decision are few.
CREATE INDEX ON "Requisition" ("companyId") WHERE "askedIds" <> '{}';
