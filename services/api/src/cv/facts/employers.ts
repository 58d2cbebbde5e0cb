// Working at Oracle or Shopify is not the same as knowing its product.
import { fold } from '@hiring/shared/format';
import { asProperName, findSkills } from '@hiring/shared/skills';
import { datesIn, periodsIn } from './dates';
import { JOB_WORDS } from './patterns';
import type { SectionLine } from './sections';

const SEPARATORS = /(\t| ?[|•·,:()] ?| [–—-] | (?:at|bei|chez|@) )/;
const LABEL = /^(?:tech\w*|tools|skills|stack|environment|software|keywords)\b[^:]{0,20}:/;

const isTitle = (part: string): boolean => JOB_WORDS.test(fold(part));
const isDate = (part: string): boolean => /\d/.test(part) || periodsIn(`2000 - ${fold(part)}`).length > 0;

/** A job's heading is its dated line and the short lines next to it. */
function headsJob(lines: SectionLine[], at: number): boolean {
  const { section, folded, text } = lines[at] as SectionLine;
  const isDuty = /^[•*–-]|^\p{Ll}[^\t]*$|\p{Ll}{4}\.$/u.test(text) && periodsIn(folded).length === 0;
  if (section !== 'experience' || isDuty || LABEL.test(folded) || text.length > 110) return false;
  return lines.slice(Math.max(0, at - 2), at + 2).some((line) => datesIn(line.folded).length > 0);
}

function marked(text: string): string {
  const parts = text.split(SEPARATORS);
  const named = parts.filter((part) => !isTitle(part) && findSkills(part).length > 0);
  const [only = ''] = named;
  const isCapitalised = only.split(' ').every((word) => /^[^\p{Ll}]/u.test(word));
  // Several are a list of tools, and one in brackets or after the employer is the job's field.
  const at = parts.indexOf(only);
  const followsEmployer = parts
    .slice(0, at)
    .some((part, place) => place % 2 === 0 && /\p{L}/u.test(part) && !isTitle(part) && !isDate(part));
  if (
    named.length !== 1 ||
    !isCapitalised ||
    only.split(' ').length > 4 ||
    followsEmployer ||
    parts[at - 1]?.includes('(')
  )
    return text;
  return parts.with(at, asProperName(only)).join('');
}

export function withEmployersMarked(lines: SectionLine[]): SectionLine[] {
  return lines.map((line, at) => (headsJob(lines, at) ? { ...line, text: marked(line.text) } : line));
}
