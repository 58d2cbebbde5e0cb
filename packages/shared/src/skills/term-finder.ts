import { namesSkill } from './context';
import { wordsOf, type Word } from './words';

const ADDRESSES = /\S{1,100}@\S+|(?:https?:\/\/|www\.)\S+|\b[\w-]{1,60}\.(?:com|org|io|dev)\/\S*/gi;
const NAMES = /\u2068[^\u2069\n]*\u2069/g;
const JOINS = /^(?:[ \u00a0]?[-‐‑./'’_&]?[ \u00a0]?| ?-?\n)$/;

/** Sets a proper name, such as an employer's, between invisible marks. No skill is found inside them. */
export const asProperName = (name: string): string => `\u2068${name}\u2069`;

interface Term<Value> {
  value: Value;
  words: number;
}

/** Finds whole terms in a text in one pass, however they are spaced, cased or accented. */
export class TermFinder<Value> {
  private readonly terms = new Map<string, Term<Value>[]>();
  private readonly prefixes = new Set<string>();

  add(spelling: string, value: Value): void {
    const words = wordsOf(spelling);
    const key = words.map((word) => word.key).join('');
    const keys = [key];
    if (/[a-z]{2}[^s]$/.test(key)) keys.push(`${key}s`);
    else if (words.length > 1 || /[A-Z]{2}s$/.test(spelling)) keys.push(key.replace(/s$/, ''));
    for (const each of new Set(keys)) {
      this.terms.set(each, [...(this.terms.get(each) ?? []), { value, words: words.length }]);
      for (let end = 1; end < each.length; end++) this.prefixes.add(each.slice(0, end));
    }
  }

  /** In the order of their first mention. */
  find(text: string): Set<Value> {
    const words = wordsOf(text.replace(NAMES, '\n').replace(ADDRESSES, '\n'));
    const found = new Set<Value>();
    for (let start = 0; start < words.length; start++) {
      let key = '';
      for (let end = start; end < words.length; end++) {
        const word = words[end] as Word;
        if (end > start && !JOINS.test(word.gap)) break;
        key += word.key;
        for (const term of this.termsFor(key)) {
          if (isMention(words, start, end, term.words)) found.add(term.value);
        }
        if (!this.prefixes.has(key)) break;
      }
    }
    return found;
  }

  /** HTML5, Python3 and C++17 name a version of the skill. */
  private termsFor(key: string): Term<Value>[] {
    const exact = this.terms.get(key) ?? [];
    const unversioned = /^(\D{3,})\d{1,2}$/.exec(key)?.[1];
    return unversioned ? [...exact, ...(this.terms.get(unversioned) ?? [])] : exact;
  }
}

function isMention(words: Word[], start: number, end: number, termWords: number): boolean {
  if (start === end) return namesSkill(words, start);
  if (end - start < termWords) return true;
  // "Power Point" is PowerPoint, but "red is" is not Redis.
  return words
    .slice(start + 1, end + 1)
    .every(
      ({ raw, gap }) => gap.includes('-') || (gap !== '\n' && (gap !== ' ' || raw !== raw.toLowerCase())),
    );
}
