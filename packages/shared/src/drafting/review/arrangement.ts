// Workplace and employment type. Their words are also used of other things: a hybrid cloud, a contract to sign.
import { EMPLOYMENT_LABELS, EMPLOYMENT_TYPES, WORKPLACE_LABELS, WORKPLACES } from '../../terms';
import type { EmploymentType, Workplace } from '../../terms';
import { inAnyLanguage, PHRASES, type Phrases } from '../phrases';
import type { Finding } from './finding';
import { casedLike, flag, REMOVE, type Subject } from './flag';
import { after, before, has, isDenied, mentions, words, type Mention } from './mentions';
import type { Sentence } from './sentences';

interface Kind {
  /** Its names, which count only where they are said of the job. */
  names: RegExp;
  /** Phrases that mean it wherever they stand. */
  phrases?: RegExp;
}

type Statement<Name> = Mention & { kind: Name; isName: boolean };

const named = (source: string, pick: (phrases: Phrases) => string): RegExp =>
  words(`${source}|(?<=:\\s)(?:${inAnyLanguage(pick)})`);

const DAYS = '(?:one|two|three|four|[1-4])\\+?(?:x|\\s?days?)';
const WEEKLY = '(?:\\s?(?:/|a |per |each |of the )\\s?weeks?| weekly)';
const OFFICE = '(?:(?:in|at|from|into) (?:the |our )?(?:\\p{L}+ ){0,2}office|on(?: )?site|in person)';
const HOME = '(?:from home|at home|remote(?:ly)?|wfh)';
const ALL_WEEK = `(?:(?:five|5)\\s?days${WEEKLY}?|every day|full time|daily)`;

const WORKPLACE_KINDS: Record<Workplace, Kind> = {
  remote: {
    names: named(
      '(?:(?:fully|100%) )?remote(?: first)?|work from home|home based',
      ({ workplace }) => workplace.remote,
    ),
    phrases: words(
      '(?:fully|100%|entirely|completely) remote(?:ly)?|remote first|remote (?:nature|work environment)|(?<=(?:work\\p{L}*|done|based) (?:\\p{L}+ )?)from anywhere|wherever you (?:like|live|are|choose)|(?:work(?:ing)?|done|performed|conducted) (?:remotely|from home)',
    ),
  },
  hybrid: {
    names: named('hybrid(?: remote)?', ({ workplace }) => workplace.hybrid),
    phrases: words(
      `hybrid(?= (?:work\\p{L}*|schedule|model|arrangement|setup|policy|way|office|basis))|${DAYS}${WEEKLY}? (?:of |work(?:ing)? )?(?:${OFFICE}|${HOME})|(?:${OFFICE}|${HOME}) (?:up to |at least )?${DAYS}|${OFFICE} [1-8]\\d%|[1-8]\\d% (?:of the time )?${OFFICE}|split your (?:time|week) between home`,
    ),
  },
  on_site: {
    names: named(
      '(?:(?:fully|100%) )?(?:on(?: )?site|in (?:person|office))|office based',
      ({ workplace }) => workplace.on_site,
    ),
    phrases: words(
      `(?:fully|100%|entirely) ${OFFICE}|(?<=\\b(?:work|works|working|based|performed) )(?:on(?: )?site|in (?:person|office))|office based|${ALL_WEEK} ${OFFICE}|(?:five|5) days (?:a|per) week (?:in|at|on)|${OFFICE} ${ALL_WEEK}`,
    ),
  },
};

const EMPLOYMENT_KINDS: Record<EmploymentType, Kind> = {
  full_time: {
    names: named('full(?: )?time|permanent', ({ employment }) => employment.full_time),
    phrases: words('full time'),
  },
  part_time: {
    names: named('part(?: )?time', ({ employment }) => employment.part_time),
    phrases: words('part time'),
  },
  contract: {
    names: named(
      '(?:w2 )?contract(?: to hire)?|freelance|temporary|fixed term',
      ({ employment }) => employment.contract,
    ),
    phrases: words(
      '(?:fixed term|[\\p{L}\\d]+\\+? (?:month|week)s?\\+?)(?: \\p{L}+)? contract|contract to hire|independent contractor',
    ),
  },
};

