import { fold } from '@hiring/shared/format';
import type { Line } from '../line';
import { headingKind, type SectionKind } from './headings';

export interface SectionLine extends Line {
  /** `none` is before any heading, or under one that is not known. */
  section: SectionKind | 'none';
  folded: string;
  isHeading: boolean;
}

interface Heading {
  kind: SectionKind;
  size: number;
  inCapitals: boolean;
  hasColon: boolean;
  /** Other text follows on its line. */
  isInline: boolean;
}

function headingOf({ text, size }: Line): Heading | undefined {
  const [, label = '', mark, rest] = /^([^\t:]*)([\t:]?)(.*)$/.exec(text) ?? [];
  const kind = /^[•*-] ?\p{Ll}/u.test(label) ? undefined : headingKind(label);
  return (
    kind && {
      kind,
      size,
      inCapitals: label === label.toUpperCase(),
      hasColon: mark === ':',
      isInline: Boolean(rest?.trim()),
    }
  );
}

/** "Achievements:" under a job belongs to that job. */
function isSubheading(heading: Heading, open: Heading | undefined): boolean {
  if (heading.kind === 'education' && !heading.isInline) return false;
  if (!open) return false;
  if (heading.kind === 'experience' && open.kind !== 'experience' && !heading.isInline) return false;
  if (open.kind === 'profile' && !heading.hasColon) return false;
  if (heading.size > open.size + 0.5) return false;
  if (heading.hasColon && heading.isInline && !(open.hasColon && open.isInline)) return true;
  if (heading.inCapitals && !heading.hasColon) return heading.size < open.size - 2.5 && heading.isInline;
  return heading.size < open.size - 0.5 || open.inCapitals || (heading.hasColon && !open.hasColon);
}

export function withSections(lines: Line[]): SectionLine[] {
  let open: Heading | undefined;
  return lines.map((line) => {
    if (line.opensColumn) open = undefined;
    const heading = headingOf(line);
    const opens = heading !== undefined && !isSubheading(heading, open);
    if (opens) open = heading;
    return {
      ...line,
      section: open?.kind ?? 'none',
      folded: fold(line.text),
      isHeading: opens && !heading.isInline,
    };
  });
}
