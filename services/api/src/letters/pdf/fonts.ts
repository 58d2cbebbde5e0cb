import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { create, type Font, type GlyphRun } from 'fontkit';
import { LRUCache } from 'lru-cache';

export interface Weight {
  bold?: boolean;
  italic?: boolean;
}

export interface Face {
  font: Font;
  /** Its words are shaped from right to left. */
  rtl: boolean;
  /** Its glyphs merge or change places, so they do not spell the text one by one. */
  complex: boolean;
  /** At a size of one point. */
  widthOf: (word: string) => number;
}

interface Family {
  folder: string;
  name: string;
  /** Saves opening a font for a character of another script. */
  script?: RegExp;
  rtl?: boolean;
  complex?: boolean;
}

const INTER: Family = { folder: 'inter', name: 'Inter' };

/** A character is set in the first family that has it. */
const FAMILIES: Family[] = [
  INTER,
  { folder: 'noto-sans-arabic', name: 'NotoSansArabic', script: /\p{scx=Arabic}/u, rtl: true, complex: true },
  { folder: 'noto-sans-hebrew', name: 'NotoSansHebrew', script: /\p{scx=Hebrew}/u, rtl: true, complex: true },
  {
    folder: 'noto-sans-devanagari',
    name: 'NotoSansDevanagari',
    script: /\p{scx=Devanagari}/u,
    complex: true,
  },
  { folder: 'noto-sans-sc', name: 'NotoSansSC' },
];

/** Direction marks, joiners and line ends steer the layout, and need no glyph. */
export const UNSEEN = /[\p{Default_Ignorable_Code_Point}\n]/gu;

const { resolve } = createRequire(import.meta.url);
const faces = new Map<string, Face>();

/** pdfkit scales the positions that it is given in place, so it gets a copy. */
function copyOf({ glyphs, positions }: GlyphRun): GlyphRun {
  const copies = positions.map((position) => ({ ...position }));
  const run = {
    glyphs,
    positions: copies,
    get advanceWidth(): number {
      return copies.reduce((sum, { xAdvance }) => sum + xAdvance, 0);
    },
  };
  return run as GlyphRun;
}

function openFace({ folder, name, rtl = false, complex = false }: Family, style: string): Face {
  const font = create(
    readFileSync(resolve(`@expo-google-fonts/${folder}/${style}/${name}_${style}.ttf`)),
  ) as Font;
  // Shaping is most of the cost of a letter, and letters share most of their words.
  const shape = font.layout.bind(font);
  const runs = new LRUCache<string, GlyphRun>({ max: 5000, memoMethod: (word) => shape(word) });
  font.layout = (word) => copyOf(runs.memo(word));
  return { font, rtl, complex, widthOf: (word) => runs.memo(word).advanceWidth / font.unitsPerEm };
}

function faceOf(family: Family, { bold, italic }: Weight): Face {
  const style = (bold ? '600SemiBold' : '400Regular') + (italic && family === INTER ? '_Italic' : '');
  const key = family.name + style;
  const face = faces.get(key) ?? openFace(family, style);
  faces.set(key, face);
  return face;
}

export const mainFace = (weight: Weight = {}): Face => faceOf(INTER, weight);

function findFace(character: string, weight: Weight): Face | undefined {
  const points = Array.from(character.replace(UNSEEN, ''), (each) => each.codePointAt(0) ?? 0);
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
