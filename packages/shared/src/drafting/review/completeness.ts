import { listed } from '../../format';
import { matchSkills } from '../../skills';
import { PHRASES } from '../phrases';
import type { Finding } from './finding';
import { flag, REMOVE, type Subject } from './flag';
import { mentions } from './mentions';

const MAX_WORDS = 700;
const MAX_SENTENCE_WORDS = 50;
const PLACEHOLDER =
  /\[(?!Your Name|sic)[^[\]]{2,60}\]|\{\{?[^{}]{2,60}\}\}?|<[A-Za-z][A-Za-z _]{2,40}>|\b(?:TBD|TBC|TODO|X{2,}(?:[,.]X+)?)\b|\b[Ll]orem ipsum\b|(?<!_)_{3,20}(?!_)/g;

const wordCount = (text: string): number => text.match(/\S+/g)?.length ?? 0;

function checkPlaceholders({ sentences, facts, employer }: Subject): Finding[] {
  const values: [RegExp, string | null | undefined][] = [
    [/company|employer/i, employer.name],
    [/title|role|position/i, facts.title],
    [/location|city/i, facts.location],
    [/department|team/i, facts.department],
  ];
  return mentions(sentences, PLACEHOLDER).map((mention) => {
    const value = values.find(([name]) => name.test(mention.quote))?.[1];
    return flag(
      'placeholder',
      mention,
      `“${mention.quote}” looks like a leftover placeholder.`,
      value || REMOVE,
    );
  });
}

function checkSkills({ facts, language }: Subject, text: string): Finding[] {
  const wanted = facts.requiredSkills ?? [];
  const named = matchSkills(wanted, text);
  const missing = wanted.filter((skill) => !named.includes(skill));
  if (missing.length === 0) return [];
  const { headings, labels } = PHRASES[language];
  return [
    {
      kind: 'missing_skills',
      message: `Applicants are scored on ${listed(missing)}, which the text does not mention.`,
      fix: { label: 'Add to the text', under: headings.profile, line: [labels.skills, missing.join(', ')] },
    },
  ];
}

function checkLength({ sentences }: Subject, text: string): Finding[] {
  const total = wordCount(text);
  const long = sentences
    .filter((sentence) => wordCount(sentence.text) > MAX_SENTENCE_WORDS)
    .map((sentence) =>
      flag(
        'length',
        { sentence, index: 0, quote: sentence.text.slice(0, 40) },
        `This sentence has ${wordCount(sentence.text)} words. Split it.`,
      ),
    );
  const message = `At ${total.toLocaleString('en')} words this is long to read on a phone. Aim for under ${MAX_WORDS}.`;
  return total > MAX_WORDS ? [{ kind: 'length', message }, ...long] : long;
}

export function checkCompleteness(subject: Subject): Finding[] {
  const text = subject.sentences.map((sentence) => sentence.text).join('\n');
  return [...checkPlaceholders(subject), ...checkSkills(subject, text), ...checkLength(subject, text)];
}
