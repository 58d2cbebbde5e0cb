import fs from 'node:fs';
import { button, choose, expect, test, text } from './support/test.js';

async function submitted(company, fields) {
  const { id } = await company.draftRequisition(fields);
  return company.recruiter.post(`/requisitions/${id}/submit`, {});
}

test('an admin adds a department, cuts its budget below its use, and exports the table', async ({
  page,
  open,
  company,
}) => {
  await open(company.admin, '/headcount');
  await button(page, 'Add department').first().click();
  await page.getByLabel('Name').fill('Sales');
  await page.getByLabel('Budgeted seats').fill('3');
  await button(page, 'Add department').last().click();
  await expect(text(page, '0 of 3 seats used')).toBeVisible();

  const [{ id: departmentId }] = (await company.admin.get('/departments')).items;
  await company.approvedRequisition({ departmentId, title: 'Account Executive', headcount: 2 });
  await page.reload();
  await button(page, 'Sales: 2 approved').click();
  await expect(text(page, 'Account Executive')).toBeVisible();
  await button(page, 'Edit department').click();
  await page.getByLabel('Budgeted seats').fill('1');
  await page.getByLabel('Reason for the change').fill('Hiring freeze');
  await button(page, 'Save').click();
  await expect(text(page, '1 over')).toBeVisible();
  await expect(text(page, 'Hiring freeze')).toBeVisible();

  await open(company.admin, '/headcount');
  const download = page.waitForEvent('download');
  await button(page, 'Export CSV').click();
  expect(fs.readFileSync(await (await download).path(), 'utf8')).toContain('"Sales",1,2,0,0,0,0,1');
});

test('a policy made in Settings routes the next request, which an admin can reassign', async ({
  page,
  open,
  company,
}) => {
  await company.invite('hiring_manager', 'Fay Finance');
  await open(company.admin, '/settings/approvals');
  await button(page, 'Add policy').first().click();
  await page.getByLabel('Step name').fill('Finance');
  await choose(page, 'Members', 'Fay Finance');
  await button(page.getByRole('dialog'), 'Done').click();
  await page.getByLabel('Only when yearly pay is above').fill('90,000');
  await button(page, 'Add step').click();
  await page.getByLabel('Step name').last().fill('Department head');
  await button(page, 'Move step 2 up').click();
  await button(page, 'Members: Choose').click();
  await page.getByRole('dialog').getByText('Max Manager').click();
  await button(page.getByRole('dialog'), 'Done').click();
  await button(page, 'Save policy').click();
  await expect(text(page, 'When pay is above €90,000 a year')).toBeVisible();
  await expect(page).toHaveURL(/settings\/approvals$/);
  const [{ steps }] = (await company.admin.get('/approval-policies')).items;
  expect(steps.map(({ name }) => name)).toEqual(['Department head', 'Finance']);

  await submitted(company, { approverId: company.admin.id });
  await open(company.admin, '/');
  await button(page, /My approvals/).click();
  await text(page, 'Everyone').click();
  await text(page, 'Data Analyst').click();
  await expect(text(page, 'Waiting on Max Manager')).toBeVisible();
  await button(page, 'Reassign').click();
  await choose(page, 'Ask instead', 'Fay Finance');
  await button(page.getByRole('dialog'), 'Reassign').click();
  await expect(text(page, 'Waiting on Fay Finance')).toBeVisible();
});

test('an approver asks first, then hands over to their cover', async ({ page, open, company }) => {
  const { id } = await submitted(company);
  await open(company.manager, `/requisitions/${id}`);
  await page.getByLabel('Add a comment').fill('Could this wait until spring?');
  await button(page, 'Send comment').click();
  await expect(page.getByLabel('Add a comment')).toHaveValue('');

  await open(company.manager, '/settings/cover');
  await button(page, 'Arrange cover').first().click();
  await choose(page, 'Who covers', 'Ada Admin');
  await button(page, 'Save cover').click();
  await expect(text(page, 'In force')).toBeVisible();

  await open(company.recruiter, `/requisitions/${id}`);
  await expect(text(page, 'Could this wait until spring?')).toBeVisible();
  await expect(text(page, 'Waiting on Ada Admin for Max Manager')).toBeVisible();
  await button(page, 'Nudge').click();
  await expect(text(page, 'Nudged today')).toBeVisible();
});
