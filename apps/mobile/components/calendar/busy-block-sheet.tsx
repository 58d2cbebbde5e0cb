import { calendarApi, newBusyBlockSchema } from '@hiring/shared/calendar';
import { instantAt } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { FormSheet, InstantField, Txt } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

export function BusyBlockSheet({ day, onClose }: { day: string; onClose: () => void }): ReactElement {
  const { timeZone } = useMe();
  const at = (time: string): string => instantAt(day, time, timeZone).toISOString();
  const form = useSchemaForm(newBusyBlockSchema, { start: at('09:00'), end: at('10:00') });
  const add = useAction(calendarApi.addBusyBlock, { done: 'Busy time added' });
  const save = form.submit((body) => add.run({ body }).then(onClose));
  return (
    <FormSheet
      title="When are you busy?"
      form={form}
      action={{ label: 'Save', onPress: save }}
      onClose={onClose}
    >
      <InstantField label="From" {...form.bind('start')} />
      <InstantField label="Until" {...form.bind('end')} />
      <Txt kind="quiet">To remove it later, or to sync your own calendar, open My schedule in Settings.</Txt>
    </FormSheet>
  );
}
