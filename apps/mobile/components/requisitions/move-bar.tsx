import { counted } from '@hiring/shared/format';
import { gaps, requisitionApi, type Requisition, type RequisitionAction } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { DecisionBar } from '@/components/approvals/decision-bar';
import { Button, type ButtonProps } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useAction } from '@/lib/queries';
import { useOverBudget } from '@/lib/requisitions/use-over-budget';
import { useWithdraw } from '@/lib/requisitions/use-withdraw';
import { showFailure } from '@/lib/toast';
import { CloseSheet, RejectOthersSheet } from './close-sheet';
import { NoteSheet } from './note-sheet';
import { OverBudgetSheet } from './over-budget-sheet';

const IN_BAR = [
  'withdraw',
  'revise',
  'submit',
  'open',
  'hold',
  'close',
  'resume',
  'reopen',
  'settle',
] satisfies RequisitionAction[];

export function hasMoves({ actions }: Requisition): boolean {
  return actions.includes('approve') || IN_BAR.some((action) => actions.includes(action));
}

/** The bottom bar: what this member can do next. */
export function MoveBar({ job }: { job: Requisition }): ReactElement {
  const { id, version, actions, approval } = job;
  const params = { id };
  const [sheet, setSheet] = useState<'hold' | 'close' | 'reject'>();
  const closeSheet = (): void => setSheet(undefined);
  const { blocked, attempt } = useOverBudget();
  const submit = useAction(requisitionApi.submit, { done: 'Submitted for approval' });
  const approve = useAction(requisitionApi.approve, { done: 'Your approval is recorded' });
  const reject = useAction(requisitionApi.reject, { done: 'Your rejection is recorded' });
  const withdraw = useWithdraw(job);
  const revise = useAction(requisitionApi.revise);
  const open = useAction(requisitionApi.open, { done: 'It is open for applications' });
  const hold = useAction(requisitionApi.hold, { done: 'It is on hold' });
  const reopen = useAction(requisitionApi.reopen, { done: 'It is open again' });
  const settle = useAction(requisitionApi.settle, { done: 'They are kept' });

  const edit = (): void => router.push(`/requisitions/${id}/edit`);
  async function submitDraft(): Promise<void> {
    const [gap] = Object.values(gaps(job));
    if (!gap)
      return attempt((overriding) => submit.run({ params, body: { version, ...overriding } })).catch(
        showFailure,
      );
    showFailure(gap);
    edit();
  }
  async function askToReopen(): Promise<void> {
    const seats = counted(job.headcount - job.filled, 'seat');
    const message = `It takes ${seats} from the budget again${job.listed ? ', and returns to the careers page' : ''}.`;
    if (await confirm({ title: `Reopen ${job.title}?`, message, yes: 'Reopen' }))
      await attempt((body) => reopen.run({ params, body })).catch(showFailure);
  }

  const buttons: Record<(typeof IN_BAR)[number], ButtonProps[]> = {
    submit: [
      { label: 'Edit', look: 'plain', writes: false, onPress: edit },
      { label: 'Submit', icon: 'paper-plane', busy: submit.busy, onPress: submitDraft },
    ],
    withdraw: [{ label: 'Withdraw', look: 'plain', ...withdraw }],
    revise: [
      { label: 'Revise', busy: revise.busy, onPress: async () => (await revise.press({ params })) && edit() },
    ],
    open: [{ label: 'Open for applications', busy: open.busy, onPress: () => open.press({ params }) }],
    hold: [{ label: 'Put on hold', look: 'plain', onPress: () => setSheet('hold') }],
    close: [{ label: 'Close', look: 'danger', onPress: () => setSheet('close') }],
    resume: [{ label: 'Resume', busy: open.busy, onPress: () => open.press({ params }) }],
    reopen: [{ label: 'Reopen', busy: reopen.busy, onPress: askToReopen }],
    settle: [
      {
        label: 'Keep them',
        look: 'plain',
        busy: settle.busy,
        onPress: () => settle.press({ params, body: { openApplications: 'keep' } }),
      },
      { label: 'Reject them', look: 'danger', disabled: settle.busy, onPress: () => setSheet('reject') },
    ],
  };

  return (
    <>
      {approval?.actions.includes('approve') ? (
        <DecisionBar
          approval={approval}
          onApprove={(step) =>
            attempt((overriding) => approve.run({ params, body: { version, step, ...overriding } })).catch(
              showFailure,
            )
          }
          onReject={(reason, step) => reject.run({ params, body: { version, step, reason } })}
        />
      ) : (
        IN_BAR.flatMap((action) => (actions.includes(action) ? buttons[action] : [])).map((button) => (
          <Button key={button.label} grow writes {...button} />
        ))
      )}
      {blocked && <OverBudgetSheet id={id} blocked={blocked} />}
      {sheet === 'close' && <CloseSheet job={job} onClose={closeSheet} />}
      {sheet === 'reject' && <RejectOthersSheet job={job} onClose={closeSheet} />}
      {sheet === 'hold' && (
        <NoteSheet
          title={`Put ${job.title} on hold?`}
          lead="It leaves the careers page, and keeps its seats and candidates."
          label="Reason"
          yes="Put on hold"
          onConfirm={(reason) => hold.run({ params, body: { reason } }).then(closeSheet)}
          onClose={closeSheet}
        />
      )}
    </>
  );
}
