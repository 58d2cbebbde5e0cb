import { offerApi as api } from '@hiring/shared/offers';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { ClosingService } from './closing.service';
import { CountersigningService } from './countersigning.service';
import { DraftsService } from './drafts.service';
import { OfferApprovalsService } from './offer-approvals.service';
import { originOf } from './offer-log';
import { OfferViewsService } from './offer-views.service';
import { SendingService } from './sending.service';
import { LinksService } from './signing/links.service';
import { SigningSettingsService } from './signing/signing-settings.service';

@Controller()
export class OffersController {
  constructor(
    private readonly views: OfferViewsService,
    private readonly drafts: DraftsService,
    private readonly approvals: OfferApprovalsService,
    private readonly countersigning: CountersigningService,
    private readonly sending: SendingService,
    private readonly closing: ClosingService,
    private readonly links: LinksService,
    private readonly signingSettings: SigningSettingsService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.views.list(caller, query);
  }

  @Route(api.basis)
  basis({ caller, params }: Call<typeof api.basis>): Reply<typeof api.basis> {
    return this.views.basis(caller, params.id);
  }

  @Route(api.create)
  async create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.views.show(caller, await this.drafts.create(caller, body));
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.views.read(caller, params.id);
  }

  @Route(api.update)
  async update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.views.show(caller, await this.drafts.update(caller, params.id, body));
  }

  @Route(api.url)
  url({ caller, params, query }: Call<typeof api.url>): Reply<typeof api.url> {
    return this.views.link(caller, params.id, query.file);
  }

  @Route(api.copyUrl)
  async copyUrl({ caller, params }: Call<typeof api.copyUrl>): Reply<typeof api.copyUrl> {
    return this.links.copyLink(await this.drafts.current(caller, params.id));
  }

  @Route(api.requestApproval)
  async requestApproval({ caller, params, body }: Call<typeof api.requestApproval>): Reply<typeof api.read> {
    await this.approvals.request(caller, await this.drafts.current(caller, params.id), body.note);
    return this.views.read(caller, params.id);
  }

  @Route(api.approve)
  async approve({ caller, params, body }: Call<typeof api.approve>): Reply<typeof api.approve> {
    await this.approvals.decide(caller, params.id, { ...body, verdict: 'approved' });
    return this.views.read(caller, params.id);
  }

  @Route(api.reject)
  async reject({ caller, params, body }: Call<typeof api.reject>): Reply<typeof api.reject> {
    await this.approvals.decide(caller, params.id, { ...body, verdict: 'rejected' });
    return this.views.read(caller, params.id);
  }

  @Route(api.requestCountersignature)
  async askToCountersign({
    caller,
    params,
  }: Call<typeof api.requestCountersignature>): Reply<typeof api.read> {
    await this.countersigning.ask(caller, params.id);
    return this.views.read(caller, params.id);
  }

  @Route(api.countersign)
  async countersign({ caller, params, body, request }: Call<typeof api.countersign>): Reply<typeof api.read> {
    await this.countersigning.sign(caller, params.id, body, originOf(request));
    return this.views.read(caller, params.id);
  }

  @Route(api.send)
  async send({ caller, params, body, request }: Call<typeof api.send>): Reply<typeof api.send> {
    await this.sending.send(caller, params.id, body, originOf(request));
    return this.views.read(caller, params.id);
  }

  @Route(api.resend)
  async resend({ caller, params, body, request }: Call<typeof api.resend>): Reply<typeof api.resend> {
    await this.sending.resend(caller, params.id, body.message, originOf(request));
    return this.views.read(caller, params.id);
  }

  @Route(api.extend)
  async extend({ caller, params, body, request }: Call<typeof api.extend>): Reply<typeof api.extend> {
    await this.sending.extend(caller, params.id, body.expiresAt, originOf(request));
    return this.views.read(caller, params.id);
  }

  @Route(api.withdraw)
  async withdraw({ caller, params, body }: Call<typeof api.withdraw>): Reply<typeof api.withdraw> {
    await this.closing.withdraw(caller, params.id, body);
    return this.views.read(caller, params.id);
  }

  @Route(api.revise)
  async revise({ caller, params, body }: Call<typeof api.revise>): Reply<typeof api.revise> {
    return this.views.show(caller, await this.drafts.revise(caller, params.id, body));
  }

  @Route(api.void)
  async recordVoid({ caller, params, body }: Call<typeof api.void>): Reply<typeof api.void> {
    await this.closing.recordVoid(caller, params.id, body.reason);
    return this.views.read(caller, params.id);
  }

  @Route(api.settings)
  settings({ caller }: Call<typeof api.settings>): Reply<typeof api.settings> {
    return this.signingSettings.read(caller);
  }

  @Route(api.saveSettings)
  saveSettings({ caller, body }: Call<typeof api.saveSettings>): Reply<typeof api.saveSettings> {
    return this.signingSettings.save(caller, body);
  }
}
