import type { WorkerEvents } from 'graphile-worker';
import type pg from 'pg';
import { log } from '../logging/log';

const BEAT_MS = 5000;
const SILENCE = '30 seconds';

/** Frees the jobs that nobody is running. On its own, graphile-worker would wait four hours. */
export class Heartbeat {
  private runnerId?: string;
  private readonly running = new Set<{ id: string }>();
  private readonly timer = setInterval(() => this.beat(), BEAT_MS).unref();

  constructor(private readonly pool: pg.Pool) {}

  /** Reports for this runner from now on. The jobs of the one before it are freed as a killed server's are. */
  follow(events: WorkerEvents): void {
    events.on('pool:create', ({ workerPool }) => {
      this.runnerId = workerPool.id;
      this.beat();
    });
    events.on('job:start', ({ job }) => this.running.add(job));
    // Its result is stored a moment later.
    events.on('job:complete', ({ job }) => setTimeout(() => this.running.delete(job), BEAT_MS).unref());
  }

  stop(): void {
    clearInterval(this.timer);
  }

  private beat(): void {
    if (this.runnerId)
      this.report(this.runnerId).catch((err: unknown) => log.debug({ err }, 'a heartbeat was missed'));
  }

  private async report(runnerId: string): Promise<void> {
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
    // The database may have given this runner a job, in an answer that was lost. No public function frees just one.
    await this.pool.query(
      `UPDATE graphile_worker._private_jobs SET locked_at = NULL, locked_by = NULL
       WHERE locked_by = $1 AND locked_at < now() - $2::interval AND id <> ALL($3)`,
      [runnerId, SILENCE, [...this.running].map(({ id }) => id)],
    );
  }
}
