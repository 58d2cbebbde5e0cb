// Two accounts of one person, made into one without losing anything.
import { SOURCE_LABELS, type CandidateFields } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';
import { skillKey } from '@hiring/shared/skills';
import { EDUCATION_LABELS } from '@hiring/shared/terms';
import type { Candidate } from '../generated/client';
import { distinctSkills, withGapsFilled, type Details } from './facts';

type Account = CandidateFields & Pick<Candidate, 'statedFacts' | 'removedSkills'>;

function described({
  name,
  email,
  phone,
  source,
  yearsExperience,
  educationLevel,
}: CandidateFields): string[] {
  return [
    `Name: ${name}`,
    `Email: ${email}`,
    phone && `Phone: ${phone}`,
    `Source: ${SOURCE_LABELS[source]}`,
    typeof yearsExperience === 'number' && `Experience: ${counted(yearsExperience, 'year')}`,
    educationLevel && `Education: ${EDUCATION_LABELS[educationLevel]}`,
  ].filter((line) => typeof line === 'string' && line !== '') as string[];
}

/** For the timeline: what the other account said differently. */
export function differences(kept: CandidateFields, other: CandidateFields): string[] {
  const known = described(kept);
  return described(other).filter((line) => !known.includes(line));
}

interface Combined {
  data: Required<Details> & Pick<Candidate, 'statedFacts' | 'removedSkills'>;
  differences: string[];
}

/** The kept record's values stand. The other fills its gaps, and adds its skills. */
export function combine(kept: Candidate, other: Account): Combined {
  const skills = distinctSkills([...kept.skills, ...(other.skills ?? [])]);
  const held = skills.map((skill) => skillKey(skill));
  const taken = (fact: string): boolean => fact === 'skills' || kept[fact as keyof Candidate] === null;
  const data = {
    ...withGapsFilled(kept, other),
    skills,
    statedFacts: [...new Set([...kept.statedFacts, ...other.statedFacts.filter(taken)])],
    removedSkills: [...new Set([...kept.removedSkills, ...other.removedSkills])].filter(
      (key) => !held.includes(key),
    ),
  };
  return { data, differences: differences({ ...kept, ...data }, other) };
}
