const listeners = new Set<() => void>();

/** Long enough for the errors of a failed save to be drawn. */
const DRAWN_AFTER_MS = 80;

/** Brings the first field that shows an error into view. */
export function revealFieldErrors(): void {
  setTimeout(() => listeners.forEach((listener) => listener()), DRAWN_AFTER_MS);
}

export function onRevealFieldErrors(listener: () => void): () => void {
  listeners.add(listener);
  return () => void listeners.delete(listener);
}
