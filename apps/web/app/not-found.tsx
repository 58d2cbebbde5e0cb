import type { ReactElement } from 'react';
import { Panel, Shell } from '@/components/ui/shell';

export default function NotFound(): ReactElement {
  return (
    <Shell title="Page not found">
      <Panel>
        Check that the whole address was copied. If it came in an email, ask the sender for a new link.
      </Panel>
    </Shell>
  );
}
