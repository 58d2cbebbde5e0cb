import { authApi, companyApi, serverApi } from '@hiring/shared/accounts';
import { Controller } from '@nestjs/common';
import { SessionsService } from '../auth/sessions.service';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { Mail } from '../mail/mail';
import { CompaniesService } from './companies.service';

@Controller()
export class CompaniesController {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly companies: CompaniesService,
    private readonly sessions: SessionsService,
    private readonly mail: Mail,
  ) {}

  @Route(serverApi.about)
  async about(): Reply<typeof serverApi.about> {
    const needsSetup = await this.companies.needsSetup();
    return { needsSetup, mailIsSetUp: this.mail.isSetUp, demo: this.config.settings.demo };
  }

  @Route(serverApi.timeZones)
  timeZones(): Reply<typeof serverApi.timeZones> {
    return Promise.resolve({ items: ['UTC', ...Intl.supportedValuesOf('timeZone')] });
  }

  @Route(authApi.setUp)
  async setUp({ body }: Call<typeof authApi.setUp>): Reply<typeof authApi.setUp> {
    const { userId } = await this.companies.setUp(body.token, body);
    return this.sessions.open(userId);
  }

  @Route(companyApi.update)
  update({ caller, body }: Call<typeof companyApi.update>): Reply<typeof companyApi.update> {
    return this.database.of(caller).company.update({ where: { id: caller.companyId }, data: body });
  }
}
