import fs from 'node:fs';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import type pg from 'pg';
import copy from 'pg-copy-streams';
import { extract } from 'tar';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { column } from '../database/connection';
import { isFromLaterRelease, migrate } from '../database/migrate';
import { openFileStore } from '../storage/file-store';
import { MANIFEST_FILE, manifestSchema, type Manifest } from './manifest';
import { finishFiles, restoreFiles } from './restore-files';
import { withWorkbench } from './workbench';

async function unpack(source: string, folder: string): Promise<Manifest> {
  try {
    await extract({ file: source, cwd: folder, strict: true, preserveOwner: false });
    return manifestSchema.parse(JSON.parse(fs.readFileSync(path.join(folder, MANIFEST_FILE), 'utf8')));
  } catch {
    throw new OperatorError(
      `${source} cannot be read as a Hiring backup. It is missing, cut short or of another kind.`,
    );
  }
}

async function loadTables(client: pg.Client, folder: string, { tables, jobs }: Manifest): Promise<void> {
  const foreignKeys = (change: string): Promise<string[]> =>
    column(
      client,
      `SELECT format('ALTER TABLE %s ${change}', conrelid::regclass, conname, pg_get_constraintdef(oid))
       FROM pg_constraint WHERE contype = 'f' AND connamespace = current_schema::regnamespace`,
    );
  // Tables refer to each other in circles, so the keys are checked once all are in.
  const addKeys = await foreignKeys('ADD CONSTRAINT %I %s');
  await client.query((await foreignKeys('DROP CONSTRAINT %I')).join(';'));
  for (const [index, name] of tables.entries()) {
    const table = client.escapeIdentifier(name);
    // A server that was started here, and never set up, has noted its own key.
    await client.query(`ALTER TABLE ${table} DISABLE TRIGGER USER; DELETE FROM ${table}`);
    await pipeline(
      fs.createReadStream(path.join(folder, 'tables', `${index}`)),
      client.query(copy.from(`COPY ${table} FROM STDIN`)),
    );
    await client.query(`ALTER TABLE ${table} ENABLE TRIGGER USER; ANALYZE ${table}`);
  }
  const resetCounters = await column(
    client,
    `SELECT format('SELECT setval(%L, max(%I)) FROM %I', counter, column_name, table_name)
     FROM information_schema.columns, pg_get_serial_sequence(format('%I.%I', table_schema, table_name), column_name) counter
     WHERE table_schema = current_schema AND counter IS NOT NULL`,
  );
  await client.query([...addKeys, ...resetCounters].join(';'));
  await client.query(
    `SELECT graphile_worker.add_job(name, payload, run_at => "runAt", max_attempts => "maxAttempts", job_key => key)
     FROM json_to_recordset($1) AS job(name text, payload json, "runAt" timestamptz, "maxAttempts" int, key text)`,
    [JSON.stringify(jobs)],
  );
}

/** Fills a database that has no company from a backup of this release or an earlier one. */
export function restore(config: Config, source: string, signal: AbortSignal): Promise<Manifest> {
  const { DATABASE_URL, DATA_DIR, SECRET_KEY, isKeyGiven } = config.settings;
  return withWorkbench(config, signal, async (client, folder) => {
    const manifest = await unpack(source, folder);
    if (isFromLaterRelease(manifest.migrations)) {
      throw new OperatorError('This backup is from a later release. Upgrade Hiring first.');
    }
    if (isKeyGiven && SECRET_KEY !== manifest.secretKey) {
      throw new OperatorError(
        'This backup was made under another SECRET_KEY. Unset it, and the one in the backup is used.',
      );
    }
    await migrate(DATABASE_URL, manifest.migrations.at(-1));
    const [isUsed] = await column(
      client,
      `SELECT 1 FROM "Company" UNION SELECT 1 FROM migrations HAVING count(*) > ${manifest.migrations.length}`,
    );
    if (isUsed)
      throw new OperatorError(
        'This database is already in use. Restore into a new DATA_DIR or an empty database.',
      );

    const store = openFileStore(config.settings);
    await restoreFiles(store, folder, manifest.files, signal);
    fs.writeFileSync(path.join(DATA_DIR, 'secret-key'), manifest.secretKey, { mode: 0o600, flush: true });
    await client.query('BEGIN');
    await loadTables(client, folder, manifest);
    await finishFiles(store);
    await client.query('COMMIT');
    await migrate(DATABASE_URL);
    return manifest;
  });
}
