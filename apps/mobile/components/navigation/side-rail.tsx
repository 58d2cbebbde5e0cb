import { ROLE_LABELS } from '@hiring/shared/access';
import type { Identity } from '@hiring/shared/accounts';
import { router, usePathname, useSegments } from 'expo-router';
import type { ReactElement, ReactNode } from 'react';
import { ScrollView, StyleSheet, View } from 'react-native';
import { useSafeAreaInsets } from 'react-native-safe-area-context';
import { Avatar, Column, Divider, Icon, Row, Tap, Txt, type IconName } from '@/components/ui';
import { useSession } from '@/lib/session';
import { radius, space, TARGET, tint, useColors, useIsWide } from '@/lib/theme';
import { SETTINGS, TABS, WORK } from './places';

/** Screens that belong to a place although their address starts otherwise. */
const BELONGS_TO: Record<string, string> = {
  '/inbox': '/',
  '/my-approvals': '/',
  '/documents': '/candidates',
  '/emails': '/candidates',
  '/interviews': '/calendar',
  '/questionnaires': '/settings',
};

function Place({ path, icon, title }: { path: string; icon: IconName; title: string }): ReactElement {
  const { action } = useColors();
  const section = `/${usePathname().split('/')[1]}`;
  const isHere = (BELONGS_TO[section] ?? section) === path;
  const color = isHere ? 'action' : 'quiet';
  return (
    <Tap
      role="link"
      aria-current={isHere ? 'page' : undefined}
      onPress={() => (router.canDismiss() ? router.dismissTo(path) : router.navigate(path))}
      style={[styles.place, isHere && { backgroundColor: tint(action) }]}
    >
      <Icon name={icon} color={color} />
      <Txt kind="label" color={color} style={{ fontSize: 14 }}>
        {title}
      </Txt>
    </Tap>
  );
}

function SideRail({ identity: { member, company } }: { identity: Identity }): ReactElement {
  const { card, line } = useColors();
  const { top, bottom } = useSafeAreaInsets();
  return (
    <View
      role="navigation"
      style={[
        styles.rail,
        { backgroundColor: card, borderColor: line, paddingTop: top, paddingBottom: bottom },
      ]}
    >
      <Row style={styles.block}>
        <Icon name="people-circle" color="action" size={32} />
        <Txt kind="strong" numberOfLines={2} grow>
          {company.name}
        </Txt>
      </Row>
      <ScrollView contentContainerStyle={styles.places}>
        {TABS.map(([name, title, icon]) => (
          <Place key={name} path={name === 'index' ? '/' : `/${name}`} icon={icon} title={title} />
        ))}
        <Divider style={{ margin: space.sm }} />
        {[...WORK, SETTINGS].map(([path, icon, title]) => (
          <Place key={path} {...{ path, icon, title }} />
        ))}
      </ScrollView>
      <Row style={styles.block}>
        <Avatar name={member.name} size={36} />
        <Column gap={0} grow>
          <Txt kind="label" numberOfLines={1}>
            {member.name}
          </Txt>
          <Txt kind="quiet">{ROLE_LABELS[member.role]}</Txt>
        </Column>
      </Row>
    </View>
  );
}

/** On a wide screen, keeps the way to every place beside whichever screen is open. */
export function WithSideRail({ children }: { children: ReactNode }): ReactElement {
  const identity = useSession((session) => session.identity);
  const isWide = useIsWide();
  const [group] = useSegments();
  return (
    <View style={styles.row}>
      {isWide && identity && group !== '(open)' && <SideRail identity={identity} />}
      <View style={styles.screen}>{children}</View>
    </View>
  );
}

const styles = StyleSheet.create({
  row: { flex: 1, flexDirection: 'row' },
  screen: { flex: 1, minWidth: 0 },
  rail: { width: 232, borderRightWidth: 1 },
  block: { padding: space.md },
  places: { paddingHorizontal: space.gap },
  place: {
    flexDirection: 'row',
    alignItems: 'center',
    gap: space.gap,
    minHeight: TARGET,
    paddingHorizontal: space.gap,
    borderRadius: radius.sm,
  },
});
