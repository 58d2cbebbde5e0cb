import type { ReactElement } from 'react';
import { View } from 'react-native';
import { radius, useColors, useIsDark, type ColorName } from '@/lib/theme';
import { Row } from './layout';
import { Txt } from './txt';

export interface MeterPart {
  value: number;
  color: ColorName;
}

/** A bar of parts out of a total. `label` says it in words, for screen readers. */
export function Meter({
  parts,
  total,
  label,
}: {
  parts: MeterPart[];
  total: number;
  label: string;
}): ReactElement {
  const colors = useColors();
  const backgroundColor = useIsDark() ? colors.page : colors.field;
  const left = total - parts.reduce((sum, { value }) => sum + value, 0);
  return (
    <View
      role="img"
      aria-label={label}
      style={{
        flexDirection: 'row',
        gap: 2,
        height: 10,
        borderRadius: radius.pill,
        overflow: 'hidden',
        backgroundColor,
      }}
    >
      {parts.map(
        ({ value, color }, index) =>
          value > 0 && <View key={index} style={{ flex: value, backgroundColor: colors[color] }} />,
      )}
      {left > 0 && <View style={{ flex: left }} />}
    </View>
  );
}

export function Legend({ keys }: { keys: { label: string; color: ColorName }[] }): ReactElement {
  const colors = useColors();
  return (
    <Row wrap gap="gap">
      {keys.map(({ label, color }) => (
        <Row key={label} gap="xs">
          <View style={{ width: 9, height: 9, borderRadius: 3, backgroundColor: colors[color] }} />
          <Txt kind="quiet">{label}</Txt>
        </Row>
      ))}
    </Row>
  );
}
