import { expect, test } from 'vitest';
import { plainText } from '../rich-text';
import { newCriteria, withCriteria } from './criteria';
import { NO_COMPANY_TEXT } from './facts';
import { JOB_FAMILIES } from './job-families';
import { jobFamilyOf, outlinePosting } from './outline';
import { composePosting } from './posting';
import { reviewDescription } from './review/review';
import { proseSections, replaceSection } from './sections';

const EMPLOYER = { ...NO_COMPANY_TEXT, name: 'Example Works', locale: 'en-GB', currency: 'EUR' };

test.each([
  ['Senior Data Engineer', 'data reliable'],
  ['Data Analyst', 'turn data into answers'],
  ['Account Executive', 'win new customers'],
  ['Accountant', 'finances'],
  ['Technical Recruiter', 'find the people'],
  ['UI Developer', 'software'],
  ['Product Designer', 'design things'],
  ['IT Support Specialist', 'devices'],
  ['Sales Assistant', 'come back'],
  ['Chemical Engineer', 'safe, working results'],
  ['Support Worker', 'independently'],
  ['Medical Receptionist', 'visitors'],
  ['Accounts Payable Clerk', 'finances'],
  ['Zookeeper', 'your own area'],
])('%s gets the starters of its own kind of job', (title, purpose) => {
  expect(jobFamilyOf({ title }).purpose).toContain(purpose);
});

test('no starter text raises a finding', () => {
  const facts = { publishPay: false, workplace: 'on_site', employmentType: 'full_time' } as const;
  for (const { purpose, duties, qualities } of JOB_FAMILIES) {
    const html = composePosting(
      facts,
      EMPLOYER,
      { summary: purpose, responsibilities: duties, qualities },
      'en',
    );
    expect(reviewDescription(html, facts, EMPLOYER)).toEqual([]);
  }
});

test('notes are sorted into context, duties and qualities, and stay text', () => {
  const notes = '- own <b>monthly</b> reporting; must know dbt\r\nReports to the CFO.';
  const text = plainText(outlinePosting({ title: 'Analyst', department: 'Finance', notes }, EMPLOYER));
  expect(text).toMatch(
    /in the Finance team\..*\nReports to the CFO\.\nWhat you’ll do\nOwn <b>monthly<\/b> reporting\n/,
  );
  expect(text).toContain('What you’ll bring\nMust know dbt\n');
});

test('terms in the notes are not listed as duties, and who is being replaced is left out', () => {
  const notes = 'night shifts only\nNMC registration required\nReplacing Maria\nmentoring students';
  const text = plainText(outlinePosting({ title: 'Nurse', notes }, EMPLOYER));
  expect(text).toContain('Night shifts only.\nWhat you’ll do\nMentoring students\n');
  expect(text).toContain('What you’ll bring\nNMC registration required\n');
  expect(text).not.toContain('Maria');
});

test('the head of an area leads its work, and is not asked to do it', () => {
  const text = plainText(
    outlinePosting({ title: 'Head of Engineering', department: 'Engineering' }, EMPLOYER),
  );
  expect(text).toContain('Head of Engineering. You will lead our work');
  expect(text).not.toContain('Write tests');
});

test('only criteria that the request lacks are offered, and wishes are not', () => {
  const html =
    '<h2>You</h2><ul><li>Postgres and Python</li><li>3+ years of experience</li><li>A master’s degree</li><li>Tableau is a plus</li></ul>';
  const facts = { requiredSkills: ['PostgreSQL'] };
  const criteria = withCriteria(facts, newCriteria(html, facts));
  expect(criteria).toEqual({
    requiredSkills: ['PostgreSQL', 'Python'],
    minYears: 3,
    educationLevel: 'master',
  });
  expect(newCriteria(html, criteria)).toEqual({});
});

test('a section is replaced alone, and pay is not offered for rewriting', () => {
  const html = '<p>Hello</p><h2>Duties</h2><ul><li>Old</li></ul><h2>Pay and place</h2><p>Berlin</p>';
  const sections = proseSections(html);
  expect(sections.map(({ heading }) => heading)).toEqual(['', 'Duties']);
  expect(replaceSection(html, sections[1], '<ul><li>New</li></ul>')).toBe(html.replace('Old', 'New'));
});
