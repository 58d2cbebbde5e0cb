import { invalid } from '@hiring/shared/api';
import { checkedValues, fillLetter, letterText, markupProblem } from '@hiring/shared/letters';
import type {
  FieldValue,
  FieldValues,
  Letter,
  LetterFacts,
  OfferTemplate,
  TemplateContent,
} from '@hiring/shared/letters';
import { Injectable } from '@nestjs/common';
import type { Db } from '../database/scope';
import { readLetterhead } from './letterhead-rows';
import type { SignatureBox } from './pdf/letter-pdf';
import { describeUnprintable, Press } from './press';
import { cleanLetterHtml, readTemplate } from './template-rows';

export interface RenderedLetter {
  pdf: Buffer;
  pages: number;
  /** The text version. */
  html: string;
  /** What keeps it from being sent, each as a sentence. */
  problems: string[];
  signatureBox: SignatureBox;
}

const MAX_PAGES = 50;

/** Turns a template and an offer's facts into a letter. */
@Injectable()
export class LettersService {
  constructor(private readonly press: Press) {}

  template(db: Db, id: string, version?: number): Promise<OfferTemplate> {
    return readTemplate(db, id, version);
  }

  checkedValues({ fields }: TemplateContent, values: FieldValues): Record<string, FieldValue> {
    return checkedValues(fields, values);
  }

  /** Text adjusted for one offer, cleaned; null if it is the template's own. */
  checkedText(template: TemplateContent, html: string | null): string | null {
    if (html === null) return null;
    const clean = cleanLetterHtml(html);
    const problem = markupProblem(clean, template.fields);
    if (problem) throw invalid({ bodyHtml: problem });
    return clean === template.bodyHtml ? null : clean;
  }

  async compose(db: Db, template: TemplateContent, facts: LetterFacts): Promise<Letter> {
    return fillLetter(template, await readLetterhead(db), facts);
  }

  /** Call it outside a transaction: it may wait for a worker. */
  async render(letter: Letter): Promise<RenderedLetter> {
    const { pdf, pages, signatureBox, unprintable } = await this.press.run('printLetter', letter);
    if (pages > MAX_PAGES) throw invalid({ bodyHtml: `A letter can have at most ${MAX_PAGES} pages.` });
    return {
      pdf: Buffer.from(pdf),
      pages,
      html: letterText(letter),
      signatureBox,
      problems: [
        ...letter.missing.map((label) => `${label} has no value.`),
        ...(unprintable.length > 0 ? [describeUnprintable(unprintable)] : []),
      ],
    };
  }

  /** The characters of a text that none of the fonts has. */
  async unprintable(text: string): Promise<string[]> {
    return /^[\n -~]*$/.test(text) ? [] : this.press.run('unprintable', text);
  }

  /** Refuses, under its field's name, the first text that could not be printed. */
  async requirePrintable(texts: Record<string, string | undefined>): Promise<void> {
    for (const [name, text] of Object.entries(texts)) {
      const characters = await this.unprintable(text ?? '');
      if (characters.length > 0) throw invalid({ [name]: describeUnprintable(characters) });
    }
  }
}
