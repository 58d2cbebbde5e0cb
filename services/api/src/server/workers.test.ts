import { once } from 'node:events';
import fs from 'node:fs';
import http from 'node:http';
import path from 'node:path';
import { json } from 'node:stream/consumers';
import { setTimeout as sleep } from 'node:timers/promises';
import { afterAll, beforeAll, expect, test as anywhere } from 'vitest';
import { installation, start } from '../../testing/installed.js';
import { until } from '../../testing/product.js';
import { newDatabase } from '../../testing/server.js';
import { writeTinyGguf } from '../../testing/tiny-gguf.js';
import { isAlive } from '../postgres/processes';

// Processes are found through /proc.
const test = anywhere.skipIf(process.platform !== 'linux');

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
function childrenOf(parents, name) {
  const matches = (pid) => {
    try {
      const [status, command] = ['status', 'cmdline'].map((file) =>
        fs.readFileSync(`/proc/${pid}/${file}`, 'utf8'),
      );
      return (
        parents.includes(Number(/PPid:\s*(\d+)/.exec(status)[1])) && command.includes(`${name}.worker.js`)
      );
    } catch {
      return false;
    }
  };
  return fs.readdirSync('/proc').map(Number).filter(matches);
}
const workers = () => childrenOf([server.pid], 'server');
const models = () => childrenOf([server.pid, ...workers()], 'model');

/** Calls until every worker has logged the route. Each call has its own connection, as those are what is dealt out. */
async function askEach(method, route) {
  const replies = [];
  const isLogged = (pid) => new RegExp(`"pid":${pid},.*${route}"`).test(server.output());
  while (!workers().every(isLogged)) {
    const headers = { authorization: `Bearer ${company.admin.token}` };
    const call = http.request(`${server.origin}/api/v1${route}`, { method, headers, agent: false }).end();
    replies.push(await json((await once(call, 'response'))[0]));
    await sleep(50);
  }
  return replies;
}

test('every process answers calls, and the welcome is printed once', async () => {
  expect(workers()).toHaveLength(2);
  for (const { items } of await askEach('GET', '/stages')) expect(items).toHaveLength(6);
  expect(server.output().match(/is ready/g)).toHaveLength(1);
});

test('all processes share one copy of the embedded model', async () => {
  const replies = await askEach('POST', '/ai/model/test');
  for (const { problem } of replies) expect(problem).toBeNull();
  expect(models()).toHaveLength(1);
}, 180_000);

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
  const greedy = await installation({ PROCESSES: '10', DATABASE_URL: await newDatabase() });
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
