import { useEffect, useRef, useState, type ReactElement, type ReactNode } from 'react';
import { Animated, BackHandler, Easing, Platform, Pressable, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuestion } from '@/lib/confirm';
import { radius, space, useColors, useIsWide } from '@/lib/theme';
import { AboveKeyboard } from './above-keyboard';
import { Button, IconButton } from './button';
import { FieldScroller } from './field-scroller';
import { Row } from './layout';
import { Overlay } from './overlay';
import { InsidePage } from './page';
import { Txt } from './txt';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons, as in a page's bottom bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

/** How far below its place a sheet still is, as it opens. */
function useRise(): Animated.Value {
  const [offset] = useState(() => new Animated.Value(space.xl));
  useEffect(() => {
    const useNativeDriver = Platform.OS !== 'web';
    const rising = Animated.timing(offset, {
      toValue: 0,
      duration: 140,
      easing: Easing.out(Easing.cubic),
      useNativeDriver,
    });
    rising.start();
    return () => rising.stop();
  }, [offset]);
  return offset;
}

function Panel({ title, onClose, footer, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useIsWide();
  const panel = useRef<View>(null);
  const rise = useRise();

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => back.remove();
  }, [onClose]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const opener = document.activeElement as HTMLElement | null;
    if (!(panel.current as unknown as HTMLElement).contains(opener)) panel.current?.focus();
    // Tab must not reach the screen behind the scrim.
    const keepFocus = ({ target }: FocusEvent): void => {
      if (!(target as HTMLElement).closest('[role="dialog"]')) panel.current?.focus();
    };
    document.addEventListener('focusin', keepFocus);
    return () => {
      document.removeEventListener('focusin', keepFocus);
      opener?.focus();
    };
  }, []);

  return (
    <AboveKeyboard
      style={[
        styles.screen,
        wide && styles.centred,
        { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl },
      ]}
    >
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <Animated.View
        ref={panel}
        role="dialog"
        aria-modal
        aria-label={title}
        tabIndex={-1}
        {...{ onKeyUp: ({ key }: { key: string }) => key === 'Escape' && onClose() }}
        style={[
          styles.panel,
          wide && styles.rounded,
          { backgroundColor: colors.card, paddingBottom: insets.bottom + space.md },
          { transform: [{ translateY: rise }] },
        ]}
      >
        <Row style={styles.head}>
          <Txt kind="heading" role="heading" grow>
            {title}
          </Txt>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <FieldScroller contentContainerStyle={styles.body}>{children}</FieldScroller>
        {footer && <Row style={styles.footer}>{footer}</Row>}
      </Animated.View>
    </AboveKeyboard>
  );
}

/** A dialog from the bottom of the screen. Render it only while it is open. */
export function Sheet(props: SheetProps): ReactElement {
  return (
    <Overlay>
      <InsidePage value>
        <Panel {...props} />
      </InsidePage>
    </Overlay>
  );
}

/** Shows what `confirm` asks. */
export function QuestionSheet(): ReactElement | null {
  const { asked } = useQuestion();
  if (!asked) return null;
  const { title, message, yes, no = 'Cancel', danger, answer } = asked;
  return (
    <Sheet
      title={title}
      onClose={() => answer(false)}
      footer={
        <>
          <Button label={no} look="plain" grow onPress={() => answer(false)} />
          <Button label={yes} look={danger ? 'danger' : 'main'} grow onPress={() => answer(true)} />
        </>
      }
    >
      {message && <Txt>{message}</Txt>}
    </Sheet>
  );
}

const styles = StyleSheet.create({
  // Unless it is clipped, a browser scrolls the whole page to a field of a sheet that is still rising.
  screen: {
    flex: 1,
    justifyContent: 'flex-end',
    alignItems: 'center',
    ...Platform.select({ web: { overflow: 'clip' as 'hidden' } }),
  },
  centred: { justifyContent: 'center' },
  panel: {
    width: '100%',
    maxWidth: 560,
    flexShrink: 1,
    borderTopLeftRadius: radius.sheet,
    borderTopRightRadius: radius.sheet,
    outlineWidth: 0,
    outlineStyle: 'solid',
  },
  rounded: { borderRadius: radius.sheet, maxHeight: '85%' },
  head: { paddingLeft: space.md, paddingRight: space.xs, paddingTop: space.gap, paddingBottom: space.sm },
  body: { paddingHorizontal: space.md, paddingVertical: 2, gap: space.gap },
  footer: { paddingHorizontal: space.md, paddingTop: space.md },
});
