import { textOf, type Block } from '../../rich-text';
import type { Employer, JobFacts, Language } from '../facts';
import type { Finding } from './finding';

export interface Sentence {
  text: string;
  block: number;
  /** Where it starts in its block. */
  offset: number;
  /** The heading that it stands under. */
  heading: string;
  isItem: boolean;
}

/** What each check is given. */
export interface Subject {
  sentences: Sentence[];
  facts: JobFacts;
  employer: Employer;
  language: Language;
}

export interface Mention {
  sentence: Sentence;
  index: number;
  quote: string;
}

const SENTENCE_END =
  /(?<=[.!?])(?<!\b(?:e\.g|i\.e|Ph\.D|[BM]\.Sc|p\.a|[Ii]ncl|[Mm]in|St)\.)\s+(?=[^\p{Ll}\s])|\n/gu;

export function sentencesOf(blocks: Block[]): Sentence[] {
  let heading = '';
  return blocks.flatMap((source, block) => {
    const whole = textOf(source);
    // A short line that is all bold or ends in a colon is how pasted text marks a heading.
    const actsAsHeading =
      whole.length < 50 && (whole.endsWith(':') || source.spans.every(({ bold }) => bold));
    if (source.kind === 'heading' || (source.kind === 'paragraph' && actsAsHeading)) heading = whole;
    const starts = [0, ...[...whole.matchAll(SENTENCE_END)].map((gap) => gap.index + gap[0].length)];
    return starts.map((offset, index) => {
      const text = whole.slice(offset, starts[index + 1]);
      return { text, block, offset, heading, isItem: source.kind === 'item' };
    });
  });
}

/** Matches whole words in any script, which `\b` does not. A space stands for a space or a hyphen. */
export function words(source: string): RegExp {
  const pattern = source.replaceAll(' ', '[\\s\\u2011-]').replaceAll("'", "['’]");
  return new RegExp(`(?<![\\p{L}\\p{N}])(?:${pattern})(?![\\p{L}\\p{N}])`, 'giu');
}

export const has = (text: string | null | undefined, pattern: RegExp): boolean =>
  (text ?? '').search(pattern) >= 0;

export function mentions(
  sentences: Sentence[],
  pattern: RegExp,
): (Mention & { groups: (string | undefined)[] })[] {
  const found = [];
  // `matchAll` would copy the pattern for every sentence, which costs more than the search.
  for (const sentence of sentences) {
    if (!has(sentence.text, pattern)) continue;
    for (const match of sentence.text.matchAll(pattern))
      found.push({ sentence, index: match.index, quote: match[0], groups: match.slice(1) });
  }
  return found;
}

const NEARBY_CHARS = 160;
export const before = ({ sentence, index }: Mention): string =>
  sentence.text.slice(Math.max(0, index - NEARBY_CHARS), index);
export const after = ({ sentence, index, quote }: Mention): string =>
  sentence.text.slice(index + quote.length, index + quote.length + NEARBY_CHARS);

export function isDenied(mention: Mention): boolean {
  return (
    /(?:\b(?:no|not|never|without|cannot|unable to|rather than)|n['’]t)(?:\s+[\w'’-]+){0,3}\s+$/i.test(
      before(mention),
    ) ||
    /^(?:\s+\w+){0,3}\s+(?:not|isn['’]t|aren['’]t)\s+(?:\w+\s)?(?:required|needed|necessary|possible|available|offered|essential|option)/i.test(
      after(mention),
    )
  );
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
