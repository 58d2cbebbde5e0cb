import { fork, type ChildProcess } from 'node:child_process';
import { existsSync } from 'node:fs';
import type { ModelFault } from '@hiring/shared/drafting';
import { workerFile } from '../../paths';
import { FairQueue } from './fair-queue';
import {
  ModelError,
  PATIENCE,
  watchSilence,
  type LanguageModel,
  type Listening,
  type Task,
} from './language-model';
import type { FromWorker, ToWorker } from './worker-messages';

const TIMING = { ...PATIENCE, idleMs: 10 * 60_000, cancelMs: 5000 };

/** A GGUF file run by node-llama-cpp in a child process, which starts on demand and ends when idle. */
export class EmbeddedModel implements LanguageModel {
  private readonly queue = new FairQueue();
  private child?: ChildProcess;
  private idleTimer?: NodeJS.Timeout;

  constructor(
    private readonly file: string,
    private readonly whenMissing: ModelFault,
    private readonly timing = TIMING,
  ) {}

  /** The child's process id while the model is loaded. */
  get pid(): number | undefined {
    return this.child?.pid;
  }

  fault(): Promise<ModelFault | undefined> {
    return Promise.resolve(existsSync(this.file) ? undefined : this.whenMissing);
  }

  async write(task: Task, listening: Listening): Promise<void> {
    const fault = await this.fault();
    if (fault) throw new ModelError(fault);
    clearTimeout(this.idleTimer);
    try {
      await this.queue.run(listening, () => this.converse(task, listening));
    } finally {
      if (this.queue.isIdle) this.idleTimer = setTimeout(() => this.close(), this.timing.idleMs).unref();
    }
  }

  close(): void {
    clearTimeout(this.idleTimer);
    this.child?.kill('SIGKILL');
    this.child = undefined;
  }

  private start(): ChildProcess {
    const child = fork(workerFile('model'), [this.file], {
      execArgv: [],
      stdio: ['ignore', 'ignore', 'ignore', 'ipc'],
    });
    const forget = (): void => {
      if (this.child === child) this.child = undefined;
    };
    return child.on('exit', forget).on('error', forget);
  }

  /** Settles only once the child is free or gone, so the next task never meets this one's words. */
  private async converse(task: Task, { signal, onText }: Listening): Promise<void> {
    signal.throwIfAborted();
    const child = (this.child ??= this.start());
    const send = (message: ToWorker): void => void child.send(message);
    const silence = watchSilence(this.timing);
    let killTimer: NodeJS.Timeout | undefined;
    let settle: (fault?: ModelFault) => void;
    const ended = new Promise<ModelFault | undefined>((resolve) => (settle = resolve));

    const onGone = (): void => settle('crashed');
    const onMessage = (message: FromWorker): void => {
      if (message.type === 'end') return settle(message.fault);
      if (message.type === 'alive') return silence.heard(this.timing.firstMs);
      silence.heard();
      if (!signal.aborted) onText(message.text);
    };
    const cancel = (): void => {
      send({ type: 'cancel' });
      killTimer = setTimeout(() => this.close(), this.timing.cancelMs);
    };
    child.on('message', onMessage).on('exit', onGone).on('error', onGone);
    signal.addEventListener('abort', cancel);
    silence.signal.addEventListener('abort', () => settle('silent'));
    send({ type: 'write', task });

    const fault = await ended;
    child.off('message', onMessage).off('exit', onGone).off('error', onGone);
    signal.removeEventListener('abort', cancel);
    clearTimeout(killTimer);
    silence.end();
    if (fault === 'silent' || fault === 'cannot_load') this.close();
    signal.throwIfAborted();
    if (fault) throw new ModelError(fault);
  }
}
