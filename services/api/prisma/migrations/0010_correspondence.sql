CREATE TABLE "Questionnaire" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  title text NOT NULL,
  questions jsonb NOT NULL,
  UNIQUE ("companyId", id)
);

CREATE TABLE "QuestionnaireSend" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "questionnaireId" uuid,
  "candidateId" uuid NOT NULL,
  "applicationId" uuid,
  "senderId" uuid NOT NULL,
  "emailId" uuid,
  "tokenHash" text NOT NULL UNIQUE,
  title text NOT NULL,
  questions jsonb NOT NULL,
  answers jsonb NOT NULL DEFAULT '[]',
  "sentAt" timestamptz(3) NOT NULL DEFAULT now(),
  "expiresAt" timestamptz(3) NOT NULL,
  "answeredAt" timestamptz(3),
  FOREIGN KEY ("companyId", "questionnaireId") REFERENCES "Questionnaire" ("companyId", id)
    ON DELETE SET NULL ("questionnaireId"),
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id),
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id),
  FOREIGN KEY ("companyId", "senderId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "emailId") REFERENCES "Email" ("companyId", id) ON DELETE SET NULL ("emailId")
);
CREATE INDEX ON "QuestionnaireSend" ("candidateId");

CREATE TABLE "FiledReply" (
  digest text PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company"
);

CREATE TABLE "MailboxMark" (
  mailbox text PRIMARY KEY,
  "lastUid" bigint NOT NULL
);

-- Replies find their candidate through the email that they answer.
CREATE INDEX ON "TimelineEntry" ("emailId") WHERE "emailId" IS NOT NULL;
