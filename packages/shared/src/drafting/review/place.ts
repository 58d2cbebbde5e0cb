import { fold } from '../../format';
import { EMPLOYMENT_LABELS, EMPLOYMENT_TYPES, WORKPLACE_LABELS, WORKPLACES } from '../../terms';
import type { EmploymentType, Workplace } from '../../terms';
import { PHRASES, type Phrases } from '../phrases';
import type { Finding } from './finding';
import { after, before, casedLike, flag, has, isDenied, mentions, REMOVE, words } from './sentences';
import type { Mention, Subject } from './sentences';

const inAnyLanguage = (pick: (phrases: Phrases) => string): string =>
  [...new Set(Object.values(PHRASES).map(pick))].join('|');

/** The value of a line such as "Workplace: Hybrid". */
const labelledAs = (label: keyof Phrases['labels'], value: (phrases: Phrases) => string): string =>
  `(?<=^(?:${inAnyLanguage(({ labels }) => labels[label])}):\\s)(?:${inAnyLanguage(value)})`;

const JOB = '(?:role|position|job|post|opportunity|basis|work|working|schedule|arrangement|model|setup)\\b';
const SOME_DAYS = '(?:one|two|three|four|[1-4]) days?';
const said = (kind: Workplace, source: string): RegExp =>
  words(
    `${labelledAs('workplace', ({ workplace }) => workplace[kind])}|${source}|` +
      `(?<=[(,·|]\\s?|\\b(?:is|are)\\s)(?:${WORKPLACE_LABELS[kind].replace('-', ' ?').replace(' ?', '(?: )?')})(?=\\s?(?:[).,·|;]|$|and|with))`,
  );

const WORKPLACE_WORDS: Record<Workplace, RegExp> = {
  remote: said(
    'remote',
    `(?:fully|100%|entirely|completely) remote(?:ly)?|remote first|from anywhere|wherever you (?:like|live|are|choose)|remote(?= ${JOB})|work(?:ing)? (?:remotely|from (?:home|anywhere))`,
  ),
  hybrid: said(
    'hybrid',
    `hybrid(?= ${JOB})|${SOME_DAYS} (?:a |per |each )?(?:week )?(?:from home|at home|remote(?:ly)?|in (?:the|our) (?:\\p{L}+ )?office|on site)|(?:from home|remotely|office|on site) (?:up to )?${SOME_DAYS}|split your (?:time|week) between home`,
  ),
  on_site: said(
    'on_site',
    `(?:fully|100%|entirely) (?:on(?: )?site|in (?:the )?office)|(?:on(?: )?site|in office|in person)(?= ${JOB})|(?<=\\b(?:work|be|based) )on(?: )?site(?= (?:at|in)\\b)|office based|(?:five|5) days (?:a|per) week (?:in|at|on)|(?:office|on(?: )?site) (?:(?:five|5) days|every day|full time)`,
  ),
};

const employed = (kind: EmploymentType, source: string): RegExp =>
  words(`${labelledAs('employment', ({ employment }) => employment[kind])}|${source}`);

const EMPLOYMENT_WORDS: Record<EmploymentType, RegExp> = {
  full_time: employed('full_time', 'full time|permanent(?= (?:role|position|job|post|contract))'),
  part_time: employed('part_time', 'part time'),
  contract: employed(
    'contract',
    `(?:contract|freelance|temporary)(?= (?:role|position|job|basis|assignment))|(?:fixed term|\\p{L}+ month|\\d+ month) contract`,
  ),
};

const NAME = String.raw`\p{Lu}[\p{L}'’-]+(?:\s(?:de\s|am\s)?\p{Lu}[\p{L}'’-]+){0,2}`;
const PLACE = new RegExp(
  String.raw`(?<=^(?:${inAnyLanguage(({ labels }) => labels.location)}):\s)${NAME}|` +
    String.raw`(?<=\b(?:[Bb]ased|[Ll]ocated|[Rr]elocate|[Oo]n-?site|[Ww]ork|(?:[Jj]oin|with) us|role|position|job|post|office|studio|team)(?:\sis)?\s(?:in|to|out of)\s(?:central\s|downtown\s)?)${NAME}|` +
    String.raw`(?<=\b(?:in|at|from|of)\s(?:our|the)\s(?:new\s)?)${NAME}(?=\s(?:office|headquarters|HQ|studio|campus|warehouse|site|store|shop|clinic|branch|hub|plant|depot|factory|lab|hospital|school|restaurant|hotel|centre|center)\b)`,
  'gu',
);
const NOT_A_PLACE = words(
  `remote|hybrid|on site|english|german|french|spanish|agile|scrum|excel|python|java|january|february|march|april|may|june|july|august|september|october|november|december`,
);
const OTHERS = words(
  'colleagues|customers|clients|partners|suppliers|vendors|agencies|users|teams|stakeholders|travel|visits?|trips?|headquartered|with (?:our|the|(?!us)\\p{L}+s)|for our',
);

