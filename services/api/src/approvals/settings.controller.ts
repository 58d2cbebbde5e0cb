import { coverApi, policyApi } from '@hiring/shared/approvals';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { CoversService } from './covers.service';
import { PoliciesService } from './policies.service';

@Controller()
export class ApprovalSettingsController {
  constructor(
    private readonly policies: PoliciesService,
    private readonly covers: CoversService,
  ) {}

  @Route(policyApi.list)
  async listPolicies({ caller }: Call<typeof policyApi.list>): Reply<typeof policyApi.list> {
    return { items: await this.policies.list(caller), nextCursor: null };
  }

  @Route(policyApi.save)
  savePolicy({ caller, body }: Call<typeof policyApi.save>): Reply<typeof policyApi.save> {
    return this.policies.save(caller, body);
  }

  @Route(policyApi.remove)
  removePolicy({ caller, params }: Call<typeof policyApi.remove>): Reply<typeof policyApi.remove> {
    return this.policies.remove(caller, params.id);
  }

  @Route(coverApi.list)
  async listCovers({ caller }: Call<typeof coverApi.list>): Reply<typeof coverApi.list> {
    return { items: await this.covers.list(caller), nextCursor: null };
  }

  @Route(coverApi.create)
  createCover({ caller, body }: Call<typeof coverApi.create>): Reply<typeof coverApi.create> {
    return this.covers.create(caller, body);
  }

  @Route(coverApi.remove)
  removeCover({ caller, params }: Call<typeof coverApi.remove>): Reply<typeof coverApi.remove> {
    return this.covers.remove(caller, params.id);
  }
}
