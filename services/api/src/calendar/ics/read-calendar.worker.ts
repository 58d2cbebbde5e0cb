import { busyTimes, type BusyTime, type Reading } from './busy-times';
import { FeedProblem } from './feed-problem';

export type Outcome = { times: BusyTime[] } | { problem: string };

export default function readCalendar({ bytes, ...reading }: Reading & { bytes: Uint8Array }): Outcome {
  try {
    return { times: busyTimes(bytes, reading) };
  } catch (error) {
    if (error instanceof FeedProblem) return { problem: error.message };
    throw error;
  }
}
