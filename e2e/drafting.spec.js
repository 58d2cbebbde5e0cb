import {
  dropsConnection,
  PROSE,
  startChatServer,
  streams,
  writes,
} from '../services/api/testing/chat-server.js';
import { startProduct } from '../services/api/testing/installed.js';
import { button, expect, test as base, text, until } from './support/test.js';

const test = base.extend({
  chat: [
    // eslint-disable-next-line no-empty-pattern -- Playwright reads the fixtures that it needs from this pattern
    async ({}, use) => {
      const chat = await startChatServer();
      await use(chat);
      chat.stop();
    },
    { scope: 'worker' },
  ],
  product: [
    async ({ chat }, use) => {
      const product = await startProduct({ AI_BASE_URL: chat.url });
      await use(product);
      await product.stop();
    },
    { scope: 'worker', timeout: 120_000 },
  ],
});

const DRAFTED = 'Build revenue and cost dashboards';
const editorOf = (page) => page.getByRole('textbox', { name: 'Job description' });

/** The tables that hold some words in any column. */
async function tablesHolding(product, words) {
  const tables = await product.sql(
    `SELECT format('%I.%I', schemaname, tablename) AS name FROM pg_tables WHERE schemaname IN ('public', 'graphile_worker')`,
  );
  const searches = tables.map(({ name }) => `SELECT '${name}' AS name FROM ${name} t WHERE t::text LIKE $1`);
  return (await product.sql(searches.join(' UNION '), `%${words}%`)).map(({ name }) => name);
}

const deviceStorage = (page) =>
  page.evaluate(async () =>
    JSON.stringify([localStorage, sessionStorage, document.cookie, await indexedDB.databases()]),
  );

const savedDescription = (product, company) =>
  until('the description to be saved', async () => {
    const [row] = await product.sql(
      'SELECT "descriptionHtml" FROM "Requisition" WHERE "companyId" = $1',
      company.id,
    );
    return row?.descriptionHtml;
  });

test.beforeEach(async ({ page, open, company, chat }) => {
  chat.script = writes();
  await open(company.recruiter, '/requisitions/new');
  await page.getByLabel(/^(Job )?title/i).fill('Data Analyst');
});

test('acceptance 5: an AI draft is editable, and stored nowhere until it is accepted', async ({
  page,
  product,
  company,
}) => {
  await button(page, 'Draft with AI').click();
  await expect(editorOf(page)).toContainText(DRAFTED);
  await expect(editorOf(page)).toBeEditable();
  await editorOf(page).click();
  await expect(text(page, 'AI draft · not saved')).toBeVisible();

  // The form saves itself meanwhile, so the draft has had its chance to leak.
  await until(
    'the title to be saved',
    async () => (await company.recruiter.get('/requisitions')).items.length,
  );
  await page.waitForTimeout(2500);
  expect(await tablesHolding(product, DRAFTED)).toEqual([]);
  expect(await deviceStorage(page)).not.toContain(DRAFTED);

  await button(page, 'Use this draft').click();
  const saved = await savedDescription(product, company);
  for (const line of [PROSE.summary, ...PROSE.responsibilities, ...PROSE.qualities])
    expect(saved).toContain(line);
  expect(await tablesHolding(product, DRAFTED)).toContain('public."Requisition"');
});

test('acceptance 5: with the model unreachable, the fallback appears and the text is left alone', async ({
  page,
  chat,
}) => {
  await button(page, 'Write it myself').click();
  await editorOf(page).fill('My own words.');
  chat.script = dropsConnection;
  await button(page, 'Draft with AI').last().click();
  await expect(text(page, 'Draft unavailable, write manually')).toBeVisible();
  await expect(editorOf(page)).toHaveText('My own words.');

  chat.script = writes();
  await button(page, 'Retry').click();
  await expect(editorOf(page)).toContainText(DRAFTED);
  await button(page, 'Replace my text').click();
  await button(page, 'Undo').click();
  await button(page, 'Discard').click();
  await expect(editorOf(page)).toHaveText('My own words.');
});

test('facts show before the prose, and Stop cancels the model', async ({ page, chat }) => {
  chat.script = streams([], { hang: true });
  await button(page, 'Draft with AI').click();
  await expect(text(page, 'Pay and place')).toBeVisible();
  await until('the model to be asked', () => chat.open === 1);
  await button(page, 'Stop').click();
  await until('the model to be released', () => chat.open === 0);
});

