import type { ReactElement } from 'react';
import { Column, Prompt } from '@/components/ui';
import { refreshAll } from '@/lib/queries';
import { space } from '@/lib/theme';

export function PdfProblem({ onRetry }: { onRetry: () => void }): ReactElement {
  return (
    <Column style={{ padding: space.md }}>
      <Prompt
        icon="document-outline"
        tone="waiting"
        title="This PDF could not be shown"
        message="The connection may have dropped, or the file may be locked or damaged."
        // Its link may have expired, so that is read again first.
        action={{ label: 'Retry', look: 'plain', onPress: () => refreshAll().then(onRetry) }}
      />
    </Column>
  );
}
