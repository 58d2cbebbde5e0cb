import path from 'node:path';
import { can } from '@hiring/shared/access';
import { conflict } from '@hiring/shared/api';
import { gigabytes, MODEL_FAULTS, type ModelStatus } from '@hiring/shared/drafting';
import { Injectable, type OnModuleDestroy } from '@nestjs/common';
import { Config } from '../config/config';
import { HomeService, type HomePart } from '../home/home.service';
import type { Caller } from '../http/caller';
import { log } from '../logging/log';
import { ChatServerModel } from './models/chat-server-model';
import { embeddedModel } from './models/model-relay';
import type { LanguageModel } from './models/language-model';
import { ModelDownload } from './models/model-download';

/** Chooses the back end from the settings, and looks after the default model's download. */
@Injectable()
export class ModelService implements OnModuleDestroy {
  readonly model: LanguageModel;
  /** Absent when the settings name a server or a file. */
  download?: ModelDownload;
  private readonly described: Pick<ModelStatus, 'backend' | 'model'>;
  private readonly closing = new AbortController();

  constructor({ settings }: Config, home: HomeService) {
    const { AI_BASE_URL: baseUrl, AI_MODEL: name, AI_API_KEY: apiKey } = settings;
    if (baseUrl) {
      this.model = new ChatServerModel({ baseUrl, model: name, apiKey });
      this.described = { backend: 'server', model: path.basename(name ?? 'The server’s first model') };
    } else {
      this.download = name ? undefined : new ModelDownload(settings.DATA_DIR);
      const file = this.download?.file ?? path.resolve(name ?? '');
      this.model = embeddedModel(file, name ? 'missing_file' : 'not_set_up');
      this.described = { backend: 'embedded', model: path.basename(file, '.gguf') };
    }
    home.include((_db, caller) => this.setUpReminder(caller));
  }

  async status(caller: Caller): Promise<ModelStatus> {
    const forAdmin = (...actions: ModelStatus['actions']): ModelStatus['actions'] =>
      can(caller, 'administer') ? actions : [];
    const progress = await this.download?.state();
    if (this.download && progress && !progress.isComplete) {
      return {
        ...this.described,
        state: progress.isRunning ? 'downloading' : 'not_set_up',
        problem: progress.problem ?? null,
        download: { receivedBytes: progress.receivedBytes, totalBytes: this.download.source.bytes },
        actions: forAdmin(progress.isRunning ? 'pause' : 'set_up'),
      };
    }
    const fault = await this.model.fault();
    const problem = fault ? MODEL_FAULTS[fault] : null;
    return {
      ...this.described,
      state: fault ? 'failing' : 'ready',
      problem,
      download: null,
      actions: forAdmin('test'),
    };
  }

  async setUp(): Promise<void> {
    if (!this.download)
      throw conflict('model_is_set', 'This server’s settings name a model, so there is nothing to download.');
    const started = await this.download.start(this.closing.signal);
    started?.done.catch((err: unknown) => log.warn({ err }, 'the model download stopped'));
  }

  onModuleDestroy(): void {
    this.closing.abort();
    this.model.close();
  }

  private async setUpReminder(caller: Caller): Promise<HomePart> {
    if (!this.download || !can(caller, 'administer') || !(await this.model.fault())) return {};
    const { isRunning, receivedBytes } = await this.download.state();
    const { bytes } = this.download.source;
    const detail = isRunning
      ? `Downloading, ${Math.floor((100 * receivedBytes) / bytes)}% done`
      : `One ${gigabytes(bytes)} download, then it runs on your server`;
    return { todos: [{ kind: 'setup', title: 'Set up AI drafting', detail, path: '/settings/drafting' }] };
  }
}
