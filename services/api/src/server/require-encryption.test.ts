import { expect, test } from 'vitest';
import { requireEncryption } from './require-encryption';

const check = (settings) => () =>
  requireEncryption({ HOST: '127.0.0.1', PUBLIC_URL: 'http://localhost:3000', ...settings });
const PUBLIC_URL = 'https://hiring.example.com';

test.each([
  [{}],
  [{ HOST: '0.0.0.0', demo: true }],
  [{ HOST: '0.0.0.0', PUBLIC_URL, TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }],
  [{ PUBLIC_URL, TLS_PROXY: 'loopback' }],
])('allows %j', (settings) => expect(check(settings)).not.toThrow());

test.each([
  [{ HOST: '0.0.0.0' }, /needs TLS/],
  [{ PUBLIC_URL }, /needs TLS/],
  [{ PUBLIC_URL: 'http://hiring.example.com', TLS_PROXY: 'loopback' }, /https/],
  [{ TLS_CERT: 'cert.pem', TLS_KEY: 'key.pem' }, /https/],
])('refuses %j', (settings, reason) => expect(check(settings)).toThrow(reason));
