import { button, choose, expect, field, test, text } from './support/test.js';

const at = ({ id }) => `/requisitions/${id}`;
const dialog = (page) => page.getByRole('dialog');

async function pending(company, fields, by = company.recruiter) {
  return by.post(`${at(await company.draftRequisition(fields, by))}/submit`);
}

async function fromMenu(page, item) {
  await button(page, /^More/).filter({ visible: true }).click();
  await text(page, new RegExp(`^${item}$`)).click();
}

test('acceptance 2: a submitted request is approved from Home, and headcount shows 1 of 2', async ({
  page,
  company,
  open,
}) => {
  const sales = await company.department(2, 'Sales');
  await open(company.recruiter, '/requisitions');
  await button(page, 'New request').first().click();
  await field(page, 'Title').fill('Account Executive');
  await choose(page, 'Department', 'Sales');
  await expect(text(page, /1 of 2/)).toBeVisible();
  await field(page, 'Location').fill('Berlin');
  await field(page, 'Pay from').fill('60,000');
  await field(page, 'Pay to').fill('75k');
  await choose(page, 'Hiring manager', 'Max Manager');
  await choose(page, 'Approver', 'Ada Admin');
  await button(page, 'Submit').click();
  await expect(text(page, /^Write a job description, or/)).toBeVisible();

  await button(page, 'Write it myself').click();
  await field(page, 'Job description').fill('Win and grow our customers.');
  await button(page, 'Done').click();
  await button(page, 'Submit').click();
  await expect(text(page, 'Pending approval')).toBeVisible();

  await open(company.admin, '/');
  await text(page, 'Approve Account Executive').click();
  await expect(text(page, /60,000–75,000/)).toBeVisible();
  await button(page, 'Approve').click();
  await expect(button(page, 'Open for applications')).toBeVisible();
  await open(company.admin, '/headcount');
  await expect(text(page, /1 of 2/)).toBeVisible();
  expect((await company.admin.get('/headcount')).items).toMatchObject([
    { departmentId: sales.id, approved: 1 },
  ]);
});

test('acceptance 3: a full budget blocks a request with its shortfall, until an admin allows it', async ({
  page,
  company,
  open,
}) => {
  const { id: departmentId } = await company.department(2, 'Sales');
  await company.approvedRequisition({ departmentId, headcount: 2, title: 'Account Executive' });
  const draft = await company.draftRequisition({ departmentId });
  await open(company.recruiter, at(draft));
  await button(page, 'Submit').click();
  await expect(dialog(page)).toContainText('Sales is short by 1 seat');
  await expect(dialog(page)).toContainText('Account Executive');
  await button(dialog(page), 'Ask an admin').click();
  await expect(text(page, 'The admins were asked')).toBeVisible();
  expect((await company.admin.get(at(draft))).status).toBe('draft');

  await open(company.admin, '/');
  await text(page, 'Data Analyst is over budget').click();
  await button(page, 'Override the budget').click();
  await field(page, 'Override note').fill('Funded by the new account');
  await button(dialog(page), 'Override').click();
  await expect(text(page, 'Ada Admin allowed 1 seat beyond the budget')).toBeVisible();
  expect((await company.recruiter.post(`${at(draft)}/submit`)).status).toBe('pending_approval');
});

test('acceptance 4: the requester is shown no Approve button, even as an admin', async ({
  page,
  company,
  open,
}) => {
  const request = await pending(company, {}, company.admin);
  await open(company.admin, at(request));
  await expect(button(page, 'Withdraw')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);
  await open(company.manager, at(request));
  await expect(button(page, 'Approve')).toBeVisible();
});

test('a two-step policy asks each step in turn', async ({ page, company, open }) => {
  const steps = [
    { name: 'Department head', memberIds: [company.manager.id] },
    { name: 'Finance', memberIds: [company.admin.id], payAbove: 60_000 },
  ];
  await company.admin.put('/approval-policies', { steps });
  const request = await pending(company);
  await open(company.manager, at(request));
  await button(page, 'Approve').click();
  await expect(text(page, /Approved by (you|Max Manager)/)).toBeVisible();
  await expect(text(page, 'Pending approval')).toBeVisible();
  await expect(button(page, 'Approve')).toHaveCount(0);

  await open(company.admin, at(request));
  await button(page, 'Approve').click();
  await expect(button(page, 'Open for applications')).toBeVisible();
});

