import { counted } from '@hiring/shared/format';
import { noteSchema, requisitionApi, settlingSchema, type Requisition } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { RejectionEmailFields } from '@/components/candidates/rejection-email-fields';
import { ChipField, FormSheet, Notice, optionsOf, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';
import { openApplicationsOf } from '@/lib/requisitions/wording';

const CHOICES = { reject: 'Reject them', keep: 'Keep them' };
const REJECTION_EFFECTS =
  'They move to Rejected, and their upcoming interviews are cancelled. Anyone who has signed an offer stays.';
const HIRE_FIRST =
  'If anyone has signed an offer, mark them as hired first: a closed requisition takes no hire.';

interface SheetProps {
  job: Requisition;
  onClose: () => void;
}

export function CloseSheet({ job, onClose }: SheetProps): ReactElement {
  const verb = job.status === 'approved' ? 'Cancel' : 'Close';
  const close = useAction(requisitionApi.close, { done: verb === 'Close' ? 'Closed' : 'Cancelled' });
  const open = openApplicationsOf(job);
  const form = useSchemaForm(settlingSchema.extend({ reason: noteSchema }), {
    reason: '',
    openApplications: open > 0 ? undefined : 'keep',
  });
  const choice = form.bind('openApplications');
  const rejects = choice.value === 'reject';
  const onPress = form.submit(({ reason, ...settling }) =>
    close.run({ params: { id: job.id }, body: { reason, ...(open > 0 && settling) } }).then(onClose),
  );
  return (
    <FormSheet
      title={`${verb} ${job.title}?`}
      lead={`The budget gets back ${counted(job.headcount - job.filled, 'unfilled seat')}.${open > 0 ? ` ${HIRE_FIRST}` : ''}`}
      action={{ label: `${verb} requisition`, onPress }}
      {...{ form, onClose }}
    >
      {job.unsignedOffers > 0 && (
        <Notice
          tone="waiting"
          message={`${counted(job.unsignedOffers, 'unsigned offer')} will be withdrawn, without an email.`}
        />
      )}
      {open > 0 && (
        <ChipField
          label={`What becomes of its ${counted(open, 'open application')}?`}
          hint={rejects ? REJECTION_EFFECTS : undefined}
          options={optionsOf(CHOICES)}
          {...choice}
          onChange={(value) => {
            form.setValue('email', undefined);
            choice.onChange(value);
          }}
        />
      )}
      {rejects && <RejectionEmailFields form={form} />}
      <TextField label="Reason" hint="Only your team sees it." multiline {...form.bind('reason')} />
    </FormSheet>
  );
}

/** For the applicants that a requisition kept when it closed itself. */
export function RejectOthersSheet({ job, onClose }: SheetProps): ReactElement {
  const settle = useAction(requisitionApi.settle, { done: 'They are rejected' });
  const form = useSchemaForm(settlingSchema, { openApplications: 'reject' });
  const onPress = form.submit((body) => settle.run({ params: { id: job.id }, body }).then(onClose));
  return (
    <FormSheet
      title={`Reject ${counted(openApplicationsOf(job), 'applicant')}?`}
      lead={REJECTION_EFFECTS}
      action={{ label: 'Reject', onPress }}
      {...{ form, onClose }}
    >
      <RejectionEmailFields form={form} />
    </FormSheet>
  );
}
