import fs from 'node:fs/promises';
import path from 'node:path';
import type pg from 'pg';
import type { Config } from '../config/config';
import { withConnection } from '../database/connection';
import { log } from '../logging/log';
import { keepFresh, touchedAt } from '../storage/freshness';

const ABANDONED_MS = 120_000;

const remove = (folder: string): Promise<void> =>
  fs.rm(folder, { recursive: true, force: true, maxRetries: 5 });

/** A killed backup leaves an unpacked copy of everyone's data, which no deletion request would reach. */
async function removeAbandoned(dataDir: string): Promise<void> {
  for (const name of await fs.readdir(dataDir)) {
    const folder = path.join(dataDir, name);
    if (/^workbench-\d+-\w{6}$/.test(name) && Date.now() - touchedAt(folder) > ABANDONED_MS)
      await remove(folder);
  }
}

/** Removes abandoned workbenches now, and for as long as the process lives. */
export async function sweepWorkbenches(dataDir: string): Promise<void> {
  const sweep = (): Promise<void> =>
    removeAbandoned(dataDir).catch((err: unknown) =>
      log.warn({ err }, "a backup's scratch folder was not removed"),
    );
  setInterval(sweep, ABANDONED_MS).unref();
  await sweep();
}

/** A connection and a private scratch folder, for as long as a backup or a restore takes. */
export async function withWorkbench<Result>(
  { settings }: Config,
  signal: AbortSignal,
  work: (client: pg.Client, folder: string) => Promise<Result>,
): Promise<Result> {
  await removeAbandoned(settings.DATA_DIR);
  const folder = await fs.mkdtemp(path.join(settings.DATA_DIR, `workbench-${process.pid}-`));
  const stopTouching = keepFresh(folder);
  try {
    return await withConnection(settings.DATABASE_URL, (client) => {
      signal.throwIfAborted();
      signal.addEventListener('abort', () => client.connection.stream.destroy());
      return work(client, folder);
    });
  } finally {
    stopTouching();
    await remove(folder);
  }
}
