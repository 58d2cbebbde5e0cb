import { button, expect, test, text } from './support/test.js';

test('a questionnaire is built, sent, answered from its link and read on the record', async ({
  page,
  open,
  company,
  product,
}) => {
  const { recruiter } = company;
  const { candidate } = await company.applicant(await company.openRequisition());
  await open(recruiter, '/settings/questionnaires');
  await button(page, 'New questionnaire').click();
  await page.getByLabel('Title').fill('Before we talk');
  await page.getByLabel('What do you ask?').fill('Where do you work best?');
  await button(page, 'Single choice').click();
  await page.getByLabel('Options').fill('Office\nHome\n');
  await button(page, 'Add question').click();
  await page.getByLabel('What do you ask?').last().fill('Weeks of notice');
  await button(page, 'Number').last().click();
  await button(page, 'Save questionnaire').click();
  await expect(text(page, '2 questions')).toBeVisible();

  const record = `/candidates/${candidate.id}?tab=questionnaires`;
  await open(recruiter, record);
  await button(page, 'Send questionnaire').click();
  await button(page, 'Email the link').click();
  await expect(text(page, /Open until/)).toBeVisible();

  await page.goto((await product.mailedLink(candidate.email, 'questionnaire')).link, {
    waitUntil: 'networkidle',
  });
  await page.getByLabel('Weeks of notice').fill('4,5');
  await button(page, 'Send answers').click();
  await expect(text(page, 'Choose one.')).toBeVisible();
  await page.getByLabel('Home').check();
  await button(page, 'Send answers').click();
  await expect(text(page, /has your answers/)).toBeVisible();

  await open(recruiter, record);
  await expect(text(page, /^Answered$/)).toBeVisible();
  await expect(text(page, '4.5')).toBeVisible();
});

test('an email written in the app reaches the candidate and the timeline', async ({
  page,
  open,
  company,
  product,
}) => {
  const { candidate, application } = await company.applicant(await company.openRequisition());
  await open(company.recruiter, `/emails/new?candidateId=${candidate.id}&applicationId=${application.id}`);
  await page.getByLabel('Subject').fill('Next steps');
  await page.getByLabel('Message').fill('Could you send a reference?');
  await button(page, 'Send email').click();
  await expect.poll(() => product.mailsTo(candidate.email)).toMatchObject([{ subject: 'Next steps' }]);
  await open(company.manager, `/candidates/${candidate.id}?tab=timeline`);
  await expect(text(page, 'Could you send a reference?')).toBeVisible();
});
