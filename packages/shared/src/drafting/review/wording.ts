import type { Finding } from './finding';
import { casedLike, flag, REMOVE } from './flag';
import { before, isDenied, mentions, words } from './mentions';
import type { Sentence } from './sentences';

export const WORDING_LANGUAGES = 'Wording is checked in English only.';

const HYPE = 'may put applicants off';
const GENDERED = 'suggests one gender';
const AGE = 'suggests an age';
const EXCLUDES = 'shuts out people who could do the job';

/** The words, why they matter, and what to write instead. */
const TERMS: [source: string, reason: string, instead?: string | typeof REMOVE][] = [
  ['(?:rock(?: )?star|ninja|superstar)(?= (?!who|to|with|and|in|for|on|at|that)\\p{L})', HYPE, 'skilled'],
  ['rock(?: )?star|ninja|guru|superstar|wizard', HYPE, 'specialist'],
  ['aggressive(?! behavio)', HYPE, 'ambitious'],
  ['work hard,? play hard|killer instinct|alpha male', HYPE, REMOVE],
  ['sales(?:man|woman)', GENDERED, 'salesperson'],
  ['salesmen', GENDERED, 'salespeople'],
  ['chair(?:man|woman)', GENDERED, 'chair'],
  ['foreman', GENDERED, 'supervisor'],
  ['(?:handy|repair)man', GENDERED, 'technician'],
  ['craftsman', GENDERED, 'craftsperson'],
  ['spokes(?:man|woman)', GENDERED, 'spokesperson'],
  ['business(?:man|woman)', GENDERED, 'businessperson'],
  ['waitress', GENDERED, 'server'],
  ['stewardess', GENDERED, 'flight attendant'],
  ['man(?: )?power', GENDERED, 'staffing'],
  ['man hours', GENDERED, 'working hours'],
  ['guys', GENDERED, 'people'],
  ['right man|right woman', GENDERED, 'right person'],
  ['(?<!(?:/|or\\s))s?he(?= (?:will|must|should|can))', GENDERED, 'they'],
  ['(?<!(?:/|or\\s))(?:he(?= (?:is|has))|his(?! or|/))', GENDERED],
  ['(?:fe)?male (?:candidates?|applicants?) only|(?:wo)?men only', GENDERED, REMOVE],
  [
    'young(?:,| and) (?:dynamic|energetic)|young(?!,? (?:[\\p{L}-]+ )?(?:people|child\\p{L}*|adults?|learners|patients|students|families|company|startup))|youthful(?! look| appearance)',
    AGE,
    'motivated',
  ],
  ['digital natives?', AGE, 'confident user of technology'],
  ['(?:recent|fresh) graduates?', AGE, 'early-career applicant'],
  [
    '(?:under|over|below) (?:the age of \\d\\d|[2-6]\\d years (?:old|of age))|aged? (?:between )?[2-6]\\d(?:\\s?(?:[–-]|to|and)\\s?\\d\\d)?|no older than \\d\\d|overqualified',
    AGE,
    REMOVE,
  ],
  [
    'native(?= (?:\\p{L}+ )?speakers?| (?:english|german|french|spanish|dutch|portuguese))',
    EXCLUDES,
    'fluent',
  ],
  ['mother tongue', EXCLUDES, 'working language'],
  ['cultur(?:e|al) fit', EXCLUDES, 'match for our values'],
  [
    'able bodied|clean shaven|unmarried|no (?:children|kids|career gaps|employment gaps)|physically fit',
    EXCLUDES,
    REMOVE,
  ],
];
const PATTERNS = TERMS.map(([source, reason, instead]) => [words(source), reason, instead] as const);

const PAY_HISTORY = words(
  '(?:salary|pay|compensation|wage) history|(?:current|previous|last|past|prior|most recent) (?:base )?(?:salary|pay|compensation|earnings|wage|ctc)(?! (?:range|band|structure|review))|(?:what|how much) you (?:currently )?(?:earn|make|are paid)(?: now| today)|(?:what|how much) you currently (?:earn|make)|(?:recent|last|latest) pay(?: )?slips?',
);

export function checkWording(sentences: Sentence[]): Finding[] {
  const terms = PATTERNS.flatMap(([pattern, reason, instead]) =>
    mentions(sentences, pattern).map((mention) => {
      const message = `“${mention.quote}” ${reason}.`;
      if (typeof instead !== 'string') return flag('wording', mention, message, instead);
      const finding = flag('wording', mention, message, casedLike(mention.quote, instead));
      const article = /\b(an?) $/i.exec(before(mention))?.[1];
      if (!article || !finding.fix || !('range' in finding.fix)) return finding;
      // "An aggressive" and "a young" need their article to follow the new word.
      const { range, text } = finding.fix;
      const fitted = casedLike(article, /^[aeiou]/.test(instead) ? 'an' : 'a');
      if (fitted === article) return finding;
      const widened = { ...range, start: range.start - article.length - 1 };
      return { ...finding, fix: { ...finding.fix, range: widened, text: `${fitted} ${text}` } };
    }),
  );
  const questions = mentions(sentences, PAY_HISTORY)
    .filter((mention) => !isDenied(mention) && !/\b(?:never|not) ask/i.test(before(mention)))
    .map((mention) =>
      flag('pay_history', mention, 'Asking about past pay is unlawful in many places.', REMOVE),
    );
  return [...questions, ...terms];
}
