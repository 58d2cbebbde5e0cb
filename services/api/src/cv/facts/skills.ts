import { findSkills, uniqueSkills } from '@hiring/shared/skills';
import { partsOf } from '../line';
import { headingKind } from './headings';
import { anyOf } from './patterns';
import type { SectionLine } from './sections';

const MAX_SKILLS = 60;
const FILLER = anyOf(`
  advanced intermediate beginner basic expert proficient fluent native good excellent strong years? etc other i my with
  grundkenntnisse fortgeschritten gute? avance debutant avanzado intermedio basico avancado intermediario`);

/** The items of a list under a skills heading, so that a skill need not be built in to be found. */
function listedSkills({ text }: SectionLine): string[] {
  const items = partsOf(text.replace(/^[^:]{0,40}:/, '').replace(/\(.*?\)/g, '')).flatMap((part) =>
    part.split(/[,;] ?/),
  );
  if (items.some((item) => item.split(' ').length > 5)) return [];
  return items
    .map((item) => item.replace(/^[-–*\s]+|^and |[.\s]+$/g, ''))
    .filter((item) => /^\p{L}[\p{L}\d +#./&'-]{2,39}$/u.test(item) && item.split(' ').length <= 3)
    .filter(
      (item) => !FILLER.test(item.toLowerCase()) && !headingKind(item) && findSkills(item).length === 0,
    );
}

/** Those under a skills heading come first. */
export function skillsOf(lines: SectionLine[], name: string | null): string[] {
  const own = lines.filter(
    ({ section, isHeading, text }) =>
      !isHeading && section !== 'references' && text.toLowerCase() !== name?.toLowerCase(),
  );
  const listed = own.filter(({ section }) => section === 'skills');
  const named = (some: SectionLine[]): string[] => findSkills(some.map(({ text }) => text).join('\n'));
  return uniqueSkills([...named(listed), ...listed.flatMap(listedSkills), ...named(own)]).slice(
    0,
    MAX_SKILLS,
  );
}
