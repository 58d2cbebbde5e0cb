import { counted } from '../../format';
import { EDUCATION_LABELS, EDUCATION_LEVELS, type EducationLevel } from '../../terms';
import { PHRASES } from '../phrases';
import type { Finding } from './finding';
import { after, before, casedLike, flag, has, isDenied, mentions, REMOVE, words } from './sentences';
import type { Mention, Sentence, Subject } from './sentences';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(' ');
const COUNT = `\\d{1,2}|${NUMBER_WORDS.join('|')}`;
const YEARS = words(
  `(${COUNT})(?:\\s\\(\\d+\\))?(?:\\s?(?:[–-]|to)\\s?(?:${COUNT}))?(?:\\s?\\+| plus| or more)?(?: )?(?:years?|yrs?|jahren?|jahr|ans?|años?|anos?|jaar)|(?:half )?a decade`,
);
const ABOUT_EXPERIENCE = words(
  "experienced?|background|track record|at least|minimum|you have|you've|you bring|you(?:'ll| will)? need|must have|spent|worked|\\p{L}*erfahrung|expérience|experi[eê]ncia|\\p{L}*ervaring",
);
const ASKS = words(
  'bring|require\\p{L}*|qualifications|about you|looking for|need|profile?|who you are|you have',
);
const OPTIONAL = words(
  'a plus|a bonus|bonus points|nice to haves?|preferred|desirable|an advantage|an asset|helpful|welcome|optional',
);
const NO_EXPERIENCE = words('no (?:prior |previous )?experience (?:is )?(?:needed|required|necessary)');

const DEGREES: [EducationLevel, RegExp][] = [
  [
    'secondary',
    words(
      "(?<!(?:at|for|in|our) (?:a |an |the )?)(?:high|secondary) school(?: diploma| education| certificate)?|ged|a-levels|schulabschluss|abitur|(?:diplôme d')?études secondaires|educación secundaria|ensino secundário|middelbareschooldiploma",
    ),
  ],
  [
    'bachelor',
    words(
      "bachelor(?:'?s)?(?: degree)?|b\\.?sc|b\\.?eng|b[as](?= in| required|/| degree| or m)|(?:university|college|undergraduate) degree|(?<=(?:^|\\b(?:a|no|relevant) ))degree(?! of)|degree (?:level|educated)|bachelor(?:abschluss|diploma)|diplôme de licence|grado universitario|licenciatura",
    ),
  ],
  [
    'master',
    words(
      "master'?s(?: degree)?|master (?:degree|of (?:science|arts|business|engineering))|m\\.?sc|m\\.?eng|mba|m[as](?= in| required| degree)|(?:post)?graduate degree|master(?:abschluss|diploma)|diplôme de master|(?:título de )?máster|mestrado",
    ),
  ],
  ['doctorate', words('ph\\.?d|doctorate|doctoral degree|doktortitel|doctoraa?t|doctorado|doutoramento')],
];
const OTHER_PEOPLE =
  /^\s(?:students?|interns?|candidates?|programmes?|programs?|teachers?|pupils?|researchers|scientists|thes[ie]s)/i;
