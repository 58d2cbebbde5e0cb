import { gzipSync } from 'node:zlib';
import { expect, onTestFinished, test, vi } from 'vitest';
import { calendarHost } from '../../../testing/calendar-files.js';
import { checkTarget, download, guardedLookup, isPublicAddress } from './download';

// These are only judged as text. Nothing connects to them.
test.each([
  '127.0.0.1',
  '2130706433',
  '10.1.2.3',
  '172.16.0.9',
  '192.168.1.1',
  '169.254.1.1',
  '100.64.0.1',
  '0.0.0.0',
  '[::1]',
  '[fd00::1]',
  '[::ffff:10.0.0.1]',
  '[64:ff9b::a00:1]',
])('%s is not a public address', (host) =>
  expect(() => checkTarget(new URL(`https://${host}/`), isPublicAddress)).toThrow(/private network/),
);

test('a name is refused if any of its addresses is private', () => {
  const lookUp = (...addresses) => {
    const done = vi.fn();
    const resolve = (_host, _options, answer) =>
      answer(
        null,
        addresses.map((address) => ({ address, family: 4 })),
      );
    guardedLookup(isPublicAddress, resolve)('calendar.example.com', {}, done);
    return done.mock.calls[0];
  };
  expect(lookUp('93.184.215.14')).toEqual([null, '93.184.215.14', 4]);
  expect(lookUp('93.184.215.14', '10.0.0.1')[0].message).toMatch(/private network/);
});

test('a redirect is held to the same rule, before anything is sent', async () => {
  const inner = await calendarHost({ body: 'inner' });
  const outer = await calendarHost({ status: 302, headers: { location: inner.address } });
  onTestFinished(() => [inner, outer].forEach((host) => host.stop()));
  const firstOnly = vi.fn().mockReturnValueOnce(true).mockReturnValue(false);
  await expect(download(outer.address, firstOnly)).rejects.toThrow(/private network/);
  await expect(download(inner.address.replace('127.0.0.1', 'localhost'), isPublicAddress)).rejects.toThrow(
    /private network/,
  );
  expect(inner.requests).toBe(0);
  expect(String(await download(outer.address, () => true))).toBe('inner');
});

test('the size limit counts unpacked bytes', async () => {
  const body = gzipSync(Buffer.alloc(21 * 1024 * 1024));
  const host = await calendarHost({ headers: { 'content-encoding': 'gzip' }, body });
  onTestFinished(host.stop);
  await expect(download(host.address, () => true)).rejects.toThrow(/larger than 20 MB/);
});
