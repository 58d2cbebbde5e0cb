import { formatAge } from '@hiring/shared/format';
import type { Requisition } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { ApprovalSteps } from '@/components/approvals/approval-steps';
import { CommentThread } from '@/components/approvals/comment-thread';
import { BudgetEffect } from '@/components/headcount/budget-effect';
import { Card, Facts, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { costText } from '@/lib/requisitions/wording';
import { Differences } from './differences';

/** What an approver weighs. Once all is decided, the steps remain. */
export function DecisionCards({ job }: { job: Requisition }): ReactElement {
  const { locale, timeZone } = useMe();
  const { change, budget, approval, sinceLastSeen } = job;
  return (
    <>
      {change && (
        <Card accent title="Change request">
          <Txt kind="quiet">
            Asked by {change.authorName} {formatAge(change.createdAt, timeZone)}. The approved terms apply
            until it is approved.
          </Txt>
          {change.note && <Txt selectable>{change.note}</Txt>}
          <Differences differences={change.differences} />
          <Facts
            facts={[['Yearly cost if approved', costText(change.yearlyCost, change.currency, locale)]]}
          />
        </Card>
      )}
      {sinceLastSeen.length > 0 && (
        <Card title="Changed since you last saw it">
          <Differences differences={sinceLastSeen} />
        </Card>
      )}
      {budget && budget.requested > 0 && <BudgetEffect budget={budget} />}
      {job.justification ? (
        <Card title="Justification">
          <Txt selectable>{job.justification}</Txt>
        </Card>
      ) : null}
      {approval && <ApprovalSteps approval={approval} />}
      {approval && <CommentThread approvalId={approval.id} />}
    </>
  );
}
