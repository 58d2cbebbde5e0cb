import type { Delivery } from '@hiring/shared/mail';
import { Injectable } from '@nestjs/common';
import { v7 as newId } from 'uuid';
import { Config } from '../config/config';
import { Database, type UnscopedDb } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Email, Prisma } from '../generated/client';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs, type Attempt } from '../jobs/jobs';
import { Vault } from '../secrets/vault';
import { Courier } from './courier';
import type { Message } from './message';

const sendEmail = defineJob<{ emailId: string }>('send-email');
const dropFromOutbox = defineJob<{ emailIds: string[] }>('drop-from-outbox');

export interface QueuedEmail {
  id: string;
  delivery: Delivery;
}

@Injectable()
export class Mail {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly courier: Courier,
    jobs: Jobs,
    events: Events,
  ) {
    jobs.handle(sendEmail, ({ emailId }, attempt) => this.send(emailId, attempt));
    jobs.handle(dropFromOutbox, ({ emailIds }) =>
      Promise.all(emailIds.map((id) => courier.outbox.remove(id))),
    );
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.email.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
    events.on('candidateErased', (db, { candidateId }) => this.erase(db, { candidateId }));
  }

  get isSetUp(): boolean {
    return Boolean(this.config.settings.SMTP_URL);
  }

  /** Queues an email in the caller's transaction. */
  async queue(db: Db | UnscopedDb, message: Message): Promise<QueuedEmail> {
    return (await this.queueAll(db, [message]))[0] as QueuedEmail;
  }

  async queueAll(db: Db | UnscopedDb, messages: Message[]): Promise<QueuedEmail[]> {
    if (messages.length === 0) return [];
    const delivery: Delivery = this.isSetUp ? 'waiting' : 'not_set_up';
    const data = messages.map((message) => ({
      id: newId(),
      to: message.to.email,
      candidateId: message.candidateId,
      content: this.vault.encrypt('email', message),
      delivery,
    }));
    await db.email.createMany({ data });
    await enqueue(
      db,
      sendEmail,
      data.map(({ id }) => ({ emailId: id })),
      // A code lasts minutes, and must not wait behind a large mailing.
      { urgent: messages.some(({ code }) => code) },
    );
    return data.map(({ id }) => ({ id, delivery }));
  }

  /** A look-up of how each of these emails has fared. */
  async deliveries(db: Db, ids: (string | null)[]): Promise<(id: string | null) => Delivery | null> {
    const known = ids.filter((id) => id !== null);
    const emails = known.length
      ? await db.email.findMany({ where: { id: { in: known } }, select: { id: true, delivery: true } })
      : [];
    return (id) => emails.find((email) => email.id === id)?.delivery ?? null;
  }

  /** Stops an email that has not left yet, such as one whose link has just died. */
  async cancel(db: Db, id: string): Promise<void> {
    await db.email.deleteMany({ where: { id, delivery: 'waiting' } });
  }

  /** Removes emails whether they are queued, sent or in the outbox folder. */
  async erase(db: Db | UnscopedDb, where: Prisma.EmailWhereInput): Promise<void> {
    const emailIds = (await db.email.findMany({ where, select: { id: true } })).map(({ id }) => id);
    await db.email.deleteMany({ where: { id: { in: emailIds } } });
    await enqueue(db, dropFromOutbox, { emailIds });
  }

  private async deliver(id: string, content: Uint8Array): Promise<Delivery> {
    return this.courier.deliver(id, this.vault.decrypt('email', content));
  }

  private async send(id: string, { isLast }: Attempt): Promise<void> {
    // Most changes send an email, so these two go straight to the driver.
    const { pool } = this.database;
    const [email] = (await pool.query<Email>('SELECT content FROM "Email" WHERE id = $1', [id])).rows;
    if (!email?.content) return;
    const delivery = await this.deliver(id, email.content).catch((error: unknown) => {
      if (!isLast) throw error;
      return 'failed' as const;
    });
    const { rowCount } = await pool.query('UPDATE "Email" SET delivery = $2, content = NULL WHERE id = $1', [
      id,
      delivery,
    ]);
    // It was erased while it was being written.
    if (rowCount === 0) await this.courier.outbox.remove(id);
  }
}
