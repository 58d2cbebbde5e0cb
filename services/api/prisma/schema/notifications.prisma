model Notification {
  id          String    @id @default(uuid(7)) @db.Uuid
  companyId   String    @db.Uuid
  memberId    String    @db.Uuid
  /// The candidate that it names, so that erasing them finds it.
  candidateId String?   @db.Uuid
  topic       String
  title       String
  body        String
  path        String
  at          DateTime  @default(now()) @db.Timestamptz(3)
  readAt      DateTime? @db.Timestamptz(3)

  @@index([memberId, id])
  @@index([candidateId])
}
