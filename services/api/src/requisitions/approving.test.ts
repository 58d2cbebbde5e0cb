import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer, until } from '../../testing/server.js';

let server, company, admin, recruiter, manager;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  ({ admin, recruiter, manager } = company);
});
afterAll(() => server.stop());

const at = ({ id }, action = '') => `/requisitions/${id}${action && `/${action}`}`;
const kinds = async (requisition) =>
  (await admin.get(at(requisition, 'history'))).items.map(({ kind }) => kind).reverse();
const pending = async (fields, by = recruiter, body = {}) =>
  by.post(at(await company.draftRequisition(fields, by), 'submit'), body);
const approve = (by, requisition, body) =>
  by.try('POST', at(requisition, 'approve'), { version: requisition.version, ...body });
const seats = async (departmentId) =>
  (await admin.get('/headcount?limit=100')).items.find((row) => row.departmentId === departmentId);

async function fullDepartment() {
  const { id: departmentId } = await company.department(1);
  return { departmentId, taken: await company.approvedRequisition({ departmentId }) };
}

test("refuses an admin's approval of their own request, or of terms that they wrote", async () => {
  const own = await pending({}, admin);
  const draft = await company.draftRequisition();
  await admin.patch(at(draft), { version: draft.version, salaryMax: 90_000 });
  for (const request of [own, await recruiter.post(at(draft, 'submit'))]) {
    expect((await approve(admin, request)).status).toBe(403);
    const seen = await admin.get(at(request));
    expect(seen.status).toBe('pending_approval');
    expect(seen.actions).not.toContain('approve');
  }
});

test('a rejection needs a reason, which reaches the requester with a link', async () => {
  const request = await pending({ title: 'Courier' });
  const reject = (reason) => manager.try('POST', at(request, 'reject'), { version: request.version, reason });
  expect((await reject('  ')).status).toBe(400);
  expect((await reject('Not this quarter')).body).toMatchObject({
    status: 'rejected',
    rejectReason: 'Not this quarter',
  });
  await server.jobsDone();
  const mails = await until('the rejection', async () => {
    const about = (await server.mailsTo(recruiter.email)).filter(({ subject }) =>
      subject.includes('Courier'),
    );
    return about.length > 0 && about;
  });
  expect(mails).toHaveLength(1);
  expect(mails[0].text).toContain('Not this quarter');
  expect(mails[0].text).toContain(`/app${at(request)}`);
});

test('a decision on a version that was withdrawn and edited is stale, and the approver sees what changed', async () => {
  const first = await pending({ salaryMax: 78_000 });
  expect((await manager.get(at(first))).sinceLastSeen).toEqual([]);
  expect((await recruiter.try('PATCH', at(first), { version: first.version, headcount: 2 })).status).toBe(
    409,
  );
  const { version } = await recruiter.post(at(first, 'withdraw'));
  await recruiter.patch(at(first), { version, salaryMax: 70_000 });
  await recruiter.post(at(first, 'submit'));

  expect((await approve(manager, first)).body.code).toBe('stale_version');
  const changed = [{ label: 'Top of range', before: '€78,000', after: '€70,000' }];
  expect((await manager.get(at(first))).sinceLastSeen).toMatchObject(changed);
  expect((await manager.get(at(first))).sinceLastSeen).toMatchObject(changed);
  expect((await admin.get(at(first))).sinceLastSeen).toEqual([]);
});

test('over budget, the refusal gives the shortfall and only the requisitions that the caller may read', async () => {
  const { departmentId, taken } = await fullDepartment();
  const lee = await company.invite('hiring_manager');
  const submit = async (by) =>
    by.try('POST', at(await company.draftRequisition({ departmentId, headcount: 2 }, by), 'submit'), {});
  expect(await submit(recruiter)).toMatchObject({
    status: 409,
    body: { shortfall: 2, usedBy: [{ id: taken.id }] },
  });
  expect((await submit(lee)).body).toMatchObject({ shortfall: 2, usedBy: [] });
});

test('only an admin overrides, with a note, and for no more than the shortfall that they saw', async () => {
  const { departmentId } = await fullDepartment();
  const draft = await company.draftRequisition({ departmentId, headcount: 2 });
  const submit = async (by, body) => (await by.try('POST', at(draft, 'submit'), body)).status;
  expect(await submit(recruiter, { overrideNote: 'Please' })).toBe(403);
  expect(await submit(admin, { overrideNote: ' ' })).toBe(409);
  expect(await submit(admin, { overrideNote: 'Agreed', shortfall: 1 })).toBe(409);
  const request = await admin.post(at(draft, 'submit'), { overrideNote: 'Agreed' });
  expect(request.override).toMatchObject({ note: 'Agreed', shortfall: 2, adminName: 'Ada Admin' });

  await admin.patch(`/departments/${departmentId}`, { budgetHeadcount: 0 });
  expect(await approve(manager, request)).toMatchObject({ status: 409, body: { shortfall: 3 } });
  await admin.post(at(request, 'override'), { overrideNote: 'Still agreed', shortfall: 3 });
  expect((await approve(manager, request)).body.status).toBe('approved');
  expect(await kinds(draft)).toEqual(['create', 'override', 'submit', 'override', 'approve']);
});

