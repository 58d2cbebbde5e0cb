model Interview {
  id            String      @id @default(uuid(7)) @db.Uuid
  companyId     String      @db.Uuid
  applicationId String      @db.Uuid
  start         DateTime    @db.Timestamptz(3)
  application   Application @relation(fields: [companyId, applicationId], references: [companyId, id])

  @@unique([companyId, id])
}
