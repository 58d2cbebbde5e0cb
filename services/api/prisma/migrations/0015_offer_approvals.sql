ALTER TABLE "Approval" ADD FOREIGN KEY ("companyId", "offerId")
  REFERENCES "Offer" ("companyId", id) ON DELETE CASCADE;
