model OnboardingChecklist {
  companyId String @id @db.Uuid
  items     Json
}

/// Its key is what makes onboarding start only once.
model Onboarding {
  companyId     String   @db.Uuid
  applicationId String   @db.Uuid
  startedAt     DateTime @default(now()) @db.Timestamptz(3)

  @@id([companyId, applicationId])
}

model OnboardingTask {
  id            String   @id @default(uuid(7)) @db.Uuid
  companyId     String   @db.Uuid
  applicationId String   @db.Uuid
  title         String
  ownerId       String   @db.Uuid
  due           DateTime @db.Date
  done          Boolean  @default(false)

  @@index([applicationId])
  @@index([ownerId, done, due])
}
