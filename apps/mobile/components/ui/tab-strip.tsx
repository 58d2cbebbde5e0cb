import { useEffect, useRef, useState, type ReactElement } from 'react';
import { Pressable, ScrollView, StyleSheet, View } from 'react-native';
import { radius, space, TARGET, useColors } from '@/lib/theme';
import { Icon } from './icon';
import { Tap } from './layout';
import { Txt } from './txt';

/** How much of the tabs before the chosen one stays in view. */
const LEAD_IN = 120;

interface TabStripProps<Key extends string> {
  tabs: Record<Key, string>;
  value: Key;
  onChange: (key: Key) => void;
}

/** Switches between the parts of one screen. An arrow at the edge says that more tabs follow. */
export function TabStrip<Key extends string>({ tabs, value, onChange }: TabStripProps<Key>): ReactElement {
  const colors = useColors();
  const strip = useRef<ScrollView>(null);
  const [starts, setStarts] = useState<Partial<Record<Key, number>>>({});
  const [width, setWidth] = useState(0);
  const [fullWidth, setFullWidth] = useState(0);
  const [offset, setOffset] = useState(0);
  const start = starts[value] ?? 0;
  // Not before it is measured: in a browser, scrolling lays out the whole screen at once.
  useEffect(() => void (start && strip.current?.scrollTo({ x: Math.max(0, start - LEAD_IN) })), [start]);
  return (
    <View style={{ marginHorizontal: -space.md, borderBottomWidth: 1, borderColor: colors.line }}>
      <ScrollView
        ref={strip}
        onLayout={({ nativeEvent }) => setWidth(nativeEvent.layout.width)}
        onContentSizeChange={setFullWidth}
        onScroll={({ nativeEvent }) => setOffset(nativeEvent.contentOffset.x)}
        scrollEventThrottle={100}
        horizontal
        role="tablist"
        showsHorizontalScrollIndicator={false}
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
      {fullWidth - width - offset > space.md && (
        // Screen readers and keyboards reach every tab without it.
        <Pressable
          aria-hidden
          accessible={false}
          tabIndex={-1}
          onPress={() => strip.current?.scrollToEnd()}
          style={[styles.more, { backgroundColor: colors.card, borderColor: colors.line }]}
        >
          <Icon name="chevron-forward" size={14} color="action" />
        </Pressable>
      )}
    </View>
  );
}

const styles = StyleSheet.create({
  more: {
    position: 'absolute',
    right: 0,
    top: 6,
    bottom: 6,
    justifyContent: 'center',
    paddingHorizontal: 2,
    borderWidth: 1,
    borderRightWidth: 0,
    borderTopLeftRadius: radius.sm,
    borderBottomLeftRadius: radius.sm,
  },
});
