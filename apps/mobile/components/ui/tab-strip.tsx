import type { ReactElement } from 'react';
import { ScrollView } from 'react-native';
import { space, TARGET, useColors } from '@/lib/theme';
import { Tap } from './layout';
import { Txt } from './txt';

interface TabStripProps<Key extends string> {
  tabs: Record<Key, string>;
  value: Key;
  onChange: (key: Key) => void;
}

/** Switches between the parts of one screen. */
export function TabStrip<Key extends string>({ tabs, value, onChange }: TabStripProps<Key>): ReactElement {
  const colors = useColors();
  return (
    <ScrollView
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
