import { button, expect, field, PASSWORD, test, text } from './support/test.js';

const tab = (page, name) => page.getByRole('tab', { name });
const ON_DEMAND = /\/(month-grid|bars|editors)-\w+\.js$/;

test('offline, screens that were never opened still open, and the device holds no offer', async ({
  page,
  context,
  company,
  open,
}) => {
  const applicant = await company.applicant(await company.openRequisition());
  const offer = await company.signedOffer(applicant, { salary: 66_123 });
  const lastScript = page.waitForEvent('requestfinished', (request) => /\/editors-/.test(request.url()));
  await open(company.recruiter, '/');
  await text(page, 'Offer signed by Mei Tan').click();
  await expect(text(page, /66,123/)).toBeVisible();
  await button(page, 'Back').click();
  await button(page, /^Inbox/).click();
  await expect(text(page, /Mei Tan.*signed|signed.*Mei Tan/)).toBeVisible();
  await button(page, 'Back').click();
  await lastScript;

  await context.setOffline(true);
  await tab(page, 'Calendar').click();
  await expect(text(page, /^Wed$/)).toBeVisible();
  await tab(page, 'More').click();
  await text(page, /^Settings$/).click();
  await expect(button(page, 'Back')).toBeVisible();

  const stored = await page.evaluate(() => JSON.stringify(localStorage));
  expect(stored).toContain('/notifications');
  expect(stored).not.toMatch(new RegExp(`${offer.id}|\\b66,?123\\b|Offer signed`));
});

test('a tab that outlives a server upgrade loads the new version, but not over typed text', async ({
  page,
  product,
  company,
}) => {
  await page.goto(`${product.origin}/app/candidates/new`);
  let upgrade;
  const upgraded = new Promise((resolve) => (upgrade = resolve));
  await page.route(ON_DEMAND, (route) => upgraded.then(() => route.fulfill({ status: 404 })), { times: 1 });
  await page.route('**/app/candidates/new', (route) =>
    route.fulfill({ contentType: 'text/html', body: '<script src="/app/entry-newer.js"></script>' }),
  );
  await field(page, 'Email').fill(company.recruiter.email);
  await page.getByLabel('Password', { exact: true }).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await field(page, 'Name').fill('Mei Tan');

  const noticed = page.waitForEvent('requestfinished', (request) =>
    request.url().endsWith('/app/candidates/new'),
  );
  upgrade();
  await noticed;
  // Longer than the app waits before it reloads.
  await page.waitForTimeout(2000);
  await field(page, 'Email').fill('mei@example.com');
  await expect(field(page, 'Name')).toHaveValue('Mei Tan');

  const reloaded = page.waitForEvent('load');
  await button(page, 'Back').click();
  await button(page, 'Discard').click();
  await reloaded;
  await expect(text(page, 'New applicants')).toBeVisible();
});
