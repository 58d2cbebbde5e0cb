import { choose, expect, test, text } from './support/test.js';

test('analytics show the funnel, sources and time-to-hire, for all requisitions or one', async ({
  page,
  open,
  company,
  product,
}) => {
  const [analyst, support] = [
    await company.openRequisition(),
    await company.openRequisition({ title: 'Support Lead' }),
  ];
  const hire = await company.applicant(analyst);
  await company.applicant(support);
  await product.sql(
    `UPDATE "Application" SET "appliedAt" = now() - interval '12 days' WHERE id = $1`,
    hire.application.id,
  );
  await company.move(hire, 'Hired');

  await open(company.recruiter, '/analytics');
  await expect(text(page, '12 days')).toBeVisible();
  await expect(page.getByLabel('Applied: 1 now, 2 reached')).toBeVisible();
  await expect(page.getByLabel('Referral: 1 of 2 hired, 50%')).toBeVisible();

  await choose(page, 'Requisition', 'Support Lead');
  await expect(text(page, 'No hires')).toBeVisible();
  await expect(page.getByLabel('Applied: 1 now, 1 reached')).toBeVisible();
});
