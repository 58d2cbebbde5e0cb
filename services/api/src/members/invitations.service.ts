import type { Role } from '@hiring/shared/access';
import { conflict, found, invalid } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { invitationEmail } from '../auth/account-emails';
import { AccountTokensService } from '../auth/account-tokens.service';
import { hashPassword, isPassword } from '../auth/passwords';
import { SessionsService, type OpenedSession } from '../auth/sessions.service';
import { Config } from '../config/config';
import { Database, type UnscopedDb } from '../database/database';
import { takeTurns } from '../database/locks';
import type { Db } from '../database/scope';
import type { AccountToken, Member } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import type { ListedMember } from './members.service';

type Invitation = Member & { companyName: string; hasPassword: boolean };

/** An invitation never replaces a password, and the one that it sets does not open the account's other companies. */
async function setFirstPassword(
  db: UnscopedDb,
  userId: string,
  memberId: string,
  passwordHash: string,
): Promise<boolean> {
  const { count } = await db.user.updateMany({
    where: { id: userId, passwordHash: null },
    data: { passwordHash },
  });
  if (count === 0) return false;
  await db.member.updateMany({ where: { userId, id: { not: memberId } }, data: { trustsPassword: false } });
  return true;
}

@Injectable()
export class InvitationsService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly tokens: AccountTokensService,
    private readonly sessions: SessionsService,
    private readonly mail: Mail,
  ) {}

  invite(
    caller: Caller,
    { name, email, role }: { name: string; email: string; role: Role },
  ): Promise<ListedMember> {
    return this.database.transaction(caller, async (db) => {
      await takeTurns(db, `member ${email}`);
      const existing = await db.member.findFirst({ where: { email } });
      if (existing) {
        const message = `${existing.name} is already a member${existing.active ? '' : ', deactivated'}.`;
        throw conflict('already_member', message, { memberId: existing.id, fields: { email: message } });
      }
      const user = await db.user.upsert({ where: { email }, create: { email }, update: { email } });
      const member = await db.member.create({
        data: { companyId: db.companyId, userId: user.id, name, email, role },
      });
      return this.send(db, caller, member);
    });
  }

  reinvite(caller: Caller, id: string): Promise<ListedMember> {
    return this.database.transaction(caller, async (db) => {
      const member = found(await db.member.findUnique({ where: { id } }), 'member');
      if (member.joinedAt) throw conflict('already_joined', `${member.name} has already joined.`);
      return this.send(db, caller, member);
    });
  }

  async read(token: string): Promise<Invitation> {
    return this.invitationOf(await this.tokens.peek('invite', token));
  }

  /** A link may have been passed on by hand, so without the password it opens only the company that sent it. */
  async accept(token: string, password: string | undefined): Promise<OpenedSession> {
    const stored = await this.tokens.peek('invite', token);
    const { id, hasPassword } = await this.invitationOf(stored);
    if (!hasPassword && !password) throw invalid({ password: 'Choose a password.' });
    const { userId } = stored;
    const firstHash = password && !hasPassword ? await hashPassword(password) : undefined;
    const isSet = await this.database.unscoped.$transaction(async (db) => {
      await this.tokens.spend(db, stored);
      return firstHash !== undefined && setFirstPassword(db, userId, id, firstHash);
    });
    return isSet || (password && (await this.trustIfRight(userId, id, password)))
      ? this.sessions.openByPassword(userId, { id })
      : this.sessions.open(userId, { id }, { confined: true });
  }

  /** The invitation is spent by now, so it allows one guess. */
  private async trustIfRight(userId: string, memberId: string, password: string): Promise<boolean> {
    const { user, member } = this.database.unscoped;
    const { passwordHash } = await user.findUniqueOrThrow({ where: { id: userId } });
    if (!(await isPassword(password, passwordHash))) return false;
    await member.update({ where: { id: memberId }, data: { trustsPassword: true } });
    return true;
  }

  private async invitationOf({ memberId }: AccountToken): Promise<Invitation> {
    const member = await this.database.unscoped.member.findUniqueOrThrow({
      where: { id: memberId ?? '' },
      include: { company: true, user: true },
    });
    return { ...member, companyName: member.company.name, hasPassword: Boolean(member.user?.passwordHash) };
  }

  private async send(db: Db, caller: Caller, member: Member): Promise<ListedMember> {
    const { id, userId, active, name } = member;
    if (!active || !userId) throw conflict('member_inactive', `Restore ${name}'s access first.`);
    const { token } = await this.tokens.issue(db, 'invite', { userId, memberId: id });
    const url = this.config.appLink(`/invite/${token}`);
    const email = await this.mail.queue(
      db,
      invitationEmail(member, { inviter: caller.name, company: caller.company.name, url }),
    );
    if (member.invitationEmailId) await this.mail.cancel(db, member.invitationEmailId);
    await db.member.update({ where: { id }, data: { invitationEmailId: email.id } });
    return { ...member, invitationDelivery: email.delivery };
  }
}
