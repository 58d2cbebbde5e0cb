import { buffer } from 'node:stream/consumers';
import type { Span } from '@hiring/shared/rich-text';
import { mainFace, type Weight } from './fonts';
import { ShapedDocument } from './shaped-document';
import { typeset, type Line, type Paragraph, type Piece } from './typeset';

export const INK = { title: '#1a2744', body: '#334155', quiet: '#5b6b82', rule: '#d4dce8', tint: '#f4f7fb' };

export interface TextStyle extends Weight {
  width: number;
  size?: number;
  color?: string;
  align?: 'left' | 'right';
}

export type PlacedText = TextStyle & { x: number; y: number };

const BODY_SIZE = 10;
export const lineHeight = ({ size = BODY_SIZE }: TextStyle): number => size * (size > 12 ? 1.25 : 1.5);

/** Neighbours that pdfkit can set in one call. */
function merged(pieces: Piece[]): Piece[] {
  const runs: Piece[] = [];
  for (const piece of pieces) {
    const last = runs.at(-1);
    const isPlain = !piece.face.rtl && !piece.face.complex && piece.level === 0;
    const isAlike = last?.face === piece.face && last.level === piece.level && last.href === piece.href;
    if (isPlain && isAlike) {
      last.text += piece.text;
      last.width += piece.width;
    } else if (piece.face.rtl && piece.level % 2 === 1 && isAlike) {
      last.text = piece.text + last.text;
      last.width += piece.width;
    } else runs.push({ ...piece });
  }
  return runs;
}

/** A PDF on which text of any supported script can be written. Positions are in points from the top left. */
export class Sheet {
  readonly doc: ShapedDocument;
  /** The characters met so far that no font has. Each is drawn as a question mark. */
  readonly unprintable = new Set<string>();

  constructor({
    size,
    title,
    author = '',
  }: {
    size: string | [number, number];
    title: string;
    author?: string;
  }) {
    this.doc = new ShapedDocument({
      size,
      margin: 0,
      bufferPages: true,
      pdfVersion: '1.7',
      displayTitle: true,
      font: mainFace().font as unknown as string,
      info: { Title: title, Author: author, Creator: 'Hiring' },
    });
  }

  set(text: string | Span[], { width, size = BODY_SIZE, bold, italic }: TextStyle): Paragraph {
    const spans = (typeof text === 'string' ? [{ text }] : text).map((span) => ({ bold, italic, ...span }));
    const paragraph = typeset(spans, size, width);
    for (const character of paragraph.unprintable) this.unprintable.add(character);
    return paragraph;
  }

  heightOf(text: string | Span[], style: TextStyle): number {
    return this.set(text, style).lines.length * lineHeight(style);
  }

  /** Writes wrapped text, and returns the `y` below it. */
  write(text: string | Span[], place: PlacedText): number {
    return this.writeLines(this.set(text, place).lines, place);
  }

  writeLines(lines: Line[], place: PlacedText): number {
    const { size = BODY_SIZE, color = INK.body, width, align } = place;
    const step = lineHeight(place);
    this.doc.fillColor(color).fontSize(size);
    lines.forEach((line, index) => {
      const baseline = place.y + (index + 0.5) * step + size * 0.36;
      let x = place.x + (align === 'right' ? width - line.width : 0);
      for (const piece of merged(line.pieces)) {
        this.draw(piece, x, baseline, size);
        x += piece.width;
      }
    });
    return place.y + lines.length * step;
  }

  rule(x: number, y: number, width: number, color = INK.rule, thickness = 0.5): void {
    this.doc.rect(x, y, width, thickness).fill(color);
  }

  bytes(): Promise<Buffer> {
    this.doc.end();
    return buffer(this.doc);
  }

  private draw({ text, face, href, width }: Piece, x: number, baseline: number, size: number): void {
    const { doc } = this;
    doc.drawText(text, face, x, baseline);
    if (!href) return;
    doc.rect(x, baseline + 1.5, width, 0.4).fill();
    doc.link(x, baseline - size, width, size * 1.3, href);
  }
}
