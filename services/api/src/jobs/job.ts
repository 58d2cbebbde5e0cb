import type { UnscopedDb } from '../database/database';
import type { Db } from '../database/scope';

/** A kind of background work. Payloads hold ids, never personal data, and handlers must be safe to repeat. */
export interface Job<Payload> {
  name: string;
  maxAttempts: number;
  /** Never set; it carries the payload's type. */
  payload?: Payload;
}

/** Retries wait e^attempt seconds, up to six hours, so 25 attempts span about four days. */
export function defineJob<Payload extends object>(name: string, maxAttempts = 25): Job<Payload> {
  return { name, maxAttempts };
}

interface Timing {
  runAt?: Date;
  /** Replaces a waiting job of the same kind and key. */
  key?: string;
  /** Goes before the jobs that already wait. */
  urgent?: boolean;
}

/** Queues jobs in the caller's transaction: they run if and only if the change is saved. */
export async function enqueue<Payload extends object>(
  db: Db | UnscopedDb,
  job: Job<Payload>,
  payloads: Payload | Payload[],
  { runAt, key, urgent }: Timing = {},
): Promise<void> {
  await (db as UnscopedDb).$executeRaw`
    SELECT graphile_worker.add_job(
      ${job.name}::text, payload,
      run_at => ${runAt ?? null}::timestamptz,
      priority => ${urgent ? -1 : 0}::int,
      max_attempts => ${job.maxAttempts}::int,
      job_key => ${key ? `${job.name}:${key}` : null}::text)
    FROM json_array_elements(${JSON.stringify([payloads].flat())}::json) payload`;
}
