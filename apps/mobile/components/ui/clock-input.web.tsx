import { formatDay } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { font, useColors, useIsDark } from '@/lib/theme';
import type { ClockInputProps } from './clock-input';
import { FieldFrame, useFieldLook } from './field-frame';
import { Txt } from './txt';

export function ClockInput({ mode, value, onChange, ...field }: ClockInputProps): ReactElement {
  const [focused, setFocused] = useState(false);
  const { box } = useFieldLook(field.error, focused);
  const { title } = useColors();
  // A browser's 03/07/2027 is ambiguous, so the value is written as elsewhere, except while it is typed.
  const written = value && mode === 'date' ? formatDay(value, 'd MMM yyyy') : value;
  const look = {
    color: focused ? title : 'transparent',
    colorScheme: useIsDark() ? 'dark' : 'light',
    fontFamily: font.regular,
  };
  return (
    <FieldFrame {...field}>
      <View style={box}>
        <input
          type={mode}
          aria-label={field.label}
          value={value ?? ''}
          max={mode === 'date' ? '2199-12-31' : undefined}
          disabled={field.disabled}
          onChange={({ target }) => onChange(target.value || null)}
          onFocus={() => setFocused(true)}
          onBlur={() => setFocused(false)}
          style={{
            ...look,
            flex: 1,
            minWidth: 0,
            height: 46,
            padding: '0 10px 0 0',
            border: 0,
            outline: 0,
            background: 'none',
            fontSize: 16,
          }}
        />
        {!focused && (
          <Txt
            aria-hidden
            color={value ? 'title' : 'quiet'}
            numberOfLines={1}
            style={{ position: 'absolute', left: 14, right: 32, fontSize: 16, pointerEvents: 'none' }}
          >
            {written || 'Choose'}
          </Txt>
        )}
      </View>
    </FieldFrame>
  );
}
