CREATE TYPE "InterviewStatus" AS ENUM ('scheduled', 'done', 'cancelled');

CREATE TABLE "Interview" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "applicationId" uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  "durationMin" int NOT NULL CHECK ("durationMin" > 0),
  "interviewerIds" uuid[] NOT NULL,
  location text NOT NULL,
  status "InterviewStatus" NOT NULL DEFAULT 'scheduled',
  sequence int NOT NULL DEFAULT 0,
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id)
);
CREATE INDEX ON "Interview" ("companyId", start);
CREATE INDEX ON "Interview" ("applicationId");

CREATE TABLE "Feedback" (
  "companyId" uuid NOT NULL,
  "interviewId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  rating int NOT NULL CHECK (rating BETWEEN 1 AND 5),
  text text NOT NULL,
  PRIMARY KEY ("interviewId", "memberId"),
  FOREIGN KEY ("companyId", "interviewId") REFERENCES "Interview" ("companyId", id),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);

CREATE TABLE "BusyBlock" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  start timestamptz(3) NOT NULL,
  "end" timestamptz(3) NOT NULL CHECK ("end" > start),
  synced boolean NOT NULL DEFAULT false,
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "BusyBlock" ("companyId", "end");
CREATE INDEX ON "BusyBlock" ("memberId", "end");

CREATE TABLE "Schedule" (
  "memberId" uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  address bytea,
  host text,
  "syncedAt" timestamptz(3),
  "syncError" text,
  "feedTokenHash" text UNIQUE,
  "interviewLeadMin" int DEFAULT 15,
  "remindOfTasks" boolean NOT NULL DEFAULT true,
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
