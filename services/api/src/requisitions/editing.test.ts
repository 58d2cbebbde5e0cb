import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

let server, company, admin, recruiter, manager;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  ({ admin, recruiter, manager } = company);
});
afterAll(() => server.stop());

const at = ({ id }, action = '') => `/requisitions/${id}${action && `/${action}`}`;
const history = async (requisition) => (await admin.get(at(requisition, 'history'))).items;

test('a draft saves with only a title, and submitting names every gap', async () => {
  const draft = await manager.post('/requisitions', { title: '  Data   Analyst ' });
  expect(draft).toMatchObject({ title: 'Data Analyst', status: 'draft', currency: 'EUR', headcount: 1 });
  const { status, body } = await manager.try('POST', at(draft, 'submit'), {});
  expect(status).toBe(400);
  expect(Object.keys(body.fields).sort()).toEqual([
    'departmentId',
    'descriptionHtml',
    'hiringManagerId',
    'location',
    'salaryMax',
    'salaryMin',
    'targetStartDate',
  ]);
});

test.each([
  [{ headcount: 0 }, 'headcount'],
  [{ headcount: 501 }, 'headcount'],
  [{ salaryMin: 70_001 }, 'salaryMax'],
  [{ salaryMax: 1.234 }, 'salaryMax'],
  [{ deadline: '2027-02-30' }, 'deadline'],
  [{ title: ' ' }, 'title'],
])('an edit of %j is refused at its field', async (edit, name) => {
  const draft = await company.draftRequisition();
  const { status, body } = await recruiter.try('PATCH', at(draft), { version: draft.version, ...edit });
  expect([status, Object.keys(body.fields)]).toEqual([400, [name]]);
});

test('an edit changes only what it names, cleans the description and is recorded', async () => {
  const draft = await company.draftRequisition({ listed: false, targetStartDate: '2031-03-01' });
  const descriptionHtml = '<h1>Role</h1><p onclick="x()">Hello<script>x()</script></p>';
  const saved = await recruiter.patch(at(draft), { version: draft.version, descriptionHtml });
  expect(saved).toMatchObject({ listed: false, minYears: 4, targetStartDate: '2031-03-01', version: 2 });
  expect(saved.descriptionHtml).toBe('<h2>Role</h2><p>Hello</p>');
  expect((await history(draft))[0]).toMatchObject({
    kind: 'edit',
    actorName: 'Rita Recruiter',
    differences: [{ label: 'Job description', after: 'Role Hello' }],
  });
});

test('of two edits of one version, the second is a conflict and overwrites nothing', async () => {
  const draft = await company.draftRequisition();
  const edit = (by, title) => by.try('PATCH', at(draft), { version: draft.version, title });
  const replies = await Promise.all([edit(recruiter, 'First'), edit(admin, 'Second')]);
  const [won, lost] = replies.toSorted((a, b) => a.status - b.status);
  expect([won.status, lost.status, lost.body.code]).toEqual([200, 409, 'stale_version']);
  expect((await admin.get(at(draft))).title).toBe(won.body.title);
});

test("another company's requisition, department or member is not found", async () => {
  const other = await server.newCompany();
  const [theirs, mine] = [await other.draftRequisition(), await company.draftRequisition()];
  const patch = (edit) => admin.try('PATCH', at(mine), { version: 1, ...edit });
  const replies = [
    await admin.try('GET', at(theirs)),
    await admin.try('GET', at(theirs, 'history')),
    await admin.try('POST', at(theirs, 'submit'), {}),
    await admin.try('POST', at(theirs, 'duplicate')),
    await patch({ departmentId: theirs.departmentId }),
    await patch({ teamIds: [other.manager.id] }),
    await patch({ approverId: other.manager.id }),
  ];
  expect(replies.map(({ status }) => status)).toEqual(replies.map(() => 404));
});

test('a hiring manager reads their own and those asked of them, and edits only their own', async () => {
  const lee = await company.invite('hiring_manager', 'Lee Park');
  const [hidden, onTeam, asked] = [
    await company.draftRequisition(),
    await company.draftRequisition({ teamIds: [lee.id] }),
    await company.draftRequisition({ approverId: lee.id }),
  ];
  expect((await lee.try('GET', at(asked))).status).toBe(404);
  await recruiter.post(at(asked, 'submit'));

  expect((await lee.get('/requisitions')).items.map(({ id }) => id)).toEqual([asked.id, onTeam.id]);
  expect((await lee.get('/requisitions?scope=waiting')).items).toMatchObject([{ id: asked.id }]);
  expect((await lee.get('/requisitions?scope=mine')).items).toMatchObject([{ id: onTeam.id }]);
  expect(await lee.get('/requisition-counts')).toEqual({
    statuses: { draft: 1, pending_approval: 1 },
    waiting: 1,
  });
  expect((await lee.try('GET', at(hidden))).status).toBe(404);
  expect((await lee.try('PATCH', at(onTeam), { version: 1, title: 'Mine' })).status).toBe(403);
  expect((await lee.get(at(asked))).actions).not.toContain('view_candidates');
});

test('search ignores case and accents, takes % literally, and pages without repeats', async () => {
  const { id: departmentId } = await company.department();
  for (const title of ['Ingénieur 100%', 'Ingenieur Zürich', 'Designer']) {
    await company.draftRequisition({ title, departmentId });
  }
  const list = (query) => admin.get(`/requisitions?departmentId=${departmentId}&${query}`);
  const titles = async (query) => (await list(query)).items.map(({ title }) => title);
  expect(await titles('q=zurich+INGÉNIEUR')).toEqual(['Ingenieur Zürich']);
  expect(await titles('q=%25')).toEqual(['Ingénieur 100%']);
  expect(await titles('status=open,closed')).toEqual([]);
  expect(await titles(`limit=2&cursor=${(await list('limit=2')).nextCursor}`)).toEqual(['Ingénieur 100%']);
});

test('a duplicate is a new draft of the caller, without dates or departed members', async () => {
  const leaver = await company.invite('hiring_manager');
  const original = await company.openRequisition({ teamIds: [leaver.id, admin.id] });
  await admin.patch(`/members/${leaver.id}`, { active: false });
  expect(await manager.post(at(original, 'duplicate'))).toMatchObject({
    status: 'draft',
    title: original.title,
    descriptionHtml: original.descriptionHtml,
    requesterId: manager.id,
    targetStartDate: null,
    teamIds: [admin.id],
  });
});

test('only a draft that was never submitted can be deleted, and history is never rewritten', async () => {
  const [fresh, withdrawn] = [await company.draftRequisition(), await company.draftRequisition()];
  await recruiter.post(at(withdrawn, 'submit'));
  await recruiter.post(at(withdrawn, 'withdraw'));
  await recruiter.delete(at(fresh));
  expect((await recruiter.try('GET', at(fresh))).status).toBe(404);
  expect((await recruiter.try('DELETE', at(withdrawn))).status).toBe(409);
  await expect(server.sql('UPDATE "RequisitionEvent" SET note = $1', 'x')).rejects.toThrow('append-only');
  await expect(server.sql('DELETE FROM "RequisitionEvent"')).rejects.toThrow('append-only');
});
