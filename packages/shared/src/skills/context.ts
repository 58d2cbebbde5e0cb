// Tells the skill from the everyday word: "Go" from "go live", "R" from "J. R. Smith".
import type { Word } from './words';

const set = (words: string): Set<string> => new Set(words.trim().split(/\s+/));

const EVERYDAY = set(`
  access airflow angular apex asana babel blender bootstrap chai chef confluence dart electron elm ember
  epic excel express flask flutter greenhouse helm hive ionic jest lean less lever looker mocha node notion
  office oracle outlook pandas puppet rails react rest ruby rust safe sage sketch slack snowflake spark
  spring swift tableau teams unity vue windows word zoom can sap sas cad aid air arm ant gin make
  polish shell go`);
const LEADS_IN = set(
  'in with using and or of en con com em mit und et e y avec sur language lenguaje langage linguagem',
);
const FOLLOWS = set('and or und et e y programming language developer programmer scripts code studio shiny');
const GRADES = set(`
  series class grade level type category cat vitamin hepatitis block building suite section group plan
  licence license klasse fuhrerschein permis carnet permiso categoria cnh serie appendix unit`);
const ORGANISATIONS = set(
  'inc ltd llc plc gmbh corp corporation press publishing magazine university street',
);
const AS_A_VERB = set('to at in under the quickly live semester term');

const EDGE = /[\n\t,;:|/()[\]•·▪●○■–—*]|\s-\s| {2}/;

function standsInList(word: Word, next: Word | undefined, isFirst: boolean): boolean {
  return (isFirst || EDGE.test(word.gap)) && (!next || EDGE.test(next.gap) || /^\.\s/.test(next.gap));
}

function isLetterSkill(words: Word[], at: number, word: Word): boolean {
  const [before, next] = [words[at - 1], words[at + 1]];
  if (/[-.'’°]$/.test(word.gap) && !/\s.?$/.test(word.gap)) return false;
  if (next && /^[-.'’$]$|^\$/.test(next.gap)) return false;
  if (before && /^:? $/.test(word.gap) && GRADES.has(before.key)) return false;
  if (
    /\($/.test(word.gap) &&
    next?.gap.startsWith(')') &&
    before?.raw !== undefined &&
    !word.gap.includes(',')
  )
    return false;
  // An initial, an abbreviated street, or "R & D".
  if (
    next &&
    (/^\. $/.test(next.gap)
      ? !LEADS_IN.has(before?.key ?? '') && !/[,/]/.test(word.gap)
      : next.raw === '&' && words[at + 2]?.key === 'd')
  )
    return false;
  if (next && /^\/ ?$/.test(next.gap) && /^(\d|o$|calle)/.test(next.key)) return false;
  if (standsInList(word, next, !before)) return true;
  if (word.raw !== word.raw.toUpperCase()) return false;
  const opens = !before || EDGE.test(word.gap) || LEADS_IN.has(before.key) || before.raw === '&';
  return opens && (!next || next.gap !== ' ' || FOLLOWS.has(next.key) || LEADS_IN.has(before?.key ?? ''));
}

/** Whether a term of one word, found at `at`, names the skill there. */
export function namesSkill(words: Word[], at: number): boolean {
  const [before, word, next] = [words[at - 1], words[at] as Word, words[at + 1]];
  if (/^[a-z]$/.test(word.key)) return isLetterSkill(words, at, word);
  if (next?.gap === ' ' && ORGANISATIONS.has(next.key) && /^[A-Z]/.test(next.raw)) return false;
  const isShort = /^[a-z]{2}$/.test(word.key);
  if (!isShort && !EVERYDAY.has(word.key)) return true;
  // The "js" of "Node.js", the "Go" of "Go-to-market".
  if (isShort && (word.gap === '.' || (word.key === 'go' && (word.gap === '-' || next?.gap === '-'))))
    return false;
  if (standsInList(word, next, !before)) return true;
  if (word.raw === word.raw.toLowerCase()) return false;
  if (next?.gap !== ' ') return true;
  if (word.key === 'spring' && /^\d{4}$/.test(next.key)) return false;
  const opensSentence = !before || /[\n.!?•]/.test(word.gap);
  return !(opensSentence && AS_A_VERB.has(next.key));
}
