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

test('jobs that have failed for good are pruned, and those with a try left or under way stay', async () => {
  const ids = [];
  for (const state of [
    'attempts = 2',
    'attempts = 1',
    `attempts = 2, locked_at = now(), locked_by = 'another'`,
  ]) {
    const [{ id }] = await server.sql(
      `SELECT id FROM graphile_worker.add_job('unhandled', max_attempts => 2, run_at => now() + '1 day')`,
    );
    await server.sql(`UPDATE graphile_worker._private_jobs SET ${state} WHERE id = $1`, id);
    ids.push({ id });
  }
  await server.tick('prune-failed-jobs');
  await expect
    .poll(
      () => server.sql(`SELECT id FROM graphile_worker.jobs WHERE task_identifier = 'unhandled' ORDER BY id`),
      { timeout: 20_000 },
    )
    .toEqual(ids.slice(1));
});
