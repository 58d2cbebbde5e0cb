'use client';

import type { ReactElement } from 'react';
import { Button } from '@/components/ui/controls';
import { Panel, Shell } from '@/components/ui/shell';

export default function Failed(): ReactElement {
  return (
    <Shell title="This page could not be loaded">
      <Panel>
        <p>Nothing is lost. Please try again in a moment.</p>
        <Button onClick={() => location.reload()}>Try again</Button>
      </Panel>
    </Shell>
  );
}
