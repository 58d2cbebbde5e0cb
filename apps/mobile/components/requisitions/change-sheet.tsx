import type { ApprovalPreview } from '@hiring/shared/approvals';
import type { Term, Terms } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { useDifferences } from '@/lib/requisitions/use-differences';
import type { TermsForm } from '@/lib/requisitions/use-draft';
import { Differences } from './differences';
import { ApproverFields } from './fields/approver-fields';
import { NoteSheet } from './note-sheet';

interface ChangeSheetProps {
  form: TermsForm;
  approved: Terms;
  /** The edited terms that need approval. */
  proposed: Term[];
  approvers: ApprovalPreview | undefined;
  onSend: (changeNote: string) => Promise<unknown>;
  onClose: () => void;
}

/** Shows a change request as its approver will see it, before it goes. */
export function ChangeSheet({
  form,
  approved,
  proposed,
  approvers,
  onSend,
  onClose,
}: ChangeSheetProps): ReactElement {
  return (
    <NoteSheet
      title="Request this change"
      lead="The approved terms apply until it is approved."
      label="Why the change?"
      yes="Send for approval"
      onConfirm={onSend}
      onClose={onClose}
    >
      <Differences differences={useDifferences(approved, form.values, proposed)} />
      <ApproverFields form={form} preview={approvers} />
    </NoteSheet>
  );
}
