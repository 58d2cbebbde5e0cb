import { Config } from '../config/config';
import type { Settings } from '../config/settings';
import { PrivateCluster } from '../postgres/private-cluster';
import { migrate } from './migrate';

export interface OpenDatabase {
  config: Config;
  close: () => Promise<void>;
}

/** Reaches the database that the settings name, or the private one, and brings it up to date. */
export async function openDatabase(settings: Settings, { migrated = true } = {}): Promise<OpenDatabase> {
  const cluster = settings.DATABASE_URL ? undefined : new PrivateCluster(settings.DATA_DIR);
  const close = async (): Promise<void> => cluster?.close();
  try {
    await cluster?.open();
    const DATABASE_URL = cluster?.url ?? settings.DATABASE_URL ?? '';
    if (migrated) await migrate(DATABASE_URL);
    return { config: new Config({ ...settings, DATABASE_URL }), close };
  } catch (error) {
    await close();
    throw error;
  }
}
