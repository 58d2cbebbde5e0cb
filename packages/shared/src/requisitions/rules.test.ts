import fc from 'fast-check';
import { expect, test } from 'vitest';
import { ROLES } from '../access';
import {
  blankTerms,
  changedTerms,
  describeChanges,
  gaps,
  mergeEdits,
  REQUISITION_STATUSES,
  requisitionActions,
  splitEdit,
  termChanges,
  termsSchema,
  yearlyCost,
} from '.';

const approved = {
  ...blankTerms('EUR'),
  title: 'Analyst',
  headcount: 2,
  salaryMin: 50_000,
  salaryMax: 60_000,
};
const pay = fc.integer({ min: 1, max: 100 }).map((thousands) => thousands * 1000);
const anyTerms = fc
  .record(
    {
      title: fc.constantFrom('Analyst', 'Lead'),
      headcount: fc.integer({ min: 1, max: 4 }),
      range: fc.tuple(pay, pay),
      payPeriod: fc.constantFrom('year', 'month'),
      minYears: fc.nat(3),
    },
    { requiredKeys: [] },
  )
  .map(({ range, ...edit }) => ({
    ...approved,
    ...edit,
    ...(range && { salaryMin: Math.min(...range), salaryMax: Math.max(...range) }),
  }));

test('what applies at once never adds a seat, raises pay or breaks the range', () => {
  fc.assert(
    fc.property(anyTerms, (wanted) => {
      const { atOnce, proposed } = splitEdit(approved, wanted);
      const live = { ...approved, ...atOnce };
      expect(live).toMatchObject({ title: approved.title, payPeriod: approved.payPeriod });
      for (const name of ['headcount', 'salaryMin', 'salaryMax']) {
        expect(live[name]).toBeLessThanOrEqual(approved[name]);
      }
      expect(live.salaryMin).toBeLessThanOrEqual(live.salaryMax);
      expect({ ...live, ...proposed }).toEqual(wanted);
    }),
  );
});

test('a lower figure for another pay period waits with that period', () => {
  const monthly = { ...approved, payPeriod: 'month', salaryMin: 5000, salaryMax: 6000 };
  expect(splitEdit(approved, monthly).atOnce).toEqual({});
});

test("a merge loses one person's change only where it reports a clash", () => {
  fc.assert(
    fc.property(anyTerms, anyTerms, (mine, theirs) => {
      const { merged, clashes } = mergeEdits(approved, mine, theirs);
      for (const name of changedTerms(approved, mine)) expect(merged[name]).toEqual(mine[name]);
      for (const name of changedTerms(approved, theirs)) {
        expect(merged[name] !== theirs[name]).toBe(clashes.includes(name));
      }
    }),
  );
});

test('no role or request lets a requester or an author approve', () => {
  const cases = [fc.constantFrom(...ROLES), fc.constantFrom(...REQUISITION_STATUSES), fc.boolean()];
  fc.assert(
    fc.property(...cases, (role, status, onlyWroteIt) => {
      const requisition = {
        ...approved,
        status,
        filled: 0,
        requesterId: onlyWroteIt ? 'other' : 'me',
        authorIds: onlyWroteIt ? ['me'] : [],
        askedIds: ['me'],
        readerIds: ['me'],
      };
      expect(requisitionActions({ id: 'me', role }, requisition)).not.toContain('approve');
    }),
  );
});

test('an empty paragraph is no description', () => {
  expect(gaps({ ...approved, descriptionHtml: '<p>&nbsp; <br></p>' })).toHaveProperty('descriptionHtml');
  expect(gaps({ ...approved, descriptionHtml: '<p>分析</p>' })).not.toHaveProperty('descriptionHtml');
});

test('the yearly cost covers every seat, whatever the pay period', () => {
  expect(yearlyCost(approved)).toEqual({ min: 100_000, max: 120_000 });
  expect(yearlyCost({ headcount: 1, payPeriod: 'hour', salaryMin: 20, salaryMax: 22.5 })).toEqual({
    min: 41_600,
    max: 46_800,
  });
});

test('a skill is listed once, in its first spelling', () => {
  expect(termsSchema.shape.requiredSkills.parse([' SQL', 'sql', 'Python'])).toEqual(['SQL', 'Python']);
});

test('differences read as words, with only the changed stretch of a long text', () => {
  const text = (word) => `<p>${'before '.repeat(50)}${word}${' after'.repeat(50)}</p>`;
  const changes = termChanges(
    { ...approved, descriptionHtml: text('weekly') },
    { ...approved, descriptionHtml: text('daily'), salaryMax: 70_000, workplace: 'hybrid', recruiterId: 'r' },
  );
  const words = describeChanges(changes, { locale: 'en-GB', nameOf: () => 'Rita' });
  expect(words.map(({ label, before, after }) => `${label}: ${before} > ${after}`)).toEqual([
    'Workplace: On-site > Hybrid',
    'Top of range: €60,000 > €70,000',
    expect.stringMatching(/^Job description: … (before ){4}weekly( after){4} … > … (before ){4}daily/),
    'Recruiter: Not set > Rita',
  ]);
});
