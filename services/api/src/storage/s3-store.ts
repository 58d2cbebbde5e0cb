import { setTimeout as sleep } from 'node:timers/promises';
import { AwsClient } from 'aws4fetch';
import { LIMITS } from '@hiring/shared/api';
import { ANSWER_MS, type FileStore } from './store';

/** The slowest link to a store that still counts as working. */
const BYTES_PER_MS = 500;
const TRIES = 3;

/** `https://KEY:SECRET@host/bucket?region=…`, addressed in path style. */
export function s3Store(url: URL): FileStore {
  const client = new AwsClient({
    service: 's3',
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
  });

  /** The client's own `fetch` ties the signal to a request that can be collected early, and then never aborts. */
  async function ask(key: string, init: RequestInit, signal: AbortSignal): Promise<Response> {
    const address = `${url.origin}${url.pathname.replace(/\/$/, '')}/${key}`;
    for (let tries = 1; ; tries++) {
      const { headers } = await client.sign(address, init);
      const reply = await fetch(address, { ...init, headers, signal });
      // S3 asks for a second try with these.
      if (tries === TRIES || (reply.status < 500 && reply.status !== 429)) return reply;
      await reply.body?.cancel();
      await sleep(100 * tries);
    }
  }

  async function send(method: string, key: string, body?: Uint8Array): Promise<Buffer | undefined> {
    const stop = new AbortController();
    const allow = (bytes: number): NodeJS.Timeout =>
      setTimeout(() => stop.abort(), ANSWER_MS + bytes / BYTES_PER_MS);
    let timer = allow(body?.length ?? 0);
    try {
      const reply = await ask(key, { method, body: body as BodyInit | undefined }, stop.signal);
      clearTimeout(timer);
      timer = allow(Number(reply.headers.get('content-length') ?? LIMITS.fileBytes));
      const bytes = Buffer.from(await reply.arrayBuffer());
      if (reply.ok) return bytes;
      // A missing bucket, or a proxy with no store behind it, answers 404 too.
      if (reply.status === 404 && method !== 'PUT' && bytes.includes('NoSuchKey')) return undefined;
      throw Object.assign(new Error('The file store refused'), { code: `S3_${reply.status}` });
    } finally {
      clearTimeout(timer);
    }
  }

  return {
    write: async (key, bytes) => void (await send('PUT', key, bytes)),
    read: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}
