import { requisitionApi, type Requisition } from '@hiring/shared/requisitions';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { MoreMenu } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { refreshAll, useAction } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

export function RequisitionMenu({ job: { id, actions, status } }: { job: Requisition }): ReactElement {
  const params = { id };
  const duplicate = useAction(requisitionApi.duplicate);
  const remove = useAction(requisitionApi.remove, { done: 'Draft deleted', refresh: false });
  const withdraw = useAction(requisitionApi.withdraw, {
    done: status === 'pending_approval' ? 'Withdrawn' : 'Change withdrawn',
  });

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
    <MoreMenu
      items={[
        actions.includes('edit') && {
          label: 'Edit',
          icon: 'create-outline',
          onPress: () => router.push(`/requisitions/${id}/edit`),
        },
        { label: 'Duplicate', icon: 'copy-outline', writes: true, onPress: startCopy },
        { label: 'History', icon: 'time-outline', onPress: () => router.push(`/requisitions/${id}/history`) },
        (actions.includes('withdraw') || actions.includes('withdraw_change')) && {
          label: actions.includes('withdraw') ? 'Withdraw the request' : 'Withdraw the change',
          icon: 'arrow-undo-outline',
          writes: true,
          onPress: () => withdraw.press({ params }),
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
  );
}
