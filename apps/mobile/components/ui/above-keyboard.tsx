import { useState, type ReactElement } from 'react';
import { KeyboardAvoidingView, Platform, View, type ViewProps } from 'react-native';
import { useKeyboardTop } from '@/lib/keyboard';

type FrameProps = Pick<ViewProps, 'style' | 'children'>;

/** There, `KeyboardAvoidingView` takes the system bars for a closed keyboard, and misses one that is already open. */
function AndroidFrame({ style, children }: FrameProps): ReactElement {
  const [bottom, setBottom] = useState(0);
  const paddingBottom = Math.max(0, bottom - (useKeyboardTop() ?? bottom));
  return (
    <View
      style={[style, { paddingBottom }]}
      onLayout={({ nativeEvent: { layout } }) => setBottom(layout.y + layout.height)}
    >
      {children}
    </View>
  );
}

/** A screen's outermost view, which keeps its content clear of the keyboard. */
export function AboveKeyboard(props: FrameProps): ReactElement {
  return Platform.OS === 'android' ? (
    <AndroidFrame {...props} />
  ) : (
    <KeyboardAvoidingView behavior="padding" {...props} />
  );
}
