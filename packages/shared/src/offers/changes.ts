import { z } from 'zod';

export const offerChangeSchema = z.object({
  label: z.string(),
  from: z.string().nullable(),
  to: z.string().nullable(),
});
export type OfferChange = z.output<typeof offerChangeSchema>;

/** An offer's terms as its letter words them. */
export type WordedTerms = [label: string, value: string][];

export function changesBetween(before: WordedTerms, after: WordedTerms): OfferChange[] {
  const [old, current] = [new Map(before), new Map(after)];
  return [...new Set([...current.keys(), ...old.keys()])]
    .map((label) => ({ label, from: old.get(label) ?? null, to: current.get(label) ?? null }))
    .filter(({ from, to }) => from !== to);
}

export function describeChange({ from, to }: OfferChange): string {
  if (to === null) return `No longer included (was ${from})`;
  return from === null ? to : `${to} (was ${from})`;
}
