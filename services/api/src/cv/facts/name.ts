import { fold } from '@hiring/shared/format';
import { partsOf, usualSize } from '../line';
import { headingKind } from './headings';
import { anyOf, JOB_WORDS, SCHOOL_WORDS } from './patterns';
import type { SectionLine } from './sections';

const TITLE_WORDS =
  '(?:c[iu]rr?[ií]cul[ua]?[mo](?: vit(?:ae?|æ|e))?|bio-?\\s?data|r[eé]sum[eé]|lebenslauf|hoja de vida|c\\.?v\\.?|europass)';
const DOCUMENT_TITLE = new RegExp(
  `^${TITLE_WORDS}(?:\\s*[:–—-]|\\s+(?:of|for|von|de)\\b|\\s|$)\\s*|(?:['’]s)?\\s+${TITLE_WORDS}$`,
  'iu',
);
const HONORIFIC = /^(?:(?:dr|dra|prof|mr|mrs|ms|miss|mx|herr|frau|mme|sr|sra|ing|dipl\.-\w+)\.? )+/i;
const CREDENTIALS =
  /(?: (?:Ph\.?D\.?|MBA|CPA|PMP|RN|BSN|CFA|F?ACCA|ACA|CIMA|FRM|[MB]\.?S[Cc]\.?|M\.B\.A\.?))+$/;
/** The same name again, in Chinese characters. */
const IN_CHARACTERS = /(?<=[a-z]) ?\p{sc=Han}+$/iu;
const PARTICLE =
  /^(?:de|del|della|der|den|di|da|das|do|dos|du|la|las|le|los|van|von|zu|ter|ten|bin|bint|al|el|y|e)$/i;
const LABELLED =
  /^[•\s]*(?:name and surname |(?:(?:full|candidate|english) name|name|nom(?: complet| et prenom)?|nombre(?: completo| y apellidos)?|nome(?: completo)?|vor- und nachname|姓名)\s*[:\t])/;
const GIVEN = /^(?:first name|given name|vorname|prenom)s?\s*[:\t]/;
const FAMILY = /^(?:last name|surname|family name|nachname|name|nom|apellidos?|sobrenome)\s*[:\t]/;
const NOT_A_NAME = anyOf(`
  street road avenue strasse rue calle rua ltd inc llc gmbh s\\.r\\.l pte pvt email e-mail phone mobile contact number name vitae dear status passport nationality english hindi address linkedin github page confidential
  the and of for with at united_(?:states|kingdom) new_york san_francisco los_angeles`);

interface Option {
  name: string;
  size: number;
  row: number;
  section: SectionLine['section'];
}

