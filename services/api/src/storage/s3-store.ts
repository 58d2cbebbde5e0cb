import { AwsClient } from 'aws4fetch';
import { LIMITS } from '@hiring/shared/api';
import { ANSWER_MS, type FileStore } from './store';

/** The slowest link to a store that still counts as working. */
const BYTES_PER_MS = 500;

/** `https://KEY:SECRET@host/bucket?region=…`, addressed in path style. */
export function s3Store(url: URL): FileStore {
  const client = new AwsClient({
    service: 's3',
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
    retries: 2,
  });

  async function send(method: string, key: string, body?: Uint8Array): Promise<Buffer | undefined> {
    const stop = new AbortController();
    const allow = (bytes: number): NodeJS.Timeout =>
      setTimeout(() => stop.abort(), ANSWER_MS + bytes / BYTES_PER_MS);
    let timer = allow(body?.length ?? 0);
    try {
      const reply = await client.fetch(`${url.origin}${url.pathname.replace(/\/$/, '')}/${key}`, {
        method,
        body: body as BodyInit | undefined,
        signal: stop.signal,
      });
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
