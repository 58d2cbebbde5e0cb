import { afterAll, beforeAll, expect, test } from 'vitest';
import { address, PASSWORD, startServer } from '../../testing/server.js';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

test('only an admin invites, and is told when the email cannot be delivered', async () => {
  const { admin, recruiter } = await server.newCompany();
  const person = { name: 'Noor Haddad', email: address('noor'), role: 'recruiter' };
  expect((await recruiter.try('POST', '/members', person)).status).toBe(403);
  expect((await admin.post('/members', person)).invitationDelivery).toBe('not_set_up');
  expect((await admin.try('POST', '/members', { ...person, email: person.email.toUpperCase() })).status).toBe(
    409,
  );
});

test('reading an invitation does not use it, and a new one replaces it', async () => {
  const { admin } = await server.newCompany();
  const { id, email } = await admin.post('/members', {
    name: 'Noor Haddad',
    email: address('noor'),
    role: 'recruiter',
  });
  const first = await server.mailedLink(email, 'invite');
  await server.anyone.get(`/auth/invitations/${first.token}`);
  expect(await server.anyone.get(`/auth/invitations/${first.token}`)).toMatchObject({
    email,
    hasPassword: false,
  });

  await admin.post(`/members/${id}/invite`);
  const second = await server.mailedLink(email, 'invite', 2);
  const accept = ({ token }) =>
    server.anyone.try('POST', '/auth/accept-invite', { token, password: PASSWORD });
  expect([(await accept(first)).status, (await accept(second)).status]).toEqual([410, 200]);
});

test('a change of role holds from the next call', async () => {
  const { admin, recruiter } = await server.newCompany();
  await admin.patch(`/members/${recruiter.id}`, { role: 'admin' });
  expect((await recruiter.patch('/company', { name: 'Renamed' })).name).toBe('Renamed');
});

test('the last active admin stays, also when two demote each other at once', async () => {
  const { id, admin, invite } = await server.newCompany();
  expect((await admin.try('PATCH', `/members/${admin.id}`, { active: false })).body.code).toBe('last_admin');
  const second = await invite('admin');
  await Promise.all([
    admin.try('PATCH', `/members/${second.id}`, { role: 'recruiter' }),
    second.try('PATCH', `/members/${admin.id}`, { role: 'recruiter' }),
  ]);
  expect(await server.db.member.count({ where: { companyId: id, role: 'admin' } })).toBe(1);
});

test('lists page by cursor, and refuse a made-up one', async () => {
  const { admin } = await server.newCompany();
  const first = await admin.get('/members?limit=2');
  const second = await admin.get(`/members?limit=2&cursor=${first.nextCursor}`);
  expect([first.items.length, second.items.length, second.nextCursor]).toEqual([2, 1, null]);
  expect((await admin.try('GET', '/members?cursor=nonsense')).body.fields).toHaveProperty('cursor');
  expect((await admin.try('GET', '/members?limit=101')).status).toBe(400);
});

test('oversize and unstorable input is refused by its cause', async () => {
  const { admin } = await server.newCompany();
  expect((await admin.try('PATCH', '/me', { name: 'x'.repeat(1_100_000) })).body).toMatchObject({
    code: 'too_large',
  });
  expect((await admin.try('PATCH', '/me', { name: 'a\u0000b' })).body.message).toMatch(/control character/);
});
