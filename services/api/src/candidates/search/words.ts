// Turns text into the terms of the search index, and a search into a query over them.
import { fold } from '@hiring/shared/format';
import { skillKey } from '@hiring/shared/skills';

/** Scripts that put no spaces between words. They are indexed by single characters and by pairs. */
const UNSPACED =
  '\\p{sc=Han}\\p{sc=Hiragana}\\p{sc=Katakana}\\p{sc=Hangul}\\p{sc=Thai}\\p{sc=Lao}\\p{sc=Khmer}\\p{sc=Myanmar}ー';
const UNSPACED_RUN = new RegExp(`[${UNSPACED}]+`, 'gu');
const WORD = /[\p{L}\p{N}][\p{L}\p{N}\p{M}]*(?:\+\+|#)?/gu;
const APOSTROPHES = /['’ʼ`]/g;
/** Arabic and Hebrew vowel marks, and the Arabic stretch mark, which writers put in or leave out. */
const OPTIONAL_MARKS = /[\u0591-\u05bd\u05c1\u05c2\u064b-\u0652\u0670]|\u0640/g;

const MAX_WORD_CHARS = 60;
/** Keeps a record well inside PostgreSQL's 1 MB for one vector. */
const MAX_TERMS = 4000;
const MAX_SEARCH_TERMS = 16;

// No word starts with one of these marks, so a typed search never matches them.
const companyTerm = (companyId: string): string => `/${companyId}`;
const skillTerm = (skill: string): string => `=${skillKey(skill).slice(0, MAX_WORD_CHARS * 2)}`;
const emailTerm = (email: string): string => `@${email}`;

const plain = (text: string): string => fold(text).replace(OPTIONAL_MARKS, '').replace(/[أإآ]/g, 'ا');

function spacedWords(text: string): string[] {
  const words = text.replace(UNSPACED_RUN, ' ').match(WORD) ?? [];
  return words.map((word) => [...word].slice(0, MAX_WORD_CHARS).join(''));
}

function unspacedRuns(text: string): string[][] {
  return (text.match(UNSPACED_RUN) ?? []).map((run) => [...run]);
}

const pairs = (run: string[]): string[] => run.slice(1).map((character, index) => run[index] + character);

/** O'Brien is found as "obrien" and as "brien". */
function wordsOf(source: string): string[] {
  const text = plain(source);
  return [
    ...spacedWords(text.replace(APOSTROPHES, ' ')),
    ...spacedWords(text.replace(APOSTROPHES, '')),
    ...unspacedRuns(text).flatMap((run) => [...run, ...pairs(run)]),
  ];
}

interface Searchable {
  companyId: string;
  name: string;
  email: string;
  skills: string[];
}

export function termsOf({ companyId, name, email, skills }: Searchable, cvTexts: string[]): string[] {
  const terms = [
    companyTerm(companyId),
    emailTerm(email),
    ...skills.map(skillTerm),
    ...[name, email, ...skills, ...cvTexts].flatMap(wordsOf),
  ];
  return [...new Set(terms)].slice(0, MAX_TERMS);
}

const exactly = (term: string): string => `'${term.replace(/['\\]/g, '$&$&')}'`;
const startingWith = (term: string): string => `${exactly(term)}:*`;

function conditionsFor(typed: string): string[] {
  if (/^[^@]+@/.test(typed)) return [startingWith(emailTerm(typed.toLowerCase().replace(/^<|[>,;]+$/g, '')))];
  const text = plain(typed).replace(APOSTROPHES, '');
  return [
    // One letter is a skill such as C or R, not the start of every other word.
    ...spacedWords(text).map((word) => (word.length > 1 ? startingWith(word) : exactly(word))),
    ...unspacedRuns(text).flatMap((run) => (run.length > 1 ? pairs(run) : run).map(exactly)),
  ];
}

/** A `tsquery` for records that have all these words and skills; null if nothing is asked of them. */
export function wordQuery(companyId: string, search = '', skills: string[] = []): string | null {
  const typed = search.split(/\s+/).flatMap(conditionsFor).slice(0, MAX_SEARCH_TERMS);
  // A search of only punctuation finds nobody, rather than everybody.
  if (search && typed.length === 0) typed.push(exactly('?'));
  const conditions = [...typed, ...skills.map((skill) => exactly(skillTerm(skill)))];
  return conditions.length > 0 ? [...conditions, exactly(companyTerm(companyId))].join(' & ') : null;
}
