import { isRunningInExpoGo } from 'expo';
import { randomUUID } from 'expo-crypto';
import { openBrowserAsync } from 'expo-web-browser';
import { lazy, Suspense, useEffect, useState, type ReactElement } from 'react';
import { Column, Prompt, Spinner } from '@/components/ui';
import { COPIES, removeCopies } from '@/lib/documents/file-copies';
import { space, useColors } from '@/lib/theme';
import { PdfProblem } from './pdf-problem';

// Expo Go lacks the viewer's native code, and importing it there would crash the app.
const hasViewer = !isRunningInExpoGo();
const Pdf = lazy(() => import('react-native-pdf'));

function Viewer({ url, onError }: { url: string; onError: () => void }): ReactElement {
  const { page } = useColors();
  // The library writes a file even with `cache: false`, and leaves it there.
  const [cacheFileName] = useState(() => `${COPIES.viewed}${randomUUID()}.pdf`);
  useEffect(() => () => removeCopies(cacheFileName), [cacheFileName]);
  return (
    <Pdf
      source={{ uri: url, cache: false, cacheFileName }}
      // The library's default accepts any certificate.
      trustAllCerts={false}
      fitPolicy={0}
      renderActivityIndicator={() => <Spinner />}
      onError={onError}
      style={{ flex: 1, backgroundColor: page }}
    />
  );
}

/** Fills its parent. */
export function PdfView({ url }: { url: string }): ReactElement {
  const [failedUrl, setFailedUrl] = useState<string>();
  if (failedUrl === url) return <PdfProblem onRetry={() => setFailedUrl(undefined)} />;
  if (!hasViewer) {
    return (
      <Column style={{ padding: space.md }}>
        <Prompt
          icon="document-text-outline"
          title="Open this PDF in the browser"
          message="Expo Go has no PDF viewer."
          action={{ label: 'Open PDF', onPress: () => openBrowserAsync(url) }}
        />
      </Column>
    );
  }
  return (
    <Suspense fallback={<Spinner />}>
      <Viewer key={url} url={url} onError={() => setFailedUrl(url)} />
    </Suspense>
  );
}
