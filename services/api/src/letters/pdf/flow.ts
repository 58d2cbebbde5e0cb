import type { TermRow } from '@hiring/shared/letters';
import type { Block } from '@hiring/shared/rich-text';
import { INK, lineHeight, type Sheet, type TextStyle } from './sheet';

const MARGIN = { side: 64, top: 64, bottom: 72 };
const INDENT = 18;
const CELL = { x: 12, y: 4.5 };
const BELOW_TABLE = 4;

const BLOCK_STYLES = {
  paragraph: { above: 7 },
  item: { above: 3 },
  heading2: { above: 14, size: 11.5, bold: true, color: INK.title },
  heading3: { above: 10, bold: true, color: INK.title },
};

/** Runs content down the pages, and decides where they break. */
export class Flow {
  readonly x = MARGIN.side;
  readonly width: number;
  y = MARGIN.top;
  page = 0;

  constructor(readonly sheet: Sheet) {
    this.width = sheet.doc.page.width - 2 * MARGIN.side;
  }

  get bottom(): number {
    return this.sheet.doc.page.height - MARGIN.bottom;
  }

  /** Turns the page unless this much fits. */
  need(height: number): void {
    if (this.y + height > this.bottom && this.y > MARGIN.top) this.turn();
  }

  /** `keepWith` is the height of what follows, which is never left on a page without some of the text. */
  blocks(blocks: Block[], keepWith = 0): void {
    const set = blocks.map((block) => {
      const indent = block.kind === 'item' ? INDENT * Math.min(block.depth + 1, 6) : 0;
      const kind = block.kind === 'heading' ? (`heading${block.level}` as const) : block.kind;
      const style = { ...BLOCK_STYLES[kind], width: this.width - indent };
      return { block, indent, style, ...this.sheet.set(block.spans, style), step: lineHeight(style) };
    });
    // A heading, a list's introduction and the last lines stay with what follows them.
    const leastFrom = (index: number, reach = 3): number => {
      const [one, next] = [set[index], set[index + 1]];
      if (!one) return keepWith;
      if (one.lines.length > 3) return one.style.above + 2 * one.step;
      const introduces = one.block.kind === 'paragraph' && next?.block.kind === 'item';
      const clings = reach > 0 && (one.block.kind === 'heading' || introduces || index >= set.length - 2);
      return one.style.above + one.lines.length * one.step + (clings ? leastFrom(index + 1, reach - 1) : 0);
    };

    set.forEach(({ block, indent, style, lines, rtl, step }, index) => {
      this.need(leastFrom(index));
      if (this.y > MARGIN.top) this.y += set[index - 1]?.block.kind === 'heading' ? 2 : style.above;
      const place = { ...style, x: this.x + (rtl ? 0 : indent), align: rtl ? 'right' : 'left' } as const;
      if (block.kind === 'item') {
        const x = rtl ? this.x + style.width + 6 : this.x + indent - 36;
        const mark = block.number ? `${block.number}.` : '•';
        this.sheet.write(mark, { x, y: this.y, width: 30, align: rtl ? 'left' : 'right', color: INK.quiet });
      }
      for (let rest = lines; rest.length > 0;) {
        const room = Math.floor((this.bottom - this.y) / step + 0.001);
        const after = index === set.length - 1 && rest.length > 3 ? keepWith : 0;
        const fits =
          rest.length <= room && (after === 0 || this.y + rest.length * step + after <= this.bottom);
        // No line is left alone at the top of a page.
        const count = fits ? rest.length : Math.max(0, Math.min(room, rest.length - 2));
        this.y = this.sheet.writeLines(rest.slice(0, count), { ...place, y: this.y });
        rest = rest.slice(count);
        if (rest.length > 0) this.turn();
      }
    });
  }

  /** On one page if it is short, and otherwise broken between rows. `keepWith` is as for `blocks`. */
  table(rows: TermRow[], accent: string, keepWith = 0): void {
    const { sheet } = this;
    const split = this.width * 0.36;
    const label: TextStyle = { width: split - 2 * CELL.x, size: 9.5, color: INK.quiet };
    const value: TextStyle = { width: this.width - split - CELL.x, size: 9.5, bold: true, color: INK.title };
    const heights = rows.map(
      ([name, text]) => Math.max(sheet.heightOf(name, label), sheet.heightOf(text, value)) + 2 * CELL.y,
    );
    this.y += 14;
    const needs = heights.map(
      (height, index) => height + (index === rows.length - 1 ? BELOW_TABLE + keepWith : 0),
    );
    this.need(needs.slice(0, 12).reduce((sum, height) => sum + height, 0));

    rows.forEach(([name, text], index) => {
      const height = heights[index] ?? 0;
      this.need(needs[index] ?? 0);
      sheet.doc.rect(this.x, this.y, this.width, height).fill(INK.tint);
      sheet.doc.rect(this.x, this.y, 2, height).fill(accent);
      if (index > 0) sheet.rule(this.x + CELL.x, this.y, this.width - 2 * CELL.x);
      sheet.write(name, { ...label, x: this.x + CELL.x, y: this.y + CELL.y });
      sheet.write(text, { ...value, x: this.x + split, y: this.y + CELL.y });
      this.y += height;
    });
    this.y += BELOW_TABLE;
  }

  private turn(): void {
    this.sheet.doc.addPage();
    this.page++;
    this.y = MARGIN.top;
  }
}
