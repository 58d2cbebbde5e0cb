import { dotted } from '@hiring/shared/format';
import { REQUISITION_STATUSES, requisitionApi } from '@hiring/shared/requisitions';
import { useState, type ReactElement } from 'react';
import { ListRow, Loaded, SearchField, Sheet, Txt } from '@/components/ui';
import { useSettled } from '@/lib/debounce';
import { retitled } from '@/lib/drafting/retitle';
import { useAction, useRead } from '@/lib/queries';

// A draft may have no description yet, and may be the very one that is being written.
const SUBMITTED = REQUISITION_STATUSES.filter((status) => status !== 'draft');

/** Picks an earlier requisition's description. The checks then point out whatever no longer fits. */
export function ReuseSheet({
  title: newTitle,
  onPick,
  onClose,
}: {
  title: string;
  onPick: (html: string) => void;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const earlier = useRead(
    requisitionApi.list,
    { query: { q: useSettled(search), status: SUBMITTED } },
    { keepPrevious: true },
  );
  const read = useAction(requisitionApi.read, { refresh: false });

  async function pick(id: string): Promise<void> {
    const requisition = await read.press({ params: { id } });
    if (requisition) onPick(retitled(requisition.descriptionHtml, requisition.title, newTitle));
  }

  return (
    <Sheet title="Reuse a description" onClose={onClose}>
      <SearchField value={search} onChange={setSearch} placeholder="Title or location" />
      <Loaded query={earlier}>
        {({ items }) =>
          items.length === 0 ? (
            <Txt color="quiet">No earlier requisition was found. An outline is a quick way to start.</Txt>
          ) : (
            items.map(({ id, title, departmentName, location }) => (
              <ListRow
                key={id}
                title={title}
                detail={dotted(departmentName, location)}
                disabled={read.busy}
                onPress={() => pick(id)}
              />
            ))
          )
        }
      </Loaded>
    </Sheet>
  );
}
