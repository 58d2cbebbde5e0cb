import { expect, test } from 'vitest';
import { newDatabase } from '../../testing/server.js';
import { column, withConnection } from './connection';
import { migrate } from './migrate';

const applied = (url) =>
  withConnection(url, (client) => column(client, 'SELECT name FROM migrations ORDER BY id'));

test('a database that a later release has migrated is refused', async () => {
  const url = await newDatabase();
  await withConnection(url, (client) =>
    client.query(`INSERT INTO migrations (name, run_on) VALUES ('9999_later', now())`),
  );
  await expect(migrate(url)).rejects.toThrow(/later release/);
});

test('a database is not migrated under a server of an earlier release, but is as soon as that stops', async () => {
  const url = await newDatabase('template0');
  await migrate(url, '0012_deletion');
  await withConnection(url, async (server) => {
    await server.query(`INSERT INTO "JobRunner" VALUES ('earlier', now())`);
    await expect(migrate(url)).rejects.toThrow(/earlier release/);
  });
  expect(await applied(url)).toHaveLength(12);
  await migrate(url);
  expect(await applied(url)).toEqual(await applied(await newDatabase()));
});
