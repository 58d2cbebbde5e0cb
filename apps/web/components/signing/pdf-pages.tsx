import { useEffect, useRef, type ReactElement } from 'react';

/** Wide enough to stay sharp when a phone zooms in, and far below its limit for a canvas. */
const PIXELS_WIDE = 1400;

async function drawPages(url: string, into: HTMLElement, signal: AbortSignal): Promise<void> {
  // The legacy build also runs in the browsers of older phones.
  const pdfjs = await import('pdfjs-dist/legacy/build/pdf.mjs');
  pdfjs.GlobalWorkerOptions.workerSrc = new URL(
    'pdfjs-dist/legacy/build/pdf.worker.min.mjs',
    import.meta.url,
  ).toString();
  const pdf = await pdfjs.getDocument({ url, isEvalSupported: false }).promise;
  for (let number = 1; number <= pdf.numPages && !signal.aborted; number++) {
    const page = await pdf.getPage(number);
    const viewport = page.getViewport({ scale: PIXELS_WIDE / page.getViewport({ scale: 1 }).width });
    const canvas = Object.assign(document.createElement('canvas'), {
      width: viewport.width,
      height: viewport.height,
      className: 'border-line w-full rounded-lg border bg-white',
    });
    canvas.setAttribute('role', 'img');
    canvas.setAttribute('aria-label', `Page ${number} of ${pdf.numPages}. Choose Text to read it.`);
    await page.render({ canvas, viewport }).promise;
    if (!signal.aborted) into.append(canvas);
  }
  await pdf.destroy();
}

export function PdfPages({ url, onFail }: { url: string; onFail: () => void }): ReactElement {
  const pages = useRef<HTMLDivElement>(null);
  useEffect(() => {
    const into = pages.current;
    if (!into) return;
    const drawing = new AbortController();
    drawPages(url, into, drawing.signal).catch(onFail);
    return () => {
      drawing.abort();
      into.replaceChildren();
    };
  }, [url, onFail]);

  return (
    <div
      ref={pages}
      className="empty:bg-field flex flex-col gap-3 empty:aspect-[210/297] empty:animate-pulse empty:rounded-lg"
    />
  );
}
