import { Refusal } from '@hiring/shared/api';
import { counted } from '@hiring/shared/format';
import { Injectable } from '@nestjs/common';
import type { Request } from 'express';
import ipaddr from 'ipaddr.js';
import { RateLimiterPostgres, RateLimiterRes } from 'rate-limiter-flexible';
import { Database } from '../database/database';
import { Jobs } from '../jobs/jobs';
import { Vault } from '../secrets/vault';

export interface RateLimit {
  /** Completes "Too many …". */
  what: string;
  max: number;
  minutes: number;
}

/** The caller's address as a limit counts it. One IPv6 customer holds a whole /64. */
export function networkOf({ ip }: Request): string {
  if (!ip || !ipaddr.isValid(ip)) return 'unknown';
  const address = ipaddr.process(ip);
  return address instanceof ipaddr.IPv6 ? address.parts.slice(0, 4).join(':') : address.toString();
}

/** Counts in PostgreSQL, so that every server sees the same numbers. Keys are stored as hashes. */
@Injectable()
export class RateLimits {
  private readonly limiters = new Map<RateLimit, RateLimiterPostgres>();

  constructor(
    private readonly database: Database,
    private readonly vault: Vault,
    jobs: Jobs,
  ) {
    jobs.every('7 * * * *', 'prune-rate-limits', () =>
      database.pool.query('DELETE FROM "RateLimit" WHERE expire < $1', [Date.now()]),
    );
  }

  /** Counts one use, and refuses with a 429 past the limit. */
  async spend(limit: RateLimit, key: string): Promise<void> {
    try {
      await this.limiter(limit).consume(this.vault.digest('rate limit', key));
    } catch (error) {
      if (!(error instanceof RateLimiterRes)) throw error;
      const retryAfter = Math.ceil(error.msBeforeNext / 1000);
      const wait = counted(Math.ceil(retryAfter / 60), 'minute');
      throw new Refusal(429, 'rate_limited', `Too many ${limit.what}. Try again in ${wait}.`, { retryAfter });
    }
  }

  /** Takes back a use that turned out not to count. */
  async refund(limit: RateLimit, key: string): Promise<void> {
    await this.limiter(limit).reward(this.vault.digest('rate limit', key));
  }

  private limiter(limit: RateLimit): RateLimiterPostgres {
    const limiter =
      this.limiters.get(limit) ??
      new RateLimiterPostgres({
        storeClient: this.database.pool,
        storeType: 'pool',
        tableName: 'RateLimit',
        tableCreated: true,
        clearExpiredByTimeout: false,
        keyPrefix: limit.what,
        points: limit.max,
        duration: limit.minutes * 60,
      });
    this.limiters.set(limit, limiter);
    return limiter;
  }
}
