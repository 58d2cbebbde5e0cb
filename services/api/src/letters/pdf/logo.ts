import { LOGO_LIMITS } from '@hiring/shared/letters';
import { Sheet } from './sheet';

interface Picture {
  width: number;
  height: number;
}

const BOX = { width: 130, height: 40 };

/** pdfkit has `openImage`, and its type declarations lack it. */
function open({ doc }: Sheet, logo: string): Picture {
  return (doc as unknown as { openImage: (source: string) => Picture }).openImage(logo);
}

/** Draws the logo, centred on `middle`, and returns the width that it took. */
export function drawLogo(sheet: Sheet, logo: string, x: number, middle: number): number {
  const picture = open(sheet, logo);
  const scale = Math.min(BOX.width / picture.width, BOX.height / picture.height);
  const [width, height] = [picture.width * scale, picture.height * scale];
  sheet.doc.image(logo, x, middle - height / 2, { width, height });
  return width;
}

/** Throws for a damaged picture. One that is too large is measured without being unpacked. */
export async function logoSize(logo: string): Promise<Picture> {
  const sheet = new Sheet({ size: 'A4', title: 'Logo' });
  const { width, height } = open(sheet, logo);
  if (Math.max(width, height) <= LOGO_LIMITS.side) {
    drawLogo(sheet, logo, 0, BOX.height);
    await sheet.bytes();
  }
  return { width, height };
}
