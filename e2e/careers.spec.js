import { cvLines, pdfCv } from '../services/api/testing/cv-files.js';
import { address, button, expect, test, until } from './support/test.js';

const fileOf = (name, buffer) => ({ name, mimeType: 'application/pdf', buffer });

test('an applicant finds a job, is told what is wrong, and applies', async ({ page, product, company }) => {
  const title = 'Analyst </script> & Friend';
  const [job, email] = [await company.openRequisition({ title }), address('mei')];
  await page.goto(`${product.origin}/careers/${company.slug}`);
  await page.getByRole('link', { name: title }).click();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText(title);
  const posting = JSON.parse(await page.locator('script[type="application/ld+json"]').textContent());
  expect(posting).toMatchObject({
    '@type': 'JobPosting',
    title,
    baseSalary: { value: { minValue: 58_000, unitText: 'YEAR' } },
  });

  await page.getByLabel('Full name').fill('Mei Tan');
  await page.getByLabel('Email').fill(email);
  await button(page, 'Send application').click();
  await expect(page.getByText('Attach your CV.')).toBeVisible();
  await expect(page.getByText('Agree to the privacy notice to apply.')).toBeVisible();

  await page.getByRole('checkbox').check();
  await page.getByLabel('CV', { exact: true }).setInputFiles(fileOf('notes.pdf', Buffer.from('plain text')));
  await button(page, 'Send application').click();
  await expect(page.getByText('“notes.pdf” is not a PDF')).toBeVisible();

  await page.getByLabel('CV', { exact: true }).setInputFiles(fileOf('cv.pdf', pdfCv(cvLines())));
  await button(page, 'Send application').click();
  await expect(page.getByText('Your application has been sent.')).toBeVisible();
  await until('the confirmation', async () => (await product.mailsTo(email)).length === 1);
  await expect
    .poll(async () => (await company.recruiter.get(`/applications?requisitionId=${job.id}`)).items[0].score)
    .toBe(58);

  await company.recruiter.post(`/requisitions/${job.id}/hold`, {});
  await page.reload();
  await expect(page.getByRole('heading', { level: 1 })).toHaveText('This job is not taking applications');
});

test('an admin changes the privacy notice that applicants agree to', async ({
  page,
  product,
  company,
  open,
}) => {
  const job = await company.openRequisition();
  await open(company.admin, '/settings/careers');
  await page.getByLabel('Privacy notice').fill('We keep applications for six months.');
  await button(page, 'Save').click();
  await expect(page.getByText('Careers page saved')).toBeVisible();
  await page.goto(`${product.origin}/careers/${company.slug}/${job.id}`);
  await expect(page.getByText('We keep applications for six months.')).toBeVisible();
});
