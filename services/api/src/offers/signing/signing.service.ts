import { found, isRefusal } from '@hiring/shared/api';
import type { Signature } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { Database } from '../../database/database';
import { DocumentsService } from '../../documents/documents.service';
import { LettersService } from '../../letters/letters.service';
import { RateLimits, type RateLimit } from '../../rate-limits/rate-limits';
import { Files } from '../../storage/files';
import { ClosingService } from '../closing.service';
import { signedEmail } from '../offer-emails';
import { logEvent, type Happening, type Origin } from '../offer-log';
import { OfferPostService } from '../offer-post.service';
import { SealService } from '../seal/seal.service';
import { sha256 } from '../sha256';
import { fileNameOf, letterOf } from '../stored-letter';
import { certificateFacts } from './certificate-facts';
import { CodesService } from './codes.service';
import { LinksService, type Opened } from './links.service';

const ATTEMPTS: RateLimit = { what: 'attempts to sign', max: 30, minutes: 15 };

/** The candidate's side. Each method takes a link that was open a moment ago, and gives it back as it is now. */
@Injectable()
export class SigningService {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly rateLimits: RateLimits,
    private readonly documents: DocumentsService,
    private readonly letters: LettersService,
    private readonly links: LinksService,
    private readonly codes: CodesService,
    private readonly seal: SealService,
    private readonly closing: ClosingService,
    private readonly post: OfferPostService,
  ) {}

  async view(opened: Opened, origin: Origin): Promise<Opened> {
    this.seal.warmUp();
    if (opened.offer.status !== 'sent') return opened;
    await this.database.transaction(opened.offer, async (db) => {
      const offer = await this.links.holdOpen(db, opened);
      if (offer.status !== 'sent') return;
      await db.offer.update({ where: { id: offer.id }, data: { status: 'viewed' } });
      await logEvent(db, offer, { kind: 'viewed', ...origin });
    });
    return opened;
  }

  /** The PDF is sealed first and claimed under the lock, so a signature that loses a race leaves nothing behind. */
  async sign(opened: Opened, { signerName, drawing, code }: Signature, origin: Origin): Promise<Opened> {
    const { offer: seen } = opened;
    await this.rateLimits.spend(ATTEMPTS, seen.id);
    await this.letters.requirePrintable({ signerName });
    if (seen.requiresCode) await this.codes.check(seen, code);
    const at = new Date();
    const before: Happening[] = seen.requiresCode ? [{ kind: 'code_confirmed', at, ...origin }] : [];
    const signing: Happening = { kind: 'signed', at, ...origin };

    const [letter, certificate] = await Promise.all([
      this.files.read(found(seen.pdfKey, 'letter')),
      certificateFacts(this.database.of(seen), opened, { signerName, at, happenings: [...before, signing] }),
    ]);
    if (sha256(letter) !== seen.letterSha256)
      throw new Error(`The stored letter of offer ${seen.id} has changed`);
    const box = letterOf(seen).signatureBox;
    const pdf = await this.seal.seal({ letter, box, signerName, drawing, at, certificate });
    const key = await this.files.put(seen, pdf);

    const signed = await this.database
      .transaction(seen, async (db) => {
        const offer = await this.links.holdOpen(db, opened);
        const { candidateId, candidate, requisition } = offer.application;
        const row = await db.offer.update({
          where: { id: offer.id, status: { in: ['sent', 'viewed'] } },
          data: { status: 'signed', signedAt: at, signerName, signedPdfKey: key, signedSha256: sha256(pdf) },
        });
        await this.documents.attach(db, {
          candidateId,
          applicationId: offer.applicationId,
          kind: 'offer_signed',
          fileName: fileNameOf(offer, 'Signed offer'),
          fileKey: key,
          mime: 'application/pdf',
          sizeBytes: pdf.length,
        });
        await this.post.recall(db, offer);
        const emailId = await this.post.write(db, offer, (company) => signedEmail(offer, company, key));
        for (const happening of [...before, { ...signing, emailId }]) await logEvent(db, offer, happening);
        await this.post.tell(db, offer, {
          title: `Offer signed by ${candidate.name}`,
          body: `The signed letter for ${requisition.title} is in their documents.`,
        });
        return { ...offer, ...row };
      })
      .catch(async (error: unknown) => {
        // Any other failure may have come after the commit, so the sweep of unclaimed files decides.
        if (isRefusal(error)) await this.files.store.remove(key).catch(() => undefined);
        throw error;
      });
    return { ...opened, offer: signed, state: 'signed' };
  }

  async decline(opened: Opened, reason: string | undefined, origin: Origin): Promise<Opened> {
    await this.database.transaction(opened.offer, async (db) => {
      const offer = await this.links.holdOpen(db, opened);
      const { candidate, requisition } = offer.application;
      await this.closing.close(db, offer, 'declined', { kind: 'declined', note: reason, ...origin });
      await this.post.tell(db, offer, {
        title: `Offer declined by ${candidate.name}`,
        body: `It no longer holds a seat of ${requisition.title}.`,
        quote: reason || undefined,
      });
    });
    return { ...opened, state: 'declined' };
  }
}
