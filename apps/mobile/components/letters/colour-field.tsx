import type { ReactElement } from 'react';
import { StyleSheet, View } from 'react-native';
import { Column, Row, Tap, TextField } from '@/components/ui';
import type { Bound } from '@/lib/form';
import { radius, TARGET, useColors } from '@/lib/theme';

const SWATCHES = {
  Blue: '#3568b8',
  Navy: '#1a2744',
  Teal: '#0f766e',
  Plum: '#7e22ce',
  Red: '#b91c1c',
  Amber: '#b45309',
};

const styles = StyleSheet.create({
  ring: { width: TARGET, height: TARGET, padding: 3, borderRadius: radius.pill, borderWidth: 2 },
  dot: { flex: 1, borderRadius: radius.pill, borderWidth: 1 },
});

export function ColourField(field: Bound<string>): ReactElement {
  const { quiet, title } = useColors();
  return (
    <Column gap="sm">
      <TextField
        label="Colour"
        hint="Pick one, or type your brand's code."
        autoCapitalize="none"
        autoCorrect={false}
        {...field}
      />
      <Row wrap gap="xs">
        {Object.entries(SWATCHES).map(([name, code]) => {
          const isChosen = code === field.value.trim().toLowerCase();
          return (
            <Tap
              key={name}
              aria-label={name}
              aria-pressed={isChosen}
              onPress={() => field.onChange(code)}
              style={[styles.ring, { borderColor: isChosen ? title : 'transparent' }]}
            >
              <View style={[styles.dot, { backgroundColor: code, borderColor: quiet }]} />
            </Tap>
          );
        })}
      </Row>
    </Column>
  );
}
