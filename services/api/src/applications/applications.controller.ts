import { applicationApi as api } from '@hiring/shared/candidates';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Call, type Reply } from '../http/route';
import { IntakeService } from './intake.service';
import { listApplications, readApplication } from './read-applications';
import { StageMovesService } from './stage-moves.service';

@Controller()
export class ApplicationsController {
  constructor(
    private readonly database: Database,
    private readonly intake: IntakeService,
    private readonly moves: StageMovesService,
  ) {}

  @Route(api.create)
  create({ caller, body }: Call<typeof api.create>): Reply<typeof api.create> {
    return this.database.transaction(caller, async (db) =>
      readApplication(db, caller, (await this.intake.add(db, caller.id, body)).id),
    );
  }

  @Route(api.list)
  list({ caller, query }: Call<typeof api.list>): Reply<typeof api.list> {
    return listApplications(this.database.of(caller), caller, query);
  }

  @Route(api.read)
  read({ caller, params }: Call<typeof api.read>): Reply<typeof api.read> {
    return readApplication(this.database.of(caller), caller, params.id);
  }

  @Route(api.move)
  move({ caller, params, body }: Call<typeof api.move>): Reply<typeof api.move> {
    return this.database.transaction(caller, async (db) => {
      await this.moves.move(db, caller.id, params.id, body);
      return readApplication(db, caller, params.id);
    });
  }

  @Route(api.moveMany)
  moveMany({ caller, body }: Call<typeof api.moveMany>): Reply<typeof api.moveMany> {
    return this.database.transaction(caller, async (db) => ({
      moved: await this.moves.moveMany(db, caller.id, body.applicationIds, body),
    }));
  }
}
