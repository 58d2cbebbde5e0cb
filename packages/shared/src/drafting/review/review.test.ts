import fc from 'fast-check';
import { expect, test, vi } from 'vitest';
import { plainText, readBlocks, textOf } from '../../rich-text';
import { EDUCATION_LEVELS, EMPLOYMENT_TYPES, PAY_PERIODS, WORKPLACES } from '../../terms';
import { LANGUAGES, NO_COMPANY_TEXT } from '../facts';
import { composePosting } from '../posting';
import { isAboutFacts } from './finding';
import { applyFix } from './fixes';
import { reviewDescription } from './review';

vi.setConfig({ testTimeout: 60_000 });

const EMPLOYER = { ...NO_COMPANY_TEXT, name: 'Example Works', locale: 'en-GB', currency: 'EUR' };
const FACTS = { title: 'Analyst', salaryMin: 58000, salaryMax: 70000, minYears: 4, location: 'Berlin' };
const review = (html, facts = FACTS, employer = EMPLOYER) => reviewDescription(html, facts, employer);
const marked = (html, facts?) => review(html, facts).filter(({ at }) => at);

const requests = fc.record({
  title: fc.constant('Analyst'),
  location: fc.constantFrom(
    'Berlin',
    'São Paulo',
    'New York, NY',
    'Frankfurt am Main',
    'Kraków',
    'Leeds (city centre)',
  ),
  workplace: fc.constantFrom(...WORKPLACES),
  employmentType: fc.constantFrom(...EMPLOYMENT_TYPES),
  salaryMin: fc.oneof(fc.integer({ min: 10, max: 90_000 }), fc.constant(12.5)),
  salaryMax: fc.integer({ min: 90_001, max: 9_000_000 }),
  currency: fc.constantFrom('EUR', 'USD', 'GBP', 'CHF', 'INR', 'JPY', 'SEK', 'PLN', 'BRL', 'CAD'),
  payPeriod: fc.constantFrom(...PAY_PERIODS),
  requiredSkills: fc.subarray(['SQL', 'C++', 'Node.js', 'Basket weaving']),
  minYears: fc.integer({ min: 1, max: 30 }),
  educationLevel: fc.constantFrom(...EDUCATION_LEVELS.slice(1)),
});
const languages = fc.constantFrom(...LANGUAGES);
const employers = fc
  .constantFrom('en-GB', 'en-US', 'en-IN', 'de-DE', 'de-CH', 'fr-FR', 'pt-BR')
  .map((locale) => ({ ...EMPLOYER, locale }));

test('facts written by code never raise a finding, in any language', () => {
  fc.assert(
    fc.property(requests, languages, employers, (facts, language, employer) => {
      expect(review(composePosting(facts, employer, {}, language), facts, employer)).toEqual([]);
    }),
    { numRuns: 400 },
  );
});

test('after the request changes, the fixes bring every stale fact up to date', () => {
  fc.assert(
    fc.property(requests, requests, languages, (old, changed, language) => {
      const now = { ...changed, requiredSkills: old.requiredSkills };
      let html = composePosting(old, EMPLOYER, {}, language);
      for (let round = 0; round < 8; round++) html = applyFix(html, review(html, now)[0] ?? {});
      expect(plainText(html)).toBe(plainText(composePosting(now, EMPLOYER, {}, language)));
    }),
    { numRuns: 200 },
  );
});

test('a finding points at its own words, whatever the text', () => {
  const pieces = fc.constantFrom(
    '€9',
    '7 years',
    ' ',
    '. ',
    'ninja',
    '<b>',
    '</b>',
    '<li>',
    '<br>',
    '&amp;',
    '😀',
    'PhD',
    'salary ',
    '[x y]',
    'based in Rome',
  );
  fc.assert(
    fc.property(fc.array(pieces, { maxLength: 30 }), (parts) => {
      const html = parts.join('');
      for (const { at, quote } of marked(html))
        expect(textOf(readBlocks(html)[at.block]).slice(at.start, at.end)).toBe(quote);
    }),
  );
});

