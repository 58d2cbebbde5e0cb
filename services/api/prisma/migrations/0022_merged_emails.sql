-- An applicant may ask for deletion by the address of a record that was merged into another.
ALTER TABLE "Candidate" ADD "mergedEmails" text[] NOT NULL DEFAULT '{}';
CREATE INDEX ON "Candidate" USING gin ("mergedEmails") WHERE "mergedEmails" <> '{}';
