// Random members try random actions, allowed or not. The rules are restated here, apart from the product's own.
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

const ALLOWED = {
  draft: ['pending_approval'],
  pending_approval: ['draft', 'approved', 'rejected'],
  rejected: ['draft'],
  approved: ['open', 'closed'],
  open: ['on_hold', 'closed'],
  on_hold: ['open', 'closed'],
  closed: ['open'],
};
/** Actions that fit each status, so that a walk gets far. One step in five ignores this. */
const LIKELY = {
  draft: ['submit', 'submit', 'submit', 'edit', 'override'],
  pending_approval: ['approve', 'approve', 'approve', 'approve', 'reject', 'withdraw', 'override'],
  rejected: ['revise'],
  approved: ['open', 'open', 'open', 'edit', 'close'],
  open: ['hire', 'hire', 'hire', 'edit', 'edit', 'unhire', 'hold', 'close', 'budget'],
  on_hold: ['open', 'close', 'hire'],
  closed: ['reopen', 'unhire'],
};
const ACTIONS = [...new Set(Object.values(LIKELY).flat())];

let server, company, members, stages;
beforeAll(async () => {
  server = await startServer();
  company = await server.newCompany();
  members = [company.admin, await company.invite('admin'), company.recruiter, company.manager];
  stages = { hire: await company.stageId('Hired'), unhire: await company.stageId('Offer') };
});
afterAll(() => server.stop());

const snapshot = (departmentIds) =>
  server.sql(
    `SELECT r.id, r.status, r.headcount, r.filled, r.version, r."departmentId", r."salaryMax", d."budgetHeadcount" AS budget,
       ARRAY(SELECT a.id FROM "Application" a JOIN "Stage" s ON s.id = a."stageId"
             WHERE a."requisitionId" = r.id AND s.kind = 'hired' ORDER BY a.id) AS hires,
       (SELECT count(*)::int FROM "RequisitionEvent" e WHERE e."requisitionId" = r.id) AS entries,
       (SELECT e."toStatus" FROM "RequisitionEvent" e WHERE e."requisitionId" = r.id ORDER BY position DESC LIMIT 1) AS told,
       EXISTS (SELECT FROM "RequisitionChange" c WHERE c."requisitionId" = r.id AND c.status = 'pending') AS changing
     FROM "Requisition" r JOIN "Department" d ON d.id = r."departmentId" WHERE d.id = ANY ($1) ORDER BY r.id`,
    departmentIds,
  );

const used = (rows, departmentId) =>
  rows
    .filter((row) => row.departmentId === departmentId)
    .reduce(
      (sum, row) => sum + (['approved', 'open', 'on_hold'].includes(row.status) ? row.headcount : row.filled),
      0,
    );

async function attempt(action, by, row, { number, overriding }, departmentIds) {
  const path = `/requisitions/${row.id}`;
  const override = overriding && members.indexOf(by) < 2 ? { overrideNote: 'Agreed' } : {};
  if (action === 'budget')
    return by.try('PATCH', `/departments/${row.departmentId}`, { budgetHeadcount: number });
  if (action === 'override')
    return by.try('POST', `${path}/override`, { overrideNote: 'Agreed', shortfall: number });
  if (action === 'edit') {
    const edits = [{ departmentId: departmentIds[number % 2] }, { salaryMax: 60_000 + number * 5000 }];
    const edit = edits[number - 3] ?? { headcount: number + 1 };
    return by.try('PATCH', path, { version: row.version, ...edit, ...override });
  }
  if (action in stages) {
    const canApply = action === 'hire' && row.status === 'open';
    const id = canApply ? (await company.applicant(row)).application.id : row.hires[0];
    return id ? by.try('POST', `/applications/${id}/stage`, { stageId: stages[action] }) : { status: 409 };
  }
  const body = { version: row.version, reason: 'Because', openApplications: 'keep', ...override };
  return by.try('POST', `${path}/${action}`, body);
}

const step = fc.record({
  which: fc.nat(2),
  member: fc.nat(3),
  choice: fc.nat(1000),
  wild: fc.nat(4).map((roll) => roll === 0),
  number: fc.integer({ min: 1, max: 4 }),
  overriding: fc.boolean(),
});

test('whatever members try, the rules of status, approval, seats, budget and history hold', async () => {
  const succeeded = new Set();

  async function walk(steps) {
    const departmentIds = [(await company.department(3)).id, (await company.department(2)).id];
    const jobs = [];
    for (const by of [company.admin, company.recruiter, company.manager]) {
      const approverId = by === company.manager ? company.recruiter.id : company.manager.id;
      const fields = { departmentId: departmentIds[0], headcount: by === company.admin ? 2 : 1, approverId };
      await company.draftRequisition(fields, by);
      jobs.push({ requester: by, writers: new Set() });
    }
    let rows = await snapshot(departmentIds);

    for (const next of steps) {
      const [before, job, by] = [rows[next.which], jobs[next.which], members[next.member]];
      const likely = before.changing ? [...LIKELY.pending_approval, 'hire'] : LIKELY[before.status];
      const choices = next.wild ? ACTIONS : likely;
      const action = choices[next.choice % choices.length];
      const { status } = await attempt(action, by, before, next, departmentIds);
      const earlier = rows;
      rows = await snapshot(departmentIds);
      const after = rows[next.which];

      expect(status).toBeLessThan(500);
      if (status !== 200) {
        expect(rows).toEqual(earlier);
        continue;
      }
      succeeded.add(before.changing && action === 'approve' ? 'approve a change' : action);
      if (after.status !== before.status) expect(ALLOWED[before.status]).toContain(after.status);
      expect(after.filled).toBe(after.hires.length);
      expect(after.filled).toBeLessThanOrEqual(after.headcount);
      expect(after.told).toBe(after.status);
      const termsOf = (row) => JSON.stringify({ ...row, entries: 0, budget: 0 });
      if (termsOf(after) !== termsOf(before)) expect(after.entries).toBeGreaterThan(before.entries);

      if (action === 'approve') expect([job.requester, ...job.writers]).not.toContain(by);
      if (before.status === 'draft' && after.version > before.version) job.writers.add(by);
      if (after.changing && !before.changing) job.writers = new Set([by]);

      const overrun = used(rows, after.departmentId) - after.budget;
      if (used(rows, after.departmentId) > used(earlier, after.departmentId) && overrun > 0) {
        const [{ allowed }] = await server.sql(
          `SELECT (override ->> 'shortfall')::int AS allowed FROM "${before.changing ? 'RequisitionChange' : 'Requisition'}"
           WHERE "${before.changing ? 'requisitionId' : 'id'}" = $1 ORDER BY id DESC LIMIT 1`,
          after.id,
        );
        expect(allowed ?? 0).toBeGreaterThanOrEqual(overrun);
        succeeded.add('exceed the budget');
      }
    }
  }

  const walks = fc.asyncProperty(fc.array(step, { minLength: 70, maxLength: 70 }), walk);
  await fc.assert(walks, { numRuns: 8, endOnFailure: true });
  expect([...succeeded].sort()).toEqual([...ACTIONS, 'approve a change', 'exceed the budget'].sort());
}, 120_000);
