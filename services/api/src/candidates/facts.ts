// What is known of a candidate, from staff and from their CVs.
import { MAX_SKILLS, SCORED_FACTS } from '@hiring/shared/candidates';
import type { Qualifications } from '@hiring/shared/score';
import { matchSkills, skillKey, uniqueSkills } from '@hiring/shared/skills';
import type { EducationLevel } from '@hiring/shared/terms';
import type { Db } from '../database/scope';
import type { Candidate } from '../generated/client';

type Fact = (typeof SCORED_FACTS)[number];

export interface Details {
  phone?: string | null;
  skills?: string[];
  yearsExperience?: number | null;
  educationLevel?: EducationLevel | null;
}

export interface ReadCv extends Details {
  id: string;
  candidateId: string;
  applicationId: string | null;
  text: string;
}

/** Newest first. */
export async function readCvs(db: Db, candidateIds: string[]): Promise<ReadCv[]> {
  const documents = await db.document.findMany({
    where: { candidateId: { in: candidateIds }, kind: 'cv', parseStatus: 'done' },
    select: { id: true, candidateId: true, applicationId: true, text: true, parsed: true },
    orderBy: [{ createdAt: 'desc' }, { id: 'desc' }],
  });
  return documents.map(({ parsed, text, ...ids }) => ({ ...(parsed as Details), ...ids, text: text ?? '' }));
}

/** One spelling of each skill: the first. */
export function distinctSkills(skills: string[]): string[] {
  return uniqueSkills(skills).slice(0, MAX_SKILLS);
}

export function givenFacts(details: Details): Fact[] {
  return SCORED_FACTS.filter((fact) =>
    fact === 'skills' ? Boolean(details.skills?.length) : (details[fact] ?? null) !== null,
  );
}

/** The candidate's details, with only their empty fields taken from another source. */
export function withGapsFilled(candidate: Candidate, from: Details): Required<Details> {
  const offered = (from.skills ?? []).filter((skill) => !candidate.removedSkills.includes(skillKey(skill)));
  return {
    phone: candidate.phone || from.phone || null,
    skills: candidate.skills.length > 0 ? candidate.skills : distinctSkills(offered),
    yearsExperience: candidate.yearsExperience ?? from.yearsExperience ?? null,
    educationLevel: candidate.educationLevel ?? from.educationLevel ?? null,
  };
}

/** The candidate's details as they would be had only these CVs been read. */
export function withFactsOf(candidate: Candidate, cvs: ReadCv[]): Required<Details> {
  const stated = Object.fromEntries(candidate.statedFacts.map((fact) => [fact, candidate[fact as Fact]]));
  return cvs.reduceRight<Required<Details>>(
    (details, cv) => withGapsFilled({ ...candidate, ...details }, { ...cv, phone: null }),
    { phone: candidate.phone, skills: [], yearsExperience: null, educationLevel: null, ...stated },
  );
}

/** An application's newest CV, or else the newest that belongs to no application. */
export function cvFor(applicationId: string, cvs: ReadCv[]): ReadCv | undefined {
  return cvs.find((cv) => cv.applicationId === applicationId) ?? cvs.find((cv) => !cv.applicationId);
}

function saysAnything({ skills, yearsExperience, educationLevel }: Candidate): boolean {
  return skills.length > 0 || Boolean(yearsExperience) || (educationLevel ?? 'none') !== 'none';
}

/** What staff entered outranks the application's CV, which outranks what other CVs left on the record. */
export function qualificationsOf(
  candidate: Candidate,
  cv: ReadCv | undefined,
  requiredSkills: string[],
): Qualifications | null {
  if (!cv && !saysAnything(candidate)) return null;
  const unlessStated = (fact: Fact): ReadCv | undefined =>
    candidate.statedFacts.includes(fact) ? undefined : cv;

  const listed = [...(cv?.skills ?? []), ...(unlessStated('skills') ? [] : candidate.skills)];
  const held = new Set([...listed, ...matchSkills(requiredSkills, cv?.text ?? '')].map((s) => skillKey(s)));
  for (const key of candidate.removedSkills) held.delete(key);
  return {
    matchedSkills: requiredSkills.filter((skill) => held.has(skillKey(skill))),
    yearsExperience: unlessStated('yearsExperience')?.yearsExperience ?? candidate.yearsExperience,
    educationLevel: unlessStated('educationLevel')?.educationLevel ?? candidate.educationLevel,
  };
}
