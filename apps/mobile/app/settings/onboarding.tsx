import { checklistApi } from '@hiring/shared/onboarding';
import type { ReactElement } from 'react';
import { ChecklistEditor } from '@/components/onboarding/checklist-editor';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function ChecklistRoute(): ReactElement {
  return (
    <Loaded query={useRead(checklistApi.read)} title="Onboarding checklist">
      {({ items }) => <ChecklistEditor items={items} />}
    </Loaded>
  );
}
