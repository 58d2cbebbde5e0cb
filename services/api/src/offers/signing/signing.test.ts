import { createHash } from 'node:crypto';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { download, hasPoppler, pdfsig, textOfPdf } from '../../../testing/pdf-tools.js';
import { inDays, startServer, until } from '../../../testing/server.js';

let server, company, recruiter, job;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  ({ recruiter } = company);
  job = await company.openRequisition({ headcount: 40 });
});
afterAll(() => server.stop());

const SIGNATURE = { signerName: 'Mei Tan', consent: true };
const press = (token, action, body = SIGNATURE) =>
  server.anyone.try('POST', `/public/offers/${token}/${action}`, body);
const read = ({ id }) => recruiter.get(`/offers/${id}`);
const signedDocuments = async ({ candidate }) =>
  (await recruiter.get(`/candidates/${candidate.id}/documents`)).items.filter(
    ({ kind }) => kind === 'offer_signed',
  );
async function sent(fields, offerFields) {
  const person = await company.applicant(job, fields);
  return { person, ...(await company.sentOffer(person, offerFields)) };
}

describe('a signed offer', () => {
  let person, offer, token, letter, pdf;
  beforeAll(async () => {
    ({ person, offer, token } = await sent({ name: 'Łukasz Dvořák' }));
    letter = await download(await recruiter.get(`/offers/${offer.id}/url`));
    await press(token, 'view');
    await server.sql(`UPDATE "OfferEvent" SET at = '2026-11-25T10:00Z' WHERE "offerId" = $1`, offer.id);
    const drawing = [
      [
        [10, 150],
        [200, 20],
        [400, 180],
      ],
    ];
    await server.anyone.post(`/public/offers/${token}/sign`, {
      ...SIGNATURE,
      signerName: 'Łukasz 王芳',
      drawing,
    });
    offer = await read(offer);
    pdf = await download(await recruiter.get(`/documents/${(await signedDocuments(person))[0].id}/url`));
  });

  test('holds the letter, its hash, the consent, and each event with its own time and address', async () => {
    const text = await textOfPdf(pdf);
    const day = new Date(offer.signedAt).toLocaleDateString('en-GB', {
      dateStyle: 'long',
      timeZone: 'Europe/Berlin',
    });
    const hash = createHash('sha256').update(letter).digest('hex');
    for (const words of ['€66,000', hash, 'I agree to sign it electronically', '王芳', `Signed on ${day}`]) {
      expect(text).toContain(words);
    }
    expect(text).toMatch(/25 Nov 2026, 10:00:00 UTC Viewed · Łukasz Dvořák Address 127\.0\.0\.1 node/);
    expect(offer.events.at(-1)).toMatchObject({ kind: 'signed', at: offer.signedAt, address: '127.0.0.1' });
  });

  test.skipIf(!hasPoppler)('has a seal that is valid, and invalid after one changed byte', () => {
    expect(pdfsig(pdf)).toMatch(/ETSI\.CAdES\.detached[^]*Total document signed[^]*Signature is Valid/);
    const changed = Buffer.from(pdf);
    changed[changed.indexOf('stream') + 20] ^= 1;
    expect(pdfsig(changed)).toContain('Digest Mismatch');
  });

  test('is emailed as the same bytes that Documents holds', async () => {
    const mail = await until('the signed copy', async () =>
      (await server.mailsTo(person.candidate.email)).find(({ attachments }) => attachments.length),
    );
    expect(mail.attachments[0].content.equals(pdf)).toBe(true);
  });

  test('never changes, and leaves the stage alone', async () => {
    for (const action of ['withdraw', 'resend', 'extend', 'revise', 'send']) {
      const reply = await recruiter.try('POST', `/offers/${offer.id}/${action}`, { expiresAt: inDays(30) });
      expect([action, reply.status]).toEqual([action, 409]);
    }
    expect((await recruiter.try('PATCH', `/offers/${offer.id}`, { salary: 60_000 })).status).toBe(409);
    expect((await press(token, 'decline', {})).status).toBe(409);
    expect((await recruiter.get(`/applications/${offer.applicationId}`)).stageId).toBe(
      person.application.stageId,
    );
    expect((await recruiter.get('/home')).todos).toContainEqual(
      expect.objectContaining({ title: 'Offer signed by Łukasz Dvořák', path: `/offers/${offer.id}` }),
    );
  });

  test('can be voided by an admin only, and keeps its PDF', async () => {
    const body = { reason: 'The hire fell through' };
    expect((await recruiter.try('POST', `/offers/${offer.id}/void`, body)).status).toBe(403);
    expect(await company.admin.post(`/offers/${offer.id}/void`, body)).toMatchObject({ actions: ['revise'] });
    expect((await download(await recruiter.get(`/offers/${offer.id}/url?file=signed`))).equals(pdf)).toBe(
      true,
    );
    const next = await company.draftOffer(person);
    expect((await recruiter.post(`/offers/${next.id}/send`)).status).toBe('sent');
  });
});

test('opening a link changes nothing, and a view is logged once', async () => {
  const { offer, token } = await sent();
  expect(await server.anyone.get(`/public/offers/${token}`)).toMatchObject({ state: 'open' });
  await server.anyone.get(`/public/offers/${token}/pdf`);
  expect((await read(offer)).status).toBe('sent');
  await Promise.all([press(token, 'view'), press(token, 'view')]);
  expect((await read(offer)).events.map(({ kind }) => kind)).toEqual(['created', 'sent', 'viewed']);
});

