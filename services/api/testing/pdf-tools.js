// poppler's tools, as an outside reader of the PDFs that the server makes.
import { spawnSync } from 'node:child_process';
import fs from 'node:fs';
import os from 'node:os';
import path from 'node:path';

export const hasPoppler = !spawnSync('pdfsig', ['-v']).error;

/** What `pdfsig` says of a file that is sealed as a whole, and unchanged. */
export const VALID_SEAL = /Total document signed[^]*Signature is Valid/;

export function pdfsig(bytes) {
  const folder = fs.mkdtempSync(path.join(os.tmpdir(), 'hiring-pdf-'));
  try {
    const file = path.join(folder, 'offer.pdf');
    fs.writeFileSync(file, bytes);
    // Without these flags it would ask the network about the certificate.
    return spawnSync('pdfsig', ['-nocert', '-no-ocsp', file], { encoding: 'utf8' }).stdout;
  } finally {
    fs.rmSync(folder, { recursive: true });
  }
}

export async function textOfPdf(bytes) {
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const pdf = await getDocument({ data: new Uint8Array(bytes), verbosity: 0 }).promise;
  const words = [];
  for (let number = 1; number <= pdf.numPages; number++) {
    const { items } = await (await pdf.getPage(number)).getTextContent();
    words.push(...items.map(({ str }) => str));
  }
  await pdf.destroy();
  return words.join(' ').replace(/\s+/g, ' ');
}

export async function download({ url }) {
  const reply = await fetch(url);
  if (!reply.ok) throw new Error(`The download gave ${reply.status}`);
  return Buffer.from(await reply.arrayBuffer());
}
