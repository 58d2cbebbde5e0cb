import { use, useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import {
  BackHandler,
  KeyboardAvoidingView,
  Platform,
  Pressable,
  ScrollView,
  StyleSheet,
  useWindowDimensions,
  View,
} from 'react-native';
import { Portal } from 'react-native-paper';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { useQuestion } from '@/lib/confirm';
import { IdentityContext } from '@/lib/me';
import { radius, RAIL_FROM_WIDTH, space, useColors } from '@/lib/theme';
import { Button, IconButton } from './button';
import { Row } from './layout';
import { InsidePage } from './page';
import { Txt } from './txt';

interface SheetProps {
  title: string;
  onClose: () => void;
  /** Buttons, as in a page's bottom bar. */
  footer?: ReactNode;
  children?: ReactNode;
}

function Panel({ title, onClose, footer, children }: SheetProps): ReactElement {
  const colors = useColors();
  const insets = useSafeAreaInsets();
  const wide = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  const panel = useRef<View>(null);

  useEffect(() => {
    if (Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (onClose(), true));
    return () => back.remove();
  }, [onClose]);

  useEffect(() => {
    if (Platform.OS !== 'web') return;
    const opener = document.activeElement as HTMLElement | null;
    if (!(panel.current as unknown as HTMLElement).contains(opener)) panel.current?.focus();
    return () => opener?.focus();
  }, []);

  return (
    <KeyboardAvoidingView
      behavior="padding"
      style={[
        styles.screen,
        wide && styles.centred,
        { backgroundColor: colors.scrim, paddingTop: insets.top + space.xl },
      ]}
    >
      <Pressable accessible={false} tabIndex={-1} style={StyleSheet.absoluteFill} onPress={onClose} />
      <View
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
        ]}
      >
        <Row style={styles.head}>
          <Txt kind="heading" role="heading" grow>
            {title}
          </Txt>
          <IconButton icon="close" label="Close" onPress={onClose} />
        </Row>
        <ScrollView keyboardShouldPersistTaps="handled" contentContainerStyle={styles.body}>
          {children}
        </ScrollView>
        {footer && <Row style={styles.footer}>{footer}</Row>}
      </View>
    </KeyboardAvoidingView>
  );
}

/** A dialog from the bottom of the screen. Render it only while it is open. */
export function Sheet(props: SheetProps): ReactElement {
  const identity = use(IdentityContext);
  // A portal's content leaves its contexts behind.
  return (
    <Portal>
      <IdentityContext value={identity}>
        <InsidePage value>
          <Panel {...props} />
        </InsidePage>
      </IdentityContext>
    </Portal>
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
  screen: { flex: 1, justifyContent: 'flex-end', alignItems: 'center' },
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
  head: { paddingLeft: space.md, paddingRight: space.xs, paddingVertical: space.sm },
  body: { paddingHorizontal: space.md, paddingVertical: 2, gap: space.gap },
  footer: { paddingHorizontal: space.md, paddingTop: space.md },
});
