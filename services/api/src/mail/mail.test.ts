import { once } from 'node:events';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { PASSWORD, startServer, until } from '../../testing/server.js';
import { CompaniesService } from '../companies/companies.service';
import { smtpOptions } from './courier';

const received = [];
let refusal, server, admin;
const smtp = new SMTPServer({
  authOptional: true,
  disabledCommands: ['STARTTLS'],
  disableReverseLookup: true,
  onRcptTo: (_, __, done) => done(refusal && Object.assign(new Error('No'), { responseCode: refusal })),
  onData: (stream, _, done) => simpleParser(stream).then((mail) => received.push(mail) && done()),
});

beforeAll(async () => {
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  server = await startServer({
    SMTP_URL: `smtp://127.0.0.1:${smtp.server.address().port}`,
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
afterAll(() => server.stop().then(() => smtp.close()));

const invite = (email, name = 'Noor') => admin.post('/members', { name, email, role: 'recruiter' });
const deliveryOf = async ({ id }) =>
  (await admin.get('/members')).items.find((member) => member.id === id).invitationDelivery;

test('an email that is put off waits, goes out later, and keeps names as text', async () => {
  refusal = 451;
  const member = await invite('noor@example.com', '<b>Noor</b>');
  await until(
    'a failed try',
    async () => (await server.sql('SELECT 1 FROM graphile_worker.jobs WHERE last_error IS NOT NULL')).length,
  );
  expect(await deliveryOf(member)).toBe('waiting');
  refusal = undefined;
  await server.hurry('send-email');
  await until('delivery', async () => (await deliveryOf(member)) === 'sent');
  expect(received).toHaveLength(1);
  expect(received[0].html).toContain('&lt;b&gt;Noor');
  expect(received[0].text).toMatch(/\/invite\/[\w-]{16,}/);
  expect(await server.db.email.count({ where: { content: { not: null } } })).toBe(0);
});

test('an address that the mail server refuses for good is shown as not delivered', async () => {
  refusal = 550;
  const member = await invite('nobody@example.com');
  await expect.poll(() => deliveryOf(member), { timeout: 20_000 }).toBe('failed');
});

test('a mail server on another machine must offer TLS', () => {
  expect(smtpOptions('smtp://mail.example.com')).toMatchObject({ requireTLS: true, ignoreTLS: false });
});
