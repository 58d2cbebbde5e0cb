import { DRAWING, type Drawing } from '@hiring/shared/offers';
import { INK, Sheet } from '../../letters/pdf/sheet';
import type { CertificateFacts, Sealing } from './sealing';

const MARGIN = 56;
const LABEL_WIDTH = 136;
/** The letter draws its signature line this far down the box. */
const LINE_SHARE = 0.6;

/** A smooth stroke through the midpoints between samples. A single point becomes a dot. */
function trace(doc: PDFKit.PDFDocument, points: Drawing[number]): void {
  points.forEach(([x, y], index) => {
    const [nextX, nextY] = points[index + 1] ?? [x + 0.2, y];
    if (index === 0) doc.moveTo(x, y);
    doc.quadraticCurveTo(x, y, (x + nextX) / 2, (y + nextY) / 2);
  });
}

function drawStamp(sheet: Sheet, { box, signerName, drawing, certificate }: Sealing): void {
  const { doc } = sheet;
  const line = box.height * LINE_SHARE;
  const place = { x: 0, width: box.width };
  if (drawing?.length) {
    const scale = Math.min(box.width / DRAWING.width, line / DRAWING.height);
    doc.save().scale(scale).lineWidth(4).lineCap('round').lineJoin('round');
    for (const points of drawing) trace(doc, points);
    doc.stroke(INK.title).restore();
  } else {
    const heightAt = (size: number): number => sheet.heightOf(signerName, { ...place, size, italic: true });
    const size = [18, 14, 11].find((each) => heightAt(each) < each * 2) ?? 8;
    sheet.write(signerName, { ...place, y: line - heightAt(size) - 3, size, italic: true, color: INK.title });
  }
  const room = box.height - line - 16;
  const size =
    [10, 8.5, 7.5, 6.5].find(
      (each) => sheet.heightOf(signerName, { ...place, size: each, bold: true }) <= room,
    ) ?? 5;
  const below = sheet.write(signerName, { ...place, y: line + 4, size, bold: true, color: INK.title });
  sheet.write(`Signed ${certificate.signedAt}`, { ...place, y: below, size: 8, color: INK.quiet });
}

function drawCertificate(sheet: Sheet, certificate: CertificateFacts, size: [number, number]): void {
  const whole = { x: MARGIN, width: size[0] - 2 * MARGIN };
  const value = { x: MARGIN + LABEL_WIDTH, width: whole.width - LABEL_WIDTH, size: 9, color: INK.title };
  const small = { ...value, size: 7.5, color: INK.quiet };
  let y = Infinity;

  function makeRoom(height: number): void {
    if (y + height < size[1] - MARGIN) return;
    sheet.doc.addPage({ size, margin: 0 });
    y = MARGIN;
  }
  function row(label: string, text: string, details: string[] = []): void {
    makeRoom(
      details.reduce((sum, line) => sum + sheet.heightOf(line, small), sheet.heightOf(text, value) + 10),
    );
    sheet.rule(MARGIN, y, whole.width);
    sheet.write(label, { x: MARGIN, y: y + 6, width: LABEL_WIDTH, size: 8, color: INK.quiet });
    y = sheet.write(text, { ...value, y: y + 5 });
    for (const line of details) y = sheet.write(line, { ...small, y });
    y += 5;
  }

  makeRoom(0);
  y = sheet.write(certificate.companyName, { ...whole, y, bold: true, color: INK.quiet });
  y =
    sheet.write('Certificate of signing', { ...whole, y: y + 4, size: 20, bold: true, color: INK.title }) +
    16;
  for (const [label, text] of certificate.facts) row(label, text);
  row('Agreed to', `“${certificate.consent}”`);
  row('Letter as sent', 'SHA-256 of the PDF before the signature and this certificate:', [
    certificate.letterSha256,
  ]);

  makeRoom(80);
  y = sheet.write('Events', { ...whole, y: y + 16, size: 12, bold: true, color: INK.title }) + 4;
  for (const { at, what, who, details } of certificate.events)
    row(at, who ? `${what} · ${who}` : what, details);

  makeRoom(50);
  sheet.write(
    'This is a simple electronic signature. The server that recorded it has sealed this file, so a PDF reader that checks signatures shows whether the file has changed since.',
    { ...whole, y: y + 14, size: 8, color: INK.quiet },
  );
}

/** One PDF, so that its fonts are embedded once: the stamp for the signature box, then the certificate. */
export function signingPages(sealing: Sealing, paper: [number, number]): Promise<Buffer> {
  const sheet = new Sheet({ size: [sealing.box.width, sealing.box.height], title: 'Certificate of signing' });
  drawStamp(sheet, sealing);
  drawCertificate(sheet, sealing.certificate, paper);
  return sheet.bytes();
}
