import { API_PREFIX, gone, pathOf } from '@hiring/shared/api';
import { scheduleApi } from '@hiring/shared/calendar';
import { Injectable } from '@nestjs/common';
import { subDays } from 'date-fns/subDays';
import { Config } from '../config/config';
import { Database } from '../database/database';
import { Prisma } from '../generated/client';
import type { Caller } from '../http/caller';
import { calendarFile, staffTitle } from '../interviews/calendar-file';
import { interviewRows, withAnyOf } from '../interviews/interview-rows';
import { hashToken, newToken } from '../secrets/tokens';
import { SchedulesService } from './schedules.service';

const DAYS_BACK = 90;

/** Each member's private feed of their interviews, for their own calendar program. */
@Injectable()
export class FeedService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly schedules: SchedulesService,
  ) {}

  async replace(caller: Caller): Promise<{ url: string }> {
    const { token, hash } = newToken();
    await this.schedules.change(caller, { feedTokenHash: hash });
    return { url: this.config.publicLink(API_PREFIX + pathOf(scheduleApi.feed, { token })) };
  }

  async read(token: string): Promise<string> {
    const { unscoped } = this.database;
    const schedule = await unscoped.schedule.findUnique({ where: { feedTokenHash: hashToken(token) } });
    const member =
      schedule &&
      (await unscoped.member.findFirst({
        where: { id: schedule.memberId, active: true, company: { status: 'active' } },
        include: { company: true },
      }));
    if (!member) throw gone('link_expired', 'This calendar feed has been revoked.');
    const rows = await interviewRows(
      this.database.of(member),
      member,
      Prisma.sql`${withAnyOf([member.id])} AND i.status <> 'cancelled' AND i.start > ${subDays(new Date(), DAYS_BACK)}`,
    );
    return calendarFile(
      { name: `Interviews at ${member.company.name}` },
      rows.map((row) => ({ interview: row, title: staffTitle(row, row.visible) })),
    );
  }
}
