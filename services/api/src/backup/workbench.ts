import fs from 'node:fs/promises';
import path from 'node:path';
import pg from 'pg';
import type { Config } from '../config/config';

/** A connection and a private scratch folder, for as long as a backup or a restore takes. */
export async function withWorkbench<Result>(
  { settings }: Config,
  work: (client: pg.Client, folder: string) => Promise<Result>,
): Promise<Result> {
  const folder = await fs.mkdtemp(path.join(settings.DATA_DIR, 'backup-'));
  const client = new pg.Client(settings.DATABASE_URL);
  try {
    await client.connect();
    return await work(client, folder);
  } finally {
    await client.end();
    await fs.rm(folder, { recursive: true, force: true });
  }
}

export async function column(client: pg.Client, query: string): Promise<string[]> {
  return (await client.query<[string]>({ text: query, rowMode: 'array' })).rows.map(([value]) => value);
}
