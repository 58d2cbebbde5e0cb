import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { ANSWER_MS, type FileStore } from './store';

/** A hung disk keeps each thread that touches it, and signing in needs one of Node's four too. */
const THREADS = 3;

export function diskStore(root: string): FileStore {
  const limit = pLimit(THREADS);

  function inTime<Result>(work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      let isLate = false;
      const timer = setTimeout(() => {
        isLate = true;
        reject(Object.assign(new Error('The disk did not answer'), { code: 'DISK_SILENT' }));
      }, ANSWER_MS);
      void limit(async () => (isLate ? undefined : work().then(resolve, reject))).then(() =>
        clearTimeout(timer),
      );
    });
  }

  /** Folders are never removed, so a missing one means a disk that is not mounted, and not a deleted file. */
  const ifThere = <Result>(
    key: string,
    work: (file: string) => Promise<Result>,
  ): Promise<Result | undefined> =>
    inTime(() =>
      work(path.join(root, key)).catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await fs.access(path.join(root, path.dirname(key)));
        return undefined;
      }),
    );

  return {
    write: (key, bytes) =>
      inTime(async () => {
        const file = path.join(root, key);
        await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
        await fs.writeFile(file, bytes, { mode: 0o600, flush: true });
      }),
    read: (key) => ifThere(key, (file) => fs.readFile(file)),
    remove: (key) => ifThere(key, fs.unlink),
  };
}
