import { found } from '@hiring/shared/api';
import { escapePattern } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import { lockWithRequisitions } from '../candidates/access';
import { Database, type InCompany } from '../database/database';
import { takeTurns } from '../database/locks';
import { COMPANY, type Db } from '../database/scope';
import { Events } from '../events/events';
import type { Member } from '../generated/client';
import { Mail } from '../mail/mail';
import { FORMER_MEMBER } from '../members/directory';
import { MembersService } from '../members/members.service';

/** The same words may be a namesake or a month, so rewriting them would make a notice say something false. */
async function removeNoticesNaming(db: Db, { name }: Member): Promise<void> {
  const wholeName = `(?<![[:alnum:]])${escapePattern(name)}(?![[:alnum:]])`;
  await db.sql`DELETE FROM "Notification" WHERE "companyId" = ${COMPANY} AND title || ' ' || body ~ ${wholeName}`;
}

/** Completes a request in one transaction. Each feature erases its own part when it hears the event. */
@Injectable()
export class ErasureService {
  constructor(
    private readonly database: Database,
    private readonly events: Events,
    private readonly members: MembersService,
    private readonly mail: Mail,
  ) {}

  /** `actorId` is empty when the due date does it. Completing twice does nothing more. */
  complete(request: InCompany & { id: string }, actorId: string | null): Promise<void> {
    return this.database.transaction(request, async (db) => {
      const { id, candidateId, memberId } = found(
        await db.deletionRequest.findUnique({ where: { id: request.id } }),
        'deletion request',
      );
      await (candidateId ? lockWithRequisitions(db, [candidateId]) : takeTurns(db, 'admins'));
      const { count } = await db.deletionRequest.updateMany({
        where: { id, candidateId, status: 'open' },
        data: { status: 'done', doneAt: new Date(), completedById: actorId },
      });
      if (count === 0) return;
      if (candidateId) await this.eraseCandidate(db, candidateId);
      if (memberId) await this.eraseMember(db, memberId, actorId);
    });
  }

  private async eraseCandidate(db: Db, candidateId: string): Promise<void> {
    const applications = await db.application.findMany({ where: { candidateId }, select: { id: true } });
    const applicationIds = applications.map(({ id }) => id);
    await this.events.emit(db, 'candidateErased', { candidateId, applicationIds });
    await db.deletionLink.deleteMany({ where: { candidateId } });
    // A feature that cancelled something may have told people of it, by name, after these were cleared.
    await db.notification.deleteMany({ where: { candidateId } });
    await this.mail.erase(db, { candidateId });
  }

  private async eraseMember(db: Db, memberId: string, actorId: string | null): Promise<void> {
    const member = await this.members.change(db, memberId, { active: false }, actorId);
    await this.events.emit(db, 'memberErased', { memberId });
    await removeNoticesNaming(db, member);
    await db.session.deleteMany({ where: { memberId } });
    await db.member.update({
      where: { id: memberId },
      data: {
        userId: null,
        name: FORMER_MEMBER,
        email: `${memberId}@deleted.invalid`,
        timeZone: null,
        locale: null,
        notifications: {},
        lastUsedAt: null,
      },
    });
    // The account goes with its last membership, and so do its sign-in emails, which have no company.
    const { count } = await db.user.deleteMany({ where: { id: member.userId ?? '', members: { none: {} } } });
    if (count > 0) {
      await db.sql`UPDATE "Email" SET "companyId" = ${COMPANY} WHERE "companyId" IS NULL AND "to" = ${member.email}`;
    }
    await this.mail.erase(db, { to: member.email });
  }
}