const AS_A_TOPIC = /\b(?:about|policy on|policies on|for|of)\s$/i;

/** The kinds that the text states and the request does not. */
function contradicted<Kind extends string>(
  { sentences, facts }: Subject,
  kinds: readonly Kind[],
  patterns: Record<Kind, RegExp>,
  wanted: Kind | null | undefined,
): (Mention & { kind: Kind })[] {
  return kinds
    .filter((kind) => (wanted ? kind !== wanted : !has(facts.notes, patterns[kind])))
    .flatMap((kind) => mentions(sentences, patterns[kind]).map((mention) => ({ ...mention, kind })))
    .filter((mention) => !isDenied(mention) && !(wanted && has(mention.sentence.text, patterns[wanted])));
}

function checkWorkplace(subject: Subject): Finding[] {
  const wanted = subject.facts.workplace;
  return contradicted(subject, WORKPLACES, WORKPLACE_WORDS, wanted)
    .filter((mention) => !has(before(mention), OTHERS) && !AS_A_TOPIC.test(before(mention)))
    .filter(({ quote }) => !(wanted === 'hybrid' && /^work(?:ing)? (?:from home|remotely)/i.test(quote)))
    .map((mention) => {
      if (!wanted) return flag('place', mention, 'The request does not say where the work is done.', REMOVE);
      const isOneTerm =
        mention.quote === PHRASES[subject.language].workplace[mention.kind] ||
        /^(?:fully )?(?:remote|hybrid|on-?site)$/i.test(mention.quote);
      const fix = isOneTerm ? casedLike(mention.quote, PHRASES[subject.language].workplace[wanted]) : REMOVE;
      return flag('place', mention, `The request says ${WORKPLACE_LABELS[wanted].toLowerCase()}.`, fix);
    });
}

function checkLocation({ sentences, facts, employer }: Subject): Finding[] {
  const { location, title, department, notes, requiredSkills } = facts;
  const known = fold(
    [location, title, department, employer.name, location ? '' : notes, requiredSkills].join(' '),
  );
  return mentions(sentences, PLACE)
    .filter(
      ({ quote }) =>
        !has(quote, NOT_A_PLACE) &&
        !fold(quote)
          .split(' ')
          .some((part) => part.length > 3 && known.includes(part)) &&
        !known.includes(fold(quote)),
    )
    .filter(
      (mention) =>
        !has(before(mention), OTHERS) && !(location && fold(mention.sentence.text).includes(fold(location))),
    )
    .map((mention) => {
      if (!location) return flag('place', mention, 'The request names no location.', REMOVE);
      const isWholeLine = /^\S+:\s$/.test(before(mention));
      const rest = after(mention);
      const place =
        isWholeLine && !/[.·|]/.test(rest) ? { ...mention, quote: mention.quote + rest.trimEnd() } : mention;
      return flag('place', place, `The request says ${location}.`, location);
    });
}

const isPermanent = (quote: string): boolean => /^permanent/i.test(quote);

function checkEmployment(subject: Subject): Finding[] {
  const wanted = subject.facts.employmentType;
  if (!wanted) return [];
  return (
    contradicted(subject, EMPLOYMENT_TYPES, EMPLOYMENT_WORDS, wanted)
      .filter(
        (mention) =>
          !/^\s(?:staff|employees|colleagues|equivalent|students|workers|\w+s\b)/i.test(after(mention)),
      )
      // A contract can have full-time hours, and a permanent job part-time ones.
      .filter(({ quote, sentence }) =>
        isPermanent(quote)
          ? wanted === 'contract'
          : wanted !== 'contract' || sentence.text.trim().endsWith(`: ${quote}`),
      )
      .map((mention) => {
        const fix = /month|term/.test(mention.quote)
          ? REMOVE
          : casedLike(mention.quote, PHRASES[subject.language].employment[wanted]);
        return flag(
          'employment',
          mention,
          `The request says ${EMPLOYMENT_LABELS[wanted].toLowerCase()}.`,
          fix,
        );
      })
  );
}

export function checkPlace(subject: Subject): Finding[] {
  return [...checkWorkplace(subject), ...checkLocation(subject), ...checkEmployment(subject)];
}