test('an admin who is asked for budget can allow it, and still be the approver', async () => {
  const { departmentId } = await fullDepartment();
  const draft = await company.draftRequisition({ departmentId, approverId: admin.id }, manager);
  const adminsTodos = async () => (await admin.get('/home')).todos.map(({ path }) => path);
  await manager.post(at(draft, 'ask-admin'), { note: 'We won a large account' });
  expect((await manager.try('POST', at(draft, 'ask-admin'), {})).body.code).toBe('already_asked');
  expect(await adminsTodos()).toContain(at(draft));

  await admin.post(at(draft, 'override'), { overrideNote: 'Funded by the account', shortfall: 1 });
  expect(await adminsTodos()).not.toContain(at(draft));
  expect((await approve(admin, await manager.post(at(draft, 'submit')))).body.status).toBe('approved');
});

test('an override does not follow a draft to another department', async () => {
  const draft = await company.draftRequisition({ departmentId: (await company.department(0)).id });
  await admin.post(at(draft, 'override'), { overrideNote: 'Agreed', shortfall: 1 });
  await recruiter.patch(at(draft), {
    version: draft.version,
    departmentId: (await company.department(0)).id,
  });
  expect((await recruiter.try('POST', at(draft, 'submit'), {})).body.shortfall).toBe(1);
});

test('of 20 simultaneous approvals for the last seat, exactly one succeeds', async () => {
  const { id: departmentId } = await company.department(1);
  const requests = await Promise.all(Array.from({ length: 20 }, () => pending({ departmentId })));
  const replies = await Promise.all(requests.map((request) => approve(manager, request)));
  expect(replies.filter(({ status }) => status === 200)).toHaveLength(1);
  expect(replies.filter(({ body }) => body.shortfall === 1)).toHaveLength(19);
  expect(await seats(departmentId)).toMatchObject({ approved: 1, pending: 19 });
});

test('a double tap does each action once', async () => {
  const draft = await company.draftRequisition();
  for (const action of ['submit', 'approve', 'open', 'hold', 'close', 'reopen']) {
    const { version } = await admin.get(at(draft));
    const tap = () =>
      (action === 'approve' ? manager : recruiter).try('POST', at(draft, action), { version });
    const statuses = (await Promise.all([tap(), tap()])).map(({ status }) => status);
    expect(statuses.sort(), action).toEqual([200, 409]);
  }
  expect(await kinds(draft)).toEqual(['create', 'submit', 'approve', 'open', 'hold', 'close', 'reopen']);
});

test('more seats wait for approval and a budget check, while other edits apply at once', async () => {
  const { id: departmentId } = await company.department(5);
  const job = await company.openRequisition({ departmentId });
  const edit = (body) => recruiter.try('PATCH', at(job), { version: job.version, minYears: 2, ...body });
  expect(await edit({ headcount: 6 })).toMatchObject({ status: 409, body: { shortfall: 1 } });
  expect((await admin.get(at(job))).minYears).toBe(4);

  const { body: waiting } = await edit({ headcount: 5, changeNote: 'A second team' });
  expect(waiting).toMatchObject({ status: 'open', headcount: 1, minYears: 2 });
  expect(waiting.change.differences).toMatchObject([{ label: 'Seats', before: '1', after: '5' }]);
  expect(await seats(departmentId)).toMatchObject({ open: 1, pending: 4 });
  expect((await edit({ version: waiting.version, title: 'Lead' })).body.code).toBe('change_pending');

  expect((await approve(manager, waiting)).body).toMatchObject({
    status: 'open',
    headcount: 5,
    change: null,
  });
  expect(await seats(departmentId)).toMatchObject({ open: 5, pending: 0 });
});

test('the author of a change cannot approve it, and a rejected change leaves the job as it was', async () => {
  const job = await company.openRequisition();
  const waiting = await admin.patch(at(job), { version: job.version, salaryMax: 99_000 });
  expect((await approve(admin, waiting)).status).toBe(403);
  const after = await manager.post(at(job, 'reject'), { version: waiting.version, reason: 'Too high' });
  expect(after).toMatchObject({ status: 'open', salaryMax: 70_000, change: null, rejectReason: null });
});

test('a change by the usual approver goes to an admin', async () => {
  const job = await company.openRequisition();
  const waiting = await manager.patch(at(job), { version: job.version, title: 'Senior Analyst' });
  expect(waiting.approverId).toBe(admin.id);
  expect((await approve(admin, waiting)).body.title).toBe('Senior Analyst');
});

test('when its approver is deactivated, a request waits on someone else, and says so in its history', async () => {
  const leaver = await company.invite('hiring_manager');
  const request = await pending({ approverId: leaver.id });
  await admin.patch(`/members/${leaver.id}`, { active: false });
  expect(await admin.get(at(request))).toMatchObject({ approverId: admin.id, waitingOnMe: true });
  expect(await kinds(request)).toEqual(['create', 'submit', 'reroute']);
});

test("an admin's double tap settles one step of two", async () => {
  const { id: departmentId } = await company.department();
  const lee = await company.invite('hiring_manager');
  const steps = [manager, lee].map(({ id, name }) => ({ name, memberIds: [id] }));
  await admin.put('/approval-policies', { departmentId, steps });
  const request = await pending({ departmentId });
  const replies = await Promise.all([approve(admin, request), approve(admin, request)]);
  expect(replies.map(({ status }) => status).sort()).toEqual([200, 409]);
  expect(await lee.get(at(request))).toMatchObject({ status: 'pending_approval', approverId: lee.id });
});
