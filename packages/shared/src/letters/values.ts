import { z } from 'zod';
import { field, invalid } from '../api';
import { formatMoney } from '../format';
import type { FieldType, TemplateField } from './fields';

export type FieldValue = string | number | boolean;
export type FieldValues = Record<string, FieldValue | null>;

const VALUE_RULES: Record<FieldType, z.ZodType<FieldValue>> = {
  text: z.string('Enter some text.').pipe(field.text(300)),
  money: field.money,
  number: z.number('Enter a number.').min(0, 'It cannot be negative.').max(1e12, 'That number is too large.'),
  date: field.day,
  yes_no: z.boolean('Choose yes or no.'),
};

export function valueOf(values: FieldValues, key: string): FieldValue | undefined {
  const value = Object.hasOwn(values, key) ? values[key] : null;
  return value === null || (typeof value === 'string' && !value.trim()) ? undefined : value;
}

/** An offer's values, each of its field's type. Gaps are allowed in a draft: `fillLetter` names them. */
export function checkedValues(fields: TemplateField[], given: FieldValues): Record<string, FieldValue> {
  const values: Record<string, FieldValue> = {};
  const problems: Record<string, string> = {};
  for (const key of Object.keys(given)) {
    const value = valueOf(given, key);
    if (value === undefined) continue;
    const type = fields.find((each) => each.key === key)?.type;
    const result = type && VALUE_RULES[type].safeParse(value);
    if (result?.success) values[key] = result.data;
    else
      problems[`fieldValues.${key}`] = result?.error.issues[0]?.message ?? 'The template has no such field.';
  }
  if (Object.keys(problems).length > 0) throw invalid(problems);
  return values;
}

/** By locale. Making a formatter costs far more than using one. */
const dayFormats = new Map<string, Intl.DateTimeFormat>();

/** `1 March 2027`, in the locale's words and always by the Gregorian calendar. */
export function letterDay(day: string, locale: string): string {
  const format =
    dayFormats.get(locale) ??
    new Intl.DateTimeFormat(locale, {
      day: 'numeric',
      month: 'long',
      year: 'numeric',
      timeZone: 'UTC',
      calendar: 'gregory',
    });
  dayFormats.set(locale, format);
  return format.format(new Date(`${day}T12:00:00Z`));
}

export function wordValue(type: FieldType, value: FieldValue, currency: string, locale: string): string {
  if (typeof value === 'boolean') return value ? 'Yes' : 'No';
  if (typeof value === 'string') return type === 'date' ? letterDay(value, locale) : value;
  if (type === 'money') return formatMoney(value, currency, locale);
  return value.toLocaleString(locale, { maximumFractionDigits: 10 });
}
