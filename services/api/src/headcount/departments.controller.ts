import { departmentApi as api } from '@hiring/shared/headcount';
import { Controller } from '@nestjs/common';
import { Route, type Call, type Reply } from '../http/route';
import { DepartmentsService } from './departments.service';

@Controller()
export class DepartmentsController {
  constructor(private readonly departments: DepartmentsService) {}

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return this.departments.list(caller, query);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return this.departments.read(caller, params.id);
  }

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.departments.create(caller, body);
  }

  @Route(api.update)
  update({ caller, params, body }: Call<typeof api.update>): Reply<typeof api.update> {
    return this.departments.update(caller, params.id, body);
  }

  @Route(api.remove)
  remove({ caller, params }: Call<typeof api.remove>): Reply<typeof api.remove> {
    return this.departments.remove(caller, params.id);
  }

  @Route(api.history)
  history({ caller, params, query }: Call<typeof api.history>): Reply<typeof api.history> {
    return this.departments.history(caller, params.id, query);
  }
}
