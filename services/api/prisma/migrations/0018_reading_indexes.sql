-- A hiring manager's requisitions, found without reading all of the company's.
CREATE INDEX ON "Requisition" USING gin (("teamIds" || "requesterId" || "hiringManagerId")) WITH (fastupdate = off);
CREATE INDEX ON "Requisition" USING gin ("readerIds") WITH (fastupdate = off);

-- What Home and the calendar ask of requisitions.
CREATE INDEX ON "Requisition" ("companyId") WHERE unsettled;
CREATE INDEX ON "Requisition" ("companyId") WHERE "overrideAskedAt" IS NOT NULL;
CREATE INDEX ON "Requisition" ("companyId", deadline) WHERE deadline IS NOT NULL;

CREATE INDEX ON "Member" ("companyId", role);
ANALYZE "Requisition";
