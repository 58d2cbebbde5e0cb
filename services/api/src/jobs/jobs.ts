import { EventEmitter } from 'node:events';
import { Injectable, type BeforeApplicationShutdown } from '@nestjs/common';
import {
  Logger,
  parseCronItems,
  run,
  type CronItem,
  type Runner,
  type TaskList,
  type WorkerEvents,
} from 'graphile-worker';
import type pg from 'pg';
import { Config } from '../config/config';
import { CONNECTIONS } from '../config/connections';
import { openPool } from '../database/database';
import { log } from '../logging/log';
import { meetsOutage } from './outside-service';
import { Heartbeat } from './heartbeat';
import type { Job } from './job';
import { patienceOf } from './patience';

const CONCURRENCY = 6;
const RELAUNCH_MS = 2000;

// The queue would keep them for ever, and it is the log that says why they failed.
const PRUNE_FAILED = `SELECT FROM graphile_worker.complete_jobs(
  ARRAY(SELECT id FROM graphile_worker.jobs WHERE attempts >= max_attempts AND locked_at IS NULL))`;

export interface Attempt {
  /** Counts from 1. Tries that a crash ended count, and those that met an outage do not. */
  number: number;
  isLast: boolean;
}

/** Runs queued and timed work. Services register their handlers when they are constructed. */
@Injectable()
export class Jobs implements BeforeApplicationShutdown {
  private readonly tasks: TaskList = {};
  private readonly schedules: CronItem[] = [];
  private pool?: pg.Pool;
  private heartbeat?: Heartbeat;
  private runner?: Runner;

  constructor(private readonly config: Config) {
    this.every('29 * * * *', 'prune-failed-jobs', async () => this.pool?.query(PRUNE_FAILED));
  }

  handle<Payload>(
    job: Job<Payload>,
    handler: (payload: Payload, attempt: Attempt) => Promise<unknown>,
  ): void {
    this.tasks[job.name] = async (stored, helpers) => {
      const { id, attempts, max_attempts } = helpers.job;
      const { payload, isOverdue, putOff } = patienceOf<Payload>(stored, helpers);
      const isLast = attempts >= max_attempts || isOverdue;
      try {
        await handler(payload, { number: attempts, isLast });
      } catch (err) {
        if (!isLast && meetsOutage(err)) return putOff();
        log.warn({ err, job: job.name, id, attempts }, 'a job failed');
        // The queue stores the message, and the original may quote personal data.
        throw new Error('See the log', { cause: err });
      }
    };
  }

  /** Runs on one of the servers each time that a cron pattern, in UTC, matches. */
  every(match: string, name: string, handler: () => Promise<unknown>): void {
    this.handle({ name, maxAttempts: 1 }, handler);
    this.schedules.push({ task: name, match, options: { backfillPeriod: 0, maxAttempts: 1, jobKey: name } });
  }

  async start(): Promise<void> {
    this.pool = openPool(this.config, CONNECTIONS.jobs);
    this.heartbeat = new Heartbeat(this.pool);
    await this.launch(this.pool);
  }

  async beforeApplicationShutdown(): Promise<void> {
    const { pool } = this;
    this.pool = undefined;
    await this.runner?.stop().catch(() => undefined);
    this.heartbeat?.stop();
    await pool?.end();
  }

  private async launch(pool: pg.Pool): Promise<void> {
    const events = new EventEmitter() as WorkerEvents;
    this.heartbeat?.follow(events);
    this.runner = await run({
      pgPool: pool,
      concurrency: CONCURRENCY,
      taskList: this.tasks,
      parsedCronItems: parseCronItems(this.schedules),
      noHandleSignals: true,
      logger: new Logger(() => () => undefined),
      events,
      // A batched result that meets a database outage ends the runner. An unbatched one would end the process.
      preset: { worker: { completeJobBatchDelay: 0, failJobBatchDelay: 0 } },
    });
    const stopped = this.runner.promise.catch((err: unknown) => log.error({ err }, 'the job runner stopped'));
    // Stopping can itself wait on the database, so the next runner does not wait for that.
    const stopping = new Promise((resolve) => events.once('pool:gracefulShutdown', resolve));
    void Promise.race([stopped, stopping]).then(() => this.relaunch());
  }

  /** The runner gives up in an outage. A new one takes over, and frees the jobs that it held. */
  private relaunch(): void {
    setTimeout(() => this.pool && this.launch(this.pool).catch(() => this.relaunch()), RELAUNCH_MS).unref();
  }
}
