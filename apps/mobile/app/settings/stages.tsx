import { stageApi } from '@hiring/shared/candidates';
import type { ReactElement } from 'react';
import { StageSettings } from '@/components/candidates/stage-settings';
import { Loaded } from '@/components/ui';
import { useAll } from '@/lib/queries';

export default function StagesRoute(): ReactElement {
  return (
    <Loaded query={useAll(stageApi.list)} title="Pipeline stages">
      {(stages) => <StageSettings stages={stages} />}
    </Loaded>
  );
}
