import { isDeepStrictEqual } from 'node:util';
import { canRevise, awaitsSignature, type OfferTerms } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { visibleApplication, type FullApplication } from '../candidates/access';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import type { Caller } from '../http/caller';
import { Files } from '../storage/files';
import { ClosingService } from './closing.service';
import { OfferApprovalsService } from './offer-approvals.service';
import { asColumns, OfferLettersService, type LetterColumns } from './offer-letters.service';
import { logEvent } from './offer-log';
import { refuseObstacle, requireDraft, requireRevision, wrongStatus } from './readiness';
import {
  lockApplication,
  lockOffer,
  readOffer,
  stateOf,
  termsOf,
  visibleOffer,
  WITH_APPLICATION,
} from './rows';
import type { OfferRow, Terms } from './rows';

const columnsOf = (terms: Terms): Omit<Terms, 'startDate'> & { startDate: Date } => ({
  ...terms,
  startDate: new Date(terms.startDate),
});

/** Writes drafts. A letter is rendered before the transaction, so no lock is held while it is. */
@Injectable()
export class DraftsService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly letters: OfferLettersService,
    private readonly approvals: OfferApprovalsService,
    private readonly closing: ClosingService,
  ) {}

  async create(
    caller: Caller,
    { applicationId, ...given }: OfferTerms & { applicationId: string },
  ): Promise<OfferRow> {
    const application = await visibleApplication(this.database.of(caller), caller, applicationId);
    refuseObstacle(application);
    const { currency, payPeriod } = application.requisition;
    const terms = await this.letters.checkedTerms(caller, { currency, payPeriod, ...given });
    const letter = await this.letters.render(caller, { application, terms });
    return this.database.transaction(caller, async (db) => {
      await lockApplication(db, application);
      return this.insert(db, caller, application, { ...columnsOf(terms), ...asColumns(letter) });
    });
  }

  async update(
    caller: Caller,
    id: string,
    patch: Partial<OfferTerms> & { revision?: number },
  ): Promise<OfferRow> {
    const { revision, ...given } = patch;
    const seen = await visibleOffer(this.database.of(caller), caller, id);
    requireDraft(seen, 'edited');
    requireRevision(seen, revision);
    const terms = await this.letters.checkedTerms(caller, given, termsOf(seen));
    if (isDeepStrictEqual(terms, termsOf(seen))) return seen;

    const letter = await this.letters.render(caller, { ...seen, terms });
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, seen);
      requireDraft(offer, 'edited');
      requireRevision(offer, seen.revision);
      await logEvent(db, offer, { kind: 'edited', actorId: caller.id });
      if (offer.approval === 'pending' || offer.approval === 'approved') {
        await logEvent(db, offer, { kind: 'approval_voided', actorId: caller.id });
      }
      await this.approvals.cancel(db, offer, caller.id);
      return this.letters.replace(db, offer, letter, {
        ...columnsOf(terms),
        revision: { increment: 1 },
        authorIds: [...new Set([...offer.authorIds, caller.id])],
        approval: 'none',
        countersignerName: null,
        countersignedAt: null,
      });
    });
  }

  async revise(caller: Caller, id: string, given: Partial<OfferTerms>): Promise<OfferRow> {
    const seen = await visibleOffer(this.database.of(caller), caller, id);
    if (!canRevise(stateOf(seen))) throw wrongStatus(seen, 'revised');
    refuseObstacle(seen.application);
    const terms = await this.letters.checkedTerms(caller, given, termsOf(seen));
    const letter = await this.letters.render(caller, {
      application: seen.application,
      terms,
      previousId: id,
    });

    return this.database.transaction(caller, async (db) => {
      const previous = await lockOffer(db, seen);
      if (!canRevise(stateOf(previous))) throw wrongStatus(previous, 'revised');
      await db.offer.update({ where: { id }, data: { replaced: true } });
      const happening = { kind: 'replaced', actorId: caller.id } as const;
      if (awaitsSignature(previous.status)) await this.closing.close(db, previous, 'withdrawn', happening);
      else await logEvent(db, previous, happening);
      return this.insert(db, caller, previous.application, {
        ...columnsOf(terms),
        ...asColumns(letter),
        previousId: id,
        version: previous.version + 1,
      });
    });
  }

  /**
   * The offer, with a letter that is up to date. Until a draft is countersigned or sent, its letter follows the
   * date, the letterhead and corrections to the candidate's name.
   */
  async current(caller: Caller, id: string): Promise<OfferRow> {
    const seen = await visibleOffer(this.database.of(caller), caller, id);
    if (seen.status !== 'draft' || seen.countersignedAt || !seen.pdfKey) return seen;
    const letter = await this.letters.renderIfStale(caller, seen);
    if (!letter) return seen;
    return this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, seen);
      const isUntouched = offer.status === 'draft' && offer.pdfKey === seen.pdfKey;
      if (isUntouched) return this.letters.replace(db, offer, letter);
      await this.files.remove(db, letter.pdfKey);
      return readOffer(db, id);
    });
  }

  private async insert(
    db: Db,
    caller: Caller,
    { id: applicationId }: FullApplication,
    columns: ReturnType<typeof columnsOf> & LetterColumns & { previousId?: string; version?: number },
  ): Promise<OfferRow> {
    const offer = await db.offer.create({
      data: { ...columns, companyId: db.companyId, applicationId, authorIds: [caller.id] },
      include: WITH_APPLICATION,
    });
    // Checked again under the lock: the candidate may have been rejected while the letter was rendered.
    refuseObstacle(offer.application);
    await this.files.claim(db, columns.pdfKey);
    await logEvent(db, offer, { kind: 'created', actorId: caller.id });
    return offer;
  }
}
