import { createHash } from 'node:crypto';
import fs from 'node:fs/promises';
import path from 'node:path';
import { OperatorError } from '../config/operator-error';
import type { FileStore } from '../storage/file-store';

/** Names the files that a restore is writing, so that a second try can tell them from a server's. */
const UNFINISHED = 'unfinished-restore';

/** A new store on disk has no folders yet. */
const peek = (store: FileStore, key: string): Promise<Buffer | undefined> =>
  store.read(key).catch((error: NodeJS.ErrnoException) => {
    if (error.code === 'ENOENT') return undefined;
    throw new OperatorError(`The file store cannot be read: ${error.code ?? error.message}.`);
  });

/** In a store that a server has used, erased files would come back, and later ones would lose their records. */
export async function restoreFiles(
  store: FileStore,
  folder: string,
  keys: string[],
  signal: AbortSignal,
): Promise<void> {
  const mark = createHash('sha256').update(keys.join()).digest();
  if (!(await peek(store, UNFINISHED))?.equals(mark)) {
    for (const key of keys) {
      signal.throwIfAborted();
      if (await peek(store, key))
        throw new OperatorError(
          'The file store already holds files of this backup. Restore into a new DATA_DIR, and an empty bucket if STORAGE_URL is set.',
        );
    }
    await store.write(UNFINISHED, mark);
  }
  for (const key of keys) {
    signal.throwIfAborted();
    await store.write(key, await fs.readFile(path.join(folder, 'files', key)));
  }
}

/** From here on the files count as a server's, so it comes just before their records are saved. */
export function finishFiles(store: FileStore): Promise<void> {
  return store.remove(UNFINISHED);
}
