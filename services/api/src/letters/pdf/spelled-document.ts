import PDFDocument from 'pdfkit';

/**
 * Lets glyphs that merge or change places be copied and searched as the text that they stand for.
 * pdfkit's own `markContent` wraps the graphics state too, and readers then misplace the text.
 */
export class SpelledDocument extends PDFDocument {
  /** What the text drawn next stands for. */
  spelling?: string;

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
