import { MODEL_FAULTS, type ModelFault } from '@hiring/shared/drafting';

/** One piece of writing, to be answered as JSON that fits `schema`. */
export interface Task {
  system: string;
  user: string;
  schema: {
    type: 'object';
    properties: Record<string, object>;
    required: string[];
    additionalProperties: false;
  };
  maxTokens: number;
}

export interface Listening {
  signal: AbortSignal;
  /** Whose turn it is, where tasks must queue. */
  asker: { companyId: string; id: string };
  onText: (piece: string) => void;
  onQueued: (ahead: number) => void;
}

export interface LanguageModel {
  /** Resolves once the whole reply has gone to `onText`. Rejects with a `ModelError`, or the signal's reason. */
  write(task: Task, listening: Listening): Promise<void>;
  /** A quick look for what would stop it writing. */
  fault(): Promise<ModelFault | undefined>;
  close(): void;
}

export class ModelError extends Error {
  constructor(readonly code: ModelFault) {
    super(MODEL_FAULTS[code]);
    this.name = 'ModelError';
  }
}

export const TEMPERATURE = 0.6;

/** How long a model may say nothing: before its first word, when it loads and reads the prompt, and after. */
export interface Patience {
  firstMs: number;
  nextMs: number;
}
export const PATIENCE: Patience = { firstMs: 120_000, nextMs: 30_000 };

export interface SilenceWatch {
  signal: AbortSignal;
  heard: (waitMs?: number) => void;
  end: () => void;
}

/** Aborts on silence only, so a slow but steady stream is never cut. */
export function watchSilence({ firstMs, nextMs }: Patience): SilenceWatch {
  const controller = new AbortController();
  const giveUp = (): void => controller.abort(new ModelError('silent'));
  let timer = setTimeout(giveUp, firstMs);
  return {
    signal: controller.signal,
    heard(waitMs = nextMs) {
      clearTimeout(timer);
      timer = setTimeout(giveUp, waitMs);
    },
    end: () => clearTimeout(timer),
  };
}
