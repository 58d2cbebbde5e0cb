// The words that describe a job, shared by requisitions, postings, scores and letters.

export const EMPLOYMENT_TYPES = ['full_time', 'part_time', 'contract'] as const;
export type EmploymentType = (typeof EMPLOYMENT_TYPES)[number];
export const EMPLOYMENT_LABELS: Record<EmploymentType, string> = {
  full_time: 'Full time',
  part_time: 'Part time',
  contract: 'Contract',
};

export const WORKPLACES = ['on_site', 'hybrid', 'remote'] as const;
export type Workplace = (typeof WORKPLACES)[number];
export const WORKPLACE_LABELS: Record<Workplace, string> = {
  on_site: 'On-site',
  hybrid: 'Hybrid',
  remote: 'Remote',
};

export const PAY_PERIODS = ['year', 'month', 'hour'] as const;
export type PayPeriod = (typeof PAY_PERIODS)[number];
export const PAY_PERIOD_LABELS: Record<PayPeriod, string> = {
  year: 'a year',
  month: 'a month',
  hour: 'an hour',
};
/** An hourly rate counts as 52 weeks of 40 hours. */
export const PERIODS_A_YEAR: Record<PayPeriod, number> = { year: 1, month: 12, hour: 2080 };

/** Lowest first. */
export const EDUCATION_LEVELS = ['none', 'secondary', 'bachelor', 'master', 'doctorate'] as const;
export type EducationLevel = (typeof EDUCATION_LEVELS)[number];
export const EDUCATION_LABELS: Record<EducationLevel, string> = {
  none: 'None',
  secondary: 'Secondary school',
  bachelor: "Bachelor's degree",
  master: "Master's degree",
  doctorate: 'Doctorate',
};

export function meetsEducation(held: EducationLevel, required: EducationLevel): boolean {
  return EDUCATION_LEVELS.indexOf(held) >= EDUCATION_LEVELS.indexOf(required);
}
