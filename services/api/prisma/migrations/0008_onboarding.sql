CREATE TABLE "OnboardingChecklist" (
  "companyId" uuid PRIMARY KEY REFERENCES "Company" (id),
  items jsonb NOT NULL
);

CREATE TABLE "Onboarding" (
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  "startedAt" timestamptz(3) NOT NULL DEFAULT now(),
  PRIMARY KEY ("companyId", "applicationId"),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id)
);

CREATE TABLE "OnboardingTask" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  title text NOT NULL,
  "ownerId" uuid NOT NULL,
  due date NOT NULL,
  done boolean NOT NULL DEFAULT false,
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Onboarding" ("companyId", "applicationId") ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "ownerId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "OnboardingTask" ("applicationId");
CREATE INDEX ON "OnboardingTask" ("ownerId", done, due);
