import { requisitionApi as api } from '@hiring/shared/requisitions';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { DecisionsService } from './decisions.service';
import { LifecycleService } from './lifecycle.service';
import { OverridesService } from './overrides.service';
import { SubmissionsService } from './submissions.service';

@Controller()
export class MovesController {
  constructor(
    private readonly submissions: SubmissionsService,
    private readonly overrides: OverridesService,
    private readonly decisions: DecisionsService,
    private readonly lifecycle: LifecycleService,
  ) {}

  @Route(api.submit)
  submit({ caller, params, body }: Call<typeof api.submit>): Reply<typeof api.submit> {
    return this.submissions.submit(caller, params.id, body);
  }

  @Route(api.askAdmin)
  askAdmin({ caller, params, body }: Call<typeof api.askAdmin>): Reply<typeof api.askAdmin> {
    return this.overrides.askAdmin(caller, params.id, body);
  }

  @Route(api.override)
  override({ caller, params, body }: Call<typeof api.override>): Reply<typeof api.override> {
    return this.overrides.override(caller, params.id, body);
  }

  @Route(api.withdraw)
  withdraw({ caller, params }: Call<typeof api.withdraw>): Reply<typeof api.withdraw> {
    return this.submissions.withdraw(caller, params.id);
  }

  @Route(api.revise)
  revise({ caller, params }: Call<typeof api.revise>): Reply<typeof api.revise> {
    return this.submissions.revise(caller, params.id);
  }

  @Route(api.approve)
  approve({ caller, params, body }: Call<typeof api.approve>): Reply<typeof api.approve> {
    return this.decisions.approve(caller, params.id, body);
  }

  @Route(api.reject)
  reject({ caller, params, body }: Call<typeof api.reject>): Reply<typeof api.reject> {
    return this.decisions.reject(caller, params.id, body);
  }

  @Route(api.open)
  open({ caller, params }: Call<typeof api.open>): Reply<typeof api.open> {
    return this.lifecycle.open(caller, params.id);
  }

  @Route(api.hold)
  hold({ caller, params, body }: Call<typeof api.hold>): Reply<typeof api.hold> {
    return this.lifecycle.hold(caller, params.id, body.reason);
  }

  @Route(api.close)
  close({ caller, params, body }: Call<typeof api.close>): Reply<typeof api.close> {
    return this.lifecycle.close(caller, params.id, body);
  }

  @Route(api.settle)
  settle({ caller, params, body }: Call<typeof api.settle>): Reply<typeof api.settle> {
    return this.lifecycle.settle(caller, params.id, body);
  }

  @Route(api.reopen)
  reopen({ caller, params, body }: Call<typeof api.reopen>): Reply<typeof api.reopen> {
    return this.lifecycle.reopen(caller, params.id, body);
  }
}