test('a finding is highlighted and fixed in one tap, and a section is redone alone', async ({
  page,
  chat,
  product,
  company,
}) => {
  chat.script = writes({ ...PROSE, summary: 'We need a rockstar analyst.', qualities: ['Fluent in SQL'] });
  await button(page, 'Draft with AI').click();
  await expect(editorOf(page).locator('mark')).toHaveText('rockstar');
  await button(page, 'Use “skilled”').click();
  await expect(editorOf(page)).toContainText('We need a skilled analyst.');
  expect(await savedDescription(product, company)).toContain('skilled analyst');

  await button(page, 'Rewrite a section').click();
  await button(page, /^What you’ll do/).click();
  await button(page, 'Shorter').click();
  await expect(text(page, 'Automate checks')).toBeVisible();
  await button(page, 'Use the new text').click();
  await expect(editorOf(page)).not.toContainText(DRAFTED);
  await expect(editorOf(page)).toContainText('We need a skilled analyst.');

  await button(page, 'Add to scoring').click();
  await until('the skill to be saved', async () => {
    const [{ id }] = (await company.recruiter.get('/requisitions')).items;
    return (await company.recruiter.get(`/requisitions/${id}`)).requiredSkills.includes('SQL');
  });
});

test('pasting from Word keeps the structure and drops the rest', async ({ page, product, company }) => {
  const item = (level, marker, words) =>
    `<p class=MsoListParagraph style='mso-list:l0 level${level} lfo1'><![if !supportLists]><span style='mso-list:Ignore'>${marker}<span>&nbsp; </span></span><![endif]>${words}<o:p></o:p></p>`;
  const html = `<style>p{color:red}</style><h1 style="color:blue">Duties</h1><p class=MsoNormal><b>Lead</b> <font face=Arial><u>us</u></font><img src="x.png"></p>
    <p class=MsoNormal><o:p>&nbsp;</o:p></p>${item(1, '·', 'Plan')}${item(2, 'o', 'Weekly')}${item(1, '·', 'Ship')}`;
  await button(page, 'Write it myself').click();
  await editorOf(page).evaluate((editor, pasted) => {
    const clipboardData = new DataTransfer();
    clipboardData.setData('text/html', pasted);
    editor.dispatchEvent(new ClipboardEvent('paste', { clipboardData, bubbles: true }));
  }, html);
  expect(await savedDescription(product, company)).toBe(
    '<h2>Duties</h2><p><strong>Lead</strong> us</p><ul><li><p>Plan</p><ul><li><p>Weekly</p></li></ul></li><li><p>Ship</p></li></ul>',
  );
});

test('the toolbar formats, links and undoes, and refuses a script address', async ({
  page,
  product,
  company,
}) => {
  await button(page, 'Write it myself').click();
  await editorOf(page).click();
  await button(page, 'Bold').click();
  await page.keyboard.type('Apply');
  await button(page, 'Bulleted list').click();
  await expect(editorOf(page).locator('li strong')).toHaveText('Apply');
  await page.keyboard.press('ControlOrMeta+a');
  await button(page, 'Link').click();
  await page.getByLabel('Link address').fill('javascript:void(0)');
  await page.keyboard.press('Enter');
  await expect(text(page, 'Enter a web or email address.')).toBeVisible();
  await page.getByLabel('Link address').fill('example.com/jobs');
  await page.keyboard.press('Enter');
  await until('the link to be saved', async () =>
    (await savedDescription(product, company)).includes('href="https://example.com/jobs"'),
  );
  await button(page, 'Undo typing').click();
  await expect(editorOf(page).locator('a')).toHaveCount(0);
});

test("choosing a colleague's description loads it into the open editor", async ({ page, company, open }) => {
  const { id, version } = await company.draftRequisition();
  await open(company.recruiter, `/requisitions/${id}/edit`);
  await button(page, 'Edit description').click();
  await editorOf(page).click();
  await company.admin.patch(`/requisitions/${id}`, { version, descriptionHtml: '<p>Written by Ada.</p>' });
  await page.keyboard.type(' And more.');
  await button(page, /Written by Ada/).click();
  await button(page, 'Continue').click();
  await expect(editorOf(page)).toHaveText('Written by Ada.');
});
