import fs from 'node:fs/promises';
import path from 'node:path';
import { AwsClient } from 'aws4fetch';
import type { Settings } from '../config/settings';

export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

function diskStore(root: string): FileStore {
  return {
    async write(key, bytes) {
      const file = path.join(root, key);
      await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
      await fs.writeFile(file, bytes, { mode: 0o600, flush: true });
    },
    read: (key) =>
      fs.readFile(path.join(root, key)).catch((error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        return undefined;
      }),
    remove: (key) => fs.rm(path.join(root, key), { force: true }),
  };
}

/** `https://KEY:SECRET@host/bucket?region=…`, addressed in path style. */
function s3Store(url: URL): FileStore {
  const client = new AwsClient({
    service: 's3',
    accessKeyId: decodeURIComponent(url.username),
    secretAccessKey: decodeURIComponent(url.password),
    region: url.searchParams.get('region') ?? 'us-east-1',
    retries: 2,
  });
  const send = async (method: string, key: string, body?: Uint8Array): Promise<Buffer | undefined> => {
    const reply = await client.fetch(`${url.origin}${url.pathname.replace(/\/$/, '')}/${key}`, {
      method,
      body: body as BodyInit | undefined,
      signal: AbortSignal.timeout(30_000),
    });
    const bytes = Buffer.from(await reply.arrayBuffer());
    if (reply.ok) return bytes;
    // To a write, 404 means that the bucket is missing.
    if (reply.status === 404 && method !== 'PUT') return undefined;
    throw Object.assign(new Error('The file store refused'), { code: `S3_${reply.status}` });
  };
  return {
    write: async (key, bytes) => void (await send('PUT', key, bytes)),
    read: (key) => send('GET', key),
    remove: async (key) => void (await send('DELETE', key)),
  };
}

export function openFileStore({ STORAGE_URL, DATA_DIR }: Settings): FileStore {
  return STORAGE_URL ? s3Store(new URL(STORAGE_URL)) : diskStore(path.join(DATA_DIR, 'files'));
}
