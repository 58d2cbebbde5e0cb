import { applicationApi, candidateApi, candidateSearchApi } from '@hiring/shared/candidates';
import type { Candidate, CandidateRow } from '@hiring/shared/candidates';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { useRequisitionOptions } from '@/components/requisitions/requisition-field';
import { ListRow, Loaded, MoreMenu, OptionSheet, RowsCard, SearchField, Sheet, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSettled } from '@/lib/debounce';
import { useAction, useRead } from '@/lib/queries';

interface RecordSheetProps {
  candidate: Candidate;
  onClose: () => void;
}

export function ApplySheet({ candidate, onClose }: RecordSheetProps): ReactElement {
  const { press } = useAction(applicationApi.create, { done: 'Added to the requisition' });
  const options = useRequisitionOptions(['open', 'on_hold', 'approved']).filter(
    ({ value }) => !candidate.applications.some(({ requisitionId }) => requisitionId === value),
  );
  async function apply(requisitionId: string): Promise<void> {
    onClose();
    const application = await press({ body: { candidateId: candidate.id, requisitionId } });
    if (application) router.setParams({ applicationId: application.id });
  }
  return (
    <OptionSheet
      title="Add to a requisition"
      options={options}
      chosen={[]}
      onPick={(id) => void apply(id)}
      onClose={onClose}
    />
  );
}

function MergeSheet({ candidate, onClose }: RecordSheetProps): ReactElement {
  const [search, setSearch] = useState(candidate.name);
  const query = useRead(
    candidateSearchApi.list,
    { query: { q: useSettled(search.trim()), limit: 8 } },
    { fresh: true, keepPrevious: true },
  );
  const { press, busy } = useAction(candidateApi.merge, { done: 'Records merged' });

  async function merge({ id, name, email }: CandidateRow): Promise<void> {
    const message = `Everything on the record of ${name} (${email}) moves to this one. A merge cannot be undone.`;
    if (!(await confirm({ title: 'Merge the records?', message, yes: 'Merge' }))) return;
    if (await press({ params: { id: candidate.id }, body: { duplicateId: id } })) onClose();
  }
  return (
    <Sheet title="Merge a duplicate" onClose={onClose}>
      <SearchField
        value={search}
        onChange={setSearch}
        maxLength={200}
        placeholder="Name or email of the other record"
      />
      <Loaded query={query}>
        {({ items }) => {
          const others = items.filter(({ id }) => id !== candidate.id);
          if (others.length === 0) return <Txt>No other record matches. Try another name or email.</Txt>;
          return (
            <RowsCard>
              {others.map((row) => (
                <ListRow
                  key={row.id}
                  title={row.name}
                  detail={row.email}
                  disabled={busy}
                  onPress={() => merge(row)}
                />
              ))}
            </RowsCard>
          );
        }}
      </Loaded>
    </Sheet>
  );
}

interface RecordMenuProps {
  candidate: Candidate;
  applicationId?: string;
  onApply: () => void;
}

export function RecordMenu({ candidate, applicationId, onApply }: RecordMenuProps): ReactElement | null {
  const [merging, setMerging] = useState(false);
  const { id, actions } = candidate;
  if (actions.every((action) => action === 'note')) return null;
  return (
    <>
      <MoreMenu
        items={[
          actions.includes('email') && {
            label: 'Write an email',
            icon: 'mail-outline',
            writes: true,
            onPress: () =>
              router.push({ pathname: '/emails/new', params: { candidateId: id, applicationId } }),
          },
          actions.includes('edit') && {
            label: 'Edit details',
            icon: 'create-outline',
            writes: true,
            onPress: () => router.push(`/candidates/${id}/edit`),
          },
          actions.includes('apply') && {
            label: 'Add to a requisition',
            icon: 'briefcase-outline',
            writes: true,
            onPress: onApply,
          },
          actions.includes('merge') && {
            label: 'Merge a duplicate',
            icon: 'git-merge-outline',
            writes: true,
            onPress: () => setMerging(true),
          },
          actions.includes('request_deletion') && {
            label: 'Request deletion',
            icon: 'trash-outline',
            danger: true,
            writes: true,
            onPress: () => router.push(`/settings/deletion/new?candidateId=${id}`),
          },
        ]}
      />
      {merging && <MergeSheet candidate={candidate} onClose={() => setMerging(false)} />}
    </>
  );
}
