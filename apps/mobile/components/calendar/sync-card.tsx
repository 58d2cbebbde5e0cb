import { calendarAddressSchema, scheduleApi, type Schedule } from '@hiring/shared/calendar';
import { formatInstant } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { Button, Card, ListRow, Notice, Row, TextField, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

function ConnectForm(): ReactElement {
  const form = useSchemaForm(calendarAddressSchema, { address: '' });
  const connect = useAction(scheduleApi.connect, { done: 'Calendar connected' });
  return (
    <>
      <TextField
        label="Calendar address"
        kind="url"
        placeholder="https:// or webcal://"
        hint="Google calls it the secret address in iCal format. Outlook and iCloud give one when you publish a calendar."
        {...form.bind('address')}
      />
      <Button
        label="Connect"
        writes
        busy={form.busy}
        onPress={form.submit((body) => connect.run({ body }))}
      />
    </>
  );
}

export function SyncCard({ schedule: { host, syncedAt, syncError } }: { schedule: Schedule }): ReactElement {
  const { timeZone } = useMe();
  const sync = useAction(scheduleApi.sync);
  const disconnect = useAction(scheduleApi.disconnect, { done: 'Calendar disconnected' });
  const askToDisconnect = async (): Promise<unknown> =>
    (await confirm({
      title: 'Disconnect your calendar?',
      message: 'Its busy times are removed.',
      yes: 'Disconnect',
      danger: true,
    })) && disconnect.press({});
  return (
    <Card title="Your calendar">
      <Txt color="quiet">
        The team sees when you are busy, never what you are doing. It is read every 15 minutes.
      </Txt>
      {host ? (
        <>
          <ListRow
            icon="sync"
            title={host}
            detail={syncedAt && `Last read ${formatInstant(syncedAt, timeZone)}`}
          />
          {syncError && <Notice tone="bad" message={`${syncError} Your earlier busy times are kept.`} />}
          <Row>
            <Button label="Disconnect" look="danger" grow writes onPress={askToDisconnect} />
            <Button
              label="Sync now"
              look="plain"
              grow
              writes
              busy={sync.busy}
              onPress={() => sync.press({})}
            />
          </Row>
        </>
      ) : (
        <ConnectForm />
      )}
    </Card>
  );
}
