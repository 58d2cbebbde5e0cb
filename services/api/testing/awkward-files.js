// Files that a CV reader must refuse, each for its own reason.
import { deflateSync } from 'node:zlib';
import { PDF } from '@libpdf/core';
import { Document, Packer, Paragraph } from 'docx';
import { plainPdf } from '../src/cv/plain-pdf.ts';
import { cvLines, docxCv, pdfCv } from './cv-files.js';

const OVER_THE_LIMIT = 101 * 1024 * 1024;

export const scannedPdf = () => plainPdf([[]]);

export const longPdf = (pages) =>
  plainPdf(
    Array.from({ length: pages }, () => cvLines().map((text, row) => ({ text, x: 50, y: 80 + row * 16 }))),
  );

export const cutShort = (bytes) => bytes.subarray(0, Math.floor(bytes.length * 0.6));

export async function lockedPdf() {
  const pdf = await PDF.load(pdfCv(cvLines()));
  pdf.setProtection({ userPassword: 'open sesame', ownerPassword: 'owner' });
  return Buffer.from(await pdf.save());
}

export function overpackedPdf() {
  const packed = deflateSync(Buffer.alloc(OVER_THE_LIMIT, ' '), { level: 1 });
  const head = `99 0 obj\n<</Length ${packed.length}/Filter/FlateDecode>>\nstream\n`;
  return Buffer.concat([pdfCv(cvLines()), Buffer.from(head), packed, Buffer.from('\nendstream\nendobj\n')]);
}

/** Its directory declares a huge first entry, as that of a highly compressed file does. */
export async function overpackedDocx() {
  const bytes = await docxCv(cvLines());
  bytes.writeUInt32LE(OVER_THE_LIMIT, bytes.lastIndexOf('word/document.xml') - 46 + 24);
  return bytes;
}

export const emptyDocx = () =>
  Packer.toBuffer(new Document({ sections: [{ children: [new Paragraph('')] }] }));
