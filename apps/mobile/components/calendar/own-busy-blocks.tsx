import { calendarApi } from '@hiring/shared/calendar';
import { dayIn, formatIn, formatInstant } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { Button, IconButton, ListRow, Loaded, RowsCard, Section } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAction, useAll } from '@/lib/queries';
import { BusyBlockSheet } from './busy-block-sheet';

export function OwnBusyBlocks(): ReactElement {
  const { timeZone } = useMe();
  const [adding, setAdding] = useState(false);
  const remove = useAction(calendarApi.removeBusyBlock, { done: 'Busy time removed' });
  const add = {
    label: 'Add busy time',
    look: 'plain',
    writes: true,
    onPress: () => setAdding(true),
  } as const;
  return (
    <Section title="Added by hand">
      <Loaded
        query={useAll(calendarApi.busyBlocks)}
        empty={{
          icon: 'time-outline',
          title: 'No busy times ahead',
          message: 'Block the times when you cannot interview.',
          action: add,
        }}
      >
        {(blocks) => (
          <>
            <RowsCard>
              {[...blocks]
                .sort((a, b) => a.start.localeCompare(b.start))
                .map(({ id, start, end }) => (
                  <ListRow
                    key={id}
                    title={formatIn(start, timeZone, 'EEE d MMM yyyy, HH:mm')}
                    detail={`Until ${formatInstant(end, timeZone)}`}
                    aside={
                      <IconButton
                        icon="trash-outline"
                        label="Remove"
                        writes
                        onPress={() => remove.press({ params: { id } })}
                      />
                    }
                  />
                ))}
            </RowsCard>
            <Button {...add} />
          </>
        )}
      </Loaded>
      {adding && <BusyBlockSheet day={dayIn(new Date(), timeZone)} onClose={() => setAdding(false)} />}
    </Section>
  );
}
