import { SUBJECT_LABELS, type ApprovalSummary } from '@hiring/shared/approvals';
import { dotted, formatAge, listed } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Column, Divider, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';

export function ApprovalCard({ approval }: { approval: ApprovalSummary }): ReactElement {
  const me = useMe();
  const { title, detail, kind, path, requesterName, step, stepCount, askedIds, askedNames, askedAt } =
    approval;
  const waitingOn = askedIds.includes(me.id) ? 'you' : listed(askedNames) || 'an admin to reassign it';
  return (
    <Card accent onPress={() => router.push(path)}>
      <Column gap="xs">
        <Txt kind="kicker" color="waiting">
          {SUBJECT_LABELS[kind]}
        </Txt>
        <Txt kind="heading">{title}</Txt>
        <Txt kind="quiet">{dotted(detail, `from ${requesterName}`)}</Txt>
      </Column>
      <Divider />
      <Row top>
        <Txt kind="quiet" grow>
          {dotted(stepCount > 1 && `Step ${step + 1} of ${stepCount}`, `Waiting on ${waitingOn}`)}
        </Txt>
        <Txt kind="quiet">Asked {formatAge(askedAt, me.timeZone)}</Txt>
      </Row>
    </Card>
  );
}
