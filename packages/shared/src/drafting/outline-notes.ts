// Notes are jottings in no order. Each point is sorted into the part of a posting where it reads right.
import { findSkills } from '../skills';
import { linesOf } from './posting';

export interface SortedNotes {
  duties: string[];
  qualities: string[];
  context: string[];
}

const VERBS = `administer advise analy[sz]e answer assist automate build care coach conduct coordinate create define deliver
  design develop drive ensure grow handle help hire implement improve install keep launch lead liaise look maintain make
  manage mentor migrate monitor negotiate operate organi[sz]e oversee own partner plan prepare present process produce
  provide rebuild recruit repair research resolve review run sell serve set ship supervise support take teach test
  track train work write`;
const STEMS = VERBS.split(/\s+/).map((verb) => `${verb}s?|${verb.replace(/e$/, '')}\\w?ing`);
const IS_DUTY = new RegExp(`^(?:(?:will|to) )?(?:${STEMS.join('|')}|responsible for)\\b(?! from home)`, 'i');
const DESCRIBES_PERSON =
  /^(?:must|should|needs?|ideally|preferably|experienced?|knows?|knowledge|fluent|familiar|comfortable|able to|good (?:at|with)|strong|excellent|nice to have|background)\b|\b(?:required|essential|preferred|a plus|experience|degree|licen[cs]e|registration|certifi\w+)$|^\d+\S* years?\b/i;
/** Why the seat is free is no business of applicants. */
const IS_INTERNAL = /^(?:replacing|replacement for|backfill\w*)\b/i;

function pointsOf(notes: string | null | undefined): string[] {
  return linesOf(notes)
    .flatMap((line) => line.split(/(?<!\b(?:e\.g|i\.e|etc|incl|approx|vs))[.;]\s+/))
    .flatMap((point) => point.replace(/[.;\s]+$/, '') || [])
    .map((point) =>
      /^\p{Ll}+(?:[\s-]|$)/u.test(point) ? point.charAt(0).toUpperCase() + point.slice(1) : point,
    );
}

function isSkillList(point: string): boolean {
  const items = point.split(/,\s*| and /);
  return items.every((item) => item.split(' ').length <= 2) && findSkills(point).length * 2 >= items.length;
}

export function sortNotes(notes: string | null | undefined): SortedNotes {
  const sorted: SortedNotes = { duties: [], qualities: [], context: [] };
  for (const point of pointsOf(notes).filter((each) => !IS_INTERNAL.test(each))) {
    if (DESCRIBES_PERSON.test(point)) sorted.qualities.push(point);
    else if (IS_DUTY.test(point)) sorted.duties.push(point);
    else if (isSkillList(point)) sorted.qualities.push(`Experience with ${point}`);
    else sorted.context.push(/[!?]$/.test(point) ? point : `${point}.`);
  }
  return sorted;
}
