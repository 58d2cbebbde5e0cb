import { randomInt } from 'node:crypto';
import { conflict, invalid } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Database } from '../../database/database';
import { RateLimits, type RateLimit } from '../../rate-limits/rate-limits';
import { Vault } from '../../secrets/vault';
import { CODE_MINUTES, codeEmail } from '../offer-emails';
import { logEvent, type Origin } from '../offer-log';
import { OfferPostService } from '../offer-post.service';
import type { OfferRow } from '../rows';
import { LinksService, type Opened } from './links.service';

const TRIES = 5;
const CODES: RateLimit = { what: 'signing codes', max: 5, minutes: 60 };

/** The emailed code that a company can require beside the link. */
@Injectable()
export class CodesService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly rateLimits: RateLimits,
    private readonly links: LinksService,
    private readonly post: OfferPostService,
  ) {}

  async send(opened: Opened, origin: Origin): Promise<void> {
    if (!opened.offer.requiresCode) throw conflict('not_needed', 'This offer needs no code.');
    await this.rateLimits.spend(CODES, opened.offer.id);
    const code = String(randomInt(1_000_000)).padStart(6, '0');
    await this.database.transaction(opened.offer, async (db) => {
      const offer = await this.links.holdOpen(db, opened);
      await db.offer.update({
        where: { id: offer.id },
        data: {
          codeHash: this.hashOf(offer, code),
          codeExpiresAt: addMinutes(new Date(), CODE_MINUTES),
          codeTries: 0,
        },
      });
      const emailId = await this.post.write(db, offer, (company) => codeEmail(company, code));
      await logEvent(db, offer, { kind: 'code_sent', note: `To ${offer.sentTo}`, emailId, ...origin });
    });
  }

  async check(offer: OfferRow, code: string | undefined): Promise<void> {
    if (!code) throw invalid({ code: 'Ask for a code, then type it here.' });
    // Counting comes before comparing, so that guesses sent together share the five tries.
    const [asked] = await this.database.of(offer).offer.updateManyAndReturn({
      where: {
        id: offer.id,
        codeHash: { not: null },
        codeTries: { lt: TRIES },
        codeExpiresAt: { gt: new Date() },
      },
      data: { codeTries: { increment: 1 } },
      select: { codeHash: true },
    });
    if (!asked) throw invalid({ code: 'That code no longer works. Ask for a new one.' });
    if (asked.codeHash !== this.hashOf(offer, code)) {
      throw invalid({ code: 'That is not the code in the newest email.' });
    }
  }

  private hashOf({ id }: OfferRow, code: string): string {
    return this.vault.digest('signing code', id + code);
  }
}
