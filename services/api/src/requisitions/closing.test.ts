import { afterAll, beforeAll, expect, test } from 'vitest';
import { until } from '../../testing/product.js';
import { startServer } from '../../testing/server.js';

let server, company, admin, recruiter, manager;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  ({ admin, recruiter, manager } = company);
});
afterAll(() => server.stop());

const at = ({ id }, action = '') => `/requisitions/${id}${action && `/${action}`}`;
const submit = async (fields) =>
  recruiter.try('POST', at(await company.draftRequisition(fields), 'submit'), {});
const byStage = async (job) =>
  Object.fromEntries(
    (await admin.get(at(job))).stages.flatMap(({ name, count }) => (count ? [[name, count]] : [])),
  );

async function hire(job) {
  const person = await company.applicant(job);
  await company.move(person, 'Hired');
  return person;
}

test('the last hire closes a requisition and frees no budget; undoing it reopens', async () => {
  const { id: departmentId } = await company.department(1);
  const job = await company.openRequisition({ departmentId });
  const person = await hire(job);
  expect(await admin.get(at(job))).toMatchObject({ status: 'closed', filled: 1 });
  expect((await submit({ departmentId })).body.shortfall).toBe(1);
  expect((await recruiter.try('POST', at(job, 'reopen'), {})).status).toBe(409);

  await company.move(person, 'Offer');
  expect(await admin.get(at(job))).toMatchObject({ status: 'open', filled: 0, closedAt: null });
});

test('a requisition that closes itself keeps its applicants, and asks on Home what to do with them', async () => {
  const job = await company.openRequisition();
  await company.applicant(job);
  await hire(job);
  const prompts = async () => (await recruiter.get('/home')).todos.filter(({ path }) => path === at(job));
  expect(await byStage(job)).toEqual({ Applied: 1, Hired: 1 });
  expect(await prompts()).toMatchObject([{ detail: 'Reject or keep the other applicants' }]);

  await recruiter.post(at(job, 'settle'), { openApplications: 'reject' });
  expect(await byStage(job)).toEqual({ Rejected: 1, Hired: 1 });
  expect(await prompts()).toEqual([]);
});

test('closing can email those it rejects, and spares whoever has signed or been erased', async () => {
  const job = await company.openRequisition({ headcount: 2, title: 'Welder' });
  const [waiting, signed, erased] = [
    await company.applicant(job, { name: 'Ada Obi' }),
    await company.applicant(job),
    await company.applicant(job),
  ];
  await company.signedOffer(signed);
  const request = await admin.post('/deletion-requests', { candidateId: erased.candidate.id });
  await admin.post(`/deletion-requests/${request.id}/complete`, {});
  const email = { subject: 'About {job}', body: 'Dear {name}, the job has gone.' };
  const keeping = await recruiter.try('POST', at(job, 'close'), { openApplications: 'keep', email });
  expect(keeping.body.fields).toEqual({ email: 'Only a rejection sends an email.' });

  await recruiter.post(at(job, 'close'), { openApplications: 'reject', email });
  expect(await byStage(job)).toEqual({ Applied: 1, Rejected: 2 });
  const mail = await until('the email', async () => (await server.mailsTo(waiting.candidate.email))[0]);
  expect(mail).toMatchObject({ subject: 'About Welder', text: expect.stringContaining('Dear Ada Obi,') });
  expect(
    await server.sql(`SELECT "candidateId" FROM "TimelineEntry" WHERE subject = 'About Welder'`),
  ).toEqual([{ candidateId: waiting.candidate.id }]);
});

test('closing asks about open applications, and rejects them in one step without touching the hire', async () => {
  const job = await company.openRequisition({ headcount: 3 });
  const hired = await hire(job);
  const others = [await company.applicant(job), await company.applicant(job), await company.applicant(job)];
  expect((await recruiter.try('POST', at(job, 'close'), {})).body).toMatchObject({ openApplications: 3 });
  expect((await manager.try('POST', at(job, 'close'), { openApplications: 'keep' })).status).toBe(403);

  await recruiter.post(at(job, 'close'), { openApplications: 'reject', reason: 'Plans changed' });
  expect(await byStage(job)).toEqual({ Rejected: 3, Hired: 1 });
  for (const { candidate } of others) {
    const { items } = await recruiter.get(`/candidates/${candidate.id}/timeline`);
    expect(items).toContainEqual(
      expect.objectContaining({ type: 'stage_change', body: expect.stringContaining('Rejected') }),
    );
  }
  await company.move(hired, 'Offer');
  expect(await admin.get(at(job))).toMatchObject({
    status: 'closed',
    filled: 0,
    closeReason: 'Plans changed',
  });
});

