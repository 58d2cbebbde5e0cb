enum ApprovalKind {
  requisition
  change
  offer
}

enum ApprovalStatus {
  pending
  approved
  rejected
  cancelled
}

enum CommentKind {
  comment
  notice
}

model BudgetChange {
  id           String   @id @default(uuid(7)) @db.Uuid
  companyId    String   @db.Uuid
  departmentId String   @db.Uuid
  before       Int?
  after        Int
  note         String?
  memberId     String   @db.Uuid
  at           DateTime @default(now()) @db.Timestamptz(3)

  @@index([departmentId, id])
}

model ApprovalPolicy {
  id           String  @id @default(uuid(7)) @db.Uuid
  companyId    String  @db.Uuid
  /// Empty for the company's own.
  departmentId String? @db.Uuid
  steps        Json
}

/// One submission of a request, a change request or an offer.
model Approval {
  id            String         @id @default(uuid(7)) @db.Uuid
  companyId     String         @db.Uuid
  kind          ApprovalKind
  status        ApprovalStatus @default(pending)
  requisitionId String         @db.Uuid
  changeId      String?        @db.Uuid
  offerId       String?        @db.Uuid
  /// The candidate that its text names, so that erasing them finds it.
  candidateId   String?        @db.Uuid
  title         String
  detail        String
  path          String
  requesterId   String         @db.Uuid
  authorIds     String[]       @db.Uuid
  /// Fixed at submission, with the decisions on each.
  steps         Json
  askedIds      String[]       @db.Uuid
  everAskedIds  String[]       @db.Uuid
  askedAt       DateTime       @default(now()) @db.Timestamptz(3)
  remindedAt    DateTime       @default(now()) @db.Timestamptz(3)
  nudgedAt      DateTime?      @db.Timestamptz(3)
  decidedById   String?        @db.Uuid
  createdAt     DateTime       @default(now()) @db.Timestamptz(3)

  @@unique([companyId, id])
  @@index([requisitionId, id])
}

model ApprovalComment {
  id         String      @id @default(uuid(7)) @db.Uuid
  companyId  String      @db.Uuid
  approvalId String      @db.Uuid
  kind       CommentKind
  authorId   String?     @db.Uuid
  /// A notice names members as `{id}`, so that an erased member's name is in none.
  body       String
  at         DateTime    @default(now()) @db.Timestamptz(3)

  @@index([approvalId])
}

model Cover {
  id         String   @id @default(uuid(7)) @db.Uuid
  companyId  String   @db.Uuid
  memberId   String   @db.Uuid
  delegateId String   @db.Uuid
  firstDay   DateTime @db.Date
  lastDay    DateTime @db.Date

  @@index([companyId, lastDay])
}
