import { dotted } from '@hiring/shared/format';
import {
  REQUISITION_STATUS_LABELS,
  requisitionApi,
  type RequisitionStatus,
} from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { ChoiceField, type ChoiceProps, type Option } from '@/components/ui';
import { useAll } from '@/lib/queries';

/** The requisitions whose candidates the member may see. By default, those that can have any. */
export function useRequisitionOptions(
  status: RequisitionStatus[] = ['open', 'on_hold', 'closed'],
): Option<string>[] {
  return (useAll(requisitionApi.list, { query: { status } }).data ?? [])
    .filter(({ actions }) => actions.includes('view_candidates'))
    .sort((a, b) => status.indexOf(a.status) - status.indexOf(b.status))
    .map((job) => ({
      value: job.id,
      label: job.title,
      detail: dotted(job.departmentName, job.location, REQUISITION_STATUS_LABELS[job.status]),
    }));
}

interface RequisitionFieldProps<Value> extends Omit<ChoiceProps<Value>, 'options'> {
  status?: RequisitionStatus[];
  /** The label of choosing none, which gives null. */
  none?: string;
}

export function RequisitionField<Value extends string | null | undefined>({
  status,
  none,
  ...field
}: RequisitionFieldProps<Value>): ReactElement {
  const options = [...(none ? [{ value: null, label: none }] : []), ...useRequisitionOptions(status)];
  return <ChoiceField {...field} options={options as Option<Value>[]} />;
}
