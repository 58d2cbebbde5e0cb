import PDFDocument from 'pdfkit';
import type { Face } from './face';

/** pdfkit, drawing text that has already been shaped, measured and placed. */
export class ShapedDocument extends PDFDocument {
  /** pdfkit's current font, which its type declarations lack. */
  declare private _font: { layoutRun: Face['shape'] };
  /** What the glyphs being drawn stand for. */
  private spelling?: string;

  drawText(text: string, face: Face, x: number, baseline: number): void {
    this.font(face.font as unknown as string)._font.layoutRun = face.shape;
    // Readers take right-to-left text from a page in the order that it is drawn, and turn it round themselves.
    if (face.complex) this.spelling = face.rtl ? Array.from(text).reverse().join('') : text;
    // Given features, pdfkit shapes the text whole, and not word by word from the left.
    const features = face.rtl ? [] : undefined;
    this.text(text, x, baseline, { lineBreak: false, baseline: 'alphabetic', features });
    this.spelling = undefined;
  }

  /** pdfkit measures a text twice to draw it once, for wrapping and alignment that are not asked of it. */
  override widthOfString(): number {
    return 0;
  }

  /**
   * Lets glyphs that merge or change places be copied and searched as the text that they stand for.
   * pdfkit's own `markContent` wraps the graphics state too, and readers then misplace the text.
   */
  override addContent(operator: string): this {
    if (this.spelling && operator === 'ET') super.addContent('EMC');
    super.addContent(operator);
    if (this.spelling && operator === 'BT') {
      const utf16 = Buffer.from(`\ufeff${this.spelling}`, 'utf16le').swap16().toString('hex');
      super.addContent(`/Span <</ActualText <${utf16}>>> BDC`);
    }
    return this;
  }
}
