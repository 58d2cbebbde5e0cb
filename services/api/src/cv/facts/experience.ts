import { joinBrokenPeriods, periodsIn, type Period } from './dates';
import { degreeIn } from './degrees';
import { anyOf, either, JOB_WORDS, SCHOOL_WORDS } from './patterns';
import type { SectionLine } from './sections';

const NOT_WORK = anyOf(`
  career_(?:break|gap) sabbatical (?:parental|maternity|paternity)_leave gap_year unemployed elternzeit arbeits?suchend
  arbeitslos conge_(?:parental|maternite|sabbatique) excedencia desemplead[oa] licenca.maternidade born geboren valid\\w* batch`);

const FIRM = anyOf('ltd limited inc llc llp plc gmbh bhd');
const SAYS_WORK = anyOf('work(?:ed|ing)_(?:as|at|in|with|for) employed employer tenure job_title');

const NUMBER_WORDS = 'one two three four five six seven eight nine ten eleven twelve'.split(' ');
const YEARS = either("years?['’]? yrs? jahren? ans annees anos");
const STATED = new RegExp(
  `(?<![\\d.,a-z])(\\d{1,2}(?:[.,]\\d)?|${NUMBER_WORDS.join('|')})\\+? ?${YEARS}(?: [\\w-]+){0,4}? (?:d.)?(?:experi[ea]nc|\\w*erfahrung)` +
    `|(?:experienc\\w+|erfahrung)(?::|\\t| of| de| von)\\s*(\\d{1,2}(?:[.,]\\d)?)\\+? ?${YEARS}`,
);

/** Months that two jobs share count once. */
export function monthsCovered(periods: Period[], now: number): number {
  let [months, reached] = [0, 0];
  for (const { from, to } of periods.toSorted((one, other) => one.from - other.from)) {
    const end = Math.min(to ?? now, now);
    months += Math.max(0, end - Math.max(from, reached));
    reached = Math.max(reached, end);
  }
  return months;
}

function statedYears(lines: SectionLine[]): number {
  const [, before, after] = STATED.exec(lines.map(({ folded }) => folded).join(' ')) ?? [];
  const stated = before ?? after ?? '0';
  return Math.min(NUMBER_WORDS.indexOf(stated) + 1 || Number(stated.replace(',', '.')), 60);
}

function jobPeriods(lines: SectionLine[], isWork: (line: SectionLine, at: number) => boolean): Period[] {
  const texts = joinBrokenPeriods(lines.map(({ folded }) => folded));
  const first = lines.findIndex(({ section, isHeading }) => section === 'experience' && !isHeading);
  const datesLead = periodsIn(texts[first] ?? '').length > 0;
  return lines.flatMap((line, at) => {
    const text = texts[at] ?? '';
    const around = /[a-z]{10}|[\t,]/.test(text)
      ? []
      : datesLead
        ? texts.slice(at + 1, at + 2)
        : texts.slice(Math.max(0, at - 2), at);
    const isBreak = [text, ...around.filter((each) => each.length < 40)].some((each) => NOT_WORK.test(each));
    const periods = periodsIn(text);
    // A sentence such as "grew sales from 2015 to 2019" describes a job; it does not date one.
    const isProse =
      /^[•*-]/.test(text) &&
      /\b(?:from|between|since|in|for|the) (?:19|20)\d\d/.test(text) &&
      text.length > 60 &&
      !SAYS_WORK.test(text.slice(0, 30));
    return periods.length > 0 && !isProse && !isBreak && isWork(line, at) ? periods : [];
  });
}

function isStudy(lines: SectionLine[], at: number): boolean {
  const says = (line: SectionLine | undefined): boolean | undefined => {
    if (!line || line.isHeading) return undefined;
    if (degreeIn(line, true) && !JOB_WORDS.test(line.folded)) return true;
    return JOB_WORDS.test(line.folded) ? false : SCHOOL_WORDS.test(line.folded) || undefined;
  };
  return says(lines[at]) ?? says(lines[at - 1]) ?? says(lines[at + 1]) ?? false;
}

/** The union of the jobs' periods, or else what the CV says of itself. */
export function yearsOfExperience(lines: SectionLine[], now: number): number {
  const isUnderHeading = (line: SectionLine): boolean =>
    line.section === 'experience' && !(degreeIn(line, false) && !JOB_WORDS.test(line.folded));
  const couldBeJob = ({ section, folded }: SectionLine, at: number): boolean =>
    (['none', 'profile', 'skills'].includes(section) ||
      SAYS_WORK.test(folded) ||
      (section === 'other' && FIRM.test(folded))) &&
    !isStudy(lines, at);
  const hasHeading = jobPeriods(lines, isUnderHeading).length > 0;
  // Beside a section of jobs, a period elsewhere must name a job itself.
  const namesJob = ({ folded }: SectionLine): boolean =>
    (JOB_WORDS.test(folded) || FIRM.test(folded) || SAYS_WORK.test(folded)) && !/member|volunt/.test(folded);
  const periods = jobPeriods(
    lines,
    (line, at) => isUnderHeading(line) || (couldBeJob(line, at) && (!hasHeading || namesJob(line))),
  );
  return periods.length > 0 ? Math.round(monthsCovered(periods, now) / 1.2) / 10 : statedYears(lines);
}
