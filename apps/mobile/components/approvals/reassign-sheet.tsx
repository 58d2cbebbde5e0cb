import { approvalApi, reassignmentSchema, type Approval } from '@hiring/shared/approvals';
import type { ReactElement } from 'react';
import { ChipField, FormSheet, MemberField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';

export function ReassignSheet({
  approval,
  onClose,
}: {
  approval: Approval;
  onClose: () => void;
}): ReactElement {
  const { id, steps, step, authorIds } = approval;
  const asked = steps[step]?.asked ?? [];
  const form = useSchemaForm(reassignmentSchema, { fromId: asked[0]?.id });
  const reassign = useAction(approvalApi.reassign, { done: 'Reassigned' });
  const passedOver = [
    ...authorIds,
    ...steps.flatMap(({ decisions }) => decisions.map(({ memberId }) => memberId)),
  ];
  const save = form.submit((body) => reassign.run({ params: { id }, body }).then(onClose));
  return (
    <FormSheet
      title="Reassign this step"
      action={{ label: 'Reassign', onPress: save }}
      {...{ form, onClose }}
    >
      {asked.length > 1 && (
        <ChipField
          label="In place of"
          options={asked.map((each) => ({ value: each.id, label: each.name }))}
          {...form.bind('fromId')}
        />
      )}
      <MemberField
        label="Ask instead"
        hint="They will be able to read this request and its pay."
        only={(member) => member.id !== form.values.fromId && !passedOver.includes(member.id)}
        {...form.bind('toId')}
      />
    </FormSheet>
  );
}
