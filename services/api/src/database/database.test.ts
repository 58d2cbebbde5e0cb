import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';
import { Database } from './database';
import { COMPANY } from './scope';

let server, database, company, inCompany;
beforeAll(async () => {
  server = await startServer();
  database = server.app.get(Database);
  company = await server.newCompany();
  inCompany = { companyId: company.id };
});
afterAll(() => server.stop());

const budgetOf = async (id) => (await server.db.department.findUnique({ where: { id } })).budgetHeadcount;
const setBudget = (db, id, budget) =>
  db.prepared`UPDATE "Department" SET "budgetHeadcount" = ${budget} WHERE "companyId" = ${COMPANY} AND id = ${id}`;

test("raw SQL stands or falls with its own transaction's other work, also beside other transactions", async () => {
  const names = Array.from({ length: 40 }, (_, index) => `Team ${index}`);
  await Promise.allSettled(
    names.map((name, index) =>
      database.transaction(inCompany, async (db) => {
        const { id } = await db.department.create({ data: { name, budgetHeadcount: 0 } });
        await setBudget(db, id, index);
        if (index % 2) throw new Error('Undo it');
      }),
    ),
  );
  const kept = await server.db.department.findMany({ orderBy: { budgetHeadcount: 'asc' } });
  expect(kept.map(({ name, budgetHeadcount }) => [name, budgetHeadcount])).toEqual(
    names.map((name, index) => [name, index]).filter(([, index]) => index % 2 === 0),
  );
});

test('a statement that comes after its transaction has ended is refused', async () => {
  const { id } = await company.department(5);
  const ended = await database.transaction(inCompany, async (db) => ({ db }));
  await expect(setBudget(ended.db, id, 9)).rejects.toThrow('The transaction is over');
  expect(await budgetOf(id)).toBe(5);
});

test("raw SQL must name the company, and gives a row as Prisma's model has it", async () => {
  const db = database.of(inCompany);
  await expect(db.sql`SELECT * FROM "Requisition"`).rejects.toThrow('COMPANY');
  const { id } = await company.openRequisition({ salaryMin: 58_000.55, deadline: '2099-03-01' });
  expect(await db.sql`SELECT * FROM "Requisition" WHERE "companyId" = ${COMPANY} AND id = ${id}`).toEqual([
    await server.db.requisition.findUnique({ where: { id } }),
  ]);
});

test("a requisition's counts stay exact when people apply and move at the same moment", async () => {
  const job = await company.openRequisition();
  const people = await Promise.all(Array.from({ length: 16 }, () => company.applicant(job)));
  await Promise.all([
    ...people.slice(0, 5).map((person) => company.move(person, 'Interview')),
    ...people.slice(5, 8).map((person) => company.move(person, 'Rejected')),
    company.recruiter.post(`/candidates/${people[8].candidate.id}/merge`, {
      duplicateId: people[9].candidate.id,
    }),
  ]);
  const { applicants, stages } = await company.recruiter.get(`/requisitions/${job.id}`);
  expect(applicants).toBe(15);
  expect(stages.map(({ count }) => count)).toEqual([7, 0, 5, 0, 0, 3]);
  expect((await company.manager.get('/home')).counts.newApplicants).toBe(7);
});
