import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

let server, company, recruiter;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  recruiter = company.recruiter;
});
afterAll(() => server.stop());

const timeline = async ({ candidate }) => (await recruiter.get(`/candidates/${candidate.id}/timeline`)).items;
const read = ({ application }) => recruiter.get(`/applications/${application.id}`);
const tryMove = async (people, stage, rest = {}) =>
  recruiter.try('POST', '/applications/stage', {
    applicationIds: people.map(({ application }) => application.id),
    stageId: await company.stageId(stage),
    ...rest,
  });
const applicants = (job, count) => Promise.all(Array.from({ length: count }, () => company.applicant(job)));

test('a move is stored as data and on the timeline, and repeating it adds nothing', async () => {
  const person = await company.applicant(await company.openRequisition());
  await company.move(person, 'Interview');
  await company.move(person, 'Interview');
  expect((await timeline(person)).filter(({ type }) => type === 'stage_change')).toMatchObject([
    { body: 'Moved from Applied to Interview.', authorName: 'Rita Recruiter' },
  ]);
  const moves = await server.db.stageMove.findMany({
    where: { applicationId: person.application.id },
    orderBy: { at: 'asc' },
  });
  expect(moves).toMatchObject([
    { fromStageId: null },
    {
      fromStageId: await company.stageId('Applied'),
      toStageId: await company.stageId('Interview'),
      memberId: recruiter.id,
    },
  ]);
});

test('a hire fills a seat and closes a full requisition; undoing it reopens', async () => {
  const job = await company.openRequisition();
  const person = await company.applicant(job);
  expect((await company.move(person, 'Hired')).hiredAt).not.toBeNull();
  expect(await recruiter.get(`/requisitions/${job.id}`)).toMatchObject({ filled: 1, status: 'closed' });
  expect((await company.move(person, 'Offer')).hiredAt).toBeNull();
  expect(await recruiter.get(`/requisitions/${job.id}`)).toMatchObject({ filled: 0, status: 'open' });
});

test('of hires that race for two seats, exactly two succeed', async () => {
  const job = await company.openRequisition({ headcount: 2 });
  const replies = await Promise.all((await applicants(job, 5)).map((person) => tryMove([person], 'Hired')));
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 200, 409, 409, 409]);
  expect((await recruiter.get(`/requisitions/${job.id}`)).filled).toBe(2);
});

test('a bulk move that cannot be completed moves nobody', async () => {
  const job = await company.openRequisition({ headcount: 2 });
  const people = await applicants(job, 3);
  expect((await tryMove(people, 'Hired')).status).toBe(409);
  expect((await tryMove([...people, { application: { id: randomUUID() } }], 'Screening')).status).toBe(404);
  expect((await Promise.all(people.map(read))).map(({ stageName }) => stageName)).toEqual(
    Array(3).fill('Applied'),
  );
  expect((await recruiter.get(`/requisitions/${job.id}`)).filled).toBe(0);
});

test('a rejection keeps its reason on the timeline, and out of the email', async () => {
  const person = await company.applicant(await company.openRequisition(), { name: 'Ana {job} Silva' });
  const email = { subject: 'About {job}', body: 'Dear {name},\n\nNot this time.' };
  expect((await tryMove([person], 'Screening', { email })).status).toBe(400);
  expect((await tryMove([person], 'Rejected', { email: { ...email, body: 'Dear {first}' } })).status).toBe(
    400,
  );
  expect((await tryMove([person], 'Rejected', { email, reason: 'No SQL' })).body).toEqual({ moved: 1 });

  await server.jobsDone();
  const [mail] = await server.mailsTo(person.candidate.email);
  expect(mail.subject).toBe('About Data Analyst');
  expect(mail.text).toContain('Dear Ana {job} Silva,');
  expect(mail.text).not.toContain('No SQL');
  expect(await timeline(person)).toMatchObject([
    { type: 'email_out', delivery: 'not_set_up' },
    { body: 'Moved from Applied to Rejected.\nReason: No SQL' },
    { body: 'Added to Data Analyst.' },
  ]);
});

test('closing with "reject" rejects the three active applicants and leaves the hire', async () => {
  const job = await company.openRequisition({ headcount: 2 });
  const [hired, ...others] = await applicants(job, 4);
  await company.move(hired, 'Hired');
  await recruiter.post(`/requisitions/${job.id}/close`, { openApplications: 'reject' });
  expect((await read(hired)).stageKind).toBe('hired');
  for (const person of others) {
    expect((await read(person)).stageKind).toBe('rejected');
    expect((await timeline(person))[0].body).toContain('The requisition was closed.');
  }
});

test('a candidate applies once to a requisition, and not to a draft', async () => {
  const job = await company.openRequisition();
  const { candidate } = await company.applicant(job);
  const apply = async ({ id }) =>
    (await recruiter.try('POST', '/applications', { candidateId: candidate.id, requisitionId: id })).body
      .code;
  expect(await apply(job)).toBe('already_applied');
  expect(await apply(await company.draftRequisition())).toBe('not_hiring');
});
