import { randomUUID } from 'node:crypto';
import { gzipSync } from 'node:zlib';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';
import { Database } from '../database/database';
import { isOutage } from '../database/errors';
import { COMPANY } from '../database/scope';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const JSON_TYPE = { 'content-type': 'application/json' };

test.each([
  ['not labelled as JSON', { 'content-type': 'text/plain' }, '{}', 415, /JSON/],
  ['cut short', JSON_TYPE, '{"email":', 400, /could not be read/],
  [
    'too large once unpacked',
    { ...JSON_TYPE, 'content-encoding': 'gzip' },
    gzipSync('{}'.padEnd(2 ** 21)),
    413,
    /1 MB/,
  ],
])('a body that is %s is refused with the cause', async (_, headers, body, status, words) => {
  const reply = await fetch(`${server.origin}/api/v1/auth/magic-link`, { method: 'POST', headers, body });
  expect([reply.status, (await reply.json()).message]).toEqual([status, expect.stringMatching(words)]);
});

test('a cursor with a date that the database cannot hold is refused', async () => {
  const { admin, id } = await server.newCompany();
  const cursor = Buffer.from(JSON.stringify(['0000-01-01T00:00:00Z', id, id])).toString('base64url');
  expect((await admin.try('GET', `/applications?cursor=${cursor}`)).status).toBe(400);
});

test('transactions that lose their connections fail as an outage, and leave the pool its places', async () => {
  const database = server.app.get(Database);
  const cutOff = () =>
    database.transaction({ companyId: randomUUID() }, async (db) => {
      await db.sql`SELECT pg_terminate_backend(pg_backend_pid()), ${COMPANY}::uuid`;
    });
  for (let count = 0; count < 3; count++) expect(await cutOff().catch(isOutage)).toBe(true);
  await expect.poll(() => database.pool.totalCount - database.pool.idleCount, { timeout: 20_000 }).toBe(0);
});
