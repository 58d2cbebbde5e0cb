import { meetsEducation, type EducationLevel } from '../terms';

export const SCORE_WEIGHTS = { skills: 60, experience: 25, education: 15 } as const;

export type ScoreBreakdown = Record<keyof typeof SCORE_WEIGHTS, number>;

export interface Requirements {
  requiredSkills: readonly string[];
  minYears: number;
  educationLevel: EducationLevel;
}

/** What is known of a candidate. An unknown figure counts as none. */
export interface Qualifications {
  /** Those of the required skills that they have. */
  matchedSkills: readonly string[];
  yearsExperience: number | null;
  educationLevel: EducationLevel | null;
}

/** Years are counted in millionths, so that the sum is a ratio of whole numbers. */
const YEAR = 1_000_000;

type Share = [have: number, of: number];

const share = (have: number, of: number): Share => (of === 0 ? [1, 1] : [Math.min(have, of), of]);

/** A score from 0 to 100. The total is rounded once, halves up; the parts are rounded only for display. */
export function scoreOf(
  required: Requirements,
  held: Qualifications,
): { score: number; breakdown: ScoreBreakdown } {
  const [matched, skills] = share(held.matchedSkills.length, required.requiredSkills.length);
  const [years, minYears] = share(Math.round((held.yearsExperience ?? 0) * YEAR), required.minYears * YEAR);
  const educated = meetsEducation(held.educationLevel ?? 'none', required.educationLevel);

  const whole = skills * minYears;
  const parts = {
    skills: SCORE_WEIGHTS.skills * matched * minYears,
    experience: SCORE_WEIGHTS.experience * years * skills,
    education: educated ? SCORE_WEIGHTS.education * whole : 0,
  };
  const shown = (part: number): number => Math.round((part * 100) / whole) / 100;
  const doubled = 2 * (parts.skills + parts.experience + parts.education) + whole;
  return {
    score: (doubled - (doubled % (2 * whole))) / (2 * whole),
    breakdown: {
      skills: shown(parts.skills),
      experience: shown(parts.experience),
      education: shown(parts.education),
    },
  };
}
