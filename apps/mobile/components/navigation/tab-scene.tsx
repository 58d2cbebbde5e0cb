import { useIsFocused } from '@react-navigation/native';
import type { ReactElement, ReactNode } from 'react';
import { Platform, View, type ViewStyle } from 'react-native';

const OUT_OF_SIGHT = { visibility: 'hidden' } as ViewStyle;

/** In a browser the other tabs lie under the open one, where the Tab key would still reach them. */
export function TabScene({ children }: { children: ReactNode }): ReactElement {
  const isHidden = !useIsFocused() && Platform.OS === 'web';
  return <View style={[{ flex: 1 }, isHidden && OUT_OF_SIGHT]}>{children}</View>;
}
