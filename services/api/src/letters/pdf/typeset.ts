// pdfkit sets one font in one direction. This picks a font for each character, breaks lines
// (Unicode annex 14) and puts each line in visual order (annex 9).
import type { Span } from '@hiring/shared/rich-text';
import bidiFactory from 'bidi-js';
import { LineBreaker } from 'linebreak';
import { LRUCache } from 'lru-cache';
import type { Face } from './face';
import { CHARACTER, faceFor, mainFace, tidy, UNSEEN } from './fonts';

const bidi = bidiFactory();
/** Scripts with no spaces between words, whose breaks annex 14 leaves to a dictionary. */
const UNSPACED = /[\p{sc=Thai}\p{sc=Lao}\p{sc=Khmer}\p{sc=Myanmar}]+/gu;
const dictionary = new Intl.Segmenter('th', { granularity: 'word' });

/** Text in one face, style and direction, which is never split across lines. */
export interface Piece {
  text: string;
  face: Face;
  href?: string;
  /** Odd levels run from right to left. */
  level: number;
  width: number;
}

export interface Line {
  /** From left to right. */
  pieces: Piece[];
  width: number;
}

export interface Paragraph {
  lines: Line[];
  rtl: boolean;
  unprintable: string[];
}

/** What lies between two places where a line may break. */
interface Word {
  pieces: Piece[];
  endsLine: boolean;
}

const widthOf = (pieces: Piece[]): number => pieces.reduce((sum, { width }) => sum + width, 0);
const withoutEndSpace = (pieces: Piece[]): Piece[] =>
  pieces.slice(0, pieces.findLastIndex(({ text }) => text !== ' ') + 1);

function breaksOf(text: string): Set<number> {
  const breaker = new LineBreaker(text);
  const positions = new Set<number>();
  for (let next = breaker.nextBreak(); next; next = breaker.nextBreak()) positions.add(next.position);
  for (const run of text.matchAll(UNSPACED))
    for (const { index, isWordLike } of dictionary.segment(run[0]))
      if (index > 0 && isWordLike) positions.add(run.index + index);
  return positions;
}

function readWords(
  spans: Span[],
  size: number,
  maxWidth: number,
): Omit<Paragraph, 'lines'> & { words: Word[] } {
  const whole = spans.map(({ text }) => text).join('');
  const { levels, paragraphs } = bidi.getEmbeddingLevels(whole);
  const breaks = breaksOf(whole);
  // No glyph is much wider than the font's size, so a piece of this length always fits on a line.
  const longest = Math.max(1, Math.floor(maxWidth / size / 1.1));
  const words: Word[] = [];
  const unprintable: string[] = [];
  let word: Word = { pieces: [], endsLine: false };
  let offset = 0;

  for (const span of spans) {
    for (const character of span.text.match(CHARACTER) ?? []) {
      if (offset === 0 || breaks.has(offset)) words.push((word = { pieces: [], endsLine: false }));
      const level = levels[offset] ?? 0;
      offset += character.length;
      if (character === '\n') word.endsLine = true;
      const seen = character.replace(UNSEEN, '');
      if (!seen) continue;

      const isRtl = level % 2 === 1;
      const last = word.pieces.at(-1);
      // A space keeps the face of the right-to-left word before it, so that a name is copied in one piece.
      const found = character === ' ' && isRtl && last?.face.rtl ? last.face : faceFor(character, span);
      if (!found) unprintable.push(character);
      const face = found ?? mainFace(span);
      const shown = face.complex ? character : (isRtl && bidi.getMirroredCharacter(seen)) || seen;
      const text = found ? shown : '?';
      // Against its face's direction, as with a bracket inside Hebrew, each character is placed by itself.
      const joins =
        last?.face === face && last.level === level && last.href === span.href && face.rtl === isRtl;
      if (joins && text !== ' ' && last.text !== ' ' && last.text.length < longest) last.text += text;
      else word.pieces.push({ text, face, level, href: span.href, width: 0 });
    }
  }
  for (const piece of words.flatMap(({ pieces }) => pieces))
    piece.width = (piece.face.shape(piece.text).advanceWidth * size) / 1000;
  return { words, unprintable, rtl: paragraphs[0]?.level === 1 };
}

function inVisualOrder(pieces: Piece[]): Piece[] {
  const order = [...pieces];
  for (let level = Math.max(0, ...pieces.map((piece) => piece.level)); level > 0; level--) {
    for (let start = 0; start < order.length; start++) {
      let end = start;
      while ((order[end]?.level ?? 0) >= level) end++;
      order.splice(start, end - start, ...order.slice(start, end).reverse());
      start = end;
    }
  }
  return order;
}

function setAnew(spans: Span[], size: number, maxWidth: number): Paragraph {
  const { words, ...rest } = readWords(
    spans.map((span) => ({ ...span, text: tidy(span.text) })),
    size,
    maxWidth,
  );
  const lines: Line[] = [];
  let open: Piece[] = [];
  const endLine = (): void => {
    const pieces = withoutEndSpace(open);
    lines.push({ pieces: inVisualOrder(pieces), width: widthOf(pieces) });
    open = [];
  };
  for (const { pieces, endsLine } of words) {
    const parts = widthOf(withoutEndSpace(pieces)) > maxWidth ? pieces.map((piece) => [piece]) : [pieces];
    for (const part of parts) {
      const needed = widthOf(withoutEndSpace(part));
      if (needed > 0 && open.length > 0 && widthOf(open) + needed > maxWidth) endLine();
      open = open.concat(part);
    }
    if (endsLine) endLine();
  }
  if (open.length > 0) endLine();
  return { lines, ...rest };
}

/** A template's paragraphs recur in every letter, and most text is measured before it is written. */
const recent = new LRUCache<string, Paragraph>({ maxSize: 100_000, sizeCalculation: (_, key) => key.length });

export function typeset(spans: Span[], size: number, maxWidth: number): Paragraph {
  const key = JSON.stringify([spans, size, maxWidth]);
  const paragraph = recent.get(key) ?? setAnew(spans, size, maxWidth);
  recent.set(key, paragraph);
  return paragraph;
}
