import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { space, type Tone } from '@/lib/theme';
import { Icon, IconTile, type IconName } from './icon';
import { Column, Tap } from './layout';
import { Txt } from './txt';

interface ListRowProps {
  title: string;
  detail?: string | null;
  icon?: IconName;
  tone?: Tone;
  /** In place of the icon. */
  lead?: ReactNode;
  /** In place of the chevron. Put no button here if the row itself can be pressed. */
  aside?: ReactNode;
  onPress?: () => unknown;
  disabled?: boolean;
  /** For a row that is one option of a choice: it shows a tick or an empty ring. */
  chosen?: boolean;
}

export function ListRow({
  title,
  detail,
  icon,
  tone,
  lead,
  aside,
  onPress,
  disabled,
  chosen,
}: ListRowProps): ReactElement {
  const Frame = onPress ? Tap : View;
  const mark =
    chosen === undefined ? (
      <Icon name="chevron-forward" />
    ) : (
      <Icon
        name={chosen ? 'checkmark-circle' : 'ellipse-outline'}
        color={chosen ? 'action' : 'faint'}
        size={22}
      />
    );
  return (
    <Frame
      {...(onPress && { onPress: () => void onPress(), disabled, 'aria-pressed': chosen })}
      style={{
        flexDirection: 'row',
        alignItems: 'center',
        gap: space.gap,
        minHeight: 56,
        paddingVertical: 10,
      }}
    >
      {lead ?? (icon && <IconTile name={icon} color={tone} />)}
      <Column gap={0} grow>
        <Txt kind="strong" color={tone === 'bad' ? 'bad' : undefined}>
          {title}
        </Txt>
        {detail ? <Txt kind="quiet">{detail}</Txt> : null}
      </Column>
      {aside === undefined ? onPress && mark : aside}
    </Frame>
  );
}
