import Ionicons from '@expo/vector-icons/Ionicons';
import type { ComponentProps, ReactElement } from 'react';
import { View } from 'react-native';
import { radius, tint, useColors, type ColorName } from '@/lib/theme';

export type IconName = ComponentProps<typeof Ionicons>['name'];

interface IconProps {
  name: IconName;
  color?: ColorName;
  size?: number;
}

export function Icon({ name, color = 'quiet', size = 20 }: IconProps): ReactElement {
  return <Ionicons name={name} size={size} color={useColors()[color]} aria-hidden />;
}

/** An icon on a tinted square, to lead a row. */
export function IconTile({ name, color = 'action', size = 40 }: IconProps): ReactElement {
  const backgroundColor = tint(useColors()[color]);
  return (
    <View
      style={{
        width: size,
        height: size,
        borderRadius: radius.field,
        backgroundColor,
        alignItems: 'center',
        justifyContent: 'center',
      }}
    >
      <Icon name={name} color={color} size={size / 2} />
    </View>
  );
}
