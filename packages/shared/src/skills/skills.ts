import { GENERAL_SKILLS } from './general-skills';
import { TECHNICAL_SKILLS } from './technical-skills';
import { TermFinder } from './term-finder';
import { spellingKey } from './words';

interface Skill {
  name: string;
  key: string;
  spellings: string[];
}

interface Vocabulary {
  skills: Skill[];
  bySpelling: Map<string, Skill>;
}

let built: Vocabulary | undefined;
let knownFinder: TermFinder<string> | undefined;

/** Skills are separated by semicolons or lines, and each lists its aliases after `=`. */
function vocabulary(): Vocabulary {
  if (built) return built;
  const skills = `${TECHNICAL_SKILLS}\n${GENERAL_SKILLS}`.split(/[;\n]/).flatMap((entry) => {
    const spellings = entry.split('=').flatMap((spelling) => spelling.trim() || []);
    return spellings[0] ? { name: spellings[0], key: spellingKey(spellings[0]), spellings } : [];
  });
  const pairs = skills.flatMap((skill) => skill.spellings.map((each) => [spellingKey(each), skill] as const));
  return (built = { skills, bySpelling: new Map(pairs) });
}

const known = (skill: string): Skill | undefined => vocabulary().bySpelling.get(spellingKey(skill));

/** Equal for every spelling and alias of a skill. */
export function skillKey(skill: string): string {
  return known(skill)?.key ?? spellingKey(skill);
}

/** Keeps the first spelling of each skill. */
export function uniqueSkills(skills: readonly string[]): string[] {
  const seen = new Set<string>();
  return skills.filter((skill) => seen.size < seen.add(skillKey(skill)).size);
}

/** The wanted skills that a text names, as a whole term or by an alias, in their own spelling and order. */
export function matchSkills(wanted: readonly string[], text: string): string[] {
  const finder = new TermFinder<string>();
  for (const skill of wanted) {
    for (const spelling of known(skill)?.spellings ?? [skill]) finder.add(spelling, skill);
  }
  const found = finder.find(text);
  return wanted.filter((skill) => found.has(skill));
}

/** The built-in skills that a text names. */
export function findSkills(text: string): string[] {
  if (!knownFinder) {
    knownFinder = new TermFinder();
    for (const { name, spellings } of vocabulary().skills) {
      for (const spelling of spellings) knownFinder.add(spelling, name);
    }
  }
  return [...knownFinder.find(text)];
}

/** Built-in skills for what someone has typed so far, the closest first. */
export function suggestSkills(typed: string, chosen: readonly string[] = [], limit = 8): string[] {
  const start = spellingKey(typed);
  if (!start) return [];
  const taken = new Set(chosen.map(skillKey));
  const rank = (spelling: string, skill: Skill): number =>
    (spelling.startsWith(start) ? 0 : 200) +
    (spelling === skill.key || spelling === start ? 0 : 100) +
    spelling.length;
  const names = [...vocabulary().bySpelling]
    .filter(
      ([spelling, { key }]) =>
        !taken.has(key) && (start.length > 2 ? spelling.includes(start) : spelling.startsWith(start)),
    )
    .sort((one, other) => rank(...one) - rank(...other))
    .map(([, { name }]) => name);
  return [...new Set(names)].slice(0, limit);
}
