ALTER TABLE "Requisition" ADD FOREIGN KEY ("companyId", "replacesApplicationId")
  REFERENCES "Application" ("companyId", id) ON DELETE SET NULL ("replacesApplicationId");
