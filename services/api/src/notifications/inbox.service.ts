import type { Page, PageQuery } from '@hiring/shared/api';
import type { Preferences, Topic } from '@hiring/shared/notifications';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { pageById } from '../database/paging';
import { COMPANY } from '../database/scope';
import type { Notification } from '../generated/client';
import { HomeService } from '../home/home.service';
import type { Caller } from '../http/caller';

@Injectable()
export class InboxService {
  constructor(
    private readonly database: Database,
    home: HomeService,
  ) {
    home.include(async (db, caller) => {
      const [counts] = await db.sql<{ unread: number }>`
        SELECT count(*)::int AS unread FROM (SELECT FROM "Notification"
          WHERE "companyId" = ${COMPANY} AND "memberId" = ${caller.id}::uuid AND "readAt" IS NULL LIMIT 100) n`;
      return { counts };
    });
  }

  async list(caller: Caller, query: PageQuery): Promise<Page<Notification & { topic: Topic }>> {
    const db = this.database.of(caller);
    const page = await pageById(query, 'desc', (args) =>
      db.notification.findMany({ ...args, where: { ...args.where, memberId: caller.id } }),
    );
    return page as Page<Notification & { topic: Topic }>;
  }

  async markRead(caller: Caller, id: string | undefined): Promise<void> {
    const where = { id, memberId: caller.id, readAt: null };
    await this.database.of(caller).notification.updateMany({ where, data: { readAt: new Date() } });
  }

  async preferences(caller: Caller): Promise<Preferences> {
    const member = await this.database.of(caller).member.findUniqueOrThrow({ where: { id: caller.id } });
    return member.notifications as Preferences;
  }

  async setPreferences(caller: Caller, changes: Preferences): Promise<Preferences> {
    // Merged in SQL, so that two quick taps on different switches both hold.
    await this.database.of(caller).sql`
      UPDATE "Member" SET notifications = notifications || ${JSON.stringify(changes)}::jsonb
      WHERE "companyId" = ${COMPANY} AND id = ${caller.id}`;
    return this.preferences(caller);
  }
}
