import type { Home } from '@hiring/shared/home';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Row, Txt } from '@/components/ui';
import { useIsWide } from '@/lib/theme';

const TILES = [
  { count: 'approvals', label: 'My approvals', color: 'waiting', path: '/my-approvals' },
  { count: 'interviewsToday', label: 'Interviews today', color: 'title', path: '/calendar?view=agenda' },
  { count: 'openRequisitions', label: 'Open requisitions', color: 'good', path: '/requisitions?status=open' },
  { count: 'newApplicants', label: 'New applicants', color: 'action', path: '/candidates?stageId=first' },
] as const;

export function CountTiles({ counts }: { counts: Home['counts'] }): ReactElement {
  const flexBasis = useIsWide() ? '20%' : '40%';
  return (
    <Row wrap gap="gap" style={{ alignItems: 'stretch' }}>
      {TILES.map(({ count, label, color, path }) => (
        <Card
          key={count}
          onPress={() => router.navigate(path)}
          style={{ flexBasis, flexGrow: 1, gap: 0, paddingVertical: 14 }}
        >
          <Txt kind="figure" color={counts[count] > 0 ? color : 'quiet'}>
            {counts[count].toLocaleString('en')}
          </Txt>
          <Txt kind="label" color="quiet">
            {label}
          </Txt>
        </Card>
      ))}
    </Row>
  );
}
