import { draftingApi } from '@hiring/shared/drafting';
import type { ReactElement } from 'react';
import { DraftingSettings } from '@/components/drafting/drafting-settings';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function DraftingRoute(): ReactElement {
  return (
    <Loaded title="Drafting" query={useRead(draftingApi.companyText, {}, { fresh: true })}>
      {(text) => <DraftingSettings text={text} />}
    </Loaded>
  );
}
