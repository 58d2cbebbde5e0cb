import { useEffect, useRef, useState, type ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { space, TARGET, useColors } from '@/lib/theme';
import { Tap } from './layout';
import { Txt } from './txt';

/** How much of the tabs before the chosen one stays in view. */
const LEAD_IN = 120;

interface TabStripProps<Key extends string> {
  tabs: Record<Key, string>;
  value: Key;
  onChange: (key: Key) => void;
}

/** Switches between the parts of one screen. */
export function TabStrip<Key extends string>({ tabs, value, onChange }: TabStripProps<Key>): ReactElement {
  const colors = useColors();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Key, number>>>({});
  const start = starts[value] ?? 0;
  useEffect(() => void strip.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) }), [start]);
  return (
    <ScrollView
      ref={strip}
      horizontal
      role="tablist"
      showsHorizontalScrollIndicator={false}
      style={{
        marginHorizontal: -space.md,
        flexGrow: 0,
        flexShrink: 0,
        borderBottomWidth: 1,
        borderColor: colors.line,
      }}
      contentContainerStyle={{ paddingHorizontal: space.xs }}
    >
      {(Object.keys(tabs) as Key[]).map((key) => (
        <Tap
          key={key}
          role="tab"
          onLayout={({ nativeEvent: { layout } }) => setStarts((known) => ({ ...known, [key]: layout.x }))}
          aria-selected={key === value}
          onPress={() => onChange(key)}
          style={{
            minHeight: TARGET,
            justifyContent: 'center',
            paddingHorizontal: space.gap,
            borderBottomWidth: 2,
            borderColor: key === value ? colors.action : 'transparent',
          }}
        >
          <Txt kind="label" color={key === value ? 'action' : 'quiet'}>
            {tabs[key]}
          </Txt>
        </Tap>
      ))}
    </ScrollView>
  );
}
