import { CV_LIMITS, DOCX } from '@hiring/shared/documents';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import type { Piscina } from 'piscina';
import { workerFile } from '../paths';
import type { Outcome, Task } from './cv.worker';
import type { Reading } from './facts/facts';
import { Unreadable } from './unreadable';

const THREADS = 2;
const HEAP_MB = 384;
/** Buffers lie outside the heap, so the growth of the whole process is watched too. */
const GROWTH_BYTES = 1024 ** 3;

/** Reads files on threads of their own, which are ended when one takes too long or too much memory. */
@Injectable()
export class ReaderPool implements OnApplicationShutdown {
  timeLimitMs = CV_LIMITS.seconds * 1000;
  private pool?: Promise<Piscina>;
  private busy = 0;
  private readonly waiting: (() => void)[] = [];

  /** Rejects with `Unreadable` where the file is at fault. */
  read(bytes: Uint8Array, mime: string): Promise<Reading> {
    return this.inTurn('read', { bytes, mime });
  }

  html(bytes: Uint8Array): Promise<string> {
    return this.inTurn('html', { bytes, mime: DOCX });
  }

  async onApplicationShutdown(): Promise<void> {
    await (await this.pool)?.destroy();
  }

  /** Tasks wait here and not in the pool, so that waiting does not count against their time. */
  private async inTurn<Value>(name: string, task: Task): Promise<Value> {
    if (this.busy < THREADS) this.busy++;
    else await new Promise<void>((resolve) => this.waiting.push(resolve));
    try {
      return await this.run<Value>(name, task);
    } finally {
      const next = this.waiting.shift();
      if (next) next();
      else this.busy--;
    }
  }

  private async run<Value>(name: string, task: Task): Promise<Value> {
    const pool = await (this.pool ??= this.start());
    const stop = new AbortController();
    const ceiling = process.memoryUsage.rss() + GROWTH_BYTES;
    const timer = setTimeout(() => stop.abort(new Unreadable('time')), this.timeLimitMs);
    const watch = setInterval(
      () => process.memoryUsage.rss() > ceiling && stop.abort(new Unreadable('memory')),
      100,
    );
    try {
      const outcome = (await pool.run(task, { name, signal: stop.signal })) as Outcome<Value>;
      if ('reason' in outcome) throw new Unreadable(outcome.reason);
      return outcome.value;
    } catch (error) {
      stop.signal.throwIfAborted();
      throw (error as NodeJS.ErrnoException).code === 'ERR_WORKER_OUT_OF_MEMORY'
        ? new Unreadable('memory')
        : error;
    } finally {
      clearTimeout(timer);
      clearInterval(watch);
    }
  }

  private async start(): Promise<Piscina> {
    const { Piscina } = await import('piscina');
    const pool = new Piscina({
      filename: workerFile('cv'),
      name: 'read',
      minThreads: 0,
      maxThreads: THREADS,
      idleTimeout: 300_000,
      resourceLimits: { maxOldGenerationSizeMb: HEAP_MB },
    });
    // A thread that fails between tasks is replaced; unheard, its error would end the server.
    return pool.on('error', () => undefined);
  }
}
