enum Delivery {
  waiting
  sent
  not_set_up
  failed
}

model Email {
  id          String   @id @default(uuid(7)) @db.Uuid
  /// Empty for account emails, which belong to a person.
  companyId   String?  @db.Uuid
  /// The candidate that it is to or about, so that erasing them finds it.
  candidateId String?  @db.Uuid
  to          String
  /// Encrypted, since it holds live links; cleared once the email has left.
  content     Bytes?
  delivery    Delivery
  createdAt   DateTime @default(now()) @db.Timestamptz(3)

  @@unique([companyId, id])
  @@index([candidateId])
  @@index([to])
}
