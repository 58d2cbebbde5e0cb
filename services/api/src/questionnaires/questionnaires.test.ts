import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

let server, company, requisition;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  requisition = await company.openRequisition();
});
afterAll(() => server.stop());

const questions = [
  { id: 'why', type: 'text', label: 'Why us?' },
  { id: 'where', type: 'single_choice', label: 'Where?', options: ['Office', 'Home'] },
  { id: 'pay', type: 'number', label: 'Expected pay' },
];
const answersOf = (values) => Object.entries(values).map(([questionId, value]) => ({ questionId, value }));
const answers = answersOf({ why: 'The team', where: 'Home', pay: '62.500,50' });

async function sent({ named = true } = {}) {
  const { candidate, application } = await company.applicant(requisition);
  const { id } = await company.recruiter.post('/questionnaires', { title: 'Basics', questions });
  const send = () =>
    company.recruiter.post(`/questionnaires/${id}/send`, {
      candidateId: candidate.id,
      applicationId: named ? application.id : null,
    });
  await send();
  const { token } = await server.mailedLink(candidate.email, 'questionnaire');
  const answer = (body) => server.anyone.try('POST', `/public/questionnaires/${token}/answers`, body);
  const seenBy = async (member) => (await member.get(`/candidates/${candidate.id}/questionnaires`)).items;
  return { id, candidate, token, send, answer, seenBy };
}

test('answers are taken once, to the questions as they were sent', async () => {
  const { id, token, answer, seenBy } = await sent();
  await company.recruiter.patch(`/questionnaires/${id}`, { questions: [{ type: 'text', label: 'Other' }] });
  await company.recruiter.delete(`/questionnaires/${id}`);
  expect((await server.anyone.get(`/public/questionnaires/${token}`)).questions).toEqual(questions);
  const replies = await Promise.all([answer({ answers }), answer({ answers })]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  const items = await seenBy(company.manager);
  expect(items).toMatchObject([
    { status: 'answered', answers: answersOf({ why: 'The team', where: 'Home', pay: 62_500.5 }) },
  ]);
  expect(JSON.stringify(items)).not.toContain(token);
});

test('a refusal names each question at fault', async () => {
  const { answer } = await sent();
  const { body } = await answer({ answers: answersOf({ where: 'Moon', pay: 'lots' }) });
  expect(Object.keys(body.fields)).toEqual(['why', 'where', 'pay']);
  const lone = { title: 'Bad', questions: [{ type: 'single_choice', label: 'One?', options: ['Yes', ' '] }] };
  expect((await company.recruiter.try('POST', '/questionnaires', lone)).body.fields).toHaveProperty([
    'questions.0.options',
  ]);
});

test('a link dies at its expiry, or when the questionnaire is sent again', async () => {
  const [late, replaced] = [await sent(), await sent()];
  await server.db.questionnaireSend.updateMany({
    where: { candidateId: late.candidate.id },
    data: { expiresAt: new Date() },
  });
  await replaced.send();
  for (const { answer } of [late, replaced]) expect((await answer({ answers })).status).toBe(410);
  expect((await replaced.seenBy(company.recruiter)).map(({ status }) => status)).toEqual(['sent', 'expired']);
});

test('a hiring manager sees only those that name their application, and another company none', async () => {
  const { id, seenBy } = await sent({ named: false });
  expect(await seenBy(company.manager)).toEqual([]);
  expect((await (await server.newCompany()).admin.try('DELETE', `/questionnaires/${id}`)).status).toBe(404);
});
