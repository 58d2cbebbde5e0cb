import { spawn } from 'node:child_process';
import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { text } from 'node:stream/consumers';
import { afterAll, beforeAll, beforeEach, expect, test } from 'vitest';
import { gateTo } from '../../testing/gate.js';
import { installation, start } from '../../testing/installed.js';
import { newDatabase, until } from '../../testing/server.js';
import { withConnection } from '../database/connection';

let url, gate, installed;
beforeAll(async () => (gate = await gateTo((url = await newDatabase()))));
afterAll(() => gate.refuse());
beforeEach(async () => {
  await gate.reopen();
  installed = await installation({ DATABASE_URL: gate.url });
  return installed.remove;
});

const inData = (name) => path.join(installed.env.DATA_DIR, name);
const leftovers = () => fs.readdirSync(inData('')).filter((name) => /^(workbench|backup)/.test(name));

test.each([
  ['SIGINT', (backup) => backup.kill('SIGINT')],
  ['SIGTERM', (backup) => backup.kill('SIGTERM')],
  ['a lost database', () => gate.refuse()],
])('a backup that %s cuts off says so, and leaves no copy of the data', async (_, cutOff) => {
  await withConnection(url, async (client) => {
    // It comes late in a backup, which then waits with most tables copied.
    await client.query('BEGIN; LOCK "User"');
    const backup = spawn(process.execPath, [installed.cli, 'backup', inData('backup.tgz')], {
      env: installed.env,
    });
    const ended = Promise.all([once(backup, 'exit'), text(backup.stderr)]);
    const waiting = `SELECT FROM pg_locks WHERE relation = '"User"'::regclass AND NOT granted`;
    await until('the backup to wait', async () => (await client.query(waiting)).rowCount);
    expect(leftovers()).toHaveLength(1);
    cutOff(backup);
    const [[status], said] = await ended;
    expect(leftovers()).toEqual([]);
    expect([status, said]).toEqual([1, expect.stringMatching(/^.*Run it again\.\n$/)]);
  });
});

test('the server removes the copy that a killed backup left, and not that of one under way', async () => {
  for (const name of ['workbench-1-killed', 'workbench-2-living'])
    fs.mkdirSync(inData(`${name}/tables`), { recursive: true });
  fs.utimesSync(inData('workbench-1-killed'), 1, 1);
  await (await start(installed)).stop();
  expect(leftovers()).toEqual(['workbench-2-living']);
}, 90_000);
