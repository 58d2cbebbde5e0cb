import fs from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { isAlive } from '../postgres/processes';

/** An interrupted backup leaves an unpacked copy of everyone's data, which no deletion request would reach. */
async function removeAbandoned(dataDir: string): Promise<void> {
  for (const name of await fs.readdir(dataDir)) {
    const pid = Number(/^workbench-(\d+)-\w{6}$/.exec(name)?.[1]);
    if (pid && !isAlive(pid)) await fs.rm(path.join(dataDir, name), { recursive: true, force: true });
  }
}

/** A connection and a private scratch folder, for as long as a backup or a restore takes. */
export async function withWorkbench<Result>(
  { settings }: Config,
  work: (client: pg.Client, folder: string) => Promise<Result>,
): Promise<Result> {
  await removeAbandoned(settings.DATA_DIR);
  const folder = await fs.mkdtemp(path.join(settings.DATA_DIR, `workbench-${process.pid}-`));
  const client = new pg.Client(settings.DATABASE_URL);
  try {
    await client.connect().catch((error: NodeJS.ErrnoException) => {
      throw new OperatorError(`The database at DATABASE_URL cannot be used: ${error.message || error.code}.`);
    });
    return await work(client, folder);
  } finally {
    await client.end();
    await fs.rm(folder, { recursive: true, force: true });
  }
}

export async function column(client: pg.Client, query: string, values?: unknown[]): Promise<string[]> {
  return (await client.query<[string]>({ text: query, values, rowMode: 'array' })).rows.map(
    ([value]) => value,
  );
}
