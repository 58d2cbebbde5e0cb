import { formatIn } from '@hiring/shared/format';
import {
  CONSENT_WORDING,
  isByCandidate,
  OFFER_EVENT_LABELS,
  type OfferEventKind,
} from '@hiring/shared/offers';
import type { Db } from '../../database/scope';
import { memberNames } from '../../members/directory';
import type { Happening } from '../offer-log';
import { eventsOfRecipient } from '../recipient';
import type { CertificateFacts } from '../seal/sealing';
import { letterOf } from '../stored-letter';
import type { Opened } from './links.service';

/** The candidate gets the certificate, so drafting and approval, which are the company's own affair, stay off it. */
const CERTIFIED: OfferEventKind[] = [
  'sent',
  'resent',
  'reminded',
  'extended',
  'expired',
  'viewed',
  'code_sent',
];

const utc = (at: Date): string => `${formatIn(at, 'UTC', 'd MMM yyyy, HH:mm:ss')} UTC`;

interface Signing {
  signerName: string;
  at: Date;
  /** The events that signing is about to log. */
  happenings: Happening[];
}

export async function certificateFacts(
  db: Db,
  { offer, companyName }: Opened,
  { signerName, at, happenings }: Signing,
): Promise<CertificateFacts> {
  const { candidateName, jobTitle, timeZone } = letterOf(offer);
  const logged = (await eventsOfRecipient(db, offer)).filter((event) =>
    event.kind === 'countersigned'
      ? event.at.getTime() === offer.countersignedAt?.getTime()
      : CERTIFIED.includes(event.kind as OfferEventKind),
  );
  const nameOf = await memberNames(
    db,
    logged.map(({ actorId }) => actorId),
  );
  const signedAt = `${formatIn(at, timeZone, 'd MMMM yyyy, HH:mm')} (${timeZone})`;
  return {
    companyName,
    signedAt,
    facts: [
      ['Document', `Offer for ${jobTitle}, version ${offer.version}`],
      ['Offered to', candidateName],
      ['Signed as', signerName],
      ['Signed on', signedAt],
      ['Link emailed to', offer.sentTo ?? ''],
      ['Identified by', offer.requiresCode ? 'The emailed link and an emailed code' : 'The emailed link'],
      ['Offer reference', offer.id],
    ],
    letterSha256: offer.letterSha256 ?? '',
    consent: CONSENT_WORDING,
    events: [...logged, ...happenings].map((event) => {
      const kind = event.kind as OfferEventKind;
      return {
        at: utc(event.at ?? at),
        what: OFFER_EVENT_LABELS[kind],
        who: isByCandidate(kind) ? candidateName : nameOf(event.actorId),
        details: [event.note, event.address && `Address ${event.address}`, event.browser].flatMap(
          (line) => line || [],
        ),
      };
    }),
  };
}
