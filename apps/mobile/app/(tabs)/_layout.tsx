import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { TABS } from '@/components/navigation/places';
import { TabScene } from '@/components/navigation/tab-scene';
import { Icon } from '@/components/ui';
import { font, useColors, useIsWide } from '@/lib/theme';

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const isWide = useIsWide();
  return (
    <Tabs
      screenLayout={({ children }) => <TabScene>{children}</TabScene>}
      screenOptions={{
        headerShown: false,
        tabBarLabelPosition: 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.quiet,
        tabBarHideOnKeyboard: true,
        tabBarLabelStyle: {
          fontFamily: font.medium,
          fontWeight: 'normal',
          fontSize: 10.5,
          lineHeight: 14,
        },
        tabBarStyle: isWide ? { display: 'none' } : { height: 60 + bottom, paddingTop: 4 },
      }}
    >
      {TABS.map(([name, title, icon]) => (
        <Tabs.Screen
          key={name}
          name={name}
          options={{
            title,
            tabBarAccessibilityLabel: title,
            tabBarIcon: ({ focused }) => (
              <Icon
                name={focused ? icon : `${icon}-outline`}
                color={focused ? 'action' : 'quiet'}
                size={22}
              />
            ),
          }}
        />
      ))}
    </Tabs>
  );
}
