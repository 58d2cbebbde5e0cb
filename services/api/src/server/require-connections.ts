import pg from 'pg';
import type { Config } from '../config/config';
import { CONNECTIONS } from '../config/connections';
import { OperatorError } from '../config/operator-error';

/** For commands beside the server, and for the database's own administrator. */
const SPARE = 10;

/** Pools fill only under load, so too many processes would pass every check and fail on the busiest day. */
export async function requireConnections({ settings: { DATABASE_URL, PROCESSES } }: Config): Promise<void> {
  const client = new pg.Client(DATABASE_URL);
  await client.connect();
  const { rows } = await client
    .query<{ max_connections: string }>('SHOW max_connections')
    .finally(() => client.end());
  const allowed = Number(rows[0]?.max_connections);
  const each = CONNECTIONS.calls + CONNECTIONS.jobs;
  const most = Math.max(1, Math.floor((allowed - SPARE) / each));
  if (PROCESSES > most) {
    throw new OperatorError(
      `PROCESSES can be ${most} at most: each opens up to ${each} database connections, and PostgreSQL allows ${allowed}.`,
    );
  }
}