test('a change request shows before and after, while the job stays live on its terms', async ({
  page,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  await open(company.recruiter, at(job));
  await fromMenu(page, 'Edit');
  await field(page, 'Seats').fill('5');
  await button(page, 'Request change').click();
  await expect(dialog(page).getByLabel('Seats: from 1 to 5')).toBeVisible();
  await field(page, 'Why the change?').fill('A new account');
  await button(page, 'Send for approval').click();
  await expect(dialog(page)).toHaveCount(0);
  await expect(text(page, 'Change request')).toBeVisible();
  await expect(text(page, '0 of 1 filled')).toBeVisible();

  await open(company.manager, at(job));
  await expect(page.getByLabel('Seats: from 1 to 5')).toBeVisible();
  await expect(text(page, 'A new account')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(text(page, '0 of 5 filled')).toBeVisible();
});

test('a draft survives a closed app, and two people editing it see the difference', async ({
  page,
  company,
  open,
}) => {
  const draft = await company.draftRequisition();
  await open(company.recruiter, `${at(draft)}/edit`);
  await page.route('**/api/v1/requisitions/*', (route) =>
    route.request().method() === 'PATCH' ? route.abort() : route.continue(),
  );
  await field(page, 'Title').fill('Senior Analyst');
  await expect(text(page, /Kept on this device/)).toBeVisible();
  await company.admin.patch(at(draft), { version: draft.version, title: 'Lead Analyst', location: 'Lisbon' });

  await page.unrouteAll();
  await page.reload();
  await expect(dialog(page)).toContainText('Lead Analyst');
  await expect(dialog(page)).toContainText('Senior Analyst');
  await button(dialog(page), 'Continue').click();
  await expect(field(page, 'Location')).toHaveValue('Lisbon');
  await expect
    .poll(() => company.admin.get(at(draft)))
    .toMatchObject({ title: 'Senior Analyst', location: 'Lisbon' });
});

test('a draft saves itself, and a restart shows it as saved, not as cached', async ({
  page,
  company,
  open,
}) => {
  const draft = await company.draftRequisition();
  await open(company.recruiter, `${at(draft)}/edit`);
  await field(page, 'Required skills').fill('postgr');
  await button(page, 'PostgreSQL').click();
  await field(page, 'Location').fill('Porto');
  await expect
    .poll(() => company.admin.get(at(draft)))
    .toMatchObject({ location: 'Porto', requiredSkills: ['SQL', 'Python', 'PostgreSQL'] });
  await page.reload();
  await expect(field(page, 'Location')).toHaveValue('Porto');
});

test('a description with the wrong pay is not submitted or approved unnoticed', async ({
  page,
  company,
  open,
}) => {
  const draft = await company.draftRequisition({ descriptionHtml: '<p>The salary is €90,000 a year.</p>' });
  await open(company.recruiter, at(draft));
  await button(page, 'Correct it').click();
  await expect(text(page, 'Draft saved')).toBeVisible();
  await button(page, 'Submit').filter({ visible: true }).click();
  await button(dialog(page), 'Submit anyway').click();
  await expect(text(page, 'Pending approval')).toBeVisible();
  await expect(text(page, /The description says “€90,000/)).toBeVisible();
});

test('a description that runs ahead of a change request is not published unnoticed', async ({
  page,
  company,
  open,
}) => {
  const job = await company.openRequisition({
    descriptionHtml: '<p>The salary is up to €90,000 a year.</p>',
  });
  await open(company.recruiter, `${at(job)}/edit`);
  await field(page, 'Pay to').fill('90000');
  await button(page, 'Request change').click();
  await expect(text(dialog(page), /keep to the terms that are approved/)).toBeVisible();
  await button(dialog(page), 'Save anyway').click();
  await expect(button(page, 'Send for approval')).toBeVisible();
});

test('a copy that backfills a hire takes over their seat in a full budget', async ({
  page,
  company,
  open,
}) => {
  const job = await company.openRequisition({ departmentId: (await company.department(1)).id });
  await company.move(await company.applicant(job), 'Hired');
  await open(company.recruiter, at(job));
  await fromMenu(page, 'Duplicate');
  await expect(text(page, '2 of 1 if approved')).toBeVisible();
  await button(page, 'Backfill').click();
  await choose(page, 'Replaces', 'Mei Tan');
  await expect(text(page, '1 of 1 if approved')).toBeVisible();
});

test('closing asks what becomes of open applications, and can be undone', async ({
  page,
  product,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  const person = await company.applicant(job);
  const { application } = person;
  await company.sentOffer(person);
  await open(company.recruiter, at(job));
  await button(page, 'Close').click();
  await expect(dialog(page)).toContainText('1 unsigned offer will be withdrawn');
  await text(dialog(page), 'Reject them').click();
  await dialog(page).getByRole('switch', { name: 'Send an email' }).click();
  await field(page, 'Subject').fill('The job has closed');
  await field(page, 'Reason').fill('The project ended');
  await button(dialog(page), 'Close requisition').click();
  await expect(button(page, 'Reopen')).toBeVisible();
  expect((await company.admin.get(`/applications/${application.id}`)).stageId).toBe(
    await company.stageId('Rejected'),
  );
  const subjects = async () => (await product.mailsTo(person.candidate.email)).map(({ subject }) => subject);
  await expect.poll(subjects).toContain('The job has closed');
  await button(page, 'Reopen').click();
  await button(dialog(page), 'Reopen').click();
  await expect(button(page, 'Put on hold')).toBeVisible();
});

test('a filled requisition leads from Home to rejecting its other applicants', async ({
  page,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  const { application } = await company.applicant(job);
  await company.move(await company.applicant(job), 'Hired');
  await open(company.recruiter);
  await text(page, 'Reject or keep the other applicants').click();
  await button(page, 'Reject them').click();
  await expect(dialog(page)).toContainText('Reject 1 applicant?');
  await button(dialog(page), 'Reject').click();
  await expect(button(page, 'Reject them')).toBeHidden();
  expect((await company.admin.get(`/applications/${application.id}`)).stageKind).toBe('rejected');
});
