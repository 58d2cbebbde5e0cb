import type { Socket } from 'node:net';
import pg from 'pg';

const CONNECT_MS = 8000;
const SUSPICIOUS_MS = 3000;
/** As long as a transaction may last. It ends a connection that the network forgot while the server lives on. */
const LONGEST_MS = 60_000;

/** One look for each server, however many connections are waiting for it. */
const looks = new Map<string | undefined, Promise<boolean>>();

/** Whether the server answers a new connection, if only to turn it down. */
function isAnswering({ connectionString }: pg.ClientConfig): Promise<boolean> {
  if (!looks.has(connectionString)) {
    const client = new pg.Client({ connectionString, connectionTimeoutMillis: CONNECT_MS });
    const look = client.on('error', () => undefined).connect();
    looks.set(
      connectionString,
      look
        .then(
          () => true,
          (error: unknown) => error instanceof pg.DatabaseError,
        )
        .finally(() => {
          looks.delete(connectionString);
          void client.end();
        }),
    );
  }
  return looks.get(connectionString) as Promise<boolean>;
}

/**
 * A pool's connection that does not wait for ever on a frozen or cut-off server. A time limit alone
 * could not tell that from a slow query, so a silent connection first asks whether the server still answers.
 */
export class WatchedClient extends pg.Client {
  /** node-postgres keeps this, and its types leave it out. */
  declare readonly readyForQuery: boolean;

  constructor(private readonly config: pg.ClientConfig = {}) {
    // A pool hides its `password` from spreading, so the settings are inherited.
    super(Object.assign(Object.create(config) as object, config, { connectionTimeoutMillis: CONNECT_MS }));
    this.once('connect', () => this.watch(this.connection.stream as Socket));
  }

  private watch(socket: Socket): void {
    socket.setKeepAlive(true, LONGEST_MS).setTimeout(SUSPICIOUS_MS);
    let [heard, since] = [0, 0];
    const isWaiting = (): boolean => !this.readyForQuery && socket.bytesRead === heard;
    socket.on('timeout', () => {
      if (this.readyForQuery) return;
      if (!isWaiting()) [heard, since] = [socket.bytesRead, Date.now()];
      void isAnswering(this.config).then((answers) => {
        if (isWaiting() && (!answers || Date.now() - since > LONGEST_MS)) socket.destroy();
        else socket.setTimeout(SUSPICIOUS_MS);
      });
    });
  }
}
