import type { ErrorBoundaryProps } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Prompt } from '@/components/ui';
import { space, useColors } from '@/lib/theme';

/** In place of a screen that threw. */
export function Crashed({ retry }: ErrorBoundaryProps): ReactElement {
  return (
    <View style={{ flex: 1, justifyContent: 'center', padding: space.md, backgroundColor: useColors().page }}>
      <Prompt
        icon="alert-circle-outline"
        tone="waiting"
        title="This screen could not be opened"
        message="Something went wrong. Try again."
        action={{ label: 'Retry', onPress: retry }}
      />
    </View>
  );
}
