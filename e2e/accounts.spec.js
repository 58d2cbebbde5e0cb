import { startProduct } from '../services/api/testing/installed.js';
import { address, button, choose, expect, PASSWORD, test, text } from './support/test.js';

const password = (page, label = 'Password') => page.getByLabel(label, { exact: true });

test('a new server is set up from its link, and Home leads its admin to invite an approver', async ({
  page,
}) => {
  const product = await startProduct();
  try {
    await page.goto(/http\S+\/setup\/\S+/.exec(product.output())[0]);
    await page.getByLabel('Company name').fill('First Works');
    await choose(page, 'Currency', 'EUR');
    await page.getByLabel('Your name').fill('Ada Admin');
    await page.getByLabel('Your email').fill('ada@example.com');
    await password(page).fill(PASSWORD);
    await button(page, 'Create company').click();
    await expect(text(page, /, Ada$/)).toBeVisible();

    await button(page, /^Invite an approver/).click();
    await page.getByLabel('Name', { exact: true }).fill('Noor Haddad');
    await page.getByLabel('Email', { exact: true }).fill('noor@example.com');
    await button(page, 'Send invitation').click();
    await expect(text(page.getByRole('dialog'), 'Not delivered: email is not set up')).toBeVisible();
    await button(page, 'Close').click();
    await button(page, 'Back').click();
    await expect(text(page, '1 of 4 done')).toBeVisible();

    await page.goto((await product.mailedLink('noor@example.com', 'invite')).link);
    await password(page, 'New password').fill(PASSWORD);
    await button(page, 'Join').click();
    await expect(text(page, /, Noor$/)).toBeVisible();
  } finally {
    await product.stop();
  }
});

test('acceptance 1: without an active membership there is only the message', async ({
  page,
  product,
  company,
}) => {
  await company.admin.patch(`/members/${company.manager.id}`, { active: false });
  await page.goto(`${product.origin}/app/`);
  await page.getByLabel('Email', { exact: true }).fill(company.manager.email);
  await password(page).fill(PASSWORD);
  await button(page, 'Sign in').click();
  await expect(text(page, 'No active company account')).toBeVisible();
  await expect(page.getByRole('tab')).toHaveCount(0);
  await button(page, 'Sign out').click();
  await expect(text(page, 'Use your work email.')).toBeVisible();
});

test('opening a magic link signs nobody in, and its code still works', async ({
  page,
  context,
  product,
  company,
}) => {
  const { email } = company.recruiter;
  await page.goto(`${product.origin}/app/settings`);
  await page.getByLabel('Email', { exact: true }).fill(email);
  await button(page, 'Email me a link').click();
  const { link, mail } = await product.mailedLink(email, 'magic');
  const scanner = await context.newPage();
  await scanner.goto(link);
  await expect(text(scanner, 'Welcome back')).toBeVisible();
  await scanner.close();

  await page.getByLabel('Code').fill(/Code: (\d+)/.exec(mail.text)[1]);
  await button(page, 'Sign in').click();
  await expect(button(page, /^Profile/)).toBeVisible();
});

test('a forgotten password is replaced from its email', async ({ page, product, company }) => {
  await page.goto(`${product.origin}/app/`);
  await page.getByLabel('Email', { exact: true }).fill(company.manager.email);
  await button(page, 'Forgot password?').click();
  await page.goto((await product.mailedLink(company.manager.email, 'reset')).link);
  await password(page, 'New password').fill(address('password'));
  await button(page, 'Save and sign in').click();
  await expect(text(page, /, Max$/)).toBeVisible();
});
