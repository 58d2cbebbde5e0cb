import { parsePhoneNumberFromString } from 'libphonenumber-js';
import { periodsIn } from './dates';
import type { SectionLine } from './sections';

const EMAIL = /[\w.%+'-]{1,64}@[a-z\d-]{1,63}(?:\.[a-z\d-]{1,63}){0,5}\.[a-z]{2,24}/i;
const NUMBER = /(?<![\w/.=#-])\(?\+?\(?\d[\d ().\u2010-\u2013/-]{5,22}\d(?![\w@])/g;
const PHONE_LABEL = /phone|tel|mobil|cel|handy|portable|movil|whatsapp|电话|手机/;
const OTHER_NUMBER =
  /fax|isbn|doi|iban|\bid\b|licen[cs]e|passport|orcid|cpf|cep|dni|nif|\bpin\b|registration/;

/** A referee's details are not the candidate's. */
const own = (lines: SectionLine[]): SectionLine[] => lines.filter(({ section }) => section !== 'references');

export function emailOf(lines: SectionLine[], links: string[]): string | null {
  const texts = own(lines).map(({ text }) =>
    text.replace(/ ?[([]at[)\]] ?| @ /gi, '@').replace(/ ?[([]dot[)\]] ?/gi, '.'),
  );
  const linked = links.filter((link) => link.startsWith('mailto:'));
  for (const [at, text] of texts.entries()) {
    if (!text.includes('@')) continue;
    // A narrow column breaks a long address over two lines.
    const [before, after] = [texts[at - 1] ?? '', texts[at + 1] ?? ''];
    const isCut =
      /^[a-z\d.-]+$/.test(after) &&
      /@\S*$/.test(text) &&
      (!EMAIL.test(text) || /^[a-z]?\.?[a-z]{1,3}$/.test(after));
    const address = EMAIL.exec((text.startsWith('@') ? before : '') + text + (isCut ? after : ''))?.[0];
    if (address) return address.replace(/^[.'-]+/, '').toLowerCase();
  }
  return EMAIL.exec(linked.join(' '))?.[0].toLowerCase() ?? null;
}

export function phoneOf(lines: SectionLine[]): string | null {
  const numbers = own(lines).flatMap(({ text, folded, section }) =>
    Array.from(text.matchAll(NUMBER), ({ 0: written, index }) => {
      const label = folded.slice(Math.max(0, index - 20), index);
      const digits = written.replace(/\D/g, '').length;
      const isDate =
        /^\d{1,4}[./-]\d\d?[./-]\d{2,4}$/.test(written) ||
        (digits < 17 && periodsIn(written).length > 0 && /(?:19|20)\d\d\b.*(?:19|20)\d\d/.test(written));
      if (digits < 7 || digits > 15 || isDate) return { written, worth: 0 };
      if (PHONE_LABEL.test(label) || parsePhoneNumberFromString(written.replace(/^\(?\+/, '+'))?.isPossible())
        return { written, worth: 2 };
      const isLikely =
        digits >= 9 && !OTHER_NUMBER.test(label) && !['experience', 'education'].includes(section);
      return { written, worth: isLikely ? 1 : 0 };
    }),
  );
  return (
    (numbers.find(({ worth }) => worth === 2) ?? numbers.find(({ worth }) => worth === 1))?.written ?? null
  );
}
