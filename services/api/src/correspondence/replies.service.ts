import { field, isRefusal, LIMITS } from '@hiring/shared/api';
import { listed } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import type { ParsedMail } from 'mailparser';
import { lockCandidate } from '../candidates/access';
import { stillRecruiting } from '../candidates/still-recruiting';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { COMPANY } from '../database/scope';
import { DocumentsService, type StoredUpload } from '../documents/documents.service';
import { UploadsService } from '../documents/uploads.service';
import { log } from '../logging/log';
import { emailIdIn } from '../mail/courier';
import { NotifierService } from '../notifications/notifier.service';
import { Vault } from '../secrets/vault';
import { addToTimeline } from '../timeline/add-to-timeline';
import { withoutTokens } from './without-tokens';

const MOST_ATTACHMENTS = 20;
const UNREAD = 'This reply is too large or too damaged to show here. Read it in the mailbox.';

export interface Incoming {
  headers: Buffer;
  at: Date;
  /** Fetched only for a reply to one of our emails. Empty if it is too large. */
  source: () => Promise<Buffer | undefined>;
}

/** The conversation that a reply belongs to. */
interface Thread {
  companyId: string;
  candidateId: string;
  applicationId: string | null;
  authorId: string | null;
}

async function parse(source: Buffer | undefined): Promise<ParsedMail | undefined> {
  if (!source) return undefined;
  const { simpleParser } = await import('mailparser');
  const options = { skipTextToHtml: true, skipImageLinks: true, maxHtmlLengthToParse: 2_000_000 };
  return simpleParser(source, options).catch(() => void log.warn('an incoming email could not be parsed'));
}

async function wordsOf({ text, html }: ParsedMail): Promise<string> {
  // mailparser makes text of HTML only where HTML is the whole message.
  if (text?.trim() || !html) return text ?? '';
  return (await import('html-to-text')).convert(html, { wordwrap: false, limits: { maxDepth: 200 } });
}

/** Files a candidate's reply by the email that it answers. A sender's address proves nothing, and routes nothing. */
@Injectable()
export class RepliesService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly uploads: UploadsService,
    private readonly documents: DocumentsService,
    private readonly notifier: NotifierService,
  ) {}

  async receive({ headers, at, source }: Incoming): Promise<void> {
    const head = await parse(headers);
    const thread = head && (await this.threadOf(head));
    if (!head || !thread) return;
    const { companyId, candidateId, applicationId } = thread;
    const digest = this.vault.digest('reply', `${companyId} ${head.messageId ?? headers.toString()}`);
    if (await this.database.of(thread).filedReply.findUnique({ where: { digest } })) return;

    const whole = await parse(await source());
    const { kept, refused } = await this.store(thread, whole?.attachments ?? []);
    const words = whole ? await wordsOf(whole) : UNREAD;
    const sender = head.from?.value[0]?.address?.toLowerCase() || 'an unknown address';

    await this.database.transaction(thread, async (db) => {
      const candidate = await lockCandidate(db, candidateId);
      if (candidate.deletedAt) return;
      const { count } = await db.filedReply.createMany({ data: { digest, companyId }, skipDuplicates: true });
      if (count === 0) return;
      const parts = [
        sender !== candidate.email && `Sent from ${sender}, which is not the candidate's address.`,
        this.cleaned(words, LIMITS.noteChars),
        kept.length > 0 && `Added to Documents: ${listed(kept.map(({ fileName }) => fileName))}.`,
        refused.length > 0 &&
          `Left in the mailbox, as only PDF and DOCX files up to 10 MB are kept: ${listed(refused)}.`,
      ];
      const subject = this.cleaned(head.subject ?? '', 300) || null;
      const body = parts.filter(Boolean).join('\n\n').replaceAll('\0', '');
      await addToTimeline(db, { candidateId, applicationId, type: 'email_in', subject, body, at });
      for (const file of kept)
        await this.documents.attach(db, { ...file, candidateId, applicationId, kind: 'other' });
      await this.notifier.notify(db, {
        topic: 'applicant',
        to: await stillRecruiting(db, thread.authorId),
        title: `${candidate.name} replied`,
        body: subject ?? 'Their reply is on the timeline.',
        path: `/candidates/${candidateId}?tab=timeline`,
        candidateId,
      });
    });
  }

  private cleaned(text: string, most: number): string {
    const safe = withoutTokens(
      text.slice(0, most * 2).replaceAll('\0', ''),
      this.config.settings.PUBLIC_URL,
    ).trim();
    // Through bytes, so that a character cut in half does not make the text unstorable.
    return Buffer.from(safe.length > most ? `${safe.slice(0, most)}…` : safe).toString();
  }

  /** The nearest email of ours in the reply's ancestry decides, and it must have gone to a candidate. */
  private async threadOf({ inReplyTo, references = [] }: ParsedMail): Promise<Thread | undefined> {
    const ids = [inReplyTo ?? '', ...[references].flat().reverse()].map(emailIdIn);
    const emailId = ids.find((id) => field.id.safeParse(id).success);
    if (!emailId) return undefined;
    const { unscoped } = this.database;
    const entry = await unscoped.timelineEntry.findFirst({ where: { emailId } });
    if (entry) {
      // A reply to an offer can quote its pay, which the application's hiring team may not read.
      const [answersOffer] = await this.database.of(entry).sql`
        SELECT FROM "Offer" o JOIN "OfferEvent" e ON e."offerId" = o.id
        WHERE o."companyId" = ${COMPANY} AND o."applicationId" = ${entry.applicationId}::uuid AND e."emailId" = ${emailId}::uuid`;
      return answersOffer ? { ...entry, applicationId: null } : entry;
    }
    const { to, candidateId } = (await unscoped.email.findUnique({ where: { id: emailId } })) ?? {};
    const candidate =
      candidateId && (await unscoped.candidate.findFirst({ where: { id: candidateId, email: to } }));
    if (!candidate) return undefined;
    return { companyId: candidate.companyId, candidateId: candidate.id, applicationId: null, authorId: null };
  }

  private async store(
    thread: Thread,
    attachments: ParsedMail['attachments'],
  ): Promise<{ kept: StoredUpload[]; refused: string[] }> {
    const [kept, refused]: [StoredUpload[], string[]] = [[], []];
    // Pictures inside the text, such as a signature's logo, are not attachments.
    const files = attachments.filter(
      ({ related, contentType }) => !(related && contentType.startsWith('image/')),
    );
    for (const { filename = 'attachment', content } of files.slice(0, MOST_ATTACHMENTS)) {
      const name = this.cleaned(filename, 150);
      try {
        kept.push(await this.uploads.store(thread, { name, bytes: content }));
      } catch (error) {
        if (!isRefusal(error) || error.status >= 500) throw error;
        refused.push(name);
      }
    }
    if (files.length > MOST_ATTACHMENTS) refused.push(`${files.length - MOST_ATTACHMENTS} more`);
    return { kept, refused };
  }
}
