enum OfferStatus {
  draft
  sent
  viewed
  signed
  declined
  expired
  withdrawn
}

model Offer {
  id            String      @id @default(uuid(7)) @db.Uuid
  companyId     String      @db.Uuid
  applicationId String      @db.Uuid
  status        OfferStatus @default(draft)
  /// A signed offer that was recorded as void is no longer live.
  voidedAt      DateTime?   @db.Timestamptz(3)
  application   Application @relation(fields: [companyId, applicationId], references: [companyId, id])

  @@unique([companyId, id])
}
