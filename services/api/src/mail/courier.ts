import type { Delivery } from '@hiring/shared/mail';
import { Injectable } from '@nestjs/common';
import nodemailer, { type SendMailOptions } from 'nodemailer';
import addressparser from 'nodemailer/lib/addressparser';
import { Config } from '../config/config';
import { log } from '../logging/log';
import { OutsideService } from '../jobs/outside-service';
import { Files } from '../storage/files';
import { toHtml, toText } from './layout';
import type { Message } from './message';
import { Outbox } from './outbox';
import { handOver, isFinal } from './smtp';

/** The id of our email that a Message-ID, In-Reply-To or References value names. */
export function emailIdIn(header: string): string | undefined {
  return /<([0-9a-f-]{36})\.hiring@/.exec(header)?.[1];
}

/** Hands one email to the mail server, or to the outbox folder if there is none. */
@Injectable()
export class Courier {
  readonly outbox: Outbox;
  readonly service = new OutsideService('mail_unavailable', 'mail server');

  constructor(
    private readonly config: Config,
    private readonly files: Files,
  ) {
    this.outbox = new Outbox(config.settings.DATA_DIR);
  }

  /** Throws if it is worth trying again. */
  async deliver(id: string, message: Message): Promise<Delivery> {
    const { SMTP_URL } = this.config.settings;
    const email = await this.compose(id, message);
    try {
      if (!SMTP_URL) return await this.keep(id, email, message);
      const refusal = await this.service.call(() => handOver(SMTP_URL, email));
      if (refusal) throw refusal;
      return 'sent';
    } catch (err) {
      if (!isFinal(err as Error)) throw err;
      log.warn({ err, emailId: id }, 'an email was refused');
      return 'failed';
    }
  }

  private async keep(id: string, email: SendMailOptions, { to, action }: Message): Promise<Delivery> {
    const composer = nodemailer.createTransport({ streamTransport: true, buffer: true, newline: 'windows' });
    await this.outbox.keep(id, (await composer.sendMail(email)).message as Buffer);
    // For the person at the terminal only: anywhere else, this output is a log, and logs hold no links.
    if (action && process.stdout.isTTY && !this.config.settings.demo) {
      console.log(`Not delivered, as email is not set up. Pass this link to ${to.email}:\n  ${action.url}`);
    }
    return 'not_set_up';
  }

  private async compose(id: string, message: Message): Promise<SendMailOptions> {
    const [sender] = addressparser(this.config.settings.MAIL_FROM, { flatten: true });
    const address = sender?.address ?? '';
    const attachments = (message.attachments ?? []).map(async ({ name, mime, key }) => ({
      filename: name,
      contentType: mime,
      content: await this.files.read(key),
    }));
    return {
      // The same on every try, so that mail programs drop a repeat.
      messageId: `<${id}.hiring@${address.split('@').at(-1)}>`,
      from: { name: message.from ?? (sender?.name || 'Hiring'), address },
      to: { name: message.to.name ?? '', address: message.to.email },
      replyTo: message.replyTo,
      subject: message.subject,
      text: toText(message),
      html: toHtml(message),
      textEncoding: 'quoted-printable',
      attachments: await Promise.all(attachments),
      icalEvent: message.invitation,
    };
  }
}
