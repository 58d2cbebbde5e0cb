import { dotted } from '@hiring/shared/format';
import { requisitionApi } from '@hiring/shared/requisitions';
import { isBlank } from '@hiring/shared/rich-text';
import { useState, type ReactElement } from 'react';
import { ListRow, Loaded, SearchField, Sheet, Txt } from '@/components/ui';
import { useSettled } from '@/lib/debounce';
import { useAction, useRead } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

/** Picks an earlier requisition's description. The checks then point out whatever no longer fits. */
export function ReuseSheet({
  onPick,
  onClose,
}: {
  onPick: (html: string) => void;
  onClose: () => void;
}): ReactElement {
  const [search, setSearch] = useState('');
  const earlier = useRead(requisitionApi.list, { query: { q: useSettled(search) } }, { keepPrevious: true });
  const read = useAction(requisitionApi.read, { refresh: false });

  async function pick(id: string): Promise<void> {
    const requisition = await read.press({ params: { id } });
    if (!requisition) return;
    if (isBlank(requisition.descriptionHtml)) showFailure('That requisition has no description yet.');
    else onPick(requisition.descriptionHtml);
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
