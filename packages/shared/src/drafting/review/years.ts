import { counted } from '../../format';
import { PHRASES } from '../phrases';
import type { Finding } from './finding';
import { flag, REMOVE, type Subject } from './flag';
import { after, before, has, mentions, words, type Mention } from './mentions';
import type { Sentence } from './sentences';
import { asRequirements, isAboutEmployer, isWish } from './wishes';

const NUMBER_WORDS =
  'one two three four five six seven eight nine ten eleven twelve thirteen fourteen fifteen'.split(' ');
const COUNT = `\\d{1,2}|${NUMBER_WORDS.join('|')}`;
const AGAIN = '(?:\\s?\\(\\d+\\+?\\)|\\+?\\))?';
const YEARS = words(
  `(?<![\\d,]\\.|\\p{Sc}|\\d,)(${COUNT})${AGAIN}\\+?(?:\\s?(?:[–—-]|to|or)\\s?(?:${COUNT})${AGAIN})?(?:\\s?\\+| plus| or more)?(?: )?` +
    `(?:years?|yrs?|jahren?|jahr|ans|an(?= d)|años?|anos?|jaar)|(?:half )?a decade`,
);
const ABOUT_EXPERIENCE = words(
  "experienced?|exp|background|track record|at least|minimum|min|required|you have|you've|you bring|you(?:'ll| will)? need|must have|spent|worked|\\p{L}*erfahrung|expérience|experi[eê]ncia|\\p{L}*ervaring",
);
const ASKS = words(
  'bring|require\\p{L}*|qualifications?|about you|looking for|need|profile?|who you are|you have|experience|skills|must haves?',
);
const TO_THE_APPLICANT = words(
  'you|your|candidates?|applicants?|seek\\p{L}*|look(?:ing|s) for|requir\\p{L}+|must|minimum|at least',
);
const NO_EXPERIENCE = words('no (?:prior |previous )?experience (?:is )?(?:needed|required|necessary)');

/** Ages, terms of contracts and of courses, and lengths of service. */
const OTHER_SPAN_AFTER =
  /^[\s-](?:(?:ago|old|of age|or older)\b|(?:of )?(?:service|employment|history|operation|in business|running)\b(?!(?: \w+)? experience|,? (?:intel|dev|ana|admin|a\b|\w+ \w+s\b))|in a row|contract|fixed|term|plan|roadmap|programme|program\b|vesting|(?:\w+ )?(?:degree|college|university|bachelor))|^[^.]{0,30}\bwe\b/i;
const OTHER_SPAN_BEFORE =
  /\b(?:after|every|within|next|past|last|first|aged?|in|up to|maximum(?: of)?|duration:?)\s(?:the\s|~)?$/i;
/** How a company tells its age. */
const BOAST =
  /(?:^\W*with|\bfor|\bour)\s(?:(?:well )?over |more than |nearly |almost )?$|, with (?:over|more than) $/i;
/** Years that stand in for a degree, or for other years. */
const ALTERNATIVE =
  /(?:degree|diploma|bachelor|years)\b.*\bor,?\s(?:(?:an?|at|least|minimum|of|equivalent)\s){0,4}$|years\b.*\bor\b.*(?:degree|diploma|ged|master|ph\.?d)|\balternatively|\bin lieu\b|\bsubstitut|\bwithout a degree/i;
const LONGEST_USUAL = 15;

interface Years extends Mention {
  years: number;
  /** It is wished for, or is one of several ways to qualify. */
  isOptional: boolean;
}

function isExperience(mention: Mention, years: number): boolean {
  const { text, heading, label, isItem } = mention.sentence;
  const [lead, rest] = [before(mention), after(mention)];
  if (OTHER_SPAN_AFTER.test(rest) || OTHER_SPAN_BEFORE.test(lead) || isAboutEmployer(mention)) return false;
  if ((years > 1 ? /year$/i : /-year$/i).test(mention.quote) && !/^\W*(?:\w+\s){0,4}exp/i.test(rest))
    return false;
  const opensLine = !/\p{L}/u.test(lead);
  const couldBeAge =
    (BOAST.test(lead) && !/^\W*experience/i.test(lead)) ||
    (years > LONGEST_USUAL && !isItem && !has(heading, ASKS));
  if (couldBeAge && !has(lead, TO_THE_APPLICANT) && !/\byou\b/i.test(rest)) return false;
  return (
    has(text, ABOUT_EXPERIENCE) ||
    has(`${heading}\n${label}`, ASKS) ||
    /^Your?\b/.test(text) ||
    /^['’]?\s(?:in|as|of|\w+ing)\s/.test(rest) ||
    (opensLine && mention.quote.includes('+'))
  );
}

function yearsIn(sentences: Sentence[]): Years[] {
  return mentions(sentences, YEARS).flatMap(({ groups: [count], ...mention }) => {
    const decade = /half/i.test(mention.quote) ? 5 : 10;
    const years = count ? Number(count) || NUMBER_WORDS.indexOf(count.toLowerCase()) + 1 : decade;
    if (!isExperience(mention, years)) return [];
    return { ...mention, years, isOptional: isWish(mention) || ALTERNATIVE.test(before(mention)) };
  });
}

/** The years of experience that the text requires of an applicant. */
export function yearsAsked(sentences: Sentence[]): Years[] {
  return yearsIn(sentences).filter(({ isOptional }) => !isOptional);
}

function corrected(mention: Years, wanted: number, { language }: Subject, message: string): Finding {
  const { sentence, quote, years } = mention;
  const { years: factLine } = PHRASES[language];
  if (sentence.text === factLine(years))
    return flag('years', { sentence, index: 0, quote: sentence.text }, message, factLine(wanted));
  const isOneFigure = /^\d+[^\d)]+$/.test(quote) && years > 1 && wanted > 1;
  return flag(
    'years',
    mention,
    message,
    isOneFigure ? quote.replace(/\d+/, `${wanted}`) : counted(wanted, 'year'),
  );
}

export function checkYears(subject: Subject): Finding[] {
  const { sentences, facts } = subject;
  const named = yearsIn(sentences);
  const asked = named.filter(({ isOptional }) => !isOptional);
  const wanted = facts.minYears;
  if (!wanted) {
    const noted = yearsIn(asRequirements(facts.notes)).map(({ years }) => years);
    return asked
      .filter(({ years }) => years > 0 && !noted.includes(years))
      .map((mention) => flag('years', mention, 'The request asks for no minimum of experience.', REMOVE));
  }
  const message = `The request asks for at least ${counted(wanted, 'year')}.`;
  // Fewer years in one skill are fine beside the right total, and more are fine as a wish.
  const stated = asked.length > 0 ? asked : named;
  const most = Math.max(...stated.map(({ years }) => years));
  const agrees = named.some(({ years }) => years === wanted);
  const wrong = stated.filter(({ years, isOptional }) =>
    years > wanted ? !isOptional : years === most && most < wanted && !agrees,
  );
  return [
    ...wrong.map((mention) => corrected(mention, wanted, subject, message)),
    ...mentions(sentences, NO_EXPERIENCE).map((mention) => flag('years', mention, message, REMOVE)),
  ];
}
