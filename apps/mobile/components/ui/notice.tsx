import { DELIVERY_LABELS, type Delivery } from '@hiring/shared/mail';
import type { ReactElement, ReactNode } from 'react';
import { View } from 'react-native';
import { radius, space, tint, useColors, type Tone } from '@/lib/theme';
import { Button, type ButtonProps } from './button';
import { Card } from './card';
import { Icon, IconTile, type IconName } from './icon';
import { Column, Row } from './layout';
import { Txt } from './txt';

export const TONE_ICONS: Record<Tone, IconName> = {
  good: 'checkmark-circle',
  waiting: 'alert-circle',
  bad: 'alert-circle',
  action: 'information-circle',
  quiet: 'information-circle',
};

/** A tinted message in the flow of a screen. Children stand below it. */
export function Notice({
  message,
  tone = 'action',
  children,
}: {
  message: string;
  tone?: Tone;
  children?: ReactNode;
}): ReactElement {
  const colors = useColors();
  return (
    // The tint lies on a card's colour, since the page's blue would turn it grey.
    <View
      style={{
        backgroundColor: colors.card,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: `${colors[tone]}33`,
      }}
    >
      <Column
        gap="sm"
        style={{ backgroundColor: tint(colors[tone]), borderRadius: radius.field, padding: space.gap }}
      >
        <Row top role={tone === 'bad' ? 'alert' : undefined}>
          <Icon name={TONE_ICONS[tone]} color={tone} size={18} />
          <Txt kind="label" color={tone} grow>
            {message}
          </Txt>
        </Row>
        {children}
      </Column>
    </View>
  );
}

/** Says so when an email has not gone out. */
export function DeliveryNotice({ delivery }: { delivery: Delivery | null | undefined }): ReactElement | null {
  if (!delivery || delivery === 'sent') return null;
  return <Notice tone={delivery === 'failed' ? 'bad' : 'waiting'} message={DELIVERY_LABELS[delivery]} />;
}

export interface PromptProps {
  icon: IconName;
  title: string;
  message?: string;
  tone?: Tone;
  action?: ButtonProps | false;
}

/** Stands where there is nothing to show, and says what to do next. */
export function Prompt({ icon, title, message, tone, action }: PromptProps): ReactElement {
  return (
    <Card style={{ alignItems: 'center', paddingVertical: space.xl }}>
      <IconTile name={icon} color={tone} size={52} />
      <Column gap="xs">
        <Txt kind="heading" center>
          {title}
        </Txt>
        {message && (
          <Txt color="quiet" center>
            {message}
          </Txt>
        )}
      </Column>
      {action && <Button small {...action} />}
    </Card>
  );
}
