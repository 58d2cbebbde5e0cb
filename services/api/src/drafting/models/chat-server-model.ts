import type { ModelFault } from '@hiring/shared/drafting';
import { EventSourceParserStream, type EventSourceMessage } from 'eventsource-parser/stream';
import { z } from 'zod';
import { ModelError, PATIENCE, TEMPERATURE, watchSilence } from './language-model';
import type { LanguageModel, Listening, Task } from './language-model';

const said = z.object({ content: z.string().nullish(), refusal: z.string().nullish() }).nullish();
const chunkSchema = z.object({
  error: z.unknown().optional(),
  choices: z.array(z.object({ delta: said, message: said, finish_reason: z.string().nullish() })).nullish(),
});
const modelsSchema = z.object({ data: z.array(z.object({ id: z.string() })) });

const STATUS_FAULTS: Record<number, ModelFault> = {
  401: 'not_authorised',
  403: 'not_authorised',
  404: 'unknown_model',
  429: 'busy',
  503: 'loading',
};
const FINISH_FAULTS: Record<string, ModelFault> = { content_filter: 'refused' };
const LOOK_MS = 4000;
/** A server that ignores `max_tokens` must not stream for ever. Reasoning counts too. */
const MAX_CHUNKS = 20_000;

async function faultOf(reply: Response): Promise<ModelFault> {
  const body = await reply.text();
  return (
    STATUS_FAULTS[reply.status] ??
    (reply.status === 400 && /context|too long/i.test(body) ? 'too_long' : 'failed')
  );
}

async function* chunksOf(reply: Response): AsyncGenerator<string> {
  // Some proxies answer a streamed request in one piece.
  if (!reply.body || !reply.headers.get('content-type')?.includes('event-stream'))
    return yield await reply.text();
  const events = reply.body.pipeThrough(new TextDecoderStream()).pipeThrough(new EventSourceParserStream());
  // Node's streams are iterable, which the DOM's types do not say.
  for await (const { data } of events as unknown as AsyncIterable<EventSourceMessage>) {
    if (data === '[DONE]') return;
    yield data;
  }
}

function readChunk(data: string): z.output<typeof chunkSchema> {
  try {
    return chunkSchema.parse(JSON.parse(data));
  } catch {
    throw new ModelError('invalid');
  }
}

/** Any server with the chat-completions API: llama.cpp, Ollama, vLLM. */
export class ChatServerModel implements LanguageModel {
  constructor(
    private readonly server: { baseUrl: string; model?: string; apiKey?: string },
    private readonly patience = PATIENCE,
  ) {}

  async write({ system, user, schema, maxTokens }: Task, listening: Listening): Promise<void> {
    const silence = watchSilence(this.patience);
    const frozen = new AbortController();
    const signal = AbortSignal.any([listening.signal, silence.signal, frozen.signal]);
    let answered = false;
    // A working server may be silent for minutes while it loads a model, but it still answers other calls.
    const knocking = setInterval(() => {
      void this.answersAtAll().then(
        (alive) => alive || answered || frozen.abort(new ModelError('unreachable')),
      );
    }, this.patience.nextMs / 3);
    try {
      const reply = await this.request('/chat/completions', signal, {
        model: this.server.model ?? (await this.models(signal))[0],
        messages: [
          { role: 'system', content: system },
          { role: 'user', content: user },
        ],
        response_format: { type: 'json_schema', json_schema: { name: 'reply', strict: true, schema } },
        max_tokens: maxTokens,
        temperature: TEMPERATURE,
        stream: true,
      });
      answered = true;
      clearInterval(knocking);
      await this.relay(reply, listening.onText, silence.heard);
    } catch (error) {
      signal.throwIfAborted();
      throw error instanceof ModelError ? error : new ModelError(answered ? 'cut_off' : 'unreachable');
    } finally {
      silence.end();
      clearInterval(knocking);
    }
  }

  async fault(): Promise<ModelFault | undefined> {
    try {
      await this.models(AbortSignal.timeout(LOOK_MS));
      return undefined;
    } catch (error) {
      return error instanceof ModelError ? error.code : 'unreachable';
    }
  }

  close(): void {}

  private answersAtAll(): Promise<boolean> {
    const options = { redirect: 'manual', signal: AbortSignal.timeout(2 * LOOK_MS) } as const;
    return fetch(this.server.baseUrl, options).then(
      ({ body }) => (void body?.cancel(), true),
      () => false,
    );
  }

  private async relay(reply: Response, onText: Listening['onText'], heard: () => void): Promise<void> {
    let finish: string | undefined;
    let count = 0;
    for await (const data of chunksOf(reply)) {
      const { error, choices } = readChunk(data);
      if (error) throw new ModelError('failed');
      if (++count > MAX_CHUNKS) throw new ModelError('cut_off');
      const [choice] = choices ?? [];
      const { content, refusal } = choice?.delta ?? choice?.message ?? {};
      if (refusal) throw new ModelError('refused');
      // The opening chunk comes before the prompt is read, so it does not start the shorter wait.
      if (content || count > 1) heard();
      if (content) onText(content);
      finish = choice?.finish_reason ?? finish;
    }
    if (finish !== 'stop') throw new ModelError(FINISH_FAULTS[finish ?? ''] ?? 'cut_off');
  }

  private async models(signal: AbortSignal): Promise<string[]> {
    const listed = modelsSchema.safeParse(await (await this.request('/models', signal)).json());
    return listed.data?.data.map(({ id }) => id) ?? [];
  }

  private async request(path: string, signal: AbortSignal, body?: object): Promise<Response> {
    const { baseUrl, apiKey } = this.server;
    const reply = await fetch(baseUrl.replace(/\/+$/, '') + path, {
      method: body ? 'POST' : 'GET',
      headers: { 'content-type': 'application/json', ...(apiKey && { authorization: `Bearer ${apiKey}` }) },
      body: body && JSON.stringify(body),
      // The request's text goes to the configured address and nowhere else.
      redirect: 'error',
      signal,
    });
    if (!reply.ok) throw new ModelError(await faultOf(reply));
    return reply;
  }
}
