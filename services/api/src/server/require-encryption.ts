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
