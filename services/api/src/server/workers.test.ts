import { execFileSync } from 'node:child_process';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { installation, start } from '../../testing/installed.js';
import { until } from '../../testing/product.js';
import { newDatabase } from '../../testing/server.js';
import { writeTinyGguf } from '../../testing/tiny-gguf.js';
import { isAlive } from '../postgres/postmaster';

let installed, server, company;
beforeAll(async () => {
  installed = await installation({ PROCESSES: '2', DATABASE_URL: await newDatabase(), LOG_LEVEL: 'debug' });
  installed.env.AI_MODEL = writeTinyGguf(path.join(installed.env.DATA_DIR, 'tiny.gguf'));
  server = await start(installed);
  company = await server.newCompany();
}, 120_000);
afterAll(async () => {
  await server.stop();
  installed.remove();
});

/** The ids of the processes that run a `NAME.worker.js` for one of these parents. */
const childrenOf = (parents, name) =>
  execFileSync('ps', ['-A', '-ww', '-o', 'pid=,ppid=,args='], { encoding: 'utf8' })
    .split('\n')
    .filter((line) => line.includes(`${name}.worker.js`))
    .map((line) => line.trim().split(/\s+/).map(Number))
    .flatMap(([pid, parent]) => (parents.includes(parent) ? [pid] : []));
const workers = () => childrenOf([server.pid], 'server');
const models = () => childrenOf([server.pid, ...workers()], 'model');
const together = (count, call) => Promise.all(Array.from({ length: count }, call));

test('every process answers calls, and the welcome is printed once', async () => {
  await until('each process to log a call', async () => {
    await together(8, () => company.admin.get('/stages'));
    return workers().every((pid) => new RegExp(`"pid":${pid},.*/stages`).test(server.output()));
  });
  expect(workers()).toHaveLength(2);
  expect(server.output().match(/is ready/g)).toHaveLength(1);
});

test('a process that dies is replaced, and the others answer meanwhile', async () => {
  const [victim] = workers();
  process.kill(victim, 'SIGKILL');
  await until('its end to be noticed', () => server.output().includes('starting another'));
  await until(
    'its successor',
    async () => (await company.admin.get('/stages')) && server.output().includes('took over'),
    90,
  );
  expect(workers()).toHaveLength(2);
  expect(workers()).not.toContain(victim);
}, 120_000);

test('more processes than PostgreSQL has connections for are refused in one line', async () => {
  const greedy = await installation({ PROCESSES: '10', DATABASE_URL: installed.env.DATABASE_URL });
  await expect(greedy.hiring(['start'])).rejects.toMatchObject({
    stderr: expect.stringMatching(/\nPROCESSES can be \d at most.*\n$/),
  });
  greedy.remove();
});

test('neither kill -9 nor SIGTERM of the primary leaves a process behind', async () => {
  const first = [...workers(), ...models()];
  await server.stop('SIGKILL');
  await until('the orphans to end', () => !first.some(isAlive));

  server = await start(installed);
  const second = workers();
  expect(await server.stop()).toBe(0);
  expect(second.map(isAlive)).toEqual([false, false]);
}, 120_000);
