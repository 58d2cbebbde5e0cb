import type { ReactElement } from 'react';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import Toast, { type ToastConfig } from 'react-native-toast-message';
import { radius, space, useColors } from '@/lib/theme';
import { Icon } from './icon';
import { Row } from './layout';
import { TONE_ICONS } from './notice';
import { Txt } from './txt';

function Message({ tone, text }: { tone: 'good' | 'bad'; text?: string }): ReactElement {
  const colors = useColors();
  return (
    <Row
      role="alert"
      style={{
        maxWidth: 520,
        marginHorizontal: 52,
        padding: space.gap,
        borderRadius: radius.field,
        borderWidth: 1,
        borderColor: colors[tone],
        backgroundColor: colors.card,
        boxShadow: '0 6px 16px #0b122033',
      }}
    >
      <Icon name={TONE_ICONS[tone]} color={tone} />
      <Txt kind="label" style={{ flexShrink: 1 }}>
        {text}
      </Txt>
    </Row>
  );
}

const config: ToastConfig = {
  good: ({ text1, isVisible }) => isVisible && <Message tone="good" text={text1} />,
  bad: ({ text1, isVisible }) => isVisible && <Message tone="bad" text={text1} />,
};

export function Toasts(): ReactElement {
  return <Toast config={config} type="good" topOffset={useSafeAreaInsets().top + space.xs} />;
}
