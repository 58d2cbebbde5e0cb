import { counted } from '@hiring/shared/format';
import type { Command } from 'commander';
import type { Manifest } from '../backup/manifest';
import type { Config } from '../config/config';
import { OperatorError } from '../config/operator-error';
import { readSettings } from '../config/settings';
import { isOutage } from '../database/errors';

async function run(
  work: (config: Config, file: string, signal: AbortSignal) => Promise<Manifest>,
  file: string,
  done: string,
): Promise<void> {
  const { openDatabase } = await import('../database/open-database');
  const { Shutdown } = await import('../server/shutdown');
  const stop = new AbortController();
  void new Shutdown().asked.then(() => stop.abort());
  // A backup takes the database as it is, and a restore migrates in steps of its own.
  const database = await openDatabase(readSettings(process.env), { migrated: false });
  try {
    const { files, lost = [] } = await work(database.config, file, stop.signal);
    console.log(`${done} ${file}: the database, the keys and ${counted(files.length, 'file')}.`);
    for (const key of lost)
      console.error(`The backup lacks the file ${key}, which was missing from the file store.`);
    if (lost.length > 0) process.exitCode = 2;
  } catch (error) {
    if (stop.signal.aborted)
      throw new OperatorError('The command was stopped before it finished. Run it again.');
    if (isOutage(error))
      throw new OperatorError('The database or the file store is not available. Run it again.');
    throw error;
  } finally {
    await database.close();
  }
}

export function addBackupCommands(program: Command): void {
  program
    .command('backup <file>')
    .description('write the database, files and keys to one private archive')
    .action(async (file: string) => run((await import('../backup/back-up')).backUp, file, 'Backed up to'));
  program
    .command('restore <file>')
    .description('fill a new DATA_DIR, or an empty database, from a backup')
    .action(async (file: string) => run((await import('../backup/restore')).restore, file, 'Restored from'));
}
