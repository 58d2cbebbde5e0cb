import { formatDay } from '@hiring/shared/format';
import DateTimePicker, {
  DateTimePickerAndroid,
  type DateTimePickerEvent,
} from '@react-native-community/datetimepicker';
import { format } from 'date-fns/format';
import { parse } from 'date-fns/parse';
import { useState, type ReactElement } from 'react';
import { Platform } from 'react-native';
import { Button } from './button';
import { OpenerField, type FieldProps } from './field-frame';
import { Sheet } from './sheet';

export interface ClockInputProps extends FieldProps {
  mode: 'date' | 'time';
  /** `2027-03-01` or `17:00`. */
  value: string | null | undefined;
  onChange: (value: string | null) => void;
  /** It can be emptied again. */
  optional?: boolean;
}

const PATTERNS = { date: 'yyyy-MM-dd', time: 'HH:mm' };

/** The platform's own picker. It works in the device's zone on both sides, so the plain value never shifts. */
export function ClockInput({ mode, value, onChange, optional, ...field }: ClockInputProps): ReactElement {
  const [picking, setPicking] = useState<Date>();
  const finish = (picked: Date | null): void => {
    setPicking(undefined);
    onChange(picked && format(picked, PATTERNS[mode]));
  };

  function open(): void {
    const start = value ? parse(value, PATTERNS[mode], new Date()) : new Date();
    if (Platform.OS !== 'android') return setPicking(start);
    DateTimePickerAndroid.open({
      mode,
      value: start,
      neutralButton: optional ? { label: 'Clear' } : undefined,
      onChange: ({ type }: DateTimePickerEvent, picked?: Date) =>
        type !== 'dismissed' && finish(type === 'set' ? (picked ?? null) : null),
    });
  }

  return (
    <>
      <OpenerField
        {...field}
        icon={mode === 'date' ? 'calendar-outline' : 'time-outline'}
        shown={value && mode === 'date' ? formatDay(value, 'd MMM yyyy') : (value ?? undefined)}
        onPress={open}
      />
      {picking && (
        <Sheet
          title={field.label}
          onClose={() => setPicking(undefined)}
          footer={
            <>
              {optional && <Button label="Clear" look="plain" onPress={() => finish(null)} />}
              <Button label="Done" grow onPress={() => finish(picking)} />
            </>
          }
        >
          <DateTimePicker
            mode={mode}
            value={picking}
            display={mode === 'date' ? 'inline' : 'spinner'}
            style={{ alignSelf: 'center' }}
            onChange={(_, picked) => picked && setPicking(picked)}
          />
        </Sheet>
      )}
    </>
  );
}
