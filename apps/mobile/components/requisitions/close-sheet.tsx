import { counted } from '@hiring/shared/format';
import { requisitionApi, type OpenApplications, type Requisition } from '@hiring/shared/requisitions';
import { useState, type ReactElement } from 'react';
import { ChipField, Notice, Txt } from '@/components/ui';
import { useAction } from '@/lib/queries';
import { openApplicationsOf } from '@/lib/requisitions/wording';
import { NoteSheet } from './note-sheet';

const CHOICES = [
  { value: 'reject', label: 'Reject them' },
  { value: 'keep', label: 'Keep them' },
] as const;

export function CloseSheet({ job, onClose }: { job: Requisition; onClose: () => void }): ReactElement {
  const verb = job.status === 'approved' ? 'Cancel' : 'Close';
  const close = useAction(requisitionApi.close, { done: verb === 'Close' ? 'Closed' : 'Cancelled' });
  const [openApplications, choose] = useState<OpenApplications>();
  const open = openApplicationsOf(job);
  return (
    <NoteSheet
      title={`${verb} ${job.title}?`}
      label="Reason"
      required
      yes={`${verb} requisition`}
      disabled={open > 0 && !openApplications}
      onConfirm={(reason) =>
        close.run({ params: { id: job.id }, body: { reason, openApplications } }).then(onClose)
      }
      onClose={onClose}
    >
      <Txt>The budget gets back {counted(job.headcount - job.filled, 'unfilled seat')}.</Txt>
      {job.unsignedOffers > 0 && (
        <Notice
          tone="waiting"
          message={`${counted(job.unsignedOffers, 'unsigned offer')} will be withdrawn.`}
        />
      )}
      {open > 0 && (
        <ChipField<OpenApplications>
          label={`What becomes of its ${counted(open, 'open application')}?`}
          options={[...CHOICES]}
          value={openApplications}
          onChange={choose}
        />
      )}
    </NoteSheet>
  );
}
