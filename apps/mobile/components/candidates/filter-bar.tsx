import { SORT_LABELS, stageApi, type CandidateFilters } from '@hiring/shared/candidates';
import { useState, type ReactElement } from 'react';
import { useRequisitionOptions } from '@/components/requisitions/requisition-field';
import { Chip, ChipStrip, ChoiceChip, IconButton, SearchField } from '@/components/ui';
import { activeFilters } from '@/lib/candidates/filters';
import { useAll } from '@/lib/queries';
import { FilterSheet } from './filter-sheet';

interface FilterBarProps {
  filters: CandidateFilters;
  onFilter: (change: CandidateFilters) => void;
  search: string;
  onSearch: (text: string) => void;
}

export function FilterBar({ filters, onFilter, search, onSearch }: FilterBarProps): ReactElement {
  const [filtering, setFiltering] = useState(false);
  const stages = useAll(stageApi.list).data ?? [];
  const jobs = useRequisitionOptions(['open', 'on_hold', 'approved', 'closed']);
  const { requisitionId, stageId, sort = 'date' } = filters;
  return (
    <>
      <SearchField
        value={search}
        onChange={onSearch}
        maxLength={200}
        placeholder="Name, skill or CV text"
        after={<IconButton icon="options-outline" label="Filters" onPress={() => setFiltering(true)} />}
      />
      <ChipStrip>
        {activeFilters(filters).map(({ label, without }) => (
          <Chip key={label} label={label} selected icon="close" onPress={() => onFilter(without)} />
        ))}
        <ChoiceChip<string>
          label="Requisition"
          any="Any requisition"
          options={jobs}
          value={requisitionId ?? null}
          onChange={(id) => onFilter({ requisitionId: id ?? undefined })}
        />
        <ChoiceChip<string>
          label="Stage"
          any="Any stage"
          options={stages.map(({ id, name }) => ({ value: id, label: name }))}
          value={(stageId === 'first' ? stages[0]?.id : stageId) ?? null}
          onChange={(id) => onFilter({ stageId: id ?? undefined })}
        />
        <Chip
          label={SORT_LABELS[sort]}
          icon="swap-vertical"
          onPress={() => onFilter({ sort: sort === 'date' ? 'score' : 'date' })}
        />
      </ChipStrip>
      {filtering && <FilterSheet filters={filters} onChange={onFilter} onClose={() => setFiltering(false)} />}
    </>
  );
}
