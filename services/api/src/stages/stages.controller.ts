import { stageApi as api } from '@hiring/shared/candidates';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { allStages } from './pipeline';
import { StagesService } from './stages.service';

@Controller()
export class StagesController {
  constructor(
    private readonly database: Database,
    private readonly stages: StagesService,
  ) {}

  @Route(api.list)
  async list({ caller }: Call<typeof api.list>): Reply<typeof api.list> {
    return { items: await allStages(this.database.of(caller)), nextCursor: null };
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.stages.create(caller, body);
  }

  @Route(api.reorder)
  async reorder({ caller, body }: Call<typeof api.reorder>): Reply<typeof api.reorder> {
    return { items: await this.stages.reorder(caller, body.stageIds), nextCursor: null };
  }

  @Route(api.rename)
  rename({ caller, params, body }: Call<typeof api.rename>): Reply<typeof api.rename> {
    return this.stages.rename(caller, params.id, body.name);
  }

  @Route(api.remove)
  async remove({ caller, params, query }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return { items: await this.stages.remove(caller, params.id, query.moveTo), nextCursor: null };
  }
}
