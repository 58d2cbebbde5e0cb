import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { Spinner } from '@/components/ui';
import { drawPdf } from '@/lib/documents/draw-pdf';
import { useSession } from '@/lib/session';
import { space } from '@/lib/theme';
import { PdfProblem } from './pdf-problem';

function Pages({ url, onFail }: { url: string; onFail: (url: string) => void }): ReactElement {
  const origin = useSession((session) => session.origin);
  const pages = useRef<HTMLDivElement>(null);
  const [drawn, setDrawn] = useState(false);

  useEffect(() => {
    if (!pages.current) return;
    const drawing = new AbortController();
    drawPdf(url, origin, pages.current, drawing.signal).then(
      () => setDrawn(true),
      () => drawing.signal.aborted || onFail(url),
    );
    return () => drawing.abort();
  }, [url, origin, onFail]);

  return (
    <ScrollView tabIndex={0} contentContainerStyle={{ padding: space.md }}>
      {!drawn && <Spinner />}
      <div ref={pages} />
    </ScrollView>
  );
}

/** Fills its parent. */
export function PdfView({ url }: { url: string }): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  return failedUrl === url ? (
    <PdfProblem onRetry={() => setFailedUrl(undefined)} />
  ) : (
    <Pages url={url} onFail={setFailedUrl} />
  );
}
