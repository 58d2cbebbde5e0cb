import { randomUUID } from 'node:crypto';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { cvLines, pdfCv } from '../../testing/cv-files.js';
import { address, startServer } from '../../testing/server.js';
import { Database } from '../database/database';
import { Events } from '../events/events';

let server, company, recruiter, job;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  recruiter = company.recruiter;
  job = await company.openRequisition({ headcount: 5 });
});
afterAll(() => server.stop());

const record = ({ candidate }) => `/candidates/${candidate.id}`;
const bodies = async (member, person) =>
  (await member.get(`${record(person)}/timeline`)).items.map(({ body }) => body);
const note = (member, person, body, rest) =>
  member.try('POST', `${record(person)}/notes`, { id: randomUUID(), body, ...rest });
const found = async (member, query) => (await member.get(`/candidates?${query}`)).items.map(({ id }) => id);

test('an email is unique without case or spaces, even when two people add it at once', async () => {
  const person = { name: 'Ana Silva', email: address('ana'), source: 'referral' };
  const add = (email) => recruiter.try('POST', '/candidates', { ...person, email });
  const replies = await Promise.all([add(person.email), add(` ${person.email.toUpperCase()} `)]);
  const [made, refused] = replies.toSorted((a, b) => a.status - b.status);
  expect([made.status, refused.status, refused.body.candidateId]).toEqual([201, 409, made.body.id]);
});

test('details that were refused as a duplicate fill gaps and overwrite nothing', async () => {
  const person = await company.applicant(job, { skills: ['SQL'], yearsExperience: 3 });
  const again = {
    name: 'M. Tan',
    email: person.candidate.email,
    source: 'referral',
    phone: '030 1234',
    skills: ['sql', 'Python'],
    yearsExperience: 9,
  };
  const merged = await recruiter.post(`${record(person)}/details`, { ...again, requisitionId: job.id });
  expect(merged).toMatchObject({
    name: 'Mei Tan',
    phone: '030 1234',
    skills: ['SQL', 'Python'],
    yearsExperience: 3,
  });
  expect(merged.applications).toMatchObject([{ matchedSkills: ['SQL', 'Python'] }]);
  expect((await bodies(recruiter, person))[0]).toMatch(/Name: M\. Tan\nExperience: 9 years$/);
});

test('a merge keeps the application that is further along, with the history of both', async () => {
  const kept = await company.applicant(job, { skills: ['SQL'] });
  const duplicate = await company.applicant(job, { name: 'Tan Mei', phone: '0171 555', skills: ['Python'] });
  const other = await company.openRequisition({ title: 'Controller' });
  await recruiter.post('/applications', { candidateId: duplicate.candidate.id, requisitionId: other.id });
  await company.move(kept, 'Rejected');
  await company.move(duplicate, 'Screening');
  await note(recruiter, kept, 'First note', { applicationId: kept.application.id });
  await note(recruiter, duplicate, 'Second note');

  const merged = await recruiter.post(`${record(kept)}/merge`, { duplicateId: duplicate.candidate.id });
  expect(merged).toMatchObject({ name: 'Mei Tan', phone: '0171 555', skills: ['SQL', 'Python'] });
  expect(merged.applications).toMatchObject([
    { requisitionTitle: 'Controller' },
    {
      id: duplicate.application.id,
      stageName: 'Screening',
      appliedAt: kept.application.appliedAt,
      score: 60,
    },
  ]);
  const history = await bodies(recruiter, kept);
  expect(history).toEqual(
    expect.arrayContaining(['First note', 'Second note', 'Moved from Applied to Rejected.']),
  );
  expect(history[0]).toContain(duplicate.candidate.email);
  expect(await server.db.stageMove.count({ where: { applicationId: duplicate.application.id } })).toBe(4);
  expect((await recruiter.try('GET', record(duplicate))).status).toBe(404);
});

test('merging two hires of one person frees a seat', async () => {
  const pair = await company.openRequisition({ headcount: 2 });
  const people = [await company.applicant(pair), await company.applicant(pair)];
  for (const person of people) await company.move(person, 'Hired');
  await recruiter.post(`${record(people[0])}/merge`, { duplicateId: people[1].candidate.id });
  expect(await recruiter.get(`/requisitions/${pair.id}`)).toMatchObject({ filled: 1, status: 'open' });
});

test('a note is saved once however often it is sent, and the timeline pages without gaps', async () => {
  const person = await company.applicant(job);
  const id = randomUUID();
  const replies = await Promise.all([1, 2, 3].map(() => note(recruiter, person, 'Once', { id })));
  expect(replies.map(({ status }) => status)).toEqual([201, 201, 201]);
  expect((await note(company.admin, person, 'Mine', { id })).status).toBe(409);
  expect((await note(recruiter, person, 'x'.repeat(20_001))).body.fields.body).toContain('20,000');

  const first = await recruiter.get(`${record(person)}/timeline?limit=1`);
  const second = await recruiter.get(`${record(person)}/timeline?limit=1&cursor=${first.nextCursor}`);
  expect([first.items[0].body, second.items[0].body, second.nextCursor]).toEqual([
    'Once',
    'Added to Data Analyst.',
    null,
  ]);
});

