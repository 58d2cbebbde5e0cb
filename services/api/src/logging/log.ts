import { pino } from 'pino';

/** Libraries quote the values that they choked on, so an error is logged by its kind and place alone. */
function withoutMessage(error: unknown): object {
  if (!(error instanceof Error)) return { type: typeof error };
  return {
    type: error.name,
    code: (error as NodeJS.ErrnoException).code,
    at: error.stack?.split('\n').flatMap((line) => /^\s+at (.+)/.exec(line)?.[1] ?? []),
    cause: error.cause === undefined ? undefined : withoutMessage(error.cause),
  };
}

/** Structured logs on standard error. Log ids and counts, never names, addresses, text or links. */
export const log = pino({ base: { pid: process.pid }, serializers: { err: withoutMessage } }, process.stderr);
