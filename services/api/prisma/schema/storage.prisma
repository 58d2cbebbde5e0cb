/// Every file in the store, for backups and for sweeping up after failed uploads.
model StoredFile {
  key       String   @id
  companyId String   @db.Uuid
  claimed   Boolean  @default(false)
  createdAt DateTime @default(now()) @db.Timestamptz(3)
}
