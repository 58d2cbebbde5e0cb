import { AsyncLocalStorage } from 'node:async_hooks';
import pg from 'pg';
import type { Config } from '../config/config';
import { log } from '../logging/log';
import { WatchedClient } from '../postgres/watched-client';

// Prisma reads and writes instants as UTC.
pg.defaults.parseInputDatesAsUTC = true;

/** Holds the connection that was taken from a pool while it was the current one. */
export interface Loan {
  connection?: pg.PoolClient;
}

export const loans = new AsyncLocalStorage<Loan>();

type Connect = pg.Pool['connect'];

/** Prisma never gives back a connection that is lost during a transaction, so outages would use up the pool. */
function returnWhenLost(connection: pg.PoolClient): void {
  const release = connection.release.bind(connection);
  const onLost = (): void => connection.release(true);
  connection.once('end', onLost).release = (error) => {
    connection.off('end', onLost).release = () => undefined;
    release(error);
  };
}

/** Prisma keeps a transaction's connection to itself. This pool tells which one it took. */
class LendingPool extends pg.Pool {
  override connect = ((callback?: Parameters<Connect>[0]) => {
    if (callback) return super.connect(callback);
    const loan = loans.getStore();
    return super.connect().then((connection) => {
      if (loan) loan.connection ??= connection;
      returnWhenLost(connection);
      return connection;
    });
  }) as Connect;
}

export function openPool(config: Config, max: number, options: pg.PoolConfig = {}): pg.Pool {
  const pool = new LendingPool({
    connectionString: config.settings.DATABASE_URL,
    max,
    Client: WatchedClient,
    connectionTimeoutMillis: 20_000,
    idleTimeoutMillis: 300_000,
    // Compiling short queries costs more than it saves, and a server that is cut off must not keep its locks.
    options: '-c TimeZone=UTC -c jit=off -c idle_in_transaction_session_timeout=90s',
    ...options,
  });
  // An unheard error on a dropped connection would end the process.
  pool.on('error', (err) => log.warn({ err }, 'a database connection was lost'));
  pool.on('connect', (client) => client.on('error', () => undefined));
  return pool;
}
