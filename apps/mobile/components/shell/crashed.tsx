import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { Platform, View } from 'react-native';
import { Prompt } from '@/components/ui';
import { space, useColors } from '@/lib/theme';

/** In place of a screen that threw, or whose script the browser could not fetch. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  // The browser remembers a failed script until the page is loaded again.
  const onPress = Platform.OS === 'web' ? () => location.reload() : retry;
  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: space.md, backgroundColor: useColors().page }}>
      <Prompt
        icon="cloud-offline-outline"
        tone="waiting"
        title="This screen could not be opened"
        message="Check your connection, and try again."
        action={{ label: 'Retry', onPress }}
      />
    </View>
  );
}
