import { EDUCATION_LEVELS, type EducationLevel } from '@hiring/shared/terms';
import { datesIn, joinBrokenPeriods, periodsIn } from './dates';
import { degreeIn } from './degrees';
import { anyOf, JOB_WORDS, SCHOOL_WORDS } from './patterns';
import type { SectionLine } from './sections';

const UNFINISHED = anyOf(`
  in_progress ongoing pursuing currently candidate incomplete unfinished not_(?:completed|finished) did_not_\\w+ no_degree
  dropped_out withdrew discontinued abd towards? (?:ph\\.?d\\.?|doctoral|master.?s?)_student enrolled
  laufend ohne_abschluss abgebrochen nicht_abgeschlossen doktorand(?:in)? en_cours non_(?:obtenu|termine|valide)e? doctorante?
  en_curso cursando incomplet[oa] sin_(?:terminar|finalizar) inconclus[oa] em_(?:andamento|curso) trancad[oa] interrompid[oa]`);
const EXPECTED = anyOf(
  'expected anticipated projected erwartet\\w* attendue? voraussichtlich\\w* vsl prevue? previst[oa] previsao esperad[oa]',
);
/** Being a candidate for one of these says nothing of the degree beside it. */
const CHARTERS = anyOf('cfa acca cpa cima frm caia chartered');
const ABOUT_A_DEGREE =
  /^[•*-]?\s*(?:\w+['’]?s? )?(?:thesis|dissertation|masterarbeit|bachelorarbeit|memoire|tesis|tese|advis[eo]r|supervisor|(?:relevant )?(?:coursework|modules))\b/;

/** A degree's own lines: a section puts dates either before its degrees or after them, throughout. */
function entryOf(texts: string[], degreeRows: number[], row: number): string[] {
  const hasDate = (text: string | undefined): boolean =>
    datesIn(text ?? '').length + periodsIn(text ?? '').length > 0 || UNFINISHED.test(text ?? '');
  const datesLead = texts.findIndex(hasDate) < (degreeRows[0] ?? 0);
  const entry = [texts[row] ?? ''];
  const step = datesLead ? -1 : 1;
  for (
    let at = row + step;
    !entry.some(hasDate) && Math.abs(at - row) <= 3 && !degreeRows.includes(at);
    at += step
  ) {
    entry.push(texts[at] ?? '');
  }
  const below = row + (datesLead ? 1 : entry.length);
  const note = texts[below] ?? '';
  const isNote =
    !degreeRows.includes(below) &&
    !SCHOOL_WORDS.test(note) &&
    note.length < 60 &&
    periodsIn(note).length === 0;
  return isNote && (UNFINISHED.test(note) || EXPECTED.test(note)) ? [...entry, note] : entry;
}

function isCompleted(entry: string[], now: number): boolean {
  const text = entry.join('\t');
  const periods = periodsIn(text);
  if (UNFINISHED.test(text) || EXPECTED.test(text)) return false;
  if (periods.length > 0) return periods.some(({ to }) => to !== null && to <= now + 1);
  return datesIn(text).every((date) => date <= now);
}

/** "BA 2015; MA, expected 2030" on one line is two entries. */
function splitEntries(line: SectionLine): SectionLine[] {
  const parts = line.text.split(/; /);
  const folded = line.folded.split(/; /);
  return parts.map((text, at) => ({ ...line, text, folded: folded[at] ?? '' }));
}

function levelsIn(section: SectionLine[], underHeading: boolean, now: number): EducationLevel[] {
  const lines = section.filter(({ isHeading }) => !isHeading).flatMap(splitEntries);
  const texts = joinBrokenPeriods(
    lines.map((line) => (CHARTERS.test(line.folded) && !degreeIn(line, true) ? '' : line.folded)),
  );
  const degrees = lines.map((line) =>
    ABOUT_A_DEGREE.test(line.folded)
      ? undefined
      : degreeIn(line, underHeading || (SCHOOL_WORDS.test(line.folded) && !JOB_WORDS.test(line.folded))),
  );
  const rows = degrees.flatMap((degree, row) => (degree ? row : []));
  return rows.map((row) => {
    const degree = degrees[row] as EducationLevel;
    if (isCompleted(underHeading ? entryOf(texts, rows, row) : [texts[row] ?? ''], now)) return degree;
    // Whoever is at university has finished school.
    return degree === 'secondary' ? 'none' : 'secondary';
  });
}

/** The highest completed level. */
export function educationLevel(lines: SectionLine[], now: number): EducationLevel {
  const section = lines.filter((line) => line.section === 'education');
  let levels = levelsIn(section, true, now);
  // A subheading such as "Courses" can stand between two degrees.
  const beside = lines.filter((line) => line.section === 'certificates');
  if (levels.length > 0) levels.push(...levelsIn(beside, false, now));
  if (levels.length === 0) {
    const elsewhere = lines.filter(
      ({ section, folded }) =>
        section !== 'references' &&
        (section !== 'experience' ||
          !/^[•*-](?!\s*(?:bachelor|master)\S* (?:of|in|degree))|students/.test(folded)),
    );
    levels = levelsIn(elsewhere, false, now);
  }
  if (section.some(({ folded }) => /universi|college|hochschule|faculdade/.test(folded)))
    levels.push('secondary');
  return EDUCATION_LEVELS.findLast((level) => levels.includes(level)) ?? 'none';
}
