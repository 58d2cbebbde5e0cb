import { API_PREFIX, conflict, found, gone, pathOf } from '@hiring/shared/api';
import { explainLink, linkStateOf, signingApi } from '@hiring/shared/offers';
import type { LinkState, OfferChange, signingPageSchema } from '@hiring/shared/offers';
import { Injectable } from '@nestjs/common';
import { addDays } from 'date-fns/addDays';
import type { z } from 'zod';
import { Config } from '../../config/config';
import { Database } from '../../database/database';
import type { Db } from '../../database/scope';
import { hashToken } from '../../secrets/tokens';
import { Vault } from '../../secrets/vault';
import type { Download } from '../../storage/files';
import { lockOffer, readOffer, stateOf, type OfferRow } from '../rows';
import { fileNameOf, letterIfKept } from '../stored-letter';

const COPY_MS = 30 * 60_000;
/** An old email should not open someone's pay for ever. They have the PDF by then. */
const SIGNED_LINK_DAYS = 30;

/** An offer as one link sees it. */
export interface Opened {
  offer: OfferRow;
  state: LinkState;
  companyName: string;
  locale: string;
  pdfPath: string;
  /** Of the candidate's token; absent for staff's copy. */
  hash?: string;
}

export type SigningPageReply = z.input<typeof signingPageSchema>;

function showsLetter({ state, offer }: Opened): boolean {
  if (state !== 'signed') return state === 'open';
  return offer.signedAt !== null && addDays(offer.signedAt, SIGNED_LINK_DAYS) > new Date();
}

function refuseClosed({ state, companyName }: Opened): never {
  const [title, text] = explainLink(state === 'open' ? 'unavailable' : state, companyName);
  const refuse = state === 'signed' ? conflict : gone;
  throw refuse(`offer_${state}`, `${title}. ${text}`, { state });
}

export function requireOpen(opened: Opened): Opened {
  return opened.state === 'open' ? opened : refuseClosed(opened);
}

export function pageOf(opened: Opened): SigningPageReply {
  const { offer, state, companyName, locale, pdfPath } = opened;
  const letter = showsLetter(opened) ? letterIfKept(offer) : null;
  const changes = offer.changes as OfferChange[];
  return { state, companyName, letter: letter && { ...letter, ...offer, changes, locale, pdfPath } };
}

export function pdfOf(opened: Opened): Omit<Download, 'mime'> {
  if (!showsLetter(opened)) refuseClosed(opened);
  const { offer } = opened;
  return offer.signedPdfKey
    ? { key: offer.signedPdfKey, name: fileNameOf(offer, 'Signed offer') }
    : { key: found(offer.pdfKey, 'letter'), name: fileNameOf(offer, 'Offer') };
}

interface CopyTicket {
  companyId: string;
  offerId: string;
  until: number;
}

/** Turns the candidate's token, or a ticket for staff's copy, into the offer behind it. */
@Injectable()
export class LinksService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
  ) {}

  async open(token: string): Promise<Opened> {
    const hash = hashToken(token);
    const link = found(await this.database.unscoped.offerLink.findUnique({ where: { hash } }), 'offer');
    const pdfPath = API_PREFIX + pathOf(signingApi.pdf, { token });
    return { ...(await this.load(link, link.retired)), pdfPath, hash };
  }

  /** Locks the offer, and refuses unless the link can still be answered at this very moment. */
  async holdOpen(db: Db, opened: Opened): Promise<OfferRow> {
    const offer = await lockOffer(db, opened.offer);
    const link = found(await db.offerLink.findFirst({ where: { hash: opened.hash ?? '' } }), 'offer');
    return requireOpen({ ...opened, offer, state: linkStateOf(stateOf(offer), link.retired) }).offer;
  }

  /** A ticket is not a token: no call that changes an offer accepts one. */
  copyLink({ companyId, id }: OfferRow): { url: string } {
    const ticket: CopyTicket = { companyId, offerId: id, until: Date.now() + COPY_MS };
    const sealed = this.vault.encrypt('offer copy', ticket).toString('base64url');
    return { url: this.config.publicLink(`/sign/copy/${sealed}`) };
  }

  async openCopy(ticket: string): Promise<Opened> {
    const pdfPath = API_PREFIX + pathOf(signingApi.copyPdf, { ticket });
    return { ...(await this.load(this.readTicket(ticket), false)), pdfPath };
  }

  private readTicket(sealed: string): CopyTicket {
    try {
      const ticket = this.vault.decrypt<CopyTicket>('offer copy', Buffer.from(sealed, 'base64url'));
      if (ticket.until > Date.now()) return ticket;
    } catch {
      // One that was tampered with is answered like an old one.
    }
    throw gone('link_expired', 'This copy has expired. Open it again from the offer in the app.');
  }

  private async load(link: Omit<CopyTicket, 'until'>, isRetired: boolean): Promise<Omit<Opened, 'pdfPath'>> {
    const db = this.database.of(link);
    const [offer, company] = await Promise.all([readOffer(db, link.offerId), db.company.findFirstOrThrow()]);
    const state = company.status === 'active' ? linkStateOf(stateOf(offer), isRetired) : 'unavailable';
    return { offer, state, companyName: company.name, locale: company.locale };
  }
}
