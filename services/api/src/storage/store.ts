/** Each call ends in time, and rejects if the store as a whole is missing. */
export interface FileStore {
  /** Resolves once the bytes would survive a power cut. */
  write(key: string, bytes: Uint8Array): Promise<void>;
  read(key: string): Promise<Buffer | undefined>;
  remove(key: string): Promise<void>;
}

/** How long a store may take to answer: well inside the time that the app waits for the server. */
export const ANSWER_MS = 10_000;
