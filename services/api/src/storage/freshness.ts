// How a process shows that it still uses a file, to others that cannot see the process itself.
import fs from 'node:fs';

/** Touches the file every second, until the returned function is called. */
export function keepFresh(file: string): () => void {
  const timer = setInterval(() => fs.utimes(file, new Date(), new Date(), () => undefined), 1000).unref();
  return () => clearInterval(timer);
}

export function touchedAt(file: string): number {
  return fs.statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;
}
