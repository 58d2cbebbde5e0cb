// Drawn by the browser itself. The libraries' web versions measure and convert in every row of a list.
import type { ReactElement } from 'react';
import { View, type ViewProps, type ViewStyle } from 'react-native';

export const Svg = 'svg';
export const Circle = 'circle';

/** A gradient from top to bottom. */
export function Wash({ colors, style, ...props }: ViewProps & { colors: readonly string[] }): ReactElement {
  return (
    <View {...props} style={[style, { backgroundImage: `linear-gradient(${colors.join()})` } as ViewStyle]} />
  );
}
