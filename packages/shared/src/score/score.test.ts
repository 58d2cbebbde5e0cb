import fc from 'fast-check';
import { expect, test } from 'vitest';
import { EDUCATION_LEVELS, meetsEducation } from '../terms';
import { scoreOf } from './score';

const skills = (count) => Array.from({ length: count }, (_, index) => `skill ${index}`);

test('one of two skills, two of four years and the degree score 58', () => {
  expect(
    scoreOf(
      { requiredSkills: ['SQL', 'Python'], minYears: 4, educationLevel: 'bachelor' },
      { matchedSkills: ['SQL'], yearsExperience: 2, educationLevel: 'bachelor' },
    ),
  ).toEqual({ score: 58, breakdown: { skills: 30, experience: 12.5, education: 15 } });
});

test('a requisition that requires nothing gives full marks, even where nothing is known', () => {
  const nothing = { matchedSkills: [], yearsExperience: null, educationLevel: null };
  expect(scoreOf({ requiredSkills: [], minYears: 0, educationLevel: 'none' }, nothing).score).toBe(100);
});

test('the total is rounded once, not part by part', () => {
  const { score } = scoreOf(
    { requiredSkills: skills(8), minYears: 2, educationLevel: 'master' },
    { matchedSkills: skills(1), yearsExperience: 1, educationLevel: 'bachelor' },
  );
  expect(score).toBe(20);
});

test('the score is the exact fraction, rounded halves up', () => {
  const level = fc.constantFrom(...EDUCATION_LEVELS);
  const inputs = [fc.integer({ min: 1, max: 40 }), fc.nat(40), fc.integer({ min: 1, max: 30 }), fc.nat(400)];
  fc.assert(
    fc.property(...inputs, level, level, (required, have, minYears, tenths, needed, held) => {
      const matched = Math.min(have, required);
      const { score } = scoreOf(
        { requiredSkills: skills(required), minYears, educationLevel: needed },
        { matchedSkills: skills(matched), yearsExperience: tenths / 10, educationLevel: held },
      );
      const [m, r, y, n] = [matched, required, Math.min(tenths, minYears * 10), minYears * 10].map(BigInt);
      const total = 60n * m * n + 25n * y * r + (meetsEducation(held, needed) ? 15n * r * n : 0n);
      expect(score).toBe(Number((2n * total + r * n) / (2n * r * n)));
    }),
    { numRuns: 3000 },
  );
});
