import { fold } from '@hiring/shared/format';
import { usualSize, type Line } from '../line';
import { headingKind, hintedKind, type SectionKind } from './headings';

export interface SectionLine extends Line {
  /** `none` is before any heading, or under one that is not known. */
  section: SectionKind | 'none';
  folded: string;
  isHeading: boolean;
}

const DATED: SectionKind[] = ['experience', 'education'];

const AFTER_JOBS =
  /^(?:[A-Z][\w-]*[ /&]+){0,3}(?:Activities|ACTIVITIES)$|^(?:Education|EDUCATION)\w* [A-Z]\w+$/;

interface Heading {
  kind: SectionKind;
  size: number;
  inCapitals: boolean;
  inLowerCase: boolean;
  isBodySize: boolean;
  hasColon: boolean;
  /** Other text follows on its line. */
  isInline: boolean;
}

function headingOf({ text, size }: Line, open: Heading | undefined, usual: number): Heading | undefined {
  const [, label = '', mark, rest] = /^([^\t:]*)([\t:]?)(.*)$/.exec(text) ?? [];
  // The last word of a wrapped sentence can be "projects" or "training".
  const isBodySize = size <= usual * 1.1;
  if (isBodySize && /^[•*-]? ?\p{Ll}/u.test(label) && open && !open.inLowerCase) return undefined;
  const inCapitals = label === label.toUpperCase();
  const standsOut = inCapitals || size > usual * 1.15;
  const looksLikeOne =
    standsOut && !mark && open?.inCapitals === inCapitals && Math.abs(open.size - size) < 0.3;
  // Missing the jobs costs the most, so their heading need not be set like the others.
  const couldBeJobs = standsOut && !rest?.replace(/[-:\s]/g, '') && hintedKind(label) === 'experience';
  // Nor need the heading that ends them, or school and clubs would count as work.
  const endsJobs =
    open?.kind === 'experience' && !rest && Math.abs(open.size - size) < 0.3 && AFTER_JOBS.test(label);
  const kind =
    headingKind(label) ?? (looksLikeOne || couldBeJobs || endsJobs ? hintedKind(label) : undefined);
  return (
    kind && {
      kind,
      size,
      inCapitals,
      inLowerCase: label === label.toLowerCase(),
      isBodySize,
      hasColon: mark === ':',
      isInline: /[^-:\s]/.test(rest ?? ''),
    }
  );
}

/** In a narrow margin, "Work experience" takes two lines, and the first job starts beside the first. */
function wrappedHeading(line: Line, next: Line | undefined, usual: number): Heading | undefined {
  if (!line.text.includes('\t') || next?.size !== line.size) return undefined;
  return headingOf(
    { ...line, text: line.text.replace('\t', () => ` ${next.text.split('\t')[0]}\t`) },
    undefined,
    usual,
  );
}

/** "Achievements:" under a job belongs to that job. */
function isSubheading(heading: Heading, open: Heading | undefined): boolean {
  if (heading.kind === 'education' && !heading.isInline) return false;
  if (!open) return false;
  if (heading.kind === 'experience' && open.kind !== 'experience' && !heading.isInline) return false;
  if (open.kind === 'profile' && !heading.hasColon) return false;
  if (heading.size > open.size + 0.5) return false;
  if (!heading.isInline && !heading.isBodySize && !DATED.includes(open.kind)) return false;
  if (heading.hasColon && heading.isInline && !(open.hasColon && open.isInline)) return true;
  if (heading.inCapitals && !heading.hasColon) return heading.size < open.size - 2.5 && heading.isInline;
  return heading.size < open.size - 0.5 || open.inCapitals || (heading.hasColon && !open.hasColon);
}

const PART_OF_A_JOB = /^(?:\w+ )?(?:achievements?|accomplishments)\b(?!.*activit)|^projects?(?: \w+)?\s*:/i;

export function withSections(lines: Line[]): SectionLine[] {
  const usual = usualSize(lines);
  let open: Heading | undefined;
  let openedAt = -1;
  return lines.map((line, at) => {
    if (line.opensColumn) open = undefined;
    const heading = headingOf(line, open, usual) ?? wrappedHeading(line, lines[at + 1], usual);
    // However it is set, a heading that comes again and again among the jobs belongs to each of them.
    const recurs = (): boolean => lines.some((other) => other !== line && other.text === line.text);
    const isJobPart =
      open?.kind === 'experience' && heading?.kind === 'other' && (PART_OF_A_JOB.test(line.text) || recurs());
    // "Leadership" above "Experience" is one heading on two lines.
    const isSecondLine =
      open?.kind === 'other' && openedAt === at - 1 && /^experiences?(?:\t|$)/i.test(line.text);
    const opens = heading !== undefined && !isJobPart && !isSecondLine && !isSubheading(heading, open);
    const section = (opens ? heading : open)?.kind ?? 'none';
    // "Tools: …" among the details at the top labels only its own line.
    const isLabel = !open && heading?.hasColon && heading.isInline && !DATED.includes(heading.kind);
    if (opens && !isLabel) [open, openedAt] = [heading, at];
    return {
      ...line,
      section,
      folded: fold(line.text),
      isHeading: opens && !heading.isInline,
    };
  });
}
