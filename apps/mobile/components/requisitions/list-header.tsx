import { counted } from '@hiring/shared/format';
import { departmentApi } from '@hiring/shared/headcount';
import {
  REQUISITION_STATUS_LABELS,
  REQUISITION_STATUSES,
  requisitionApi,
  type RequisitionStatus,
} from '@hiring/shared/requisitions';
import type { ReactElement } from 'react';
import { Chip, ChipStrip, ChoiceChip, Headline, SearchField } from '@/components/ui';
import { useAll, useRead } from '@/lib/queries';

export interface Filters {
  status?: RequisitionStatus[];
  departmentId?: string;
  scope?: 'mine' | 'waiting';
}

interface ListHeaderProps {
  filters: Filters;
  onFilter: (change: Partial<Record<keyof Filters, string>>) => void;
  search: string;
  onSearch: (text: string) => void;
}

export function ListHeader({ filters, onFilter, search, onSearch }: ListHeaderProps): ReactElement {
  const { status, departmentId, scope } = filters;
  const counts = useRead(
    requisitionApi.counts,
    { query: { departmentId, scope } },
    { keepPrevious: true },
  ).data;
  const departments = useAll(departmentApi.list).data ?? [];
  const countOf = (each: RequisitionStatus): number => counts?.statuses[each] ?? 0;
  const total = [...(status ?? REQUISITION_STATUSES)].reduce((sum, each) => sum + countOf(each), 0);
  const toggle = (to: Filters['scope']) => () => onFilter({ scope: scope === to ? undefined : to });
  return (
    <>
      <Headline kicker={counts ? counted(total, 'requisition') : 'Hiring'} title="Requisitions" />
      <SearchField value={search} onChange={onSearch} placeholder="Title, location or skill" />
      <ChipStrip>
        <ChoiceChip<RequisitionStatus>
          label="Status"
          any="Any status"
          value={status?.[0] ?? null}
          options={REQUISITION_STATUSES.map((value) => ({
            value,
            label: REQUISITION_STATUS_LABELS[value],
            detail: counted(countOf(value), 'requisition'),
          }))}
          onChange={(value) => onFilter({ status: value ?? undefined })}
        />
        <ChoiceChip<string>
          label="Department"
          any="Any department"
          value={departmentId ?? null}
          options={departments.map(({ id, name }) => ({ value: id, label: name }))}
          onChange={(value) => onFilter({ departmentId: value ?? undefined })}
        />
        <Chip
          label={counts?.waiting ? `Waiting on me ${counts.waiting}` : 'Waiting on me'}
          selected={scope === 'waiting'}
          onPress={toggle('waiting')}
        />
        <Chip label="Mine" selected={scope === 'mine'} onPress={toggle('mine')} />
      </ChipStrip>
    </>
  );
}
