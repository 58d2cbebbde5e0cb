enum InterviewStatus {
  scheduled
  done
  cancelled
}

model Interview {
  id             String          @id @default(uuid(7)) @db.Uuid
  companyId      String          @db.Uuid
  applicationId  String          @db.Uuid
  start          DateTime        @db.Timestamptz(3)
  durationMin    Int
  interviewerIds String[]        @db.Uuid
  location       String
  status         InterviewStatus @default(scheduled)
  /// Rises with each change, so that calendar programs replace the invitation that they hold.
  sequence       Int             @default(0)
  application    Application     @relation(fields: [companyId, applicationId], references: [companyId, id])

  @@unique([companyId, id])
  @@index([companyId, start])
  @@index([applicationId])
}

model Feedback {
  companyId   String @db.Uuid
  interviewId String @db.Uuid
  memberId    String @db.Uuid
  rating      Int
  text        String

  @@id([interviewId, memberId])
}

model BusyBlock {
  id        String   @id @default(uuid(7)) @db.Uuid
  companyId String   @db.Uuid
  memberId  String   @db.Uuid
  start     DateTime @db.Timestamptz(3)
  end       DateTime @db.Timestamptz(3)
  /// Read from the member's calendar, not added by hand.
  synced    Boolean  @default(false)

  @@index([companyId, end])
  @@index([memberId, end])
}

model Schedule {
  memberId         String    @id @db.Uuid
  companyId        String    @db.Uuid
  /// The member's ICS address, encrypted.
  address          Bytes?
  host             String?
  syncedAt         DateTime? @db.Timestamptz(3)
  syncError        String?
  feedTokenHash    String?   @unique
  interviewLeadMin Int?      @default(15)
  remindOfTasks    Boolean   @default(true)
}
