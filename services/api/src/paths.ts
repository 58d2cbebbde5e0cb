import { fileURLToPath } from 'node:url';

// This file is one folder deep both as source and when bundled, so the same steps lead out of either.
const fromPackage = (path: string): string => fileURLToPath(new URL(`../${path}`, import.meta.url));

export const MIGRATIONS_DIR = fromPackage('prisma/migrations');
export const STAFF_APP_DIR = fromPackage('../../apps/mobile/dist');
export const APPLICANT_PAGES_DIR = fromPackage('../../apps/web');

/** The built form of a `NAME.worker.ts`, for a thread or a child process. */
export function workerFile(name: string): string {
  return fromPackage(`dist/${name}.worker.js`);
}
