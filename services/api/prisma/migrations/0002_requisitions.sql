CREATE TYPE "RequisitionStatus" AS ENUM ('draft', 'pending_approval', 'approved', 'rejected', 'open', 'on_hold', 'closed');
CREATE TYPE "EmploymentType" AS ENUM ('full_time', 'part_time', 'contract');
CREATE TYPE "Workplace" AS ENUM ('on_site', 'hybrid', 'remote');
CREATE TYPE "PayPeriod" AS ENUM ('year', 'month', 'hour');
CREATE TYPE "EducationLevel" AS ENUM ('none', 'secondary', 'bachelor', 'master', 'doctorate');
CREATE TYPE "HiringReason" AS ENUM ('new_role', 'backfill');
CREATE TYPE "ChangeStatus" AS ENUM ('pending', 'approved', 'rejected', 'withdrawn');

CREATE TABLE "Department" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  name text NOT NULL,
  "budgetHeadcount" int NOT NULL CHECK ("budgetHeadcount" >= 0),
  "approverId" uuid,
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "approverId") REFERENCES "Member" ("companyId", id)
);

CREATE TABLE "Requisition" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "departmentId" uuid,
  title text NOT NULL,
  location text NOT NULL DEFAULT '',
  country text,
  workplace "Workplace" NOT NULL DEFAULT 'on_site',
  "employmentType" "EmploymentType" NOT NULL DEFAULT 'full_time',
  headcount int NOT NULL DEFAULT 1 CHECK (headcount BETWEEN 1 AND 500),
  filled int NOT NULL DEFAULT 0 CHECK (filled BETWEEN 0 AND headcount),
  "salaryMin" numeric(14, 2),
  "salaryMax" numeric(14, 2) CHECK ("salaryMin" <= "salaryMax"),
  currency text NOT NULL,
  "payPeriod" "PayPeriod" NOT NULL DEFAULT 'year',
  "descriptionHtml" text NOT NULL DEFAULT '',
  "requiredSkills" text[] NOT NULL DEFAULT '{}',
  "minYears" int NOT NULL DEFAULT 0,
  "educationLevel" "EducationLevel" NOT NULL DEFAULT 'none',
  reason "HiringReason" NOT NULL DEFAULT 'new_role',
  "replacesApplicationId" uuid,
  justification text NOT NULL DEFAULT '',
  "requesterId" uuid NOT NULL,
  "recruiterId" uuid,
  "hiringManagerId" uuid,
  "approverId" uuid,
  "teamIds" uuid[] NOT NULL DEFAULT '{}',
  "authorIds" uuid[] NOT NULL DEFAULT '{}',
  "askedIds" uuid[] NOT NULL DEFAULT '{}',
  "readerIds" uuid[] NOT NULL DEFAULT '{}',
  listed boolean NOT NULL DEFAULT true,
  "publishPay" boolean NOT NULL DEFAULT true,
  status "RequisitionStatus" NOT NULL DEFAULT 'draft',
  "rejectReason" text,
  "closeReason" text,
  "closedItself" boolean NOT NULL DEFAULT false,
  unsettled boolean NOT NULL DEFAULT false,
  override jsonb,
  "overrideAskedAt" timestamptz(3),
  "searchText" text NOT NULL DEFAULT '',
  "targetStartDate" date,
  deadline date,
  version int NOT NULL DEFAULT 1,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "editedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "movedAt" timestamptz(3) NOT NULL DEFAULT now(),
  "openedAt" timestamptz(3),
  "closedAt" timestamptz(3),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "departmentId") REFERENCES "Department" ("companyId", id),
  FOREIGN KEY ("companyId", "requesterId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "recruiterId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "hiringManagerId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "approverId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "Requisition" ("companyId", status, id);
CREATE INDEX ON "Requisition" ("departmentId", status) INCLUDE (headcount, filled);
CREATE INDEX ON "Requisition" ("replacesApplicationId") WHERE "replacesApplicationId" IS NOT NULL;

CREATE TABLE "RequisitionChange" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "requisitionId" uuid NOT NULL,
  status "ChangeStatus" NOT NULL DEFAULT 'pending',
  proposed jsonb NOT NULL,
  "departmentId" uuid NOT NULL,
  "extraSeats" int NOT NULL,
  "authorId" uuid NOT NULL,
  note text,
  override jsonb,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "requisitionId") REFERENCES "Requisition" ("companyId", id),
  FOREIGN KEY ("companyId", "departmentId") REFERENCES "Department" ("companyId", id),
  FOREIGN KEY ("companyId", "authorId") REFERENCES "Member" ("companyId", id)
);
CREATE UNIQUE INDEX ON "RequisitionChange" ("requisitionId") WHERE status = 'pending';

CREATE TABLE "RequisitionEvent" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL,
  "requisitionId" uuid NOT NULL,
  position serial,
  kind text NOT NULL,
  "fromStatus" "RequisitionStatus",
  "toStatus" "RequisitionStatus" NOT NULL,
  "actorId" uuid,
  note text,
  changes jsonb,
  version int NOT NULL,
  at timestamptz(3) NOT NULL DEFAULT now(),
  FOREIGN KEY ("companyId", "requisitionId") REFERENCES "Requisition" ("companyId", id) ON DELETE CASCADE,
  FOREIGN KEY ("companyId", "actorId") REFERENCES "Member" ("companyId", id)
);
CREATE INDEX ON "RequisitionEvent" ("requisitionId", position);

-- Entries leave only with a draft that was never submitted, by the cascade above.
CREATE FUNCTION refuse_history_rewrite() RETURNS trigger LANGUAGE plpgsql AS $$
BEGIN
  RAISE EXCEPTION 'A requisition''s history is append-only';
END $$;
CREATE TRIGGER append_only
  BEFORE DELETE OR UPDATE
  ON "RequisitionEvent" FOR EACH ROW WHEN (pg_trigger_depth() = 0) EXECUTE FUNCTION refuse_history_rewrite();

CREATE TABLE "RequisitionSighting" (
  "companyId" uuid NOT NULL,
  "requisitionId" uuid NOT NULL,
  "memberId" uuid NOT NULL,
  "submittedAt" timestamptz(3) NOT NULL,
  terms jsonb NOT NULL,
  PRIMARY KEY ("requisitionId", "memberId", "submittedAt"),
  FOREIGN KEY ("companyId", "requisitionId") REFERENCES "Requisition" ("companyId", id),
  FOREIGN KEY ("companyId", "memberId") REFERENCES "Member" ("companyId", id)
);
