import type { Employer, JobFacts, Language } from '../facts';
import type { Finding } from './finding';
import type { Mention } from './mentions';
import type { Sentence } from './sentences';

/** What each check is given. */
export interface Subject {
  sentences: Sentence[];
  facts: JobFacts;
  employer: Employer;
  language: Language;
}

export const REMOVE = Symbol('remove the sentence');

/** A finding on a mention. Its fix swaps the words, or with `REMOVE` takes out the sentence. */
export function flag(
  kind: Finding['kind'],
  mention: Mention,
  message: string,
  fix?: string | typeof REMOVE,
): Finding {
  const { sentence, index, quote } = mention;
  const { block, offset } = sentence;
  const at = { block, start: offset + index, end: offset + index + quote.length };
  const finding = { kind, message, quote, at };
  if (fix === undefined) return finding;
  if (fix !== REMOVE) return { ...finding, fix: { label: `Use “${fix}”`, range: at, text: fix } };
  const range = { block, start: offset, end: offset + sentence.text.length };
  return {
    ...finding,
    fix: { label: sentence.isItem && !offset ? 'Remove line' : 'Remove sentence', range, text: '' },
  };
}

/** A replacement that starts with a capital only where the words that it replaces do. */
export function casedLike(quote: string, text: string): string {
  const first = text.charAt(0);
  return (/^\p{Lu}/u.test(quote) ? first.toUpperCase() : first.toLowerCase()) + text.slice(1);
}
