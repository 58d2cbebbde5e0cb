import fs from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import type { Config } from '../config/config';
import { withConnection } from '../database/connection';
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
  try {
    return await withConnection(settings.DATABASE_URL, (client) => work(client, folder));
  } finally {
    await fs.rm(folder, { recursive: true, force: true });
  }
}
