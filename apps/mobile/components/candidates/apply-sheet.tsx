import { applicationApi, type Candidate } from '@hiring/shared/candidates';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { useRequisitionOptions } from '@/components/requisitions/requisition-field';
import { OptionSheet } from '@/components/ui';
import { useAction } from '@/lib/queries';

export function ApplySheet({
  candidate,
  onClose,
}: {
  candidate: Candidate;
  onClose: () => void;
}): ReactElement {
  const { press } = useAction(applicationApi.create, { done: 'Added to the requisition' });
  const options = useRequisitionOptions(['open', 'on_hold', 'approved']).filter(
    ({ value }) => !candidate.applications.some(({ requisitionId }) => requisitionId === value),
  );
  async function apply(requisitionId: string): Promise<void> {
    onClose();
    const application = await press({ body: { candidateId: candidate.id, requisitionId } });
    if (application) router.setParams({ applicationId: application.id });
  }
  return (
    <OptionSheet
      title="Add to a requisition"
      options={options}
      chosen={[]}
      whenNone="There is no other approved or open requisition. Raise one under Requisitions."
      onPick={(id) => void apply(id)}
      onClose={onClose}
    />
  );
}