const JOB = '(?:role|position|job|post|opportunity|internship|vacancy|engagement)';
const JOB_FOLLOWS = new RegExp(`^(?:[,/]?\\s?[\\w-]+){0,2}?\\s(?:${JOB}|basis)\\b(?!s)`, 'i');
const JOB_PRECEDES = new RegExp(
  `\\b(?:(?:${JOB}|work|this)\\s(?:is|(?:will|would|can) be)|you(?:['’]ll| will| must| need to) be|we are)\\s(?:an?\\s)?(?:[\\w-]+(?:,\\s|\\sand\\s|/|\\s)){0,2}$`,
  'i',
);
const TAG_BEFORE = /(?:^\W*|[[(,·|/:;&–—]\s*|\s-\s?|-\s)$/;
const TAG_AFTER = /^\s*(?:$|[\]().,·|/:;&–—!-]|(?:only|in|at|or|within|throughout)\s)/;
const ABOUT_TERMS = words(`${JOB}|location|workplace|work|type|setting|employment|schedule|status|hours`);

/** It stands alone in a line of tags, as in "Leeds | Hybrid" or "Job type: Contract". */
function isTag(mention: Mention): boolean {
  const { text, label } = mention.sentence;
  const lowerCaseWords = text.replace(mention.quote, '').match(/(?<![\p{L}-])\p{Ll}{3,}/gu) ?? [];
  const isTagLine =
    lowerCaseWords.length < 3 || (has(label, ABOUT_TERMS) && mention.index < label.length + 60);
  const [lead, rest] = [before(mention), after(mention)];
  return (
    ((isTagLine && TAG_BEFORE.test(lead) && TAG_AFTER.test(rest)) ||
      (lead.endsWith('(') && rest.startsWith(')'))) &&
    !/interview|meeting|training/i.test(lead)
  );
}

/** What the job may become later. */
const TURNS_INTO = /\b(?:(?:grow|lead|transition|convert|move|turn)\w* (?:in)?to|upon)\s(?:an?\s)?$/i;
const ABOUT_OTHERS = words(
  'colleagues|customers|clients|partners|suppliers|vendors|users|stakeholders|patients|students|teams|interviews?|(?:possibility|potential|option) (?:of|for|to)|(?:about|policy on|policies on|of)(?= $)',
);
/** What is allowed or asked for now and then is not what the job is. */
const HEDGED = words(
  '(?:when|as|if|where) (?:necessary|needed|required)|flexibility to|authori[sz]ed|eligible to work|from time to time',
);
/** One of several examples in brackets. */
const IN_A_LIST = /\p{Ll}\s\([^()]*,\s$/u;
const OTHERS_FOLLOW =
  /^[\s,/]*(?:(?:and|or)\s)?(?:(?:full|part).time\s|regular\s)?(?:staff|resident|student|equivalent|experience|employment history|team members|employee\b(?!\swill)|(?!hours|is\b)\w+s\b)/i;

const isHedged = (mention: Mention): boolean =>
  has(before(mention), HEDGED) || after(mention).search(HEDGED) === 1;

function statements<Name extends string>(
  sentences: Sentence[],
  kind: Name,
  { names, phrases }: Kind,
): Statement<Name>[] {
  const asName = mentions(sentences, names).filter(
    (mention) => isTag(mention) || JOB_PRECEDES.test(before(mention)) || JOB_FOLLOWS.test(after(mention)),
  );
  const asPhrase = (phrases ? mentions(sentences, phrases) : []).filter(
    (mention) =>
      !OTHERS_FOLLOW.test(after(mention)) &&
      !has(before(mention), ABOUT_OTHERS) &&
      !IN_A_LIST.test(before(mention)),
  );
  return [
    ...asName.map((mention) => ({ ...mention, kind, isName: true })),
    ...asPhrase.map((mention) => ({ ...mention, kind, isName: false })),
  ].filter((mention) => !isDenied(mention) && !TURNS_INTO.test(before(mention)) && !isHedged(mention));
}

/** "Hybrid: two days on site" names the other kinds only to explain itself. */
const isExplained = (mention: Mention): boolean =>
  /^hybrid$/i.test(mention.quote) &&
  !/(?:\bor|[/,•])\W*hybrid|hybrid\s*(?:or\b|[/,•])|\b(?:fully|or) remote/i.test(mention.sentence.text);

/** What the text states and the request does not. A sentence that offers the wanted kind too agrees. */
function contradicted<Name extends string>(
  { sentences, facts }: Subject,
  names: readonly Name[],
  kinds: Record<Name, Kind>,
  wanted: Name | null | undefined,
): Statement<Name>[] {
  const occurs = (text: string | null | undefined, name: Name): boolean =>
    [kinds[name].names, kinds[name].phrases].some((pattern) => pattern && has(text, pattern));
  const offersWanted = ({ sentence, quote }: Mention, name: Name): boolean =>
    [kinds[name].names, kinds[name].phrases]
      .flatMap((pattern) => (pattern ? mentions([sentence], pattern) : []))
      .some((other) => !isDenied(other) && !quote.includes(other.quote));
  return names
    .filter((name) => (wanted ? name !== wanted : !occurs(facts.notes, name)))
    .flatMap((name) => statements(sentences, name, kinds[name]))
    .filter((statement) => !wanted || isExplained(statement) || !offersWanted(statement, wanted));
}

/** Working away for part of the year or by arrangement is a perk, which any job may have. */
const PERK = words(
  '(?:days?|weeks?|months?) (?:a |per |each )?(?:year|annually)|(?:\\d\\d|up to \\S+) (?:days|weeks|months)|abroad|occasional(?:ly)?|stipend|allowance|budget|equipment',
);
const ALL_OR_NOTHING = words(
  'fully|100%|entirely|completely|anywhere|wherever|first|five|5|every|full time|daily|based',
);

export function checkWorkplace(subject: Subject): Finding[] {
  const wanted = subject.facts.workplace;
  const { workplace } = PHRASES[subject.language];
  const isPartOfHybrid = ({ isName, quote }: Statement<Workplace>): boolean =>
    wanted === 'hybrid' && !isName && !has(quote, ALL_OR_NOTHING);
  return contradicted(subject, WORKPLACES, WORKPLACE_KINDS, wanted)
    .filter(
      (statement) => !isPartOfHybrid(statement) && (statement.isName || !has(statement.sentence.text, PERK)),
    )
    .map((statement) => {
      if (!wanted)
        return flag('place', statement, 'The request does not say where the work is done.', REMOVE);
      const fix = statement.isName ? casedLike(statement.quote, workplace[wanted]) : REMOVE;
      return flag('place', statement, `The request says ${WORKPLACE_LABELS[wanted].toLowerCase()}.`, fix);
    });
}

export function checkEmployment(subject: Subject): Finding[] {
  const wanted = subject.facts.employmentType;
  if (!wanted) return [];
  const { employment, labels } = PHRASES[subject.language];
  const isContract = statements(subject.sentences, 'contract', EMPLOYMENT_KINDS.contract).length > 0;
  // A contract can have full-time hours, and a permanent job part-time ones.
  const conflicts = ({ quote, isName, sentence }: Statement<EmploymentType>): boolean => {
    if (/^permanent/i.test(quote)) return wanted === 'contract';
    return (
      wanted !== 'contract' ||
      sentence.label === labels.employment ||
      (isName && !isContract && has(sentence.label, words('type')))
    );
  };
  const message = `The request says ${EMPLOYMENT_LABELS[wanted].toLowerCase()}.`;
  return contradicted(subject, EMPLOYMENT_TYPES, EMPLOYMENT_KINDS, wanted)
    .filter(conflicts)
    .map((statement) => {
      const fix = /month|week|term|contractor/i.test(statement.quote)
        ? REMOVE
        : casedLike(statement.quote, employment[wanted]);
      return flag('employment', statement, message, fix);
    });
}
