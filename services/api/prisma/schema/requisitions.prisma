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

enum HiringReason {
  new_role
  backfill
}

enum ChangeStatus {
  pending
  approved
  rejected
  withdrawn
}

model Department {
  id              String        @id @default(uuid(7)) @db.Uuid
  companyId       String        @db.Uuid
  name            String
  budgetHeadcount Int
  approverId      String?       @db.Uuid
  requisitions    Requisition[]

  @@unique([companyId, id])
}

model Requisition {
  id                    String            @id @default(uuid(7)) @db.Uuid
  companyId             String            @db.Uuid
  departmentId          String?           @db.Uuid
  title                 String
  location              String            @default("")
  country               String?
  workplace             Workplace         @default(on_site)
  employmentType        EmploymentType    @default(full_time)
  headcount             Int               @default(1)
  filled                Int               @default(0)
  salaryMin             Decimal?          @db.Decimal(14, 2)
  salaryMax             Decimal?          @db.Decimal(14, 2)
  currency              String
  payPeriod             PayPeriod         @default(year)
  descriptionHtml       String            @default("")
  requiredSkills        String[]          @default([])
  minYears              Int               @default(0)
  educationLevel        EducationLevel    @default(none)
  reason                HiringReason      @default(new_role)
  /// The hire whose seat a backfill takes over.
  replacesApplicationId String?           @db.Uuid
  justification         String            @default("")
  requesterId           String            @db.Uuid
  recruiterId           String?           @db.Uuid
  hiringManagerId       String?           @db.Uuid
  approverId            String?           @db.Uuid
  pickedApproverId      String?           @db.Uuid
  teamIds               String[]          @default([]) @db.Uuid
  /// Whoever wrote or submitted the terms. None of them may approve.
  authorIds             String[]          @default([]) @db.Uuid
  /// Who is now asked to decide it, or its change request.
  askedIds              String[]          @default([]) @db.Uuid
  /// Everyone who was ever asked. They may read it, but not its candidates.
  readerIds             String[]          @default([]) @db.Uuid
  listed                Boolean           @default(true)
  publishPay            Boolean           @default(true)
  status                RequisitionStatus @default(draft)
  rejectReason          String?
  closeReason           String?
  closedItself          Boolean           @default(false)
  /// It closed itself, and its other applicants wait to be rejected or kept.
  unsettled             Boolean           @default(false)
  override              Json?
  overrideAskedAt       DateTime?         @db.Timestamptz(3)
  searchText            String            @default("")
  targetStartDate       DateTime?         @db.Date
  deadline              DateTime?         @db.Date
  version               Int               @default(1)
  createdAt             DateTime          @default(now()) @db.Timestamptz(3)
  editedAt              DateTime          @default(now()) @db.Timestamptz(3)
  /// When the status last changed.
  movedAt               DateTime          @default(now()) @db.Timestamptz(3)
  openedAt              DateTime?         @db.Timestamptz(3)
  closedAt              DateTime?         @db.Timestamptz(3)
  department            Department?       @relation(fields: [companyId, departmentId], references: [companyId, id], onDelete: Restrict)
  applications          Application[]

  @@unique([companyId, id])
  @@index([companyId, status, id])
}

model RequisitionChange {
  id            String       @id @default(uuid(7)) @db.Uuid
  companyId     String       @db.Uuid
  requisitionId String       @db.Uuid
  status        ChangeStatus @default(pending)
  /// The terms that would replace the approved ones.
  proposed      Json
  /// Whose budget it draws on, and for how many more seats.
  departmentId  String       @db.Uuid
  extraSeats    Int
  authorId      String       @db.Uuid
  note          String?
  override      Json?
  createdAt     DateTime     @default(now()) @db.Timestamptz(3)

  @@unique([companyId, id])
}

model RequisitionEvent {
  id            String             @id @default(uuid(7)) @db.Uuid
  companyId     String             @db.Uuid
  requisitionId String             @db.Uuid
  /// Taken under the requisition's lock, so it orders entries whatever the servers' clocks say.
  position      Int                @default(autoincrement())
  kind          String
  fromStatus    RequisitionStatus?
  toStatus      RequisitionStatus
  actorId       String?            @db.Uuid
  note          String?
  changes       Json?
  version       Int
  at            DateTime           @default(now()) @db.Timestamptz(3)

  @@index([requisitionId, position])
}

/// The terms of one submission, as an approver saw them.
model RequisitionSighting {
  companyId     String   @db.Uuid
  requisitionId String   @db.Uuid
  memberId      String   @db.Uuid
  submittedAt   DateTime @db.Timestamptz(3)
  terms         Json

  @@id([requisitionId, memberId, submittedAt])
}
