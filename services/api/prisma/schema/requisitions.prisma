enum RequisitionStatus {
  draft
  pending_approval
  approved
  rejected
  open
  on_hold
  closed
}

enum EmploymentType {
  full_time
  part_time
  contract
}

enum Workplace {
  on_site
  hybrid
  remote
}

enum PayPeriod {
  year
  month
  hour
}

enum EducationLevel {
  none
  secondary
  bachelor
  master
  doctorate
}

model Department {
  id              String        @id @default(uuid(7)) @db.Uuid
  companyId       String        @db.Uuid
  name            String
  budgetHeadcount Int
  requisitions    Requisition[]

  @@unique([companyId, id])
}

model Requisition {
  id              String            @id @default(uuid(7)) @db.Uuid
  companyId       String            @db.Uuid
  departmentId    String?           @db.Uuid
  title           String
  location        String            @default("")
  country         String?
  workplace       Workplace         @default(on_site)
  employmentType  EmploymentType    @default(full_time)
  headcount       Int               @default(1)
  filled          Int               @default(0)
  salaryMin       Decimal?          @db.Decimal(14, 2)
  salaryMax       Decimal?          @db.Decimal(14, 2)
  currency        String
  payPeriod       PayPeriod         @default(year)
  descriptionHtml String            @default("")
  requiredSkills  String[]          @default([])
  minYears        Int               @default(0)
  educationLevel  EducationLevel    @default(none)
  requesterId     String            @db.Uuid
  recruiterId     String?           @db.Uuid
  hiringManagerId String?           @db.Uuid
  approverId      String?           @db.Uuid
  teamIds         String[]          @default([]) @db.Uuid
  listed          Boolean           @default(true)
  publishPay      Boolean           @default(true)
  status          RequisitionStatus @default(draft)
  rejectReason    String?
  targetStartDate DateTime?         @db.Date
  deadline        DateTime?         @db.Date
  version         Int               @default(1)
  createdAt       DateTime          @default(now()) @db.Timestamptz(3)
  openedAt        DateTime?         @db.Timestamptz(3)
  closedAt        DateTime?         @db.Timestamptz(3)
  department      Department?       @relation(fields: [companyId, departmentId], references: [companyId, id], onDelete: Restrict)
  applications    Application[]

  @@unique([companyId, id])
}
