import { can } from '@hiring/shared/access';
import { conflict, forbidden, found, invalid } from '@hiring/shared/api';
import type { Cover, CoverInput } from '@hiring/shared/approvals';
import { dayIn, formatDay } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import { Events } from '../events/events';
import type { Cover as Row } from '../generated/client';
import type { Caller } from '../http/caller';
import { requireActiveMembers } from '../members/directory';
import { NotifierService } from '../notifications/notifier.service';
import { ReroutingService } from './rerouting.service';
import { readRoster, type NamedRoster } from './roster';

const todayOf = ({ company }: Caller): string => dayIn(new Date(), company.timeZone);
const mayArrange = (caller: Caller, memberId: string): boolean =>
  memberId === caller.id || can(caller, 'administer');

function coverOf(row: Row, { nameOf }: NamedRoster, caller: Caller): Cover {
  const firstDay = dayIn(row.firstDay, 'UTC');
  return {
    ...row,
    memberName: nameOf(row.memberId),
    delegateName: nameOf(row.delegateId),
    firstDay,
    lastDay: dayIn(row.lastDay, 'UTC'),
    inForce: firstDay <= todayOf(caller),
    actions: mayArrange(caller, row.memberId) ? ['end'] : [],
  };
}

/** Dated delegation: between two days, someone else is asked in a member's place. */
@Injectable()
export class CoversService {
  constructor(
    private readonly database: Database,
    private readonly rerouting: ReroutingService,
    private readonly notifier: NotifierService,
    events: Events,
  ) {
    events.on('memberErased', (db, { memberId }) =>
      db.cover.deleteMany({ where: { OR: [{ memberId }, { delegateId: memberId }] } }),
    );
  }

  async list(caller: Caller): Promise<Cover[]> {
    const db = this.database.of(caller);
    const rows = await db.cover.findMany({
      where: {
        lastDay: { gte: new Date(todayOf(caller)) },
        ...(!can(caller, 'administer') && { OR: [{ memberId: caller.id }, { delegateId: caller.id }] }),
      },
      orderBy: { firstDay: 'asc' },
    });
    const roster = await readRoster(db);
    return rows.map((row) => coverOf(row, roster, caller));
  }

  create(caller: Caller, { memberId = caller.id, delegateId, ...days }: CoverInput): Promise<Cover> {
    if (!mayArrange(caller, memberId)) throw forbidden('Only an admin arranges cover for someone else.');
    if (memberId === delegateId) throw invalid({ delegateId: 'Choose someone other than who is away.' });
    if (days.lastDay < todayOf(caller)) throw invalid({ lastDay: 'That day has passed.' });
    const [firstDay, lastDay] = [new Date(days.firstDay), new Date(days.lastDay)];

    return this.database.transaction(caller, async (db) => {
      await requireActiveMembers(db, 'memberId', [memberId]);
      await requireActiveMembers(db, 'delegateId', [delegateId]);
      await takeTurns(db, `cover ${memberId}`);
      if (
        await db.cover.count({ where: { memberId, firstDay: { lte: lastDay }, lastDay: { gte: firstDay } } })
      ) {
        throw conflict('cover_overlaps', 'Cover is already arranged for some of these days. End that first.');
      }
      const row = await db.cover.create({
        data: { companyId: db.companyId, memberId, delegateId, firstDay, lastDay },
      });
      const cover = coverOf(row, await readRoster(db), caller);
      await this.notifier.notify(db, {
        topic: 'approval_asked',
        to: [delegateId, memberId],
        except: caller.id,
        title: `${cover.delegateName} covers for ${cover.memberName}`,
        body: `Approvals are handed over from ${formatDay(days.firstDay)} to ${formatDay(days.lastDay)}.`,
        path: '/settings/cover',
      });
      await this.rerouting.rerouteAll(db, caller.id);
      return cover;
    });
  }

  remove(caller: Caller, id: string): Promise<void> {
    return this.database.transaction(caller, async (db) => {
      const { memberId } = found(await db.cover.findUnique({ where: { id } }), 'cover');
      if (!mayArrange(caller, memberId)) throw forbidden('Only who is away, or an admin, ends a cover.');
      await db.cover.deleteMany({ where: { id } });
      await this.rerouting.rerouteAll(db, caller.id);
    });
  }
}
