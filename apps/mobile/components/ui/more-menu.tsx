import { useState, type ReactElement } from 'react';
import { useOnline } from '@/lib/online';
import { IconButton } from './button';
import type { IconName } from './icon';
import { Column } from './layout';
import { ListRow } from './list-row';
import { Sheet } from './sheet';

export interface MenuItem {
  label: string;
  icon: IconName;
  onPress: () => unknown;
  detail?: string;
  danger?: boolean;
  /** Disabled while offline. */
  writes?: boolean;
}

/** The "…" of a page's bar. False entries are left out. */
export function MoreMenu({
  items,
  label = 'More actions',
}: {
  items: (MenuItem | false)[];
  label?: string;
}): ReactElement | null {
  const [open, setOpen] = useState(false);
  const online = useOnline();
  const offered = items.filter((item) => item !== false);
  if (offered.length === 0) return null;
  return (
    <>
      <IconButton icon="ellipsis-horizontal" label={label} onPress={() => setOpen(true)} />
      {open && (
        <Sheet title={label} onClose={() => setOpen(false)}>
          <Column gap={0}>
            {offered.map(({ label: title, icon, detail, danger, writes, onPress }) => (
              <ListRow
                key={title}
                {...{ title, icon, detail }}
                tone={danger ? 'bad' : undefined}
                aside={null}
                disabled={writes && !online}
                onPress={() => {
                  setOpen(false);
                  return onPress();
                }}
              />
            ))}
          </Column>
        </Sheet>
      )}
    </>
  );
}
