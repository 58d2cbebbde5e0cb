import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { download, textOfPdf } from '../../testing/pdf-tools.js';
import { inDays, startServer } from '../../testing/server.js';

let server, company, admin, recruiter, manager, job;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  ({ admin, recruiter, manager } = company);
  job = await company.openRequisition({ headcount: 40 });
});
afterAll(() => server.stop());

const act = (by, { id }, action, body = {}) => by.try('POST', `/offers/${id}/${action}`, body);
const read = ({ id }, by = recruiter) => by.get(`/offers/${id}`);
const stateOf = async (token) => (await server.anyone.get(`/public/offers/${token}`)).state;
const pdfOf = async ({ id }) => download(await recruiter.get(`/offers/${id}/url`));
const draft = async (fields, person) => company.draftOffer(person ?? (await company.applicant(job)), fields);
async function sent(requisition = job) {
  const person = await company.applicant(requisition);
  return { person, ...(await company.sentOffer(person)) };
}
const newTemplate = (fields) =>
  recruiter.post('/offer-templates', {
    name: `Letter ${Math.random()}`,
    bodyHtml: '<p>Welcome aboard.</p>',
    ...fields,
  });
const BONUS = {
  key: 'bonus',
  label: 'Bonus',
  type: 'money',
  required: true,
  needsApproval: true,
  inTerms: true,
};

describe('drafts', () => {
  test('a missing value blocks sending, and is named', async () => {
    const offer = await draft({ templateId: (await newTemplate({ fields: [BONUS] })).id });
    const reply = await act(recruiter, offer, 'send');
    expect([reply.status, reply.body.message]).toEqual([409, 'Bonus has no value.']);
  });

  test('a name that no font has blocks sending until it is corrected', async () => {
    const person = await company.applicant(job, { name: 'Mei Ꮳ' });
    const offer = await draft({}, person);
    expect((await act(recruiter, offer, 'send')).body.message).toContain('Ꮳ');
    await recruiter.patch(`/candidates/${person.candidate.id}`, { name: 'Mei Tsa' });
    expect((await act(recruiter, offer, 'send', { letterSha256: offer.letterSha256 })).body.code).toBe(
      'stale',
    );
    expect((await act(recruiter, offer, 'send')).status).toBe(200);
    expect(await textOfPdf(await pdfOf(offer))).toContain('Mei Tsa');
  });

  test('a rejected applicant gets no offer, and nor does a requisition on hold', async () => {
    const person = await company.applicant(job);
    await company.move(person, 'Rejected');
    await expect(draft({}, person)).rejects.toThrow(/409.*was rejected/);
    const held = await company.openRequisition();
    const offer = await draft({}, await company.applicant(held));
    await recruiter.post(`/requisitions/${held.id}/hold`, {});
    expect((await act(recruiter, offer, 'send')).body.message).toContain('on hold');
  });

  test('pay is hidden from the rest of the hiring team, and from other companies', async () => {
    const colleague = await company.invite('hiring_manager');
    const offer = await draft(
      {},
      await company.applicant(await company.openRequisition({ teamIds: [colleague.id] })),
    );
    expect(await read(offer, manager)).toMatchObject({ salary: 66_000, actions: [] });
    for (const outsider of [colleague, (await server.newCompany()).admin]) {
      for (const path of ['', '/url', '/copy-url']) {
        expect((await outsider.try('GET', `/offers/${offer.id}${path}`)).status).toBe(404);
      }
      expect((await outsider.get('/offers')).items).toEqual([]);
    }
  });
});

