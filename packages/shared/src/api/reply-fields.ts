// Reply fields. Each takes the value as the database gives it, so services can return their rows.
import { z } from 'zod';

const moment = z.union([z.date(), z.string()]);

export const id = z.string().meta({ format: 'uuid' });

export const instant = moment
  .transform((value) => new Date(value).toISOString())
  .pipe(z.string().meta({ format: 'date-time' }));

export const day = moment
  .transform((value) => new Date(value).toISOString().slice(0, 10))
  .pipe(z.string().meta({ format: 'date' }));

export const money = z
  .custom<number | string | { toFixed: () => string }>()
  .transform((value) => Number(value))
  .pipe(z.number());

export const link = z.object({ url: z.string() });
