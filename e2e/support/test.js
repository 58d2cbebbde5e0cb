import { test as base, expect } from '@playwright/test';
import { startProduct } from '../../services/api/testing/installed.js';

export { expect };
export { address, inDays, PASSWORD, until } from '../../services/api/testing/product.js';

/** Opens a screen of the staff app as a member, without going through the sign-in form. */
export async function openAs(page, origin, member, screen = '/') {
  await page.goto(`${origin}/api/v1/health`);
  await page.evaluate((token) => {
    localStorage.clear();
    localStorage.setItem('hiring.token', token);
  }, member.token);
  await page.goto(`${origin}/app${screen}`);
}

/** Picks an option of a choice field, by the field's label. */
export async function choose(page, label, option) {
  await page.getByRole('button', { name: new RegExp(`^${label}(:|$)`) }).click();
  await page.getByRole('dialog').getByText(option, { exact: true }).click();
}

export const button = (scope, name) => scope.getByRole('button', { name, exact: typeof name === 'string' });

export const field = (scope, label) => scope.getByRole('textbox', { name: label, exact: true });

/** Screens below the top of the stack stay in the page, hidden. */
export const text = (scope, words) => scope.getByText(words).filter({ visible: true }).first();

export const test = base.extend({
  /** Extra environment for the server; set it with `test.use({ settings })`. */
  settings: [{}, { scope: 'worker', option: true }],
  product: [
    async ({ settings }, use) => {
      const product = await startProduct(settings);
      await use(product);
      await product.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
  company: async ({ product }, use) => use(await product.newCompany()),
  open: ({ page, product }, use) => use((member, screen) => openAs(page, product.origin, member, screen)),
  /** Uncaught errors, and refusals by the content security policy. Any that is left fails the test. */
  // eslint-disable-next-line no-empty-pattern -- Playwright reads a fixture's needs from this pattern.
  problems: ({}, use) => use([]),
  page: async ({ page, problems }, use) => {
    page.on('pageerror', (error) => problems.push(error.message));
    await page.exposeFunction('reportRefusal', (what) =>
      problems.push(`The content security policy refused ${what}`),
    );
    await page.addInitScript(() =>
      addEventListener('securitypolicyviolation', ({ effectiveDirective, blockedURI }) =>
        globalThis.reportRefusal(`${effectiveDirective} ${blockedURI}`),
      ),
    );
    await use(page);
    expect(problems).toEqual([]);
  },
});