test("a hiring manager sees nothing of a shared candidate's other application", async () => {
  const { manager, invite, applicant, openRequisition, readCv } = company;
  const theirs = await applicant(job);
  const secret = await openRequisition({
    hiringManagerId: (await invite('hiring_manager')).id,
    requiredSkills: [],
    minYears: 0,
  });
  const { candidate } = theirs;
  const hidden = await recruiter.post('/applications', {
    candidateId: candidate.id,
    requisitionId: secret.id,
  });
  const stranger = await applicant(secret);
  await readCv(theirs, await pdfCv([...cvLines(), 'Ran the aardvark reports.']));
  await readCv({ candidate, application: hidden }, pdfCv([...cvLines(), 'Led the zeppelin project.']));
  await note(recruiter, theirs, 'For the other job', { applicationId: hidden.id });
  await note(recruiter, theirs, 'For recruiters');
  await note(recruiter, theirs, 'For this job', { applicationId: theirs.application.id });
  await note(manager, theirs, 'My own');

  expect(await manager.get(record(theirs))).toMatchObject({
    applications: [{ requisitionId: job.id }],
    actions: ['note'],
  });
  const seen = await bodies(manager, theirs);
  expect(seen.filter((body) => /^(For|My)/.test(body))).toEqual(['My own', 'For this job']);
  expect((await manager.get('/candidates?q=aardvark')).items).toMatchObject([
    { id: candidate.id, score: 58, applicationCount: 1 },
  ]);
  expect(await found(manager, 'q=zeppelin')).toEqual([]);
  expect((await recruiter.get('/candidates?q=zeppelin')).items).toMatchObject([
    { score: 100, applicationCount: 2 },
  ]);
  expect(await found(manager, `requisitionId=${secret.id}`)).toEqual([]);
  expect((await manager.get(`/applications?requisitionId=${secret.id}`)).items).toEqual([]);

  for (const path of [record(stranger), `${record(stranger)}/timeline`, `/applications/${hidden.id}`]) {
    expect((await manager.try('GET', path)).status).toBe(404);
  }
  expect((await note(manager, stranger, 'Hello')).status).toBe(404);
  expect((await note(manager, theirs, 'Hello', { applicationId: hidden.id })).status).toBe(404);
  const move = { stageId: hidden.stageId };
  expect((await manager.try('POST', `/applications/${theirs.application.id}/stage`, move)).status).toBe(403);
});

test("another company's ids are unknown, in paths, bodies and filters", async () => {
  const ours = await company.applicant(job);
  const other = await server.newCompany();
  const theirs = await other.applicant(await other.openRequisition());
  const calls = [
    ['GET', record(theirs)],
    ['PATCH', record(theirs), { name: 'Changed' }],
    ['GET', `/candidates?requisitionId=${theirs.application.requisitionId}`],
    ['GET', `/candidates?stageId=${theirs.application.stageId}`],
    ['POST', `${record(ours)}/merge`, { duplicateId: theirs.candidate.id }],
    ['POST', '/applications', { candidateId: theirs.candidate.id, requisitionId: job.id }],
    ['POST', `/applications/${theirs.application.id}/stage`, { stageId: ours.application.stageId }],
    ['POST', `/applications/${ours.application.id}/stage`, { stageId: theirs.application.stageId }],
  ];
  for (const call of calls) expect([call[1], (await recruiter.try(...call)).status]).toEqual([call[1], 404]);
  expect(await found(recruiter, `q=${theirs.candidate.email}`)).toEqual([]);
});

test('erasing anonymises the record, takes it out of search and Home, and keeps its application', async () => {
  const person = await company.applicant(job, { name: 'Quirina Vanish', phone: '0170 999', skills: ['SQL'] });
  await note(recruiter, person, 'Spoke to Quirina');
  const newApplicants = async () => (await recruiter.get('/home')).counts.newApplicants;
  const before = await newApplicants();
  const { id: candidateId } = person.candidate;
  await server.app
    .get(Database)
    .transaction({ companyId: company.id }, (db) =>
      server.app
        .get(Events)
        .emit(db, 'candidateErased', { candidateId, applicationIds: [person.application.id] }),
    );

  const erased = await recruiter.get(record(person));
  expect(JSON.stringify(erased)).not.toMatch(/Quirina|0170 999|mei\./);
  expect(erased).toMatchObject({
    skills: [],
    actions: [],
    applications: [{ stageName: 'Applied', score: null, actions: [] }],
  });
  expect(await bodies(recruiter, person)).toEqual([]);
  expect(await server.sql('SELECT 1 FROM "CandidateWords" WHERE "candidateId" = $1', candidateId)).toEqual(
    [],
  );
  expect(await found(recruiter, 'limit=100')).not.toContain(candidateId);
  expect(await newApplicants()).toBe(before - 1);
  expect((await note(recruiter, person, 'Late')).body.code).toBe('candidate_erased');
});
