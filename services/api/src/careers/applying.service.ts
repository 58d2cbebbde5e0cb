import { conflict } from '@hiring/shared/api';
import type { ApplicationForm } from '@hiring/shared/careers';
import { Injectable } from '@nestjs/common';
import { holdJob, IntakeService } from '../applications/intake.service';
import { stillRecruiting } from '../candidates/still-recruiting';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { DocumentsService } from '../documents/documents.service';
import { UploadsService } from '../documents/uploads.service';
import type { Upload } from '../http/route';
import { Mail } from '../mail/mail';
import type { Message } from '../mail/message';
import { NotifierService } from '../notifications/notifier.service';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { addToTimeline } from '../timeline/add-to-timeline';
import { listedJob, NOT_HIRING, type Employer } from './postings.service';

const BY_NETWORK: RateLimit = { what: 'applications from this network', max: 100, minutes: 60 };
const BY_EMAIL: RateLimit = { what: 'applications with this email address', max: 10, minutes: 60 };

export interface Submission {
  form: ApplicationForm;
  cv: Upload;
  network: string;
}

function requireOpen({ status }: { status: string }): void {
  if (status !== 'open') throw conflict('not_hiring', NOT_HIRING);
}

@Injectable()
export class ApplyingService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
    private readonly limits: RateLimits,
    private readonly uploads: UploadsService,
    private readonly documents: DocumentsService,
    private readonly intake: IntakeService,
    private readonly mail: Mail,
    private readonly notifier: NotifierService,
  ) {}

  /** The reply and the email hold only what was sent, so neither tells whether the address was known. */
  async apply(employer: Employer, jobId: string, { form, cv, network }: Submission): Promise<void> {
    const job = await listedJob(this.database.of(employer), jobId);
    requireOpen(job);
    await this.limits.spend(BY_NETWORK, `${employer.companyId} ${network}`);
    await this.limits.spend(BY_EMAIL, `${employer.companyId} ${form.email}`);
    const stored = await this.uploads.store(employer, cv);

    await this.database.transaction(employer, async (db) => {
      requireOpen(await holdJob(db, jobId));
      const { candidate, application, isRepeat } = await this.intake.receive(db, {
        ...form,
        source: 'careers_page',
        requisitionId: jobId,
      });
      const ids = { candidateId: candidate.id, applicationId: application.id };
      await this.documents.attach(db, { ...stored, ...ids, kind: 'cv' });
      await addToTimeline(db, {
        ...ids,
        type: 'system',
        body: 'Agreed to the privacy notice on the careers page.',
      });

      const message = this.confirmation(employer, job.title, form.email);
      const email = await this.mail.queue(db, { ...message, candidateId: candidate.id });
      const body = message.paragraphs.join('\n\n');
      await addToTimeline(db, {
        ...ids,
        type: 'email_out',
        subject: message.subject,
        body,
        emailId: email.id,
      });
      const [inCharge = job.requesterId] = await stillRecruiting(db, job.recruiterId);
      await this.notifier.notify(db, {
        topic: 'applicant',
        to: [inCharge, job.hiringManagerId],
        title: `${candidate.name} applied${isRepeat ? ' again' : ''}`,
        body: `For ${job.title}, on the careers page.`,
        path: `/candidates/${candidate.id}?applicationId=${application.id}`,
        candidateId: candidate.id,
      });
    });
  }

  /** Anyone can type any address, so none of their words go into the email. */
  private confirmation({ name, slug }: Employer, title: string, email: string): Message {
    return {
      to: { email },
      from: name,
      subject: `We have your application for ${title}`,
      heading: 'Thank you for applying',
      paragraphs: [
        `${name} has received your application and CV for ${title}.`,
        'The hiring team will read it, and will write to you at this address.',
      ],
      footnote: `If you did not apply, or want your data deleted, go to ${this.config.publicLink(`/privacy/${slug}`)}`,
    };
  }
}
