import fc from 'fast-check';
import { expect, test } from 'vitest';
import { TODAY } from '../../../testing/cv-people.js';
import { tidy } from '../line';
import { monthsCovered } from './experience';
import { readLines } from './facts';

const read = (...lines) =>
  readLines({ lines: lines.map((text) => ({ text: tidy(text), size: 11 })), links: [] }, TODAY).facts;

test.each([
  ['Jan 2020 – Dec 2021', 2],
  ['January 2020-January 2022', 2],
  ['Jan.2020 — Jul.2021', 1.5],
  ['1/2020 - 7/2021', 1.5],
  ['01/20 – 07/21', 1.5],
  ['01-2020 to 07-2021', 1.5],
  ['2020/01 - 2021/07', 1.5],
  ['2020.01-2021.07', 1.5],
  ['2020-01-15 – 2021-07-20', 1.5],
  ['1st March 2020 until 3rd September 2021', 1.5],
  ['Mar-20 - Sep-21', 1.5],
  ['von Mai 2020 bis November 2021', 1.5],
  ['03 – 09/2020', 0.5],
  ['Spring 2020 – Fall 2021', 1.4],
  ['2018-2021', 3],
  ['Jan’2020 to July” 2021', 1.5],
  ['15-Jan-20 to 15-Jul-21', 1.5],
  ['January 2024 to till now', 2],
  ['January 2024 – Still working', 2],
  ['2009-12', 3],
  ['2020年1月 - 2021年7月', 1.5],
  ['depuis janvier 2024', 2],
  ['Jan 2024 –', 2],
  ['Jan 2024 - Till Date', 2],
  ['Jan 2024 – Jan 2030', 2],
  ['January 2020 January 2022', 2],
  ['Jan 2020 – Jan 2022 (2 years)', 2],
  ['2018\t2021', 3],
  ['2021 – 2018', 0],
])('a job dated "%s" lasts %d years', (dates, years) => {
  expect(read('Experience', `Clerk, Acme\t${dates}`).yearsExperience).toBe(years);
});

test('years are the union of the periods, in any order', () => {
  const period = fc.tuple(fc.nat(300), fc.nat(100)).map(([from, length]) => ({ from, to: from + length }));
  fc.assert(
    fc.property(fc.array(period), (periods) => {
      const months = periods.flatMap(({ from, to }) =>
        Array.from({ length: to - from }, (_, at) => from + at),
      );
      expect(monthsCovered(periods, 350)).toBe(new Set(months.filter((month) => month < 350)).size);
    }),
  );
});

test('study, projects and volunteering are not jobs, and a label inside a job does not end the section', () => {
  const facts = read(
    ...['WORK HISTORY', 'Clerk, 2020 – 2022', 'Achievements', 'Skills: filing', 'Porter, 2018 – 2020'],
    ...[
      'VOLUNTEER EXPERIENCE',
      'Helper, 2010 – 2018',
      'EDUCATION',
      'BSc, 2006 – 2009',
      'PROJECTS',
      'Garden, 2000 – 2005',
    ],
  );
  expect(facts.yearsExperience).toBe(4);
});

test('a CV without headings or without dates still gives its years', () => {
  expect(
    read('Ann Lee', '2015 - 2020 Cashier at Acme', '2011 - 2015 Bachelor of Arts, Leeds University'),
  ).toMatchObject({ yearsExperience: 5, educationLevel: 'bachelor' });
  expect(read('Ann Lee', 'Electrician with 7+ years of hands-on experience.').yearsExperience).toBe(7);
});

test.each([
  ['B.S. in Biology, Boston, MA', 'bachelor'],
  ['Tufts University, MA in History', 'master'],
  ['Certified Scrum Master; MS Office course', 'none'],
  ['PhD candidate, Leeds University', 'secondary'],
  ['BA 2015; MA, expected 2030', 'bachelor'],
  ['Bachelor of Arts (not completed)', 'secondary'],
  ['Juris Doctor, 2012', 'doctorate'],
  ['Dr. rer. nat., 2012', 'doctorate'],
  ['Licence de droit, promotion 2015', 'bachelor'],
  ["Diplôme d'ingénieur", 'master'],
  ['Grado Superior en Administración', 'secondary'],
  ['Grado en Derecho', 'bachelor'],
  ['Ausbildung zur Bürokauffrau', 'secondary'],
  ['High School Diploma', 'secondary'],
])('"%s" is %s', (line, level) => {
  expect(read('Education', line).educationLevel).toBe(level);
});

