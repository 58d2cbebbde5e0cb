import { spawn, spawnSync } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, describe, expect, onTestFinished, test } from 'vitest';
import { installation, start } from '../../testing/installed.js';
import { PrivateCluster } from './private-cluster';

let installed, pidFile;
beforeAll(async () => {
  installed = await installation();
  pidFile = path.join(installed.env.DATA_DIR, 'postgres/cluster/postmaster.pid');
});
afterAll(() => installed.remove());

const lockFile = () => fs.readFileSync(pidFile, 'utf8');

test("after a power cut, a program that got the database's process id neither blocks it nor is stopped", async () => {
  const cluster = new PrivateCluster(installed.env.DATA_DIR);
  await cluster.open();
  const [left, { uid, gid }] = [lockFile(), fs.statSync(pidFile)];
  await cluster.close();
  const stranger = spawn('sleep', ['300'], { uid, gid, cwd: '/' });
  onTestFinished(() => void stranger.kill());
  fs.writeFileSync(pidFile, left.replace(/\d+/, `${stranger.pid}`));
  fs.chownSync(pidFile, uid, gid);

  await cluster.open().finally(() => cluster.close());
  expect([stranger.exitCode, stranger.signalCode]).toEqual([null, null]);
}, 90_000);

const UNSHARE = ['--pid', '--ipc', '--mount-proc', '--kill-child'];

describe.skipIf(spawnSync('unshare', [...UNSHARE, 'true']).status !== 0)(
  'in containers that share DATA_DIR',
  () => {
    let server;
    const container = () =>
      installation({ DATA_DIR: installed.env.DATA_DIR }, undefined, ['unshare', ...UNSHARE]);
    beforeAll(async () => void (server = await start(await container())));
    afterAll(() => server.stop('SIGKILL'));

    test("a command is refused, and leaves the server's database alone", async () => {
      const before = lockFile();
      for (const beside of [await container(), installed])
        await expect(beside.hiring(['company', 'list'])).rejects.toThrow(/in another container/);
      expect(lockFile()).toBe(before);
    }, 90_000);

    test('a new one takes over from one that was killed', async () => {
      await server.stop('SIGKILL');
      server = await start(await container());
      expect(await server.anyone.get('/health')).toEqual({ status: 'ok' });
    }, 90_000);
  },
);
