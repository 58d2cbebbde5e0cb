import type { JobHelpers } from 'graphile-worker';

const [SOONEST_MS, LATEST_MS] = [2000, 30_000];
const GIVE_UP_MS = 4 * 86_400_000;

interface Patience<Payload> {
  payload: Payload;
  isOverdue: boolean;
  putOff: () => Promise<void>;
}

/**
 * How a job waits out an outage. The queue's own retries would use up its attempts and grow to hours apart,
 * so it is queued afresh, behind other work unless it is urgent, and runs within half a minute of the
 * service's return.
 */
export function patienceOf<Payload>(stored: unknown, helpers: JobHelpers): Patience<Payload> {
  const { waitingSince = Date.now(), ...payload } = stored as { waitingSince?: number };
  const waited = Date.now() - waitingSince;
  return {
    payload: payload as Payload,
    isOverdue: waited > GIVE_UP_MS,
    async putOff() {
      const runAt = new Date(Date.now() + Math.min(SOONEST_MS + waited / 4, LATEST_MS));
      const { task_identifier: name, max_attempts: maxAttempts } = helpers.job;
      const priority = helpers.job.priority < 0 ? helpers.job.priority : 1;
      await helpers.addJob(name, { ...payload, waitingSince }, { runAt, maxAttempts, priority });
    },
  };
}
