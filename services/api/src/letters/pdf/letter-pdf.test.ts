import { fillLetter, firstLetterhead, sampleFacts } from '@hiring/shared/letters';
import fc from 'fast-check';
import { getDocument } from 'pdfjs-dist/legacy/build/pdf.mjs';
import { expect, test } from 'vitest';
import { STANDARD_LETTERS } from '../standard-letters';
import { unprintable } from './fonts';
import { printLetter } from './letter-pdf';
import { typeset } from './typeset';

const head = { ...firstLetterhead('en-GB', 'Ada Admin'), companyName: 'Example Works', logo: null };

async function print(template, facts = {}, withOptional = false) {
  const sample = sampleFacts(
    template.fields,
    { currency: 'EUR', timeZone: 'UTC' },
    { employmentType: template.employmentType, withOptional },
  );
  const letter = fillLetter(template, head, { ...sample, ...facts });
  const printed = await printLetter(letter);
  const file = await getDocument({ data: new Uint8Array(printed.pdf) }).promise;
  const texts = [];
  for (let page = 1; page <= file.numPages; page++) {
    const { items } = await (await file.getPage(page)).getTextContent();
    texts.push(items.map(({ str, hasEOL }) => str + (hasEOL ? '\n' : '')).join(''));
  }
  return { ...printed, letter, texts };
}

const drawn = (text, width = 400) =>
  typeset([{ text }], 10, width).lines.map(({ pieces }) => pieces.map((piece) => piece.text).join(''));

test.each(STANDARD_LETTERS)(
  '$name is whole on two pages, with or without its optional fields',
  async (template) => {
    for (const withOptional of [false, true]) {
      const { letter, texts, unprintable, signatureBox } = await print(
        template,
        { managerName: null, location: '' },
        withOptional,
      );
      expect([...letter.missing, ...unprintable]).toEqual([]);
      expect(texts).toEqual([
        expect.stringContaining('Dear Alex Example,'),
        expect.stringContaining('Page 2 of 2'),
      ]);
      expect(signatureBox.page).toBe(1);
    }
  },
);

test.each([
  'Łukasz Dvořák',
  'Nguyễn Thị Ánh',
  'Γιώργος',
  'Ірина Шевченко',
  '王芳',
  '山田 さくら',
  'שרה כהן',
  '김민준',
  'สมชาย ใจดี',
  'გიორგი',
  'Արամ',
  'ኃይሌ',
])('the name %s can be read back from the PDF', async (candidateName) => {
  const { texts, unprintable } = await print(STANDARD_LETTERS[0], {
    candidateName: candidateName.normalize('NFD'),
  });
  expect(unprintable).toEqual([]);
  expect(texts[0]).toContain(candidateName);
});

test('Arabic letters join, and Devanagari puts its short i before the consonant', () => {
  const shaped = (text) => {
    const [{ face }] = typeset([{ text }], 10, 400).lines[0].pieces;
    return { font: face.font, glyphs: face.shape(text).glyphs };
  };
  const arabic = shaped('حسن');
  expect(arabic.glyphs.map(({ id }) => id)).not.toContain(arabic.font.glyphForCodePoint(0x633).id);
  expect(shaped('कि').glyphs.map(({ codePoints }) => codePoints[0])).toEqual([0x93f, 0x915]);
});

test('each major script of South and Southeast Asia has a font, in bold too', () => {
  const languages = 'hi bn gu pa kn ml or si ta te ur km lo my th'.split(' ');
  const text = languages.map((tag) => new Intl.DisplayNames(tag, { type: 'language' }).of(tag)).join(' ');
  for (const bold of [false, true]) expect(typeset([{ text, bold }], 10, 400).unprintable).toEqual([]);
});

test('Thai, which has no spaces, breaks between its words', () => {
  expect(drawn('บริษัทยินดีต้อนรับพนักงาน', 70)).toEqual(['บริษัทยินดี', 'ต้อนรับพนักงาน']);
});

test('right-to-left words are drawn from the right, and leave the text around them in place', () => {
  expect(drawn('Dear \u2068ليلى حسن\u2069, 2027')).toEqual(['Dear حسن ليلى, 2027']);
  expect(drawn('אב (גד) 12')).toEqual(['12 (גד) אב']);
});

test('a character that no font has is named, once', async () => {
  expect(unprintable('Zoë\u200b 王\tक्षि\r\nليلى')).toEqual([]);
  expect((await print(STANDARD_LETTERS[0], { candidateName: 'Mei 🦄 ᚠ' })).unprintable.sort()).toEqual([
    'ᚠ',
    '🦄',
  ]);
});

test('no line is wider than its column, and no character is lost', () => {
  const part = fc.constantFrom('word ', 'W'.repeat(70), '王芳。', '\n', 'a-b', 'Dvořák, ', '\u00a0');
  fc.assert(
    fc.property(fc.array(part, { maxLength: 40 }), fc.integer({ min: 60, max: 480 }), (parts, width) => {
      const text = parts.join('');
      for (const line of typeset([{ text }], 10, width).lines) expect(line.width).toBeLessThanOrEqual(width);
      expect(drawn(text, width).join('').replace(/\s/g, '')).toBe(text.replace(/\s/g, ''));
    }),
  );
});

test('wherever pages break, no heading ends a page and the signatures are never alone', async () => {
  for (let sections = 4; sections < 28; sections++) {
    const bodyHtml = `<div data-terms></div>${`<h2>Heading</h2><p>${'Some words of the clause. '.repeat(5 + sections)}End.</p>`.repeat(sections)}`;
    const { texts, signatureBox } = await print({ ...STANDARD_LETTERS[0], bodyHtml });
    expect(texts.join('').match(/End\./g)).toHaveLength(sections);
    for (const text of texts) expect(text).not.toMatch(/Heading\s*Offer of employment/);
    expect(texts[signatureBox.page]).toMatch(/End\.[^]*I accept this offer/);
    expect(signatureBox.y + signatureBox.height).toBeLessThan(842 - 64);
  }
});

test('a table of terms that comes last stays with the signatures', async () => {
  for (let paragraphs = 2; paragraphs < 26; paragraphs += 2) {
    const bodyHtml = '<p>A short paragraph.</p>'.repeat(paragraphs);
    const { texts, signatureBox } = await print({ ...STANDARD_LETTERS[0], bodyHtml });
    expect(texts[signatureBox.page]).toContain('Start date');
  }
});
