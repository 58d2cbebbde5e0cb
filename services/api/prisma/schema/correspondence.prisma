model Questionnaire {
  id        String @id @default(uuid(7)) @db.Uuid
  companyId String @db.Uuid
  title     String
  questions Json

  @@unique([companyId, id])
}

/// Holds its own copy of the title and questions, so later edits leave it unchanged.
model QuestionnaireSend {
  id              String    @id @default(uuid(7)) @db.Uuid
  companyId       String    @db.Uuid
  questionnaireId String?   @db.Uuid
  candidateId     String    @db.Uuid
  applicationId   String?   @db.Uuid
  senderId        String    @db.Uuid
  emailId         String?   @db.Uuid
  tokenHash       String    @unique
  title           String
  questions       Json
  answers         Json      @default("[]")
  sentAt          DateTime  @default(now()) @db.Timestamptz(3)
  expiresAt       DateTime  @db.Timestamptz(3)
  answeredAt      DateTime? @db.Timestamptz(3)

  @@index([candidateId])
}

/// A keyed hash of each reply that has been filed, so that none is filed twice.
model FiledReply {
  digest    String @id
  companyId String @db.Uuid
}

/// How far a mailbox has been read.
model MailboxMark {
  mailbox String @id
  lastUid BigInt
}
