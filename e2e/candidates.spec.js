import { cvLines, docxCv } from '../services/api/testing/cv-files.js';
import { address, button, choose, expect, field, test, text, until } from './support/test.js';

const tab = (page, name) => page.getByRole('tab', { name, exact: true });
const dialog = (page) => page.getByRole('dialog').last();

async function chooseCv(page, label, cv) {
  const chooser = page.waitForEvent('filechooser');
  await button(page, label).click();
  const mimeType = 'application/vnd.openxmlformats-officedocument.wordprocessingml.document';
  await (await chooser).setFiles({ name: 'cv.docx', mimeType, buffer: await docxCv(cvLines(cv)) });
}

test('acceptance 6: a CV with SQL, two years and a degree scores 58', async ({ page, company, open }) => {
  const { candidate } = await company.applicant(await company.openRequisition());
  await open(company.recruiter, `/candidates/${candidate.id}`);
  await expect(text(page, 'No score yet')).toBeVisible();
  await tab(page, 'Documents').click();
  await chooseCv(page, 'Upload CV');
  await expect(text(page, 'cv.docx')).toBeVisible();
  await tab(page, 'Overview').click();

  await expect(page.getByRole('img', { name: 'Score 58 of 100' })).toBeVisible({ timeout: 20_000 });
  for (const part of ['30 of 60', '12.5 of 25', '15 of 15', 'Python: not found'])
    await expect(text(page, part)).toBeVisible();

  await button(page, 'Correct the facts').click();
  await field(page, 'Experience').fill('4');
  await button(page, 'Save').click();
  await expect(page.getByRole('img', { name: 'Score 70 of 100' })).toBeVisible();
});

test('acceptance 7: a hire goes on the timeline, fills a seat and gives a time-to-hire', async ({
  page,
  product,
  company,
  open,
}) => {
  const job = await company.openRequisition({ headcount: 2 });
  const person = await company.applicant(job);
  await company.move(person, 'Interview');
  await product.sql(
    `UPDATE "Application" SET "appliedAt" = now() - interval '12 days' WHERE id = $1`,
    person.application.id,
  );

  await open(company.recruiter, `/candidates/${person.candidate.id}?tab=timeline`);
  await button(page, 'Move stage').click();
  await button(dialog(page), 'Hired').click();
  await button(page, 'Move to Hired').click();
  await expect(text(page, 'Moved from Interview to Hired.')).toBeVisible();

  await open(company.recruiter, '/requisitions');
  await expect(text(page, '1 of 2 filled')).toBeVisible();
  await open(company.recruiter, '/analytics');
  await expect(text(page, '12 days')).toBeVisible();
});

