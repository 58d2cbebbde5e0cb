import fs from 'node:fs';
import { createRequire } from 'node:module';
import { startProduct } from '../services/api/testing/installed.js';
import { button, expect, test } from './support/test.js';

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Every screen of the staff app whose address needs no id, from its files. */
const SCREENS = fs
  .readdirSync(new URL('../apps/mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/[[_+]|\/new\.tsx$/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`);

async function seriousFaults(page) {
  await expect(page.getByRole('main').first()).toBeVisible();
  await expect(page.getByRole('progressbar')).toHaveCount(0);
  await page.evaluate(AXE);
  const { violations } = await page.evaluate(() => window.axe.run());
  return violations
    .filter(({ impact }) => impact === 'serious' || impact === 'critical')
    .map(({ id, nodes }) => `${new URL(page.url()).pathname}: ${id} at ${nodes[0].html.slice(0, 120)}`);
}

test('the demo opens with one tap, and axe finds nothing serious on its screens', async ({ page }) => {
  test.setTimeout(400_000);
  const demo = await startProduct({}, ['--demo']);
  try {
    await page.goto(`${demo.origin}/app/`);
    const faults = await seriousFaults(page);
    await button(page, 'Admin').click();
    await expect(button(page, /My approvals/)).toBeVisible();

    const [ids] = await demo.sql(`SELECT a."candidateId", a."requisitionId", o.id, c.slug FROM "Offer" o
      JOIN "Application" a ON a.id = o."applicationId" JOIN "Company" c ON c.id = o."companyId" LIMIT 1`);
    const [asked] = await demo.sql(`SELECT c.email FROM "QuestionnaireSend" s
      JOIN "Candidate" c ON c.id = s."candidateId" WHERE s."answeredAt" IS NULL`);
    const [offered] =
      await demo.sql(`SELECT c.email FROM "Offer" o JOIN "Application" a ON a.id = o."applicationId"
      JOIN "Candidate" c ON c.id = a."candidateId" WHERE o.status IN ('sent', 'viewed')`);
    const records = [
      '/requisitions/new',
      `/requisitions/${ids.requisitionId}`,
      '/candidates/new',
      `/candidates/${ids.candidateId}`,
      `/offers/${ids.id}`,
    ];
    const pages = [
      ...[...SCREENS, ...records].map((screen) => `/app${screen}`),
      `/careers/${ids.slug}`,
      `/careers/${ids.slug}/${ids.requisitionId}`,
      `/questionnaire/${(await demo.mailedLink(asked.email, 'questionnaire')).token}`,
      `/sign/${(await demo.mailedLink(offered.email, 'sign')).token}`,
      `/privacy/${ids.slug}`,
    ];
    for (const [index, path] of pages.entries()) {
      await page.emulateMedia({ colorScheme: index % 2 ? 'dark' : 'light' });
      await page.goto(demo.origin + path);
      faults.push(...(await seriousFaults(page)));
    }

    // What only presses reach: the side rail with a second tab under the first, and a sheet.
    await page.setViewportSize({ width: 1280, height: 800 });
    await page.goto(`${demo.origin}/app/`);
    await page.getByRole('link', { name: 'Candidates' }).click();
    await button(page, 'Filters').click();
    faults.push(...(await seriousFaults(page)));
    expect(faults).toEqual([]);
  } finally {
    await demo.stop();
  }
});