/** "JANE VAN DIJK" becomes "Jane van Dijk"; a name in mixed case stays as its owner wrote it. */
function inNameCase(name: string): string {
  const isPlain = name === name.toUpperCase() || name === name.toLowerCase();
  const recased = name.split(' ').map((word, at) => {
    if (!isPlain && !/^[\p{Lu}'’-]{3,}$/u.test(word)) return word;
    if (at > 0 && word.length > 1 && PARTICLE.test(word)) return word.toLowerCase();
    return word.toLowerCase().replace(/(?<=^|[-'’.]|^mc)\p{L}/gu, (letter) => letter.toUpperCase());
  });
  return recased.join(' ');
}

/** "Doe, Jane" is turned round, "TAM, Chun Wai" is kept in its order, and "Jane Doe, Analyst" loses its tail. */
function withoutComma(text: string): string {
  const [head = '', ...rest] = text.split(/ ?, ?/);
  const given = rest
    .filter((part) => /^\p{Lu}[\p{L} '’-]+$/u.test(part) && !CREDENTIALS.test(` ${part}`))
    .join(' ');
  if (head.includes(' ') || !given || JOB_WORDS.test(fold(given))) return head;
  return given.includes(' ') ? `${head} ${given}` : `${given} ${head}`;
}

function asName(text: string): string | undefined {
  const [first = ''] = text
    .replace(DOCUMENT_TITLE, '')
    .replace(/ @ .*/, '')
    .replace(/^(?:hello|hi),? i(?:['’]m| am) /i, '')
    .replace(/ ?[("“].*?[)"”]/g, '')
    .split(/ [–—-] |(?: (?:date of birth\w*|mobile|e-?mail|phone|tel))?: /i);
  const name = withoutComma(first.replace(HONORIFIC, '').replace(IN_CHARACTERS, ''))
    .replace(CREDENTIALS, '')
    .trim();
  const folded = fold(name);
  if (
    !/^\p{L}(?:[\p{L}\p{M}'’. -]|(?<= [ADS])\/(?=[LOP] )){1,59}$/iu.test(name) ||
    name.split(' ').length > 6
  )
    return undefined;
  return headingKind(name) || NOT_A_NAME.test(folded) || SCHOOL_WORDS.test(folded) ? undefined : name;
}

function labelledName(lines: SectionLine[]): string | undefined {
  const valueOf = (label: RegExp): string | undefined => {
    const line = lines.find(
      ({ folded, section }) => ['none', 'profile'].includes(section) && label.test(folded),
    );
    const value = line?.text.slice(label.exec(line.folded)?.[0].length).replace(/^[-:\s]+/, '') ?? '';
    // A form may give each part of the name a cell of its own.
    const [first = '', second = ''] = partsOf(value);
    return (first.includes(' ') ? undefined : asName(`${first} ${second}`)) ?? asName(first);
  };
  const [given, family] = [valueOf(GIVEN), valueOf(FAMILY)];
  return given && family ? `${given} ${family}` : valueOf(LABELLED);
}

function optionsIn(lines: SectionLine[]): Option[] {
  const options = lines.flatMap(({ text, size, sizes, section }, row) =>
    text.split('\t').flatMap((cell, at, cells) => {
      const isLabel = cell.endsWith(':') || cells[at + 1]?.startsWith(':');
      const name = isLabel ? undefined : asName(partsOf(cell)[0]?.replace(/ \S+@\S+$/, '') ?? '');
      return name ? { name, size: sizes?.[at] ?? size, row, section } : [];
    }),
  );
  // A large name is often set on two lines.
  const usual = usualSize(lines);
  const stacked = options.flatMap((option, at) => {
    const next = options.slice(at + 1, at + 5).find(({ size }) => size > usual * 1.4);
    const isPair =
      next && option.size > usual * 1.4 && next.row - option.row <= 3 && !JOB_WORDS.test(fold(next.name));
    const isAlike =
      isPair &&
      (Math.abs(next.size - option.size) < 0.5 ||
        (next.size > option.size * 0.7 && !`${option.name}${next.name}`.includes(' ')));
    return isAlike && `${option.name} ${next.name}`.split(' ').length <= 5
      ? { ...option, name: `${option.name} ${next.name}`, size: Math.max(option.size, next.size) + 0.1 }
      : [];
  });
  return [...stacked, ...options];
}

/** The name is the largest text that reads like one, helped by its place and by the email address. */
export function nameOf(lines: SectionLine[], email: string | null): string | null {
  const labelled = labelledName(lines);
  if (labelled?.includes(' ')) return inNameCase(labelled);
  const options = optionsIn(lines.slice(0, 300));
  const largest = Math.max(...options.map(({ size }) => size));
  const mailbox = fold(email?.split('@')[0] ?? '');
  const worth = ({ name, size, row, section }: Option): number => {
    const words = name.split(' ');
    const inMailbox = fold(name)
      .split(/[ -]/)
      .filter((word) => word.length > 2 && mailbox.includes(word)).length;
    const hasSmallWords = words.some((word) => /^\p{Ll}/u.test(word) && !PARTICLE.test(word));
    return (
      (size / largest) * 10 +
      Math.min(inMailbox, 2) * 2 +
      Math.max(0, 2 - row * 0.4) +
      (section === 'none' ? 1 : 0) -
      (['experience', 'education', 'skills'].includes(section) && inMailbox === 0 ? 2 : 0) -
      (words.length === 1 && /^[\p{Script=Latin}'-]+$/u.test(name) ? 3 : 0) -
      (hasSmallWords ? 2.5 : 0) -
      (JOB_WORDS.test(fold(name)) && inMailbox < 2 ? 6 : 0)
    );
  };
  const [best] = options
    .map((option) => ({ ...option, worth: worth(option) }))
    .sort((one, other) => other.worth - one.worth);
  const name = best?.name ?? labelled;
  return name ? inNameCase(name) : null;
}
