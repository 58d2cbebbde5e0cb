// The migrations are the database's definition; a test checks that they hold all that is declared here.
// They add what Prisma cannot say (checks, partial and GIN indexes), and the foreign keys that no query follows.

generator client {
  provider            = "prisma-client"
  output              = "../../src/generated"
  engineType          = "client"
  moduleFormat        = "esm"
  importFileExtension = ""
}

datasource db {
  provider = "postgresql"
  // Unused: the server passes its own pool. Without it, `prisma generate` tries a download.
  url      = "postgresql://localhost/unused"
}
