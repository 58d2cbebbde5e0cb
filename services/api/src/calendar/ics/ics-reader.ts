import { Overrun, Sandbox } from '../../sandbox/sandbox';
import type { BusyTime, Reading } from './busy-times';
import { FEED_LIMITS, FeedProblem, TOO_LARGE } from './feed-problem';
import type { Outcome } from './read-calendar.worker';

const IDLE_MS = 60_000;
const OVERRUNS = {
  time: 'The calendar takes more than 20 seconds to read.',
  memory: 'The calendar needs too much memory to read.',
};

/** Reads calendars outside the server's process, under a time and a memory limit. */
export class IcsReader {
  private readonly sandbox = new Sandbox('read-calendar', IDLE_MS);

  async read(bytes: Uint8Array, reading: Reading, limitMs: number = FEED_LIMITS.ms): Promise<BusyTime[]> {
    if (bytes.length > FEED_LIMITS.bytes) throw new FeedProblem(TOO_LARGE);
    const outcome = await this.sandbox
      .run<Outcome>('read', { bytes, ...reading }, limitMs)
      .catch((error: unknown) => {
        throw error instanceof Overrun ? new FeedProblem(OVERRUNS[error.limit]) : error;
      });
    if ('problem' in outcome) throw new FeedProblem(outcome.problem);
    return outcome.times;
  }

  onApplicationShutdown(): void {
    this.sandbox.close();
  }
}
