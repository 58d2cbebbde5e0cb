import { headcountApi } from '@hiring/shared/headcount';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { saveFile } from '@/lib/documents/save-file';
import { useAction } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

export function ExportButton(): ReactElement {
  const { run, busy } = useAction(headcountApi.export, { refresh: false });
  const download = (): Promise<void> =>
    run({})
      .then(({ url }) => saveFile(url, 'headcount.csv'))
      .catch(showFailure);
  return <Button label="Export CSV" look="plain" writes busy={busy} onPress={download} />;
}
