import { candidateApi as api, candidateSearchApi as searchApi } from '@hiring/shared/candidates';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { CandidatesService, readCandidate } from './candidates.service';
import { MergeService } from './merge.service';
import { SearchService } from './search/search.service';

@Controller()
export class CandidatesController {
  constructor(
    private readonly database: Database,
    private readonly candidates: CandidatesService,
    private readonly merges: MergeService,
    private readonly search: SearchService,
  ) {}

  @Route(searchApi.list)
  list({ caller, query }: Call<typeof searchApi.list>): Reply<typeof searchApi.list> {
    return this.search.list(caller, query);
  }

  @Route(searchApi.count)
  async count({ caller }: Call<typeof searchApi.count>): Reply<typeof searchApi.count> {
    return { count: await this.search.count(caller) };
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.candidates.create(caller, body);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return readCandidate(this.database.of(caller), caller, params.id);
  }

  @Route(api.update)
  update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.candidates.update(caller, params.id, body);
  }

  @Route(api.addDetails)
  addDetails({ caller, params, body }: Call<typeof api.addDetails>): Reply<typeof api.addDetails> {
    return this.candidates.addDetails(caller, params.id, body);
  }

  @Route(api.merge)
  merge({ caller, params, body }: Call<typeof api.merge>): Reply<typeof api.merge> {
    return this.database.transaction(caller, async (db) => {
      await this.merges.merge(db, caller.id, params.id, body.duplicateId);
      return readCandidate(db, caller, params.id);
    });
  }
}
