import { fold } from '../../format';
import { inAnyLanguage } from '../phrases';
import type { Finding } from './finding';
import { flag, REMOVE, type Subject } from './flag';
import { after, before, has, isDenied, mentions, words, type Mention } from './mentions';
import { isRegion, REGIONS, STATE_CODES } from './regions';

const WORD = String.raw`(?:(?:St|Ft|Mt)\.\s)?\p{Lu}[\p{L}'’-]*\p{L}`;
const NAME = new RegExp(
  String.raw`(?<![\p{L}'’-])(?!(?:Our|The|In|At)\s)${WORD}(?:\s(?:de\s|am\s|upon\s)?${WORD}){0,3}`,
  'gu',
);
const LABEL = `\\b(?:${inAnyLanguage(({ labels }) => labels.location)}|locations|work ?site)(?:\\(s\\))?\\s*`;
/** Between a label and its place may stand a workplace, as in "Location: Hybrid – Leeds". */
const LABEL_BEFORE = new RegExp(`${LABEL}[:–—-]\\s*(?:(?:hybrid|remote|on-?site)[\\s,/–—-]+)?$`, 'i');
const LABEL_ABOVE = new RegExp(`^(?:\\w+ )?${LABEL}:?$`, 'i');
const SITE =
  'offices?|headquarters|HQ|location|studio|campus|warehouse|site|store|shop|clinic|branch|hub|plant|depot|factory|facility|lab|hospital|school|restaurant|hotel|cent(?:re|er)';
