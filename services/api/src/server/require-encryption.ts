import { isLoopback } from '../config/loopback';
import { OperatorError } from '../config/operator-error';
import type { Settings } from '../config/settings';

/** Personal data leaves the machine only under TLS. The demo holds none, so a phone may reach it in the clear. */
export function requireEncryption({ HOST, PUBLIC_URL, TLS_CERT, TLS_PROXY, demo }: Settings): void {
  const { hostname, protocol } = new URL(PUBLIC_URL);
  if (TLS_CERT && protocol !== 'https:')
    throw new OperatorError('With TLS_CERT, PUBLIC_URL must start with https.');
  if (demo || (isLoopback(HOST) && isLoopback(hostname))) return;
  if (!TLS_CERT && !TLS_PROXY) {
    throw new OperatorError(
      'Beyond this machine, personal data needs TLS. Set TLS_CERT and TLS_KEY, or name your TLS proxy in TLS_PROXY.',
    );
  }
  if (protocol !== 'https:')
    throw new OperatorError('Beyond this machine, PUBLIC_URL must start with https.');
}

/** A private network between containers is the usual home of such a database, so it is a warning and no refusal. */
export function isDatabaseInTheClear({ DATABASE_URL }: Settings): boolean {
  if (!DATABASE_URL) return false;
  const { hostname, searchParams } = new URL(DATABASE_URL);
  const host = searchParams.get('host') ?? decodeURIComponent(hostname);
  const isLocal = !host || host.startsWith('/') || isLoopback(host);
  const mode = searchParams.get('sslmode') ?? searchParams.get('ssl') ?? process.env.PGSSLMODE;
  return !isLocal && (!mode || ['disable', '0'].includes(mode));
}
