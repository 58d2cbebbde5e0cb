import { PDF } from '@hiring/shared/documents';
import { afterAll, expect, test } from 'vitest';
import { cvLines, pdfCv } from '../../testing/cv-files.js';
import { disguisedBomb } from '../../testing/packed-files.js';
import { ReaderPool } from './reader-pool';

const pool = new ReaderPool();
afterAll(() => pool.onApplicationShutdown());

test('a reading that runs out of time is ended, and the next ones still work', async () => {
  const cv = pdfCv(cvLines());
  pool.timeLimitMs = 1;
  await expect(pool.read(cv, PDF)).rejects.toMatchObject({ reason: 'time' });
  pool.timeLimitMs = 60_000;
  const readings = await Promise.all([1, 2, 3, 4, 5].map(() => pool.read(cv, PDF)));
  expect(readings.map(({ facts }) => facts.name)).toEqual(Array(5).fill('Mei Tan'));
});

test('a file that takes too much memory is refused, and a sound one beside it is read', async () => {
  const [heavy, sound] = await Promise.allSettled(
    [disguisedBomb(), pdfCv(cvLines())].map((cv) => pool.read(cv, PDF)),
  );
  expect(heavy.reason).toMatchObject({ reason: 'memory' });
  expect(sound.value.facts.name).toBe('Mei Tan');
});
