import { stageApi, type Application } from '@hiring/shared/candidates';
import { dotted, formatIn } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Column, Icon, Meter, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAll } from '@/lib/queries';
import { StageMark } from './marks';

/** Where an application stands in the pipeline. It leads to the requisition. */
export function ApplicationCard({ application }: { application: Application }): ReactElement {
  const { timeZone } = useMe();
  const { requisitionId, requisitionTitle, stageId, stageKind, appliedAt, hiredAt } = application;
  const day = (instant: string): string => formatIn(instant, timeZone, 'd MMM yyyy');
  const path = (useAll(stageApi.list).data ?? []).filter(({ kind }) => kind !== 'rejected');
  const reached = path.findIndex(({ id }) => id === stageId) + 1;
  const done = stageKind === 'hired' ? 'good' : 'accent';
  return (
    <Card onPress={() => router.push(`/requisitions/${requisitionId}`)}>
      <Row>
        <Column gap={0} grow>
          <Txt kind="strong">{requisitionTitle}</Txt>
          <Txt kind="quiet">{dotted(`Applied ${day(appliedAt)}`, hiredAt && `hired ${day(hiredAt)}`)}</Txt>
        </Column>
        <StageMark {...application} />
        <Icon name="chevron-forward" />
      </Row>
      {reached > 0 && (
        <Meter
          parts={path.map((_, index) => ({ value: 1, color: index < reached ? done : 'line' }))}
          total={path.length}
          label={`Stage ${reached} of ${path.length}`}
        />
      )}
    </Card>
  );
}
