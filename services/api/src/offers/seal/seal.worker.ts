import { P12Signer, PDF } from '@libpdf/core';
import { Sheet } from '../../letters/pdf/sheet';
import type { Sealing, SealKey } from './sealing';
import { signingPages } from './signing-pages';

export { newSealKey } from './own-certificate';

let opened: { key: SealKey; signer: P12Signer } | undefined;

async function signerOf(key: SealKey): Promise<P12Signer> {
  if (opened?.key.pkcs12 !== key.pkcs12) {
    const file = new Uint8Array(Buffer.from(key.pkcs12, 'base64'));
    opened = { key, signer: await P12Signer.create(file, key.password) };
  }
  return opened.signer;
}

export async function certificateOf(key: SealKey): Promise<Uint8Array> {
  return (await signerOf(key)).certificate;
}

let isWarm = false;

export async function warmUp(key: SealKey): Promise<void> {
  await signerOf(key);
  if (isWarm) return;
  isWarm = true;
  const sheet = new Sheet({ size: 'A4', title: '' });
  sheet.write([{ text: 'a' }, { text: 'b', bold: true }, { text: 'c', italic: true }], {
    x: 0,
    y: 0,
    width: 99,
  });
  await sheet.bytes();
}

export async function seal({ key, ...sealing }: Sealing & { key: SealKey }): Promise<Uint8Array> {
  const { box, at, certificate } = sealing;
  const pdf = await PDF.load(sealing.letter);
  const page = pdf.getPage(box.page);
  if (!page) throw new Error('The letter has no page for its signature');

  const added = await PDF.load(new Uint8Array(await signingPages(sealing, [page.width, page.height])));
  page.drawPage(await pdf.embedPage(added, 0), { x: box.x, y: page.height - box.y - box.height });
  await pdf.copyPagesFrom(
    added,
    Array.from({ length: added.getPageCount() - 1 }, (_, index) => index + 1),
  );

  // Saved first, so that the file has one revision and the seal covers all of it.
  const whole = await PDF.load(await pdf.save());
  const { bytes } = await whole.sign({
    signer: await signerOf(key),
    subFilter: 'ETSI.CAdES.detached',
    signingTime: at,
    reason: `Seals an offer from ${certificate.companyName}`,
  });
  return bytes;
}
