import { z } from 'zod';
import { field } from '../api';
import { yearlyPay } from '../approvals';
import { fold } from '../format';
import { isBlank } from '../rich-text';
import { EDUCATION_LEVELS, EMPLOYMENT_TYPES, PAY_PERIODS, WORKPLACES } from '../terms';
import { COUNTRY_NAMES } from './countries';

export const HIRING_REASONS = ['new_role', 'backfill'] as const;
export type HiringReason = (typeof HIRING_REASONS)[number];
export const HIRING_REASON_LABELS: Record<HiringReason, string> = {
  new_role: 'New role',
  backfill: 'Backfill',
};

function distinct(values: string[]): string[] {
  const keys = values.map(fold);
  return values.filter((value, index) => keys.indexOf(fold(value)) === index);
}

/** Everything that a person writes on a requisition. */
export const termsSchema = z.object({
  title: field.text(160),
  departmentId: field.id.nullable(),
  location: field.prose(160).overwrite((value) => value.replace(/\s+/g, ' ')),
  country: field
    .prose(2)
    .toUpperCase()
    .refine((code) => code in COUNTRY_NAMES, 'Use a two-letter country code, such as DE.')
    .nullable(),
  workplace: z.enum(WORKPLACES),
  employmentType: z.enum(EMPLOYMENT_TYPES),
  headcount: field.whole(1, 500),
  salaryMin: field.money.nullable(),
  salaryMax: field.money.nullable(),
  currency: field.currency,
  payPeriod: z.enum(PAY_PERIODS),
  targetStartDate: field.day.nullable(),
  deadline: field.day.nullable(),
  descriptionHtml: field.richText,
  requiredSkills: z.array(field.text(80)).max(50, 'List at most 50 skills.').overwrite(distinct),
  minYears: field.whole(0, 50),
  educationLevel: z.enum(EDUCATION_LEVELS),
  reason: z.enum(HIRING_REASONS),
  replacesApplicationId: field.id.nullable(),
  justification: field.prose(5000),
  hiringManagerId: field.id.nullable(),
  recruiterId: field.id.nullable(),
  approverId: field.id.nullable(),
  teamIds: z.array(field.id).max(100, 'A hiring team has at most 100 members.').overwrite(distinct),
  listed: z.boolean(),
  publishPay: z.boolean(),
});
export type Terms = z.output<typeof termsSchema>;
export type Term = keyof Terms;
export const TERMS = Object.keys(termsSchema.shape) as Term[];

export function blankTerms(currency: string): Terms {
  return {
    title: '',
    departmentId: null,
    location: '',
    country: null,
    workplace: 'on_site',
    employmentType: 'full_time',
    headcount: 1,
    salaryMin: null,
    salaryMax: null,
    currency,
    payPeriod: 'year',
    targetStartDate: null,
    deadline: null,
    descriptionHtml: '',
    requiredSkills: [],
    minYears: 0,
    educationLevel: 'none',
    reason: 'new_role',
    replacesApplicationId: null,
    justification: '',
    hiringManagerId: null,
    recruiterId: null,
    approverId: null,
    teamIds: [],
    listed: true,
    publishPay: true,
  };
}

export function pickTerms<Name extends Term>(terms: Terms, names: readonly Name[]): Pick<Terms, Name> {
  return Object.fromEntries(names.map((name) => [name, terms[name]])) as Pick<Terms, Name>;
}

/** Terms with an edit laid over them. Only a backfill names a hire, and naming one makes it a backfill. */
export function tidyTerms(terms: Terms, edit: Partial<Terms>): Terms {
  const result = { ...terms, ...edit };
  if (edit.replacesApplicationId && !edit.reason) return { ...result, reason: 'backfill' };
  return result.reason === 'backfill' ? result : { ...result, replacesApplicationId: null };
}

export type TermProblems = Partial<Record<Term, string>>;

/** What is wrong between fields, even in a draft. */
export function contradictions({
  salaryMin,
  salaryMax,
}: Pick<Terms, 'salaryMin' | 'salaryMax'>): TermProblems {
  return salaryMin !== null && salaryMax !== null && salaryMin > salaryMax
    ? { salaryMax: 'The top of the range cannot be below the bottom.' }
    : {};
}

const NEEDED_TO_SUBMIT: TermProblems = {
  departmentId: 'Choose a department.',
  location: 'Say where the job is based.',
  salaryMin: 'Enter the bottom of the pay range.',
  salaryMax: 'Enter the top of the pay range.',
  targetStartDate: 'Choose a target start date.',
  hiringManagerId: 'Choose a hiring manager.',
  descriptionHtml: 'Write a job description, or draft one with AI.',
};

function isMissing(name: Term, terms: Terms): boolean {
  if (name === 'descriptionHtml') return isBlank(terms[name]);
  return terms[name] === null || terms[name] === '';
}

/** What a draft may lack, and a submitted requisition may not. */
export function gaps(terms: Terms): TermProblems {
  return Object.fromEntries(
    Object.entries(NEEDED_TO_SUBMIT).filter(([name]) => isMissing(name as Term, terms)),
  );
}

/** Terms that are ready to submit, so that a form marks all that is missing at once. */
export const completeTermsSchema = termsSchema.superRefine((terms, context) => {
  for (const [name, message] of Object.entries({ ...gaps(terms), ...contradictions(terms) }))
    context.addIssue({ code: 'custom', path: [name], message });
});

/** The pay for all seats over a year, before employer's costs. */
export function yearlyCost({
  salaryMin,
  salaryMax,
  payPeriod,
  headcount,
}: Pick<Terms, 'salaryMin' | 'salaryMax' | 'payPeriod' | 'headcount'>): { min: number; max: number } | null {
  if (salaryMin === null || salaryMax === null) return null;
  const total = (pay: number): number => Math.round(yearlyPay(pay, payPeriod) * headcount);
  return { min: total(salaryMin), max: total(salaryMax) };
}
