// Reply fields. Each takes the value as the database gives it, so services can return their rows.
import { z } from 'zod';

const moment = z.union([z.date(), z.string()]);

/** PostgreSQL's JSON holds instants in nearly this form. Parsing each would be much of a long list's time. */
function isoOf(value: Date | string): string {
  if (typeof value !== 'string' || !value.endsWith('+00:00')) return new Date(value).toISOString();
  return `${value.slice(0, 19)}.${value.slice(20, -6).padEnd(3, '0').slice(0, 3)}Z`;
}

export const id = z.string().meta({ format: 'uuid' });

export const instant = moment.transform(isoOf).pipe(z.string().meta({ format: 'date-time' }));

export const day = moment
  .transform((value) =>
    typeof value === 'string' && value.length === 10 ? value : isoOf(value).slice(0, 10),
  )
  .pipe(z.string().meta({ format: 'date' }));

export const money = z
  .custom<number | string | { toFixed: () => string }>()
  .transform((value) => Number(value))
  .pipe(z.number());

export const link = z.object({ url: z.string() });
