import { draftingApi as api } from '@hiring/shared/drafting';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { CompanyTextService } from './company-text.service';
import { deliver, whileConnected } from './draft-stream';
import { DraftsService } from './drafts.service';
import { ModelService } from './model.service';

@Controller()
export class DraftingController {
  constructor(
    private readonly drafts: DraftsService,
    private readonly models: ModelService,
    private readonly texts: CompanyTextService,
  ) {}

  @Route(api.draft)
  draft({ caller, body, request, response }: Call<typeof api.draft>): Reply<typeof api.draft> {
    return deliver(request, response, (audience) => this.drafts.draft(caller, body, audience));
  }

  @Route(api.rewrite)
  rewrite({ caller, body, request, response }: Call<typeof api.rewrite>): Reply<typeof api.rewrite> {
    return deliver(request, response, (audience) => this.drafts.rewrite(caller, body, audience));
  }

  @Route(api.model)
  model({ caller }: Call<typeof api.model>): Reply<typeof api.model> {
    return this.models.status(caller);
  }

  @Route(api.setUp)
  async setUp({ caller }: Call<typeof api.setUp>): Reply<typeof api.setUp> {
    await this.models.setUp();
    return this.models.status(caller);
  }

  @Route(api.pause)
  async pause({ caller }: Call<typeof api.pause>): Reply<typeof api.pause> {
    await this.models.download?.pause();
    return this.models.status(caller);
  }

  @Route(api.test)
  test({ caller, response }: Call<typeof api.test>): Reply<typeof api.test> {
    return this.drafts.test(caller, { signal: whileConnected(response) });
  }

  @Route(api.companyText)
  companyText({ caller }: Call<typeof api.companyText>): Reply<typeof api.companyText> {
    return this.texts.employer(caller);
  }

  @Route(api.saveCompanyText)
  saveCompanyText({ caller, body }: Call<typeof api.saveCompanyText>): Reply<typeof api.saveCompanyText> {
    return this.texts.save(caller, body);
  }
}
