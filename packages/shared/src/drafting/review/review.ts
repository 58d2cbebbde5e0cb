import { readBlocks } from '../../rich-text';
import type { Employer, JobFacts } from '../facts';
import { languageOf } from '../phrases';
import { checkBenefits } from './benefits';
import { checkCompleteness } from './completeness';
import { isAboutFacts, type Finding } from './finding';
import { checkPay } from './pay';
import { checkPlace } from './place';
import { checkEducation, checkYears } from './requirements';
import { sentencesOf } from './sentences';
import { checkWording } from './wording';

export { WORDING_LANGUAGES } from './wording';

const MAX_FINDINGS = 50;

function overlap({ at: a }: Finding, { at: b }: Finding): boolean {
  return Boolean(a && b && a.block === b.block && a.start < b.end && b.start < a.end);
}

/** Checks any description, drafted or typed, against its request. Disagreements with the request come first. */
export function reviewDescription(html: string, facts: JobFacts, employer: Employer): Finding[] {
  const sentences = sentencesOf(readBlocks(html));
  if (sentences.length === 0) return [];
  const subject = {
    sentences,
    facts,
    employer,
    language: languageOf(sentences.map(({ heading }) => heading)),
  };
  // The company's own words are about the company: its years, offices and budgets are not the job's.
  const ownWords = [employer.about, employer.benefits, employer.equalOpportunity]
    .join('\n')
    .replace(/\s+/g, ' ');
  const aboutJob = { ...subject, sentences: sentences.filter(({ text }) => !ownWords.includes(text.trim())) };
  const findings = [
    ...[checkPay, checkYears, checkEducation, checkPlace, checkBenefits].flatMap((check) => check(aboutJob)),
    ...checkWording(sentences),
    ...checkCompleteness(subject),
  ]
    .sort((a, b) => Number(isAboutFacts(b)) - Number(isAboutFacts(a)))
    .slice(0, MAX_FINDINGS);
  return findings.filter(
    (finding, index) => !findings.slice(0, index).some((earlier) => overlap(earlier, finding)),
  );
}
