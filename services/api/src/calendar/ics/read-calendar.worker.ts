import { serveTasks } from '../../sandbox/serve-tasks';
import { busyTimes, type BusyTime, type Reading } from './busy-times';
import { FeedProblem } from './feed-problem';

export type Outcome = { times: BusyTime[] } | { problem: string };

function read({ bytes, ...reading }: Reading & { bytes: Uint8Array }): Outcome {
  try {
    return { times: busyTimes(bytes, reading) };
  } catch (error) {
    if (error instanceof FeedProblem) return { problem: error.message };
    throw error;
  }
}

serveTasks({ read });
