import { formatDay } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowsCard, Section } from '@/components/ui';
import type { Entry } from '@/lib/calendar/entries';
import { ENTRY_KINDS } from './entry-kinds';

export function DayEntries({ day, entries }: { day: string; entries: Entry[] }): ReactElement {
  return (
    <Section title={formatDay(day, 'EEEE d MMMM')}>
      <RowsCard>
        {entries.map(({ key, kind, title, detail, path }) => (
          <ListRow
            key={key}
            title={title}
            detail={detail}
            icon={ENTRY_KINDS[kind].icon}
            tone={ENTRY_KINDS[kind].tone}
            onPress={path ? () => router.push(path) : undefined}
          />
        ))}
      </RowsCard>
    </Section>
  );
}
