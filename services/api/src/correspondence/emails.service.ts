import type { timelineEntrySchema } from '@hiring/shared/candidates';
import type { emailSchema } from '@hiring/shared/correspondence';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { lockCandidate, namedApplication, refuseErased } from '../candidates/access';
import { Config } from '../config/config';
import { Database } from '../database/database';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { addToTimeline } from '../timeline/add-to-timeline';
import { replyAddress } from './reply-address';

@Injectable()
export class EmailsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly mail: Mail,
  ) {}

  send(
    caller: Caller,
    candidateId: string,
    { subject, body, ...named }: z.output<typeof emailSchema>,
  ): Promise<z.input<typeof timelineEntrySchema>> {
    return this.database.transaction(caller, async (db) => {
      const candidate = await lockCandidate(db, candidateId);
      refuseErased(candidate);
      const applicationId = await namedApplication(db, caller, candidateId, named.applicationId);
      const { id: emailId, delivery } = await this.mail.queue(db, {
        to: { name: candidate.name, email: candidate.email },
        from: caller.company.name,
        replyTo: replyAddress(this.config, caller),
        subject,
        paragraphs: body.split(/\n\s*\n/),
        footnote: `Sent by ${caller.name} at ${caller.company.name}. You can reply to this email.`,
        candidateId,
      });
      const entry = { candidateId, applicationId, subject, body, emailId, authorId: caller.id };
      return {
        ...(await addToTimeline(db, { ...entry, type: 'email_out' })),
        authorName: caller.name,
        delivery,
      };
    });
  }
}
