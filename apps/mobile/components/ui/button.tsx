import type { ReactElement } from 'react';
import { StyleSheet } from 'react-native';
import { ActivityIndicator } from 'react-native-paper';
import { useOnline } from '@/lib/online';
import { radius, space, TARGET, tint, useColors, type ColorName } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Tap } from './layout';
import { Txt } from './txt';

const LOOKS = {
  main: { text: 'onAction', fill: 'action', edge: 'action' },
  plain: { text: 'title', fill: 'field', edge: 'line' },
  danger: { text: 'bad', fill: 'field', edge: 'line' },
  link: { text: 'action' },
} satisfies Record<string, { text: ColorName; fill?: ColorName; edge?: ColorName }>;

interface Pressed {
  label: string;
  onPress: () => unknown;
  disabled?: boolean;
  /** It changes something on the server, so it is disabled while offline. */
  writes?: boolean;
}

export interface ButtonProps extends Pressed {
  look?: keyof typeof LOOKS;
  icon?: IconName;
  busy?: boolean;
  /** Takes the rest of a row, such as the bottom bar. */
  grow?: boolean;
  small?: boolean;
}

export function Button({
  label,
  onPress,
  look = 'main',
  icon,
  busy,
  disabled,
  writes,
  grow,
  small,
}: ButtonProps): ReactElement {
  const colors = useColors();
  const online = useOnline();
  const { text, fill, edge }: { text: ColorName; fill?: ColorName; edge?: ColorName } = LOOKS[look];
  return (
    <Tap
      aria-label={label}
      aria-busy={busy}
      disabled={disabled || busy || (writes && !online)}
      onPress={() => void onPress()}
      style={[
        styles.button,
        fill && edge
          ? { backgroundColor: colors[fill], borderColor: colors[edge], borderWidth: 1 }
          : styles.bare,
        small && fill && styles.small,
        grow && styles.grow,
      ]}
    >
      {busy ? (
        <ActivityIndicator size={16} color={colors[text]} aria-hidden />
      ) : (
        icon && <Icon name={icon} color={text} size={18} />
      )}
      <Txt kind={small || !fill ? 'label' : 'strong'} color={text} center style={styles.label}>
        {label}
      </Txt>
    </Tap>
  );
}

/** An icon alone; `label` is what screen readers say. */
export function IconButton({
  icon,
  label,
  onPress,
  disabled,
  writes,
  tinted,
}: Pressed & { icon: IconName; tinted?: boolean }): ReactElement {
  const { action } = useColors();
  const online = useOnline();
  return (
    <Tap
      aria-label={label}
      disabled={disabled || (writes && !online)}
      onPress={() => void onPress()}
      style={[styles.square, tinted && { backgroundColor: tint(action) }]}
    >
      <Icon name={icon} color={tinted ? 'action' : 'title'} size={22} />
    </Tap>
  );
}

const styles = StyleSheet.create({
  button: {
    minHeight: 50,
    paddingHorizontal: 20,
    paddingVertical: space.xs,
    borderRadius: radius.pill,
    flexDirection: 'row',
    alignItems: 'center',
    justifyContent: 'center',
    gap: 6,
  },
  small: { minHeight: TARGET, paddingHorizontal: space.md },
  bare: { minHeight: TARGET, paddingHorizontal: space.xs },
  grow: { flexGrow: 1, flexShrink: 1 },
  label: { flexShrink: 1 },
  square: {
    width: TARGET,
    height: TARGET,
    borderRadius: radius.field,
    alignItems: 'center',
    justifyContent: 'center',
  },
});
