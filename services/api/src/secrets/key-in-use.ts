// A forgotten SECRET_KEY is replaced by a generated one, so the database remembers which is the server's.
import type pg from 'pg';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { column, hasTable, withConnection } from '../database/connection';
import { log } from '../logging/log';
import { Vault } from './vault';

/** A seal certificate bears its key's name, and is all that an earlier release left to tell the key by. */
export async function isOtherKeyInUse(client: pg.Client, config: Config): Promise<boolean> {
  for (const [table, field] of [
    ['KeyInUse', 'digest'],
    ['SealCertificate', 'name'],
  ] as const) {
    const digests = (await hasTable(client, table))
      ? await column(client, `SELECT ${field} FROM "${table}"`)
      : [];
    if (digests.length > 0) return !digests.includes(new Vault(config).keyName);
  }
  return false;
}

/** Notes a starting server's key. Only one that the operator names may replace another. */
export function adoptKey(config: Config): Promise<void> {
  return withConnection(config.settings.DATABASE_URL, async (client) => {
    if (await isOtherKeyInUse(client, config)) {
      if (!config.settings.isKeyGiven) {
        throw new OperatorError(
          'This database was used with another SECRET_KEY than the one in DATA_DIR. Set SECRET_KEY to that key, or to a new one if it is lost.',
        );
      }
      log.warn(
        'SECRET_KEY has changed; sessions, calendar addresses and queued emails from before cannot be read',
      );
    }
    await client.query(
      'INSERT INTO "KeyInUse" (digest) VALUES ($1) ON CONFLICT (one) DO UPDATE SET digest = $1',
      [new Vault(config).keyName],
    );
  });
}
