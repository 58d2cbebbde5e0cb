import type { ApprovalPreview } from '@hiring/shared/approvals';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, Column, Notice, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { StepList } from './step-list';

const SET_BY: Record<ApprovalPreview['setBy'], string | undefined> = {
  department_policy: "Set by the department's policy.",
  company_policy: "Set by the company's policy.",
  department: 'Set for the department.',
  requester: undefined,
};

export function ApproverPreview({
  preview: { steps, setBy, problem },
}: {
  preview: ApprovalPreview;
}): ReactElement {
  const isAdmin = useMe().can('administer');
  if (problem) {
    return (
      <Notice tone="waiting" message={problem}>
        {isAdmin && (
          <Button
            label="Invite an approver"
            look="plain"
            small
            onPress={() => router.push('/settings/members')}
          />
        )}
      </Notice>
    );
  }
  return (
    <Column gap="sm">
      <Txt kind="label">Who will be asked</Txt>
      <StepList steps={steps} />
      {SET_BY[setBy] && <Txt kind="quiet">{SET_BY[setBy]}</Txt>}
    </Column>
  );
}
