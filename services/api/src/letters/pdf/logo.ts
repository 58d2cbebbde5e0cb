import { LOGO_LIMITS } from '@hiring/shared/letters';
import { LRUCache } from 'lru-cache';
import { Sheet } from './sheet';
import { requireWhole } from './whole-picture';

interface Size {
  width: number;
  height: number;
}

interface Layers {
  imgData?: Uint8Array;
  alphaChannel?: Uint8Array;
}

/** What pdfkit's `openImage` returns, which its type declarations lack. */
interface Picture extends Size, Layers {
  /** A JPEG's EXIF value. Above 4, it lies on its side. */
  orientation?: number;
  splitAlphaChannel?: () => void;
}

const BOX = { width: 130, height: 40 };

/** Splitting a transparent PNG into colour and mask can take longer than the whole letter, so it is done once. */
const splitLogos = new LRUCache<string, Layers>({ max: 20 });

function open({ doc }: Sheet, logo: string): Picture {
  const picture = (doc as unknown as { openImage: (source: string) => Picture }).openImage(logo);
  const split = picture.splitAlphaChannel?.bind(picture);
  picture.splitAlphaChannel = () => {
    if (splitLogos.has(logo)) Object.assign(picture, splitLogos.get(logo));
    else split?.();
    splitLogos.set(logo, { imgData: picture.imgData, alphaChannel: picture.alphaChannel });
  };
  return picture;
}

/** Draws the logo, centred on `middle`, and returns the width that it took. */
export function drawLogo(sheet: Sheet, logo: string, x: number, middle: number): number {
  const picture = open(sheet, logo);
  const upright = (picture.orientation ?? 1) > 4 ? { width: picture.height, height: picture.width } : picture;
  const scale = Math.min(BOX.width / upright.width, BOX.height / upright.height);
  const [width, height] = [upright.width * scale, upright.height * scale];
  sheet.doc.image(picture as unknown as string, x, middle - height / 2, { width, height });
  return width;
}

/** Throws for a damaged picture. One that is too large is measured without being unpacked. */
export async function logoSize(logo: string): Promise<Size> {
  const sheet = new Sheet({ size: 'A4', title: 'Logo' });
  const picture = open(sheet, logo);
  const { width, height } = picture;
  if (Math.max(width, height) <= LOGO_LIMITS.side) {
    requireWhole(picture);
    drawLogo(sheet, logo, 0, BOX.height);
    await sheet.bytes();
  }
  return { width, height };
}
