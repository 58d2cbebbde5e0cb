import { counted, formatIn } from '@hiring/shared/format';
import type { Home } from '@hiring/shared/home';
import { LinearGradient } from 'expo-linear-gradient';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { View } from 'react-native';
import { Column, IconButton, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { radius, space, useColors } from '@/lib/theme';

export function Greeting({ counts }: { counts?: Home['counts'] }): ReactElement {
  const colors = useColors();
  const { name, timeZone, company } = useMe();
  const now = new Date();
  const hour = Number(formatIn(now, timeZone, 'H'));
  const { approvals = 0, unread = 0 } = counts ?? {};
  return (
    <LinearGradient
      colors={[colors.glow, colors.page]}
      style={{
        marginTop: space.sm,
        padding: 20,
        paddingRight: space.sm,
        borderRadius: radius.sheet,
        borderWidth: 1,
        borderColor: colors.line,
      }}
    >
      <Row>
        <Column gap="xs" grow>
          <Txt kind="kicker" color="action">
            {formatIn(now, timeZone, 'EEEE d MMMM')}
          </Txt>
          <Txt kind="title" style={{ fontSize: 23, lineHeight: 29 }}>
            Good {hour < 12 ? 'morning' : hour < 18 ? 'afternoon' : 'evening'}, {name.split(' ')[0]}
          </Txt>
          <Txt kind="quiet" numberOfLines={1}>
            {approvals
              ? `${counted(approvals, 'decision is', 'decisions are')} waiting for you`
              : company.name}
          </Txt>
        </Column>
        <View>
          <IconButton
            icon="notifications-outline"
            label={unread ? `Inbox, ${unread} unread` : 'Inbox'}
            onPress={() => router.push('/inbox')}
          />
          {unread > 0 && (
            <View
              style={{
                position: 'absolute',
                top: 9,
                right: 10,
                width: 10,
                height: 10,
                borderRadius: 5,
                backgroundColor: colors.bad,
                pointerEvents: 'none',
              }}
            />
          )}
        </View>
      </Row>
    </LinearGradient>
  );
}
