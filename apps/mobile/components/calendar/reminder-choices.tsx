import { scheduleApi, type ReminderSettings } from '@hiring/shared/calendar';
import type { ReactElement } from 'react';
import { Button, Card, ChipField, Notice, RowsCard, Toggle, Txt } from '@/components/ui';
import { useOnline } from '@/lib/online';
import { useAction } from '@/lib/queries';
import { DEVICE_NOTE } from '@/lib/reminders/device';
import { askPermission, usePermission } from '@/lib/reminders/use-reminders';

const LEADS = [
  { value: null, label: 'Off' },
  { value: 5, label: '5 min' },
  { value: 15, label: '15 min' },
  { value: 60, label: '1 hour' },
  { value: 1440, label: '1 day' },
];

export function ReminderChoices({ settings }: { settings: ReminderSettings }): ReactElement {
  const { permission } = usePermission();
  const disabled = !useOnline();
  const save = useAction(scheduleApi.setReminders, { done: 'Saved' });
  const change = (body: Partial<ReminderSettings>): void => void save.press({ body });
  return (
    <>
      {permission === 'undetermined' && (
        <Notice message="Reminders appear only on Home until you allow notifications.">
          <Button label="Allow notifications" small onPress={askPermission} />
        </Notice>
      )}
      {permission === 'denied' && (
        <Notice
          tone="waiting"
          message="Notifications are off in this device's settings, so reminders appear only on Home."
        />
      )}
      <Card>
        <ChipField
          label="Before my interviews"
          options={LEADS}
          disabled={disabled}
          value={settings.interviewLeadMin}
          onChange={(interviewLeadMin) => change({ interviewLeadMin })}
        />
      </Card>
      <RowsCard>
        <Toggle
          label="My onboarding tasks"
          hint="At 09:00 on the day that one is due"
          disabled={disabled}
          value={settings.remindOfTasks}
          onChange={(remindOfTasks) => change({ remindOfTasks })}
        />
      </RowsCard>
      <Txt kind="quiet">{DEVICE_NOTE}</Txt>
    </>
  );
}
