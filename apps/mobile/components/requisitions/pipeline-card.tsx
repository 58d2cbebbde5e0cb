import { careersApi } from '@hiring/shared/careers';
import { counted } from '@hiring/shared/format';
import type { Requisition } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Card, Row, Tap, Txt } from '@/components/ui';
import { copyText } from '@/lib/clipboard';
import { useMe } from '@/lib/me';
import { useRead } from '@/lib/queries';
import { radius, space, useColors } from '@/lib/theme';
import { FilledMeter } from './requisition-card';

/** The ways to get candidates for an open job. */
function Sourcing({ job: { id, listed } }: { job: Requisition }): ReactElement | null {
  const recruits = useMe().can('recruit');
  const page = useRead(careersApi.settings, {}, { enabled: listed }).data;
  if (!recruits && !listed) return null;
  return (
    <Row wrap spread style={{ rowGap: 0 }}>
      {recruits && (
        <Button
          label="Add candidate"
          icon="person-add-outline"
          look="link"
          writes
          onPress={() => router.push(`/candidates/new?requisitionId=${id}`)}
        />
      )}
      {listed && page && (
        <Button
          label="Copy job link"
          icon="link-outline"
          look="link"
          onPress={() => copyText(`${page.url}/${id}`, 'Link copied')}
        />
      )}
    </Row>
  );
}

/** Seats filled, and the candidates in each stage. */
export function PipelineCard({ job }: { job: Requisition }): ReactElement {
  const { field } = useColors();
  const show = (stageId?: string) => () =>
    router.navigate({ pathname: '/candidates', params: { requisitionId: job.id, stageId } });
  const isEmpty = job.applicants === 0;
  return (
    <Card
      title={`${job.filled} of ${job.headcount} filled`}
      aside={
        job.applicants ? (
          <Button look="link" label={counted(job.applicants, 'candidate')} onPress={show()} />
        ) : null
      }
    >
      <FilledMeter job={job} />
      {isEmpty && <Txt color="quiet">Nobody has applied yet.</Txt>}
      {!isEmpty && job.stages.length > 0 && (
        <Row wrap style={{ alignItems: 'stretch' }}>
          {job.stages.map(({ id, name, count }) => (
            <Tap
              key={id}
              onPress={show(id)}
              style={{
                flexBasis: '30%',
                flexGrow: 1,
                padding: space.sm,
                borderRadius: radius.sm,
                backgroundColor: field,
              }}
            >
              <Txt kind="heading" color={count > 0 ? 'title' : 'quiet'} center>
                {count}
              </Txt>
              <Txt kind="quiet" center>
                {name}
              </Txt>
            </Tap>
          ))}
        </Row>
      )}
      {job.status === 'open' && <Sourcing job={job} />}
    </Card>
  );
}
