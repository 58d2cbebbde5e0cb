import type { ModelFault } from '@hiring/shared/drafting';
import type { Task } from './language-model';

export type ToWorker = { type: 'write'; task: Task } | { type: 'cancel' };

/** `alive` reports loading progress. Every task is answered by exactly one `end`. */
export type FromWorker =
  { type: 'alive' } | { type: 'text'; text: string } | { type: 'end'; fault?: ModelFault };
