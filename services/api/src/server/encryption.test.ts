import { once } from 'node:events';
import fs from 'node:fs';
import path from 'node:path';
import { buffer } from 'node:stream/consumers';
import tls from 'node:tls';
import { ImapFlow } from 'imapflow';
import nodemailer from 'nodemailer';
import { SMTPServer } from 'smtp-server';
import { Agent, getGlobalDispatcher, setGlobalDispatcher } from 'undici';
import { afterAll, beforeAll, describe, expect, inject, test } from 'vitest';
import { loopbackCertificate } from '../../testing/certificate.js';
import { DOVECOT, startDovecot } from '../../testing/dovecot.js';
import { installation, start, unusedPort } from '../../testing/installed.js';
import { download } from '../../testing/pdf-tools.js';
import { startProxy } from '../../testing/proxy.js';
import { newDatabase, startServer, until } from '../../testing/server.js';
import { imapOptions } from '../correspondence/mailbox.service';
import { Outbox } from '../mail/outbox';
import { smtpOptions } from '../mail/smtp';
import { STAFF_APP_DIR } from '../paths';

const folder = fs.mkdtempSync(path.join(inject('cluster').folder, 'tls-'));
const certificate = loopbackCertificate(folder);
const { cert, key } = certificate;
const undo = [];
let dovecot;

beforeAll(async () => {
  const usual = getGlobalDispatcher();
  setGlobalDispatcher(new Agent({ connect: { ca: cert } }));
  undo.push(() => setGlobalDispatcher(usual));
  dovecot = DOVECOT && (await startDovecot(certificate));
  if (dovecot) undo.push(dovecot.stop);
});
afterAll(async () => {
  for (const step of undo.reverse()) await step();
});

/** A mail server that needs a password, and keeps what it gets where the helpers look for emails. */
async function startSmtp(options) {
  const logins = [];
  const smtp = new SMTPServer({
    cert,
    key,
    disableReverseLookup: true,
    allowInsecureAuth: true,
    closeTimeout: 100,
    onAuth: ({ username, password }, { secure }, done) => {
      logins.push({ password, secure });
      done(null, { user: username });
    },
    onData: async (stream, _, done) => {
      await new Outbox(folder).keep(`${process.hrtime.bigint()}`, await buffer(stream));
      done();
    },
    ...options,
  }).on('error', () => undefined);
  await once(smtp.listen(0, '127.0.0.1'), 'listening');
  undo.push(() => smtp.close());
  return { port: smtp.server.address().port, logins };
}

/** Signs with a forged X-Forwarded-For, and gives the address that went into the offer's log. */
async function signerAddress(server, company, options) {
  const { offer, link, token } = await company.sentOffer(
    await company.applicant(await company.openRequisition()),
  );
  const signed = await fetch(`${new URL(link).origin}/api/v1/public/offers/${token}/sign`, {
    method: 'POST',
    headers: { 'content-type': 'application/json', 'x-forwarded-for': '203.0.113.9' },
    body: JSON.stringify({ signerName: 'Mei Tan', consent: true }),
    ...options,
  });
  expect(signed.status).toBe(200);
  const rows = await server.sql(
    'SELECT address FROM "OfferEvent" WHERE "offerId" = $1 ORDER BY position',
    offer.id,
  );
  return rows.findLast(({ address }) => address).address;
}

async function expectEveryPart(origin, company) {
  await company.openRequisition({ title: 'Cartographer' });
  const parts = {
    '/api/v1/health': 'ok',
    // `npm test -- api` alone does not build the staff app.
    ...(fs.existsSync(STAFF_APP_DIR) && { '/app/': 'id="root"' }),
    [`/careers/${company.slug}`]: 'Cartographer',
  };
  for (const [page, words] of Object.entries(parts)) {
    const reply = await fetch(origin + page);
    expect(await reply.text(), page).toContain(words);
    expect(reply.headers.get('strict-transport-security'), page).toBe('max-age=31536000');
  }
}

