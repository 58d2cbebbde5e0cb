import type pg from 'pg';
import { log } from '../logging/log';

const BEAT_MS = 5000;
const SILENCE = '30 seconds';

/** Frees the jobs that a killed server held. On its own, graphile-worker would wait four hours. */
export class Heartbeat {
  private timer?: NodeJS.Timeout;

  constructor(private readonly pool: pg.Pool) {}

  start(runnerId: string): void {
    const beat = (): void => {
      this.beat(runnerId).catch((err: unknown) => log.debug({ err }, 'a heartbeat was missed'));
    };
    beat();
    this.timer = setInterval(beat, BEAT_MS).unref();
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private async beat(runnerId: string): Promise<void> {
    await this.pool.query(
      `INSERT INTO "JobRunner" VALUES ($1, now()) ON CONFLICT (id) DO UPDATE SET "seenAt" = now()`,
      [runnerId],
    );
    // After a database restart, every living server gets the time to report first.
    await this.pool.query(
      `WITH silent AS (
         DELETE FROM "JobRunner" WHERE greatest("seenAt", pg_postmaster_start_time()) < now() - $1::interval RETURNING id
       )
       SELECT graphile_worker.force_unlock_workers(array_agg(id)) FROM silent HAVING count(*) > 0`,
      [SILENCE],
    );
  }
}
