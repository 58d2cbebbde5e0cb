import { afterAll, beforeAll, expect, test } from 'vitest';
import { cvLines, pdfCv } from '../../testing/cv-files.js';
import { startServer } from '../../testing/server.js';

let server, company, recruiter;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  recruiter = company.recruiter;
});
afterAll(() => server.stop());

const scored = ({ application }) => recruiter.get(`/applications/${application.id}`);
const correct = ({ candidate }, fields) => recruiter.patch(`/candidates/${candidate.id}`, fields);
const upload = async (person, cv, ...more) => company.readCv(person, await pdfCv([...cvLines(cv), ...more]));
async function require({ id }, requirements) {
  const { version } = await recruiter.get(`/requisitions/${id}`);
  await recruiter.patch(`/requisitions/${id}`, { version, ...requirements });
}

test('a CV scores its application and fills only empty fields', async () => {
  const person = await company.applicant(await company.openRequisition(), {
    name: 'Mei L. Tan',
    phone: '030 1234',
  });
  expect((await scored(person)).score).toBeNull();
  await upload(person);
  expect(await scored(person)).toMatchObject({
    score: 58,
    scoreBreakdown: { skills: 30, experience: 12.5, education: 15 },
    matchedSkills: ['SQL'],
    stageName: 'Applied',
  });
  expect(await recruiter.get(`/candidates/${person.candidate.id}`)).toMatchObject({
    name: 'Mei L. Tan',
    phone: '030 1234',
    yearsExperience: 2,
    educationLevel: 'bachelor',
  });
});

test('C and R are not found in "React, CSS, R&D"; an alias and an unlisted skill are', async () => {
  const job = await company.openRequisition({ requiredSkills: ['C', 'R', 'PostgreSQL', 'Glassblowing'] });
  const person = await company.applicant(job);
  await upload(
    person,
    { skills: ['React', 'CSS', 'R&D', 'Postgres'] },
    '# Interests',
    'Taught glassblowing.',
  );
  expect((await scored(person)).matchedSkills).toEqual(['PostgreSQL', 'Glassblowing']);
});

test('corrections outrank the CV, and survive a second reading', async () => {
  const person = await company.applicant(await company.openRequisition());
  await upload(person);
  await correct(person, { yearsExperience: 4 });
  expect((await scored(person)).score).toBe(70);
  await correct(person, { skills: ['python'] });
  await upload(person);
  expect(await scored(person)).toMatchObject({ score: 70, matchedSkills: ['Python'] });
  await correct(person, { skills: ['Python', 'SQL'] });
  expect((await scored(person)).score).toBe(100);
});

test('each application is scored on its own CV', async () => {
  const first = await company.applicant(await company.openRequisition());
  const { candidate } = first;
  const requisitionId = (await company.openRequisition()).id;
  const second = {
    candidate,
    application: await recruiter.post('/applications', { candidateId: candidate.id, requisitionId }),
  };
  await upload(first);
  await upload(second, { skills: ['Python'], years: 4 });
  expect(await scored(first)).toMatchObject({ score: 58, matchedSkills: ['SQL'] });
  expect(await scored(second)).toMatchObject({ score: 70, matchedSkills: ['Python'] });
});

test('changed requirements rescore every application, however many there are', async () => {
  const job = await company.openRequisition();
  const person = await company.applicant(job, {
    skills: ['SQL'],
    yearsExperience: 2,
    educationLevel: 'bachelor',
  });
  await require(job, { minYears: 2 });
  expect((await scored(person)).score).toBe(70);

  await server.sql(
    `WITH copies AS (
       INSERT INTO "Candidate" (id, "companyId", name, email, source, skills)
       SELECT gen_random_uuid(), $1, 'Copy', n || '@example.com', 'other', '{SQL}' FROM generate_series(1, 450) n RETURNING id)
     INSERT INTO "Application" (id, "companyId", "candidateId", "requisitionId", "stageId", source)
     SELECT gen_random_uuid(), $1, id, $2, $3, 'other' FROM copies`,
    company.id,
    job.id,
    person.application.stageId,
  );
  await require(job, { requiredSkills: ['SQL'], minYears: 0, educationLevel: 'none' });
  await server.jobsDone();
  expect(await server.db.application.count({ where: { requisitionId: job.id, score: 100 } })).toBe(451);
});