const IN = String.raw`\s(?:in(?: or near)?|out of)\s(?:the\s)?(?:(?:heart|cent(?:re|er)) of\s|central\s|downtown\s|beautiful\s|midtown\s|sunny\s|historic\s)?$`;
const SITS_IN = new RegExp(
  String.raw`\b(?:based|located|on-?site|in.person|hybrid|remote|live|reside|(?:join|with) us|(?:full|part).time|(?<!(?:key|vital|critical|crucial|pivotal|important|integral)\s)role|position|job|post|opportunity|opening|${SITE})(?:\sis)?${IN}|\b(?:relocate|commute) to\s$|\bbased (?:at|from)\s$`,
  'iu',
);
const WORKS_IN = new RegExp(String.raw`\b(?:work|team)${IN}`, 'iu');
const AT_OUR =
  /\b(?:Our|(?:in|at|from|of|into|to)\s(?:our|their)|(?:in|at|from|out of)\s(?:the|\S+['’]s))\s(?:\p{Ll}+\s)?$/u;
const SITE_FOLLOWS = new RegExp(`^(?:(?:,\\s|/|\\sof\\s)\\w+)?\\s(?:${SITE})\\b`);
/** As in "Leeds (hybrid)" and "the role is Leeds based". */
const MARK_FOLLOWS = /^\s(?:\((?:hybrid|on-?site)\)|based\b(?! on| in| at))/i;
/** "Austin, TX" and "Porto, Portugal" are places whatever stands around them. */
const REGION_FOLLOWS = new RegExp(
  `^,\\s?(?:${STATE_CODES.replaceAll(' ', '|')}|(?:The )?(?:New York|Washington|${REGIONS.join('|')}))(?![\\p{L}\\d/])`,
  'u',
);

const NOT_A_PLACE = words(
  `remote|hybrid|on(?: )?site|in|person|this|the|our|we|you|not|flexible|virtual|team|anywhere|any|various|multiple|home|office|work|full|part|one|locations?|tbd|` +
    'english|german|french|spanish|agile|scrum|excel|python|java|january|february|march|april|may|june|july|august|september|october|november|december',
);
const ABOUT_THE_JOB = words(
  "role|position|job|post|opportunity|internship|you|you'll|your|candidates?|must|join|hiring|seeking|^\\W*based",
);
const ABOUT_OTHERS = words(
  'colleagues|customers|clients|partners|suppliers|vendors|agencies|users|teams|stakeholders|travel|visits?|trips?|headquarter(?:ed|s is)|founded|plan\\p{L}* to|with (?:our|the|(?!us)\\p{L}+s)|for our',
);
const COMMON = words(
  'greater|metro\\p{L}*|area|region|city|county|central|downtown|north|south|east|west|new|san|santa|los|las|saint|fort|port|the|and|remote|hybrid|office|centre',
);

/** Words that tell one place from another: "Greater Leeds area" is "leeds". */
function telling(place: string): string[] {
  return (
    fold(place)
      .replace(COMMON, ' ')
      .match(/\p{L}{3,}/gu) ?? []
  );
}

const JOB_TITLE = /(?:er|or|ist|yst|ant|ive|ian|Lead)$/;
const isAcronym = (name: string): boolean =>
  /^\p{Lu}{2,5}$/u.test(name) && !/^(?:NYC|SF)$/.test(name) && !isRegion(name);

function isPlace(mention: Mention): boolean {
  const [lead, rest] = [before(mention), after(mention)];
  if (has(mention.quote, NOT_A_PLACE) || /['’]s$/.test(mention.quote) || isDenied(mention)) return false;
  if (REGION_FOLLOWS.test(rest) && /\p{Ll}/u.test(mention.quote) && !isRegion(mention.quote)) return true;
  if (isLabelled(mention)) return true;
  if (isAcronym(mention.quote)) return false;
  return (
    (MARK_FOLLOWS.test(rest) && /(?:^|,\s|\bis\s)$/.test(lead) && !JOB_TITLE.test(mention.quote)) ||
    SITS_IN.test(lead) ||
    (WORKS_IN.test(lead) && /^[.,!]/.test(rest)) ||
    (AT_OUR.test(lead) && SITE_FOLLOWS.test(rest)) ||
    (/\boffice \($/.test(lead) && rest.startsWith(')'))
  );
}

function isLabelled(mention: Mention): boolean {
  const { label, text } = mention.sentence;
  const isValue =
    mention.index === 0
      ? LABEL_ABOVE.test(label) && !text.startsWith(label)
      : LABEL_BEFORE.test(before(mention));
  // Its capital may only be that of a sentence's first word.
  return isValue && !/^\s(?!or\b|and\b|area|office|with\b)\p{Ll}/u.test(after(mention));
}

/** The company's seat or a district can be named beside the job's own place. This cannot. */
const isTheJobs = (mention: Mention): boolean =>
  isLabelled(mention) || (has(before(mention), ABOUT_THE_JOB) && !has(before(mention), ABOUT_OTHERS));

export function checkLocation({ sentences, facts, employer }: Subject): Finding[] {
  const { location, title, department, notes, requiredSkills } = facts;
  const cities = (location ?? '').split(/[,;/()]| - | or /).filter((part) => !isRegion(part));
  const wanted = cities.flatMap(telling);
  const initials = cities
    .map((city) => city.replace(/[^A-Z]/g, '').slice(0, 2))
    .filter((each) => each.length > 1);
  const namesWanted = (text: string): boolean =>
    telling(text).some((word) => wanted.includes(word)) ||
    initials.some((each) => new RegExp(`\\b${each}C?\\b`).test(text));
  const known = telling(
    [location, title, department, employer.name, location ? '' : notes, requiredSkills].join(' '),
  );
  const isKnown = (place: string): boolean =>
    Boolean(location?.includes(place)) || telling(place).some((word) => known.includes(word));
  // A city may lie in the region that the request names, and the reverse.
  const isComparable = (mention: Mention): boolean =>
    !location || isLabelled(mention) || isRegion(mention.quote) === (wanted.length === 0);
  const others = mentions(sentences, NAME).filter(
    (mention) =>
      isPlace(mention) &&
      isComparable(mention) &&
      !isKnown(mention.quote) &&
      !namesWanted(mention.sentence.text),
  );
  const stated = others.filter(isTheJobs);
  const isSilent =
    wanted.length > 0 && facts.workplace !== 'remote' && !sentences.some(({ text }) => namesWanted(text));
  const implied = isSilent ? others.filter((mention) => !has(before(mention), ABOUT_OTHERS)).slice(0, 1) : [];
  return (stated.length > 0 ? stated : implied).map((mention) => {
    if (!location) return flag('place', mention, 'The request names no location.', REMOVE);
    const rest = after(mention);
    const isWholeLine = /^\S+:\s$/.test(before(mention)) && !/[.·|]/.test(rest);
    const tail = isWholeLine ? rest.trimEnd() : (REGION_FOLLOWS.exec(rest)?.[0] ?? '');
    return flag(
      'place',
      { ...mention, quote: mention.quote + tail },
      `The request says ${location}.`,
      location,
    );
  });
}
