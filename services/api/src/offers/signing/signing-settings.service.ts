import { Injectable } from '@nestjs/common';
import { Database, type InCompany } from '../../database/database';

interface Settings {
  requireCode: boolean;
}

@Injectable()
export class SigningSettingsService {
  constructor(private readonly database: Database) {}

  async read(company: InCompany): Promise<Settings> {
    return (await this.database.of(company).signingSettings.findFirst()) ?? { requireCode: false };
  }

  save({ companyId }: InCompany, settings: Settings): Promise<Settings> {
    return this.database
      .of({ companyId })
      .signingSettings.upsert({ where: { companyId }, create: { companyId, ...settings }, update: settings });
  }
}
