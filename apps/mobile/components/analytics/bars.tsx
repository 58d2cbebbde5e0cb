import { useState, type ReactElement } from 'react';
import { View } from 'react-native';
import { BarChart } from 'react-native-gifted-charts';
import { font, useColors, type ColorName } from '@/lib/theme';

const HEIGHT = 130;

export interface Bar {
  label: string;
  /** From the bottom up. */
  parts: { value: number; color: ColorName }[];
}

/** Stacked bars that fill their card. The table below them says the same to screen readers. */
export function Bars({ bars }: { bars: Bar[] }): ReactElement {
  const colors = useColors();
  const [width, setWidth] = useState(0);
  const slot = width / bars.length;
  const barWidth = Math.min(44, slot * 0.62);
  const totals = bars.map(({ parts }) => parts.reduce((sum, { value }) => sum + value, 0));
  return (
    <View
      aria-hidden
      // The library makes each bar a tab stop in a browser.
      {...{ inert: true }}
      onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
      style={{ minHeight: HEIGHT + 36, overflow: 'hidden' }}
    >
      {width > 0 && (
        <BarChart
          key={width}
          stackData={bars.map(({ label, parts }) => ({
            label,
            stacks: parts.map(({ value, color }) => ({ value, color: colors[color] })),
          }))}
          width={width}
          height={HEIGHT}
          maxValue={Math.max(...totals) || 1}
          barWidth={barWidth}
          spacing={slot - barWidth}
          // Stacked bars are indented by this twice.
          initialSpacing={(slot - barWidth) / 4}
          endSpacing={0}
          stackBorderTopLeftRadius={6}
          stackBorderTopRightRadius={6}
          hideRules
          hideYAxisText
          yAxisLabelWidth={0}
          yAxisThickness={0}
          xAxisColor={colors.line}
          xAxisLabelTextStyle={{ color: colors.quiet, fontFamily: font.regular, fontSize: 10 }}
          disableScroll
          disablePress
        />
      )}
    </View>
  );
}
