import assert from 'node:assert/strict';
import { until } from '../../services/api/testing/product.js';

/** Waits until every queued email has left and every CV is read. */
export async function queueEmpties(server, seconds = 90) {
  const unfinished = `SELECT id FROM "Document" WHERE "parseStatus" = 'pending' UNION SELECT id FROM "Email" WHERE content IS NOT NULL`;
  await until('queued mail and CVs', async () => (await server.sql(unfinished)).length === 0, seconds).catch(
    async (error) => {
      const jobs =
        'SELECT task_identifier, attempts, locked_at, run_at, now() FROM graphile_worker.jobs WHERE run_at < now() + $1';
      throw new Error(`${error.message}: ${JSON.stringify(await server.sql(jobs, '1 hour'))}`);
    },
  );
  const failed = `SELECT id FROM "Document" WHERE "parseStatus" = 'failed' UNION SELECT id FROM "Email" WHERE delivery = 'failed'`;
  assert.equal((await server.sql(failed)).length, 0, 'emails or CVs were given up');
}