test.each([
  [['CURRICULUM VITAE', 'Ann Lee', 'Office Manager'], 'Ann Lee'],
  [['Senior Accountant', 'Ann Lee, CPA'], 'Ann Lee'],
  [['Lebenslauf', 'Vorname: Jörg', 'Nachname: Böhm'], 'Jörg Böhm'],
  [['Résumé of Ann McKay'], 'Ann McKay'],
  [['Lee, Ann'], 'Ann Lee'],
  [['ليلى حسن', 'Nurse'], 'ليلى حسن'],
  [['Jos´e Gri\ufb03n'], 'José Griffin'],
])('the name in %j is %s', (lines, name) => {
  expect(read(...lines).name).toBe(name);
});

test("icons are not part of an address, and a referee's details are not the candidate's", () => {
  expect(read('Ann Lee', '\uf0e0ann@example.com\uf095+1 202 555 0143')).toMatchObject({
    email: 'ann@example.com',
    phone: '+1 202 555 0143',
  });
  expect(read('Ann Lee', 'Born 12.03.1990', 'References', 'bob@example.com, +1 202 555 0143')).toMatchObject({
    email: null,
    phone: null,
  });
});

test('any text gives facts in range', () => {
  const words = fc.constantFrom(
    'Experience',
    'Education',
    '2019',
    '–',
    '03/',
    'May',
    'since',
    '\t',
    'BSc',
    '@',
    '99',
    'present',
  );
  const line = fc.array(fc.oneof(words, fc.string({ unit: 'binary' }))).map((parts) => parts.join(' '));
  fc.assert(
    fc.property(fc.array(line), (lines) => {
      const { yearsExperience } = read(...lines);
      expect(yearsExperience >= 0 && yearsExperience <= 80).toBe(true);
    }),
  );
});

test('a heading that wraps in the margin covers the job beside its first line', () => {
  const facts = read('Hobbies\tChess', 'Work\tClerk\t2020 – 2022', 'Experience\tAcme', 'Porter\t2019 – 2020');
  expect(facts.yearsExperience).toBe(3);
});

test('a label at the top does not swallow the jobs below it', () => {
  expect(read('Ann Lee', 'Interests: chess', 'Clerk, Acme\t2020 – 2022').yearsExperience).toBe(2);
});

test('the last word of a wrapped sentence is no heading', () => {
  expect(
    read('Experience', 'Clerk, 2020 – 2022', 'Ran several', 'projects', 'Porter, 2019 – 2020')
      .yearsExperience,
  ).toBe(3);
});

test('a heading that each job repeats does not end the jobs', () => {
  const job = (years) => [`Clerk\t${years}`, 'Key Achievements', 'Filed everything'];
  expect(read('Experience', ...job('2020 – 2022'), ...job('2017 – 2020')).yearsExperience).toBe(5);
});

test.each(['B. WORKING EXPERIENCE', 'CAREER HIGHLIGHTS', 'DETAILS OF GULF EXPERIENCE:-'])(
  'jobs are found under “%s”',
  (heading) => {
    expect(read('Education', 'BSc, 2012 – 2015', heading, 'Acme\t2020 – 2022').yearsExperience).toBe(2);
  },
);

test('a form’s labels are not taken for the name', () => {
  expect(read('CURRICULUM VITAE', 'Home Town\t: Ipoh', 'Name\t: Mei Tan').name).toBe('Mei Tan');
});

test('studying for a charter does not undo the degree above it', () => {
  expect(read('Education', 'Bachelor of Commerce', 'CFA Level 1 candidate').educationLevel).toBe('bachelor');
});
