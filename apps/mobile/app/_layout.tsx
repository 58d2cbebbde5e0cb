import { useFonts } from 'expo-font';
import { Stack } from 'expo-router';
import { StatusBar } from 'expo-status-bar';
import { useEffect, type ReactElement } from 'react';
import { WithSideRail } from '@/components/navigation/side-rail';
import { GestureHandlerRootView } from '@/components/shell/gesture-root';
import { Backstage, Gate } from '@/components/shell/gate';
import { Providers } from '@/components/shell/providers';
import { restoreSession, useSession } from '@/lib/session';
import { FONT_FILES } from '@/lib/theme';

export { Crashed as ErrorBoundary } from '@/components/shell/crashed';

export default function RootLayout(): ReactElement | null {
  const [fontsLoaded, fontError] = useFonts(FONT_FILES);
  const restored = useSession((session) => session.restored);
  useEffect(() => void restoreSession(), []);
  if (!restored || !(fontsLoaded || fontError)) return null;
  return (
    <GestureHandlerRootView style={{ flex: 1 }}>
      <Providers>
        <StatusBar style="auto" />
        <Backstage />
        <WithSideRail>
          <Stack
            screenOptions={{ headerShown: false }}
            screenLayout={({ route, children }) =>
              route.name.startsWith('(open)') ? children : <Gate>{children}</Gate>
            }
          />
        </WithSideRail>
      </Providers>
    </GestureHandlerRootView>
  );
}
