import { availableParallelism } from 'node:os';
import { conflict, Refusal } from '@hiring/shared/api';
import { listed } from '@hiring/shared/format';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Piscina } from 'piscina';
import { workerFile } from '../paths';
import type * as Worker from './letter.worker';

type Tasks = typeof Worker;

const TIME_LIMIT_MS = 30_000;
const MAX_WAITING = 200;

export function describeUnprintable(characters: string[]): string {
  const named = characters
    .slice(0, 5)
    .map((each) => `“${each}” (U+${each.codePointAt(0)?.toString(16).toUpperCase().padStart(4, '0')})`);
  const more = characters.length > 5 ? [`${characters.length - 5} more`] : [];
  return `The letter's fonts cannot print ${listed([...named, ...more])}.`;
}

/** Runs everything that needs the fonts in worker threads, bounded in time, memory and queue. */
@Injectable()
export class Press implements OnApplicationShutdown {
  private pool?: Piscina;

  async run<Name extends keyof Tasks>(
    name: Name,
    input: Parameters<Tasks[Name]>[0],
  ): Promise<Awaited<ReturnType<Tasks[Name]>>> {
    this.pool ??= new Piscina({
      filename: workerFile('letter'),
      minThreads: 0,
      maxThreads: Math.max(1, Math.min(4, Math.floor(availableParallelism() / 2))),
      idleTimeout: 30 * 60_000,
      resourceLimits: { maxOldGenerationSizeMb: 512 },
    });
    if (this.pool.queueSize >= MAX_WAITING) {
      throw new Refusal(503, 'busy', 'Too many letters are being made. Try again shortly.');
    }
    const signal = AbortSignal.timeout(TIME_LIMIT_MS);
    try {
      return (await this.pool.run(input, { name, signal })) as Awaited<ReturnType<Tasks[Name]>>;
    } catch (error) {
      throw signal.aborted
        ? conflict('letter_too_slow', 'The letter took too long to make. Try again.')
        : error;
    }
  }

  /** Starts a thread if none is running, so that the letter about to be asked for does not wait for one. */
  warm(): void {
    if (!this.pool?.threads.length) this.run('unprintable', 'a').catch(() => undefined);
  }

  async onApplicationShutdown(): Promise<void> {
    await this.pool?.destroy();
  }
}
