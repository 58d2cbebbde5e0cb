import { afterAll, beforeAll, expect, test } from 'vitest';
import { startServer } from '../../testing/server.js';

const FINGERPRINT = Array(32).fill('ab').join(':');
let server;
beforeAll(async () => {
  server = await startServer({
    IOS_APP_ID: 'ABCDE12345.com.example.hiring',
    ANDROID_APP_ID: 'com.example.hiring',
    ANDROID_FINGERPRINTS: FINGERPRINT,
  });
});
afterAll(() => server.stop());

const get = (page, headers) => fetch(server.origin + page, { headers, redirect: 'manual' });

test('phones are told which app may open the links under /app', async () => {
  const apple = await get('/.well-known/apple-app-site-association');
  expect(apple.headers.get('content-type')).toMatch(/^application\/json/);
  expect((await apple.json()).applinks.details).toEqual([
    { appIDs: ['ABCDE12345.com.example.hiring'], components: [{ '/': '/app/*' }] },
  ]);
  expect(await (await get('/.well-known/assetlinks.json')).json()).toMatchObject([
    { target: { package_name: 'com.example.hiring', sha256_cert_fingerprints: [FINGERPRINT.toUpperCase()] } },
  ]);
});

test('an inline script runs only with the nonce of its own reply, which a caller cannot choose', async () => {
  const nonces = new Set();
  for (const page of ['/no-such-page', '/no-such-page', '/careers/nobody']) {
    const reply = await get(page, { 'content-security-policy': "script-src 'nonce-chosen'" });
    const [scripts] = /script-src [^;]+/.exec(reply.headers.get('content-security-policy'));
    const [, nonce] = /'nonce-(.{16,}?)'/.exec(scripts);
    const inline = (await reply.text()).match(/<script(?![^>]* src=)[^>]*>/g);
    expect(scripts).not.toContain('unsafe-inline');
    expect(inline.filter((tag) => !tag.includes(`nonce="${nonce}"`))).toEqual([]);
    nonces.add(nonce);
  }
  expect(nonces.size).toBe(3);
});
