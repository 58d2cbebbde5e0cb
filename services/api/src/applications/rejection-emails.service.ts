import { fillRejection, type RejectionEmail } from '@hiring/shared/candidates';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { replyAddress } from '../correspondence/reply-address';
import type { Db } from '../database/scope';
import { Mail } from '../mail/mail';

export interface Applicant {
  /** The application's. */
  id: string;
  candidateId: string;
  name: string;
  email: string;
  deletedAt: Date | null;
  job: string;
}

@Injectable()
export class RejectionEmailsService {
  constructor(
    private readonly config: Config,
    private readonly mail: Mail,
  ) {}

  /** Queued together, since closing a requisition can reject thousands. */
  async send(db: Db, actorId: string, rejected: Applicant[], template: RejectionEmail): Promise<void> {
    const { company, ...actor } = await db.member.findUniqueOrThrow({
      where: { id: actorId },
      include: { company: true },
    });
    const letters = rejected
      .filter(({ deletedAt }) => !deletedAt)
      .map((person) => ({
        ...person,
        subject: fillRejection(template.subject, person),
        body: fillRejection(template.body, person),
      }));
    const queued = await this.mail.queueAll(
      db,
      letters.map(({ name, email, candidateId, subject, body }) => ({
        to: { name, email },
        from: company.name,
        replyTo: replyAddress(this.config, actor),
        subject,
        paragraphs: body.split(/\n\s*\n/),
        candidateId,
      })),
    );
    await db.timelineEntry.createMany({
      data: letters.map(({ id, candidateId, subject, body }, at) => ({
        companyId: db.companyId,
        candidateId,
        applicationId: id,
        type: 'email_out',
        subject,
        body,
        emailId: queued[at]?.id,
        authorId: actorId,
      })),
    });
  }
}
