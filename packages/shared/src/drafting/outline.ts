import { fold } from '../format';
import type { Employer, JobFacts } from './facts';
import { ANY_JOB, JOB_FAMILIES, type JobFamily } from './job-families';
import { sortNotes } from './outline-notes';
import { composePosting } from './posting';

const DUTIES_IN_ALL = 6;

interface Level {
  titles: RegExp;
  duties: string[];
  qualities: string[];
  /** The family's duties are then the team's, and are left out. */
  delegates?: boolean;
}

const LEVELS: Level[] = [
  {
    titles: /\b(?:head of|(?<!art |creative )director|vp|vice president|chief|c[eoft]o)\b/,
    duties: [
      'Set the goals for your area, and answer for its results',
      'Hire, coach and keep a strong team',
      'Own the budget and decide what comes first',
      'Work with other leaders on the company’s direction',
    ],
    qualities: ['A record of leading teams to results'],
    delegates: true,
  },
  {
    titles:
      /\b(?:lead(?! gen)|leader|supervisor|(?:engineering|team|store|warehouse|sales|support|restaurant|site) manager)\b/,
    duties: ['Set priorities for the team, and help each person in it to grow'],
    qualities: ['Experience of leading people'],
  },
  {
    titles: /\b(?:junior|intern(?:ship)?|trainee|apprentice|graduate|entry.level)\b/,
    duties: ['Learn the work alongside colleagues, and take on more as you go'],
    qualities: ['Eagerness to learn'],
  },
];

/** The title decides; the department helps only with a title that says little, such as "Associate". */
export function jobFamilyOf({ title, department }: JobFacts): JobFamily {
  const named = (text?: string | null): JobFamily | undefined =>
    JOB_FAMILIES.find(({ titles }) => titles.test(fold(text ?? '')));
  return named(title) ?? named(department) ?? ANY_JOB;
}

/** A complete posting in English without any model: the facts, the notes, and starters for the kind of job. */
export function outlinePosting(facts: JobFacts, employer: Employer): string {
  const family = jobFamilyOf(facts);
  const title = facts.title?.trim() || 'colleague';
  const level = LEVELS.find(({ titles }) => titles.test(fold(title)));
  const notes = sortNotes(facts.notes);
  const department = facts.department?.replace(/\s+team$/i, '');
  const team = department && !fold(title).includes(fold(department)) ? ` in the ${department} team` : '';
  const leads = level?.delegates && family !== ANY_JOB;
  const aim = `You will ${leads ? 'lead our work to ' : ''}${family.purpose}.`;
  const duties = [...notes.duties, ...(level?.duties ?? [])];
  const starters = level?.delegates ? [] : family.duties.slice(0, Math.max(2, DUTIES_IN_ALL - duties.length));
  const prose = {
    summary: `Join ${employer.name} as our next ${title}${team}. ${aim}\n${notes.context.join(' ')}`,
    responsibilities: [...duties, ...starters],
    qualities: [
      ...notes.qualities,
      ...(level?.qualities ?? []),
      ...(level?.delegates ? ANY_JOB : family).qualities,
    ],
  };
  return composePosting(facts, employer, prose, 'en');
}
