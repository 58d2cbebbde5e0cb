import type { ReactElement, ReactNode, Ref } from 'react';
import {
  Platform,
  Pressable,
  StyleSheet,
  View,
  type PressableProps,
  type StyleProp,
  type ViewProps,
  type ViewStyle,
} from 'react-native';
import { space, styleEach } from '@/lib/theme';
import { Txt } from './txt';

const GAPS = StyleSheet.create(styleEach(space, (gap) => ({ gap })));
const styles = StyleSheet.create({
  grow: { flex: 1, minWidth: 0 },
  row: { flexDirection: 'row', alignItems: 'center' },
  top: { alignItems: 'flex-start' },
  wrap: { flexWrap: 'wrap' },
  spread: { justifyContent: 'space-between' },
});

interface BoxProps extends ViewProps {
  gap?: keyof typeof space | 0;
  /** Takes the rest of its parent. */
  grow?: boolean;
  ref?: Ref<View>;
}

export function Column({ gap = 'gap', grow, style, ...props }: BoxProps): ReactElement {
  return <View {...props} style={[gap !== 0 && GAPS[gap], grow && styles.grow, style]} />;
}

interface RowProps extends BoxProps {
  wrap?: boolean;
  /** Lines up the tops, as for two fields side by side. */
  top?: boolean;
  spread?: boolean;
}

export function Row({ gap = 'sm', wrap, top, spread, style, ...props }: RowProps): ReactElement {
  const row = [styles.row, top && styles.top, wrap && styles.wrap, spread && styles.spread];
  return <Column gap={gap} {...props} style={[row, style]} />;
}

/** A small upper-case label over a group of cards. */
export function Section({
  title,
  aside,
  children,
}: {
  title: string;
  aside?: ReactNode;
  children: ReactNode;
}): ReactElement {
  return (
    <Column gap="sm" style={{ marginTop: space.sm }}>
      <Row>
        <Txt kind="kicker" role="heading" grow>
          {title}
        </Txt>
        {aside}
      </Row>
      <Column>{children}</Column>
    </Column>
  );
}

interface TapProps extends Omit<PressableProps, 'style'> {
  style?: StyleProp<ViewStyle>;
  'aria-pressed'?: boolean;
}

/** Phones know no pressed state, and a browser allows no selected one on a button. */
const CHOSEN = Platform.OS === 'web' ? 'aria-pressed' : 'aria-selected';

/** Anything that can be pressed: a button to screen readers, which dims under the finger. */
export function Tap({ style, 'aria-pressed': chosen, ...props }: TapProps): ReactElement {
  return (
    <Pressable
      role="button"
      {...{ [CHOSEN]: chosen }}
      {...props}
      style={({ pressed }) => [style, props.disabled ? { opacity: 0.5 } : pressed && { opacity: 0.65 }]}
    />
  );
}
