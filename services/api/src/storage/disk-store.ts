import fs from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { ANSWER_MS, type FileStore } from './store';

/** A hung disk keeps each thread that touches it, and signing in needs one of Node's four too. */
const THREADS = 3;
/** A busy disk can take long to make a write safe. */
const FLUSH_MS = 2 * ANSWER_MS;

export function diskStore(root: string): FileStore {
  const limit = pLimit(THREADS);

  /** The timers of calls that have not begun. While the queue moves, they are only busy, and get more time. */
  const waiting = new Set<NodeJS.Timeout>();

  function inTime<Result>(ms: number, work: () => Promise<Result>): Promise<Result> {
    return new Promise((resolve, reject) => {
      const timer = setTimeout(() => {
        waiting.delete(timer);
        reject(Object.assign(new Error('The disk did not answer'), { code: 'DISK_SILENT' }));
      }, ms);
      waiting.add(timer);
      void limit(async () => {
        if (!waiting.delete(timer)) return;
        await work().then(resolve, reject);
        clearTimeout(timer);
        for (const other of waiting) other.refresh();
      });
    });
  }

  /** Folders are never removed, so a missing one means a disk that is not mounted, and not a deleted file. */
  const ifThere = <Result>(
    key: string,
    work: (file: string) => Promise<Result>,
  ): Promise<Result | undefined> =>
    inTime(ANSWER_MS, () =>
      work(path.join(root, key)).catch(async (error: NodeJS.ErrnoException) => {
        if (error.code !== 'ENOENT') throw error;
        await fs.access(path.join(root, path.dirname(key)));
        return undefined;
      }),
    );

  return {
    write: (key, bytes) =>
      inTime(FLUSH_MS, async () => {
        const file = path.join(root, key);
        await fs.mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
        await fs.writeFile(file, bytes, { mode: 0o600, flush: true });
      }),
    read: (key) => ifThere(key, (file) => fs.readFile(file)),
    remove: (key) => ifThere(key, fs.unlink),
  };
}
