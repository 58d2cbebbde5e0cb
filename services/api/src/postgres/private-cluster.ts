import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';
import getPort from 'get-port';
import pg from 'pg';
import lockfile from 'proper-lockfile';
import { keptSecret } from '../config/kept-secret';
import { OperatorError } from '../config/operator-error';
import { log } from '../logging/log';
import { Holders } from './holders';
import { Postmaster } from './postmaster';

const START_TIMEOUT_MS = 120_000;

/**
 * The PostgreSQL cluster in a data folder. The server and any commands beside it share it:
 * the first to come starts it or adopts an orphan, and the last to leave stops it.
 */
export class PrivateCluster {
  private readonly postmaster: Postmaster;
  private readonly password: string;
  private readonly holders: Holders;
  private port = 0;
  private watch?: NodeJS.Timeout;
  private reviving?: Promise<void>;

  constructor(dataDir: string) {
    this.postmaster = new Postmaster(path.join(dataDir, 'postgres'));
    this.password = keptSecret(path.join(dataDir, 'database-password'));
    this.holders = new Holders(path.join(dataDir, 'database-users'));
  }

  get url(): string {
    return `postgresql://hiring:${this.password}@127.0.0.1:${this.port}/postgres`;
  }

  async open(): Promise<void> {
    await this.alone(async () => {
      await this.holders.join();
      await this.postmaster.createIfMissing(this.password);
      await this.ensureRunning();
    });
    this.watch = setInterval(() => this.revive(), 1000).unref();
  }

  async close(): Promise<void> {
    clearInterval(this.watch);
    await this.reviving;
    await this.alone(async () => {
      if (this.holders.leave()) await this.postmaster.stop();
    });
  }

  private revive(): void {
    if (this.reviving || this.postmaster.running()) return;
    log.warn('the database stopped; starting it again');
    this.reviving = this.alone(() => this.ensureRunning())
      .catch((err: unknown) => log.error({ err }, 'the database did not start'))
      .finally(() => (this.reviving = undefined));
  }

  /** PostgreSQL itself refuses to start twice, or before a killed server's helpers have gone, so trying is safe. */
  private async ensureRunning(): Promise<void> {
    const port = this.port || (await getPort({ host: '127.0.0.1' }));
    let started: ReturnType<Postmaster['start']> | undefined;
    let tries = 0;
    for (const end = Date.now() + START_TIMEOUT_MS; Date.now() < end && tries < 40; await sleep(25)) {
      const server = this.postmaster.running();
      this.port = server?.port ?? port;
      if (server && (await this.answers())) return;
      if (started && started.exitCode === null && started.signalCode === null) continue;
      if (started) await sleep(500);
      started = this.postmaster.start(port);
      tries++;
    }
    throw new OperatorError(`The database did not start. See ${this.postmaster.logFile}.`);
  }

  private async answers(): Promise<boolean> {
    const client = new pg.Client({ connectionString: this.url, connectionTimeoutMillis: 2000 });
    try {
      await client.connect();
      await client.end();
      return true;
    } catch {
      return false;
    }
  }

  private async alone(work: () => Promise<void>): Promise<void> {
    const release = await lockfile.lock(this.holders.folder, {
      stale: 5000,
      retries: { retries: START_TIMEOUT_MS / 100, factor: 1, minTimeout: 100 },
      // PostgreSQL's own lock file still keeps a second server out.
      onCompromised: () => undefined,
    });
    await work().finally(() => release().catch(() => undefined));
  }
}
