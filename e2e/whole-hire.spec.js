import { docxCv } from '../services/api/testing/cv-docx.js';
import { address, button, choose, expect, field, test, text } from './support/test.js';

const dialog = (page) => page.getByRole('dialog');
const tab = (page, name) => page.getByRole('tab', { name });

test('one hire through the screens, from a budget to a closed requisition', async ({
  page,
  open,
  product,
  company,
}) => {
  test.setTimeout(240_000);
  const { admin, recruiter, manager } = company;
  const email = address('mei');

  await test.step('an admin sets a budget', async () => {
    await open(admin, '/more');
    await button(page, /^Headcount/).click();
    await button(page, 'Add department').click();
    await field(page, 'Name').fill('Finance');
    await field(page, 'Budgeted seats').fill('2');
    await button(page, 'Add department').filter({ visible: true }).click();
    await expect(text(page, '0 of 2 seats used')).toBeVisible();
  });

  await test.step('a recruiter submits a request', async () => {
    await open(recruiter, '/requisitions');
    await button(page, 'New request').first().click();
    await field(page, 'Title').fill('Data Analyst');
    await choose(page, 'Department', 'Finance');
    await field(page, 'Location').fill('Berlin');
    await field(page, 'Pay from').fill('58,000');
    await field(page, 'Pay to').fill('70,000');
    await choose(page, 'Hiring manager', manager.name);
    await choose(page, 'Approver', manager.name);
    await button(page, 'Write it myself').click();
    await field(page, 'Job description').fill('Build the reports that Finance runs on.');
    await button(page, 'Done').click();
    await button(page, 'Submit').click();
    await expect(text(page, 'Pending approval')).toBeVisible();
  });

  await test.step('the approver approves it, and the recruiter opens it', async () => {
    await open(manager, '/');
    await text(page, 'Approve Data Analyst').click();
    await button(page, 'Approve').click();
    await expect(text(page, /^Approved$/)).toBeVisible();
    await open(recruiter, '/requisitions');
    await text(page, 'Data Analyst').click();
    await button(page, 'Open for applications').click();
    await expect(text(page, /^Open$/)).toBeVisible();
  });

  await test.step('a candidate is added from a CV, scored and moved on', async () => {
    await open(recruiter, '/candidates');
    await button(page, 'Add candidate').first().click();
    const choosing = page.waitForEvent('filechooser');
    await button(page, 'Choose CV').click();
    const buffer = await docxCv(['Mei Tan', email, 'Experience', 'Analyst, 2019 - 2023', 'Skills', 'SQL']);
    await (await choosing).setFiles({ name: 'cv.docx', mimeType: 'application/octet-stream', buffer });
    await expect(field(page, 'Email')).toHaveValue(email);
    await choose(page, 'Requisition', 'Data Analyst');
    await button(page, 'Save candidate').click();
    await expect(page.getByLabel('Score 100 of 100').filter({ visible: true })).toBeVisible();
    await button(page, /^Move/).click();
    await button(dialog(page), 'Offer').click();
    await button(dialog(page), 'Move to Offer').click();
    await expect(dialog(page)).toHaveCount(0);
  });

  const record = new URL(page.url()).pathname.replace('/app', '');
  await test.step('the offer is previewed and sent', async () => {
    await tab(page, 'Offer').click();
    await button(page, 'New offer').click();
    await field(page, 'Salary a year').fill('66,000');
    await button(page, 'Save and preview').click();
    await expect(page.locator('canvas').filter({ visible: true }).first()).toBeVisible();
    await button(page, 'Send for signature').click();
    await button(dialog(page), 'Send').click();
    await expect(text(page, 'Sent for signature')).toBeVisible();
  });

  await test.step('the candidate signs on the emailed page', async () => {
    await page.goto((await product.mailedLink(email, 'sign')).link, { waitUntil: 'networkidle' });
    await page.getByRole('checkbox').check();
    await page.getByLabel('Your full name').fill('Mei Tan');
    await button(page, 'Sign').click();
    await expect(text(page, 'This offer is signed')).toBeVisible();
  });

  await test.step('the signed PDF is in Documents, and the hire closes the requisition', async () => {
    await open(recruiter, record);
    await tab(page, 'Documents').click();
    await expect(text(page, /^Signed offer.*\.pdf$/)).toBeVisible();
    await tab(page, 'Offer').click();
    await button(page, 'Mark as hired').click();
    await expect(text(page, 'Mei Tan is hired')).toBeVisible();
    await open(recruiter, '/requisitions');
    await expect(text(page, /^Closed$/)).toBeVisible();
    await expect(text(page, /1 of 1 filled/)).toBeVisible();
  });
});
