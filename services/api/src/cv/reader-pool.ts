import { CV_LIMITS, DOCX } from '@hiring/shared/documents';
import { Injectable, type OnApplicationShutdown } from '@nestjs/common';
import { Overrun, Sandbox } from '../sandbox/sandbox';
import type { Outcome, Task } from './cv.worker';
import type { Reading } from './facts/facts';
import { Unreadable } from './unreadable';

const IDLE_MS = 5 * 60_000;

/** Reads files outside the server's process. Each call rejects with `Unreadable` where the file is at fault. */
@Injectable()
export class ReaderPool implements OnApplicationShutdown {
  timeLimitMs = CV_LIMITS.seconds * 1000;
  private readonly sandbox = new Sandbox('cv', IDLE_MS);

  read(bytes: Uint8Array, mime: string): Promise<Reading> {
    return this.run('read', { bytes, mime });
  }

  html(bytes: Uint8Array): Promise<string> {
    return this.run('html', { bytes, mime: DOCX });
  }

  onApplicationShutdown(): void {
    this.sandbox.close();
  }

  private async run<Value>(name: string, task: Task): Promise<Value> {
    const outcome = await this.sandbox
      .run<Outcome<Value>>(name, task, this.timeLimitMs)
      .catch((error: unknown) => {
        throw error instanceof Overrun ? new Unreadable(error.limit) : error;
      });
    if ('reason' in outcome) throw new Unreadable(outcome.reason);
    return outcome.value;
  }
}
