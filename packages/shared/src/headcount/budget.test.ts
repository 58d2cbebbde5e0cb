import { expect, test } from 'vitest';
import { planYearAt, shortfall } from './budget';

test('approved, open and filled seats all use the budget', () => {
  const plan = { budgeted: 6, approved: 1, open: 2, filled: 1 };
  expect([1, 2, 3].map((requested) => shortfall(plan, requested))).toEqual([0, 0, 1]);
});

test("a plan year turns at midnight in the company's zone", () => {
  const company = { timeZone: 'Australia/Sydney', planYearStartMonth: 7 };
  expect(planYearAt('2027-06-30T13:59:59Z', company).label).toBe('2026/27');
  expect(planYearAt('2027-06-30T14:00:00Z', company)).toEqual({
    label: '2027/28',
    from: new Date('2027-06-30T14:00:00Z'),
    to: new Date('2028-06-30T14:00:00Z'),
  });
});
