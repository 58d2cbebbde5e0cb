import type { ApprovalPreview } from '@hiring/shared/approvals';
import type { ReactElement } from 'react';
import { Card, Notice, Txt } from '@/components/ui';
import { StepList } from './step-list';

const SET_BY: Record<ApprovalPreview['setBy'], string | undefined> = {
  department_policy: "Set by the department's policy.",
  company_policy: "Set by the company's policy.",
  department: 'Set for the department.',
  requester: undefined,
};

export function ApproverPreview({ preview }: { preview: ApprovalPreview }): ReactElement {
  return (
    <Card title="Who will be asked">
      <StepList steps={preview.steps} />
      {SET_BY[preview.setBy] && <Txt kind="quiet">{SET_BY[preview.setBy]}</Txt>}
      {preview.problem && <Notice tone="waiting" message={preview.problem} />}
    </Card>
  );
}
