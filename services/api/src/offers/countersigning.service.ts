import { invalid } from '@hiring/shared/api';
import type { countersignSchema } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import type { Caller } from '../http/caller';
import { adminIds } from '../members/directory';
import { DraftsService } from './drafts.service';
import { OfferLettersService } from './offer-letters.service';
import { logEvent, type Origin } from './offer-log';
import { OfferPostService } from './offer-post.service';
import { requireDraft, requirePreviewed, requireRevision, requireStep } from './readiness';
import { lockOffer, termsOf, type OfferRow } from './rows';

function requireTurn(offer: OfferRow, caller: Caller): void {
  requireDraft(offer, 'countersigned');
  requireStep(offer, 'countersignature', caller.locale);
}

/** The company's own signature, for templates that ask for one. */
@Injectable()
export class CountersigningService {
  constructor(
    private readonly database: Database,
    private readonly drafts: DraftsService,
    private readonly letters: OfferLettersService,
    private readonly post: OfferPostService,
  ) {}

  async ask(caller: Caller, id: string): Promise<void> {
    const seen = await this.drafts.current(caller, id);
    await this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, seen);
      requireTurn(offer, caller);
      const { candidate, requisition } = offer.application;
      await logEvent(db, offer, { kind: 'countersignature_asked', actorId: caller.id });
      await this.post.tell(db, offer, {
        to: await adminIds(db),
        except: caller.id,
        title: `Countersign the offer to ${candidate.name}`,
        body: `${caller.name} asks you to sign the letter for ${requisition.title} on the company's behalf.`,
      });
    });
  }

  async sign(
    caller: Caller,
    id: string,
    body: z.output<typeof countersignSchema>,
    origin: Origin,
  ): Promise<void> {
    const seen = await this.drafts.current(caller, id);
    requireTurn(seen, caller);
    requirePreviewed(seen, body.letterSha256);
    const at = new Date();
    const countersignature = { name: body.name, at: at.toISOString() };
    const letter = await this.letters.render(caller, { ...seen, terms: termsOf(seen), countersignature });
    const [problem] = letter.letter.problems;
    if (problem) throw invalid({ name: problem });

    await this.database.transaction(caller, async (db) => {
      const offer = await lockOffer(db, seen);
      requireTurn(offer, caller);
      requireRevision(offer, seen.revision);
      await this.letters.replace(db, offer, letter, { countersignerName: body.name, countersignedAt: at });
      await logEvent(db, offer, { kind: 'countersigned', actorId: caller.id, at, ...origin });
      await this.post.tell(db, offer, {
        to: offer.authorIds,
        except: caller.id,
        title: `The offer to ${offer.application.candidate.name} is countersigned`,
        body: `${caller.name} has signed for the company. It is ready to send.`,
      });
    });
  }
}
