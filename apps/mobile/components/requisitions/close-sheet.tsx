import { counted } from '@hiring/shared/format';
import {
  noteSchema,
  requisitionApi,
  type OpenApplications,
  type Requisition,
} from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { z } from 'zod';
import { ChipField, FormSheet, Notice, optionsOf, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useAction } from '@/lib/queries';
import { openApplicationsOf, REJECTION_EFFECTS } from '@/lib/requisitions/wording';

const CHOICES: Record<OpenApplications, string> = { reject: 'Reject them', keep: 'Keep them' };
const choiceSchema = z.enum(['reject', 'keep'], 'Choose one.');

export function CloseSheet({ job, onClose }: { job: Requisition; onClose: () => void }): ReactElement {
  const verb = job.status === 'approved' ? 'Cancel' : 'Close';
  const close = useAction(requisitionApi.close, { done: verb === 'Close' ? 'Closed' : 'Cancelled' });
  const open = openApplicationsOf(job);
  const form = useSchemaForm(
    z.object({ reason: noteSchema, openApplications: open > 0 ? choiceSchema : choiceSchema.optional() }),
    { reason: '' },
  );
  const onPress = form.submit((body) => close.run({ params: { id: job.id }, body }).then(onClose));
  return (
    <FormSheet
      title={`${verb} ${job.title}?`}
      lead={`The budget gets back ${counted(job.headcount - job.filled, 'unfilled seat')}.`}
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
          hint={form.values.openApplications === 'reject' ? REJECTION_EFFECTS : undefined}
          options={optionsOf(CHOICES)}
          {...form.bind('openApplications')}
        />
      )}
      <TextField label="Reason" multiline {...form.bind('reason')} />
    </FormSheet>
  );
}