describe('approval', () => {
  test("pay above the range waits for the requisition's approver, and an edit voids the approval", async () => {
    const offer = await draft({ salary: 75_000 });
    expect((await act(recruiter, offer, 'send')).body.code).toBe('approval_needed');
    await act(recruiter, offer, 'request-approval');
    expect(await read(offer, manager)).toMatchObject({ status: 'draft', actions: ['approve', 'reject'] });
    expect((await act(recruiter, offer, 'approve', { revision: 1 })).status).toBe(403);
    expect((await act(manager, offer, 'approve', { revision: 1 })).body.approval).toBe('approved');
    expect((await recruiter.patch(`/offers/${offer.id}`, { salary: 75_000 })).approval).toBe('approved');

    await recruiter.patch(`/offers/${offer.id}`, { salary: 90_000 });
    expect((await act(recruiter, offer, 'send')).status).toBe(409);
    await act(recruiter, offer, 'request-approval');
    expect((await act(manager, offer, 'approve', { revision: 1 })).body.code).toBe('stale');
    await act(admin, offer, 'approve', { revision: 2 });
    expect((await act(recruiter, offer, 'send')).body.status).toBe('sent');
  });

  test('an admin who edited an offer cannot approve it, and a refusal blocks sending', async () => {
    const offer = await draft({ bodyHtml: '<p>Other words.</p>' });
    await admin.patch(`/offers/${offer.id}`, { salary: 60_000 });
    await act(recruiter, offer, 'request-approval');
    expect((await act(admin, offer, 'approve', { revision: 2 })).status).toBe(403);
    await act(manager, offer, 'reject', { revision: 2, reason: 'Use the standard text' });
    expect((await act(recruiter, offer, 'send')).status).toBe(409);
  });

  test('a countersignature comes before sending, is printed, and falls with an edit', async () => {
    const offer = await draft({ templateId: (await newTemplate({ requiresCountersignature: true })).id });
    expect((await act(recruiter, offer, 'send')).body.code).toBe('countersignature_needed');
    expect((await act(recruiter, offer, 'countersign', { name: 'Rita' })).status).toBe(403);
    expect((await admin.get('/home')).todos.map(({ title }) => title)).toContain(
      'Countersign the offer to Mei Tan',
    );
    expect((await act(admin, offer, 'countersign', { name: 'Ada Lovelace' })).body.actions).toContain('send');
    expect(await textOfPdf(await pdfOf(offer))).toContain('Ada Lovelace');
    expect((await recruiter.patch(`/offers/${offer.id}`, { salary: 61_000 })).needsCountersignature).toBe(
      true,
    );
    expect(await textOfPdf(await pdfOf(offer))).not.toContain('Ada Lovelace');
  });
});

describe('sending', () => {
  const statuses = async (offers) =>
    (await Promise.all(offers.map((offer) => act(recruiter, offer, 'send'))))
      .map(({ status }) => status)
      .sort();

  test('of sends that race for one application, one goes out', async () => {
    const person = await company.applicant(job);
    const [first, second] = [await draft({}, person), await draft({}, person)];
    expect(await statuses([first, first, second])).toEqual([200, 409, 409]);
    await server.jobsDone();
    expect(await server.mailsTo(person.candidate.email)).toHaveLength(1);
  });

  test('of sends that race for the last seat, one goes out', async () => {
    const single = await company.openRequisition();
    const offers = [
      await draft({}, await company.applicant(single)),
      await draft({}, await company.applicant(single)),
    ];
    expect(await statuses(offers)).toEqual([200, 409]);
  });

  test('sending freezes the PDF', async () => {
    const { person, offer } = await sent();
    const before = await pdfOf(offer);
    await recruiter.patch(`/candidates/${person.candidate.id}`, { name: 'Mei Lim' });
    expect((await pdfOf(offer)).equals(before)).toBe(true);
  });

  test.each([
    ['resending', (offer) => act(recruiter, offer, 'resend')],
    ['extending', (offer) => act(recruiter, offer, 'extend', { expiresAt: inDays(9) })],
    ['reminding', () => server.hurry('remind-of-offer')],
  ])('%s goes to the corrected address, and retires the old link', async (way, write) => {
    const { person, offer, token } = await sent();
    await recruiter.patch(`/candidates/${person.candidate.id}`, { email: `${way}@example.com` });
    await write(offer);
    const next = await server.mailedLink(`${way}@example.com`, 'sign');
    expect([await stateOf(token), await stateOf(next.token)]).toEqual(['resent', 'open']);
  });

  test('resending keeps the personal message, unless it is emptied', async () => {
    const { offer } = await sent();
    const resend = async (body) => (await act(recruiter, offer, 'resend', body)).body.message;
    expect([await resend({ message: 'Hello' }), await resend({}), await resend({ message: '' })]).toEqual([
      'Hello',
      'Hello',
      null,
    ]);
  });

  test("the form is told when someone else's offer holds the last seat", async () => {
    const single = await company.openRequisition();
    const people = [(await sent(single)).person, await company.applicant(single)];
    const bases = await Promise.all(
      people.map(({ application }) => recruiter.get(`/applications/${application.id}/offer-basis`)),
    );
    expect(bases.map(({ hasSeat }) => hasSeat)).toEqual([true, false]);
  });

  test('revising makes one new version, shows what changed, and kills the old link', async () => {
    const { person, offer, token } = await sent();
    const next = await recruiter.post(`/offers/${offer.id}/revise`, { salary: 69_000 });
    expect(next).toMatchObject({ version: 2, status: 'draft', previousId: offer.id });
    expect(await stateOf(token)).toBe('replaced');
    expect((await act(recruiter, offer, 'revise')).status).toBe(409);
    await act(recruiter, next, 'send');
    const link = await server.mailedLink(person.candidate.email, 'sign', 2);
    expect((await server.anyone.get(`/public/offers/${link.token}`)).letter.changes).toMatchObject([
      { from: '€66,000 a year', to: '€69,000 a year' },
    ]);
  });

  test('what changed leaves out the fields that the letter does not print', async () => {
    const field = (key) => ({ key, label: key, type: 'text', inTerms: false });
    const { id: templateId } = await newTemplate({
      bodyHtml: '<p>You join <span data-field="team"></span>.</p>',
      fields: [field('team'), field('grade')],
    });
    const fieldValues = { team: 'Billing', grade: 'L4' };
    const { offer } = await company.sentOffer(await company.applicant(job), { templateId, fieldValues });
    const { body } = await act(recruiter, offer, 'revise', { fieldValues: { team: 'Tax', grade: 'L5' } });
    expect(body.changes).toEqual([{ label: 'team', from: 'Billing', to: 'Tax' }]);
  });

  test('a reminder adds a link, and the first still works', async () => {
    const { person, token } = await sent();
    await server.hurry('remind-of-offer');
    const reminder = await server.mailedLink(person.candidate.email, 'sign', 2);
    expect(reminder.mail.subject).toContain('expires soon');
    expect([await stateOf(token), await stateOf(reminder.token)]).toEqual(['open', 'open']);
  });

  test('expiry frees the seat, and extending needs it back', async () => {
    const single = await company.openRequisition();
    const { offer, token } = await sent(single);
    await server.db.offer.update({ where: { id: offer.id }, data: { expiresAt: new Date() } });
    expect(await stateOf(token)).toBe('expired');
    expect((await recruiter.get('/offers?status=expired')).items.map(({ id }) => id)).toEqual([offer.id]);
    const rival = await sent(single);
    expect((await act(recruiter, offer, 'extend', { expiresAt: inDays(3) })).body.code).toBe('no_seat');
    await act(recruiter, rival.offer, 'withdraw');
    await act(recruiter, offer, 'extend', { expiresAt: inDays(3) });
    expect([await stateOf(token), await stateOf(rival.token)]).toEqual(['open', 'withdrawn']);
  });

  test('a timer marks expiry and tells the sender', async () => {
    const { offer } = await sent();
    await server.db.offer.update({ where: { id: offer.id }, data: { expiresAt: new Date() } });
    await server.hurry('expire-offer');
    await server.jobsDone();
    expect((await read(offer)).events.at(-1).kind).toBe('expired');
    expect(
      await server.db.notification.count({ where: { memberId: recruiter.id, path: `/offers/${offer.id}` } }),
    ).toBe(1);
  });
});

