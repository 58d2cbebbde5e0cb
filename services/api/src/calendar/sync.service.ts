import { conflict, invalid } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database } from '../database/database';
import type { Caller } from '../http/caller';
import { defineJob, enqueue } from '../jobs/job';
import { Jobs } from '../jobs/jobs';
import { RateLimits } from '../rate-limits/rate-limits';
import { Vault } from '../secrets/vault';
import type { BusyTime } from './ics/busy-times';
import { download, isPublicAddress } from './ics/download';
import { FeedProblem } from './ics/feed-problem';
import { IcsReader } from './ics/ics-reader';
import { saveSchedule } from './schedules.service';
import { replaceBlocks } from './synced-blocks';

const DAY_MS = 86_400_000;
const [DAYS_BACK, DAYS_AHEAD] = [31, 366];
const SPREAD_MS = 10 * 60_000;
const SECRET = 'calendar address';
const SYNCS = { what: 'calendar syncs', max: 30, minutes: 10 };

const syncCalendar = defineJob<{ companyId: string; memberId: string }>('sync-calendar', 1);

/** Turns members' own calendars into busy blocks. Only times are kept. */
@Injectable()
export class SyncService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly vault: Vault,
    private readonly reader: IcsReader,
    private readonly limits: RateLimits,
    jobs: Jobs,
  ) {
    jobs.handle(syncCalendar, ({ companyId, memberId }) => this.sync({ companyId }, memberId));
    jobs.every('*/15 * * * *', 'sync-calendars', () => this.queueAll());
  }

  /** An address that cannot be read is refused, and the earlier one stays. */
  async connect(caller: Caller, address: string): Promise<void> {
    await this.limits.spend(SYNCS, caller.id);
    const times = await this.read(address, caller.timeZone);
    if (times instanceof FeedProblem) throw invalid({ address: times.message });
    await this.database.transaction(caller, async (db) => {
      await saveSchedule(db, caller.id, {
        address: this.vault.encrypt(SECRET, address),
        host: new URL(address).hostname,
        syncedAt: new Date(),
        syncError: null,
      });
      await replaceBlocks(db, caller.id, times);
    });
  }

  async syncNow(caller: Caller): Promise<void> {
    await this.limits.spend(SYNCS, caller.id);
    if (!(await this.sync(caller, caller.id))) throw conflict('no_calendar', 'Connect a calendar first.');
  }

  disconnect(caller: Caller): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      await saveSchedule(db, caller.id, { address: null, host: null, syncedAt: null, syncError: null });
      await replaceBlocks(db, caller.id, []);
    });
  }

  /** Says whether the member has a calendar. A failed read keeps the last blocks. */
  private async sync(company: { companyId: string }, memberId: string): Promise<boolean> {
    const { schedule, member: members } = this.database.of(company);
    const { address } = (await schedule.findUnique({ where: { memberId } })) ?? {};
    if (!address) return false;
    const member = await members.findUniqueOrThrow({ where: { id: memberId }, include: { company: true } });
    if (member.company.status !== 'active') return true;
    const times = await this.readStored(address, member.timeZone ?? member.company.timeZone);

    await this.database.transaction(company, async (db) => {
      const failed = times instanceof FeedProblem;
      // This takes the row's lock, and finds nothing if the address was changed during the read.
      const { count } = await db.schedule.updateMany({
        where: { memberId, address },
        data: failed ? { syncError: times.message } : { syncError: null, syncedAt: new Date() },
      });
      if (count > 0 && !failed) await replaceBlocks(db, memberId, times);
    });
    return true;
  }

  private readStored(sealed: Uint8Array, zone: string): Promise<BusyTime[] | FeedProblem> {
    try {
      return this.read(this.vault.decrypt(SECRET, sealed), zone);
    } catch {
      return Promise.resolve(
        new FeedProblem("The server's key has changed. Enter the calendar's address again."),
      );
    }
  }

  private async read(address: string, zone: string): Promise<BusyTime[] | FeedProblem> {
    const today = Math.floor(Date.now() / DAY_MS);
    const allows = this.config.settings.ALLOW_PRIVATE_CALENDARS ? () => true : isPublicAddress;
    try {
      return await this.reader.read(await download(address, allows), {
        window: [(today - DAYS_BACK) * DAY_MS, (today + DAYS_AHEAD) * DAY_MS],
        zone,
      });
    } catch (error) {
      if (error instanceof FeedProblem) return error;
      throw error;
    }
  }

  /** Spread out, so that slow calendars never hold every place in the queue while emails wait. */
  private async queueAll(): Promise<void> {
    const { unscoped } = this.database;
    const connected = await unscoped.schedule.findMany({
      where: { address: { not: null } },
      select: { companyId: true, memberId: true },
      orderBy: { memberId: 'asc' },
    });
    for (const [index, payload] of connected.entries()) {
      const runAt = new Date(Date.now() + (SPREAD_MS * index) / connected.length);
      await enqueue(unscoped, syncCalendar, payload, { key: payload.memberId, runAt });
    }
  }
}
