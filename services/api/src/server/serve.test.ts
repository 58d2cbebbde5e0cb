import fs from 'node:fs';
import path from 'node:path';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { installation, start } from '../../testing/installed.js';
import { PASSWORD, until } from '../../testing/product.js';

let installed, server;
beforeAll(async () => {
  installed = await installation();
  server = await start(installed);
});
afterAll(async () => {
  await server.stop();
  installed.remove();
});

const inData = (file) => path.join(installed.env.DATA_DIR, file);
const PID_FILE = 'postgres/cluster/postmaster.pid';
const admin = { email: 'ada@example.com', password: PASSWORD };
const login = () => server.anyone.try('POST', '/auth/login', admin);

test('an empty server prints a set-up link that works once, and keeps its secrets private', async () => {
  const [, token] = /\/app\/setup\/(\S+)/.exec(server.output());
  const details = { name: 'First Works', adminName: 'Ada', adminEmail: admin.email, password: PASSWORD };
  const setUp = async (given) =>
    (await server.anyone.try('POST', '/auth/setup', { ...details, token: given })).status;
  expect([await setUp('a-guess'), await setUp(token), await setUp(token)]).toEqual([410, 200, 410]);
  for (const file of ['secret-key', 'database-password'])
    expect(fs.statSync(inData(file)).mode & 0o077).toBe(0);
});

test('the demo has no routes outside the demo', async () => {
  expect((await server.anyone.try('POST', '/public/demo/sign-in', { role: 'admin' })).status).toBe(404);
  expect((await server.anyone.try('GET', '/public/demo/mail')).status).toBe(404);
});

test('a taken port or a bad setting gets one line', async () => {
  await expect(installed.hiring(['start'])).rejects.toMatchObject({
    stderr: expect.stringMatching(/^Port \d+ is in use.*\n$/),
  });
  const bad = await installation({ SMTP_URL: 'mail.example.com' });
  await expect(bad.hiring(['start'])).rejects.toMatchObject({
    stderr: expect.stringMatching(/^SMTP_URL must be.*\n$/),
  });
  bad.remove();
});

test('commands work beside the server: the outbox lists links, and a company can be suspended', async () => {
  const { body: session } = await login();
  await server
    .signedIn(session)
    .post('/members', { name: 'Noor', email: 'noor@example.com', role: 'recruiter' });
  const { link } = await server.mailedLink('noor@example.com', 'invite');
  expect(await installed.hiring(['outbox'])).toContain(link);
  const statusAfter = async (command) => {
    await installed.hiring(['company', command, session.company.id]);
    return (await server.signedIn(session).try('GET', '/me')).status;
  };
  expect([await statusAfter('activate'), await statusAfter('suspend')]).toEqual([200, 403]);
  expect((await login()).body.reason).toBe('company_suspended');
  expect(await statusAfter('activate')).toBe(401);
  expect((await login()).status).toBe(200);
}, 90_000);

test('it recovers from a killed database, and after being killed itself, then stops everything', async () => {
  process.kill(parseInt(fs.readFileSync(inData(PID_FILE), 'utf8')), 'SIGKILL');
  await until('the database to be started again', () => server.output().includes('starting it again'));
  await until('signing in to work', async () => (await login()).status === 200, 60);

  await server.stop('SIGKILL');
  server = await start(installed);
  expect((await login()).status).toBe(200);
  expect(await server.stop()).toBe(0);
  expect(fs.existsSync(inData(PID_FILE))).toBe(false);
}, 150_000);
