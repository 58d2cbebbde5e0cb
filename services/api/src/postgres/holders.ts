import fs from 'node:fs';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import { OperatorError } from '../config/operator-error';
import { keepFresh, touchedAt } from '../storage/freshness';
import { isAlive, processSpace } from './processes';

const STALE_MS = 10_000;

/** A holder that cannot be seen from here is dead once its file has gone stale. */
async function outwait(file: string): Promise<void> {
  const seen = touchedAt(file);
  for (const end = Math.min(seen, Date.now()) + STALE_MS; Date.now() < end; await sleep(100)) {
    if (touchedAt(file) === seen) continue;
    throw new OperatorError(
      'The database in DATA_DIR is in use in another container or on another machine. Run this there, or stop that one first.',
    );
  }
  fs.rmSync(file, { force: true });
}

/** The processes that use a cluster, each as a file named `PID@SPACE`. Callers hold the folder's lock. */
export class Holders {
  private readonly space = processSpace();
  private stopTouching?: () => void;

  constructor(readonly folder: string) {
    fs.mkdirSync(folder, { recursive: true, mode: 0o700 });
  }

  /** PostgreSQL cannot see a server in another container either, and would start a second on the same files. */
  async join(): Promise<void> {
    for (const { file, isHere } of this.list()) if (!isHere) await outwait(file);
    const own = path.join(this.folder, `${process.pid}@${this.space}`);
    fs.writeFileSync(own, '');
    this.stopTouching = keepFresh(own);
  }

  /** Says whether this process was the last. */
  leave(): boolean {
    this.stopTouching?.();
    for (const { file, pid, isHere } of this.list()) {
      if (isHere && (pid === process.pid || !isAlive(pid))) fs.rmSync(file);
    }
    return this.list().length === 0;
  }

  private list(): { file: string; pid: number; isHere: boolean }[] {
    return fs.readdirSync(this.folder).map((name) => {
      // Release 0.1.0 named them by the id alone.
      const [pid, space = this.space] = name.split('@');
      return { file: path.join(this.folder, name), pid: Number(pid), isHere: space === this.space };
    });
  }
}
