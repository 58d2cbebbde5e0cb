import { dayIn, shiftDay } from '@hiring/shared/format';
import fc from 'fast-check';
import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const ZONE = 'Pacific/Auckland';
const HOUR = 3_600_000;
const SOURCES = ['careers_page', 'referral', 'agency', 'sourced', 'other'];

const date = (id, appliedAt, hiredAt) =>
  server.db.application.update({ where: { id }, data: { appliedAt: new Date(appliedAt), hiredAt } });

/** The same figures from the raw rows, the slow way. */
async function recompute(companyId, { from = '0000', to = '9999', requisitionIds }) {
  const where = { companyId };
  const stages = await server.db.stage.findMany({ where, orderBy: { order: 'asc' } });
  const moves = await server.db.stageMove.findMany({ where });
  const all = (await server.db.application.findMany({ where })).filter((a) =>
    requisitionIds.includes(a.requisitionId),
  );
  const within = (at) => at && dayIn(at, ZONE) >= from && dayIn(at, ZONE) <= to;
  const applied = all.filter((a) => within(a.appliedAt));
  const days = all
    .filter((a) => within(a.hiredAt))
    .map((a) => (a.hiredAt - a.appliedAt) / (24 * HOUR))
    .sort((a, b) => a - b);
  const median = (days[Math.floor((days.length - 1) / 2)] + days[Math.floor(days.length / 2)]) / 2;
  return {
    funnel: stages.map(({ id }) => ({
      stageId: id,
      count: applied.filter((a) => a.stageId === id).length,
      reached: applied.filter((a) => moves.some((m) => m.applicationId === a.id && m.toStageId === id))
        .length,
    })),
    sources: SOURCES.toSorted().flatMap((source) => {
      const theirs = applied.filter((a) => a.source === source);
      const hires = theirs.filter((a) => a.hiredAt).length;
      return theirs.length ? { source, applicants: theirs.length, hires, rate: hires / theirs.length } : [];
    }),
    medianTimeToHireDays: days.length ? expect.closeTo(median, 6) : null,
  };
}

test('the figures agree with a plain recomputation, through moves, merges and a removed stage', async () => {
  const company = await server.newCompany({ timeZone: ZONE });
  const { admin, recruiter, manager } = company;
  const own = await company.openRequisition({ headcount: 40 });
  const other = await company.openRequisition({ headcount: 40, hiringManagerId: admin.id });
  const stages = (await admin.get('/stages')).items;
  const history = fc.record({
    requisition: fc.constantFrom(own, other),
    source: fc.constantFrom(...SOURCES),
    path: fc.array(fc.constantFrom(...stages, stages[4]), { maxLength: 4 }),
    applied: fc.nat(120 * 24),
    took: fc.nat(40 * 24),
  });
  const people = [];
  for (const { requisition, source, path, applied, took } of fc.sample(history, {
    seed: 6,
    numRuns: 36,
    unbiased: true,
  })) {
    const person = await company.applicant(requisition, { source });
    const { id } = person.application;
    for (const stage of path) await recruiter.try('POST', `/applications/${id}/stage`, { stageId: stage.id });
    const appliedAt = Date.parse('2025-12-01') + applied * HOUR;
    await date(id, appliedAt, path.at(-1)?.kind === 'hired' ? new Date(appliedAt + took * HOUR) : null);
    if (path.at(-1)?.kind !== 'hired') people.push(person.candidate.id);
  }
  for (const at of [0, 2, 4, 6]) {
    await recruiter.post(`/candidates/${people[at]}/merge`, { duplicateId: people[at + 1] });
  }
  await admin.delete(`/stages/${stages[1].id}?moveTo=${stages[2].id}`);

  const day = fc.option(
    fc.nat(160).map((days) => shiftDay('2025-11-25', days)),
    { nil: undefined },
  );
  const agrees = fc.asyncProperty(day, day, fc.nat(2), async (a, b, view) => {
    const [from, to] = a && b && a > b ? [b, a] : [a, b];
    const [viewer, filter, requisitionIds] = [
      [recruiter, '', [own.id, other.id]],
      [recruiter, other.id, [other.id]],
      [manager, '', [own.id]],
    ][view];
    const found = await viewer.get(`/analytics?from=${from ?? ''}&to=${to ?? ''}&requisitionId=${filter}`);
    found.sources.sort((x, y) => x.source.localeCompare(y.source));
    expect(found).toMatchObject(await recompute(company.id, { from, to, requisitionIds }));
  });
  await fc.assert(agrees, { seed: 6, numRuns: 50 });
  await server.tick('fold-funnel-tallies');
  await server.jobsDone();
  await fc.assert(agrees, { seed: 7, numRuns: 20 });
}, 120_000);

test("a range includes both end days, as the company's clocks show them", async () => {
  const company = await server.newCompany({ timeZone: ZONE });
  const requisition = await company.openRequisition();
  const edges = ['01-31T23:59:59.999', '02-01T00:00', '02-28T23:59:59.999', '03-01T00:00'];
  for (const edge of edges)
    await date((await company.applicant(requisition)).application.id, `2026-${edge}+13:00`);
  const count = async (range) => (await company.admin.get(`/analytics?${range}`)).applications;
  expect(await count('from=2026-02-01&to=2026-02-28')).toBe(2);
  expect(await count('from=2026-03-01&to=2026-03-01')).toBe(1);
  expect((await company.admin.try('GET', '/analytics?from=2026-03-02&to=2026-03-01')).status).toBe(400);
});

test("a requisition that is not the viewer's own is not found", async () => {
  const company = await server.newCompany();
  const { id } = await company.openRequisition({ hiringManagerId: company.admin.id });
  for (const viewer of [company.manager, (await server.newCompany()).admin]) {
    expect((await viewer.try('GET', `/analytics?requisitionId=${id}`)).status).toBe(404);
  }
  expect(await company.manager.get('/analytics')).toMatchObject({ sources: [], medianTimeToHireDays: null });
});
