import { useEffect, useRef, type ReactElement, type ReactNode } from 'react';
import { BackHandler, Platform, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Column, IconButton, Overlay, Page, Row, Txt } from '@/components/ui';
import { space, useColors } from '@/lib/theme';

interface EditorPageProps {
  title: string;
  actions: ReactNode;
  footer: ReactNode;
  onClose: () => void;
  children: ReactNode;
}

function takeFocus(view: View | null): void {
  if (Platform.OS === 'web') view?.focus();
}

/** A whole page over a form. It is no route, so the form stays mounted and no text passes through navigation state. */
export function EditorPage({ title, actions, footer, onClose, children }: EditorPageProps): ReactElement {
  const look = { backgroundColor: useColors().card, paddingBottom: useSafeAreaInsets().bottom };
  const close = useRef(onClose);
  useEffect(() => {
    close.current = onClose;
  });
  // Added once, so that a sheet opened later hears the back button first.
  useEffect(() => {
    if (Platform.OS === 'web') return;
    const back = BackHandler.addEventListener('hardwareBackPress', () => (close.current(), true));
    return () => back.remove();
  }, []);
  return (
    <Overlay>
      <View
        ref={takeFocus}
        tabIndex={-1}
        role="dialog"
        aria-modal
        aria-label={`${title} editor`}
        style={[StyleSheet.absoluteFill, look, { outlineWidth: 0, outlineStyle: 'solid' }]}
      >
        <Page scroll={false} footer={footer}>
          <Row gap={0} style={{ minHeight: 56, paddingHorizontal: space.xs }}>
            <IconButton icon="chevron-back" label="Back to the form" onPress={onClose} />
            <Txt kind="heading" role="heading" grow>
              {title}
            </Txt>
            {actions}
          </Row>
          <Column grow gap="sm" style={{ paddingHorizontal: space.md, paddingBottom: space.gap }}>
            {children}
          </Column>
        </Page>
      </View>
    </Overlay>
  );
}
