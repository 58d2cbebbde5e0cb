import { requisitionApi as api } from '@hiring/shared/requisitions';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { BackfillsService } from './backfills.service';
import { DetailService } from './detail.service';
import { DraftsService } from './drafts.service';
import { EditsService } from './edits.service';
import { HistoryService } from './history.service';
import { ListService } from './list.service';

@Controller()
export class RequisitionsController {
  constructor(
    private readonly lists: ListService,
    private readonly detail: DetailService,
    private readonly histories: HistoryService,
    private readonly backfills: BackfillsService,
    private readonly drafts: DraftsService,
    private readonly edits: EditsService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.lists.list(caller, query);
  }

  @Route(api.counts)
  counts({ caller, query }: Call<typeof api.counts>): Reply<typeof api.counts> {
    return this.lists.counts(caller, query);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.detail.read(caller, params.id);
  }

  @Route(api.history)
  history({ caller, params, query }: Call<typeof api.history>): Reply<typeof api.history> {
    return this.histories.list(caller, params.id, query);
  }

  @Route(api.hires)
  hires({ caller, params, query }: Call<typeof api.hires>): Reply<typeof api.hires> {
    return this.backfills.replaceableHires(caller, params.id, query);
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.drafts.create(caller, body);
  }

  @Route(api.duplicate)
  duplicate({ caller, params }: Call<typeof api.duplicate>): Reply<typeof api.duplicate> {
    return this.drafts.duplicate(caller, params.id);
  }

  @Route(api.remove)
  remove({ caller, params }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return this.drafts.remove(caller, params.id);
  }

  @Route(api.update)
  update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.edits.update(caller, params.id, body);
  }

  @Route(api.addToTeam)
  addToTeam({ caller, params, body }: Call<typeof api.addToTeam>): Reply<typeof api.addToTeam> {
    return this.edits.addToTeam(caller, params.id, body.memberIds);
  }
}
