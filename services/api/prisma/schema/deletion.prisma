enum DeletionStatus {
  open
  done
}

model DeletionRequest {
  id            String         @id @default(uuid(7)) @db.Uuid
  companyId     String         @db.Uuid
  candidateId   String?        @db.Uuid
  memberId      String?        @db.Uuid
  /// Empty where the applicant asked.
  requestedBy   String?        @db.Uuid
  status        DeletionStatus @default(open)
  at            DateTime       @default(now()) @db.Timestamptz(3)
  dueAt         DateTime       @db.Timestamptz(3)
  /// Admins have been told that it is about to complete itself.
  warned        Boolean        @default(false)
  doneAt        DateTime?      @db.Timestamptz(3)
  completedById String?        @db.Uuid

  @@index([companyId, status, id])
}

/// The emailed link by which an applicant shows that the address is theirs.
model DeletionLink {
  hash        String   @id
  companyId   String   @db.Uuid
  candidateId String   @db.Uuid
  expiresAt   DateTime @db.Timestamptz(3)

  @@index([candidateId])
}
