import { dayIn, formatIn, formatMoney, zoneName } from '../format';
import { readBlocks } from '../rich-text';
import { EMPLOYMENT_LABELS, PAY_PERIOD_LABELS, WORKPLACE_LABELS } from '../terms';
import { fieldLabels, type StandardKey } from './fields';
import type { Letter, LetterFacts, TermRow } from './letter';
import type { Letterhead } from './letterhead';
import { expand, usesField } from './markup';
import type { TemplateContent } from './template';
import { letterDay, valueOf, wordValue } from './values';

type Words = Record<StandardKey, string | null | undefined>;

/** Sets right-to-left text apart, so that it cannot reorder the numbers and commas around it. */
export function isolated(text: string): string {
  return /[\u0590-\u08ff\ufb1d-\ufdff\ufe70-\ufefc]/.test(text) ? `\u2068${text}\u2069` : text;
}

function letterInstant(instant: string, zone: string, locale: string): string {
  const place = zoneName(zone);
  const clock = formatIn(instant, zone, /^en(?:-US|-CA)?$/i.test(locale) ? 'h:mm a' : 'HH:mm');
  return `${letterDay(dayIn(instant, zone), locale)}, ${clock} (${place === 'UTC' ? place : `${place} time`})`;
}

function standardWords(facts: LetterFacts, head: Letterhead): Words {
  const amount = formatMoney(facts.salary, facts.currency, head.locale);
  return {
    'candidate.name': facts.candidateName,
    'candidate.email': facts.candidateEmail,
    'job.title': facts.jobTitle,
    'job.department': facts.department,
    'job.location': facts.location,
    'job.workplace': facts.workplace && WORKPLACE_LABELS[facts.workplace].toLowerCase(),
    'job.type': EMPLOYMENT_LABELS[facts.employmentType].toLowerCase(),
    'job.manager': facts.managerName,
    'pay.amount': amount,
    'pay.rate': `${amount} ${PAY_PERIOD_LABELS[facts.payPeriod]}`,
    'date.start': letterDay(facts.startDate, head.locale),
    'date.expiry': letterInstant(facts.expiresAt, facts.timeZone, head.locale),
    'date.letter': letterDay(facts.date, head.locale),
    'company.name': head.companyName,
    'company.address': head.address.replaceAll('\n', ', '),
    'company.signatory': head.signatoryName,
  };
}

function standardTerms(words: Words, { employmentType, location }: LetterFacts): TermRow[] {
  const isContract = employmentType === 'contract';
  const workplace = words['job.workplace'];
  const saysIt = !workplace || location?.toLowerCase().includes(workplace);
  const rows: [string, string | null | undefined][] = [
    ['Position', words['job.title']],
    ['Department', words['job.department']],
    ['Employment type', EMPLOYMENT_LABELS[employmentType]],
    [isContract ? 'Fee' : 'Salary', words['pay.rate']],
    ['Start date', words['date.start']],
    ['Place of work', location && (saysIt ? location : `${isolated(location)}, ${workplace}`)],
    [isContract ? 'Main contact' : 'Reports to', words['job.manager']],
  ];
  return rows.filter((row): row is TermRow => Boolean(row[1]));
}

/** Fills a template with an offer's facts. A value that is lacking is named in `missing`, and in words in the text. */
export function fillLetter(
  template: Pick<TemplateContent, 'title' | 'bodyHtml' | 'fields'>,
  letterhead: Letterhead,
  facts: LetterFacts,
): Letter {
  const { locale } = letterhead;
  const standard = standardWords(facts, letterhead);
  const own = template.fields.map((field) => {
    const value = valueOf(facts.fieldValues, field.key);
    const text = value === undefined ? undefined : wordValue(field.type, value, facts.currency, locale);
    return { ...field, value, text };
  });
  const words = new Map([...Object.entries(standard), ...own.map(({ key, text }) => [key, text] as const)]);
  const labels = fieldLabels(template.fields);
  const missing = new Set(own.filter(({ required, text }) => required && !text).map(({ label }) => label));
  // "No" and zero grant nothing, so they switch no clause on.
  const isSet = (key: string): boolean =>
    Boolean(own.find((field) => field.key === key)?.value ?? words.get(key));

  const html = facts.bodyHtml ?? template.bodyHtml;
  const quoted = new Set<string>();
  const [opening = '', ...closing] = expand(html, {
    valueOf(key) {
      quoted.add(key);
      const text = words.get(key);
      if (text) return isolated(text);
      const label = labels.get(key) ?? 'A removed field';
      missing.add(label);
      return `(${label} is not set)`;
    },
    holds(rule) {
      const [test, subject = ''] = rule.split(':');
      return test === 'type' ? subject === facts.employmentType : isSet(subject) === (test === 'set');
    },
  });

  const rowsOf = (fields: typeof own): TermRow[] =>
    fields.flatMap(({ label, text }): TermRow[] => (text ? [[label, text]] : []));
  const { countersignature } = facts;
  const signer = countersignature?.name ?? letterhead.signatoryName;
  return {
    letterhead,
    title: template.title,
    date: letterDay(facts.date, locale),
    candidateName: facts.candidateName,
    opening: readBlocks(opening),
    terms: [...standardTerms(standard, facts), ...rowsOf(own.filter(({ inTerms }) => inTerms))],
    closing: readBlocks(closing.join('')),
    extras: rowsOf(own),
    inText: rowsOf(
      own.filter(({ key, type }) => (type === 'yes_no' ? usesField(html, key) : quoted.has(key))),
    ),
    signatory: {
      name: signer,
      title: signer === letterhead.signatoryName ? letterhead.signatoryTitle : '',
      signed: countersignature
        ? `Signed ${letterInstant(countersignature.at, facts.timeZone, locale)}`
        : null,
    },
    missing: [...missing],
  };
}
