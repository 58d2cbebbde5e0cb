import { channelsFor, type Preferences, type Topic } from '@hiring/shared/notifications';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { anyOf, COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { Member } from '../generated/client';
import { Mail } from '../mail/mail';
import type { Message } from '../mail/message';

export interface Notice extends Pick<Message, 'quote' | 'facts' | 'candidateId'> {
  topic: Topic;
  /** Member ids. Repeats, gaps and deactivated members are passed over. */
  to: (string | null | undefined)[];
  /** Whoever caused it, and needs no telling. */
  except?: string | null;
  title: string;
  body: string;
  /** The screen of the staff app that it leads to, such as `/requisitions/ID`. */
  path: string;
}

/** Tells members of an event in their inbox and by email, as each has chosen. */
@Injectable()
export class NotifierService {
  constructor(
    private readonly config: Config,
    private readonly mail: Mail,
    events: Events,
  ) {
    events.on(
      'candidatesMerged',
      (db, { fromId, intoId }) =>
        db.sql`
        UPDATE "Notification" SET "candidateId" = ${intoId}::uuid, path = replace(path, ${fromId}, ${intoId})
        WHERE "companyId" = ${COMPANY} AND "candidateId" = ${fromId}::uuid`,
    );
    events.on('candidateErased', (db, { candidateId }) =>
      db.notification.deleteMany({ where: { candidateId } }),
    );
    events.on('memberErased', (db, { memberId }) => db.notification.deleteMany({ where: { memberId } }));
  }

  /** Marks notices as read once what they ask for is no longer needed. */
  async retire(db: Db, { topics, to, path }: { topics: Topic[]; to: string[]; path: string }): Promise<void> {
    await db.prepared`
      UPDATE "Notification" SET "readAt" = now()
      WHERE "companyId" = ${COMPANY} AND "memberId" = ${anyOf(to)} AND "readAt" IS NULL
        AND path = ${path} AND topic = ANY (${topics}::text[])`;
  }

  async notify(
    db: Db,
    { topic, to, except, title, body, path, quote, facts, candidateId }: Notice,
  ): Promise<void> {
    const ids = to.filter((id) => typeof id === 'string').filter((id) => id !== except);
    if (ids.length === 0) return;
    const members = await db.prepared<Pick<Member, 'id' | 'companyId' | 'name' | 'email' | 'notifications'>>`
      SELECT id, "companyId", name, email, notifications FROM "Member"
      WHERE "companyId" = ${COMPANY} AND id = ${anyOf(ids)} AND active`;
    const wanting = (channel: 'inbox' | 'email'): typeof members =>
      members.filter((member) => channelsFor(member.notifications as Preferences, topic)[channel]);

    await db.notification.createMany({
      data: wanting('inbox').map(({ id, companyId }) => ({
        companyId,
        memberId: id,
        topic,
        title,
        body,
        path,
        candidateId,
      })),
    });
    await this.mail.queueAll(
      db,
      wanting('email').map(({ name, email }) => ({
        to: { name, email },
        subject: title,
        heading: title,
        paragraphs: [body],
        quote,
        facts,
        action: { label: 'Open in Hiring', url: this.config.appLink(path) },
        footnote: 'Choose which emails you get under Settings, Notifications.',
        candidateId,
      })),
    );
  }
}
