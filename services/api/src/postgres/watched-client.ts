import type { Socket } from 'node:net';
import pg from 'pg';

const SUSPICIOUS_MS = 3000;
const CONNECT_MS = 8000;
/** While a server is known to be silent, so that calls do not queue up behind it. */
const HURRIED_CONNECT_MS = 2500;
/** As long as a transaction may last. It ends a connection that the network forgot while the server lives on. */
const LONGEST_MS = 60_000;

/** What this process knows of one database server. */
class Lookout {
  private static readonly all = new Map<string | undefined, Lookout>();
  readonly sockets = new Set<Socket>();
  isSilent = false;
  private isLooking = false;

  private constructor(private readonly connectionString?: string) {}

  static for({ connectionString }: pg.ClientConfig): Lookout {
    const lookout = this.all.get(connectionString) ?? new Lookout(connectionString);
    this.all.set(connectionString, lookout);
    return lookout;
  }

  /** Tries a new connection. If that gets no answer at all, the connections that heard nothing meanwhile are ended. */
  async look(): Promise<void> {
    if (this.isLooking) return;
    this.isLooking = true;
    const heard = new Map([...this.sockets].map((socket) => [socket, socket.bytesRead]));
    const client = new pg.Client({
      connectionString: this.connectionString,
      connectionTimeoutMillis: CONNECT_MS,
    });
    this.isSilent = await client
      .on('error', () => undefined)
      .connect()
      .then(
        () => false,
        // Being turned away is an answer.
        (error: NodeJS.ErrnoException) =>
          !(error instanceof pg.DatabaseError) && error.code !== 'ECONNREFUSED',
      );
    this.isLooking = false;
    for (const [socket, bytes] of heard) if (this.isSilent && socket.bytesRead === bytes) socket.destroy();
    await client.end();
  }
}

/**
 * A pool's connection that does not wait for ever on a frozen or cut-off server. A time limit alone
 * could not tell that from a slow query, so a silent connection first asks whether the server still answers.
 */
export class WatchedClient extends pg.Client {
  /** node-postgres keeps this, and its types leave it out. */
  declare readonly readyForQuery: boolean;

  constructor(config: pg.ClientConfig = {}) {
    const lookout = Lookout.for(config);
    super({ ...config, connectionTimeoutMillis: lookout.isSilent ? HURRIED_CONNECT_MS : CONNECT_MS });
    if (lookout.isSilent) void lookout.look();
    this.once('connect', () => this.watch(this.connection.stream as Socket, lookout));
  }

  /** A lost connection is rolled back anyway. Prisma also rolls back from a timer, where a failure would end the process. */
  override query = ((...args: [{ text?: string }]) => {
    const result = (super.query as (...given: unknown[]) => Promise<unknown>)(...args);
    return args[0].text === 'ROLLBACK' && result ? result.catch(() => ({ rowCount: 0 })) : result;
  }) as pg.Client['query'];

  private watch(socket: Socket, lookout: Lookout): void {
    lookout.sockets.add(socket.once('close', () => lookout.sockets.delete(socket)));
    let [heard, since] = [0, 0];
    socket.setKeepAlive(true, LONGEST_MS).setTimeout(SUSPICIOUS_MS);
    socket.on('timeout', () => {
      if (this.readyForQuery) return;
      if (socket.bytesRead !== heard) [heard, since] = [socket.bytesRead, Date.now()];
      if (Date.now() - since > LONGEST_MS) return void socket.destroy();
      socket.setTimeout(SUSPICIOUS_MS);
      void lookout.look();
    });
  }
}
