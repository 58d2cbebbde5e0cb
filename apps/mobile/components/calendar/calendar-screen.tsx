import { calendarApi } from '@hiring/shared/calendar';
import { dayIn, formatDay, shiftDay, zoneName } from '@hiring/shared/format';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MonthGrid } from '@/components/shell/on-demand';
import {
  Button,
  Chip,
  ChipStrip,
  ChoiceChip,
  Headline,
  IconButton,
  ListRow,
  Loaded,
  Page,
  Row,
  RowsCard,
  useMemberOptions,
} from '@/components/ui';
import { entriesByDay, type Entry } from '@/lib/calendar/entries';
import { useMe } from '@/lib/me';
import { useMemberName } from '@/lib/members';
import { useRead } from '@/lib/queries';
import { BusyBlockSheet } from './busy-block-sheet';
import { DayEntries } from './day-entries';

type View = 'month' | 'agenda';

const AGENDA_DAYS = 14;

const firstOfMonth = (day: string): string => `${day.slice(0, 7)}-01`;

/** The days that a view covers around the chosen one. */
function daysShown(view: View, day: string): { first: string; last: string } {
  if (view === 'agenda') return { first: day, last: shiftDay(day, AGENDA_DAYS - 1) };
  const first = firstOfMonth(day);
  return { first, last: shiftDay(firstOfMonth(shiftDay(first, 31)), -1) };
}

export function CalendarScreen({ view, onView }: { view: View; onView: (view: View) => void }): ReactElement {
  const { timeZone: zone, can } = useMe();
  const today = dayIn(new Date(), zone);
  // Each view starts on today.
  const [chosen, setChosen] = useState<{ view: View; day: string }>();
  const day = chosen?.view === view ? chosen.day : today;
  const onDay = (next: string): void => setChosen({ view, day: next });
  const [memberId, setMemberId] = useState<string | null>(null);
  const [adding, setAdding] = useState(false);
  const nameOf = useMemberName();
  const people = useMemberOptions();

  const { first, last } = daysShown(view, day);
  const query = useRead(calendarApi.read, {
    query: { from: first, to: last, memberIds: memberId ? [memberId] : undefined },
  });
  const days = query.data
    ? entriesByDay(query.data, { first, last, zone, nameOf })
    : new Map<string, Entry[]>();
  const listed = [...days].filter(([date]) => view === 'agenda' || date === day);
  const earlier = view === 'month' ? firstOfMonth(shiftDay(first, -1)) : shiftDay(first, -AGENDA_DAYS);

  return (
    <Page>
      <Headline
        kicker={`Calendar · ${zoneName(zone)} time`}
        title={
          view === 'month'
            ? formatDay(day, 'MMMM yyyy')
            : `${formatDay(first, 'd MMM')} – ${formatDay(last, 'd MMM')}`
        }
        aside={
          <Row gap={0}>
            <IconButton icon="chevron-back" label="Earlier" onPress={() => onDay(earlier)} />
            <IconButton icon="chevron-forward" label="Later" onPress={() => onDay(shiftDay(last, 1))} />
          </Row>
        }
      />
      <ChipStrip>
        <Chip label="Month" selected={view === 'month'} onPress={() => onView('month')} />
        <Chip label="Agenda" selected={view === 'agenda'} onPress={() => onView('agenda')} />
        <ChoiceChip label="Person" any="Everyone" options={people} value={memberId} onChange={setMemberId} />
        {day !== today && <Chip label="Today" onPress={() => onDay(today)} />}
      </ChipStrip>
      {view === 'month' && <MonthGrid day={day} days={days} onDay={onDay} />}
      <Loaded query={query}>
        {() =>
          listed.length > 0 ? (
            listed.map(([date, entries]) => <DayEntries key={date} day={date} entries={entries} />)
          ) : (
            <RowsCard>
              <ListRow
                icon="calendar-outline"
                tone="quiet"
                title={
                  view === 'month' ? `Nothing on ${formatDay(day, 'd MMMM')}` : 'Nothing in these two weeks'
                }
                detail={
                  can('recruit')
                    ? 'Choose a candidate to schedule an interview.'
                    : 'Your interviews appear here.'
                }
                onPress={can('recruit') ? () => router.navigate('/candidates') : undefined}
              />
            </RowsCard>
          )
        }
      </Loaded>
      <Button label="Add busy time" icon="add" look="plain" writes onPress={() => setAdding(true)} />
      {adding && <BusyBlockSheet day={day} onClose={() => setAdding(false)} />}
    </Page>
  );
}
