import { z } from 'zod';
import { field } from '../api';
import { EDUCATION_LEVELS, EMPLOYMENT_TYPES, PAY_PERIODS, WORKPLACES } from '../terms';

export const NOTES_CHARS = 4000;

/** What a posting may say. The private justification is left out on purpose: parsing drops it. */
export const jobFactsSchema = z.object({
  title: field.text(200),
  department: field.prose(200).nullish(),
  notes: field.prose(NOTES_CHARS).nullish(),
  location: field.prose(200).nullish(),
  workplace: z.enum(WORKPLACES).nullish(),
  employmentType: z.enum(EMPLOYMENT_TYPES).nullish(),
  salaryMin: field.money.nullish(),
  salaryMax: field.money.nullish(),
  currency: field.currency.nullish(),
  payPeriod: z.enum(PAY_PERIODS).nullish(),
  publishPay: z.boolean().nullish(),
  requiredSkills: z.array(field.text(100)).max(100).nullish(),
  minYears: z.number().min(0).max(60).nullish(),
  educationLevel: z.enum(EDUCATION_LEVELS).nullish(),
});
export type JobFacts = Partial<z.output<typeof jobFactsSchema>>;

/** Leaves out a form's other fields, so that they are not even sent. */
export function factsAmong(values: JobFacts): JobFacts {
  return Object.fromEntries(Object.entries(values).filter(([name]) => name in jobFactsSchema.shape));
}

export const companyTextSchema = z.object({
  about: field.prose(3000),
  benefits: field.prose(3000),
  equalOpportunity: field.prose(2000),
});
export type CompanyText = z.output<typeof companyTextSchema>;
export const NO_COMPANY_TEXT: CompanyText = { about: '', benefits: '', equalOpportunity: '' };

/** The company's side of a posting. */
export interface Employer extends CompanyText {
  name: string;
  locale: string;
  currency: string;
}

export const LANGUAGES = ['en', 'de', 'fr', 'es', 'pt', 'nl'] as const;
export type Language = (typeof LANGUAGES)[number];
export const LANGUAGE_LABELS: Record<Language, string> = {
  en: 'English',
  de: 'German',
  fr: 'French',
  es: 'Spanish',
  pt: 'Portuguese',
  nl: 'Dutch',
};

export const TONES = ['friendly', 'neutral', 'formal'] as const;
export type Tone = (typeof TONES)[number];
export const TONE_LABELS: Record<Tone, string> = {
  friendly: 'Friendly',
  neutral: 'Neutral',
  formal: 'Formal',
};

export const LENGTHS = ['short', 'standard', 'detailed'] as const;
export type Length = (typeof LENGTHS)[number];
export const LENGTH_LABELS: Record<Length, string> = {
  short: 'Short',
  standard: 'Standard',
  detailed: 'Detailed',
};

export const REWRITES = ['shorter', 'plainer', 'more_detail', 'custom'] as const;
export type Rewrite = (typeof REWRITES)[number];
export const REWRITE_LABELS: Record<Rewrite, string> = {
  shorter: 'Shorter',
  plainer: 'Plainer',
  more_detail: 'More detail',
  custom: 'My own instruction',
};
