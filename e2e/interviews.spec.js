import { calendarHost, event, ics } from '../services/api/testing/calendar-files.js';
import { button, choose, expect, inDays, test, text } from './support/test.js';

test('acceptance 8: an interview at 10:30 warns of a busy block from 10:00 to 11:00', async ({
  page,
  open,
  company,
}) => {
  const { recruiter, manager } = company;
  const { application } = await company.applicant(await company.openRequisition());
  const day = inDays(3).slice(0, 10);
  await recruiter.patch('/me', { timeZone: 'UTC' });
  await manager.post('/busy-blocks', { start: `${day}T10:00:00Z`, end: `${day}T11:00:00Z` });

  await open(recruiter, `/interviews/new?applicationId=${application.id}`);
  await page.getByLabel('Date', { exact: true }).fill(day);
  await page.getByLabel('Time (UTC)').fill('10:30');
  await choose(page, 'Interviewers', 'Max Manager');
  await button(page, 'Done').click();
  await expect(text(page, 'Max Manager is busy 10:00–11:00')).toBeVisible();

  await page.getByLabel('Location or video link').fill('Room 2');
  await button(page, 'Schedule and invite').click();
  await expect(page.getByRole('dialog')).toContainText('Save despite the conflict?');
  expect((await recruiter.get('/interviews')).items).toEqual([]);
  await button(page, 'Save anyway').click();
  await expect(text(page, 'Interview scheduled')).toBeVisible();

  await open(recruiter, '/calendar?view=agenda');
  await expect(text(page, '10:30–11:15 · Data Analyst · Room 2')).toBeVisible();
  await expect(text(page, 'Max Manager is busy')).toBeVisible();
  await choose(page, 'Person', 'Ada Admin');
  await expect(text(page, 'Nothing in these two weeks')).toBeVisible();
});

test('Home leads an interviewer to the feedback that they owe', async ({ page, open, company }) => {
  const { recruiter, manager } = company;
  const { application } = await company.applicant(await company.openRequisition());
  const { id } = await recruiter.post('/interviews', {
    applicationId: application.id,
    start: inDays(-1),
    durationMin: 30,
    interviewerIds: [manager.id],
    location: 'Room 2',
  });
  await open(manager, '/');
  await text(page, 'Give feedback on Mei Tan').click();
  await button(page, '4 · Yes').click();
  await page.getByLabel('What stood out?').fill('Knows her SQL.');
  await button(page, 'Save feedback').click();
  await expect(text(page, 'Feedback saved')).toBeVisible();
  await expect(text(page, 'Give feedback on Mei Tan')).toBeHidden();

  await open(recruiter, `/interviews/${id}`);
  await expect(text(page, 'Knows her SQL.')).toBeVisible();
  await button(page, 'Mark as done').click();
  await expect(text(page, /^Done$/)).toBeVisible();
});

test('by default, a calendar on a private network is refused without being asked', async ({
  page,
  open,
  company,
}) => {
  const host = await calendarHost({ body: ics(event('a', 'DTSTART;VALUE=DATE:20270301')) });
  await open(company.manager, '/settings/schedule');
  await page.getByLabel('Calendar address').fill(host.address);
  await button(page, 'Connect').click();
  await expect(text(page, /leads to a private network/)).toBeVisible();
  expect(host.requests).toBe(0);
  host.stop();
});
