export const SOURCES = ['careers_page', 'referral', 'agency', 'sourced', 'other'] as const;
export type Source = (typeof SOURCES)[number];

export const SOURCE_LABELS: Record<Source, string> = {
  careers_page: 'Careers page',
  referral: 'Referral',
  agency: 'Agency',
  sourced: 'Sourced',
  other: 'Other',
};
