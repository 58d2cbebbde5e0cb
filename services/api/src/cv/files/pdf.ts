import { constants, inflateSync } from 'node:zlib';
import { CV_LIMITS } from '@hiring/shared/documents';
import type { PDFPageProxy } from 'pdfjs-dist';
import type { Extracted } from '../line';
import { PDFJS_DIR } from '../pdfjs-dir';
import { Unreadable } from '../unreadable';
import { readingOrder } from './columns';
import { runsOf, type Piece, type Run } from './runs';

/** pdf.js unpacks outside the heap, where a thread's memory limit does not reach. */
function refuseBomb(file: Buffer): void {
  let left: number = CV_LIMITS.unpackedBytes;
  for (let at = file.indexOf('stream'); at >= 0; at = file.indexOf('stream', at + 6)) {
    let content = file.subarray(at + (file[at + 6] === 13 && file[at + 7] === 10 ? 8 : 7));
    try {
      while (content.length > 2 && (content.readUint8(0) & 15) === 8 && content.readUint16BE(0) % 31 === 0) {
        content = inflateSync(content, {
          maxOutputLength: Math.max(left, 1),
          finishFlush: constants.Z_SYNC_FLUSH,
        });
        left -= content.length;
      }
    } catch (error) {
      if ((error as NodeJS.ErrnoException).code === 'ERR_BUFFER_TOO_LARGE') throw new Unreadable('unpacked');
    }
  }
}

async function piecesOf(page: PDFPageProxy): Promise<Piece[]> {
  const viewport = page.getViewport({ scale: 1 });
  const { items } = await page.getTextContent();
  const [a = 1, b = 0, c = 0, d = -1, e = 0, f = 0] = viewport.transform;
  return items.flatMap((item) => {
    if (!('str' in item) || !item.str) return [];
    const [scaleX = 0, skewY = 0, skewX = 0, scaleY = 0, x = 0, y = 0] = item.transform as number[];
    // Text that runs up the margin is decoration.
    if (Math.abs(b * scaleX + d * skewY) > Math.abs(a * scaleX + c * skewY)) return [];
    const left = a * x + c * y + e;
    return {
      text: item.str,
      left,
      right: left + item.width,
      y: b * x + d * y + f,
      size: Math.hypot(skewX, scaleY),
      font: item.fontName,
    };
  });
}

const PAGE_NUMBER =
  /^(?:.{0,60}\b(?:page|seite|página|pagina)\s*\d{1,2}(?:\s*(?:of|von|sur|de|\/)\s*\d{1,2})?|\d{1,2}(?:\s*\/\s*\d{1,2})?)$/i;

export async function extractPdf(file: Buffer): Promise<Extracted> {
  refuseBomb(file);
  const { getDocument } = await import('pdfjs-dist/legacy/build/pdf.mjs');
  const task = getDocument({
    data: new Uint8Array(file),
    cMapUrl: `${PDFJS_DIR}/cmaps/`,
    isEvalSupported: false,
    disableFontFace: true,
    useSystemFonts: false,
    verbosity: 0,
  });
  try {
    const pdf = await task.promise;
    if (pdf.numPages > CV_LIMITS.pages) throw new Unreadable('pages');
    const runs: Run[] = [];
    let top = 0;
    for (let number = 1; number <= pdf.numPages; number++) {
      const page = await pdf.getPage(number);
      const { height } = page.getViewport({ scale: 1 });
      for (const run of runsOf(await piecesOf(page))) {
        const inMargin = run.y < height * 0.07 || run.y > height * 0.88;
        if (!(inMargin && PAGE_NUMBER.test(run.text))) runs.push({ ...run, y: run.y + top });
      }
      top += height;
    }
    const hasAddress = runs.some(({ text }) => text.includes('@'));
    const notes = hasAddress ? [] : ((await (await pdf.getPage(1)).getAnnotations()) as { url?: string }[]);
    return { lines: readingOrder(runs), links: notes.flatMap(({ url }) => url ?? []) };
  } catch (error) {
    if (error instanceof Unreadable) throw error;
    throw new Unreadable((error as Error).name === 'PasswordException' ? 'locked' : 'broken');
  } finally {
    await task.destroy();
  }
}
