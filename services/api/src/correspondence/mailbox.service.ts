import { Injectable } from '@nestjs/common';
import type { ImapFlow, ImapFlowOptions } from 'imapflow';
import { bareHost } from '../config/bare-host';
import { Config } from '../config/config';
import { isLoopback } from '../config/loopback';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Vault } from '../secrets/vault';
import { RepliesService } from './replies.service';

const LARGEST_EMAIL = 40 * 1024 * 1024;
const MOST_PER_VISIT = 500;

export function imapOptions(imapUrl: string): ImapFlowOptions {
  const url = new URL(imapUrl);
  const secure = url.protocol === 'imaps:';
  return {
    host: bareHost(url.hostname),
    port: Number(url.port) || (secure ? 993 : 143),
    secure,
    // True refuses a server that offers no STARTTLS, before the password is sent.
    doSTARTTLS: !secure && !isLoopback(url.hostname),
    auth: { user: decodeURIComponent(url.username), pass: decodeURIComponent(url.password) },
    logger: false,
    disableAutoIdle: true,
    connectionTimeout: 10_000,
    socketTimeout: 60_000,
  };
}

/** Looks for new mail at IMAP_URL every minute. It changes nothing in the mailbox. */
@Injectable()
export class MailboxService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly replies: RepliesService,
    { settings: { IMAP_URL } }: Config,
    jobs: Jobs,
  ) {
    if (IMAP_URL) jobs.every('* * * * *', 'read-replies', () => this.visit(IMAP_URL));
  }

  private async visit(imapUrl: string): Promise<void> {
    const { ImapFlow } = await import('imapflow');
    const { host, username, pathname } = new URL(imapUrl);
    const client = new ImapFlow(imapOptions(imapUrl));
    // The call in progress rejects too; an unheard event would end the process.
    client.on('error', () => undefined);
    try {
      await client.connect();
      const folder = await client.mailboxOpen(decodeURIComponent(pathname.slice(1)) || 'INBOX', {
        readOnly: true,
      });
      // A rebuilt folder numbers its messages afresh, so it is read again from the start.
      const mailbox = this.vault.digest(
        'mailbox',
        [host, username, folder.path, folder.uidValidity].join(' '),
      );
      if (folder.exists > 0) await this.readNew(client, mailbox);
      await client.logout();
    } finally {
      client.close();
    }
  }

  private async readNew(client: ImapFlow, mailbox: string): Promise<void> {
    const { mailboxMark } = this.database.unscoped;
    const after = Number((await mailboxMark.findUnique({ where: { mailbox } }))?.lastUid ?? 0);
    // `N:*` always matches the last message, even an old one.
    const uids = ((await client.search({ uid: `${after + 1}:*` }, { uid: true })) || []).filter(
      (uid) => uid > after,
    );
    for (const lastUid of uids.sort((a, b) => a - b).slice(0, MOST_PER_VISIT)) {
      await this.readOne(client, String(lastUid));
      await mailboxMark.upsert({ where: { mailbox }, create: { mailbox, lastUid }, update: { lastUid } });
    }
  }

  private async readOne(client: ImapFlow, uid: string): Promise<void> {
    const head = await client.fetchOne(uid, { headers: true, size: true, internalDate: true }, { uid: true });
    if (!head || !head.headers) return;
    await this.replies.receive({
      headers: head.headers,
      at: new Date(head.internalDate ?? Date.now()),
      source: async () => {
        if ((head.size ?? 0) > LARGEST_EMAIL) return undefined;
        const whole = await client.fetchOne(uid, { source: true }, { uid: true });
        return whole ? whole.source : undefined;
      },
    });
  }
}
