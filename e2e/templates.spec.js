import { button, choose, expect, test, text } from './support/test.js';

const tab = (page, name) => page.getByRole('tab', { name }).filter({ visible: true }).click();
const editorOf = (page) => page.getByRole('textbox', { name: 'Letter text' }).filter({ visible: true });

async function fromMenu(page, name) {
  await button(page, 'More actions').filter({ visible: true }).click();
  await page.getByRole('dialog').getByText(name, { exact: true }).click();
}

test('a recruiter builds a template from fields and a clause, and previews it', async ({
  page,
  company,
  open,
}) => {
  await open(company.recruiter, '/settings/templates');
  await button(page, 'New template').click();
  await tab(page, 'Fields');
  await button(page, 'Add a field').click();
  await page.getByLabel('Label').fill('Signing bonus');
  await button(page, 'Money').click();
  await page.getByRole('switch', { name: 'Needs approval' }).click();
  await button(page, 'Done').click();

  await tab(page, 'Text');
  await editorOf(page).click();
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.press('Enter');
  await page.keyboard.type('On joining you get ');
  await button(page, 'Field').click();
  await button(page, 'Signing bonus').click();
  await expect(editorOf(page).locator('.letter-chip').last()).toHaveText('Signing bonus');

  await tab(page, 'Preview');
  await button(page, 'With optional fields').click();
  await expect(text(page, /Signing bonus has no value/)).toBeVisible();
  await tab(page, 'Text');
  await editorOf(page)
    .getByText('On joining')
    .click({ position: { x: 5, y: 10 } });
  await button(page, 'Clause').click();
  await button(page, 'Only if Signing bonus is set').click();

  await button(page, 'Add template').click();
  await expect(text(page, 'This is required.')).toBeVisible();
  await page.getByLabel('Name', { exact: true }).fill('Senior letter');
  await button(page, 'Add template').click();
  await expect(button(page, 'Save as a new version')).toBeDisabled();

  const saved = (await company.recruiter.get('/offer-templates')).items.at(-1);
  expect(saved.fields).toMatchObject([{ key: 'signing_bonus', type: 'money', needsApproval: true }]);
  expect(saved.bodyHtml).toContain(
    '<section data-when="set:signing_bonus"><p>On joining you get <span data-field="signing_bonus"></span></p></section>',
  );
});

test('editing keeps every field and clause, and an earlier version can be brought back', async ({
  page,
  company,
  open,
}) => {
  const [standard] = (await company.recruiter.get('/offer-templates')).items;
  const current = () => company.recruiter.get(`/offer-templates/${standard.id}`);
  await open(company.recruiter, `/settings/templates/${standard.id}`);
  await editorOf(page).getByText('We very much hope').click();
  await page.keyboard.press('ControlOrMeta+End');
  await page.keyboard.type(' Welcome!');
  await button(page, 'Save as a new version').click();
  await expect
    .poll(async () => (await current()).bodyHtml)
    .toBe(standard.bodyHtml.replace(/<\/p>$/, ' Welcome!</p>'));

  await expect(button(page, 'Save as a new version')).toHaveAttribute('aria-busy', 'false');
  await fromMenu(page, 'Versions');
  await text(page, 'Version 1').click();
  await expect(editorOf(page)).not.toContainText('Welcome!');
  await button(page, 'Save as a new version').click();
  await expect.poll(current).toMatchObject({ version: 3, bodyHtml: standard.bodyHtml });

  await expect(button(page, 'Save as a new version')).toHaveAttribute('aria-busy', 'false');
  await fromMenu(page, 'Archive');
  await expect(button(page, 'Restore')).toBeVisible();
});

test('an admin sets the letterhead, with a logo', async ({ page, company, open }) => {
  await open(company.admin, '/settings/letterhead');
  await page.getByLabel('Address').fill('1 High Street\nLeeds');
  const buffer = await button(page, 'Teal').screenshot();
  const chooser = page.waitForEvent('filechooser');
  await button(page, 'Add a logo').click();
  await (await chooser).setFiles({ name: 'logo.png', mimeType: 'image/png', buffer });
  await expect(button(page, 'Change the logo')).toBeVisible();
  await button(page, 'Teal').click();
  await button(page, 'Save').click();
  await expect
    .poll(() => company.admin.get('/letterhead'))
    .toMatchObject({
      address: '1 High Street\nLeeds',
      color: '#0f766e',
      logo: expect.stringContaining('image/png'),
    });
});

test("a task added to the checklist reaches its owner's Home, and is ticked from there", async ({
  page,
  company,
  open,
}) => {
  await open(company.recruiter, '/settings/onboarding');
  await button(page, 'Add a task').click();
  await page.getByLabel('Task', { exact: true }).fill('Book a desk');
  await page.getByLabel('Due').fill('20');
  await choose(page, 'Owner', 'Max Manager');
  await button(page, 'Save task').click();
  await expect(text(page, 'Max Manager · 20 days before the start')).toBeVisible();

  const person = await company.applicant(await company.openRequisition());
  await company.signedOffer(person);
  await company.recruiter.post(`/applications/${person.application.id}/onboarding`);
  await open(company.manager, '/');
  await text(page, 'Book a desk').click();
  await page.getByRole('checkbox', { name: 'Book a desk' }).click();
  await expect(page.getByRole('checkbox', { name: 'Book a desk' })).toBeChecked();
});

test('what is typed during a save is still to be saved', async ({ page, company, open }) => {
  const [standard] = (await company.recruiter.get('/offer-templates')).items;
  await open(company.recruiter, `/settings/templates/${standard.id}`);
  await tab(page, 'Options');
  const name = page.getByRole('textbox', { name: 'Name' });
  await name.fill('First');
  await page.route(
    `**/offer-templates/${standard.id}`,
    (route) => name.fill('Second').then(() => route.continue()),
    { times: 1 },
  );
  await button(page, 'Save as a new version').click();
  await expect(page.getByRole('heading', { name: 'First' })).toBeVisible();
  await button(page, 'Save as a new version').click();
  await expect(page.getByRole('heading', { name: 'Second' })).toBeVisible();
});

test('a stored template that could not be saved today still opens, and can be copied', async ({
  page,
  product,
  company,
  open,
}) => {
  const [{ id }] = (await company.recruiter.get('/offer-templates')).items;
  await product.sql(
    `UPDATE "OfferTemplateVersion" SET "bodyHtml" = '<p>[Reserved]</p>' WHERE "templateId" = $1`,
    id,
  );
  const copy = await company.recruiter.post(`/offer-templates/${id}/duplicate`);
  await open(company.recruiter, `/settings/templates/${copy.id}`);
  await expect(editorOf(page)).toHaveText('[Reserved]');
});
