import type { ApprovalStep } from '@hiring/shared/approvals';
import { dotted, formatAge } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { Column, Icon, Row, Txt, type IconName } from '@/components/ui';
import { decisionLine, waitingLine } from '@/lib/approvals/wording';
import { useMe } from '@/lib/me';
import type { Tone } from '@/lib/theme';

const MARKS: Record<ApprovalStep['state'], { name: IconName; color: Tone }> = {
  approved: { name: 'checkmark-circle', color: 'good' },
  rejected: { name: 'close-circle', color: 'bad' },
  waiting: { name: 'time', color: 'waiting' },
  later: { name: 'ellipse-outline', color: 'quiet' },
  not_reached: { name: 'remove-circle-outline', color: 'quiet' },
};

export function StepList({ steps }: { steps: ApprovalStep[] }): ReactElement {
  const me = useMe();
  return (
    <Column>
      {steps.map((step, index) => {
        const waiting = waitingLine(step, me.id);
        return (
          <Row key={index} top gap="gap">
            <Icon {...MARKS[step.state]} size={24} />
            <Column gap={0} grow>
              <Txt kind="strong">{step.name}</Txt>
              {step.decisions.map((decision, at) => (
                <Txt key={at} kind="quiet">
                  {dotted(decisionLine(decision), formatAge(decision.at, me.timeZone))}
                </Txt>
              ))}
              {waiting && <Txt kind="quiet">{waiting}</Txt>}
            </Column>
          </Row>
        );
      })}
    </Column>
  );
}
