import { found, gone, type Page, type PageQuery } from '@hiring/shared/api';
import type { careersApi } from '@hiring/shared/careers';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database, type InCompany } from '../database/database';
import { pageById } from '../database/paging';
import type { Db } from '../database/scope';
import type { Prisma } from '../generated/client';
import type { Reply } from '../http/route';

export interface Employer extends InCompany {
  name: string;
  slug: string;
  locale: string;
}

type Listed = Prisma.RequisitionGetPayload<{ include: { department: true } }>;
type Posting = Awaited<Reply<typeof careersApi.job>>;

export const NOT_HIRING = 'This job is not taking applications.';

/** A confidential search, or one that never opened, does not exist for the public. */
export async function listedJob(db: Db, id: string): Promise<Listed> {
  const where = { id, listed: true, openedAt: { not: null } };
  return found(await db.requisition.findFirst({ where, include: { department: true } }), 'job');
}

/** What the public may read of a company and its jobs. */
@Injectable()
export class PostingsService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
  ) {}

  async employer(slug: string): Promise<Employer> {
    const company = await this.database.unscoped.company.findFirst({
      where: { slug: slug.toLowerCase(), status: 'active' },
    });
    const { id, ...rest } = found(company, 'company');
    return { companyId: id, ...rest };
  }

  async jobs(employer: Employer, query: PageQuery): Promise<Page<Posting>> {
    const { items, nextCursor } = await pageById(query, 'desc', (page) =>
      this.database.of(employer).requisition.findMany({
        ...page,
        where: { ...page.where, status: 'open', listed: true },
        include: { department: true },
      }),
    );
    return { items: items.map((job) => this.posting(employer, job)), nextCursor };
  }

  async job(employer: Employer, id: string): Promise<Posting> {
    const job = await listedJob(this.database.of(employer), id);
    if (job.status !== 'open') throw gone('not_hiring', NOT_HIRING);
    return this.posting(employer, job);
  }

  private posting(employer: Employer, job: Listed): Posting {
    const { id, title, location, country, workplace, employmentType, descriptionHtml } = job;
    const { salaryMin: min, salaryMax: max } = job;
    return {
      ...{ id, title, location, country, workplace, employmentType, descriptionHtml },
      url: this.config.publicLink(`/careers/${employer.slug}/${id}`),
      department: job.department?.name ?? null,
      pay: job.publishPay && min && max ? { min, max, currency: job.currency, period: job.payPeriod } : null,
      postedAt: job.openedAt ?? job.createdAt,
    };
  }
}
