import fs from 'node:fs';
import https from 'node:https';
import { OperatorError } from '../config/operator-error';
import { log } from '../logging/log';

const CHECK_MS = 2000;

/** An https server that takes up a renewed certificate by itself, as they last only weeks. */
export function createTlsServer(certFile: string, keyFile: string): https.Server {
  const read = (): https.ServerOptions => ({
    cert: fs.readFileSync(certFile),
    key: fs.readFileSync(keyFile),
  });
  let server: https.Server;
  try {
    server = https.createServer(read());
  } catch (error) {
    throw new OperatorError(`TLS_CERT and TLS_KEY cannot be used: ${(error as Error).message}.`);
  }
  const renew = (): void => {
    try {
      server.setSecureContext(read());
    } catch (err) {
      log.warn({ err }, 'TLS_CERT and TLS_KEY changed and cannot be used yet; the old pair stays');
    }
  };
  // Polling follows the symbolic links that renewal tools swap.
  for (const file of [certFile, keyFile])
    fs.watchFile(file, { interval: CHECK_MS, persistent: false }, renew);
  return server;
}
