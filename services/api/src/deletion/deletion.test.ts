import { afterAll, beforeAll, expect, test } from 'vitest';
import { address, inDays, PASSWORD, startServer } from '../../testing/server.js';

let server, company, requisition;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  requisition = await company.openRequisition();
});
afterAll(() => server.stop());

const requestFor = ({ id }) => server.db.deletionRequest.findFirst({ where: { candidateId: id } });
const ask = (email) =>
  server.anyone.try('POST', `/public/companies/${company.slug}/deletion-requests`, { email });

test("an applicant's request counts once they press the emailed link's button, and staff cannot take it back", async () => {
  const { candidate } = await company.applicant(requisition);
  const stranger = address('stranger');
  const [known, unknown] = [await ask(` ${candidate.email.toUpperCase()}`), await ask(stranger)];
  expect([known.status, known.text]).toEqual([202, unknown.text]);

  const { token } = await server.mailedLink(candidate.email, 'erase');
  expect(await server.anyone.get(`/public/deletions/${token}`)).toMatchObject({ dueDay: null });
  expect(await requestFor(candidate)).toBeNull();
  const confirm = () => server.anyone.post(`/public/deletions/${token}/confirm`);
  expect((await Promise.all([confirm(), confirm()]))[1].dueDay < inDays(30)).toBe(true);

  const { id } = await requestFor(candidate);
  expect((await company.admin.try('DELETE', `/deletion-requests/${id}`)).status).toBe(403);
  expect((await company.admin.get('/home')).todos).toContainEqual(
    expect.objectContaining({ kind: 'deletion' }),
  );
  await company.admin.post(`/deletion-requests/${id}/complete`);
  expect((await server.anyone.try('GET', `/public/deletions/${token}`)).status).toBe(410);
  expect(await server.mailsTo(stranger)).toEqual([]);
});

test('an applicant can ask by the address of a record that was merged away', async () => {
  const [{ candidate: kept }, { candidate: merged }] = [
    await company.applicant(requisition),
    await company.applicant(requisition),
  ];
  await company.recruiter.post(`/candidates/${kept.id}/merge`, { duplicateId: merged.id });
  await ask(merged.email);
  const { token } = await server.mailedLink(kept.email, 'erase');
  await server.anyone.post(`/public/deletions/${token}/confirm`);
  await company.admin.post(`/deletion-requests/${(await requestFor(kept)).id}/complete`);
  expect((await server.db.candidate.findUnique({ where: { id: kept.id } })).mergedEmails).toEqual([]);
});

test('recruiters ask and can take a mistake back; only an admin of that company completes', async () => {
  const { recruiter, manager } = company;
  const body = { candidateId: (await company.applicant(requisition)).candidate.id };
  expect((await manager.try('POST', '/deletion-requests', body)).status).toBe(403);
  expect((await manager.try('POST', '/deletion-requests', { memberId: recruiter.id })).status).toBe(403);
  const { id } = await recruiter.post('/deletion-requests', body);
  expect((await recruiter.post('/deletion-requests', body)).id).toBe(id);
  expect((await manager.get('/deletion-requests')).items).toEqual([]);

  const complete = async (member) => (await member.try('POST', `/deletion-requests/${id}/complete`)).status;
  expect([await complete(recruiter), await complete((await server.newCompany()).admin)]).toEqual([403, 404]);
  await recruiter.delete(`/deletion-requests/${id}`);
  expect(await complete(company.admin)).toBe(404);
});

test('a request warns the admins once, then completes itself when it is due', async () => {
  const { candidate } = await company.applicant(requisition, { name: 'Nico Near' });
  const { id } = await company.recruiter.post('/deletion-requests', { candidateId: candidate.id });
  const statusWhenDueIn = async (days) => {
    await server.db.deletionRequest.update({ where: { id }, data: { dueAt: inDays(days) } });
    await server.tick('complete-due-deletions');
    await server.jobsDone();
    return (await requestFor(candidate)).status;
  };
  expect([await statusWhenDueIn(2), await statusWhenDueIn(1)]).toEqual(['open', 'open']);
  expect(await server.db.notification.count({ where: { title: 'Deletion is near: Nico Near' } })).toBe(1);
  expect(await statusWhenDueIn(0)).toBe('done');
  expect((await company.admin.get(`/candidates/${candidate.id}`)).name).not.toContain('Nico');
});

test('a request follows its candidate through a merge', async () => {
  const [kept, duplicate] = [await company.applicant(requisition), await company.applicant(requisition)];
  const { id } = await company.recruiter.post('/deletion-requests', { candidateId: duplicate.candidate.id });
  await company.recruiter.post('/deletion-requests', { candidateId: kept.candidate.id });
  await company.recruiter.post(`/candidates/${kept.candidate.id}/merge`, {
    duplicateId: duplicate.candidate.id,
  });
  expect((await requestFor(kept.candidate)).id).toBe(id);
});

test("an applicant's own request stays theirs when it is merged with an earlier one by staff", async () => {
  const { recruiter } = company;
  const [kept, duplicate] = [await company.applicant(requisition), await company.applicant(requisition)];
  const { id, dueAt } = await recruiter.post('/deletion-requests', { candidateId: kept.candidate.id });
  await ask(duplicate.candidate.email);
  const { token } = await server.mailedLink(duplicate.candidate.email, 'erase');
  await server.anyone.post(`/public/deletions/${token}/confirm`);
  await recruiter.post(`/candidates/${kept.candidate.id}/merge`, { duplicateId: duplicate.candidate.id });

  expect((await recruiter.try('DELETE', `/deletion-requests/${id}`)).status).toBe(404);
  expect((await company.admin.try('DELETE', `/deletion-requests/${id}`)).status).toBe(403);
  expect(await requestFor(kept.candidate)).toMatchObject({ requestedBy: null, dueAt: new Date(dueAt) });
});

test('the last admin cannot be deleted', async () => {
  const { admin } = company;
  expect((await admin.try('POST', '/deletion-requests', { memberId: admin.id })).body.code).toBe(
    'last_admin',
  );
});

test("a member's deletion leaves their account at another company alone", async () => {
  const member = await company.invite('recruiter', 'Tia Twice');
  const other = await server.newCompany();
  await other.admin.post('/members', { name: member.name, email: member.email, role: 'recruiter' });
  const { id } = await member.post('/deletion-requests', { memberId: member.id });
  await company.admin.post(`/deletion-requests/${id}/complete`);

  expect((await member.try('GET', '/home')).status).toBe(401);
  const session = await server.anyone.post('/auth/login', { email: member.email, password: PASSWORD });
  expect([session.company.id, session.member.name]).toEqual([other.id, 'Tia Twice']);
});
