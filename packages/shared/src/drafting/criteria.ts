import { readBlocks } from '../rich-text';
import { findSkills, skillKey, uniqueSkills } from '../skills';
import { EDUCATION_LEVELS, type EducationLevel } from '../terms';
import type { JobFacts } from './facts';
import { ANY_JOB, JOB_FAMILIES } from './job-families';
import { PHRASES } from './phrases';
import { degreesAsked } from './review/education';
import { sentencesOf } from './review/sentences';
import { hasWish } from './review/wishes';
import { yearsAsked } from './review/years';

export interface Criteria {
  requiredSkills: string[];
  minYears: number;
  educationLevel: EducationLevel;
}

const NOT_ABOUT_THE_APPLICANT = new Set(
  Object.values(PHRASES).flatMap(({ headings }) => [
    headings.role,
    headings.terms,
    headings.benefits,
    headings.about,
    headings.equal,
  ]),
);

/** An outline's own lines are too general to score anyone by. */
const STARTERS = new Set(
  [ANY_JOB, ...JOB_FAMILIES].flatMap(({ duties, qualities }) => [...duties, ...qualities]),
);

/** The scoring criteria that a description asks for and its request does not have yet. */
export function newCriteria(html: string, facts: JobFacts): Partial<Criteria> {
  const sentences = sentencesOf(readBlocks(html)).filter(
    ({ heading, text }) => !NOT_ABOUT_THE_APPLICANT.has(heading) && !STARTERS.has(text),
  );
  const required = sentences.filter((sentence) => !hasWish(sentence));
  const held = new Set(facts.requiredSkills?.map(skillKey));
  const skills = findSkills(required.map(({ text }) => text).join('\n')).filter(
    (skill) => !held.has(skillKey(skill)),
  );
  const years = Math.max(0, ...yearsAsked(sentences).map((mention) => mention.years));
  const levels = degreesAsked(sentences).map(({ level }) => level);
  const level = EDUCATION_LEVELS.find((candidate) => candidate !== 'none' && levels.includes(candidate));
  return {
    ...(skills.length > 0 && { requiredSkills: skills }),
    ...(years > 0 && years !== facts.minYears && { minYears: years }),
    ...(level && level !== facts.educationLevel && { educationLevel: level }),
  };
}

/** The request's criteria with those added. No skill is dropped. */
export function withCriteria(facts: JobFacts, added: Partial<Criteria>): Criteria {
  return {
    requiredSkills: uniqueSkills([...(facts.requiredSkills ?? []), ...(added.requiredSkills ?? [])]),
    minYears: added.minYears ?? facts.minYears ?? 0,
    educationLevel: added.educationLevel ?? facts.educationLevel ?? 'none',
  };
}
