import { Injectable } from '@nestjs/common';
import { stillRecruiting } from '../candidates/still-recruiting';
import { Config } from '../config/config';
import { replyAddress } from '../correspondence/reply-address';
import type { Db } from '../database/scope';
import { Mail } from '../mail/mail';
import { NotifierService, type Notice } from '../notifications/notifier.service';
import { newToken } from '../secrets/tokens';
import { invitationEmail, type Invitation, type Wording } from './offer-emails';
import { logEvent, type Happening } from './offer-log';
import { offerPath, type OfferRow } from './rows';

/** Writes to an offer's candidate, and tells the staff who follow it. */
@Injectable()
export class OfferPostService {
  constructor(
    private readonly config: Config,
    private readonly mail: Mail,
    private readonly notifier: NotifierService,
  ) {}

  /** Gives the email's id. */
  async write(db: Db, offer: OfferRow, wording: (company: string) => Wording): Promise<string> {
    const { candidate } = offer.application;
    const { name, members } = await db.company.findFirstOrThrow({
      select: {
        name: true,
        members: { where: { id: { in: offer.senderId ? [offer.senderId] : [] }, active: true } },
      },
    });
    const { id } = await this.mail.queue(db, {
      ...wording(name),
      to: { name: candidate.name, email: offer.sentTo ?? candidate.email },
      from: name,
      replyTo: members[0] && replyAddress(this.config, members[0]),
      candidateId: candidate.id,
    });
    return id;
  }

  /** Emails a new signing link, and logs it. */
  async invite(db: Db, offer: OfferRow, happening: Happening & { kind: Invitation }): Promise<void> {
    const { token, hash } = newToken();
    await db.offerLink.createMany({ data: { hash, companyId: db.companyId, offerId: offer.id } });
    const url = this.config.publicLink(`/sign/${token}`);
    const emailId = await this.write(db, offer, (company) =>
      invitationEmail(happening.kind, offer, company, url),
    );
    await logEvent(db, offer, { ...happening, emailId });
  }

  /** Stops emails that still wait for the mail server, once their links lead nowhere. Says whether any had left. */
  async recall(db: Db, offer: OfferRow): Promise<{ wasTold: boolean }> {
    const events = await db.offerEvent.findMany({ where: { offerId: offer.id, emailId: { not: null } } });
    const ids = events.flatMap(({ emailId }) => emailId ?? []);
    for (const id of ids) await this.mail.cancel(db, id);
    return { wasTold: (await db.email.count({ where: { id: { in: ids } } })) > 0 };
  }

  /** By default, to whoever sent it and to the requisition's recruiter and hiring manager. */
  async tell(
    db: Db,
    offer: OfferRow,
    notice: Pick<Notice, 'title' | 'body'> & Partial<Notice>,
  ): Promise<void> {
    const { candidateId, requisition } = offer.application;
    return this.notifier.notify(db, {
      topic: 'offer',
      to: [
        ...(await stillRecruiting(db, offer.senderId, requisition.recruiterId)),
        requisition.hiringManagerId,
      ],
      path: offerPath(offer),
      candidateId,
      ...notice,
    });
  }
}
