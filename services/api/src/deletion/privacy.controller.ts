import { privacyApi as api } from '@hiring/shared/deletion';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { networkOf } from '../rate-limits/rate-limits';
import { ApplicantRequestsService } from './applicant-requests.service';

@Controller()
export class PrivacyController {
  constructor(private readonly applicants: ApplicantRequestsService) {}

  @Route(api.company)
  async company({ params }: Call<typeof api.company>): Reply<typeof api.company> {
    return { companyName: (await this.applicants.company(params.slug)).name };
  }

  @Route(api.ask)
  ask({ params, body, request }: Call<typeof api.ask>): Reply<typeof api.ask> {
    return this.applicants.ask(params.slug, body.email, networkOf(request));
  }

  @Route(api.link)
  link({ params }: Call<typeof api.link>): Reply<typeof api.link> {
    return this.applicants.read(params.token);
  }

  @Route(api.confirm)
  confirm({ params }: Call<typeof api.confirm>): Reply<typeof api.confirm> {
    return this.applicants.confirm(params.token);
  }
}
