import { inflateSync } from 'node:zlib';

/** Four channels of sixteen bits. */
const MOST_BYTES_A_PIXEL = 8;

interface Packed {
  width: number;
  height: number;
  /** A JPEG's whole file. */
  data?: Buffer;
  /** A PNG's packed rows. */
  imgData?: Uint8Array;
}

/** Throws for what pdfkit would take on trust: a JPEG that is cut short, or a PNG that unpacks beyond its size. */
export function requireWhole({ width, height, data, imgData }: Packed): void {
  // Each row starts with one more byte, and an interlaced picture has about twice the rows.
  if (imgData) inflateSync(imgData, { maxOutputLength: (width * MOST_BYTES_A_PIXEL + 8) * height });
  else if (!data?.includes('ffd9', data.lastIndexOf('ffda', undefined, 'hex'), 'hex'))
    throw new Error('The picture is cut short');
}
