import { counted, formatAge } from '@hiring/shared/format';
import { requisitionApi, type Requisition } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, Notice, Row, Txt } from '@/components/ui';
import { useMisstatement } from '@/lib/drafting/use-misstatement';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { NoteSheet } from './note-sheet';

function Quoted({ words }: { words: string | null }): ReactElement | null {
  return words ? <Txt selectable>{words}</Txt> : null;
}

function BudgetNeed({ job }: { job: Requisition }): ReactElement | null {
  const { can, timeZone } = useMe();
  const [overriding, setOverriding] = useState(false);
  const override = useAction(requisitionApi.override, { done: 'Budget overridden' });
  const shortfall = job.status === 'rejected' ? 0 : (job.budget?.shortfall ?? 0);
  const isShort = shortfall > (job.override?.shortfall ?? 0);
  if (!isShort && (!job.overrideAskedAt || job.budget)) return null;
  const asked =
    job.overrideAskedAt && `The admins were asked for budget ${formatAge(job.overrideAskedAt, timeZone)}.`;
  const budgetPath = job.budget ? `/headcount/${job.budget.departmentId}/edit` : '/headcount';
  const close = (): void => setOverriding(false);
  return (
    <Notice tone="waiting" message={asked ?? 'This needs an override, or a larger budget.'}>
      {can('administer') && (
        <Row wrap>
          {isShort && <Button small writes label="Override the budget" onPress={() => setOverriding(true)} />}
          <Button
            small
            writes
            look="plain"
            label="Raise the budget"
            onPress={() => router.push(budgetPath)}
          />
        </Row>
      )}
      {overriding && (
        <NoteSheet
          title={`Allow ${counted(shortfall, 'seat')} beyond the budget`}
          lead="The approvers see your note, and it stays in the history."
          label="Override note"
          required
          yes="Override"
          onConfirm={(overrideNote) =>
            override.run({ params: { id: job.id }, body: { overrideNote, shortfall } }).then(close)
          }
          onClose={close}
        />
      )}
    </Notice>
  );
}

/** The terms can move after the description is written, as when a change is approved. */
function StaleDescription({ job }: { job: Requisition }): ReactElement | null {
  const message = useMisstatement()(job);
  if (!message) return null;
  return (
    <Notice tone="waiting" message={message}>
      {job.actions.includes('edit') && (
        <Row>
          <Button
            small
            look="plain"
            label="Correct it"
            onPress={() => router.push(`/requisitions/${job.id}/edit`)}
          />
        </Row>
      )}
    </Notice>
  );
}

/** What a reader should know before the terms. */
export function StandingNotices({ job }: { job: Requisition }): ReactElement {
  const { timeZone } = useMe();
  const { override, rejectReason, status } = job;
  return (
    <>
      {rejectReason && (
        <Notice
          tone="bad"
          message={status === 'rejected' ? 'Why it was rejected' : 'Why it was rejected last time'}
        >
          <Quoted words={rejectReason} />
        </Notice>
      )}
      {status === 'closed' && (
        <Notice tone="quiet" message={`Closed ${formatAge(job.movedAt, timeZone)}`}>
          <Quoted words={job.closeReason} />
        </Notice>
      )}
      {job.actions.includes('settle') && (
        <Notice tone="waiting" message="Other applicants are still waiting. Reject or keep them." />
      )}
      {override && (
        <Notice
          tone="waiting"
          message={`${override.adminName} allowed ${counted(override.shortfall, 'seat')} beyond the budget`}
        >
          <Quoted words={override.note} />
        </Notice>
      )}
      <BudgetNeed job={job} />
      {status !== 'closed' && <StaleDescription job={job} />}
    </>
  );
}
