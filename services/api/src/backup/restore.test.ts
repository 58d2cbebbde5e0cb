import { fileURLToPath } from 'node:url';
import { beforeEach, expect, onTestFinished, test } from 'vitest';
import { startBucket } from '../../testing/bucket.js';
import { installation } from '../../testing/installed.js';
import { newDatabase } from '../../testing/server.js';

const RESTORE = ['restore', fileURLToPath(new URL('../../testing/releases/0.1.0.tar.gz', import.meta.url))];

let bucket;
beforeEach(async () => (bucket = await startBucket()).stop);

async function withEmptyDatabase() {
  const installed = await installation({
    DATABASE_URL: await newDatabase('template0'),
    STORAGE_URL: bucket.url,
  });
  onTestFinished(installed.remove);
  return installed;
}

test("a store that is in use is refused, and an erased person's file does not come back", async () => {
  await (await withEmptyDatabase()).hiring(RESTORE);
  const [erased, ...kept] = bucket.objects.keys();
  bucket.objects.delete(erased);
  await expect((await withEmptyDatabase()).hiring(RESTORE)).rejects.toThrow(/already holds/);
  expect([...bucket.objects.keys()]).toEqual(kept);
});

test('a restore that stopped among the files can be run again', async () => {
  const { hiring } = await withEmptyDatabase();
  bucket.room = 3;
  await expect(hiring(RESTORE)).rejects.toThrow(/S3_403/);
  bucket.room = Infinity;
  expect(await hiring(RESTORE)).toContain(` ${bucket.objects.size} files`);
});
