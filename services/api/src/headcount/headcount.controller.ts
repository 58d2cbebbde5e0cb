import { headcountApi as api } from '@hiring/shared/headcount';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { BudgetService } from './budget.service';
import { DepartmentsService } from './departments.service';
import { HeadcountService } from './headcount.service';

@Controller()
export class HeadcountController {
  constructor(
    private readonly database: Database,
    private readonly budget: BudgetService,
    private readonly departments: DepartmentsService,
    private readonly headcount: HeadcountService,
  ) {}

  @Route(api.read)
  read({ caller }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.headcount.read(caller);
  }

  @Route(api.export)
  export({ caller }: Call<typeof api.export>): Reply<typeof api.export> {
    return this.headcount.export(caller);
  }

  @Route(api.effect)
  effect({ caller, params, query }: Call<typeof api.effect>): Reply<typeof api.effect> {
    return this.budget.effect(this.database.of(caller), caller, { departmentId: params.id, ...query });
  }

  @Route(api.holders)
  async holders({ caller, params, query }: Call<typeof api.holders>): Reply<typeof api.holders> {
    const { id } = await this.departments.read(caller, params.id);
    return this.budget.holders(this.database.of(caller), caller, id, query.column);
  }
}
