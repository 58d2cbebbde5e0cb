import { once } from 'node:events';
import http from 'node:http';
import type { AddressInfo } from 'node:net';
import { OperatorError } from '../config/operator-error';
import type { Settings } from '../config/settings';
import { createTlsServer } from './own-certificate';

const DRAIN_MS = 5000;

const starting: http.RequestListener = (_, response) => {
  response.writeHead(503, { 'Content-Type': 'application/json', 'Retry-After': '1' });
  response.end(JSON.stringify({ code: 'starting', message: 'The server is starting. Try again shortly.' }));
};

/** The port. It is taken first, so that a clash is reported before anything else starts, and answers 503 until ready. */
export class Listener {
  private constructor(
    private readonly server: http.Server,
    public handler: http.RequestListener,
  ) {
    server.on('request', (request, response) => this.handler(request, response));
    // Longer than a proxy's usual 60 s, so that the proxy is the one to close an idle connection.
    server.keepAliveTimeout = 65_000;
  }

  static async open(
    settings: Pick<Settings, 'HOST' | 'PORT' | 'TLS_CERT' | 'TLS_KEY'>,
    handler = starting,
  ): Promise<Listener> {
    const { HOST: host, PORT: port, TLS_CERT, TLS_KEY } = settings;
    const server = TLS_CERT && TLS_KEY ? createTlsServer(TLS_CERT, TLS_KEY) : http.createServer();
    const listener = new Listener(server, handler);
    // Under node:cluster, workers share a port that is named. A port of the system's choosing is each one's own.
    await once(server.listen({ host, port, exclusive: port === 0 }), 'listening').catch(
      ({ code }: NodeJS.ErrnoException) => {
        throw new OperatorError(
          code === 'EADDRINUSE'
            ? `Port ${port} is in use. Stop the other program, or set PORT.`
            : `Cannot listen on ${host} port ${port} (${code}). Check HOST and PORT.`,
        );
      },
    );
    return listener;
  }

  get port(): number {
    return (this.server.address() as AddressInfo).port;
  }

  /** Lets calls under way finish, for a few seconds. */
  async close(): Promise<void> {
    const idle = setInterval(() => this.server.closeIdleConnections(), 50);
    const deadline = setTimeout(() => this.server.closeAllConnections(), DRAIN_MS);
    await once(this.server.close(), 'close');
    clearInterval(idle);
    clearTimeout(deadline);
  }
}
