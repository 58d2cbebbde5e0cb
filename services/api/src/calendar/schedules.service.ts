import type { scheduleSchema } from '@hiring/shared/calendar';
import { Injectable } from '@nestjs/common';
import type { z } from 'zod';
import { Database } from '../database/database';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Prisma, Schedule } from '../generated/client';
import type { Caller } from '../http/caller';

type Change = Omit<Prisma.ScheduleCreateInput, 'memberId' | 'companyId'>;
type ScheduleReply = z.input<typeof scheduleSchema>;

const described = (row: Schedule): ScheduleReply => ({ ...row, hasFeed: row.feedTokenHash !== null });

/** A member's row is made with its defaults when it is first needed. */
export async function saveSchedule(db: Db, memberId: string, data: Change): Promise<Schedule> {
  await db.schedule.createMany({ data: { companyId: db.companyId, memberId }, skipDuplicates: true });
  return db.schedule.update({ where: { memberId }, data });
}

@Injectable()
export class SchedulesService {
  constructor(
    private readonly database: Database,
    events: Events,
  ) {
    // Someone who has left is no longer synced, and their feed dies.
    for (const name of ['memberDeactivated', 'memberErased'] as const) {
      events.on(name, async (db, { memberId }) => {
        await db.schedule.deleteMany({ where: { memberId } });
        await db.busyBlock.deleteMany({ where: { memberId } });
      });
    }
  }

  async read(caller: Caller): Promise<ScheduleReply> {
    const row = await this.database.of(caller).schedule.findUnique({ where: { memberId: caller.id } });
    return row ? described(row) : this.change(caller, {});
  }

  async change(caller: Caller, change: Change): Promise<ScheduleReply> {
    return described(await saveSchedule(this.database.of(caller), caller.id, change));
  }
}
