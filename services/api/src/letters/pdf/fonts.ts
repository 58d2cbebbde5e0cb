import { createRequire } from 'node:module';
import { codePointsOf, openFace, type Face, type Writing } from './face';

export interface Weight {
  bold?: boolean;
  italic?: boolean;
}

interface Family extends Writing {
  /** As Google Fonts names it. */
  name: string;
  /** Saves opening a font for a character of another script. */
  script?: RegExp;
  boldStyle?: string;
}

const noto = (script: string, writing: Writing = {}): Family => ({
  name: `Noto Sans ${script}`,
  script: new RegExp(`\\p{scx=${script}}`, 'u'),
  ...writing,
});

const INTER: Family = { name: 'Inter' };
const SOUTH_ASIAN = 'Devanagari Bengali Gujarati Gurmukhi Kannada Malayalam Oriya Sinhala Tamil Telugu';
const SOUTHEAST_ASIAN = 'Khmer Lao Myanmar Thai';

/** A character is set in the first family that has it. */
const FAMILIES: Family[] = [
  INTER,
  ...['Arabic', 'Hebrew'].map((script) => noto(script, { rtl: true, complex: true })),
  ...`${SOUTH_ASIAN} ${SOUTHEAST_ASIAN}`.split(' ').map((script) => noto(script, { complex: true })),
  ...['Armenian', 'Ethiopic', 'Georgian'].map((script) => noto(script)),
  // It has every Hangul syllable, at a ninth of the size of Noto Sans KR's package.
  { name: 'Nanum Gothic', script: /\p{sc=Hangul}/u, boldStyle: '700Bold' },
  { name: 'Noto Sans SC' },
];

/** Direction marks, joiners and line ends steer the layout, and need no glyph. */
export const UNSEEN = /[\p{Default_Ignorable_Code_Point}\n]/gu;

const { resolve } = createRequire(import.meta.url);
const faces = new Map<string, Face>();

function fileOf({ name }: Family, style: string): string {
  const folder = name.toLowerCase().replaceAll(' ', '-');
  return resolve(`@expo-google-fonts/${folder}/${style}/${name.replaceAll(' ', '')}_${style}.ttf`);
}

function faceOf(family: Family, { bold, italic }: Weight): Face {
  const { name, boldStyle = '600SemiBold' } = family;
  const style = (bold ? boldStyle : '400Regular') + (italic && family === INTER ? '_Italic' : '');
  const face = faces.get(name + style) ?? openFace(fileOf(family, style), family);
  faces.set(name + style, face);
  return face;
}

export const mainFace = (weight: Weight = {}): Face => faceOf(INTER, weight);

function findFace(character: string, weight: Weight): Face | undefined {
  const points = codePointsOf(character.replace(UNSEEN, ''));
  for (const family of FAMILIES) {
    if (family.script && !family.script.test(character)) continue;
    const face = faceOf(family, weight);
    if (points.every((point) => face.font.hasGlyphForCodePoint(point))) return face;
  }
  return undefined;
}

/** By weight, then by character. */
const chosen: Map<string, Face | undefined>[] = [];

/** The face that has all of a character: its base and any marks on it. */
export function faceFor(character: string, weight: Weight = {}): Face | undefined {
  if (character.length > 1) return findFace(character, weight);
  const known = (chosen[(weight.bold ? 1 : 0) + (weight.italic ? 2 : 0)] ??= new Map<
    string,
    Face | undefined
  >());
  if (!known.has(character)) known.set(character, findFace(character, weight));
  return known.get(character);
}

/** Composed, with one kind of line end, and with spaces for tabs and other controls. */
export function tidy(text: string): string {
  return text
    .normalize()
    .replace(/\r\n?|[\u2028\u2029]/g, '\n')
    .replace(/[^\P{Cc}\n]/gu, ' ');
}

/** Characters with their marks and joiners. */
export const CHARACTER = /\n|[^][\p{M}\u200c\u200d]*/gu;

/** The characters of a text that none of the fonts has, each once. */
export function unprintable(text: string): string[] {
  return [...new Set(tidy(text).match(CHARACTER))].filter((character) => !faceFor(character));
}
