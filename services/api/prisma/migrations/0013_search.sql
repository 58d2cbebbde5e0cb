-- The server folds and splits all text itself, so search does not depend on the cluster's locale.

-- The words of a candidate's name, email, skills and CVs. They are kept apart from the candidate's
-- row, so that a changed score does not index a CV again.
CREATE TABLE "CandidateWords" (
  "candidateId" uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY ("companyId", "candidateId") REFERENCES "Candidate" ("companyId", id) ON DELETE CASCADE
) WITH (toast_tuple_target = 128);
-- A CV's words go out of line and uncompressed, so that the rows that the index points at lie close together.
ALTER TABLE "CandidateWords" ALTER words SET STORAGE EXTERNAL;
-- Every search reads the whole pending list, so it is kept short.
CREATE INDEX ON "CandidateWords" USING gin (words) WITH (gin_pending_list_limit = 256);

-- The words that an application's hiring manager may search, where those are fewer than the candidate's.
CREATE TABLE "ApplicationWords" (
  "applicationId" uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  words tsvector NOT NULL,
  FOREIGN KEY ("companyId", "applicationId") REFERENCES "Application" ("companyId", id) ON DELETE CASCADE
);

-- One index for each order of the list. The trailing columns let a filter pass over rows without reading them.
CREATE INDEX ON "Candidate" ("companyId", "createdAt", id, source, "educationLevel", "yearsExperience", "bestScore")
  WHERE "deletedAt" IS NULL;
CREATE INDEX ON "Candidate" ("companyId", "bestScore", id, source, "educationLevel", "yearsExperience")
  WHERE "deletedAt" IS NULL;
CREATE INDEX ON "Candidate" ("companyId") WHERE "deletedAt" IS NOT NULL;

CREATE INDEX ON "Application" ("requisitionId", "appliedAt", "candidateId");
CREATE INDEX ON "Application" ("stageId", "appliedAt", "candidateId");
CREATE INDEX ON "Application" ("companyId", "appliedAt", "candidateId", "requisitionId");
CREATE INDEX ON "Application" ("requisitionId", coalesce(score, -1), "candidateId");
CREATE INDEX ON "Application" ("companyId", coalesce(score, -1), "candidateId", "requisitionId") INCLUDE (score);
