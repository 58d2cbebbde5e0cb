import type { CvFacts } from '@hiring/shared/documents';
import type { Extracted } from '../line';
import { emailOf, phoneOf } from './contact';
import { monthOf } from './dates';
import { educationLevel } from './education';
import { yearsOfExperience } from './experience';
import { nameOf } from './name';
import { withSections } from './sections';
import { skillsOf } from './skills';

export function factsOf(cv: Extracted, today: Date): CvFacts {
  const lines = withSections(cv.lines);
  const now = monthOf(today);
  const email = emailOf(lines, cv.links);
  const name = nameOf(lines, email);
  return {
    name,
    email,
    phone: phoneOf(lines),
    skills: skillsOf(lines, name),
    yearsExperience: yearsOfExperience(lines, now),
    educationLevel: educationLevel(lines, now),
  };
}
