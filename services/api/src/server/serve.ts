import { sweepWorkbenches } from '../backup/workbench';
import type { Config } from '../config/config';
import type { Settings } from '../config/settings';
import { openDatabase } from '../database/open-database';
import { log } from '../logging/log';
import { adoptKey } from '../secrets/key-in-use';
import { Listener } from './listener';
import { requireConnections } from './require-connections';
import { requireEncryption } from './require-encryption';
import { untilStopped, type Shutdown } from './shutdown';
import { Workers } from './workers';

/** Puts the product behind the port once the database is open, and gives the welcome text. */
type Serving = (opening: Promise<Config>, listener: Listener, shutdown: Shutdown) => Promise<string>;

const inThisProcess: Serving = async (opening, listener, shutdown) => {
  // The database starts in its own process, so the code can load meanwhile.
  const [config, { startApp }, { welcome }] = await Promise.all([
    opening,
    import('./start-app'),
    import('./welcome'),
  ]);
  const running = await startApp(config);
  shutdown.add(running.close);
  const greeting = await welcome(running, config.settings);
  listener.handler = running.handler;
  shutdown.add(() => listener.close());
  return greeting;
};

const inWorkers: Serving = async (opening, listener, shutdown) => {
  const config = await opening;
  await requireConnections(config);
  const workers = new Workers(config);
  shutdown.add(() => workers.close());
  const greeting = await workers.start();
  await listener.close();
  await workers.listen();
  return greeting;
};

/** `hiring start`: runs until a signal stops it. */
export async function serve(settings: Settings): Promise<void> {
  requireEncryption(settings);
  log.level = settings.LOG_LEVEL;
  await untilStopped(async (shutdown) => {
    const listener = await Listener.open(settings);
    await sweepWorkbenches(settings.DATA_DIR);
    console.error('Starting the database…');
    const opening = openDatabase(settings).then(async ({ config, close }) => {
      shutdown.add(close);
      await adoptKey(config);
      return config;
    });
    const serving = settings.PROCESSES > 1 ? inWorkers : inThisProcess;
    console.log(await serving(opening, listener, shutdown));
  });
}
