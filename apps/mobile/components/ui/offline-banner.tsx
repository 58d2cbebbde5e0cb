import { formatAge, formatIn } from '@hiring/shared/format';
import { use, type ReactElement } from 'react';
import { queryClient } from '@/lib/cache';
import { IdentityContext } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { space, useColors } from '@/lib/theme';
import { Icon } from './icon';
import { Row } from './layout';
import { Txt } from './txt';

function oldestShown(zone: string): string | undefined {
  const times = queryClient
    .getQueryCache()
    .findAll({ type: 'active' })
    .flatMap(({ state }) => state.dataUpdatedAt || []);
  if (times.length === 0) return undefined;
  const oldest = new Date(Math.min(...times));
  const age = formatAge(oldest, zone);
  return age === 'today' ? formatIn(oldest, zone, 'HH:mm') : age;
}

export function OfflineBanner(): ReactElement | null {
  const { waiting } = useColors();
  const identity = use(IdentityContext);
  if (useOnline() || !identity) return null;
  const since = oldestShown(identity.member.timeZone ?? identity.company.timeZone);
  return (
    <Row
      role="status"
      gap="xs"
      style={{ justifyContent: 'center', padding: space.sm, backgroundColor: `${waiting}1f` }}
    >
      <Icon name="cloud-offline" color="waiting" size={16} />
      <Txt kind="label" color="waiting">
        {since ? `Offline · showing data from ${since}` : 'Offline'}
      </Txt>
    </Row>
  );
}
