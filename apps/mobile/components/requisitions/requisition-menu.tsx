import { requisitionApi, type Requisition } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { MoreMenu } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { refreshAll, useAction } from '@/lib/queries';
import { useWithdraw } from '@/lib/requisitions/use-withdraw';
import { showFailure } from '@/lib/toast';
import { CloseSheet } from './close-sheet';

export function RequisitionMenu({ job }: { job: Requisition }): ReactElement {
  const { id, actions } = job;
  const params = { id };
  const [cancelling, setCancelling] = useState(false);
  const duplicate = useAction(requisitionApi.duplicate, { done: 'Copied to a new draft' });
  const remove = useAction(requisitionApi.remove, { done: 'Draft deleted', refresh: false });
  const withdraw = useWithdraw(job);

  async function startCopy(): Promise<void> {
    const copy = await duplicate.press({ params });
    if (copy) router.push(`/requisitions/${copy.id}/edit`);
  }
  async function deleteDraft(): Promise<void> {
    if (!(await confirm({ title: 'Delete this draft?', yes: 'Delete', danger: true }))) return;
    await remove.run({ params }).then(() => router.dismissTo('/requisitions'), showFailure);
    await refreshAll();
  }

  return (
    <>
      <MoreMenu
        items={[
          actions.includes('edit') && {
            label: 'Edit',
            icon: 'create-outline',
            onPress: () => router.push(`/requisitions/${id}/edit`),
          },
          { label: 'Duplicate', icon: 'copy-outline', writes: true, onPress: startCopy },
          {
            label: 'History',
            icon: 'time-outline',
            onPress: () => router.push(`/requisitions/${id}/history`),
          },
          (actions.includes('withdraw') || actions.includes('withdraw_change')) && {
            label: actions.includes('withdraw') ? 'Withdraw the request' : 'Withdraw the change',
            icon: 'arrow-undo-outline',
            writes: true,
            onPress: withdraw.onPress,
          },
          actions.includes('cancel') && {
            label: 'Cancel the requisition',
            icon: 'close-circle-outline',
            danger: true,
            writes: true,
            onPress: () => setCancelling(true),
          },
          actions.includes('delete') && {
            label: 'Delete the draft',
            icon: 'trash-outline',
            danger: true,
            writes: true,
            onPress: deleteDraft,
          },
        ]}
      />
      {cancelling && <CloseSheet job={job} onClose={() => setCancelling(false)} />}
    </>
  );
}
