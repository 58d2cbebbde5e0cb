import { dotted } from '@hiring/shared/format';
import type { RequisitionSummary } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Meter, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { payText, seatsText, standingText } from '@/lib/requisitions/wording';
import { StatusMark } from './status-mark';

export function FilledMeter({ job }: { job: RequisitionSummary }): ReactElement {
  return (
    <Meter parts={[{ value: job.filled, color: 'good' }]} total={job.headcount} label={seatsText(job)} />
  );
}

export function RequisitionCard({ job }: { job: RequisitionSummary }): ReactElement {
  const { locale, timeZone } = useMe();
  const facts = dotted(job.departmentName, job.location, payText(job, locale));
  return (
    <Card accent onPress={() => router.push(`/requisitions/${job.id}`)}>
      <Column gap="xs">
        <Row top>
          <Txt kind="heading" grow>
            {job.title}
          </Txt>
          <StatusMark status={job.status} />
        </Row>
        {facts ? <Txt kind="quiet">{facts}</Txt> : null}
      </Column>
      {job.openedAt ? <FilledMeter job={job} /> : <Divider />}
      <Row spread wrap>
        <Txt kind="quiet">{seatsText(job)}</Txt>
        <Txt kind="quiet" color={job.waitingOnMe ? 'waiting' : 'quiet'}>
          {standingText(job, timeZone)}
        </Txt>
      </Row>
    </Card>
  );
}
