import type { ApprovalPreview } from '@hiring/shared/approvals';
import type { ReactElement } from 'react';
import { ApproverPreview } from '@/components/approvals/approver-preview';
import { MemberField } from '@/components/ui';
import { waitingLine } from '@/lib/approvals/wording';
import { useMe } from '@/lib/me';
import type { TermsForm } from '@/lib/requisitions/use-draft';

/** A choice of approver where the requester has one, and else who will be asked. */
export function ApproverFields({
  form,
  preview,
}: {
  form: TermsForm;
  preview: ApprovalPreview | undefined;
}): ReactElement {
  const { id } = useMe();
  const isChosen = !preview || preview.setBy === 'requester';
  // Cover can send it to someone other than the member who is picked.
  const asked = preview?.problem ? undefined : preview?.steps[0];
  return (
    <>
      {isChosen && (
        <MemberField
          label="Approver"
          none="Any admin"
          hint={(asked && waitingLine(asked, id)) || undefined}
          only={(member) => member.id !== id}
          {...form.bind('approverId')}
        />
      )}
      {preview && (!isChosen || preview.problem) && <ApproverPreview preview={preview} />}
    </>
  );
}
