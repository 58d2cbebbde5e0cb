// Rules for what people send. Forms and the server share them, messages included.
import { z } from 'zod';
import { isCurrency, isLocale, isTimeZone } from '../format';
import { LIMITS } from './limits';

export const id = z.guid('Choose one from the list.').toLowerCase();

/** Trimmed text that may be empty and may span lines. */
export function prose(max: number): z.ZodString {
  return z
    .string()
    .trim()
    .max(max, `Use at most ${max.toLocaleString('en')} characters.`);
}

/** Required text on one line. */
export function text(max = 200): z.ZodString {
  return prose(max)
    .overwrite((value) => value.normalize().replace(/\s+/g, ' '))
    .min(1, 'This is required.');
}

export const richText = prose(LIMITS.richTextChars);

export const email = prose(254)
  .toLowerCase()
  .check(
    z.email({ pattern: z.regexes.html5Email, error: 'Enter an email address, such as name@example.com.' }),
  );

export function whole(min: number, max: number): z.ZodInt {
  const range = `Enter a whole number from ${min} to ${max.toLocaleString('en')}.`;
  return z.int(range).min(min, range).max(max, range);
}

export const money = z
  .number('Enter an amount.')
  .min(0, 'An amount cannot be negative.')
  .max(999_999_999_999, 'That amount is too large.')
  .refine((amount) => Number(amount.toFixed(2)) === amount, 'Use at most two decimal places.');

export const currency = z
  .string()
  .trim()
  .toUpperCase()
  .refine(isCurrency, 'Use a three-letter currency code, such as EUR.')
  .meta({ example: 'EUR' });

export const timeZone = prose(64)
  .refine(isTimeZone, 'Use a time zone name, such as Europe/Berlin.')
  .meta({ example: 'Europe/Berlin' });

export const locale = prose(35).refine(isLocale, 'Use a locale, such as en-GB.').meta({ example: 'en-GB' });

const plausibleYear = [(value: string) => value >= '1900' && value < '2200', 'Check the year.'] as const;

/** A plain date, `2027-03-01`, which no time zone shifts. */
export const day = z.iso.date('Choose a date.').refine(...plausibleYear);

export const instant = z.iso
  .datetime({ offset: true, error: 'Choose a date and time, with its zone.' })
  .refine(...plausibleYear);

/** A query value, which arrives as text, read as a number. */
export function queryNumber<Schema extends z.ZodType<number>>(schema: Schema): z.ZodType<z.output<Schema>> {
  return z.preprocess((value) => (typeof value === 'string' ? Number(value) : value), schema);
}

export const queryFlag = z.union([z.boolean(), z.stringbool()]);

/** A comma-separated query value, read as a list. */
export function queryList<Item extends z.ZodType>(item: Item, max = 50): z.ZodType<z.output<Item>[]> {
  const split = (value: unknown): unknown =>
    typeof value === 'string' ? value.split(',').flatMap((part) => part.trim() || []) : value;
  return z.preprocess(split, z.array(item).max(max));
}
