import { z } from 'zod';
import { formatDay, formatMoney, listed } from '../format';
import { plainText } from '../rich-text';
import { EDUCATION_LABELS, EMPLOYMENT_LABELS, PAY_PERIOD_LABELS, WORKPLACE_LABELS } from '../terms';
import { COUNTRY_NAMES } from './countries';
import { changedTerms } from './edits';
import { HIRING_REASON_LABELS, pickTerms, TERMS, type Term, type Terms } from './terms';

export const TERM_LABELS: Record<Term, string> = {
  title: 'Title',
  departmentId: 'Department',
  location: 'Location',
  country: 'Country',
  workplace: 'Workplace',
  employmentType: 'Employment type',
  headcount: 'Seats',
  salaryMin: 'Bottom of range',
  salaryMax: 'Top of range',
  currency: 'Currency',
  payPeriod: 'Pay period',
  targetStartDate: 'Target start date',
  deadline: 'Application deadline',
  descriptionHtml: 'Job description',
  requiredSkills: 'Required skills',
  minYears: 'Minimum years',
  educationLevel: 'Education',
  reason: 'Reason',
  replacesApplicationId: 'Replaces',
  justification: 'Justification',
  hiringManagerId: 'Hiring manager',
  recruiterId: 'Recruiter',
  approverId: 'Approver',
  teamIds: 'Hiring team',
  listed: 'On the careers page',
  publishPay: 'Pay is published',
};

/** One term, before and after, in words. */
export const differenceSchema = z.object({
  term: z.enum(TERMS),
  label: z.string(),
  before: z.string(),
  after: z.string(),
});
export type Difference = z.output<typeof differenceSchema>;

type Side = Partial<Terms> & Pick<Terms, 'currency'>;

/** Ids stay ids until they are read, so that an erased member's name is not left behind in a history. */
export type TermChanges = Record<'before' | 'after', Side> & { terms: Term[] };

const CONTEXT_WORDS = 4;
const EXCERPT_WORDS = 60;

/** The stretch in which two texts differ, with a few words on either side. */
function excerpts(...texts: [string, string]): string[] {
  const [a = [], b = []] = texts.map((text) => text.split(/\s+/).filter(Boolean));
  const shorter = Math.min(a.length, b.length);
  let [head, tail] = [0, 0];
  while (head < shorter && a[head] === b[head]) head++;
  while (head + tail < shorter && a.at(-1 - tail) === b.at(-1 - tail)) tail++;
  return [a, b].map((words) => {
    const start = Math.max(0, head - CONTEXT_WORDS);
    const end = Math.min(words.length - tail + CONTEXT_WORDS, start + EXCERPT_WORDS);
    return `${start > 0 ? '… ' : ''}${words.slice(start, end).join(' ')}${end < words.length ? ' …' : ''}`;
  });
}

export function termChanges(before: Terms, after: Terms, terms = changedTerms(before, after)): TermChanges {
  const changes = {
    terms,
    before: { ...pickTerms(before, terms), currency: before.currency },
    after: { ...pickTerms(after, terms), currency: after.currency },
  };
  for (const name of terms.filter((term) => term === 'descriptionHtml' || term === 'justification')) {
    const read = (side: Terms): string => (name === 'descriptionHtml' ? plainText(side[name]) : side[name]);
    [changes.before[name] = '', changes.after[name] = ''] = excerpts(read(before), read(after));
  }
  return changes;
}

export interface Wording {
  locale: string;
  /** The name of a member or a department. */
  nameOf: (id: string) => string | null | undefined;
}

const NOT_SET = 'Not set';

function termText(name: Term, terms: Side, wording: Wording): string {
  const value = terms[name];
  if (value === undefined || value === null || value === '') return NOT_SET;
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'number') {
    return name.startsWith('salary') ? formatMoney(value, terms.currency, wording.locale) : String(value);
  }
  const named = (id: string): string => wording.nameOf(id) ?? 'Removed';
  if (Array.isArray(value)) return listed(name === 'teamIds' ? value.map(named) : value) || NOT_SET;
  // A hire's name would outlive their erasure in the history.
  if (name === 'replacesApplicationId') return 'A named hire';
  if (name.endsWith('Id')) return named(value);
  if (name === 'targetStartDate' || name === 'deadline') return formatDay(value);
  const labels: Partial<Record<Term, Record<string, string>>> = {
    country: COUNTRY_NAMES,
    workplace: WORKPLACE_LABELS,
    employmentType: EMPLOYMENT_LABELS,
    payPeriod: PAY_PERIOD_LABELS,
    educationLevel: EDUCATION_LABELS,
    reason: HIRING_REASON_LABELS,
  };
  return labels[name]?.[value] ?? value;
}

export function describeChanges({ terms, before, after }: TermChanges, wording: Wording): Difference[] {
  return terms.map((term) => ({
    term,
    label: TERM_LABELS[term],
    before: termText(term, before, wording),
    after: termText(term, after, wording),
  }));
}
