import { fold } from '../format';
import type { Employer, JobFacts } from './facts';
import { ANY_JOB, JOB_FAMILIES, type JobFamily } from './job-families';
import { composePosting, linesOf } from './posting';

const LEADS =
  /\b(?:head of|director|vp|chief|lead|supervisor|(?:engineering|team|store|warehouse|sales|support) manager)\b/;
const STARTS_OUT = /\b(?:junior|intern|trainee|apprentice|graduate)\b/;
const DESCRIBES_PERSON =
  /^(?:must|should|needs?|ideally|preferably|experience|experienced|knows?|knowledge|fluent|familiar|comfortable|able to|good (?:at|with)|strong|excellent|nice to have|background)\b/i;
const IS_CONTEXT = /^(?:we|our|the|this|it|there|you|they|reports? to|reporting to|team of|part of|based)\b/i;

/** The title decides; the department helps only with a title that says little, such as "Associate". */
export function jobFamilyOf({ title, department }: JobFacts): JobFamily {
  const named = (text?: string | null): JobFamily | undefined =>
    JOB_FAMILIES.find(({ titles }) => titles.test(fold(text ?? '')));
  return named(title) ?? named(department) ?? ANY_JOB;
}

function notePoints(notes: JobFacts['notes']): string[] {
  return linesOf(notes)
    .flatMap((line) => line.split(/(?<!\b(?:e\.g|i\.e|etc|incl|approx|vs))[.;]\s+/))
    .flatMap((point) => point.replace(/[.;\s]+$/, '') || [])
    .map((point) =>
      /^\p{Ll}+(?:\s|$)/u.test(point) ? point.charAt(0).toUpperCase() + point.slice(1) : point,
    );
}

/** A complete posting in English without any model: the facts, the notes, and starters for the kind of job. */
export function outlinePosting(facts: JobFacts, employer: Employer): string {
  const family = jobFamilyOf(facts);
  const title = facts.title?.trim() || 'colleague';
  const points = notePoints(facts.notes);
  const context = points.filter((point) => IS_CONTEXT.test(point));
  const qualities = points.filter((point) => DESCRIBES_PERSON.test(point));
  const duties = points.filter((point) => !context.includes(point) && !qualities.includes(point));
  const team = facts.department ? ` in the ${facts.department.replace(/\s+team$/i, '')} team` : '';
  const byLevel = [
    ...(LEADS.test(fold(title)) ? ['Set priorities for the team, and help each person in it to grow'] : []),
    ...(STARTS_OUT.test(fold(title))
      ? ['Learn the work alongside colleagues, and take on more as you go']
      : []),
  ];
  const summary = [
    `Join ${employer.name} as our next ${title}${team}.`,
    `You will ${family.purpose}.`,
    ...context.map((point) => (/[!?]$/.test(point) ? point : `${point}.`)),
  ].join(' ');
  const starters = family.duties.slice(0, Math.max(2, 6 - duties.length - byLevel.length));
  return composePosting(
    facts,
    employer,
    {
      summary,
      responsibilities: [...duties, ...byLevel, ...starters],
      qualities: [...qualities, ...family.qualities],
    },
    'en',
  );
}
