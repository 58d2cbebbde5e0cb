import { invalid, Refusal } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { Config } from '../config/config';
import { Database, type UnscopedDb } from '../database/database';
import type { AccountToken } from '../generated/client';
import type { Caller } from '../http/caller';
import { Mail } from '../mail/mail';
import { RateLimits, type RateLimit } from '../rate-limits/rate-limits';
import { magicLinkEmail, passwordResetEmail } from './account-emails';
import { AccountTokensService } from './account-tokens.service';
import { hashPassword, isPassword } from './passwords';
import { SessionsService, type OpenedSession } from './sessions.service';

// An office shares one address, so the limit by address is the wider one.
const FAILURES_BY_ACCOUNT: RateLimit = { what: 'failed sign-ins for this account', max: 10, minutes: 15 };
const FAILURES_BY_NETWORK: RateLimit = { what: 'failed sign-ins from this network', max: 200, minutes: 15 };
const EMAILS_BY_ACCOUNT: RateLimit = { what: 'emails for this account', max: 5, minutes: 15 };
const EMAILS_BY_NETWORK: RateLimit = { what: 'emails asked for from this network', max: 200, minutes: 15 };

@Injectable()
export class SignInService {
  constructor(
    private readonly config: Config,
    private readonly database: Database,
    private readonly sessions: SessionsService,
    private readonly tokens: AccountTokensService,
    private readonly limits: RateLimits,
    private readonly mail: Mail,
  ) {}

  async withPassword(email: string, password: string, network: string): Promise<OpenedSession> {
    const userId = await this.guessing(email, network, () => this.ownerOf(email, password));
    if (!userId) throw new Refusal(401, 'wrong_credentials', 'That email or password is wrong.');
    return this.sessions.openByPassword(userId);
  }

  async withLink(token: string): Promise<OpenedSession> {
    return this.redeem(await this.tokens.peek('magic', token));
  }

  async withCode(email: string, code: string, network: string): Promise<OpenedSession> {
    return this.redeem(await this.guessing(email, network, () => this.tokens.peekByCode(email, code)));
  }

  /** Ends alike for known and unknown addresses. */
  async sendLink(purpose: 'magic' | 'reset', email: string, network: string): Promise<void> {
    await this.limits.spend(EMAILS_BY_NETWORK, network);
    await this.limits.spend(EMAILS_BY_ACCOUNT, email);
    await this.database.unscoped.$transaction(async (db) => {
      const user = await db.user.findUnique({ where: { email } });
      if (!user) return;
      const { token, code } = await this.tokens.issue(db, purpose, { userId: user.id });
      const url = this.config.appLink(`/${purpose}/${token}`);
      await this.mail.queue(
        db,
        purpose === 'magic' ? magicLinkEmail(email, url, code) : passwordResetEmail(email, url),
      );
    });
  }

  async resetPassword(token: string, password: string): Promise<OpenedSession> {
    const stored = await this.tokens.peek('reset', token);
    const passwordHash = await hashPassword(password);
    await this.database.unscoped.$transaction(async (db) => {
      await this.tokens.spend(db, stored);
      await this.replacePassword(db, stored.userId, passwordHash);
      await db.member.updateMany({ where: { userId: stored.userId }, data: { trustsPassword: true } });
    });
    return this.sessions.open(stored.userId);
  }

  async changePassword(caller: Caller, current: string, password: string, network: string): Promise<void> {
    await this.sessions.requireWholeAccount(caller);
    const userId = await this.guessing(caller.email, network, () => this.ownerOf(caller.email, current));
    if (userId !== caller.userId) throw invalid({ current: 'That is not your current password.' });
    const passwordHash = await hashPassword(password);
    await this.database.unscoped.$transaction((db) =>
      this.replacePassword(db, userId, passwordHash, caller.sessionId),
    );
  }

  private async replacePassword(
    db: UnscopedDb,
    userId: string,
    passwordHash: string,
    keptSession?: string,
  ): Promise<void> {
    await db.user.update({ where: { id: userId }, data: { passwordHash } });
    await db.session.deleteMany({ where: { userId, id: { not: keptSession } } });
    await db.accountToken.deleteMany({ where: { userId, purpose: { not: 'invite' } } });
  }

  private async ownerOf(email: string, password: string): Promise<string | undefined> {
    const user = await this.database.unscoped.user.findUnique({ where: { email } });
    return (await isPassword(password, user?.passwordHash)) ? user?.id : undefined;
  }

  private async redeem(stored: AccountToken): Promise<OpenedSession> {
    await this.tokens.spend(this.database.unscoped, stored);
    return this.sessions.open(stored.userId);
  }

  /** Counts a guess before making it, so that guesses sent together all count, and takes back a right one. */
  private async guessing<Result>(
    email: string,
    network: string,
    guess: () => Promise<Result>,
  ): Promise<Result> {
    await this.limits.spend(FAILURES_BY_NETWORK, network);
    await this.limits.spend(FAILURES_BY_ACCOUNT, email);
    const result = await guess();
    if (result) {
      await Promise.all([
        this.limits.refund(FAILURES_BY_NETWORK, network),
        this.limits.refund(FAILURES_BY_ACCOUNT, email),
      ]);
    }
    return result;
  }
}
