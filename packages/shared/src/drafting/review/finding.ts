import { z } from 'zod';

/** Kinds in which the text disagrees with the request, or promises what it does not say. */
const FACT_KINDS = ['pay', 'years', 'education', 'place', 'employment', 'benefits'] as const;
const ADVICE_KINDS = [
  'pay_history',
  'wording',
  'placeholder',
  'missing_pay',
  'missing_skills',
  'length',
] as const;

/** Characters of one block's text, as `readBlocks` counts them. */
const rangeSchema = z.object({ block: z.int(), start: z.int(), end: z.int() });

export const findingSchema = z.object({
  kind: z.enum([...FACT_KINDS, ...ADVICE_KINDS]),
  message: z.string(),
  quote: z.string().optional(),
  at: rangeSchema.optional(),
  /** Puts `text` in place of a range, or adds `line` under a heading. */
  fix: z
    .union([
      z.object({ label: z.string(), range: rangeSchema, text: z.string() }),
      z.object({ label: z.string(), under: z.string(), line: z.tuple([z.string(), z.string()]) }),
    ])
    .optional(),
});
export type Finding = z.output<typeof findingSchema>;

export function isAboutFacts({ kind }: Finding): boolean {
  return FACT_KINDS.some((factKind) => factKind === kind);
}
