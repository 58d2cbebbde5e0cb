// fontkit embeds a font for pdfkit, but its own shaping misdraws Bengali and is slow. HarfBuzz shapes instead.
import { readFileSync } from 'node:fs';
import { create, type Font } from 'fontkit';
import * as harfbuzz from 'harfbuzzjs';
import { LRUCache } from 'lru-cache';

export interface Writing {
  /** Its words are shaped from right to left. */
  rtl?: boolean;
  /** Its glyphs merge or change places, so they do not spell the text one by one. */
  complex?: boolean;
}

/** A word's glyphs, as pdfkit takes them. Positions and the total width are in thousandths of the font's size. */
interface Shaped {
  glyphs: { id: number; advanceWidth: number; codePoints: number[] }[];
  positions: { xAdvance: number; xOffset: number; yOffset: number; advanceWidth: number }[];
  advanceWidth: number;
}

export interface Face extends Required<Writing> {
  font: Font;
  shape: (word: string) => Shaped;
}

const buffer = new harfbuzz.Buffer();

export const codePointsOf = (text: string): number[] => Array.from(text, (each) => each.codePointAt(0) ?? 0);

function shape(font: harfbuzz.Font, unit: number, word: string, rtl: boolean): Shaped {
  buffer.reset();
  buffer.addText(word);
  buffer.setDirection(rtl ? harfbuzz.Direction.RTL : harfbuzz.Direction.LTR);
  buffer.setFlags(harfbuzz.BufferFlag.REMOVE_DEFAULT_IGNORABLES);
  buffer.guessSegmentProperties();
  harfbuzz.shape(font, buffer);
  const infos = buffer.getGlyphInfos();
  const starts = infos.map(({ cluster }) => cluster).sort((one, other) => one - other);
  // A glyph is copied as the character that it is the plain form of, or else as those of its cluster that have none.
  const glyphs = infos.map(({ codepoint: id, cluster }) => {
    const end = starts.find((start) => start > cluster);
    const points = codePointsOf(word.slice(cluster, end));
    const own = points.find((point) => font.nominalGlyph(point) === id);
    const codePoints = own
      ? [own]
      : points.filter((point) => !infos.some(({ codepoint }) => codepoint === font.nominalGlyph(point)));
    return { id, advanceWidth: font.glyphHAdvance(id), codePoints: codePoints.length ? codePoints : points };
  });
  const positions = buffer.getGlyphPositions().map(({ xAdvance, xOffset, yOffset }, at) => ({
    xAdvance: xAdvance * unit,
    xOffset: xOffset * unit,
    yOffset: yOffset * unit,
    advanceWidth: (glyphs[at]?.advanceWidth ?? 0) * unit,
  }));
  return { glyphs, positions, advanceWidth: positions.reduce((sum, { xAdvance }) => sum + xAdvance, 0) };
}

export function openFace(file: string, { rtl = false, complex = false }: Writing): Face {
  const bytes = readFileSync(file);
  const font = create(bytes) as Font;
  const shaper = new harfbuzz.Font(new harfbuzz.Face(new harfbuzz.Blob(bytes)));
  // Letters share most of their words.
  const words = new LRUCache<string, Shaped>({
    max: 5000,
    memoMethod: (word) => shape(shaper, 1000 / font.unitsPerEm, word, rtl),
  });
  return { font, rtl, complex, shape: (word) => words.memo(word) };
}
