import {
  standardPrivacyNotice,
  type careersApi,
  type CareersPage,
  type CareersSettings,
} from '@hiring/shared/careers';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database, type InCompany } from '../database/database';
import type { Caller } from '../http/caller';
import type { Reply } from '../http/route';
import type { Employer } from './postings.service';

/** The careers page's own texts, as the public reads them and an admin writes them. */
@Injectable()
export class CareersPageService {
  constructor(
    private readonly database: Database,
    private readonly config: Config,
  ) {}

  async read(employer: Employer): Promise<CareersPage> {
    const { intro, privacyNotice } = await this.texts(employer);
    return {
      ...employer,
      url: this.url(employer),
      intro,
      privacyNotice: privacyNotice || standardPrivacyNotice(employer.name),
    };
  }

  async settings(caller: Caller): Reply<typeof careersApi.settings> {
    return {
      ...(await this.texts(caller)),
      url: this.url(caller.company),
      standardNotice: standardPrivacyNotice(caller.company.name),
    };
  }

  async saveSettings(caller: Caller, texts: CareersSettings): Reply<typeof careersApi.settings> {
    const { companyId } = caller;
    await this.database
      .of(caller)
      .careersSettings.upsert({ where: { companyId }, create: { companyId, ...texts }, update: texts });
    return this.settings(caller);
  }

  private async texts(company: InCompany): Promise<CareersSettings> {
    return (await this.database.of(company).careersSettings.findFirst()) ?? { intro: '', privacyNotice: '' };
  }

  private url({ slug }: { slug: string }): string {
    return this.config.publicLink(`/careers/${slug}`);
  }
}
