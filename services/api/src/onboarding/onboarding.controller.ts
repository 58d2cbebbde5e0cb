import { checklistApi, onboardingApi as api } from '@hiring/shared/onboarding';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { OnboardingService, readChecklist } from './onboarding.service';
import { TasksService } from './tasks.service';

@Controller()
export class OnboardingController {
  constructor(
    private readonly database: Database,
    private readonly onboarding: OnboardingService,
    private readonly tasks: TasksService,
  ) {}

  @Route(checklistApi.read)
  async checklist({ caller }: Call<typeof checklistApi.read>): Reply<typeof checklistApi.read> {
    return { items: await readChecklist(this.database.of(caller)) };
  }

  @Route(checklistApi.save)
  async saveChecklist({ caller, body }: Call<typeof checklistApi.save>): Reply<typeof checklistApi.save> {
    return { items: await this.onboarding.saveChecklist(caller, body.items) };
  }

  @Route(api.start)
  start({ caller, params }: Call<typeof api.start>): Reply<typeof api.start> {
    return this.onboarding.start(caller, params.id);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.onboarding.read(caller, params.id);
  }

  @Route(api.mine)
  mine({ caller, query }: Call<typeof api.mine>): Reply<typeof api.mine> {
    return this.tasks.mine(caller, query);
  }

  @Route(api.add)
  add({ caller, body }: Call<typeof api.add>): Reply<typeof api.add> {
    return this.tasks.add(caller, body);
  }

  @Route(api.update)
  update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.tasks.update(caller, params.id, body);
  }

  @Route(api.remove)
  remove({ caller, params }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return this.tasks.remove(caller, params.id);
  }
}
