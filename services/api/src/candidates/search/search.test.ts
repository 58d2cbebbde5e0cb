import { EDUCATION_LEVELS, meetsEducation } from '@hiring/shared/terms';
import fc from 'fast-check';
import { afterAll, beforeAll, describe, expect, test } from 'vitest';
import { COMMON_WORDS, loadCandidates, SKILLS, wordAt } from '../../../../../bench/support/candidates.js';
import { address, startServer } from '../../../testing/server.js';

let server;
beforeAll(async () => (server = await startServer()));
afterAll(() => server.stop());

const queryOf = (filters) =>
  new URLSearchParams(Object.entries(filters).filter(([, value]) => value !== undefined));

describe('words', () => {
  let recruiter;
  const PEOPLE = {
    'Łukasz Dvořák': ['C++', 'Postgres'],
    "Siobhán O'Brien": ['C', 'Node.js'],
    王芳: ['C#'],
    'ليلى حسن': [],
    'Ольга Иванова': ['React'],
    'Anne-Marie Weiß': [],
  };
  beforeAll(async () => {
    ({ recruiter } = await server.newCompany());
    for (const [name, skills] of Object.entries(PEOPLE)) {
      const email = name === '王芳' ? 'fang.wang+jobs@example.org' : address('someone');
      await recruiter.post('/candidates', { name, skills, email, source: 'other' });
    }
  });

  test.each([
    [{ q: 'LUKASZ dvor' }, 'Łukasz Dvořák'],
    [{ q: 'obrien' }, "Siobhán O'Brien"],
    [{ q: 'O’Brien, Siobhan' }, "Siobhán O'Brien"],
    [{ q: 'brien' }, "Siobhán O'Brien"],
    [{ q: '王' }, '王芳'],
    [{ q: '王芳' }, '王芳'],
    [{ q: 'لَيلى' }, 'ليلى حسن'],
    [{ q: 'ИВАНОВ' }, 'Ольга Иванова'],
    [{ q: 'marie weiss' }, 'Anne-Marie Weiß'],
    [{ q: 'Fang.Wang+jobs@Example.org' }, '王芳'],
    [{ q: '@example.org' }, '王芳'],
    [{ q: 'c++' }, 'Łukasz Dvořák'],
    [{ q: 'C#' }, '王芳'],
    [{ q: 'c' }, "Siobhán O'Brien"],
    [{ q: 'node.js' }, "Siobhán O'Brien"],
    [{ skills: 'PostgreSQL, c++' }, 'Łukasz Dvořák'],
    [{ skills: 'C' }, "Siobhán O'Brien"],
    [{ skills: 'C,React' }, ''],
    [{ q: "%&|!:*'\\" }, ''],
    [{ q: "a'b\\@c & d" }, ''],
  ])('%j finds "%s"', async (filters, name) => {
    const { items } = await recruiter.get(`/candidates?${queryOf(filters)}`);
    expect(items.map((row) => row.name).join()).toBe(name);
  });

  test('a bad filter or cursor is refused by name', async () => {
    const { nextCursor } = await recruiter.get('/candidates?limit=1');
    const fieldsOf = async (query) =>
      Object.keys((await recruiter.try('GET', `/candidates?${query}`)).body.fields);
    expect(await fieldsOf(`sort=score&cursor=${nextCursor}`)).toEqual(['cursor']);
    expect(await fieldsOf('scoreMin=80&scoreMax=20')).toEqual(['scoreMin']);
    expect(await fieldsOf('limit=101')).toEqual(['limit']);
  });
});

test(
  'every search, paged to its end, gives what a plain filter and sort give',
  { timeout: 120_000 },
  async () => {
    const company = await server.newCompany();
    const { requisitionIds } = await loadCandidates(server, company, 1500);
    // Many matches, and none of them near the head of the list.
    await server.sql(
      `UPDATE "CandidateWords" SET words = words || 'veteran' WHERE "candidateId" IN (
        SELECT id FROM "Candidate" WHERE "companyId" = $1 ORDER BY "createdAt" LIMIT 700)`,
      company.id,
    );
    const where = { companyId: company.id };
    const people = await server.db.candidate.findMany({ where, include: { applications: true } });
    const rows = await server.sql(
      'SELECT "candidateId", tsvector_to_array(words) AS words FROM "CandidateWords"',
    );
    const wordsOf = new Map(rows.map(({ candidateId, words }) => [candidateId, words]));
    const stageIds = (await server.db.stage.findMany({ where })).map(({ id }) => id);
    const own = (
      await server.db.requisition.findMany({ where: { hiringManagerId: company.manager.id } })
    ).map(({ id }) => id);

    function expected(
      isManager,
      { q, skills, minYears, education, source, scoreMin, requisitionId, stageId, sort },
    ) {
      const limited = isManager || requisitionId;
      const listed = people.flatMap((person) => {
        const counted = person.applications
          .filter((each) => !isManager || own.includes(each.requisitionId))
          .filter((each) => !requisitionId || each.requisitionId === requisitionId);
        const staged = counted.filter((each) => !stageId || each.stageId === stageId);
        const score = Math.max(-1, ...counted.map((each) => each.score ?? -1));
        const date =
          limited || stageId ? Math.max(...staged.map((each) => +each.appliedAt)) : +person.createdAt;
        const passes = [
          !(limited || stageId) || staged.length > 0,
          !q || wordsOf.get(person.id).some((word) => word.startsWith(q)),
          !skills || person.skills.includes(skills),
          person.yearsExperience >= (minYears ?? 0),
          meetsEducation(person.educationLevel, education ?? 'none'),
          !source || person.source === source,
          score >= (scoreMin ?? -1),
        ];
        return passes.every(Boolean) ? [{ id: person.id, score, key: sort === 'score' ? score : date }] : [];
      });
      listed.sort((a, b) => b.key - a.key || (a.id < b.id ? 1 : -1));
      return listed.map(({ id, score }) => [id, score < 0 ? null : score]);
    }

    const maybe = (...values) =>
      fc.oneof(
        { arbitrary: fc.constant(undefined), weight: 2 },
        { arbitrary: fc.constantFrom(...values), weight: 1 },
      );
    const searches = fc.record({
      q: fc.constantFrom(
        undefined,
        COMMON_WORDS[15],
        wordAt(300),
        wordAt(700),
        wordAt(9000),
        'kaka',
        'veteran',
      ),
      skills: maybe(...SKILLS.slice(0, 3)),
      minYears: maybe(3, 10),
      education: maybe(...EDUCATION_LEVELS),
      source: maybe('careers_page', 'agency'),
      scoreMin: maybe(0, 50),
      requisitionId: maybe(requisitionIds[0], requisitionIds[7]),
      stageId: maybe(...stageIds),
      sort: fc.constantFrom('date', 'score'),
    });
    await fc.assert(
      fc.asyncProperty(fc.boolean(), searches, async (isManager, filters) => {
        const wanted = expected(isManager, filters);
        const limit = Math.min(100, Math.ceil((wanted.length + 1) / 3));
        const listed = [];
        for (let cursor = ''; cursor !== null;) {
          const page = await company[isManager ? 'manager' : 'recruiter'].get(
            `/candidates?${queryOf({ ...filters, limit, cursor })}`,
          );
          listed.push(...page.items.map(({ id, score }) => [id, score]));
          cursor = page.nextCursor;
        }
        expect(listed).toEqual(wanted);
      }),
      { numRuns: 120, seed: 6, endOnFailure: true },
    );
  },
);
