import { readBlocks } from '../../rich-text';
import type { Employer, JobFacts } from '../facts';
import { languageOf } from '../phrases';
import { checkEmployment, checkWorkplace } from './arrangement';
import { checkBenefits } from './benefits';
import { checkCompleteness } from './completeness';
import { checkEducation } from './education';
import { isAboutFacts, type Finding } from './finding';
import { checkLocation } from './location';
import { checkPay } from './pay';
import { sentencesOf } from './sentences';
import { checkWording } from './wording';
import { checkYears } from './years';

export { WORDING_LANGUAGES } from './wording';

const MAX_FINDINGS = 50;
const FACT_CHECKS = [
  checkPay,
  checkYears,
  checkEducation,
  checkWorkplace,
  checkLocation,
  checkEmployment,
  checkBenefits,
];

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
    ...FACT_CHECKS.flatMap((check) => check(aboutJob)),
    ...checkWording(sentences),
    ...checkCompleteness(subject),
  ]
    .sort((a, b) => Number(isAboutFacts(b)) - Number(isAboutFacts(a)))
    .slice(0, MAX_FINDINGS);
  return findings.filter(
    (finding, index) => !findings.slice(0, index).some((earlier) => overlap(earlier, finding)),
  );
}
