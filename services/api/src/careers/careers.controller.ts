import { careersApi as api } from '@hiring/shared/careers';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { networkOf } from '../rate-limits/rate-limits';
import { ApplyingService } from './applying.service';
import { CareersPageService } from './careers-page.service';
import { PostingsService } from './postings.service';

@Controller()
export class CareersController {
  constructor(
    private readonly postings: PostingsService,
    private readonly pages: CareersPageService,
    private readonly applying: ApplyingService,
  ) {}

  @Route(api.page)
  async page({ params }: Call<typeof api.page>): Reply<typeof api.page> {
    return this.pages.read(await this.postings.employer(params.slug));
  }

  @Route(api.jobs)
  async jobs({ params, query }: Call<typeof api.jobs>): Reply<typeof api.jobs> {
    return this.postings.jobs(await this.postings.employer(params.slug), query);
  }

  @Route(api.job)
  async job({ params }: Call<typeof api.job>): Reply<typeof api.job> {
    return this.postings.job(await this.postings.employer(params.slug), params.id);
  }

  @Route(api.apply)
  async apply({ params, body, file, request }: Call<typeof api.apply>): Reply<typeof api.apply> {
    const employer = await this.postings.employer(params.slug);
    await this.applying.apply(employer, params.id, { form: body, cv: file, network: networkOf(request) });
  }

  @Route(api.settings)
  settings({ caller }: Call<typeof api.settings>): Reply<typeof api.settings> {
    return this.pages.settings(caller);
  }

  @Route(api.saveSettings)
  saveSettings({ caller, body }: Call<typeof api.saveSettings>): Reply<typeof api.saveSettings> {
    return this.pages.saveSettings(caller, body);
  }
}
