import { deletionApi as api } from '@hiring/shared/deletion';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { DeletionRequestsService } from './deletion-requests.service';
import { ErasureService } from './erasure.service';

@Controller()
export class DeletionController {
  constructor(
    private readonly requests: DeletionRequestsService,
    private readonly erasure: ErasureService,
  ) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.requests.list(caller, query);
  }

  @Route(api.create)
  async create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.requests.create(caller, body);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.requests.read(caller, params.id);
  }

  @Route(api.complete)
  async complete({ caller, params }: Call<typeof api.complete>): Reply<typeof api.complete> {
    await this.erasure.complete({ id: params.id, companyId: caller.companyId }, caller.id);
    return this.requests.read(caller, params.id);
  }

  @Route(api.withdraw)
  withdraw({ caller, params }: Call<typeof api.withdraw>): Reply<typeof api.withdraw> {
    return this.requests.withdraw(caller, params.id);
  }
}
