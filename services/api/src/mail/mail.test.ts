import { afterAll, beforeAll, expect, onTestFinished, test } from 'vitest';
import { gateTo } from '../../testing/gate.js';
import { startMailServer } from '../../testing/mail-server.js';
import { PASSWORD, startServer, until } from '../../testing/server.js';
import { CompaniesService } from '../companies/companies.service';
import { Mail } from './mail';
import { smtpOptions } from './smtp';

let smtp, gate, server, admin;

beforeAll(async () => {
  smtp = await startMailServer();
  gate = await gateTo(smtp.url);
  server = await startServer({
    SMTP_URL: gate.url,
    LOG_LEVEL: 'silent',
    MAIL_FROM: 'jobs@example.com',
  });
  const account = { adminName: 'Ada', adminEmail: 'ada@example.com', password: PASSWORD };
  await server.app
    .get(CompaniesService)
    .create({ name: 'A & B', timeZone: 'UTC', currency: 'EUR', locale: 'en', ...account });
  admin = server.signedIn(
    await server.anyone.post('/auth/login', { email: account.adminEmail, password: PASSWORD }),
  );
});
afterAll(() => server.stop().then(gate.refuse).then(smtp.stop));

const invite = (email, name = 'Noor') => admin.post('/members', { name, email, role: 'recruiter' });
const deliveryOf = async ({ id }) =>
  (await admin.get('/members')).items.find((member) => member.id === id).invitationDelivery;

test('an email that is put off waits, goes out later, and keeps names as text', async () => {
  smtp.refusal = 451;
  const member = await invite('noor@example.com', '<b>Noor</b>');
  await until(
    'a failed try',
    async () => (await server.sql('SELECT 1 FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).length,
  );
  expect(await deliveryOf(member)).toBe('waiting');
  smtp.refusal = undefined;
  await server.hurry('send-email');
  await until('delivery', async () => (await deliveryOf(member)) === 'sent');
  expect(smtp.received).toHaveLength(1);
  expect(smtp.received[0].html).toContain('&lt;b&gt;Noor');
  expect(smtp.received[0].text).toMatch(/\/invite\/[\w-]{16,}/);
  expect(await server.db.email.count({ where: { content: { not: null } } })).toBe(0);
});

test('an email outwaits a mail server that is away without using up its tries, and /health says so', async () => {
  gate.refuse();
  const member = await invite('ivo@example.com');
  const waiting = `SELECT FROM graphile_worker.jobs WHERE task_identifier = 'send-email' AND attempts = 0 AND run_at > now()`;
  await until('the email to wait', async () => (await server.sql(waiting)).length);
  expect(await server.anyone.get('/health')).toEqual({ status: 'ok', unavailable: ['mail server'] });
  await gate.reopen();
  await until('delivery', async () => (await deliveryOf(member)) === 'sent');
  expect(await server.anyone.get('/health')).toEqual({ status: 'ok' });
});

test('an address that the mail server refuses for good is shown as not delivered', async () => {
  smtp.refusal = 550;
  const member = await invite('nobody@example.com');
  await expect.poll(() => deliveryOf(member), { timeout: 20_000 }).toBe('failed');
});

test('an address that no mail server could take is shown as not delivered, and is not tried for days', async () => {
  const member = await invite('.@example.com');
  await expect.poll(() => deliveryOf(member), { timeout: 20_000 }).toBe('failed');
});

test('an email that cannot be read under this SECRET_KEY is shown as not delivered after its last try', async () => {
  const { id } = await server.db.email.create({
    data: { to: 'old@example.com', content: Buffer.alloc(64), delivery: 'waiting' },
  });
  await server.sql(`SELECT graphile_worker.add_job('send-email', $1, max_attempts => 1)`, { emailId: id });
  await expect
    .poll(() => server.db.email.findUnique({ where: { id } }), { timeout: 20_000 })
    .toMatchObject({ delivery: 'failed', content: null });
});

test('a sign-in code overtakes a large mailing', async () => {
  smtp.refusal = undefined;
  const before = smtp.received.length;
  const letter = { to: { email: 'applicant@example.com' }, subject: 'News', paragraphs: [] };
  await server.db.$transaction(async (db) => {
    await server.app.get(Mail).queueAll(db, Array(40).fill(letter));
    await server.app.get(Mail).queue(db, { ...letter, subject: 'Your code', code: '123456' });
  });
  await until('every email', () => smtp.received.length === before + 41);
  expect(smtp.received.slice(before, before + 20).map(({ subject }) => subject)).toContain('Your code');
});

test('a sign-in code keeps its place in front while the mail server is away', async () => {
  gate.refuse();
  onTestFinished(gate.reopen);
  await invite('later@example.com');
  await server.anyone.post('/auth/magic-link', { email: admin.email });
  const putOff = await until('both emails to wait', async () => {
    const jobs = await server.sql(
      `SELECT DISTINCT payload->>'emailId', priority FROM graphile_worker._private_jobs
       WHERE payload->>'waitingSince' IS NOT NULL ORDER BY 1`,
    );
    return jobs.length === 2 && jobs;
  });
  expect(putOff.map(({ priority }) => priority)).toEqual([1, -1]);
});

test('a mail server on another machine must offer TLS', () => {
  expect(smtpOptions('smtp://mail.example.com')).toMatchObject({ requireTLS: true, ignoreTLS: false });
});
