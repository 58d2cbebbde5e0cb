// A process of its own, since a native abort in llama.cpp would end the server along with a thread.
import os from 'node:os';
import type { ModelFault } from '@hiring/shared/drafting';
import {
  getLlama,
  LlamaChatSession,
  LlamaLogLevel,
  type GbnfJsonObjectSchema,
  type LlamaContextSequence,
} from 'node-llama-cpp';
import { TEMPERATURE, type Task } from './language-model';
import type { FromWorker, ToWorker } from './worker-messages';

const CONTEXT_TOKENS = 4096;
const CHAT_TEMPLATE_TOKENS = 100;

const tell = (message: FromWorker): void => void process.send?.(message);

async function load(modelPath: string): Promise<LlamaContextSequence> {
  const llama = await getLlama({
    build: 'never',
    skipDownload: true,
    progressLogs: false,
    logLevel: LlamaLogLevel.disabled,
  });
  // One core is left to the server and its database. The library also counts cores that this process may not use.
  llama.maxThreads = Math.max(1, Math.min(llama.cpuMathCores, os.availableParallelism()) - 1);
  const model = await llama.loadModel({ modelPath, onLoadProgress: () => tell({ type: 'alive' }) });
  const context = await model.createContext({
    contextSize: Math.min(CONTEXT_TOKENS, model.trainContextSize),
  });
  return context.getSequence();
}

const loading = load(process.argv[2] ?? '').catch(() => undefined);

async function write(
  { system, user, schema, maxTokens }: Task,
  signal: AbortSignal,
): Promise<ModelFault | undefined> {
  const sequence = await loading;
  if (!sequence) return 'cannot_load';
  const { model, contextSize } = sequence;
  // The library would drop the start of an over-long prompt without a word.
  if (model.tokenize(system + user).length + CHAT_TEMPLATE_TOKENS + maxTokens > contextSize)
    return 'too_long';
  const grammar = await model.llama.createGrammarForJsonSchema(schema as GbnfJsonObjectSchema);
  const session = new LlamaChatSession({ contextSequence: sequence, systemPrompt: system });
  try {
    const { stopReason } = await session.promptWithMeta(user, {
      grammar,
      maxTokens,
      signal,
      temperature: TEMPERATURE,
      // The default seed is the clock's second, which would repeat a draft on a quick retry.
      seed: Math.floor(Math.random() * 2 ** 31),
      budgets: { thoughtTokens: 0 },
      onTextChunk: (text) => tell({ type: 'text', text }),
    });
    return stopReason === 'maxTokens' ? 'cut_off' : undefined;
  } finally {
    session.dispose();
  }
}

let current = new AbortController();

process.on('message', (message: ToWorker) => {
  if (message.type === 'cancel') return current.abort();
  current = new AbortController();
  write(message.task, current.signal).then(
    (fault) => tell({ type: 'end', fault }),
    () => tell({ type: 'end', fault: 'failed' }),
  );
});

// Without its server it would hold gigabytes for nobody, and a normal exit waits for native work.
process.on('disconnect', () => process.kill(process.pid, 'SIGKILL'));
