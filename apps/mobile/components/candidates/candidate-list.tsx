import { candidateSearchApi, type CandidateFilters, type CandidateRow } from '@hiring/shared/candidates';
import { counted } from '@hiring/shared/format';
import { router } from 'expo-router';
import { useCallback, useState, type ReactElement } from 'react';
import { Button, Headline, Page, PagedList, type PromptProps } from '@/components/ui';
import { useSettled } from '@/lib/debounce';
import { useMe } from '@/lib/me';
import { usePaged, useRead } from '@/lib/queries';
import { CandidateCard } from './candidate-card';
import { FilterBar } from './filter-bar';
import { MoveSheet } from './move-sheet';
import { RefusedNotes } from './unsent-notes';

function openRecord({ id, application }: CandidateRow): void {
  router.push(`/candidates/${id}${application ? `?applicationId=${application.id}` : ''}`);
}

interface CandidateListProps {
  filters: CandidateFilters;
  onFilter: (change: CandidateFilters) => void;
}

export function CandidateList({ filters, onFilter }: CandidateListProps): ReactElement {
  const recruits = useMe().can('recruit');
  const [search, setSearch] = useState('');
  const q = useSettled(search.trim()) || undefined;
  const query = usePaged(candidateSearchApi.list, { query: { ...filters, q } }, { keepPrevious: true });
  const total = useRead(candidateSearchApi.count).data?.count;

  /** Application ids, while several are being chosen. Only rows that are still listed count. */
  const [ticked, setTicked] = useState<string[]>();
  const [moving, setMoving] = useState<'move' | 'reject'>();
  const chosen = (query.data ?? []).flatMap(({ application, name }) =>
    application && ticked?.includes(application.id) ? [{ ...application, candidateName: name }] : [],
  );

  const tick = useCallback(({ application }: CandidateRow) => {
    if (!application) return;
    const { id } = application;
    setTicked((ids = []) => (ids.includes(id) ? ids.filter((each) => each !== id) : [...ids, id]));
  }, []);

  const add = {
    label: 'Add candidate',
    icon: 'person-add-outline',
    writes: true,
    onPress: () =>
      router.push({ pathname: '/candidates/new', params: { requisitionId: filters.requisitionId } }),
  } as const;
  const nobodyYet: PromptProps = {
    icon: 'people-outline',
    title: 'No candidates yet',
    message: recruits
      ? 'Add someone from their CV, or share your careers page.'
      : 'People who apply to your requisitions appear here.',
    action: recruits && add,
  };
  const narrowing = Object.keys(filters).filter((name) => name !== 'sort');
  const isNarrowed = q || narrowing.length > 0;
  const noMatch: PromptProps = {
    icon: 'search-outline',
    title: 'Nobody matches',
    message: 'Try other words, or take off a filter.',
    action: {
      label: 'Clear filters',
      look: 'plain',
      onPress() {
        setSearch('');
        onFilter(Object.fromEntries(narrowing.map((name) => [name, undefined])));
      },
    },
  };
  const hasRows = Boolean(query.data?.length);
  const onChosen = { writes: true, disabled: chosen.length === 0 };
  const counts = total === undefined ? 'Hiring' : counted(total, 'person', 'people');
  return (
    <Page
      scroll={false}
      floating={recruits && !ticked && (hasRows || isNarrowed) ? <Button {...add} /> : undefined}
      footer={
        ticked && (
          <>
            <Button label="Reject" look="danger" {...onChosen} onPress={() => setMoving('reject')} />
            <Button label={`Move ${chosen.length}`} grow {...onChosen} onPress={() => setMoving('move')} />
          </>
        )
      }
    >
      <PagedList
        query={query}
        empty={isNarrowed ? noMatch : nobodyYet}
        header={
          <>
            <Headline
              kicker={ticked ? `${chosen.length} selected` : counts}
              title="Candidates"
              aside={
                recruits &&
                (hasRows || ticked) && (
                  <Button
                    label={ticked ? 'Done' : 'Select'}
                    look="plain"
                    small
                    onPress={() => setTicked(ticked ? undefined : [])}
                  />
                )
              }
            />
            <FilterBar filters={filters} onFilter={onFilter} search={search} onSearch={setSearch} />
            <RefusedNotes />
          </>
        }
      >
        {(row) => (
          <CandidateCard
            row={row}
            selected={ticked?.includes(row.application?.id ?? '')}
            onPress={ticked ? tick : openRecord}
          />
        )}
      </PagedList>
      {moving && (
        <MoveSheet
          applications={chosen}
          rejecting={moving === 'reject'}
          onMoved={() => setTicked(undefined)}
          onClose={() => setMoving(undefined)}
        />
      )}
    </Page>
  );
}
