import { serverApi } from '@hiring/shared/accounts';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Reply } from '../http/route';

@Controller()
export class HealthController {
  constructor(private readonly database: Database) {}

  @Route(serverApi.health)
  async health(): Reply<typeof serverApi.health> {
    await this.database.pool.query('SELECT 1');
    return { status: 'ok' };
  }
}
