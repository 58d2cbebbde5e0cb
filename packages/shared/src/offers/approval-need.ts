import { formatMoneyRange } from '../format';
import type { FieldValues } from '../letters';
import { PAY_PERIOD_LABELS, type PayPeriod } from '../terms';

export interface Pay {
  salary: number;
  currency: string;
  payPeriod: PayPeriod;
}

export interface PayRange extends Omit<Pay, 'salary'> {
  salaryMin: number | null;
  salaryMax: number | null;
}

export type RangePosition =
  /** `share` runs from 0 at the bottom of the range to 1 at its top. */
  | { place: 'below' | 'within' | 'above'; share: number }
  | { place: 'other_currency' | 'other_period' | 'no_range'; share?: undefined };

export function rangePosition({ salary, currency, payPeriod }: Pay, range: PayRange): RangePosition {
  const { salaryMin: min, salaryMax: max } = range;
  if (currency !== range.currency) return { place: 'other_currency' };
  if (payPeriod !== range.payPeriod) return { place: 'other_period' };
  if (min === null || max === null) return { place: 'no_range' };
  if (salary < min) return { place: 'below', share: 0 };
  if (salary > max) return { place: 'above', share: 1 };
  return { place: 'within', share: max === min ? 0.5 : (salary - min) / (max - min) };
}

export function describePosition({ place }: RangePosition, range: PayRange, locale: string): string {
  const span = formatMoneyRange(range.salaryMin ?? 0, range.salaryMax ?? 0, range.currency, locale);
  return {
    within: `Within the approved ${span}`,
    below: `Below the approved ${span}`,
    above: `Above the approved ${span}`,
    other_currency: `Pay was approved in ${range.currency}`,
    other_period: `Pay was approved as an amount ${PAY_PERIOD_LABELS[range.payPeriod]}`,
    no_range: 'The requisition has no approved range',
  }[place];
}

/** What of a template bears on approval. */
export interface TemplateRules {
  allowsEdits: boolean;
  fields: { key: string; label: string; needsApproval: boolean }[];
}

const isGranted = (value: FieldValues[string] | undefined): boolean => Boolean(value);

/** Why an offer needs approval before it is sent; empty if it does not. */
export function approvalReasons(
  offer: Pay & { fieldValues: FieldValues; bodyHtml: string | null },
  range: PayRange,
  template: TemplateRules,
  locale: string,
): string[] {
  const position = rangePosition(offer, range);
  const granted = template.fields.filter(
    ({ key, needsApproval }) =>
      needsApproval && Object.hasOwn(offer.fieldValues, key) && isGranted(offer.fieldValues[key]),
  );
  return [
    ...(position.place === 'within' ? [] : [describePosition(position, range, locale)]),
    ...granted.map(({ label }) => `${label} is included`),
    ...(offer.bodyHtml !== null && !template.allowsEdits ? ["The letter's text was adjusted"] : []),
  ];
}
