import { COMPANY, type Db } from './scope';

/** Makes the company's transactions that name the same subject take turns, where no single row can be locked. */
export async function takeTurns(db: Db, subject: string): Promise<void> {
  await db.sql`SELECT 1 FROM pg_advisory_xact_lock(hashtextextended(${COMPANY}::text || ${subject}::text, 0))`;
}
