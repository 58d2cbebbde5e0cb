import { log } from '../logging/log';

const STEP_MS = 12_000;

/** Undoes what was started, last first, when a signal asks. */
export class Shutdown {
  private readonly steps: (() => Promise<unknown>)[] = [];

  // Ctrl-C arrives twice under npm, so the handlers stay in place.
  readonly asked = new Promise<void>((resolve) => {
    for (const signal of ['SIGINT', 'SIGTERM', 'SIGHUP']) process.on(signal, () => resolve());
  });

  add(step: () => Promise<unknown>): void {
    this.steps.unshift(step);
  }

  /** A step that hangs or fails must not keep the database from being stopped. */
  async run(): Promise<void> {
    for (const step of this.steps.splice(0)) {
      const late = new Promise((resolve) => setTimeout(resolve, STEP_MS).unref());
      await Promise.race([step(), late]).catch((err: unknown) =>
        log.warn({ err }, 'a part did not stop cleanly'),
      );
    }
  }
}

/** Starts things, waits for a signal, undoes what was started and ends the process. */
export async function untilStopped(start: (shutdown: Shutdown) => Promise<void>): Promise<never> {
  const shutdown = new Shutdown();
  try {
    await start(shutdown);
    await shutdown.asked;
  } finally {
    await shutdown.run();
  }
  process.exit(0);
}
