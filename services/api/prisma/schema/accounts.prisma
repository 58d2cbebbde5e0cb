enum CompanyStatus {
  active
  suspended
}

enum Role {
  admin
  recruiter
  hiring_manager
}

enum TokenPurpose {
  magic
  invite
  reset
}

model Company {
  id                 String        @id @default(uuid(7)) @db.Uuid
  name               String
  slug               String        @unique
  status             CompanyStatus @default(active)
  timeZone           String
  currency           String
  locale             String
  planYearStartMonth Int           @default(1)
  createdAt          DateTime      @default(now()) @db.Timestamptz(3)
  members            Member[]
}

model User {
  id           String         @id @default(uuid(7)) @db.Uuid
  email        String         @unique
  passwordHash String?
  members      Member[]
  sessions     Session[]
  tokens       AccountToken[]
}

model Member {
  id                String    @id @default(uuid(7)) @db.Uuid
  companyId         String    @db.Uuid
  /// Empty once the member has been erased.
  userId            String?   @db.Uuid
  name              String
  email             String
  role              Role
  active            Boolean   @default(true)
  /// False if the account's password was chosen through another company's invitation, after this one's was sent.
  trustsPassword    Boolean   @default(true)
  timeZone          String?
  locale            String?
  notifications     Json      @default("{}")
  invitationEmailId String?   @db.Uuid
  joinedAt          DateTime? @db.Timestamptz(3)
  lastUsedAt        DateTime? @db.Timestamptz(3)
  company           Company   @relation(fields: [companyId], references: [id])
  user              User?     @relation(fields: [userId], references: [id])

  @@unique([companyId, id])
  @@unique([userId, companyId])
}

model Session {
  id        String   @id @default(uuid()) @db.Uuid
  userId    String   @db.Uuid
  memberId  String   @db.Uuid
  /// Its holder has shown a right to this membership, and not to the whole account.
  confined  Boolean  @default(false)
  expiresAt DateTime @db.Timestamptz(3)
  user      User     @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}

model AccountToken {
  hash      String       @id
  purpose   TokenPurpose
  userId    String       @db.Uuid
  /// The membership that an invitation opens.
  memberId  String?      @db.Uuid
  codeHash  String?
  codeTries Int          @default(0)
  expiresAt DateTime     @db.Timestamptz(3)
  user      User         @relation(fields: [userId], references: [id], onDelete: Cascade)

  @@index([userId])
}
