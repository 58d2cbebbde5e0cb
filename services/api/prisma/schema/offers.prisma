enum OfferStatus {
  draft
  sent
  viewed
  signed
  declined
  expired
  withdrawn
}

enum OfferApproval {
  none
  pending
  approved
  rejected
}

/// One version of an offer. Revising adds a row, so what was sent is never rewritten.
model Offer {
  id                String        @id @default(uuid(7)) @db.Uuid
  companyId         String        @db.Uuid
  applicationId     String        @db.Uuid
  status            OfferStatus   @default(draft)
  version           Int           @default(1)
  /// Counts the edits of a draft, so that a decision names the terms that it was made on.
  revision          Int           @default(1)
  previousId        String?       @db.Uuid
  /// A later version has taken its place.
  replaced          Boolean       @default(false)
  /// How its terms differ from those of the version before.
  changes           Json          @default("[]")
  templateId        String        @db.Uuid
  templateVersion   Int
  salary            Decimal       @db.Decimal(14, 2)
  currency          String
  payPeriod         PayPeriod
  startDate         DateTime      @db.Date
  expiresAt         DateTime      @db.Timestamptz(3)
  fieldValues       Json          @default("{}")
  /// The template's text as adjusted for this offer; empty if it was left alone.
  bodyHtml          String?
  /// Whoever wrote the terms. None of them may approve.
  authorIds         String[]      @default([]) @db.Uuid
  /// Everyone who was ever asked to approve it.
  readerIds         String[]      @default([]) @db.Uuid
  approval          OfferApproval @default(none)
  countersignerName String?
  countersignedAt   DateTime?     @db.Timestamptz(3)
  /// Empty once the candidate has been erased.
  pdfKey            String?
  letterSha256      String?
  /// A hash of all that the PDF was made from. A draft is rendered again when that changes.
  letterSource      String?
  /// The text version, what is missing or unprintable, and where the signature goes.
  letter            Json?
  senderId          String?       @db.Uuid
  sentTo            String?
  sentAt            DateTime?     @db.Timestamptz(3)
  message           String?
  requiresCode      Boolean       @default(false)
  codeHash          String?
  codeExpiresAt     DateTime?     @db.Timestamptz(3)
  codeTries         Int           @default(0)
  signedAt          DateTime?     @db.Timestamptz(3)
  signerName        String?
  signedPdfKey      String?
  signedSha256      String?
  /// A signed offer that was recorded as void is no longer live.
  voidedAt          DateTime?     @db.Timestamptz(3)
  createdAt         DateTime      @default(now()) @db.Timestamptz(3)
  application       Application   @relation(fields: [companyId, applicationId], references: [companyId, id])

  @@unique([companyId, id])
  @@index([applicationId])
  @@index([companyId, status, id])
}

model OfferEvent {
  id        String   @id @default(uuid(7)) @db.Uuid
  companyId String   @db.Uuid
  offerId   String   @db.Uuid
  /// Taken under the offer's lock, so it orders entries whatever the servers' clocks say.
  position  Int      @default(autoincrement())
  kind      String
  actorId   String?  @db.Uuid
  note      String?
  address   String?
  browser   String?
  emailId   String?  @db.Uuid
  at        DateTime @default(now()) @db.Timestamptz(3)

  @@index([offerId, position])
  @@index([emailId])
}

/// Each email has a link of its own, since only hashes are kept.
model OfferLink {
  hash      String  @id
  companyId String  @db.Uuid
  offerId   String  @db.Uuid
  /// The offer was sent again, and only the newer links work.
  retired   Boolean @default(false)

  @@index([offerId])
}

model SigningSettings {
  companyId   String  @id @db.Uuid
  requireCode Boolean
}

/// The certificate that the server made for itself, encrypted under SECRET_KEY.
model SealCertificate {
  /// Derived from SECRET_KEY, so that a new key gets a new certificate.
  name    String @id
  content Bytes
}