test('acceptance 10: filtering by Python and three years lists only those who match', async ({
  page,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  await company.applicant(job, { name: 'Ana Both', skills: ['Python', 'SQL'], yearsExperience: 3 });
  await company.applicant(job, { name: 'Ben Junior', skills: ['Python'], yearsExperience: 1 });
  await company.applicant(job, { name: 'Cy Java', skills: ['Java'], yearsExperience: 8 });
  await open(company.recruiter, '/candidates');
  await expect(text(page, 'Cy Java')).toBeVisible();

  await button(page, 'Filters').click();
  await field(page, 'Skills').fill('pyth');
  await button(dialog(page), 'Python').click();
  await field(page, 'Minimum experience').fill('3');
  await button(page, 'Show candidates').click();
  await expect(text(page, 'Cy Java')).toBeHidden();
  await expect(text(page, 'Ben Junior')).toBeHidden();
  await expect(text(page, 'Ana Both')).toBeVisible();

  await button(page, '3+ years').click();
  await expect(text(page, 'Ben Junior')).toBeVisible();
});

test('acceptance 11: offline, cached candidates show and notes wait, through a restart', async ({
  page,
  context,
  company,
  open,
}) => {
  const { candidate } = await company.applicant(await company.openRequisition());
  async function addNote(words) {
    await button(page, 'Add note').click();
    await field(page, 'Note').fill(words);
    await button(page, 'Save note').click();
    await expect(page.getByRole('dialog')).toHaveCount(0);
  }
  const saved = async () =>
    (await company.recruiter.get(`/candidates/${candidate.id}/timeline`)).items
      .filter(({ type }) => type === 'note')
      .map(({ body }) => body);
  const loading = new Set();
  page.on('request', (request) => request.resourceType() === 'script' && loading.add(request));
  for (const end of ['requestfinished', 'requestfailed']) page.on(end, (request) => loading.delete(request));
  await open(company.recruiter, '/candidates');
  await expect(text(page, 'Mei Tan')).toBeVisible();

  await expect.poll(() => loading.size).toBe(0);
  await context.setOffline(true);
  await text(page, 'Mei Tan').click();
  await expect(text(page, /^Offline/)).toBeVisible();
  await addNote('First call went well');
  await addNote('Second call booked');
  await expect(text(page, 'Waiting to send')).toBeVisible();

  // A browser needs its network to load the app again, so now only the API is out of reach.
  await context.route('**/api/v1/**', (route) => route.abort());
  await context.setOffline(false);
  await page.goto(page.url().replace(/\/candidates.*/, '/candidates'));
  await expect(text(page, /^Offline/)).toBeVisible();
  await expect(button(page, 'Add candidate')).toBeDisabled();
  await text(page, 'Mei Tan').click();
  await expect(text(page, 'First call went well')).toBeVisible();
  expect(await saved()).toEqual([]);

  await context.unroute('**/api/v1/**');
  await expect.poll(saved, { timeout: 20_000 }).toEqual(['Second call booked', 'First call went well']);
  await tab(page, 'Timeline').click();
  await expect(page.getByText('First call went well')).toHaveCount(1);
  await expect(text(page, 'Waiting to send')).toBeHidden();
});

test('a CV fills only empty fields, and a known email offers a merge', async ({ page, company, open }) => {
  const job = await company.openRequisition();
  const email = address('mei');
  await company.recruiter.post('/candidates', { name: 'Mei Tan', email, source: 'referral' });
  await open(company.recruiter, '/candidates/new');
  await field(page, 'Name').fill('Mei L. Tan');
  await chooseCv(page, 'Choose CV', { email });
  await expect(field(page, 'Email')).toHaveValue(email, { timeout: 20_000 });
  await expect(field(page, 'Name')).toHaveValue('Mei L. Tan');
  await choose(page, 'Requisition', job.title);
  await button(page, 'Save candidate').click();
  await button(dialog(page), 'Merge').click();

  await expect(page.getByRole('img', { name: 'Score 58 of 100' })).toBeVisible();
  const { items } = await company.recruiter.get('/candidates');
  expect(items).toHaveLength(1);

  // What the first CV filled in does not count as a correction, so a newer CV is scored on its own facts.
  const candidate = await company.recruiter.get(`/candidates/${items[0].id}`);
  const [application] = candidate.applications;
  await company.readCv({ candidate, application }, await docxCv(cvLines({ years: 4 })), 'cv.docx');
  expect((await company.recruiter.get(`/applications/${application.id}`)).score).toBe(70);
});

test('several candidates are rejected at once, each with an email of their own', async ({
  page,
  product,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  const people = [];
  for (const name of ['Ana Silva', 'Ben Okoro', 'Cy Stays'])
    people.push(await company.applicant(job, { name }));
  await open(company.recruiter, '/candidates?stageId=first');
  await button(page, 'Select').click();
  for (const name of ['Ana Silva', 'Ben Okoro']) await text(page, name).click();
  await button(page, 'Reject').click();
  await dialog(page).getByRole('switch').click();
  await button(dialog(page), 'Reject').click();

  await expect(text(page, 'Ana Silva')).toBeHidden();
  await expect(text(page, 'Cy Stays')).toBeVisible();
  const mail = await until('the email', async () => (await product.mailsTo(people[1].candidate.email))[0]);
  expect(mail.text).toContain('Dear Ben Okoro,');
});

test('an admin adds, moves and removes a stage', async ({ page, company, open }) => {
  const names = async () => (await company.admin.get('/stages')).items.map(({ name }) => name).join(' ');
  await open(company.admin, '/settings/stages');
  await button(page, 'Add stage').click();
  await field(page, 'Name').fill('Task');
  await button(page, 'Save').click();
  await button(page, 'Move Task up').click();
  await button(page, 'Edit Screening').click();
  await button(page, 'Remove stage').click();
  await button(page, 'Remove and move').click();
  await expect.poll(names).toBe('Applied Interview Task Offer Hired Rejected');
});
