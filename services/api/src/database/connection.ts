import pg from 'pg';
import { OperatorError } from '../config/operator-error';

/** One connection outside the pools, for the work of a start or a command. */
export async function withConnection<Result>(
  databaseUrl: string,
  work: (client: pg.Client) => Promise<Result>,
): Promise<Result> {
  const client = new pg.Client({ connectionString: databaseUrl, connectionTimeoutMillis: 10_000 });
  // Unheard, a lost connection would end the process. It fails the next statement anyway.
  client.on('error', () => undefined);
  await client.connect().catch((error: NodeJS.ErrnoException) => {
    throw new OperatorError(`The database at DATABASE_URL cannot be used: ${error.message || error.code}.`);
  });
  try {
    return await work(client);
  } finally {
    await client.end();
  }
}

export async function column(client: pg.Client, query: string, values?: unknown[]): Promise<string[]> {
  return (await client.query<[string]>({ text: query, values, rowMode: 'array' })).rows.map(
    ([value]) => value,
  );
}

export async function hasTable(client: pg.Client, name: string): Promise<boolean> {
  return Boolean((await column(client, 'SELECT to_regclass(quote_ident($1))', [name]))[0]);
}
