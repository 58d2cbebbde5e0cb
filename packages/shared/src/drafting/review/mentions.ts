import type { Sentence } from './sentences';

export interface Mention {
  sentence: Sentence;
  index: number;
  quote: string;
}

/** Matches whole words in any script, which `\b` does not. A space stands for a space or a hyphen. */
export function words(source: string): RegExp {
  const pattern = source.replaceAll(' ', '[\\s\\u2011-]').replaceAll("'", "['’]");
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${pattern})(?![\\p{L}\\p{N}])`, 'giu');
}

export const has = (text: string | null | undefined, pattern: RegExp): boolean =>
  (text ?? '').search(pattern) >= 0;

/** Each mention is weighed against its whole sentence, so an endless one must not have endless mentions. */
const MOST_IN_A_SENTENCE = 60;

export function mentions(
  sentences: Sentence[],
  pattern: RegExp,
): (Mention & { groups: (string | undefined)[] })[] {
  const found = [];
  // `matchAll` would copy the pattern for every sentence, which costs more than the search.
  for (const sentence of sentences) {
    if (!has(sentence.text, pattern)) continue;
    for (const match of [...sentence.text.matchAll(pattern)].slice(0, MOST_IN_A_SENTENCE))
      found.push({ sentence, index: match.index, quote: match[0], groups: match.slice(1) });
  }
  return found;
}

const NEARBY_CHARS = 200;
export const before = ({ sentence, index }: Mention): string =>
  sentence.text.slice(Math.max(0, index - NEARBY_CHARS), index);
export const after = ({ sentence, index, quote }: Mention): string =>
  sentence.text.slice(index + quote.length, index + quote.length + NEARBY_CHARS);

const DENIED_BEFORE =
  /(?:\b(?:no|not|non|never|without|cannot|unable to|rather than)|n['’]t)(?:[\s/]+[\w'’-]+){0,3}[\s/-]+$/i;
const DENIED_AFTER =
  /^(?:\s+\w+){0,3}\s+(?:not|isn['’]t|aren['’]t)\s+(?:\w+\s)?(?:required|needed|necessary|possible|available|offered|essential|option|be\b)|^[\s\w]{0,15}[:?]\s*no\b/i;

export function isDenied(mention: Mention): boolean {
  return DENIED_BEFORE.test(before(mention)) || DENIED_AFTER.test(after(mention));
}
