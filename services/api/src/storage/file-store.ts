import path from 'node:path';
import type { Settings } from '../config/settings';
import { diskStore } from './disk-store';
import { s3Store } from './s3-store';
import type { FileStore } from './store';

export type { FileStore };

export function openFileStore({ STORAGE_URL, DATA_DIR }: Settings): FileStore {
  return STORAGE_URL ? s3Store(new URL(STORAGE_URL)) : diskStore(path.join(DATA_DIR, 'files'));
}
