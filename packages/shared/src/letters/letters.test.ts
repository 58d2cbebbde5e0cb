import fc from 'fast-check';
import { expect, test } from 'vitest';
import { textOf } from '../rich-text';
import { checkedValues, chip, clause, fillLetter, firstLetterhead, letterPage, newFieldKey } from '.';
import { letterheadSettingsSchema, templateContentSchema, templateFieldSchema, TERMS_TABLE } from '.';

const head = { ...firstLetterhead('en-GB', 'Ada Admin'), companyName: 'Example Works', logo: null };
const facts = {
  candidateName: 'Mei Tan',
  jobTitle: 'Analyst',
  employmentType: 'full_time',
  salary: 66_000,
  currency: 'EUR',
  payPeriod: 'year',
  startDate: '2027-03-01',
  expiresAt: '2027-01-13T16:00:00Z',
  timeZone: 'Europe/Berlin',
  date: '2027-01-06',
  fieldValues: {},
};
const own = (key, type, more = {}) =>
  templateFieldSchema.parse({ key, label: key.toUpperCase(), type, ...more });
const fields = [
  own('bonus', 'money'),
  own('car', 'yes_no'),
  own('constructor', 'text'),
  own('review', 'date'),
];
const fill = (bodyHtml, more = {}, letterhead = head) =>
  fillLetter({ title: 'Offer', bodyHtml, fields }, letterhead, { ...facts, ...more });
const words = ({ opening, closing }) => [...opening, ...closing].map(textOf).join('|');
const problemOf = (more) =>
  templateContentSchema.safeParse({ name: 'A', bodyHtml: '<p>Hi</p>', fields, ...more }).error?.issues[0]
    .message;

test("dates and money follow the letterhead's locale, and the expiry names its zone", () => {
  const body = `<p>${['pay.amount', 'date.start', 'date.expiry'].map(chip).join('; ')}</p>`;
  const inLocale = (locale) => words(fill(body, {}, { ...head, locale })).replace(/\s/g, ' ');
  expect(inLocale('en-GB')).toBe('€66,000; 1 March 2027; 13 January 2027, 17:00 (Berlin time)');
  expect(inLocale('en-US')).toBe('€66,000; March 1, 2027; January 13, 2027, 5:00 PM (Berlin time)');
  expect(inLocale('de-DE')).toBe('66.000 €; 1. März 2027; 13. Januar 2027, 17:00 (Berlin time)');
});

test('a clause appears only when its rule holds, and "no" and zero switch nothing on', () => {
  const body =
    clause('set:bonus', `<p>B</p>${clause('type:contract', '<p>C</p>')}`) +
    clause('set:car', '<p>Car</p>') +
    clause('unset:car', '<p>Bus</p>');
  expect(words(fill(body))).toBe('Bus');
  expect(words(fill(body, { fieldValues: { bonus: 0, car: false } }))).toBe('Bus');
  expect(words(fill(body, { fieldValues: { bonus: 5, car: true } }))).toBe('B|Car');
  expect(words(fill(body, { fieldValues: { bonus: 5 }, employmentType: 'contract' }))).toBe('B|C|Bus');
});

test('a field that is printed without a value is named, unless its clause is left out', () => {
  const letter = fill(
    `<p>${chip('bonus')} ${chip('constructor')} ${chip('job.manager')}</p>${clause('set:review', `<p>${chip('review')}</p>`)}`,
  );
  expect(letter.missing).toEqual(['BONUS', 'CONSTRUCTOR', 'Hiring manager']);
  expect(words(letter)).toContain('(BONUS is not set)');
});

test('a required field is missing even if the text never mentions it', () => {
  const template = {
    title: 'Offer',
    bodyHtml: '<p>Hi</p>',
    fields: [own('visa', 'yes_no', { required: true })],
  };
  expect(fillLetter(template, head, facts).missing).toEqual(['VISA']);
  expect(fillLetter(template, head, { ...facts, fieldValues: { visa: false } }).missing).toEqual([]);
});

test('the table of terms stands where the text puts it, or else at the end', () => {
  expect(fill(`<p>A</p>${TERMS_TABLE}<p>B</p>`).closing.map(textOf)).toEqual(['B']);
  const letter = fill('<p>A</p><p>B</p>', { fieldValues: { bonus: 2500.5 } });
  expect(letter.closing).toEqual([]);
  expect(Object.fromEntries(letter.terms)).toMatchObject({ Salary: '€66,000 a year', BONUS: '€2,500.50' });
});

test('any value stays text, in the letter and in its page', () => {
  const part = fc.constantFrom(
    '<b>',
    '</p>',
    '&amp;',
    chip('bonus'),
    TERMS_TABLE,
    '<script>',
    '"',
    '$&',
    '{{x}}',
    'é',
  );
  fc.assert(
    fc.property(fc.array(part, { minLength: 1 }), (parts) => {
      const candidateName = parts.join('');
      const letter = fill(`<p>${chip('candidate.name')}</p>`, { candidateName });
      expect(words(letter)).toBe(candidateName);
      expect(letterPage(letter)).not.toMatch(/<script|<span/);
    }),
  );
});

test.each([
  [{ bodyHtml: '<p> </p>' }, /Write the text/],
  [{ bodyHtml: chip('pension') }, /“pension”, which is not a field/],
  [{ bodyHtml: clause('set:pension', 'A') }, /clause depends on a field/],
  [{ bodyHtml: `A${TERMS_TABLE}${TERMS_TABLE}` }, /only once/],
  [{ bodyHtml: '<p>Dear {{ name }},</p>' }, /“\{\{ name \}\}” would be printed/],
  [{ bodyHtml: '<p>Dear [Candidate Name],</p>' }, /would be printed/],
  [{ bodyHtml: '<p>You get [Bonus Amount].</p>' }, /would be printed/],
  [{ bodyHtml: '<p>You get {bonus}.</p>' }, /would be printed/],
  [{ title: 'Angebot für [Vorname]' }, /would be printed/],
  [{ fields: [own('a', 'text'), own('b', 'text', { label: 'a' })] }, /Two fields/],
])('a template is refused with the reason: %j', (more, reason) => {
  expect(problemOf(more)).toMatch(reason);
});

test("values must be of their field's type, and empty ones are dropped", () => {
  expect(checkedValues(fields, { bonus: 10, constructor: ' ', review: null, gone: null })).toEqual({
    bonus: 10,
  });
  expect(() => checkedValues(fields, { bonus: 'lots' })).toThrow(/bonus: Enter an amount/);
  expect(() => checkedValues(fields, { review: '2027-02-30' })).toThrow(/Choose a date/);
  expect(() => checkedValues(fields, { pension: 1 })).toThrow(/no such field/);
});

test('any label gives a valid key that no other field has', () => {
  fc.assert(
    fc.property(fc.string({ unit: 'grapheme', maxLength: 60 }), (label) => {
      const first = own(newFieldKey(label, []), 'text');
      expect(own(newFieldKey(label, [first]), 'text').key).not.toBe(first.key);
    }),
  );
});

test('a colour is read with or without its hash, short or long', () => {
  const { color } = letterheadSettingsSchema.shape;
  expect([' 3568B8', '#0aF'].map((code) => color.parse(code))).toEqual(['#3568b8', '#00aaff']);
  expect(color.safeParse('red').success).toBe(false);
});