test('wording is matched as whole words', () => {
  expect(
    marked('<p>The analyst’s responsibilities: manage this chairmanship of history with young people.</p>'),
  ).toEqual([]);
});

test.each([
  ['We need a <strong>rockstar</strong> analyst.', 'We need a <strong>skilled</strong> analyst.'],
  ['Join an aggressive team.', 'Join an ambitious team.'],
  ['Salesman wanted.', 'Salesperson wanted.'],
  ['A native English speaker.', 'A fluent English speaker.'],
  ['Apply now. Include your current salary. Thanks!', 'Apply now. Thanks!'],
  ['Welcome to [Company Name].', 'Welcome to Example Works.'],
  ['We pay up to €90k.', 'We pay €58,000–70,000 a year.'],
  ['You have 7+ years of experience.', 'You have 4+ years of experience.'],
])('one tap mends “%s”', (text, mended) => {
  const html = `<p>${text}</p>`;
  expect(applyFix(html, marked(html)[0])).toBe(`<p>${mended}</p>`);
});

test.each([
  'You need 4 years of experience; 8 years in banking would be a plus.',
  'With over 30 years of experience, Example Works builds bridges.',
  'A 4-year degree is a plus, and you can lift 50 pounds.',
  'On-target earnings are €95,000, with life insurance up to €50,000 for clients.',
  'You run a hybrid cloud and review each contract.',
  'Our headquarters is in Austin, TX.',
])('“%s” contradicts nothing', (text) => {
  const facts = { ...FACTS, workplace: 'on_site', employmentType: 'full_time' };
  expect(review(`<p>${text}</p>`, facts).filter(isAboutFacts)).toEqual([]);
});

test.each([
  ['7+ years of experience, PMP preferred', 'years'],
  ['Minimum seven (7) years of agency experience', 'years'],
  ['Bachelor’s degree in finance; MBA preferred', 'education'],
  ['Mechanical engineering degree required', 'education'],
  ['Analyst | Hybrid | Finance', 'place'],
  ['Work Location : Tacoma, WA', 'place'],
  ['Job type: Contract to hire', 'employment'],
  ['A gross monthly salary of €58,000', 'pay'],
])('“%s” contradicts the request’s %s', (text, kind) => {
  const facts = { ...FACTS, workplace: 'on_site', employmentType: 'full_time', educationLevel: 'master' };
  expect(marked(`<p>${text}</p>`, facts).map((finding) => finding.kind)).toEqual([kind]);
});

test('a promise never to ask about past pay is not a question about it', () => {
  expect(marked('<p>We will never ask for your salary history.</p>')).toEqual([]);
});

test('missing pay is added in one tap, unless it is private, when stating it is the fault', () => {
  const html = applyFix('<p>Join us.</p>', review('<p>Join us.</p>')[0]);
  expect(plainText(html)).toBe('Join us.\nPay and place\nPay: €58,000–70,000 a year');
  expect(review('<p>Join us.</p>', { ...FACTS, publishPay: false })).toEqual([]);
  expect(review(html, { ...FACTS, publishPay: false })).toMatchObject([{ kind: 'pay' }]);
});

test('a benefit is fine once the notes promise it', () => {
  const html = '<p>We offer a company car.</p>';
  expect(review(html).filter(isAboutFacts)).toHaveLength(1);
  expect(review(html, { ...FACTS, notes: 'comes with a company car' }).filter(isAboutFacts)).toEqual([]);
});

test('overlong text is pointed out, up to the largest that can be stored', () => {
  for (const filler of ['word ', '1 ', 'Aa Bb. ', '€1,000 '])
    expect(review(`<p>${filler.repeat(90_000 / filler.length)}</p>`).length).toBeGreaterThan(0);
  expect(review(`<p>${'Short words here. '.repeat(300)}</p>`).map(({ kind }) => kind)).toContain('length');
});
