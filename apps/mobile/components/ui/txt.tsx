import type { ReactElement } from 'react';
import { StyleSheet, Text, type TextProps } from 'react-native';
import { font, styleEach, themedStyles, type ColorName } from '@/lib/theme';

const KINDS = StyleSheet.create({
  title: { fontFamily: font.bold, fontSize: 26, lineHeight: 32, letterSpacing: -0.4 },
  figure: { fontFamily: font.bold, fontSize: 28, lineHeight: 34 },
  heading: { fontFamily: font.bold, fontSize: 17, lineHeight: 23 },
  strong: { fontFamily: font.bold, fontSize: 15, lineHeight: 21 },
  label: { fontFamily: font.medium, fontSize: 13, lineHeight: 18 },
  body: { fontFamily: font.regular, fontSize: 15, lineHeight: 22 },
  quiet: { fontFamily: font.regular, fontSize: 13, lineHeight: 19 },
  kicker: {
    fontFamily: font.bold,
    fontSize: 11,
    lineHeight: 16,
    letterSpacing: 1.1,
    textTransform: 'uppercase',
  },
});

const COLORS: Partial<Record<keyof typeof KINDS, ColorName>> = {
  body: 'body',
  quiet: 'quiet',
  kicker: 'quiet',
};

/** A title of more characters than this, such as a long name, is set smaller. */
const SHORT_TITLE = 30;

const styles = StyleSheet.create({
  longTitle: { fontSize: 20, lineHeight: 26 },
  // Also for a name in Arabic or Hebrew, which stays with its row's other lines.
  left: { textAlign: 'left' },
  center: { textAlign: 'center' },
  grow: { flex: 1 },
});
const useInks = themedStyles((colors) => styleEach(colors, (color) => ({ color })));

export interface TxtProps extends TextProps {
  kind?: keyof typeof KINDS;
  color?: ColorName;
  center?: boolean;
  /** Takes the rest of a row, and wraps. */
  grow?: boolean;
}

export function Txt({ kind = 'body', color, center, grow, style, ...props }: TxtProps): ReactElement {
  const inks = useInks();
  return (
    <Text
      role={kind === 'title' ? 'heading' : undefined}
      {...props}
      style={[
        KINDS[kind],
        kind === 'title' &&
          typeof props.children === 'string' &&
          props.children.length > SHORT_TITLE &&
          styles.longTitle,
        inks[color ?? COLORS[kind] ?? 'title'],
        center ? styles.center : styles.left,
        grow && styles.grow,
        style,
      ]}
    />
  );
}
