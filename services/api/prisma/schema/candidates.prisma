enum StageKind {
  active
  hired
  rejected
}

enum Source {
  careers_page
  referral
  agency
  sourced
  other
}

enum TimelineType {
  note
  email_out
  email_in
  stage_change
  system
}

model Stage {
  id           String        @id @default(uuid(7)) @db.Uuid
  companyId    String        @db.Uuid
  name         String
  order        Int
  kind         StageKind
  applications Application[]

  @@unique([companyId, id])
}

model Candidate {
  id              String          @id @default(uuid(7)) @db.Uuid
  companyId       String          @db.Uuid
  name            String
  email           String
  phone           String?
  source          Source
  skills          String[]        @default([])
  yearsExperience Float?
  educationLevel  EducationLevel?
  /// The fields that staff entered. They outrank what a CV says.
  statedFacts     String[]        @default([])
  /// Keys of the skills that staff took off the record, which no CV brings back.
  removedSkills   String[]        @default([])
  /// The addresses of the records that this one was merged from.
  mergedEmails    String[]        @default([])
  /// The highest score of their applications, or -1, for the list's index.
  bestScore       Int             @default(-1)
  createdAt       DateTime        @default(now()) @db.Timestamptz(3)
  deletedAt       DateTime?       @db.Timestamptz(3)
  applications    Application[]

  @@unique([companyId, id])
  @@unique([companyId, email])
}

model Application {
  id            String      @id @default(uuid(7)) @db.Uuid
  companyId     String      @db.Uuid
  candidateId   String      @db.Uuid
  requisitionId String      @db.Uuid
  stageId       String      @db.Uuid
  source        Source
  score         Int?
  scoreBreakdown Json?
  /// The years and education that the score rests on.
  scoredOn      Json?
  matchedSkills String[]    @default([])
  appliedAt     DateTime    @default(now()) @db.Timestamptz(3)
  hiredAt       DateTime?   @db.Timestamptz(3)
  candidate     Candidate   @relation(fields: [companyId, candidateId], references: [companyId, id])
  requisition   Requisition @relation(fields: [companyId, requisitionId], references: [companyId, id])
  stage         Stage       @relation(fields: [companyId, stageId], references: [companyId, id])
  offers        Offer[]
  interviews    Interview[]

  @@unique([companyId, id])
  @@unique([candidateId, requisitionId])
}

model StageMove {
  id            String   @id @default(uuid(7)) @db.Uuid
  companyId     String   @db.Uuid
  applicationId String   @db.Uuid
  fromStageId   String?  @db.Uuid
  /// Empty once that stage has been removed.
  toStageId     String?  @db.Uuid
  memberId      String?  @db.Uuid
  at            DateTime @default(now()) @db.Timestamptz(3)

  @@index([applicationId])
}

model TimelineEntry {
  id            String       @id @default(uuid(7)) @db.Uuid
  companyId     String       @db.Uuid
  candidateId   String       @db.Uuid
  applicationId String?      @db.Uuid
  type          TimelineType
  subject       String?
  body          String
  authorId      String?      @db.Uuid
  /// The outgoing email that it records, for its delivery state and for routing replies.
  emailId       String?      @db.Uuid
  at            DateTime     @default(now()) @db.Timestamptz(3)

  @@index([candidateId, at])
  @@index([applicationId])
}
