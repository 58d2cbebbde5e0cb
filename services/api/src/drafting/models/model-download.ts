import { createHash } from 'node:crypto';
import { createReadStream, createWriteStream, existsSync } from 'node:fs';
import fs from 'node:fs/promises';
import path from 'node:path';
import { pipeline } from 'node:stream/promises';
import { gigabytes } from '@hiring/shared/drafting';
import lockfile from 'proper-lockfile';
import { OperatorError } from '../../config/operator-error';

export interface ModelSource {
  name: string;
  url: string;
  bytes: number;
  sha256: string;
}

export const DEFAULT_MODEL: ModelSource = {
  name: 'Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
  url: 'https://huggingface.co/unsloth/Qwen3-4B-Instruct-2507-GGUF/resolve/a06e946bb6b655725eafa393f4a9745d460374c9/Qwen3-4B-Instruct-2507-Q4_K_M.gguf',
  bytes: 2_497_281_120,
  sha256: '3605803b982cb64aead44f6c1b2ae36e3acdb41d8e46c8a94c6533bc4c67e597',
};

export interface DownloadState {
  isComplete: boolean;
  isRunning: boolean;
  receivedBytes: number;
  /** Why the last attempt stopped. */
  problem?: string;
}

const SILENCE_MS = 60_000;
const PAUSE_CHECK_MS = 250;

const sizeOf = (file: string): Promise<number> =>
  fs.stat(file).then(
    ({ size }) => size,
    () => 0,
  );

/** All of its state is in files beside the model, so every server process and the command line agree on it. */
export class ModelDownload {
  readonly file: string;
  private readonly part: string;
  private readonly problemFile: string;
  private readonly pauseFile: string;

  constructor(
    dataDir: string,
    readonly source = DEFAULT_MODEL,
  ) {
    this.file = path.join(dataDir, 'models', source.name);
    this.part = `${this.file}.part`;
    this.problemFile = `${this.file}.problem`;
    this.pauseFile = `${this.file}.pause`;
  }

  async state(): Promise<DownloadState> {
    const [isRunning, receivedBytes, problem] = await Promise.all([
      lockfile.check(this.part, { realpath: false }),
      sizeOf(this.part),
      fs.readFile(this.problemFile, 'utf8').catch(() => undefined),
    ]);
    return { isComplete: existsSync(this.file), isRunning, receivedBytes, problem };
  }

  /** Takes the download, unless another process has it. `done` settles when it is complete, paused or failed. */
  async start(signal?: AbortSignal): Promise<{ done: Promise<void> } | undefined> {
    await fs.mkdir(path.dirname(this.file), { recursive: true });
    const pausing = new AbortController();
    const release = await lockfile
      .lock(this.part, { realpath: false, onCompromised: () => pausing.abort() })
      .catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ELOCKED') throw error;
      });
    if (!release) return undefined;
    await Promise.all([this.problemFile, this.pauseFile].map((file) => fs.rm(file, { force: true })));
    const watch = setInterval(() => existsSync(this.pauseFile) && pausing.abort(), PAUSE_CHECK_MS);
    const stopped = AbortSignal.any([pausing.signal, ...(signal ? [signal] : [])]);
    const done = this.complete(stopped)
      .catch(async (error: NodeJS.ErrnoException) => {
        if (stopped.aborted) return;
        const cause = (error.cause as NodeJS.ErrnoException | undefined)?.code ?? error.code ?? error.name;
        const problem =
          error instanceof OperatorError
            ? error.message
            : `The download stopped (${cause}). It resumes where it left off.`;
        await fs.writeFile(this.problemFile, problem).catch(() => undefined);
        throw new OperatorError(problem);
      })
      .finally(() => {
        clearInterval(watch);
        return release().catch(() => undefined);
      });
    return { done };
  }

  async pause(): Promise<void> {
    if ((await this.state()).isRunning) await fs.writeFile(this.pauseFile, '');
  }

  private async complete(signal: AbortSignal): Promise<void> {
    if (existsSync(this.file)) return;
    const held = await sizeOf(this.part);
    if (held < this.source.bytes) await this.receive(held, signal);
    if ((await sizeOf(this.part)) < this.source.bytes)
      throw new OperatorError('The download ended early. It resumes where it left off.');
    const hash = createHash('sha256');
    await pipeline(createReadStream(this.part), hash, { signal });
    if (hash.digest('hex') === this.source.sha256) return fs.rename(this.part, this.file);
    await fs.rm(this.part);
    throw new OperatorError('The downloaded file did not match its checksum, and was deleted. Try again.');
  }

  private async receive(held: number, signal: AbortSignal): Promise<void> {
    const { url, bytes } = this.source;
    const { bavail, bsize } = await fs.statfs(path.dirname(this.file));
    if (bavail * bsize < bytes - held)
      throw new OperatorError(
        `The model needs ${gigabytes(bytes - held)} more of free disk space in DATA_DIR.`,
      );
    const { EnvHttpProxyAgent, fetch } = await import('undici');
    // Follows HTTPS_PROXY, which many company networks need.
    const dispatcher = new EnvHttpProxyAgent({
      httpProxy: '',
      headersTimeout: SILENCE_MS,
      bodyTimeout: SILENCE_MS,
    });
    try {
      const headers = { 'accept-encoding': 'identity', ...(held > 0 && { range: `bytes=${held}-` }) };
      const reply = await fetch(url, { headers, dispatcher, signal });
      if (!reply.ok || !reply.body)
        throw new OperatorError(`${new URL(url).host} answered with status ${reply.status}.`);
      // A server that ignores the range sends the whole file.
      let size = reply.status === 206 ? held : 0;
      const file = createWriteStream(this.part, { flags: size ? 'a' : 'w' });
      async function* noLongerThanExpected(chunks: AsyncIterable<Uint8Array>): AsyncGenerator<Uint8Array> {
        for await (const chunk of chunks) {
          yield chunk;
          if ((size += chunk.length) > bytes) return;
        }
      }
      await pipeline(noLongerThanExpected(reply.body), file);
    } finally {
      await dispatcher.destroy();
    }
  }
}
