import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import copy from 'pg-copy-streams';
import { create } from 'tar';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { openFileStore } from '../storage/file-store';
import { MANIFEST_FILE, type Manifest } from './manifest';
import { column, withWorkbench } from './workbench';

const TABLES = `SELECT tablename FROM pg_tables
  WHERE schemaname = current_schema AND tablename NOT IN ('migrations', 'JobRunner', 'RateLimit') ORDER BY 1`;

// The public view of the queue leaves out the payloads.
const JOBS = `SELECT j.task_identifier AS name, p.payload, to_json(j.run_at) AS "runAt", j.max_attempts AS "maxAttempts", j.key
  FROM graphile_worker.jobs j JOIN graphile_worker._private_jobs p USING (id) WHERE j.attempts < j.max_attempts OR j.locked_at IS NOT NULL`;

async function snapshot(client: pg.Client, folder: string, secretKey: string): Promise<Manifest> {
  await client.query('BEGIN ISOLATION LEVEL REPEATABLE READ READ ONLY');
  const tables = await column(client, TABLES);
  fs.mkdirSync(path.join(folder, 'tables'));
  for (const [index, table] of tables.entries()) {
    const rows = client.query(copy.to(`COPY ${client.escapeIdentifier(table)} TO STDOUT`));
    await pipeline(rows, fs.createWriteStream(path.join(folder, 'tables', `${index}`)));
  }
  return {
    format: 1,
    secretKey,
    tables,
    migrations: await column(client, 'SELECT name FROM migrations ORDER BY id'),
    files: await column(client, 'SELECT key FROM "StoredFile" WHERE claimed'),
    jobs: (await client.query<Manifest['jobs'][number]>(JOBS)).rows,
  };
}

/** Writes one moment of the database, with its files and the key, while the server runs. */
export function backUp(config: Config, target: string): Promise<Manifest> {
  if (fs.existsSync(target)) throw new OperatorError(`${target} already exists. Choose another name.`);
  return withWorkbench(config, async (client, folder) => {
    const manifest = await snapshot(client, folder, config.settings.SECRET_KEY);
    const store = openFileStore(config.settings);
    for (const key of manifest.files) {
      const bytes = await store.read(key);
      if (!bytes)
        throw new OperatorError(`The file ${key} is missing, or was deleted just now. Run the backup again.`);
      fs.mkdirSync(path.dirname(path.join(folder, 'files', key)), { recursive: true });
      fs.writeFileSync(path.join(folder, 'files', key), bytes);
    }
    fs.writeFileSync(path.join(folder, MANIFEST_FILE), JSON.stringify(manifest));
    // Named only once it is whole.
    const archive = create({ cwd: folder, gzip: true, portable: true }, fs.readdirSync(folder));
    await pipeline(archive, fs.createWriteStream(`${target}.part`, { mode: 0o600, flush: true }));
    fs.renameSync(`${target}.part`, target);
    return manifest;
  });
}
