import { formatMoney, formatMoneyRange } from '../format';
import { bullet, heading, paragraph, writeBlocks, type Block } from '../rich-text';
import type { Employer, JobFacts, Language } from './facts';
import { PHRASES } from './phrases';

/** The only part of a posting that a model writes. */
export interface Prose {
  summary?: string;
  responsibilities?: string[];
  qualities?: string[];
}

/** `€58,000–70,000 a year`, or nothing when the request has no pay. */
export function payInWords(facts: JobFacts, employer: Employer, language: Language): string | undefined {
  const { from, upTo, period } = PHRASES[language];
  const { salaryMin: min, salaryMax: max } = facts;
  const currency = facts.currency ?? employer.currency;
  const locale = employer.locale.startsWith(language) ? employer.locale : language;
  const per = period[facts.payPeriod ?? 'year'];
  if (min && max) return `${formatMoneyRange(min, max, currency, locale)} ${per}`;
  const only = min || max;
  return only ? `${min ? from : upTo} ${formatMoney(only, currency, locale)} ${per}` : undefined;
}

export function labelled(label: string, value: string): Block {
  return { kind: 'item', depth: 0, spans: [{ text: `${label}:`, bold: true }, { text: ` ${value}` }] };
}

/** The lines of typed text, without the bullets or numbers that people put in front. */
export function linesOf(text: string | null | undefined): string[] {
  return (text ?? '')
    .split(/[\r\n]+/)
    .flatMap((line) => line.replace(/^\s*(?:[-*•–]|\d{1,2}[.)])\s+/, '').trim() || []);
}

function requirements({ requiredSkills, minYears, educationLevel }: JobFacts, language: Language): Block[] {
  const { labels, years, education } = PHRASES[language];
  return [
    ...(requiredSkills?.length ? [labelled(labels.skills, requiredSkills.join(', '))] : []),
    ...(minYears ? [bullet(years(minYears))] : []),
    ...(educationLevel && educationLevel !== 'none' ? [bullet(education[educationLevel])] : []),
  ];
}

function terms(facts: JobFacts, employer: Employer, language: Language): Block[] {
  const { labels, workplace, employment } = PHRASES[language];
  const rows = [
    [labels.pay, facts.publishPay !== false && payInWords(facts, employer, language)],
    [labels.location, facts.location],
    [labels.workplace, facts.workplace && workplace[facts.workplace]],
    [labels.employment, facts.employmentType && employment[facts.employmentType]],
  ] as const;
  return rows.flatMap(([label, value]) => (value ? [labelled(label, value)] : []));
}

/** A whole posting: the prose, set among facts that are copied from the request and from Settings. */
export function composePosting(
  facts: JobFacts,
  employer: Employer,
  prose: Prose,
  language: Language,
): string {
  const { headings } = PHRASES[language];
  const bullets = (items: string[] = []): Block[] => [...new Set(items.flatMap(linesOf))].map(bullet);
  const benefits = linesOf(employer.benefits);
  const sections: [string, Block[]][] = [
    [headings.role, linesOf(prose.summary).map(paragraph)],
    [headings.duties, bullets(prose.responsibilities)],
    [headings.profile, [...requirements(facts, language), ...bullets(prose.qualities)]],
    [headings.terms, terms(facts, employer, language)],
    [headings.benefits, benefits.map(benefits.length > 1 ? bullet : paragraph)],
    [headings.about, linesOf(employer.about).map(paragraph)],
    [headings.equal, linesOf(employer.equalOpportunity).map(paragraph)],
  ];
  return writeBlocks(sections.flatMap(([name, blocks]) => (blocks.length ? [heading(name), ...blocks] : [])));
}
