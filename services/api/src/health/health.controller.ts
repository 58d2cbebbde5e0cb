import { serverApi } from '@hiring/shared/accounts';
import { Controller } from '@nestjs/common';
import { Database } from '../database/database';
import { Route, type Reply } from '../http/route';
import { Courier } from '../mail/courier';
import { Files } from '../storage/files';

@Controller()
export class HealthController {
  constructor(
    private readonly database: Database,
    private readonly files: Files,
    private readonly courier: Courier,
  ) {}

  @Route(serverApi.health)
  async health(): Reply<typeof serverApi.health> {
    await this.database.pool.query('SELECT 1');
    // Most work goes on without these, so a balancer should keep sending it.
    const away = [this.files.service, this.courier.service].filter(({ isAway }) => isAway);
    return { status: 'ok', unavailable: away.length ? away.map(({ name }) => name) : undefined };
  }
}
