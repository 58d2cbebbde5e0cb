import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import { MIGRATIONS_DIR } from '../paths';
import { withConnection } from './connection';

const silent = (): void => undefined;

/** Applies the migrations that the database lacks: all, or those up to the one named. */
export async function migrate(databaseUrl: string, upTo?: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // Servers that start together take turns; the lock ends with the connection.
    await client.query(`SELECT pg_advisory_lock(hashtext('hiring migrations'))`);
    await runner({
      dbClient: client,
      dir: MIGRATIONS_DIR,
      migrationsTable: 'migrations',
      direction: 'up',
      ...(upTo && { timestamp: true, count: parseInt(upTo, 10) }),
      singleTransaction: true,
      noLock: true,
      logger: { info: silent, warn: silent, error: silent },
    });
    await runMigrations({ connectionString: databaseUrl, logger: new Logger(() => silent) });
  });
}
