import { dayIn, formatIn, instantAt, zoneName } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { useMe } from '@/lib/me';
import { ClockInput, type ClockInputProps } from './clock-input';
import type { FieldProps } from './field-frame';
import { useErrorMark } from './field-scroller';
import { Column, Row } from './layout';
import { Txt } from './txt';

interface WhenProps extends FieldProps, Pick<ClockInputProps, 'value' | 'optional'> {
  /** Emptying the field gives null. */
  onChange: (value: string) => void;
}

/** A plain date, as `2027-03-01`. */
export function DateField({ onChange, ...field }: WhenProps): ReactElement {
  return <ClockInput {...field} mode="date" onChange={(day) => onChange(day as string)} />;
}

/** An instant, as an ISO string, picked as a date and a time in the member's zone. */
export function InstantField({ label, hint, error, value, onChange, disabled }: WhenProps): ReactElement {
  const { timeZone } = useMe();
  // The parts as picked: half an instant, or a year half typed, is no value yet.
  const [parts, setParts] = useState<{ day: string | null; time: string | null }>({
    day: null,
    time: '09:00',
  });
  const { day, time } = value
    ? { day: dayIn(value, timeZone), time: formatIn(value, timeZone, 'HH:mm') }
    : parts;

  function change(next: typeof parts): void {
    setParts(next);
    const instant =
      next.day && next.day >= '1900' && next.time
        ? instantAt(next.day, next.time, timeZone).toISOString()
        : null;
    onChange(instant as string);
  }

  return (
    <Column ref={useErrorMark(error)} gap="xs">
      <Row top gap="gap">
        <Column style={{ flex: 4 }}>
          <ClockInput
            mode="date"
            label={label}
            disabled={disabled}
            value={day}
            onChange={(picked) => change({ day: picked, time })}
          />
        </Column>
        <Column style={{ flex: 3 }}>
          <ClockInput
            mode="time"
            label={`Time (${zoneName(timeZone)})`}
            disabled={disabled}
            value={time}
            onChange={(picked) => change({ day, time: picked })}
          />
        </Column>
      </Row>
      {(error ?? hint) && (
        <Txt kind="quiet" color={error ? 'bad' : 'quiet'}>
          {error ?? hint}
        </Txt>
      )}
    </Column>
  );
}
