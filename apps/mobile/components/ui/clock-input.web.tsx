import type { ReactElement } from 'react';
import { View } from 'react-native';
import { font, useColors, useIsDark } from '@/lib/theme';
import type { ClockInputProps } from './clock-input';
import { FieldFrame, useFieldLook } from './field-frame';

export function ClockInput({ mode, value, onChange, ...field }: ClockInputProps): ReactElement {
  const { box } = useFieldLook(field.error);
  const look = {
    color: useColors().title,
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
          style={{
            ...look,
            flex: 1,
            minWidth: 0,
            height: 46,
            padding: '0 10px 0 0',
            border: 0,
            background: 'none',
            fontSize: 16,
          }}
        />
      </View>
    </FieldFrame>
  );
}
