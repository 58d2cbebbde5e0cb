import { found, gone } from '@hiring/shared/api';
import { DELETION_LINK_HOURS, type DeletionConfirmation } from '@hiring/shared/deletion';
import { dayIn } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { addHours } from 'date-fns/addHours';
import { lockCandidate } from '../candidates/access';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { Company, DeletionLink } from '../generated/client';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { Mail } from '../mail/mail';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { hashToken, newToken } from '../secrets/tokens';
import { DeletionRequestsService } from './deletion-requests.service';

const BY_NETWORK: RateLimit = { what: 'deletion requests from this network', max: 60, minutes: 60 };
const BY_ADDRESS: RateLimit = { what: 'deletion requests for this address', max: 5, minutes: 60 };

const mailLink = defineJob<{ companyId: string; candidateId: string | null }>('mail-deletion-link');

const deadLink = (): Error =>
  gone('link_expired', 'This link has expired, or the data has already been deleted.');

/** An applicant's own request, which counts once they confirm it from their mailbox. */
@Injectable()
export class ApplicantRequestsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly requests: DeletionRequestsService,
    private readonly limits: RateLimits,
    private readonly mail: Mail,
    events: Events,
    jobs: Jobs,
  ) {
    jobs.handle(mailLink, async ({ companyId, candidateId }) => {
      if (candidateId) await database.transaction({ companyId }, (db) => this.sendLink(db, candidateId));
    });
    events.on('candidatesMerged', (db, { fromId, intoId }) =>
      db.deletionLink.updateMany({ where: { candidateId: fromId }, data: { candidateId: intoId } }),
    );
  }

  async company(slug: string): Promise<Company> {
    return found(await this.database.unscoped.company.findUnique({ where: { slug } }), 'company');
  }

  /** Known and unknown addresses take the same steps, so the time of the answer tells nothing either. */
  async ask(slug: string, email: string, network: string): Promise<void> {
    const { id: companyId } = await this.company(slug);
    await this.limits.spend(BY_NETWORK, network);
    await this.limits.spend(BY_ADDRESS, `${companyId} ${email}`);
    const db = this.database.of({ companyId });
    const [candidate] = await db.sql<{ id: string }>`
      SELECT id FROM "Candidate" WHERE "companyId" = ${COMPANY}
        AND (email = ${email} OR "mergedEmails" <> '{}' AND "mergedEmails" @> ARRAY[${email}::text])
      ORDER BY email <> ${email}`;
    await enqueue(db, mailLink, { companyId, candidateId: candidate?.id ?? null });
  }

  async read(token: string): Promise<DeletionConfirmation> {
    const link = await this.live(token);
    const db = this.database.of(link);
    const { name, timeZone } = await db.company.findFirstOrThrow();
    const request = await db.deletionRequest.findFirst({
      where: { candidateId: link.candidateId, requestedBy: null },
    });
    return { companyName: name, dueDay: request && dayIn(request.dueAt, timeZone) };
  }

  async confirm(token: string): Promise<DeletionConfirmation> {
    const { companyId, candidateId } = await this.live(token);
    await this.database.transaction({ companyId }, async (db) => {
      if ((await lockCandidate(db, candidateId)).deletedAt) throw deadLink();
      await this.requests.open(db, { candidateId }, null);
    });
    return this.read(token);
  }

  private async live(token: string): Promise<DeletionLink> {
    const link = await this.database.unscoped.deletionLink.findUnique({ where: { hash: hashToken(token) } });
    if (!link || link.expiresAt <= new Date()) throw deadLink();
    return link;
  }

  private async sendLink(db: Db, candidateId: string): Promise<void> {
    if ((await db.candidate.count({ where: { id: candidateId } })) === 0) return;
    const candidate = await lockCandidate(db, candidateId);
    if (candidate.deletedAt) return;
    const { id: companyId, name } = await db.company.findFirstOrThrow();
    const { token, hash } = newToken();
    const expiresAt = addHours(new Date(), DELETION_LINK_HOURS);
    await db.deletionLink.create({ data: { hash, companyId, candidateId, expiresAt } });
    await this.mail.queue(db, {
      to: { name: candidate.name, email: candidate.email },
      from: name,
      subject: `Confirm that ${name} should delete your data`,
      heading: 'Delete your data?',
      paragraphs: [
        `Someone asked ${name} to delete the applications, files and messages that it holds for this address.`,
        `If that was you, confirm it within ${DELETION_LINK_HOURS} hours.`,
      ],
      action: { label: 'Review and confirm', url: this.config.publicLink(`/erase/${token}`) },
      footnote: 'If it was not you, ignore this email and nothing changes.',
      candidateId,
    });
  }
}