test('rejecting an applicant or closing the requisition withdraws unsigned offers only', async () => {
  const closing = await company.openRequisition({ headcount: 3 });
  const [rejected, waiting] = [await sent(closing), await sent(closing)];
  const signed = await company.signedOffer(await company.applicant(closing));
  await company.move(rejected.person, 'Rejected');
  expect([await stateOf(rejected.token), await stateOf(waiting.token)]).toEqual(['withdrawn', 'open']);
  await recruiter.post(`/requisitions/${closing.id}/close`, { openApplications: 'keep' });
  expect([await stateOf(waiting.token), (await read(signed)).status]).toEqual(['withdrawn', 'signed']);
});

test('a merge keeps an offer and its link, and waits while both records have a live one', async () => {
  const [kept, duplicate] = [await sent(), await sent()];
  const merge = () =>
    recruiter.try('POST', `/candidates/${kept.person.candidate.id}/merge`, {
      duplicateId: duplicate.person.candidate.id,
    });
  expect((await merge()).body.code).toBe('live_offer');
  await act(recruiter, kept.offer, 'withdraw');
  expect((await merge()).status).toBe(200);
  await server.anyone.post(`/public/offers/${duplicate.token}/sign`, {
    signerName: 'Mei Tan',
    consent: true,
  });
  expect(await read(duplicate.offer)).toMatchObject({
    status: 'signed',
    candidateId: kept.person.candidate.id,
  });
});

test('erasing a candidate removes the letters, the signature, the log and the link', async () => {
  const person = await company.applicant(job, { name: 'Erin Erased' });
  const offer = await company.signedOffer(person);
  const { token } = await server.mailedLink(person.candidate.email, 'sign');
  const request = await admin.post('/deletion-requests', { candidateId: person.candidate.id });
  await admin.post(`/deletion-requests/${request.id}/complete`, {});
  await server.jobsDone();
  expect(await read(offer)).toMatchObject({ status: 'signed', signerName: null, events: [], actions: [] });
  expect(JSON.stringify(await server.db.offer.findUnique({ where: { id: offer.id } }))).not.toMatch(
    /Erin|example/,
  );
  expect(await server.db.storedFile.count({ where: { key: offer.pdfKey } })).toBe(0);
  expect((await server.anyone.try('GET', `/public/offers/${token}`)).status).toBe(404);
});