const ABOUT_US =
  /\b(?:we|our \w+|whose \w+|who|company|team|founders?)(?:['’]ve|\s(?:has|have|holds?|brings?|combines?))\b/i;

export const isOptional = ({ text, heading }: Sentence): boolean =>
  has(text, OPTIONAL) || has(heading, OPTIONAL);

/** The years of experience that the text asks of an applicant. */
export function yearsAsked(sentences: Sentence[]): (Mention & { years: number })[] {
  return mentions(sentences, YEARS).flatMap(({ groups: [count], ...mention }) => {
    const { sentence } = mention;
    const isAsked =
      has(sentence.text, ABOUT_EXPERIENCE) ||
      has(sentence.heading, ASKS) ||
      /^Your?\b/.test(sentence.text) ||
      has(/^[^:]{1,30}:/.exec(sentence.text)?.[0], ASKS) ||
      /^['’]?\s(?:in|as|of|\w+ing)\s/.test(after(mention));
    const isOtherSpan =
      /^[\s-](?:ago|old|of age|of service|contract|fixed|term|plan|roadmap|degree|programme|program|vesting|in a row)/i.test(
        after(mention),
      ) ||
      /\b(?:after|every|within|next|past|last|first|aged?)\s$/i.test(before(mention)) ||
      ABOUT_US.test(before(mention)) ||
      /^[^.]{0,30}\bwe\b/i.test(after(mention));
    if (!isAsked || isOtherSpan || isOptional(sentence)) return [];
    const years = count
      ? Number(count) || NUMBER_WORDS.indexOf(count.toLowerCase()) + 1
      : /half/i.test(mention.quote)
        ? 5
        : 10;
    return [{ ...mention, years }];
  });
}

/** The degree that each sentence requires: of "a bachelor's or master's", the lower. */
export function degreesAsked(sentences: Sentence[]): (Mention & { level: EducationLevel })[] {
  const all = DEGREES.flatMap(([level, pattern]) =>
    mentions(sentences, pattern).map((mention) => ({
      ...mention,
      level: isDenied(mention) ? ('none' as const) : level,
    })),
  ).filter((mention) => !OTHER_PEOPLE.test(after(mention)) && !ABOUT_US.test(before(mention)));
  const isWish = (mention: Mention): boolean =>
    has(mention.sentence.heading, OPTIONAL) ||
    has(after(mention).split(/[;(]/)[0], OPTIONAL) ||
    has(before(mention), words('ideally|preferably|nice to have'));
  return all.filter(
    (mention, index) =>
      all.findIndex(({ sentence }) => sentence === mention.sentence) === index && !isWish(mention),
  );
}

const noteSentences = ({ facts }: Subject): Sentence[] => [
  { text: facts.notes ?? '', block: 0, offset: 0, heading: 'Requirements', isItem: false },
];

export function checkYears(subject: Subject): Finding[] {
  const { sentences, facts } = subject;
  const asked = yearsAsked(sentences);
  const wanted = facts.minYears;
  if (!wanted) {
    const noted = yearsAsked(noteSentences(subject)).map(({ years }) => years);
    return asked
      .filter(({ years }) => years > 0 && !noted.includes(years))
      .map((mention) => flag('years', mention, 'The request asks for no minimum of experience.', REMOVE));
  }
  const message = `The request asks for at least ${counted(wanted, 'year')}.`;
  // Fewer years in one skill are fine beside the right total.
  const most = Math.max(...asked.map(({ years }) => years));
  const { years: factLine } = PHRASES[subject.language];
  const corrected = (mention: Mention & { years: number }): Finding => {
    const { sentence, quote, years } = mention;
    if (sentence.text === factLine(years))
      return flag('years', { sentence, index: 0, quote: sentence.text }, message, factLine(wanted));
    const isOneFigure = /^\d+\D+$/.test(quote) && years > 1 && wanted > 1;
    return flag(
      'years',
      mention,
      message,
      isOneFigure ? quote.replace(/\d+/, `${wanted}`) : counted(wanted, 'year'),
    );
  };
  return [
    ...asked.filter(({ years }) => years > wanted || (years === most && most < wanted)).map(corrected),
    ...mentions(sentences, NO_EXPERIENCE).map((mention) => flag('years', mention, message, REMOVE)),
  ];
}

export function checkEducation(subject: Subject): Finding[] {
  const wanted = subject.facts.educationLevel ?? 'none';
  const asked = degreesAsked(subject.sentences).filter(({ level }) => level !== wanted);
  if (wanted === 'none') {
    const noted = degreesAsked(noteSentences(subject)).map(({ level }) => level);
    return asked
      .filter(({ level }) => !noted.includes(level))
      .map((mention) => flag('education', mention, 'The request asks for no degree or diploma.', REMOVE));
  }
  const name = PHRASES[subject.language].education[wanted].replace(/^(?:A|Un|Een) /, '');
  const message = `The request asks for: ${EDUCATION_LABELS[wanted].toLowerCase()}.`;
  return asked
    .filter(({ level }) => level !== 'none' || EDUCATION_LEVELS.indexOf(wanted) > 1)
    .map((mention) =>
      flag('education', mention, message, mention.level === 'none' ? REMOVE : casedLike(mention.quote, name)),
    );
}
