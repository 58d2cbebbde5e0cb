import { approvalApi, type Approval } from '@hiring/shared/approvals';
import { formatAge } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Row, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { ReassignSheet } from './reassign-sheet';
import { StepList } from './step-list';

export function ApprovalSteps({ approval }: { approval: Approval }): ReactElement {
  const { timeZone } = useMe();
  const [reassigning, setReassigning] = useState(false);
  const nudge = useAction(approvalApi.nudge, { done: 'Reminder sent' });
  const { id, status, step, stepCount, actions, nudgedAt } = approval;
  const aside =
    status === 'cancelled' ? (
      <Badge label="Withdrawn" />
    ) : (
      status === 'pending' && stepCount > 1 && <Txt kind="quiet">{`Step ${step + 1} of ${stepCount}`}</Txt>
    );
  return (
    <Card title="Approval" aside={aside}>
      <StepList steps={approval.steps} />
      {status === 'pending' && nudgedAt && <Txt kind="quiet">Nudged {formatAge(nudgedAt, timeZone)}</Txt>}
      {(actions.includes('nudge') || actions.includes('reassign')) && (
        <Row wrap>
          {actions.includes('nudge') && (
            <Button
              label="Nudge"
              icon="notifications-outline"
              look="plain"
              small
              writes
              busy={nudge.busy}
              onPress={() => nudge.press({ params: { id } })}
            />
          )}
          {actions.includes('reassign') && (
            <Button
              label="Reassign"
              icon="swap-horizontal"
              look="plain"
              small
              writes
              onPress={() => setReassigning(true)}
            />
          )}
        </Row>
      )}
      {reassigning && <ReassignSheet approval={approval} onClose={() => setReassigning(false)} />}
    </Card>
  );
}
