import { spawn } from 'node:child_process';
import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { installation } from '../../testing/installed.js';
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
