import fs from 'node:fs';
import { Logger, runMigrations } from 'graphile-worker';
import { runner } from 'node-pg-migrate';
import type pg from 'pg';
import { OperatorError } from '../config/operator-error';
import { MIGRATIONS_DIR } from '../paths';
import { column, hasTable, withConnection } from './connection';

const silent = (): void => undefined;

// A server's last heartbeat outlives it, but its connections do not.
const RUNNING_SERVERS = `SELECT r.id FROM "JobRunner" r JOIN pg_stat_activity a ON a.backend_start < r."seenAt"
  WHERE r."seenAt" > now() - interval '30 seconds'
    AND a.datname = current_database() AND a.usename = current_user AND a.pid <> pg_backend_pid()`;

const ownMigrations = (): string[] =>
  fs.readdirSync(MIGRATIONS_DIR).flatMap((file) => /(.+)\.sql$/.exec(file)?.[1] ?? []);

export function isFromLaterRelease(migrations: string[]): boolean {
  const own = ownMigrations();
  return migrations.some((name) => !own.includes(name));
}

async function refuseOtherRelease(client: pg.Client): Promise<void> {
  if (!(await hasTable(client, 'JobRunner'))) return;
  const applied = await column(client, 'SELECT name FROM migrations');
  if (isFromLaterRelease(applied)) {
    throw new OperatorError(
      'This database is from a later release. Upgrade Hiring, or restore a backup of this release.',
    );
  }
  if (applied.length < ownMigrations().length && (await column(client, RUNNING_SERVERS)).length > 0) {
    throw new OperatorError(
      'A server of an earlier release is using this database. Stop it before you run this release.',
    );
  }
}

/** Applies the migrations that the database lacks: all, or those up to the one named. */
export async function migrate(databaseUrl: string, upTo?: string): Promise<void> {
  await withConnection(databaseUrl, async (client) => {
    // Servers that start together take turns; the lock ends with the connection.
    await client.query(`SELECT pg_advisory_lock(hashtext('hiring migrations'))`);
    await refuseOtherRelease(client);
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
