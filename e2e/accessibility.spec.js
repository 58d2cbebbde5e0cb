import fs from 'node:fs';
import { createRequire } from 'node:module';
import { startProduct } from '../services/api/testing/installed.js';
import { button, expect, test } from './support/test.js';

const AXE = fs.readFileSync(createRequire(import.meta.url).resolve('axe-core/axe.min.js'), 'utf8');

/** Every screen of the signed-in app, from its files. */
const SCREENS = fs
  .readdirSync(new URL('../apps/mobile/app', import.meta.url), { recursive: true })
  .filter((file) => file.endsWith('.tsx') && !/[_+]|\[token]/.test(file))
  .map((file) => `/${file.replace(/\(\w+\)\/|\/?(index)?\.tsx$/g, '')}`);

/** The table whose ids fill the `[id]` under each folder. */
const TABLES = {
  requisitions: 'Requisition',
  candidates: 'Candidate',
  documents: 'Document',
  headcount: 'Department',
  interviews: 'Interview',
  offers: 'Offer',
  questionnaires: 'Questionnaire',
  templates: 'OfferTemplate',
  approvals: 'ApprovalPolicy',
};

async function withRecord(demo, screen) {
  const folder = /(\w+)\/\[id]/.exec(screen)?.[1];
  if (!folder) return screen;
  const [row] = await demo.sql(`SELECT id FROM "${TABLES[folder]}" ORDER BY id DESC LIMIT 1`);
  return screen.replace('[id]', row?.id ?? 'new');
}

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

    const [ids] = await demo.sql(`SELECT a."candidateId", a."requisitionId", a.id, c.slug FROM "Offer" o
      JOIN "Application" a ON a.id = o."applicationId" JOIN "Company" c ON c.id = o."companyId" LIMIT 1`);
    const [asked] = await demo.sql(`SELECT c.email FROM "QuestionnaireSend" s
      JOIN "Candidate" c ON c.id = s."candidateId" WHERE s."answeredAt" IS NULL`);
    const [offered] =
      await demo.sql(`SELECT c.email FROM "Offer" o JOIN "Application" a ON a.id = o."applicationId"
      JOIN "Candidate" c ON c.id = a."candidateId" WHERE o.status IN ('sent', 'viewed')`);
    const screens = await Promise.all(SCREENS.map((screen) => withRecord(demo, screen)));
    const about = `?candidateId=${ids.candidateId}&applicationId=${ids.id}`;
    const pages = [
      ...screens.map((screen) => `/app${screen}${screen.endsWith('/new') ? about : ''}`),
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

test('a sheet takes the focus, and gives it back to its opener', async ({ page, company, open }) => {
  await open(company.admin, '/settings/stages');
  await button(page, 'Add stage').press('Enter');
  await expect(page.getByRole('dialog')).toBeFocused();
  await page.keyboard.press('Escape');
  await expect(button(page, 'Add stage')).toBeFocused();
});
