CREATE TYPE "RequisitionStatus" AS ENUM ('draft', 'pending_approval', 'approved', 'rejected', 'open', 'on_hold', 'closed');
CREATE TYPE "EmploymentType" AS ENUM ('full_time', 'part_time', 'contract');
CREATE TYPE "Workplace" AS ENUM ('on_site', 'hybrid', 'remote');
CREATE TYPE "PayPeriod" AS ENUM ('year', 'month', 'hour');
CREATE TYPE "EducationLevel" AS ENUM ('none', 'secondary', 'bachelor', 'master', 'doctorate');

CREATE TABLE "Department" (
  id uuid PRIMARY KEY,
  "companyId" uuid NOT NULL REFERENCES "Company",
  name text NOT NULL,
  "budgetHeadcount" int NOT NULL CHECK ("budgetHeadcount" >= 0),
  UNIQUE ("companyId", id)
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
  "requesterId" uuid NOT NULL,
  "recruiterId" uuid,
  "hiringManagerId" uuid,
  "approverId" uuid,
  "teamIds" uuid[] NOT NULL DEFAULT '{}',
  listed boolean NOT NULL DEFAULT true,
  "publishPay" boolean NOT NULL DEFAULT true,
  status "RequisitionStatus" NOT NULL DEFAULT 'draft',
  "rejectReason" text,
  "targetStartDate" date,
  deadline date,
  version int NOT NULL DEFAULT 1,
  "createdAt" timestamptz(3) NOT NULL DEFAULT now(),
  "openedAt" timestamptz(3),
  "closedAt" timestamptz(3),
  UNIQUE ("companyId", id),
  FOREIGN KEY ("companyId", "departmentId") REFERENCES "Department" ("companyId", id),
  FOREIGN KEY ("companyId", "requesterId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "recruiterId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "hiringManagerId") REFERENCES "Member" ("companyId", id),
  FOREIGN KEY ("companyId", "approverId") REFERENCES "Member" ("companyId", id)
);
