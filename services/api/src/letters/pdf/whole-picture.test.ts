import { expect, test } from 'vitest';
import { jpegStart, MB, png } from '../../../testing/packed-files.js';
import { logoSize } from './logo';

const sizeOf = (bytes) => logoSize(`data:image/any;base64,${bytes.toString('base64')}`);

test('a logo that is cut short, or unpacks to more than its size, is refused', async () => {
  expect(await sizeOf(png(9, 9))).toEqual({ width: 9, height: 9 });
  await expect(sizeOf(png(9, 9, { pixels: Buffer.alloc(MB) }))).rejects.toThrow();
  await expect(sizeOf(jpegStart(100))).rejects.toThrow(/cut short/);
});
