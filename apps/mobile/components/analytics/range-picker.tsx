import type { AnalyticsQuery } from '@hiring/shared/analytics';
import { dayIn, shiftDay } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { Chip, ChipStrip, DateField, Row } from '@/components/ui';
import { useMe } from '@/lib/me';

export type Range = Pick<AnalyticsQuery, 'from' | 'to'>;

const CUSTOM = 'Pick dates';

interface RangePickerProps {
  range: Range;
  onChange: (range: Range) => void;
  error?: string;
}

export function RangePicker({ range, onChange, error }: RangePickerProps): ReactElement {
  const today = dayIn(new Date(), useMe().company.timeZone);
  const lastDays = (days: number): Range => ({ from: shiftDay(today, 1 - days), to: today });
  const choices: Record<string, Range> = {
    'All time': {},
    '30 days': lastDays(30),
    '90 days': lastDays(90),
    [CUSTOM]: { ...lastDays(365), ...range },
  };
  const [chosen, setChosen] = useState('All time');
  return (
    <>
      <ChipStrip>
        {Object.entries(choices).map(([label, days]) => (
          <Chip
            key={label}
            label={label}
            selected={label === chosen}
            onPress={() => {
              setChosen(label);
              onChange(days);
            }}
          />
        ))}
      </ChipStrip>
      {chosen === CUSTOM && (
        <Row top gap="gap">
          <DateField
            label="From"
            grow
            value={range.from}
            onChange={(from) => onChange({ ...range, from: from ?? undefined })}
          />
          <DateField
            label="To"
            grow
            error={error}
            value={range.to}
            onChange={(to) => onChange({ ...range, to: to ?? undefined })}
          />
        </Row>
      )}
    </>
  );
}
