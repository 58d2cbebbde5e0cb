import { scheduleApi } from '@hiring/shared/calendar';
import type { ReactElement } from 'react';
import { ReminderChoices } from '@/components/calendar/reminder-choices';
import { Loaded, Page } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function RemindersRoute(): ReactElement {
  return (
    <Page title="Reminders">
      <Loaded query={useRead(scheduleApi.read)}>
        {(settings) => <ReminderChoices settings={settings} />}
      </Loaded>
    </Page>
  );
}
