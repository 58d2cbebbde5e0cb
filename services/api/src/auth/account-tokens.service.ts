import { randomInt } from 'node:crypto';
import { gone, Refusal } from '@hiring/shared/api';
import { Injectable } from '@nestjs/common';
import { addMinutes } from 'date-fns/addMinutes';
import { Database, type UnscopedDb } from '../database/database';
import type { AccountToken, TokenPurpose } from '../generated/client';
import { hashToken, newToken } from '../secrets/tokens';
import { Vault } from '../secrets/vault';

const LIFETIME_MINUTES: Record<TokenPurpose, number> = { magic: 15, reset: 60, invite: 7 * 24 * 60 };
const CODE_TRIES = 5;

const deadLink = (): Refusal =>
  gone('link_expired', 'This link has expired or was already used. Ask for a new one.');

/** The one-time links and codes of account emails. Only their hashes are stored. */
@Injectable()
export class AccountTokensService {
  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
  ) {}

  /** Replaces the user's earlier token of the same purpose. */
  async issue(
    db: Pick<UnscopedDb, 'accountToken'>,
    purpose: TokenPurpose,
    { userId, memberId = null }: { userId: string; memberId?: string | null },
  ): Promise<{ token: string; code: string }> {
    const { token, hash } = newToken();
    const code = `${randomInt(1_000_000)}`.padStart(6, '0');
    await db.accountToken.deleteMany({ where: { userId, purpose, memberId } });
    await db.accountToken.create({
      data: {
        hash,
        purpose,
        userId,
        memberId,
        codeHash: purpose === 'magic' ? this.codeHash(userId, code) : null,
        expiresAt: addMinutes(new Date(), LIFETIME_MINUTES[purpose]),
      },
    });
    return { token, code };
  }

  async peek(purpose: TokenPurpose, token: string): Promise<AccountToken> {
    const stored = await this.database.unscoped.accountToken.findFirst({
      where: { hash: hashToken(token), purpose, expiresAt: { gt: new Date() } },
    });
    if (!stored) throw deadLink();
    return stored;
  }

  /** Of two presses that race, one gets the token. */
  async spend(db: UnscopedDb, { hash }: AccountToken): Promise<void> {
    const { count } = await db.accountToken.deleteMany({ where: { hash } });
    if (count === 0) throw deadLink();
  }

  async peekByCode(email: string, code: string): Promise<AccountToken> {
    // The try is counted before it is compared, so guesses sent together get no more than five.
    const tried = await this.database.unscoped.accountToken.updateManyAndReturn({
      where: {
        purpose: 'magic',
        user: { email },
        codeTries: { lt: CODE_TRIES },
        expiresAt: { gt: new Date() },
      },
      data: { codeTries: { increment: 1 } },
    });
    const match = tried.find(({ userId, codeHash }) => codeHash === this.codeHash(userId, code));
    if (!match)
      throw new Refusal(
        401,
        'wrong_code',
        'That code is wrong or has expired. Check it, or ask for a new email.',
      );
    return match;
  }

  private codeHash(userId: string, code: string): string {
    return this.vault.digest('sign-in code', userId + code);
  }
}
