import type { Settings } from '../config/settings';
import { openDatabase } from '../database/open-database';
import { Listener } from './listener';
import { requireEncryption } from './require-encryption';
import { Shutdown } from './shutdown';

/** `hiring start`: runs until a signal stops it. */
export async function serve(settings: Settings): Promise<void> {
  requireEncryption(settings);
  const shutdown = new Shutdown();
  try {
    const listener = await Listener.open(settings);
    console.error('Starting the database…');
    const opening = openDatabase(settings).then((database) => {
      shutdown.add(database.close);
      return database;
    });
    // The database starts in its own process, so the code can load meanwhile.
    const [{ config }, { startApp }, { welcome }] = await Promise.all([
      opening,
      import('./start-app'),
      import('./welcome'),
    ]);
    const running = await startApp(config);
    shutdown.add(running.close);
    const greeting = await welcome(running, settings);
    listener.handler = running.handler;
    shutdown.add(() => listener.close());
    console.log(greeting);
    await shutdown.asked;
  } finally {
    await shutdown.run();
  }
  process.exit(0);
}
