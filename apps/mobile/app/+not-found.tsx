import type { ReactElement } from 'react';
import { Page, Prompt } from '@/components/ui';
import { goHome } from '@/lib/navigation';

export default function NotFoundRoute(): ReactElement {
  return (
    <Page title="Not found">
      <Prompt
        icon="compass-outline"
        title="There is nothing at this address"
        action={{ label: 'Go to Home', onPress: goHome }}
      />
    </Page>
  );
}
