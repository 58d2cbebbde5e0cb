// One hire whose calls alternate between two servers, on one PostgreSQL and one S3 store (SeaweedFS's `weed`).
import assert from 'node:assert/strict';
import fs from 'node:fs';
import path from 'node:path';
import { attach, databaseUrlIn, installation, start, unusedPort } from '../services/api/testing/installed.js';
import { startProxy } from '../services/api/testing/proxy.js';
import { startStore } from './support/seaweed.js';
import { wholeHire } from './whole-hire.js';

const undo = [];

try {
  const PORT = await unusedPort();
  const shared = {
    STORAGE_URL: await startStore((step) => undo.push(step)),
    SECRET_KEY: 'a key that both servers share, and no other',
    PUBLIC_URL: `http://127.0.0.1:${PORT}`,
  };
  const first = await installation(shared);
  undo.push(first.remove);
  const servers = [await start(first)];
  undo.push(servers[0].stop);
  // One data folder, so that the trial finds both servers' emails in one outbox.
  const { DATA_DIR } = first.env;
  servers.push(
    await start(await installation({ ...shared, DATA_DIR, DATABASE_URL: databaseUrlIn(DATA_DIR) })),
  );
  undo.push(servers[1].stop);
  const origins = servers.map(({ origin }) => origin);
  undo.push((await startProxy(PORT, origins)).stop);

  const product = attach({ ...first, env: { ...first.env, PORT } });
  await product.sql(`CREATE TABLE runs (job bigint);
    CREATE FUNCTION count_run() RETURNS trigger LANGUAGE plpgsql AS $$ BEGIN INSERT INTO runs VALUES (NEW.id); RETURN NULL; END $$;
    CREATE TRIGGER count_run AFTER UPDATE ON graphile_worker._private_jobs FOR EACH ROW
      WHEN (NEW.attempts > OLD.attempts) EXECUTE FUNCTION count_run()`);
  await wholeHire(await product.newCompany());
  const [{ runs, jobs }] = await product.sql(
    'SELECT count(*)::int AS runs, count(DISTINCT job)::int AS jobs FROM runs',
  );
  assert(jobs > 0 && runs === jobs, `${jobs} jobs ran ${runs} times`);
  assert(!fs.existsSync(path.join(DATA_DIR, 'files')), 'a file was stored on disk');
  console.log(
    `The hire alternated between two servers, with its files in S3. Each of ${jobs} jobs ran once.`,
  );
} finally {
  for (const step of undo.reverse()) await step();
}