describe('with its own certificate', () => {
  let smtp, server, company;
  beforeAll(async () => {
    smtp = await startSmtp({ secure: true });
    const installed = await installation({
      DATA_DIR: folder,
      DATABASE_URL: await newDatabase(),
      TLS_CERT: certificate.certFile,
      TLS_KEY: certificate.keyFile,
      NODE_EXTRA_CA_CERTS: certificate.certFile,
      SMTP_URL: `smtps://jobs:p%40ssword@127.0.0.1:${smtp.port}`,
      MAIL_FROM: 'jobs@example.com',
      IMAP_URL: dovecot?.secureUrl ?? '',
    });
    server = await start(installed);
    undo.push(server.stop);
    company = await server.newCompany();
  }, 120_000);

  test('the API, the app and the pages are served with HSTS, and nothing in the clear', async () => {
    await expectEveryPart(server.origin, company);
    await expect(fetch(server.origin.replace('https', 'http'))).rejects.toThrow();
  });

  test('links and downloads use https, and nobody may say who a caller is', async () => {
    const offer = await company.draftOffer(await company.applicant(await company.openRequisition()));
    const file = await company.recruiter.get(`/offers/${offer.id}/url`);
    expect(file.url).toMatch(/^https:/);
    expect((await download(file)).toString()).toMatch(/^%PDF/);
    expect(await signerAddress(server, company)).toBe('127.0.0.1');
  });

  test.skipIf(!DOVECOT)('an email leaves by smtps, and its reply arrives by imaps', async () => {
    const { candidate } = await company.applicant(await company.openRequisition());
    await company.recruiter.post(`/candidates/${candidate.id}/emails`, { subject: 'Hello', body: 'Free?' });
    const { messageId } = await until('the email', async () => (await server.mailsTo(candidate.email))[0]);
    expect(smtp.logins.at(-1)).toEqual({ password: 'p@ssword', secure: true });
    await dovecot.deliver(`From: ${candidate.email}\r\nIn-Reply-To: ${messageId}\r\n\r\nOn Friday.`);
    await server.sql(`SELECT graphile_worker.add_job('read-replies')`);
    await expect
      .poll(() => company.recruiter.get(`/candidates/${candidate.id}/timeline`), { timeout: 20_000 })
      .toHaveProperty('items', expect.arrayContaining([expect.objectContaining({ body: 'On Friday.' })]));
  });

  test('a renewed certificate is served without a restart', async () => {
    const renewed = loopbackCertificate(folder);
    await until('the new certificate', () => {
      const socket = tls.connect({ host: '127.0.0.1', port: new URL(server.origin).port, ca: renewed.cert });
      return once(socket, 'secureConnect').then(
        () => socket.end(),
        () => false,
      );
    });
  });
});

test('behind a declared proxy, pages carry HSTS and a caller is who the proxy says', async () => {
  const port = await unusedPort();
  const PUBLIC_URL = `https://127.0.0.1:${port}`;
  const server = await startServer({ PUBLIC_URL, TLS_PROXY: '127.0.0.1' });
  undo.push(server.stop, (await startProxy(port, [server.origin], { cert, key })).stop);
  const company = await server.newCompany();
  await expectEveryPart(PUBLIC_URL, company);
  // Only Linux answers on all of 127/8 unasked.
  if (process.platform !== 'linux') return;
  const dispatcher = new Agent({ connect: { ca: cert }, localAddress: '127.0.0.9' });
  expect(await signerAddress(server, company, { dispatcher })).toBe('127.0.0.9');
}, 90_000);

// These take the options for a server on another machine, and point them at one of the test's own.
describe('a mail server on another machine', () => {
  const send = ({ port }, tls) =>
    nodemailer
      .createTransport({
        ...smtpOptions('smtp://jobs:secret@mail.example.com'),
        host: '127.0.0.1',
        port,
        tls,
      })
      .sendMail({ from: 'jobs@example.com', to: 'noor@example.com', text: 'Hello' });

  test('gets the SMTP password only after STARTTLS with a trusted certificate', async () => {
    const [plain, upgrading] = [await startSmtp({ disabledCommands: ['STARTTLS'] }), await startSmtp()];
    await expect(send(plain, { ca: cert })).rejects.toThrow(/STARTTLS/);
    await expect(send(upgrading)).rejects.toThrow(/self.signed/);
    await send(upgrading, { ca: cert });
    expect([...plain.logins, ...upgrading.logins]).toEqual([{ password: 'secret', secure: true }]);
  });

  test.skipIf(!DOVECOT)('is read by IMAP only after STARTTLS with a trusted certificate', async () => {
    const remote = imapOptions('imap://jobs:p%40ssword@mail.example.com');
    const client = (tls) =>
      new ImapFlow({ ...remote, host: '127.0.0.1', port: dovecot.port, tls }).on('error', () => undefined);
    const [doubting, trusting] = [client(), client({ ca: cert })];
    undo.push(() => [doubting, trusting].forEach((each) => each.close()));
    await expect(doubting.connect()).rejects.toThrow(/self.signed/);
    await trusting.connect();
    expect(trusting.secureConnection).toBe(true);
  });
});
