import type { CvFacts } from '@hiring/shared/documents';
import type { Extracted } from '../line';
import { emailOf, phoneOf } from './contact';
import { monthOf } from './dates';
import { educationLevel } from './education';
import { withEmployersMarked } from './employers';
import { yearsOfExperience } from './experience';
import { nameOf } from './name';
import { withSections } from './sections';
import { skillsOf } from './skills';

export interface Reading {
  /** For search, and for matching skills that no list holds. */
  text: string;
  facts: CvFacts;
}

export function readLines(cv: Extracted, today: Date): Reading {
  const lines = withSections(cv.lines);
  const now = monthOf(today);
  const email = emailOf(lines, cv.links);
  const name = nameOf(lines, email);
  const marked = withEmployersMarked(lines);
  const facts = {
    name,
    email,
    phone: phoneOf(lines),
    skills: skillsOf(marked, name),
    yearsExperience: yearsOfExperience(lines, now),
    educationLevel: educationLevel(lines, now),
  };
  return { text: marked.map(({ text }) => text).join('\n'), facts };
}
