enum DocumentKind {
  cv
  other
  offer_signed
}

enum ParseStatus {
  pending
  done
  failed
}

model Document {
  id            String       @id @default(uuid(7)) @db.Uuid
  companyId     String       @db.Uuid
  candidateId   String       @db.Uuid
  applicationId String?      @db.Uuid
  kind          DocumentKind
  fileName      String
  fileKey       String
  mime          String
  sizeBytes     Int
  uploadedBy    String?      @db.Uuid
  parseStatus   ParseStatus
  parseError    String?
  parsed        Json?
  text          String?
  createdAt     DateTime     @default(now()) @db.Timestamptz(3)

  @@unique([companyId, id])
  @@index([candidateId])
  @@index([applicationId])
}

model CareersSettings {
  companyId     String @id @db.Uuid
  intro         String
  /// Empty for the standard notice.
  privacyNotice String
}
