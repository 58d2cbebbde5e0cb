import cluster, { type Worker } from 'node:cluster';
import { once } from 'node:events';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { ModelHost } from '../drafting/models/model-relay';
import { log } from '../logging/log';
import { workerFile } from '../paths';

const REPLACE_MS = 1000;

/** What a worker finds in its HIRING_WORKER variable. */
export interface Orders {
  settings: Config['settings'];
  /** One worker, once, fills the demo and words the welcome. */
  greets: boolean;
}

export type FromWorker = { type: 'ready'; greeting: string };
export type ToWorker = { type: 'listen' };

/** Settles when `what` has happened, and fails if the worker ends first. */
function awaited<Value>(worker: Worker, what: (resolve: (value: Value) => void) => void): Promise<Value> {
  return new Promise((resolve, reject) => {
    const fail = (): void => reject(new OperatorError('A server process ended while it was starting.'));
    if (worker.isDead()) fail();
    worker.once('exit', fail);
    what(resolve);
  });
}

/**
 * The processes that answer calls and run jobs when PROCESSES is above 1. The primary keeps what there must be
 * one of: the database, the port and the embedded model. node:cluster ends a worker whose primary is gone.
 */
export class Workers {
  private readonly living = new Set<Worker>();
  private readonly model = new ModelHost();
  private isServing = false;

  constructor(private readonly config: Config) {
    cluster.setupPrimary({ exec: workerFile('server'), args: [] });
  }

  /** Gives the welcome text once all of them are ready to listen. */
  async start(): Promise<string> {
    const workers = Array.from({ length: this.config.settings.PROCESSES }, (_, index) => this.fork(!index));
    const [greeting = ''] = await Promise.all(workers.map((worker) => this.ready(worker)));
    return greeting;
  }

  async listen(): Promise<void> {
    await Promise.all([...this.living].map((worker) => this.admit(worker)));
    this.isServing = true;
    this.replenish();
  }

  async close(): Promise<void> {
    this.isServing = false;
    await Promise.all(
      [...this.living].map((worker) => {
        worker.process.kill('SIGTERM');
        return once(worker.process, 'exit');
      }),
    );
    this.model.close();
  }

  private fork(greets = false): Worker {
    const orders: Orders = { settings: this.config.settings, greets };
    const worker = cluster.fork({ HIRING_WORKER: JSON.stringify(orders) });
    this.living.add(worker);
    this.model.serve(worker);
    // A message to a worker that has just died fails; its exit is dealt with below.
    worker.on('error', () => undefined);
    return worker.once('exit', (code, signal) => {
      this.living.delete(worker);
      if (!this.isServing) return;
      log.warn({ worker: worker.process.pid, code, signal }, 'a server process ended; starting another');
      setTimeout(() => this.replenish(), REPLACE_MS).unref();
    });
  }

  /** A new worker gets no calls until it is ready. One that fails to start ends, and is replaced in turn. */
  private replenish(): void {
    while (this.isServing && this.living.size < this.config.settings.PROCESSES) {
      const worker = this.fork();
      this.ready(worker)
        .then(() => this.admit(worker))
        .then(() => log.warn({ worker: worker.process.pid }, 'a new server process took over'))
        .catch(() => undefined);
    }
  }

  private ready(worker: Worker): Promise<string> {
    return awaited(worker, (resolve) =>
      worker.on('message', (message: FromWorker) => message.type === 'ready' && resolve(message.greeting)),
    );
  }

  private admit(worker: Worker): Promise<unknown> {
    return awaited(worker, (resolve) => {
      worker.on('listening', ({ port }) => port === this.config.settings.PORT && resolve(port));
      worker.send({ type: 'listen' } satisfies ToWorker);
    });
  }
}
