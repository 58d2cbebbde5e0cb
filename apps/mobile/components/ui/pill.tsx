import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, styleEach, TARGET, themedStyles, tint, useColors, type Tone } from '@/lib/theme';
import { Icon, type IconName } from './icon';
import { Tap } from './layout';
import { Txt } from './txt';

const useTints = themedStyles(({ good, waiting, bad, action, quiet }) =>
  styleEach({ good, waiting, bad, action, quiet }, (color) => ({
    backgroundColor: tint(color),
    borderColor: `${color}55`,
  })),
);

/** A state, in a word or two. */
export function Badge({
  label,
  tone = 'quiet',
  icon,
}: {
  label: string;
  tone?: Tone;
  icon?: IconName;
}): ReactElement {
  return (
    <View style={[styles.pill, styles.badge, useTints()[tone]]}>
      {icon && <Icon name={icon} color={tone} size={13} />}
      <Txt kind="label" color={tone} style={styles.badgeText}>
        {label}
      </Txt>
    </View>
  );
}

interface ChipProps {
  label: string;
  onPress: () => void;
  selected?: boolean;
  disabled?: boolean;
  /** After the label: `chevron-down` if it opens a choice, `close` if it clears one. */
  icon?: IconName;
}

export function Chip({ label, onPress, selected, disabled, icon }: ChipProps): ReactElement {
  const colors = useColors();
  const color = selected ? 'action' : 'quiet';
  return (
    <Tap
      onPress={onPress}
      disabled={disabled}
      aria-label={label}
      aria-pressed={selected}
      style={styles.target}
    >
      <View
        style={[
          styles.pill,
          styles.chip,
          {
            backgroundColor: selected ? colors.card : colors.field,
            borderColor: selected ? colors.action : colors.line,
          },
        ]}
      >
        <Txt kind="label" color={color} numberOfLines={1}>
          {label}
        </Txt>
        {icon && <Icon name={icon} color={color} size={14} />}
      </View>
    </Tap>
  );
}

/** One line of chips, which scrolls sideways to the screen's edges. */
export function ChipStrip({ children }: { children: ReactNode }): ReactElement {
  return (
    <ScrollView
      horizontal
      showsHorizontalScrollIndicator={false}
      keyboardShouldPersistTaps="handled"
      style={styles.strip}
      contentContainerStyle={styles.stripContent}
    >
      {children}
    </ScrollView>
  );
}

const styles = StyleSheet.create({
  pill: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.xs,
    borderRadius: radius.pill,
    borderWidth: 1,
  },
  badge: { paddingHorizontal: 10, paddingVertical: 3 },
  badgeText: { fontSize: 12, flexShrink: 1 },
  target: { minHeight: TARGET, justifyContent: 'center', maxWidth: 280 },
  chip: { minHeight: 36, paddingHorizontal: 14 },
  strip: { marginHorizontal: -space.md, flexGrow: 0, flexShrink: 0 },
  stripContent: { paddingHorizontal: space.md, gap: space.sm },
});
