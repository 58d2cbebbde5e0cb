import type { Config } from '../config/config';
import { CONNECTIONS } from '../config/connections';
import { OperatorError } from '../config/operator-error';
import { column, withConnection } from '../database/connection';

/** For commands beside the server, and for the database's own administrator. */
const SPARE = 10;

/** Pools fill only under load, so too many processes would pass every check and fail on the busiest day. */
export async function requireConnections({ settings: { DATABASE_URL, PROCESSES } }: Config): Promise<void> {
  const [allowed] = await withConnection(DATABASE_URL, (client) => column(client, 'SHOW max_connections'));
  const each = CONNECTIONS.calls + CONNECTIONS.jobs;
  const most = Math.max(1, Math.floor((Number(allowed) - SPARE) / each));
  if (PROCESSES > most) {
    throw new OperatorError(
      `PROCESSES can be ${most} at most: each opens up to ${each} database connections, and PostgreSQL allows ${allowed}.`,
    );
  }
}
