import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, until } from '../../testing/server.js';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('a job that a living server was given and never heard of is freed and run', async () => {
  const [runner] = await until('the runner to report', async () => {
    const runners = await server.sql('SELECT id FROM "JobRunner"');
    return runners.length && runners;
  });
  const [{ id }] = await server.sql(
    `SELECT id FROM graphile_worker.add_job('drop-from-outbox', '{"emailIds": []}', run_at => now() + '1 day')`,
  );
  await server.sql(
    `UPDATE graphile_worker._private_jobs SET locked_by = $2, locked_at = now() - interval '1 minute', run_at = now() WHERE id = $1`,
    id,
    runner.id,
  );
  await expect
    .poll(() => server.sql('SELECT FROM graphile_worker.jobs WHERE id = $1', id), { timeout: 30_000 })
    .toEqual([]);
});