test("staff get a copy that cannot sign, and never the candidate's link", async () => {
  const { person, offer, token } = await sent();
  const ticket = (await recruiter.get(`/offers/${offer.id}/copy-url`)).url.split('/').at(-1);
  const copy = await server.anyone.get(`/public/offer-copies/${ticket}`);
  expect(copy.letter.html).toContain('€66,000');
  expect((await press(ticket, 'sign')).status).toBe(404);
  const timeline = await recruiter.get(`/candidates/${person.candidate.id}/timeline`);
  expect(
    JSON.stringify([copy, timeline, await read(offer), await server.db.offerLink.findMany()]),
  ).not.toContain(token);
});

test.each([
  [{ signerName: 'Mei Tan' }, 'consent'],
  [{ consent: true, signerName: '  ' }, 'signerName'],
  [{ consent: true, signerName: 'ᏣᎳᎩ' }, 'signerName'],
  [{ ...SIGNATURE, drawing: [[[9000, 0]]] }, 'drawing.0.0.0'],
])('refuses the signature %j', async (body, field) => {
  const reply = await press((await sent()).token, 'sign', body);
  expect([reply.status, Object.keys(reply.body.fields)]).toEqual([400, [field]]);
});

test('declining keeps the reason, and the dead link shows nothing of the offer', async () => {
  const { offer, token } = await sent();
  await press(token, 'decline', { reason: 'I took another job' });
  expect((await read(offer)).events.at(-1)).toMatchObject({ kind: 'declined', note: 'I took another job' });
  expect(await server.anyone.get(`/public/offers/${token}`)).toMatchObject({
    state: 'declined',
    letter: null,
  });
  expect((await server.anyone.try('GET', `/public/offers/${token}/pdf`)).status).toBe(410);
  expect((await press(token, 'sign')).status).toBe(410);
});

test('a required code must be the newest, and dies after five wrong tries', async () => {
  await company.admin.put('/signing-settings', { requireCode: true });
  const { person, token } = await sent();
  await company.admin.put('/signing-settings', { requireCode: false });
  async function newCode(nth) {
    await press(token, 'code');
    const codes = async () =>
      (await server.mailsTo(person.candidate.email)).flatMap(
        ({ text }) => /Code: (\d{6})/.exec(text)?.[1] ?? [],
      );
    return until('a code', async () => (await codes())[nth]);
  }
  const signWith = async (code) => (await press(token, 'sign', { ...SIGNATURE, code })).status;
  expect((await server.anyone.get(`/public/offers/${token}`)).letter.requiresCode).toBe(true);
  expect(await signWith(undefined)).toBe(400);
  const first = await newCode(0);
  for (let tries = 0; tries < 5; tries++) expect(await signWith('wrong')).toBe(400);
  expect(await signWith(first)).toBe(400);
  expect(await signWith(await newCode(1))).toBe(200);
});

describe('races', () => {
  test('of two signatures, one is kept', async () => {
    const { person, offer, token } = await sent();
    const names = ['Mei Tan', 'M. Tan'];
    const replies = await Promise.all(
      names.map((signerName) => press(token, 'sign', { consent: true, signerName })),
    );
    expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
    expect((await read(offer)).signerName).toBe(names[replies.findIndex(({ status }) => status === 200)]);
    expect(await signedDocuments(person)).toHaveLength(1);
  });

  test.each([0, 60, 250])('of a signature and a withdrawal %i ms later, exactly one wins', async (delay) => {
    const { person, offer, token } = await sent();
    const signing = press(token, 'sign');
    await new Promise((resolve) => setTimeout(resolve, delay));
    const withdrawal = await recruiter.try('POST', `/offers/${offer.id}/withdraw`);
    const outcome = [(await signing).status, withdrawal.status, (await read(offer)).status];
    expect([
      [200, 409, 'signed', 1],
      [410, 200, 'withdrawn', 0],
    ]).toContainEqual([...outcome, (await signedDocuments(person)).length]);
  });

  test('an offer that expires while it is being sealed is not signed', async () => {
    const { person, offer, token } = await sent();
    let signing;
    await server.db.$transaction(async (db) => {
      await db.$queryRaw`SELECT 1 FROM "Requisition" WHERE id = ${job.id}::uuid FOR UPDATE`;
      signing = press(token, 'sign');
      const waiting = `SELECT 1 FROM pg_stat_activity WHERE wait_event_type = 'Lock' AND datname = current_database()`;
      await until('the signature to wait for the lock', async () => (await server.sql(waiting)).length);
      await db.offer.update({ where: { id: offer.id }, data: { expiresAt: new Date() } });
    });
    expect(await signing).toMatchObject({ status: 410, body: { state: 'expired' } });
    expect(await signedDocuments(person)).toEqual([]);
  });
});

test("a view from a mistyped address is not certified as the candidate's", async () => {
  const { person, offer, token } = await sent();
  const view = (link, browser) =>
    fetch(`${server.origin}/api/v1/public/offers/${link}/view`, {
      method: 'POST',
      headers: { 'user-agent': browser },
    });
  await view(token, 'StrangersBrowser');
  await recruiter.patch(`/candidates/${person.candidate.id}`, { email: 'right@example.com' });
  await recruiter.post(`/offers/${offer.id}/resend`, {});
  const next = await server.mailedLink('right@example.com', 'sign');
  await view(next.token, 'CandidatesBrowser');
  await press(next.token, 'sign');
  const [{ id }] = await signedDocuments(person);
  const text = await textOfPdf(await download(await recruiter.get(`/documents/${id}/url`)));
  expect(text.match(/(Strangers|Candidates)Browser/g)).toEqual(['CandidatesBrowser']);
});
