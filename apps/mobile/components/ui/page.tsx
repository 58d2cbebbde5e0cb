import { createContext, useState, type ReactElement, type ReactNode } from 'react';
import { Platform, RefreshControl, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { goBack } from '@/lib/navigation';
import { refreshAll } from '@/lib/queries';
import { CONTENT_WIDTH, radius, space, useColors, useIsWide } from '@/lib/theme';
import { AboveKeyboard } from './above-keyboard';
import { IconButton } from './button';
import { FieldScroller } from './field-scroller';
import { Column, Row } from './layout';
import { OfflineBanner } from './offline-banner';
import { Wash } from './shapes';
import { Txt } from './txt';

export const InsidePage = createContext(false);

export const pageStyles = StyleSheet.create({
  fill: { flex: 1 },
  readable: { width: '100%', maxWidth: CONTENT_WIDTH, alignSelf: 'center' },
  content: { padding: space.md, paddingBottom: space.xl, gap: space.gap },
  glow: { position: 'absolute', top: 0, left: 0, right: 0, height: 260 },
  corner: { position: 'absolute', bottom: 0, padding: space.md, alignItems: 'flex-end' },
  floating: { borderRadius: radius.pill, boxShadow: '0 6px 16px #0b122040' },
  footer: { paddingHorizontal: space.md, paddingVertical: space.gap },
  wideButtons: { alignSelf: 'flex-end', minWidth: 320, maxWidth: '100%' },
});

export function usePullToRefresh(): { refreshing: boolean; onRefresh: () => void } {
  const [refreshing, setRefreshing] = useState(false);
  const onRefresh = (): void => {
    setRefreshing(true);
    void refreshAll().finally(() => setRefreshing(false));
  };
  return { refreshing, onRefresh };
}

interface PageProps {
  /** In the bar with the back button. A tab has no bar, and starts with a `Headline`. */
  title?: string;
  /** To the right of the title. */
  actions?: ReactNode;
  /** The buttons of the bottom bar, which stays above the keyboard. */
  footer?: ReactNode;
  /** A tab's main button, over the lower right corner. */
  floating?: ReactNode;
  /** False if the content fills the page and scrolls by itself, as a `PagedList` does. */
  scroll?: boolean;
  children?: ReactNode;
}

export function Page({ title, actions, footer, floating, scroll = true, children }: PageProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const pull = usePullToRefresh();
  const isWide = useIsWide();
  const isTab = title === undefined;
  const bar = { backgroundColor: colors.card, borderColor: colors.line };
  return (
    <AboveKeyboard
      style={[
        pageStyles.fill,
        { backgroundColor: colors.page, paddingLeft: insets.left, paddingRight: insets.right },
      ]}
    >
      <Wash colors={[colors.glow, colors.page]} style={pageStyles.glow} />
      <View style={[{ paddingTop: insets.top }, !isTab && { ...bar, borderBottomWidth: 1 }]}>
        {!isTab && (
          <Row gap={0} style={[pageStyles.readable, { minHeight: 56, paddingHorizontal: space.xs }]}>
            <IconButton icon="chevron-back" label="Back" onPress={goBack} />
            <Txt kind="heading" role="heading" numberOfLines={1} grow>
              {title}
            </Txt>
            {actions && (
              <Row gap={0} style={{ paddingRight: space.xs }}>
                {actions}
              </Row>
            )}
          </Row>
        )}
      </View>
      <OfflineBanner />
      <InsidePage value>
        <View role="main" style={[pageStyles.fill, !scroll && pageStyles.readable]}>
          {scroll ? (
            <FieldScroller
              tabIndex={0}
              refreshControl={Platform.OS === 'web' ? undefined : <RefreshControl {...pull} />}
              contentContainerStyle={[
                pageStyles.readable,
                pageStyles.content,
                { paddingBottom: floating ? 96 : space.xl + insets.bottom },
              ]}
            >
              {children}
            </FieldScroller>
          ) : (
            children
          )}
          {floating && (
            <View pointerEvents="box-none" style={[pageStyles.readable, pageStyles.corner]}>
              <View style={pageStyles.floating}>{floating}</View>
            </View>
          )}
        </View>
        {footer && (
          <View style={{ ...bar, borderTopWidth: 1, paddingBottom: isTab ? 0 : insets.bottom }}>
            <View style={[pageStyles.readable, pageStyles.footer]}>
              <Row style={isWide && pageStyles.wideButtons}>{footer}</Row>
            </View>
          </View>
        )}
      </InsidePage>
    </AboveKeyboard>
  );
}

interface HeadlineProps {
  kicker?: string;
  title: string;
  detail?: string;
  aside?: ReactNode;
}

/** A small upper-case label over a heavy title. */
export function Headline({ kicker, title, detail, aside }: HeadlineProps): ReactElement {
  return (
    <Row gap="gap" style={{ marginTop: kicker ? space.sm : 0 }}>
      <Column gap="xs" grow>
        {kicker && (
          <Txt kind="kicker" color="action" numberOfLines={1}>
            {kicker}
          </Txt>
        )}
        <Txt kind="title">{title}</Txt>
        {detail ? <Txt kind="quiet">{detail}</Txt> : null}
      </Column>
      {aside}
    </Row>
  );
}
