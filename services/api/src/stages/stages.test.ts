import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const names = ({ items }) => items.map(({ name }) => name).join(' ');

test('an admin adds, renames and reorders stages, and the first stays one in progress', async () => {
  const { admin, recruiter } = await server.newCompany();
  expect((await recruiter.try('POST', '/stages', { name: 'Task' })).status).toBe(403);
  expect((await admin.try('POST', '/stages', { name: 'OFFER' })).status).toBe(409);
  const added = await admin.post('/stages', { name: 'Task' });
  await admin.patch(`/stages/${added.id}`, { name: 'Trial' });
  const stages = await recruiter.get('/stages');
  expect(names(stages)).toBe('Applied Screening Interview Offer Trial Hired Rejected');

  const reorder = (...places) =>
    admin.try('PUT', '/stages/order', { stageIds: places.map((at) => stages.items[at].id) });
  expect((await reorder(5, 0, 1, 2, 3, 4, 6)).status).toBe(409);
  expect((await reorder(0, 1, 2, 3, 4, 5, 5)).status).toBe(400);
  await reorder(0, 1, 4, 2, 3, 5, 6);
  expect(names(await admin.get('/stages'))).toBe('Applied Screening Trial Interview Offer Hired Rejected');
});

test('removing a stage moves its applications on, and never hires or rejects them', async () => {
  const { admin, stageId, move, applicant, openRequisition } = await server.newCompany();
  const person = await applicant(await openRequisition());
  await move(person, 'Screening');
  const remove = async (name, to) =>
    admin.try('DELETE', `/stages/${await stageId(name)}${to ? `?moveTo=${await stageId(to)}` : ''}`);

  expect((await remove('Screening')).body.code).toBe('stage_in_use');
  expect((await remove('Screening', 'Hired')).status).toBe(400);
  expect((await remove('Hired')).body.code).toBe('last_stage');
  expect(names((await remove('Screening', 'Interview')).body)).toBe('Applied Interview Offer Hired Rejected');
  expect((await admin.get(`/applications/${person.application.id}`)).stageName).toBe('Interview');
  const { items } = await admin.get(`/candidates/${person.candidate.id}/timeline`);
  expect(items[0].body).toBe('Moved from Screening to Interview, because Screening was removed.');
});