test('holding frees no budget, closing does, and reopening checks it again', async () => {
  const { id: departmentId } = await company.department(1);
  const job = await company.openRequisition({ departmentId });
  await recruiter.post(at(job, 'hold'));
  expect((await submit({ departmentId })).status).toBe(409);
  await recruiter.post(at(job, 'close'));
  await company.approvedRequisition({ departmentId });
  expect((await recruiter.try('POST', at(job, 'reopen'), {})).body.shortfall).toBe(1);
  expect((await admin.post(at(job, 'reopen'), { overrideNote: 'Both are needed' })).status).toBe('open');
});

test("a backfill takes over its hire's seat, once", async () => {
  const { id: departmentId } = await company.department(1);
  const { application } = await hire(await company.openRequisition({ departmentId }));
  const replaceable = async () => (await recruiter.get(`/departments/${departmentId}/hires`)).items;
  expect(await replaceable()).toMatchObject([{ id: application.id, name: 'Mei Tan' }]);

  const backfill = { departmentId, reason: 'backfill', replacesApplicationId: application.id };
  expect((await submit({ ...backfill, headcount: 2 })).body.shortfall).toBe(1);
  const rival = (await submit(backfill)).body;
  expect(await company.approvedRequisition(backfill)).toMatchObject({
    status: 'approved',
    replacesName: 'Mei Tan',
  });
  expect((await manager.try('POST', at(rival, 'approve'), { version: rival.version })).body.shortfall).toBe(
    1,
  );
  expect(await replaceable()).toEqual([]);
});

async function backfilled(headcount) {
  const { id: departmentId } = await company.department(headcount);
  const job = await company.openRequisition({ departmentId, headcount });
  const person = await hire(job);
  const terms = { departmentId, reason: 'backfill', replacesApplicationId: person.application.id };
  return { job, person, backfill: await company.approvedRequisition(terms) };
}

test.each([
  [1, 'closed'],
  [2, 'open'],
])('undoing a hire leaves its seat, one of %i, with the backfill', async (headcount, status) => {
  const { job, person } = await backfilled(headcount);
  await company.move(person, 'Rejected');
  expect(await admin.get(at(job))).toMatchObject({ status, headcount: 1, filled: 0 });
  expect((await submit({ departmentId: job.departmentId })).body.shortfall).toBe(1);
});

test('a job that moves to another department leaves a backfilled seat behind', async () => {
  const { job } = await backfilled(2);
  const move = { version: job.version, departmentId: (await company.department(1)).id };
  expect((await recruiter.patch(at(job), move)).budget).toMatchObject({ requested: 1, shortfall: 0 });
});

test('a backfill that moves to another department replaces nobody there', async () => {
  const { backfill } = await backfilled(1);
  const { id: departmentId } = await company.department(1);
  const waiting = await recruiter.patch(at(backfill), { version: backfill.version, departmentId });
  expect(waiting.replacesName).toBe('Mei Tan');
  expect(await manager.post(at(backfill, 'approve'), { version: waiting.version })).toMatchObject({
    departmentId,
    replacesName: null,
  });
});

test('seats cannot be cut below the hires, and cutting to them closes it', async () => {
  const job = await company.openRequisition({ headcount: 3 });
  await hire(job);
  await hire(job);
  const cut = (headcount) => recruiter.try('PATCH', at(job), { version: job.version, headcount });
  expect((await cut(1)).body.code).toBe('seats_taken');
  expect((await cut(2)).body.status).toBe('closed');
});

test('a change for more seats outlives the last hire, and reopens the job when approved', async () => {
  const job = await company.openRequisition();
  await recruiter.patch(at(job), { version: job.version, headcount: 2 });
  await hire(job);
  const { status, version } = await manager.get(at(job));
  expect(status).toBe('closed');
  expect(await manager.post(at(job, 'approve'), { version })).toMatchObject({ status: 'open', headcount: 2 });
});

test("moving to another department needs room there for the job's hires too", async () => {
  const job = await company.openRequisition({ headcount: 2 });
  await hire(job);
  const move = { version: job.version, departmentId: (await company.department(1)).id };
  expect((await recruiter.try('PATCH', at(job), move)).body.shortfall).toBe(1);
});
