import Constants, { ExecutionEnvironment } from 'expo-constants';
import { openBrowserAsync } from 'expo-web-browser';
import { lazy, Suspense, useState, type ReactElement } from 'react';
import { Column, Prompt, Spinner } from '@/components/ui';
import { space, useColors } from '@/lib/theme';
import { PdfProblem } from './pdf-problem';

// Expo Go lacks the viewer's native code, and importing it there would crash the app.
const hasViewer = Constants.executionEnvironment !== ExecutionEnvironment.StoreClient;
const Pdf = lazy(() => import('react-native-pdf'));

/** Fills its parent. */
export function PdfView({ url }: { url: string }): ReactElement {
  const { page } = useColors();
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
      <Pdf
        source={{ uri: url, cache: false }}
        // The library's default accepts any certificate.
        trustAllCerts={false}
        fitPolicy={0}
        renderActivityIndicator={() => <Spinner />}
        onError={() => setFailedUrl(url)}
        style={{ flex: 1, backgroundColor: page }}
      />
    </Suspense>
  );
}
