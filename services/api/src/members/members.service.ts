import type { Role } from '@hiring/shared/access';
import { conflict, found, type Page, type PageQuery } from '@hiring/shared/api';
import type { Delivery } from '@hiring/shared/mail';
import { Injectable } from '@nestjs/common';
import { Database } from '../database/database';
import { takeTurns } from '../database/locks';
import { pageById } from '../database/paging';
import type { Db } from '../database/scope';
import { Events } from '../events/events';
import type { Member } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { adminIds } from './directory';

export type ListedMember = Member & { invitationDelivery: Delivery | null };

@Injectable()
export class MembersService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly mail: Mail,
  ) {}

  async list(caller: Caller, query: PageQuery): Promise<Page<ListedMember>> {
    const db = this.database.of(caller);
    const page = await pageById(query, 'asc', (args) => db.member.findMany(args));
    const invited = page.items.filter(({ joinedAt }) => !joinedAt);
    const deliveryOf = await this.mail.deliveries(
      db,
      invited.map(({ invitationEmailId }) => invitationEmailId),
    );
    return {
      ...page,
      items: page.items.map((each) => ({ ...each, invitationDelivery: deliveryOf(each.invitationEmailId) })),
    };
  }

  /** Changes a role or access inside the caller's transaction. */
  async change(
    db: Db,
    id: string,
    changes: { role?: Role; active?: boolean },
    actorId: string | null,
  ): Promise<Member> {
    // Two admins who demote each other at once must not leave none.
    await takeTurns(db, 'admins');
    const before = found(await db.member.findUnique({ where: { id } }), 'member');
    if (!before.userId)
      throw conflict('member_erased', 'This member has been erased. Invite the person again.');
    const member = await db.member.update({ where: { id }, data: changes });
    if ((await adminIds(db)).length === 0) {
      throw conflict('last_admin', 'A company needs an active admin. Make someone else an admin first.');
    }
    if (before.active && !member.active) {
      await db.accountToken.deleteMany({ where: { memberId: id } });
      await this.events.emit(db, 'memberDeactivated', { memberId: id, actorId });
    }
    // Until now, the old sessions were needed to tell their holder why they are kept out.
    if (!before.active && member.active) await db.session.deleteMany({ where: { memberId: id } });
    return member;
  }
}
