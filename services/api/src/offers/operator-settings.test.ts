import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { simpleParser } from 'mailparser';
import { SMTPServer } from 'smtp-server';
import { expect, inject, onTestFinished, test } from 'vitest';
import { unusedPort } from '../../testing/installed.js';
import { download, hasPoppler, pdfsig } from '../../testing/pdf-tools.js';
import { startServer, until } from '../../testing/server.js';
import { Config } from '../config/config';
import { newSealKey } from './seal/own-certificate';

async function draftOn(settings) {
  const server = await startServer({ LOG_LEVEL: 'silent', ...settings });
  onTestFinished(() => server.stop());
  const company = await server.newCompany();
  const person = await company.applicant(await company.openRequisition());
  return { server, person, recruiter: company.recruiter, offer: await company.draftOffer(person) };
}

test('with the mail server down, the offer is kept, its email shows as waiting, and it goes out later', async () => {
  const { server, person, recruiter, offer } = await draftOn();
  await server.jobsDone();
  const port = await unusedPort();
  server.app.get(Config).settings.SMTP_URL = `smtp://127.0.0.1:${port}`;
  await recruiter.post(`/offers/${offer.id}/send`, { message: 'We would love to have you.' });
  await server.jobsDone();
  expect(await recruiter.get(`/offers/${offer.id}`)).toMatchObject({ status: 'sent', delivery: 'waiting' });

  const received = [];
  const smtp = new SMTPServer({
    authOptional: true,
    disabledCommands: ['STARTTLS'],
    disableReverseLookup: true,
    onData: (stream, _, done) => simpleParser(stream).then((mail) => done(null, void received.push(mail))),
  });
  await once(smtp.listen(port, '127.0.0.1'), 'listening');
  onTestFinished(() => new Promise((resolve) => smtp.close(resolve)));
  await server.hurry('send-email');
  await until('the email', async () => (await recruiter.get(`/offers/${offer.id}`)).delivery === 'sent');
  expect(received.map(({ to }) => to.value[0].address)).toEqual([person.candidate.email]);
  expect(received[0].text).toContain('We would love to have you.');
  const [, token] = /\/sign\/([\w-]+)/.exec(received[0].text);
  expect((await server.anyone.get(`/public/offers/${token}`)).state).toBe('open');
});

test('an offer withdrawn while its email waits is never emailed', async () => {
  const { server, person, recruiter, offer } = await draftOn();
  await server.jobsDone();
  server.app.get(Config).settings.SMTP_URL = `smtp://127.0.0.1:${await unusedPort()}`;
  await recruiter.post(`/offers/${offer.id}/send`);
  await recruiter.post(`/offers/${offer.id}/withdraw`, { tellCandidate: true });
  expect(await server.db.email.count({ where: { to: person.candidate.email } })).toBe(0);
});

test("the operator's certificate seals offers, and one that cannot be read stops the sender", async () => {
  const { pkcs12, password } = newSealKey('supplied.example.com');
  const file = path.join(inject('cluster').folder, 'supplied.p12');
  const { server, person, recruiter, offer } = await draftOn({
    SEAL_CERTIFICATE: file,
    SEAL_PASSWORD: password,
  });
  expect((await recruiter.try('POST', `/offers/${offer.id}/send`)).body.code).toBe('seal_unavailable');

  fs.writeFileSync(file, pkcs12, 'base64');
  await recruiter.post(`/offers/${offer.id}/send`);
  const { token } = await server.mailedLink(person.candidate.email, 'sign');
  await server.anyone.post(`/public/offers/${token}/sign`, { signerName: 'Mei Tan', consent: true });
  expect(await server.db.sealCertificate.count()).toBe(0);
  expect((await server.anyone.try('GET', '/public/seal-certificate')).text).toContain('BEGIN CERTIFICATE');
  const pdf = await download(await recruiter.get(`/offers/${offer.id}/url?file=signed`));
  if (hasPoppler) expect(pdfsig(pdf)).toMatch(/supplied\.example\.com[^]*Signature is Valid/);
});
