// Every spec fails on a refusal by the content security policy: see support/test.js.
import { button, expect, test, text } from './support/test.js';

test('the API reference loads, and makes a call', async ({ page, product }) => {
  await page.goto(`${product.origin}/api/docs`);
  await text(page, /^\W*health$/).waitFor();
  await page.locator('[data-path="/health"]').click();
  await button(page, /Try it out/).click();
  await button(page, 'Execute').click();
  await expect(page.locator('.live-responses-table')).toContainText('"ok"');
});

test('a script written into a page does not run', async ({ page, product, problems }) => {
  for (const address of ['/app/', '/no-such-page']) {
    await page.goto(product.origin + address);
    await page.getByRole('main').first().waitFor();
    await page.evaluate(() => {
      document.body.append(Object.assign(document.createElement('script'), { text: 'window.ran = true' }));
    });
    await expect.poll(() => problems.length).toBeGreaterThan(0);
    expect(problems.splice(0)).toEqual([expect.stringContaining('script-src-elem inline')]);
    expect(await page.evaluate(() => window.ran)).toBeUndefined();
  }
});
