import { button, expect, test, text } from './support/test.js';

const offerTab = ({ candidate, application }) =>
  `/candidates/${candidate.id}?tab=offer&applicationId=${application.id}`;
const dialog = (page) => page.getByRole('dialog');

async function sendFromPreview(page, message = '') {
  await expect(page.locator('canvas').filter({ visible: true }).first()).toBeVisible();
  await button(page, 'Send for signature').click();
  await dialog(page).getByLabel('Personal message').fill(message);
  await button(dialog(page), 'Send').click();
  await expect(text(page, 'Sent for signature')).toBeVisible();
}

test('acceptance 9: a signed offer is in Documents, and onboarding can start', async ({
  page,
  open,
  product,
  company,
}) => {
  const person = await company.applicant(await company.openRequisition());
  await open(company.recruiter, offerTab(person));
  await button(page, 'New offer').click();
  await page.getByLabel('Salary a year').fill('66 000');
  await expect(text(page, 'Within the approved €58,000–70,000')).toBeVisible();
  await button(page, 'Save and preview').click();
  await sendFromPreview(page, 'We would love to have you.');

  await page.goto((await product.mailedLink(person.candidate.email, 'sign')).link, {
    waitUntil: 'networkidle',
  });
  await expect(text(page, 'We would love to have you.')).toBeVisible();
  await page.getByRole('checkbox').check();
  await page.getByLabel('Your full name').fill('Mei Tan');
  await button(page, 'Sign').click();
  await expect(text(page, 'This offer is signed')).toBeVisible();

  await open(company.recruiter, offerTab(person));
  await expect(text(page, 'Signed PDF')).toBeVisible();
  await button(page, 'Start onboarding').click();
  await expect(page.getByRole('checkbox').first()).toBeVisible();
  await button(page, 'Mark as hired').click();
  await expect(text(page, 'Mei Tan is hired')).toBeVisible();
  await page.getByRole('tab', { name: 'Documents' }).click();
  await expect(text(page, 'Signed offer - Mei Tan.pdf')).toBeVisible();
});

test('a salary above the range is approved before it can be sent', async ({ page, open, company }) => {
  const { application } = await company.applicant(await company.openRequisition());
  await open(company.recruiter, `/offers/new?applicationId=${application.id}`);
  await page.getByLabel('Salary a year').fill('75000');
  await expect(text(page, 'Needs approval before sending')).toBeVisible();
  await button(page, 'Save and preview').click();
  await button(page, 'Request approval').click();
  await dialog(page).getByLabel('Why these terms?').fill('She has another offer.');
  await button(page, 'Send for approval').click();
  await expect(text(page, 'Waiting for approval')).toBeVisible();
  await expect(button(page, 'Send for signature')).toHaveCount(0);

  await open(company.manager, '/my-approvals');
  await text(page, 'Offer to Mei Tan').click();
  await expect(text(page, 'She has another offer.')).toBeVisible();
  await button(page, 'Approve').click();
  await expect(button(page, 'Approve')).toHaveCount(0);

  await open(company.recruiter, '/');
  await text(page, 'Send the offer to Mei Tan').click();
  await button(page, 'Preview and send').click();
  await sendFromPreview(page);
});

test('a revision shows both sides what changed, and ends the old link', async ({
  page,
  open,
  product,
  company,
}) => {
  const person = await company.applicant(await company.openRequisition());
  const { link } = await company.sentOffer(person);
  await open(company.recruiter, '/offers');
  await text(page, 'Mei Tan').click();
  await button(page, 'Revise').click();
  await page.getByLabel('Salary a year').fill('69000');
  await button(page, 'Save and preview').click();
  await sendFromPreview(page);
  const change = '€69,000 a year (was €66,000 a year)';
  await expect(text(page, change)).toBeVisible();

  await page.goto(link);
  await expect(text(page, 'This offer was replaced')).toBeVisible();
  await page.goto((await product.mailedLink(person.candidate.email, 'sign', 2)).link);
  await expect(text(page, change)).toBeVisible();
});

test('a signed offer that is recorded as void can be revised', async ({ page, open, company }) => {
  const offer = await company.signedOffer(await company.applicant(await company.openRequisition()));
  await open(company.admin, `/offers/${offer.id}`);
  await button(page, 'More actions').click();
  await text(dialog(page), 'Record as void').click();
  await dialog(page).getByLabel('Reason').fill('The start date must move.');
  await button(dialog(page), 'Record as void').click();
  await expect(button(page, 'Revise')).toBeVisible();
  await expect(text(page, 'Signed PDF')).toBeVisible();
});

test('an admin countersigns, sends, extends and withdraws', async ({ page, open, company }) => {
  const template = {
    name: 'Countersigned',
    bodyHtml: '<p>Welcome aboard.</p>',
    requiresCountersignature: true,
  };
  const { id: templateId } = await company.recruiter.post('/offer-templates', template);
  const offer = await company.draftOffer(await company.applicant(await company.openRequisition()), {
    templateId,
  });
  await open(company.admin, `/offers/${offer.id}`);
  await button(page, 'Read and countersign').click();
  await button(page, 'Countersign').click();
  await dialog(page).getByLabel('Your full name').fill('Ada Admin');
  await button(page, 'Sign for the company').click();
  await sendFromPreview(page);

  await button(page, 'Extend').click();
  await button(page, 'Extend the offer').click();
  await expect(text(page, 'Deadline extended')).toBeVisible();
  await button(page, 'More actions').click();
  await text(dialog(page), 'Withdraw').click();
  await dialog(page).getByLabel('Reason').fill('The budget was cut.');
  await button(dialog(page), 'Withdraw').click();
  await expect(text(page, 'Reason: The budget was cut.')).toBeVisible();
});
