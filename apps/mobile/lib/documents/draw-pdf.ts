// For the web build only.
import { API_PREFIX, pathOf } from '@hiring/shared/api';
import { documentApi } from '@hiring/shared/documents';
import type * as PdfJs from 'pdfjs-dist';

async function drawPage(
  page: PdfJs.PDFPageProxy,
  canvas: HTMLCanvasElement,
  pixelsWide: number,
): Promise<void> {
  const viewport = page.getViewport({ scale: pixelsWide / page.getViewport({ scale: 1 }).width });
  Object.assign(canvas, { width: viewport.width, height: Math.min(viewport.height, pixelsWide * 4) });
  await page.render({ canvas, viewport }).promise;
  // What a canvas holds is what a screen reader reads.
  const { items } = await page.getTextContent();
  canvas.textContent = items.map((item) => ('str' in item ? item.str : '')).join(' ');
}

/** Fills an element with a PDF's pages, each drawn as it scrolls into view. Resolves with the first page. */
export async function drawPdf(
  url: string,
  origin: string,
  into: HTMLElement,
  signal: AbortSignal,
): Promise<void> {
  const asset = (folder: string, file = ''): string =>
    origin + API_PREFIX + pathOf(documentApi.viewerFile, { folder, file });
  const pdfjs = (await import(/* webpackIgnore: true */ asset('scripts', 'pdf.min.mjs'))) as typeof PdfJs;
  signal.throwIfAborted();
  pdfjs.GlobalWorkerOptions.workerSrc = asset('scripts', 'pdf.worker.min.mjs');
  const task = pdfjs.getDocument({
    // The page may fetch only from its own server, which may have been opened under another name.
    url: url.replace(/^https?:\/\/[^/]+/, origin),
    disableRange: true,
    isEvalSupported: false,
    cMapUrl: asset('cmaps'),
    standardFontDataUrl: asset('fonts'),
    wasmUrl: asset('wasm'),
  });
  signal.addEventListener('abort', () => void task.destroy());
  const pdf = await task.promise;

  const canvases = Array.from({ length: pdf.numPages }, (_, at) => {
    const canvas = Object.assign(document.createElement('canvas'), { width: 210, height: 297 });
    canvas.style.cssText = 'display:block;width:100%;margin-bottom:12px;border-radius:10px;background:#fff';
    canvas.setAttribute('role', 'document');
    canvas.setAttribute('aria-label', `Page ${at + 1} of ${pdf.numPages}`);
    return canvas;
  });
  // Twice the screen's pixels stays sharp when zoomed in; more would look jagged when scaled down.
  const pixelsWide = Math.min(Math.max(into.clientWidth, 300) * devicePixelRatio * 2, 1600);
  const draw = async (canvas: HTMLCanvasElement): Promise<void> =>
    drawPage(await pdf.getPage(canvases.indexOf(canvas) + 1), canvas, pixelsWide);
  const watcher = new IntersectionObserver((entries) => {
    for (const { target } of entries.filter(({ isIntersecting }) => isIntersecting)) {
      watcher.unobserve(target);
      // One damaged page stays blank; the others are still of use.
      draw(target as HTMLCanvasElement).catch(() => undefined);
    }
  });
  signal.addEventListener('abort', () => watcher.disconnect());

  const [first, ...rest] = canvases;
  if (first) await draw(first);
  signal.throwIfAborted();
  into.replaceChildren(...canvases);
  for (const canvas of rest) watcher.observe(canvas);
}
