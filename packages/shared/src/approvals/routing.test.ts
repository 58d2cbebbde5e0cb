import fc from 'fast-check';
import { expect, test } from 'vitest';
import { policyStepSchema, stepApplies } from './policy';
import { askedNow, decided, newStep, outcomeOf, reassigned, stepIndex } from './routing';

const PEOPLE = ['ada', 'bo', 'cy', 'di', 'ed', 'flo'];
const roster = (changes = {}) => ({ activeIds: PEOPLE, adminIds: ['ada', 'flo'], covers: {}, ...changes });
const request = (authorId, ...steps) => ({
  authorIds: [authorId],
  steps: steps.map(([mode, ...memberIds]) => newStep('Step', mode, memberIds)),
});
const approve = (before, memberId, company = roster()) => ({
  ...before,
  steps: decided(before, company, { memberId, verdict: 'approved', at: '' }),
});

test('"any one" needs one answer, and "all" needs each', () => {
  const start = request('bo', ['any', 'cy', 'ada'], ['all', 'di', 'ed']);
  expect(askedNow(start, roster())).toEqual(['cy', 'ada']);
  const half = approve(approve(start, 'cy'), 'ed');
  expect(askedNow(half, roster())).toEqual(['di']);
  expect(outcomeOf(approve(half, 'di').steps)).toBe('approved');
});

test('a step left with nobody but the requester goes to the other admins', () => {
  expect(askedNow(request('ada', ['all', 'ada']), roster())).toEqual(['flo']);
});

test('an approval counts for later steps that name the same member', () => {
  const after = approve(request('bo', ['any', 'cy'], ['any', 'cy', 'di'], ['all', 'cy', 'ed']), 'cy');
  expect([stepIndex(after.steps), askedNow(after, roster())]).toEqual([2, ['ed']]);
});

test('an admin who steps in settles only the current step, even if a later one names them', () => {
  const after = approve(request('bo', ['all', 'cy', 'di'], ['any', 'ada']), 'ada');
  expect(after.steps.map(({ outcome }) => outcome)).toEqual(['approved', 'pending']);
  expect(after.steps[0].decisions).toMatchObject([{ memberId: 'ada', how: 'stepped_in' }]);
});

test('cover passes along a chain, but never to the requester or round a loop', () => {
  const asked = (covers) => askedNow(request('bo', ['any', 'cy']), roster({ covers }));
  expect(asked({ cy: 'di', di: 'ed' })).toEqual(['ed']);
  expect(asked({ cy: 'bo' })).toEqual(['cy']);
  expect(asked({ cy: 'di', di: 'cy' })).toEqual(['cy']);
});

test('a member who left an "all" step is answered for by an admin', () => {
  const company = roster({ activeIds: PEOPLE.filter((id) => id !== 'di') });
  const after = approve(request('bo', ['all', 'cy', 'di']), 'cy', company);
  expect(askedNow(after, company)).toEqual(['ada', 'flo']);
});

test("reassigning one member's turn leaves the others", () => {
  const before = request('bo', ['all', 'cy', 'di']);
  expect(askedNow({ ...before, steps: reassigned(before, roster(), 'ed', 'di') }, roster())).toEqual([
    'cy',
    'ed',
  ]);
});

test('under any policy and cover, it ends without asking an author, or anyone twice', () => {
  const person = fc.constantFrom(...PEOPLE);
  const step = fc.tuple(fc.constantFrom('any', 'all'), fc.subarray(PEOPLE)).map((parts) => parts.flat());
  const company = fc
    .record({ covers: fc.dictionary(person, person), left: fc.subarray(['bo', 'cy', 'di']) })
    .map(({ covers, left }) => roster({ covers, activeIds: PEOPLE.filter((id) => !left.includes(id)) }));
  const ends = fc.property(
    person,
    fc.array(step, { minLength: 1 }),
    company,
    fc.nat(),
    (author, steps, now, pick) => {
      const answered = [];
      let state = request(author, ...steps);
      while (outcomeOf(state.steps) === 'pending') {
        const asked = askedNow(state, now);
        expect(asked).not.toEqual([]);
        expect(
          asked.filter((id) => id === author || answered.includes(id) || !now.activeIds.includes(id)),
        ).toEqual([]);
        answered.push(asked[pick % asked.length]);
        state = approve(state, answered.at(-1), now);
      }
    },
  );
  fc.assert(ends, { seed: 3, numRuns: 2000 });
});

test('a conditional step applies when any of its conditions holds', () => {
  const step = policyStepSchema.parse({
    name: 'Finance',
    departmentApprover: true,
    payAbove: 96_000,
    seatsAbove: 2,
    onOverride: true,
  });
  const usual = { headcount: 2, salaryMax: 8000, payPeriod: 'month', currency: 'EUR', override: false };
  const cases = [{}, { salaryMax: 8000.01 }, { headcount: 3 }, { override: true }, { currency: 'CHF' }];
  expect(cases.map((facts) => stepApplies(step, { ...usual, ...facts }, 'EUR'))).toEqual([
    false,
    true,
    true,
    true,
    true,
  ]);
});
