CREATE TABLE "PostingText" (
  "companyId" uuid PRIMARY KEY REFERENCES "Company",
  about text NOT NULL,
  benefits text NOT NULL,
  "equalOpportunity" text NOT NULL
);
