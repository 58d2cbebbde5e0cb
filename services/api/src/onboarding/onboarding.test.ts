import { shiftDay } from '@hiring/shared/format';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { inDays, startServer } from '../../testing/server.js';

let server, company;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
});
afterAll(() => server.stop());

const pathOf = ({ application }) => `/applications/${application.id}/onboarding`;

async function signed(within = company, terms = {}) {
  const person = await within.applicant(await within.openRequisition());
  return { ...person, offer: await within.signedOffer(person, terms) };
}

test('onboarding needs a signed offer', async () => {
  const person = await company.applicant(await company.openRequisition());
  await company.sentOffer(person);
  expect((await company.recruiter.try('POST', pathOf(person), {})).status).toBe(409);
  expect(await company.recruiter.get(pathOf(person))).toMatchObject({ started: false, actions: [] });
});

test('it starts once, even when asked twice at the same moment, and no task starts overdue', async () => {
  const person = await signed(company, { startDate: inDays(9).slice(0, 10) });
  const [one, two] = await Promise.all([
    company.recruiter.post(pathOf(person)),
    company.admin.post(pathOf(person)),
  ]);
  expect(one.items).toHaveLength(7);
  expect(two.items).toEqual(one.items);
  expect(one.items[0].due >= inDays(0).slice(0, 10)).toBe(true);
});

test("tasks follow the company's checklist, reach their owners, and leave Home when ticked", async () => {
  const own = await server.newCompany();
  const { admin, recruiter, manager } = own;
  const items = [
    { title: 'Order a laptop', owner: 'hiring_manager', dueDays: -7 },
    { title: 'Add to payroll', owner: admin.id, dueDays: 2 },
  ];
  await recruiter.put('/onboarding-checklist', { items });
  const person = await signed(own);
  const [laptop, payroll] = (await recruiter.post(pathOf(person))).items;
  expect(laptop).toMatchObject({
    ownerId: manager.id,
    due: shiftDay(person.offer.startDate, -7),
    done: false,
  });
  expect(payroll).toMatchObject({ ownerId: admin.id, due: shiftDay(person.offer.startDate, 2) });

  const onHome = async () => (await manager.get('/home')).todos.filter(({ kind }) => kind === 'task');
  expect(await onHome()).toMatchObject([{ title: 'Order a laptop' }]);
  expect((await manager.get(pathOf(person))).items).toMatchObject([{ id: laptop.id, actions: ['tick'] }]);
  const change = async (task, body) =>
    (await manager.try('PATCH', `/onboarding-tasks/${task.id}`, body)).status;
  expect(await change(payroll, { done: true })).toBe(404);
  expect(await change(laptop, { title: 'Nothing' })).toBe(403);
  expect(await change(laptop, { done: true })).toBe(200);
  expect(await onHome()).toEqual([]);

  expect((await company.admin.try('PATCH', `/onboarding-tasks/${payroll.id}`, { done: true })).status).toBe(
    404,
  );
  expect((await company.admin.try('PUT', '/onboarding-checklist', { items })).status).toBe(404);
});

test("a leaver's open tasks go to an admin, and the list of them pages by due date", async () => {
  const leaver = await company.invite('recruiter');
  const person = await signed();
  await company.recruiter.post(pathOf(person));
  for (const due of ['2020-01-02', '2020-01-01']) {
    await company.recruiter.post('/onboarding-tasks', {
      applicationId: person.application.id,
      title: 'Badge',
      ownerId: leaver.id,
      due,
    });
  }
  await company.admin.patch(`/members/${leaver.id}`, { active: false });
  const first = await company.admin.get('/onboarding-tasks?limit=1');
  const second = await company.admin.get(`/onboarding-tasks?limit=1&cursor=${first.nextCursor}`);
  expect([...first.items, ...second.items].map(({ due }) => due)).toEqual(['2020-01-01', '2020-01-02']);
});

test("tasks leave their owners' lists when the offer is void, and go with the candidate's data", async () => {
  const own = await server.newCompany();
  const person = await signed(own);
  await own.recruiter.post(pathOf(person));
  expect((await own.manager.get('/onboarding-tasks')).items).not.toEqual([]);
  await own.admin.post(`/offers/${person.offer.id}/void`, { reason: 'The hire fell through' });
  expect((await own.manager.get('/onboarding-tasks')).items).toEqual([]);

  const { id } = await own.admin.post('/deletion-requests', { candidateId: person.candidate.id });
  await own.admin.post(`/deletion-requests/${id}/complete`, {});
  expect(await server.db.onboardingTask.count({ where: { companyId: own.id } })).toBe(0);
});

test('tasks follow an application that is merged into another', async () => {
  const requisition = await company.openRequisition();
  const [kept, duplicate] = [await company.applicant(requisition), await company.applicant(requisition)];
  await company.signedOffer(duplicate);
  await company.recruiter.post(pathOf(duplicate));
  await company.move(kept, 'Offer');
  await company.recruiter.post(`/candidates/${kept.candidate.id}/merge`, {
    duplicateId: duplicate.candidate.id,
  });
  const [application] = (await company.recruiter.get(`/applications?requisitionId=${requisition.id}`)).items;
  expect((await company.recruiter.get(pathOf({ application }))).items).toHaveLength(7);
});
