import { field } from '@hiring/shared/api';
import type { Approval } from '@hiring/shared/approvals';
import { useMutation } from '@tanstack/react-query';
import { useState, type ReactElement } from 'react';
import { z } from 'zod';
import { Button, Sheet, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { showFailure } from '@/lib/toast';

const rejectionSchema = z.object({ reason: field.prose(1000).min(1, 'Give a reason.') });

interface DecisionBarProps {
  approval: Approval;
  /** Each gets the step that the member saw. A refusal that it rejects with is shown. */
  onApprove: (step: number) => Promise<unknown>;
  onReject: (reason: string, step: number) => Promise<unknown>;
}

/** The buttons of a page's bottom bar, for a member who may decide. */
export function DecisionBar({ approval, onApprove, onReject }: DecisionBarProps): ReactElement | null {
  const [rejecting, setRejecting] = useState(false);
  const form = useSchemaForm(rejectionSchema, { reason: '' });
  const approve = useMutation({ mutationFn: () => onApprove(approval.step), onError: showFailure });
  if (!approval.actions.includes('approve')) return null;

  const close = (): void => setRejecting(false);
  const reject = form.submit(({ reason }) => onReject(reason, approval.step).then(close));
  return (
    <>
      <Button
        label="Reject"
        look="danger"
        writes
        disabled={approve.isPending}
        onPress={() => setRejecting(true)}
      />
      <Button
        label="Approve"
        icon="checkmark"
        grow
        writes
        busy={approve.isPending}
        onPress={() => approve.mutate()}
      />
      {rejecting && (
        <Sheet
          title="Why is it rejected?"
          onClose={close}
          footer={<Button label="Reject" look="danger" grow writes busy={form.busy} onPress={reject} />}
        >
          <TextField
            label="Reason"
            hint="Whoever asked will read this."
            multiline
            autoFocus
            {...form.bind('reason')}
          />
        </Sheet>
      )}
    </>
  );
}
