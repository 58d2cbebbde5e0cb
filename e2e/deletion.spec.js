import { button, expect, test, text } from './support/test.js';

test('an applicant asks for deletion and confirms by email, and an admin completes it', async ({
  page,
  open,
  company,
  product,
}) => {
  const { candidate } = await company.applicant(await company.openRequisition());
  await page.goto(`${product.origin}/privacy/${company.slug}`, { waitUntil: 'networkidle' });
  await page.getByLabel('The email you applied with').fill(candidate.email);
  await button(page, 'Email me a link').click();
  await expect(text(page, 'a link is on its way')).toBeVisible();

  const { link } = await product.mailedLink(candidate.email, 'erase');
  await page.goto(link, { waitUntil: 'networkidle' });
  expect((await company.admin.get('/deletion-requests')).items).toEqual([]);
  await button(page, 'Delete my data').click();
  await expect(text(page, 'Your request is confirmed')).toBeVisible();

  await open(company.admin, '/');
  await text(page, 'Review 1 deletion request').click();
  await button(page, 'Delete now').click();
  await button(page.getByRole('dialog'), 'Delete for good').click();
  await expect(text(page, 'No open requests')).toBeVisible();
  expect((await company.admin.get(`/candidates/${candidate.id}`)).name).not.toBe(candidate.name);

  await page.goto(link);
  await expect(text(page, 'This link no longer works')).toBeVisible();
});

test('a member asks for their own deletion, and takes it back', async ({ page, open, company }) => {
  await open(company.manager, '/settings/deletion');
  await button(page, 'Request deletion').first().click();
  await button(page, 'Send request').click();
  await button(page, 'Take back').click();
  await expect(text(page, 'No open requests')).toBeVisible();
});
