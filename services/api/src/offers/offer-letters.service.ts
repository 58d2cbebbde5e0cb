import { invalid } from '@hiring/shared/api';
import { dayIn } from '@hiring/shared/format';
import type { Letter, LetterFacts, OfferTemplate } from '@hiring/shared/letters';
import { changesBetween, type OfferChange, type OfferTerms } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import type { FullApplication } from '../candidates/access';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { LettersService } from '../letters/letters.service';
import { Files } from '../storage/files';
import { jobFacts } from './job-facts';
import { termsOf, type OfferRow, type Terms } from './rows';
import { sha256 } from './sha256';
import { letterOf, type StoredLetter } from './stored-letter';

interface Order {
  application: FullApplication;
  terms: Terms;
  previousId?: string | null;
  countersignature?: LetterFacts['countersignature'];
}

interface Composed {
  template: OfferTemplate;
  facts: LetterFacts;
  letter: Letter;
  source: string;
}

/** A rendered letter whose file is written, and not yet claimed. */
export interface Rendered {
  pdfKey: string;
  letterSha256: string;
  letterSource: string;
  letter: StoredLetter;
  changes: OfferChange[];
}

export type LetterColumns = Omit<Rendered, 'letter'> & { letter: Prisma.InputJsonObject };

export const asColumns = (rendered: Rendered): LetterColumns => rendered as unknown as LetterColumns;

const NEW_WORDING: OfferChange = { label: 'Wording', from: null, to: "The letter's text has changed" };

/** Turns an offer's terms into its letter. */
@Injectable()
export class OfferLettersService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly letters: LettersService,
  ) {}

  /** Terms that fit the newest version of their template. What is not given stays as it was `before`. */
  async checkedTerms(caller: Caller, given: Partial<OfferTerms>, before?: Terms): Promise<Terms> {
    const terms = { ...before, ...given } as Terms;
    const template = await this.letters.template(this.database.of(caller), terms.templateId);
    const kept = before?.templateId === template.id ? before : undefined;
    if (template.archived && !kept)
      throw invalid({ templateId: `${template.name} is archived. Choose another.` });
    const keptValues = Object.entries(before?.fieldValues ?? {}).filter(([key]) =>
      template.fields.some((field) => field.key === key),
    );
    const bodyHtml = given.bodyHtml === undefined ? (kept?.bodyHtml ?? null) : given.bodyHtml;
    return {
      ...terms,
      templateVersion: template.version,
      expiresAt: new Date(terms.expiresAt).toISOString(),
      fieldValues: this.letters.checkedValues(template, given.fieldValues ?? Object.fromEntries(keptValues)),
      bodyHtml: this.letters.checkedText(template, bodyHtml),
    };
  }

  async render(caller: Caller, order: Order): Promise<Rendered> {
    return this.print(caller, order, await this.compose(caller, order));
  }

  async renderIfStale(caller: Caller, offer: OfferRow): Promise<Rendered | null> {
    const order = { ...offer, terms: termsOf(offer) };
    const composed = await this.compose(caller, order);
    return composed.source === offer.letterSource ? null : this.print(caller, order, composed);
  }

  /** Puts a new letter on a locked draft, together with the other changes that led to it. */
  async replace(
    db: Db,
    offer: OfferRow,
    rendered: Rendered,
    data: Prisma.OfferUncheckedUpdateInput = {},
  ): Promise<OfferRow> {
    await this.files.claim(db, rendered.pdfKey);
    if (offer.pdfKey) await this.files.remove(db, offer.pdfKey);
    const row = await db.offer.update({ where: { id: offer.id }, data: { ...data, ...asColumns(rendered) } });
    return { ...row, application: offer.application };
  }

  private async compose(caller: Caller, { application, terms, countersignature }: Order): Promise<Composed> {
    const db = this.database.of(caller);
    const { timeZone } = caller.company;
    const [template, job] = await Promise.all([
      this.letters.template(db, terms.templateId, terms.templateVersion),
      jobFacts(db, application),
    ]);
    const facts: LetterFacts = {
      ...terms,
      ...job,
      timeZone,
      date: dayIn(new Date(), timeZone),
      countersignature,
    };
    const letter = await this.letters.compose(db, template, facts);
    return { template, facts, letter, source: sha256(JSON.stringify(letter)) };
  }

  private async print(
    caller: Caller,
    order: Order,
    { template, facts, letter, source }: Composed,
  ): Promise<Rendered> {
    const { pdf, html, problems, signatureBox } = await this.letters.render(letter);
    const stored: StoredLetter = {
      html,
      problems,
      signatureBox,
      candidateName: facts.candidateName,
      jobTitle: facts.jobTitle,
      timeZone: facts.timeZone,
      templateName: template.name,
      rules: { allowsEdits: template.allowsEdits, fields: template.fields },
      requiresCountersignature: template.requiresCountersignature,
      requiresCode: template.requiresCode,
      terms: [...new Map([...letter.terms, ...letter.inText])],
      extras: letter.extras,
      wording: sha256(order.terms.bodyHtml ?? template.bodyHtml),
    };
    const [pdfKey, changes] = await Promise.all([
      this.files.put(caller, pdf),
      this.changes(caller, order, stored),
    ]);
    return { pdfKey, letterSha256: sha256(pdf), letterSource: source, letter: stored, changes };
  }

  private async changes(caller: Caller, { previousId }: Order, letter: StoredLetter): Promise<OfferChange[]> {
    if (!previousId) return [];
    const previous = letterOf(
      await this.database.of(caller).offer.findUniqueOrThrow({ where: { id: previousId } }),
    );
    return [
      ...changesBetween(previous.terms, letter.terms),
      ...(previous.wording === letter.wording ? [] : [NEW_WORDING]),
    ];
  }
}
