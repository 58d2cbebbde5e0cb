// With several server processes, the primary holds the one embedded model and its queue, and the others ask it.
import cluster, { type Worker } from 'node:cluster';
import type { ModelFault } from '@hiring/shared/drafting';
import { EmbeddedModel } from './embedded-model';
import { ModelError, type LanguageModel, type Listening, type Task } from './language-model';

type ToHost =
  | {
      type: 'write';
      id: number;
      file: string;
      whenMissing: ModelFault;
      task: Task;
      asker: Listening['asker'];
    }
  | { type: 'cancel'; id: number };

/** Every task is answered by exactly one `end`. */
type FromHost =
  | { type: 'text'; id: number; text: string }
  | { type: 'queued'; id: number; ahead: number }
  | { type: 'end'; id: number; fault?: ModelFault };

export class ModelHost {
  private model?: EmbeddedModel;

  serve(worker: Worker): void {
    const writing = new Map<number, AbortController>();
    const tell = (message: FromHost): void => void worker.send(message, () => undefined);
    worker.on('exit', () => writing.forEach((task) => task.abort()));
    worker.on('message', (message: ToHost) => {
      if (message.type === 'cancel') writing.get(message.id)?.abort();
      if (message.type !== 'write') return;
      const { id, file, whenMissing, task, asker } = message;
      const stop = new AbortController();
      writing.set(id, stop);
      void (this.model ??= new EmbeddedModel(file, whenMissing))
        .write(task, {
          signal: stop.signal,
          asker,
          onText: (text) => tell({ type: 'text', id, text }),
          onQueued: (ahead) => tell({ type: 'queued', id, ahead }),
        })
        .then(
          () => tell({ type: 'end', id }),
          (error: unknown) =>
            tell({ type: 'end', id, fault: error instanceof ModelError ? error.code : 'failed' }),
        )
        .finally(() => writing.delete(id));
    });
  }

  close(): void {
    this.model?.close();
  }
}

/** The embedded model as a worker sees it. */
class RelayedModel extends EmbeddedModel {
  private readonly listeners = new Map<number, (message: FromHost) => void>();
  private lastId = 0;

  constructor(
    private readonly source: string,
    private readonly ifMissing: ModelFault,
  ) {
    super(source, ifMissing);
    process.on('message', (message: FromHost) => this.listeners.get(message.id)?.(message));
  }

  override async write(task: Task, { signal, asker, onText, onQueued }: Listening): Promise<void> {
    signal.throwIfAborted();
    const id = ++this.lastId;
    const send = (message: ToHost): void => void process.send?.(message);
    const cancel = (): void => send({ type: 'cancel', id });
    signal.addEventListener('abort', cancel);
    const fault = await new Promise<ModelFault | undefined>((resolve) => {
      this.listeners.set(id, (message) => {
        if (message.type === 'end') resolve(message.fault);
        else if (message.type === 'text') onText(message.text);
        else onQueued(message.ahead);
      });
      const { source: file, ifMissing: whenMissing } = this;
      send({
        type: 'write',
        id,
        file,
        whenMissing,
        task,
        asker: { companyId: asker.companyId, id: asker.id },
      });
    });
    this.listeners.delete(id);
    signal.removeEventListener('abort', cancel);
    signal.throwIfAborted();
    if (fault) throw new ModelError(fault);
  }
}

export function embeddedModel(file: string, whenMissing: ModelFault): LanguageModel {
  return new (cluster.isWorker ? RelayedModel : EmbeddedModel)(file, whenMissing);
}
