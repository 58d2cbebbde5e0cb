import { EDUCATION_LABELS, EDUCATION_LEVELS, type EducationLevel } from '../../terms';
import { PHRASES } from '../phrases';
import type { Finding } from './finding';
import { casedLike, flag, REMOVE, type Subject } from './flag';
import { after, before, isDenied, mentions, words, type Mention } from './mentions';
import type { Sentence } from './sentences';
import { asRequirements, isAboutEmployer, isWish } from './wishes';

/** "BS" and "MA" are degrees only beside words such as these, and "Boston, MA" is none. */
const initials = (letter: string): string =>
  `${letter}\\.?(?:sc|eng)|(?<!,\\s(?=ma\\b))${letter}\\.?[as]\\.?(?= in | required| degree| or (?:[bm]\\.?[as]|higher|ph|equiv)|\\s?/\\s?(?:[bm]\\.?[as]|ph)|\\s?\\+\\s?\\d|(?: \\p{L}+){0,3} (?:engineering|science))`;

/** Associate degrees count as secondary, and professional doctorates as doctorates, as they do in CVs. */
const DEGREES: [EducationLevel, RegExp][] = [
  [
    'secondary',
    words(
      "(?<!(?:at|for|in|our|and|middle) (?:a |an |the )?)(?:high|secondary)(?: )?school(?: diploma| education| certificate| degree)?|h\\.?s\\.? diploma|ged|a-levels|gcses?|(?:associate(?:'?s)?|(?:two|2) year)(?: \\p{L}+)? degree|associate(?:'?s)?(?=\\s?(?:or|/)\\s?(?:a )?bachelor)|schulabschluss|abitur|(?:diplôme d')?études secondaires|educación secundaria|ensino secundário|middelbareschooldiploma",
    ),
  ],
  [
    'master',
    words(
      `master'?s'?(?: degree)?|master (?:degree|of (?:science|arts|business|engineering|social|public))|mba|msw|${initials('m')}|(?:(?:post(?: )?)?graduate|advanced)(?: level)? degree|(?<!under)graduate level(?=[^.]{0,50}degree)|master(?:abschluss|diploma)|diplôme de master|(?:título de )?máster|mestrado`,
    ),
  ],
  [
    'doctorate',
    words(
      'ph\\.?\\s?d|doctorate(?: degree)?|(?:doctoral|j\\.?d\\.?|m\\.?d\\.?) degree|juris doctor(?:ate)?(?: \\(j\\.?d\\.?\\))?(?: degree)?|j\\.?d\\.?(?= from)|doctor of \\p{L}+|pharm\\.?d|doktortitel|doctoraa?t|doctorado|doutoramento',
    ),
  ],
  [
    'bachelor',
    words(
      `bachelor(?:'?s'?)?(?: degree)?|baccalaureate|b\\.?(?:tech|sn|ba|fa|s[cem]e)|${initials('b')}|(?:university|college|undergraduate) degree|university education|(?<!(?:law|medical|high|some|significant|certain|large|great|utmost|\\d) )degree(?! of| to which)(?: level| educated)?|bachelor(?:abschluss|diploma)|diplôme de licence|grado universitario|licenciatura`,
    ),
  ],
];
const NOT_THE_APPLICANTS =
  /^\.?\s(?:\w+\s)?(?:students?|interns?|candidates?|programmes?|programs?|teachers?|pupils?|researchers|scientists|thes[ie]s|will|campus)\b/i;
const STILL_STUDYING = /\b(?:pursuing|working towards?|enrolled|studying|tuition)\b[^.;]*$/i;
const OR_CERTIFICATE = /(?:certifi|licen[cs]|experience)\w*,? or (?:an? )?$/i;
const OR_EXPERIENCE =
  /\bor\s(?:\S+\s){0,6}?experience|\bor (?:the )?equivalent (?:comb|work|prac|prof)|\bin lieu\b/i;

interface Degree extends Mention {
  level: EducationLevel;
  isWish: boolean;
}

const rank = (level: EducationLevel): number => EDUCATION_LEVELS.indexOf(level);
const end = ({ index, quote }: Mention): number => index + quote.length;

function degreesIn(sentence: Sentence): Degree[] {
  const found: Degree[] = [];
  for (const [level, pattern] of DEGREES) {
    for (const mention of mentions([sentence], pattern)) {
      // The bare word belongs to any level named before it, as in "a master's or similar degree".
      const isRepeat = /^degree/i.test(mention.quote) && found.some(({ index }) => index < end(mention));
      if (isRepeat || NOT_THE_APPLICANTS.test(after(mention)) || isAboutEmployer(mention)) continue;
      if (STILL_STUDYING.test(before(mention))) continue;
      found.push({ ...mention, level: isDenied(mention) ? 'none' : level, isWish: isWish(mention) });
    }
  }
  return found.sort((one, other) => rank(one.level) - rank(other.level));
}

/** The degree that each sentence requires: of "a bachelor's or master's", the lower. */
export function degreesAsked(sentences: Sentence[]): Degree[] {
  return sentences.flatMap((sentence) => degreesIn(sentence).find((degree) => !degree.isWish) ?? []);
}

export function checkEducation({ sentences, facts, language }: Subject): Finding[] {
  const wanted = facts.educationLevel ?? 'none';
  const asked = degreesAsked(sentences);
  if (wanted === 'none') {
    const noted = degreesAsked(asRequirements(facts.notes)).map(({ level }) => level);
    return asked
      .filter(
        (degree) =>
          ![...noted, 'none'].includes(degree.level) &&
          !OR_EXPERIENCE.test(after(degree)) &&
          !OR_CERTIFICATE.test(before(degree)),
      )
      .map((degree) => flag('education', degree, 'The request asks for no degree or diploma.', REMOVE));
  }
  const named = sentences.flatMap(degreesIn);
  const agreeing = named.filter(({ level }) => level === wanted);
  const isWrong = ({ level, sentence }: Degree): boolean => {
    if (level === wanted || (level === 'none' && wanted === 'secondary')) return false;
    // Beside the right degree, another is a second way to qualify: with other years, or as the step below it.
    const isSecondWay =
      /\byears?\b|^\W*or\b/i.test(sentence.text) || (level === 'secondary' && rank(wanted) > 1);
    return !(isSecondWay && agreeing.some((degree) => !degree.isWish));
  };
  // With nothing required, even the wish falls short.
  const tooLow = named.every(({ level }) => rank(level) < rank(wanted)) ? named.slice(0, 1) : [];
  const name = PHRASES[language].education[wanted].replace(/^(?:A|Un|Een) /, '');
  const message = `The request asks for: ${EDUCATION_LABELS[wanted].toLowerCase()}.`;
  return (asked.length > 0 ? asked : tooLow)
    .filter(isWrong)
    .map((degree) =>
      flag('education', degree, message, degree.level === 'none' ? REMOVE : casedLike(degree.quote, name)),
    );
}
