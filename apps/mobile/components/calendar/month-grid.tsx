import type { ReactElement } from 'react';
import { Calendar, type CalendarProps } from 'react-native-calendars';
import { Card, Icon, Row, Txt } from '@/components/ui';
import type { Entry } from '@/lib/calendar/entries';
import { font, space, TARGET, useColors } from '@/lib/theme';
import { ENTRY_KINDS } from './entry-kinds';

interface MonthGridProps {
  day: string;
  days: Map<string, Entry[]>;
  onDay: (day: string) => void;
}

const WEEKDAYS = ['Mon', 'Tue', 'Wed', 'Thu', 'Fri', 'Sat', 'Sun'];

/** In place of the library's header, which tells screen readers that it is a slider. */
function Weekdays(): ReactElement {
  return (
    <Row gap={0} style={{ paddingVertical: space.sm }}>
      {WEEKDAYS.map((name) => (
        <Txt key={name} kind="label" color="quiet" center grow>
          {name}
        </Txt>
      ))}
    </Row>
  );
}

export function MonthGrid({ day, days, onDay }: MonthGridProps): ReactElement {
  const colors = useColors();
  const marks: NonNullable<CalendarProps['markedDates']> = {};
  for (const [date, entries] of days) {
    const kinds = [...new Set(entries.map(({ kind }) => kind))];
    marks[date] = {
      dots: kinds.map((key) => ({
        key,
        color: colors[ENTRY_KINDS[key].dot],
        selectedDotColor: colors.onAction,
      })),
    };
  }
  const theme = {
    calendarBackground: colors.card,
    dayTextColor: colors.title,
    todayTextColor: colors.action,
    selectedDayBackgroundColor: colors.action,
    selectedDayTextColor: colors.onAction,
    textDayFontFamily: font.medium,
    textDayFontWeight: 'normal' as const,
    textDayFontSize: 15,
    weekVerticalMargin: 0,
    'stylesheet.day.basic': {
      base: { width: TARGET, height: TARGET, alignItems: 'center', paddingTop: 6 },
      selected: { backgroundColor: colors.action, borderRadius: TARGET / 2 },
    },
  };
  return (
    <Card style={{ padding: space.sm, gap: space.xs }}>
      <Calendar
        // The library reads its theme and its month only once.
        key={`${colors.card} ${day.slice(0, 7)}`}
        current={day}
        firstDay={1}
        hideExtraDays
        customHeader={Weekdays}
        markingType="multi-dot"
        markedDates={{ ...marks, [day]: { ...marks[day], selected: true } }}
        onDayPress={({ dateString }) => onDay(dateString)}
        theme={theme}
      />
      <Row gap="md" wrap style={{ justifyContent: 'center', paddingBottom: space.xs }}>
        {Object.values(ENTRY_KINDS).map(({ label, dot }) => (
          <Row key={label} gap="xs">
            <Icon name="ellipse" color={dot} size={8} />
            <Txt kind="quiet">{label}</Txt>
          </Row>
        ))}
      </Row>
    </Card>
  );
}
