import { NO_COMPANY_TEXT, type CompanyText, type Employer } from '@hiring/shared/drafting';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import type { Caller } from '../http/caller';

@Injectable()
export class CompanyTextService {
  constructor(private readonly database: Database) {}

  async employer(caller: Caller): Promise<Employer> {
    const text = await this.database.of(caller).postingText.findFirst();
    return { ...NO_COMPANY_TEXT, ...text, ...caller.company };
  }

  save(caller: Caller, text: CompanyText): Promise<CompanyText> {
    const { companyId } = caller;
    return this.database
      .of(caller)
      .postingText.upsert({ where: { companyId }, create: { companyId, ...text }, update: text });
  }
}
