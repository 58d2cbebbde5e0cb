import { REQUISITION_STATUS_LABELS, type RequisitionStatus } from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { Badge } from '@/components/ui';
import type { Tone } from '@/lib/theme';

const TONES: Record<RequisitionStatus, Tone> = {
  draft: 'quiet',
  pending_approval: 'waiting',
  approved: 'action',
  rejected: 'bad',
  open: 'good',
  on_hold: 'action',
  closed: 'quiet',
};

export function StatusMark({ status }: { status: RequisitionStatus }): ReactElement {
  return <Badge label={REQUISITION_STATUS_LABELS[status]} tone={TONES[status]} />;
}
