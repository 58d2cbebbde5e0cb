import { careersApi } from '@hiring/shared/careers';
import type { ReactElement } from 'react';
import { CareersForm } from '@/components/careers/careers-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function CareersSettingsRoute(): ReactElement {
  return (
    <Loaded query={useRead(careersApi.settings, {}, { fresh: true })} title="Careers page">
      {(settings) => <CareersForm settings={settings} />}
    </Loaded>
  );
}
