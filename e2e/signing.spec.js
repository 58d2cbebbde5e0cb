import { button, expect, test, text, until } from './support/test.js';

async function sentTo(company, fields) {
  const person = await company.applicant(await company.openRequisition(), fields);
  const sent = await company.sentOffer(person);
  return { person, ...sent, read: () => company.recruiter.get(`/offers/${sent.offer.id}`) };
}

async function tabTo(page, target) {
  for (let presses = 0; presses < 15; presses++) {
    await page.keyboard.press('Tab');
    if (await target.evaluate((element) => element === document.activeElement)) return;
  }
  throw new Error('The keyboard never reached it');
}

test('a small phone shows the text and the PDF, and the keyboard alone signs', async ({ page, company }) => {
  const { link, read } = await sentTo(company, { name: 'Mei <b>Tan</b>' });
  await page.setViewportSize({ width: 320, height: 568 });
  await page.goto(link);
  await expect(page.getByRole('article')).toContainText('Dear Mei <b>Tan</b>');
  await expect(page.locator('canvas')).toHaveCount(2);
  expect(await page.evaluate(() => document.documentElement.scrollWidth)).toBeLessThanOrEqual(320);
  expect((await read()).status).toBe('sent');

  await tabTo(page, button(page, 'PDF'));
  await page.keyboard.press('Enter');
  await expect(page.getByRole('img', { name: /Page 1 of 2/ })).toBeVisible();
  await expect.poll(async () => (await read()).status).toBe('viewed');

  await tabTo(page, page.getByRole('checkbox'));
  await page.keyboard.press('Space');
  await tabTo(page, page.getByLabel('Your full name'));
  await page.keyboard.type('Mei Tan\n');
  await expect(page.getByRole('heading', { name: 'This offer is signed' })).toBeVisible();
  expect(await read()).toMatchObject({ status: 'signed', signerName: 'Mei Tan' });
});

test('a candidate draws a signature and confirms an emailed code', async ({ page, product, company }) => {
  await company.admin.put('/signing-settings', { requireCode: true });
  const { link, person } = await sentTo(company);
  await page.goto(link, { waitUntil: 'networkidle' });
  await page.getByRole('checkbox').check();
  await page.getByLabel('Your full name').fill('Mei Tan');
  await button(page, /Draw a signature/).click();
  const box = page.getByRole('img', { name: /drawing your signature/ });
  await box.dragTo(box, { sourcePosition: { x: 20, y: 20 }, targetPosition: { x: 200, y: 60 } });
  await button(page, 'Email me a code').click();
  await page.getByLabel('Six-digit code').fill('0');
  const [, code] = await until('the code', async () =>
    /Code: (\d{6})/.exec((await product.mailsTo(person.candidate.email)).at(-1).text),
  );
  await button(page, 'Sign').click();
  await expect(text(page, 'That is not the code')).toBeVisible();

  await page.getByLabel('Six-digit code').fill(code);
  const signing = page.waitForRequest(/\/sign$/);
  await button(page, 'Sign').click();
  expect((await signing).postDataJSON().drawing).toHaveLength(1);
  await expect(text(page, 'This offer is signed')).toBeVisible();
});

test('a candidate declines with a reason', async ({ page, company }) => {
  const { link, read } = await sentTo(company);
  await page.goto(link, { waitUntil: 'networkidle' });
  await button(page, 'Decline this offer').click();
  await page.getByLabel('Your reason').fill('I took another job.');
  await button(page, 'Decline the offer').click();
  await expect(text(page, 'This offer was declined')).toBeVisible();
  expect((await read()).events.at(-1)).toMatchObject({ kind: 'declined', note: 'I took another job.' });
});

test('dead links explain themselves, also when one dies while it is open', async ({
  page,
  product,
  company,
}) => {
  const [expired, withdrawn] = [await sentTo(company), await sentTo(company)];
  await product.sql(`UPDATE "Offer" SET "expiresAt" = now() WHERE id = $1`, expired.offer.id);
  await page.goto(expired.link);
  await expect(text(page, 'This offer has expired')).toBeVisible();

  await page.goto(withdrawn.link, { waitUntil: 'networkidle' });
  await page.getByRole('checkbox').check();
  await page.getByLabel('Your full name').fill('Mei Tan');
  await company.recruiter.post(`/offers/${withdrawn.offer.id}/withdraw`, {});
  await button(page, 'Sign').click();
  await expect(text(page, 'This offer was withdrawn')).toBeVisible();
  await expect(page.getByText('€66,000')).toHaveCount(0);
});

test("staff's copy cannot sign, and does not count as a view", async ({ page, company }) => {
  const { offer, read } = await sentTo(company);
  await page.goto((await company.recruiter.get(`/offers/${offer.id}/copy-url`)).url, {
    waitUntil: 'networkidle',
  });
  await button(page, 'PDF').click();
  await expect(page.getByRole('img', { name: /Page 1 of/ })).toBeVisible();
  await expect(button(page, 'Sign')).toBeDisabled();
  expect((await read()).status).toBe('sent');
});
