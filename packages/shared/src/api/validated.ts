import type { z } from 'zod';
import { invalid } from './refusal';

const DEEPEST = 16;

/** Plain words for a missing value, where zod would name types. */
export const plainMessages: z.core.$ZodErrorMap = (issue) =>
  issue.input === undefined || issue.input === null ? 'This is required.' : undefined;

/** Half an emoji, which cutting a text leaves behind, becomes “�”. */
const storable = (text: string): string => text.replace(/[\ud800-\udfff]/gu, '\ufffd');

/** Mends the text in any input once, so that no schema has to remember to. */
function mended(value: unknown, path: string[]): unknown {
  if (path.length > DEEPEST) throw invalid({ [path[0] ?? '']: 'This is nested too deeply.' });
  if (typeof value === 'string') {
    if (value.includes('\0'))
      throw invalid({ [path.join('.')]: 'Remove the control character from this text.' });
    return storable(value);
  }
  if (Array.isArray(value)) return value.map((item, index) => mended(item, [...path, `${index}`]));
  if (Object.prototype.toString.call(value) !== '[object Object]') return value;
  return Object.fromEntries(
    Object.entries(value as object).map(([key, part]) => [
      mended(key, path) as string,
      mended(part, [...path, key]),
    ]),
  );
}

export function validated<Schema extends z.ZodType>(schema: Schema, value: unknown): z.output<Schema> {
  const result = schema.safeParse(mended(value, []), { error: plainMessages });
  if (result.success) return result.data;
  const issues = result.error.issues.slice(0, 50).reverse();
  throw invalid(Object.fromEntries(issues.map(({ path, message }) => [path.join('.'), message])));
}
