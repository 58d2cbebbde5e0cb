import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import copy from 'pg-copy-streams';
import { create } from 'tar';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { column, hasTable } from '../database/connection';
import { isOtherKeyInUse } from '../secrets/key-in-use';
import { openFileStore, type FileStore } from '../storage/file-store';
import { MANIFEST_FILE, type Manifest } from './manifest';
import { withWorkbench } from './workbench';

const ROUNDS = 10;

const TABLES = `SELECT tablename FROM pg_tables
  WHERE schemaname = current_schema AND tablename NOT IN ('migrations', 'JobRunner', 'RateLimit') ORDER BY 1`;

// The public view of the queue leaves out the payloads.
const JOBS = `SELECT j.task_identifier AS name, p.payload, to_json(j.run_at) AS "runAt", j.max_attempts AS "maxAttempts", j.key
  FROM graphile_worker.jobs j JOIN graphile_worker._private_jobs p USING (id) WHERE j.attempts < j.max_attempts OR j.locked_at IS NOT NULL`;

async function snapshot(client: pg.Client, folder: string, secretKey: string): Promise<Manifest> {
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const tables = await column(client, TABLES);
  fs.mkdirSync(path.join(folder, 'tables'), { recursive: true });
  for (const [index, table] of tables.entries()) {
    const rows = client.query(copy.to(`COPY ${client.escapeIdentifier(table)} TO STDOUT`));
    await pipeline(rows, fs.createWriteStream(path.join(folder, 'tables', `${index}`)));
  }
  const manifest: Manifest = {
    format: 1,
    secretKey,
    tables,
    migrations: await column(client, 'SELECT name FROM migrations ORDER BY id'),
    files: await column(client, 'SELECT key FROM "StoredFile" WHERE claimed'),
    jobs: (await client.query<Manifest['jobs'][number]>(JOBS)).rows,
  };
  await client.query('COMMIT');
  return manifest;
}

/** Copies the files that the folder lacks, and gives the keys of those that the store does not have. */
async function copyFiles(
  store: FileStore,
  folder: string,
  keys: string[],
  signal: AbortSignal,
): Promise<string[]> {
  const missing: string[] = [];
  for (const key of keys) {
    signal.throwIfAborted();
    const copied = path.join(folder, 'files', key);
    if (fs.existsSync(copied)) continue;
    const bytes = await store.read(key);
    fs.mkdirSync(path.dirname(copied), { recursive: true });
    if (bytes) fs.writeFileSync(copied, bytes);
    else missing.push(key);
  }
  return missing;
}

/** A file that is deleted while others are copied spoils the moment, so a later one is taken, which needs few more. */
async function gather(
  client: pg.Client,
  folder: string,
  store: FileStore,
  secretKey: string,
  signal: AbortSignal,
): Promise<Manifest> {
  for (let round = 0; round < ROUNDS; round++) {
    const manifest = await snapshot(client, folder, secretKey);
    const missing = await copyFiles(store, folder, manifest.files, signal);
    // Those that a record still claims were lost from the store. That must not cost the backup of all the rest.
    const lost = await column(client, 'SELECT key FROM "StoredFile" WHERE claimed AND key = ANY($1)', [
      missing,
    ]);
    if (lost.length === missing.length)
      return { ...manifest, lost, files: manifest.files.filter((key) => !lost.includes(key)) };
  }
  throw new OperatorError('Files kept being deleted during the backup. Run it again at a quieter time.');
}

/** Writes one moment of the database, with its files and the key, while the server runs. */
export function backUp(
  config: Config,
  target: string,
  signal: AbortSignal,
  store = openFileStore(config.settings),
): Promise<Manifest> {
  if (fs.existsSync(target)) throw new OperatorError(`${target} already exists. Choose another name.`);
  try {
    fs.accessSync(path.dirname(target), fs.constants.W_OK);
  } catch {
    throw new OperatorError(`The folder ${path.dirname(target)} is missing, or cannot be written to.`);
  }
  return withWorkbench(config, signal, async (client, folder) => {
    if (!(await hasTable(client, 'migrations')))
      throw new OperatorError(
        'There is nothing to back up. Use the same DATA_DIR and DATABASE_URL as the server.',
      );
    if (await isOtherKeyInUse(client, config))
      throw new OperatorError(
        'The server uses another SECRET_KEY, and a backup must hold that one. Give this command the same settings as the server.',
      );
    const manifest = await gather(client, folder, store, config.settings.SECRET_KEY, signal);
    fs.writeFileSync(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest));
    const entries = [MANIFEST_FILE, 'tables', ...manifest.files.map((key) => `files/${key}`)];
    const archive = create({ cwd: folder, gzip: true, portable: true }, entries);
    // Named only once it is whole.
    const part = `${target}.part`;
    try {
      await pipeline(
        archive,
        fs.createWriteStream(part, { fd: fs.openSync(part, 'w', 0o600), flush: true }),
        { signal },
      );
      fs.renameSync(part, target);
    } finally {
      fs.rmSync(part, { force: true });
    }
    return manifest;
  });
}
