model OfferTemplate {
  id        String  @id @default(uuid(7)) @db.Uuid
  companyId String  @db.Uuid
  /// The newest version.
  version   Int     @default(1)
  archived  Boolean @default(false)

  @@unique([companyId, id])
}

/// Never changed once written, since offers name the version that they were made from.
model OfferTemplateVersion {
  companyId                String          @db.Uuid
  templateId               String          @db.Uuid
  version                  Int
  name                     String
  title                    String
  employmentType           EmploymentType?
  bodyHtml                 String
  fields                   Json
  allowsEdits              Boolean
  requiresCountersignature Boolean
  requiresCode             Boolean
  /// The parts that differ from the version before.
  changes                  String[]        @default([])
  /// Empty for a standard letter.
  authorId                 String?         @db.Uuid
  savedAt                  DateTime        @default(now()) @db.Timestamptz(3)

  @@id([companyId, templateId, version])
}

enum Paper {
  A4
  LETTER
}

model Letterhead {
  companyId      String  @id @db.Uuid
  /// A PNG or JPEG, as a data address.
  logo           String?
  address        String
  color          String
  signatoryName  String
  signatoryTitle String
  paper          Paper
  locale         String
}
