CREATE TABLE "Interview" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id)
);
