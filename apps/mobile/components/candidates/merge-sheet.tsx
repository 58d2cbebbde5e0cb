import {
  candidateApi,
  candidateSearchApi,
  type Candidate,
  type CandidateRow,
} from '@hiring/shared/candidates';
import { dotted } from '@hiring/shared/format';
import { useState, type ReactElement } from 'react';
import { ListRow, Loaded, RowsCard, SearchField, Sheet, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSettled } from '@/lib/debounce';
import { useAction, useRead } from '@/lib/queries';

export function MergeSheet({
  candidate,
  onClose,
}: {
  candidate: Candidate;
  onClose: () => void;
}): ReactElement {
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
      <Txt>{`Choose the other record. Everything on it moves to this one, which keeps ${candidate.email}.`}</Txt>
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
                  detail={dotted(row.email, row.application?.requisitionTitle)}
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
