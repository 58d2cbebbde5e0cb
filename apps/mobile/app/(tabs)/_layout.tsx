import { Tabs } from 'expo-router';
import type { ReactElement } from 'react';
import { useWindowDimensions } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Icon } from '@/components/ui';
import { font, RAIL_FROM_WIDTH, tint, useColors } from '@/lib/theme';

const TABS = [
  ['index', 'Home', 'home'],
  ['requisitions', 'Requisitions', 'briefcase'],
  ['candidates', 'Candidates', 'people'],
  ['calendar', 'Calendar', 'calendar'],
  ['more', 'More', 'grid'],
] as const;

export default function TabsLayout(): ReactElement {
  const colors = useColors();
  const { bottom } = useSafeAreaInsets();
  const rail = useWindowDimensions().width >= RAIL_FROM_WIDTH;
  return (
    <Tabs
      screenOptions={{
        headerShown: false,
        tabBarPosition: rail ? 'left' : 'bottom',
        tabBarLabelPosition: rail ? 'beside-icon' : 'below-icon',
        tabBarActiveTintColor: colors.action,
        tabBarInactiveTintColor: colors.quiet,
        tabBarActiveBackgroundColor: rail ? tint(colors.action) : undefined,
        tabBarHideOnKeyboard: true,
        tabBarLabelStyle: {
          fontFamily: font.medium,
          fontWeight: 'normal',
          fontSize: rail ? 15 : 10.5,
          lineHeight: rail ? 22 : 14,
        },
        tabBarStyle: rail ? { minWidth: 220, width: 220 } : { height: 60 + bottom, paddingTop: 4 },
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
