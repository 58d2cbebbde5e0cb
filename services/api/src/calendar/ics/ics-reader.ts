import type { Piscina } from 'piscina';
import { workerFile } from '../../paths';
import type { BusyTime, Reading } from './busy-times';
import { FEED_LIMITS, FeedProblem, TOO_LARGE } from './feed-problem';
import type { Outcome } from './read-calendar.worker';

/** Reads calendars in worker threads, under a time and a memory limit. */
export class IcsReader {
  private pool?: Piscina;

  async read(bytes: Uint8Array, reading: Reading, limitMs: number = FEED_LIMITS.ms): Promise<BusyTime[]> {
    if (bytes.length > FEED_LIMITS.bytes) throw new FeedProblem(TOO_LARGE);
    const { Piscina } = await import('piscina');
    this.pool ??= new Piscina({
      filename: workerFile('read-calendar'),
      minThreads: 0,
      maxThreads: 2,
      idleTimeout: 30_000,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
    const signal = AbortSignal.timeout(limitMs);
    const outcome = (await this.pool.run({ bytes, ...reading }, { signal }).catch((error: unknown) => {
      if (signal.aborted) return { problem: 'The calendar takes more than 20 seconds to read.' };
      if ((error as { code?: string }).code !== 'ERR_WORKER_OUT_OF_MEMORY') throw error;
      return { problem: 'The calendar needs too much memory to read.' };
    })) as Outcome;
    if ('problem' in outcome) throw new FeedProblem(outcome.problem);
    return outcome.times;
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool?.destroy();
  }
}
