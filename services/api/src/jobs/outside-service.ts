import { setTimeout as sleep } from 'node:timers/promises';
import { isRefusal, Refusal } from '@hiring/shared/api';
import { isOutage } from '../database/errors';
import { log } from '../logging/log';

/** How long a call waits to hear whether the service is back. */
const GRACE_MS = 1000;

/** Whether work failed only because something that it needs is away, and so deserves to wait for it. */
export const meetsOutage = (error: unknown): boolean =>
  isRefusal(error) ? error.status === 503 : isOutage(error);

/**
 * Something that can go away, such as the mail server. While it is away, one call at a time tries it and
 * the rest are refused quickly, so that it cannot hold up every request and job.
 */
export class OutsideService {
  private away = false;
  private trying?: Promise<unknown>;

  constructor(
    private readonly code: string,
    readonly name: string,
  ) {}

  /** Whether the last call to it failed. */
  get isAway(): boolean {
    return this.away;
  }

  /** Any failure of the work counts as an outage, and becomes a 503 that names the service. */
  async call<Result>(work: () => Promise<Result>): Promise<Result> {
    if (this.trying) await Promise.race([this.trying, sleep(GRACE_MS)]);
    if (this.trying && this.away) throw this.refusal();
    const call = this.observe(work);
    if (this.away) this.trying = call.catch(() => undefined).finally(() => (this.trying = undefined));
    return call;
  }

  private async observe<Result>(work: () => Promise<Result>): Promise<Result> {
    try {
      const result = await work();
      if (this.away) log.warn(`the ${this.name} is back`);
      this.away = false;
      return result;
    } catch (err) {
      if (!this.away) log.error({ err }, `the ${this.name} is not available`);
      this.away = true;
      throw Object.assign(this.refusal(), { cause: err });
    }
  }

  private refusal(): Refusal {
    return new Refusal(503, this.code, `The ${this.name} is not available. Try again shortly.`);
  }
}
