import { afterAll, beforeAll, expect, test } from 'vitest';
import { cvLines, pdfCv } from '../../testing/cv-files.js';
import { upload } from '../../testing/hiring-steps.js';
import { address, until } from '../../testing/product.js';
import { startServer } from '../../testing/server.js';

let server, company, recruiter, job, jobs;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  recruiter = company.recruiter;
  job = await company.openRequisition({ justification: 'Replacing Bob' });
  jobs = `/public/companies/${company.slug}/jobs`;
});
afterAll(() => server.stop());

function apply({ id }, fields = {}, bytes = pdfCv(cvLines()), fileName = 'cv.pdf') {
  const form = upload(bytes, fileName, {
    name: 'Mei Tan',
    email: address('mei'),
    consent: 'true',
    ...fields,
  });
  return server.anyone.try('POST', `${jobs}/${id}/apply`, form);
}
const applications = async ({ id }) => (await recruiter.get(`/applications?requisitionId=${id}`)).items;

test('an application makes a scored candidate, records consent, and tells the applicant and the team', async () => {
  const [own, email] = [await company.openRequisition(), address('mei')];
  expect((await apply(own, { email: ` ${email.toUpperCase()} ` })).status).toBe(202);
  const application = await until('a score', async () =>
    (await applications(own)).find(({ score }) => score),
  );
  expect(application).toMatchObject({ score: 58, source: 'careers_page' });
  const timeline = await recruiter.get(`/candidates/${application.candidateId}/timeline`);
  expect(timeline.items.map(({ body }) => body)).toContain(
    'Agreed to the privacy notice on the careers page.',
  );
  const mail = await until('the confirmation', async () => (await server.mailsTo(email))[0]);
  expect(mail.text).toContain(`/privacy/${company.slug}`);
  expect(JSON.stringify(await company.manager.get('/notifications'))).toContain('Mei Tan applied');
});

test('a known email gets the same answer, adds its CV and overwrites nothing', async () => {
  const { candidate } = await company.applicant(job, { name: 'Known Person', phone: '+49 30 123456' });
  const [known, unknown] = [
    await apply(job, { email: candidate.email, name: 'Someone Else', phone: '0123456789' }),
    await apply(job),
  ];
  expect([known.status, known.text]).toEqual([unknown.status, unknown.text]);
  expect(await recruiter.get(`/candidates/${candidate.id}`)).toMatchObject({
    name: 'Known Person',
    phone: '+49 30 123456',
    source: 'referral',
  });
  expect((await recruiter.get(`/candidates/${candidate.id}/documents`)).items).toHaveLength(1);
  const { items } = await recruiter.get(`/candidates/${candidate.id}/timeline`);
  expect(items.map(({ body }) => body)).toContain(
    'Applied again for Data Analyst.\nName: Someone Else\nPhone: 0123456789',
  );
});

test("a job's recruiter hears of no applicant once they are only a hiring manager", async () => {
  const former = await company.invite('recruiter');
  const own = await company.openRequisition({ recruiterId: former.id });
  await apply(own, { name: 'Ann Early' });
  await company.admin.patch(`/members/${former.id}`, { role: 'hiring_manager' });
  await apply(own, { name: 'Lou Late' });
  const { items } = await former.get('/notifications');
  expect(items.filter(({ topic }) => topic === 'applicant')).toMatchObject([{ title: 'Ann Early applied' }]);
});

test('five applications at once from one person make one application, and the eleventh is refused', async () => {
  const [own, email] = [await company.openRequisition(), address('keen')];
  const five = async () =>
    (await Promise.all([1, 2, 3, 4, 5].map(() => apply(own, { email })))).map(({ status }) => status);
  expect([...(await five()), ...(await five())]).toEqual(Array(10).fill(202));
  expect(await applications(own)).toHaveLength(1);
  expect((await apply(own, { email })).status).toBe(429);
  expect((await apply(own)).status).toBe(202);
});

test('no consent, or a file of another type, saves nothing', async () => {
  const own = await company.openRequisition();
  expect((await apply(own, { consent: 'false' })).body.fields).toEqual({
    consent: 'Agree to the privacy notice to apply.',
  });
  const refused = await apply(own, {}, Buffer.from('just text'), 'notes.pdf');
  expect([refused.status, refused.body.fields.file]).toEqual([415, expect.stringContaining('notes.pdf')]);
  expect(await applications(own)).toEqual([]);
});

test('only open, listed jobs are shown or take applications', async () => {
  const [held, closed, secret, approved] = [
    await company.openRequisition(),
    await company.openRequisition(),
    await company.openRequisition({ listed: false }),
    await company.approvedRequisition(),
  ];
  await recruiter.post(`/requisitions/${held.id}/hold`, {});
  await recruiter.post(`/requisitions/${closed.id}/close`, { openApplications: 'keep' });
  const shown = (await server.anyone.get(jobs)).items.map(({ id }) => id);
  expect(shown).toContain(job.id);
  for (const [each, statuses] of [
    [held, [410, 409]],
    [closed, [410, 409]],
    [secret, [404, 404]],
    [approved, [404, 404]],
  ]) {
    expect(shown).not.toContain(each.id);
    expect([
      (await server.anyone.try('GET', `${jobs}/${each.id}`)).status,
      (await apply(each)).status,
    ]).toEqual(statuses);
  }
});

test("a job shows no private field, and is not found under another company's address", async () => {
  const { body, text } = await server.anyone.try('GET', `${jobs}/${job.id}`);
  expect(body.pay).toEqual({ min: 58_000, max: 70_000, currency: 'EUR', period: 'year' });
  expect(text).not.toContain('Bob');
  const quiet = await company.openRequisition({ publishPay: false });
  expect((await server.anyone.get(`${jobs}/${quiet.id}`)).pay).toBeNull();
  const other = await server.newCompany();
  expect((await server.anyone.try('GET', `/public/companies/${other.slug}/jobs/${job.id}`)).status).toBe(404);
});

test("another site's script may read the jobs", async () => {
  const reply = await fetch(`${server.origin}/api/v1${jobs}`, { headers: { origin: 'https://example.com' } });
  expect(reply.headers.get('access-control-allow-origin')).toBe('*');
});

test('only an admin replaces the standard privacy notice', async () => {
  const page = () => server.anyone.get(`/public/companies/${company.slug}/careers`);
  const texts = { intro: 'Join us.', privacyNotice: 'Our own words.' };
  expect((await page()).privacyNotice).toContain('Example Works stores');
  expect((await recruiter.try('PUT', '/careers-settings', texts)).status).toBe(403);
  await company.admin.put('/careers-settings', texts);
  expect(await page()).toMatchObject(texts);
});
