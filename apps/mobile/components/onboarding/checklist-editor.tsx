import { dotted } from '@hiring/shared/format';
import {
  checklistApi,
  checklistItemSchema,
  describeDueDays,
  isOwnerRole,
  OWNER_ROLE_LABELS,
} from '@hiring/shared/onboarding';
import type { ChecklistItem } from '@hiring/shared/onboarding';
import { useState, type ReactElement } from 'react';
import {
  Button,
  ChipField,
  ChoiceField,
  FormSheet,
  ListRow,
  NumberField,
  optionsOf,
  Page,
  RowsCard,
  TextField,
  Txt,
  useMemberOptions,
} from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMemberName } from '@/lib/members';
import { useAction } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

const SIDES = [
  { value: -1, label: 'Before the start' },
  { value: 1, label: 'After the start' },
];

interface ItemSheetProps {
  item?: ChecklistItem;
  /** Without an item, it removes this one. */
  onSave: (item?: ChecklistItem) => Promise<void>;
  onClose: () => void;
}

function ItemSheet({ item, onSave, onClose }: ItemSheetProps): ReactElement {
  const { title = '', owner = 'recruiter', dueDays = 0 } = item ?? {};
  const form = useSchemaForm(checklistItemSchema, { title, owner, dueDays: Math.abs(dueDays) });
  const [side, setSide] = useState(dueDays > 0 ? 1 : -1);
  const owners = [...optionsOf(OWNER_ROLE_LABELS), ...useMemberOptions([owner])];
  return (
    <FormSheet
      title={item ? 'Edit task' : 'New task'}
      action={{
        label: 'Save task',
        onPress: form.submit((next) => onSave({ ...next, dueDays: next.dueDays * side })),
      }}
      other={item && { label: 'Remove', look: 'danger', onPress: () => onSave().catch(showFailure) }}
      {...{ form, onClose }}
    >
      <TextField label="Task" {...form.bind('title')} />
      <ChoiceField label="Owner" options={owners} {...form.bind('owner')} />
      <NumberField label="Due" unit="days" hint="Use 0 for the first day." {...form.bind('dueDays')} />
      <ChipField label="When" options={SIDES} value={side} onChange={setSide} />
    </FormSheet>
  );
}

export function ChecklistEditor({ items }: { items: ChecklistItem[] }): ReactElement {
  const nameOf = useMemberName();
  const save = useAction(checklistApi.save, { done: 'Checklist saved' });
  // One past the end stands for a new item.
  const [open, setOpen] = useState<number>();

  async function replace(next?: ChecklistItem): Promise<void> {
    const changed = [...items.filter((_, index) => index !== open), ...(next ? [next] : [])];
    await save.run({ body: { items: changed.sort((a, b) => a.dueDays - b.dueDays) } });
    setOpen(undefined);
  }

  return (
    <Page
      title="Onboarding checklist"
      footer={<Button label="Add a task" icon="add" grow writes onPress={() => setOpen(items.length)} />}
    >
      <Txt kind="quiet">
        Each onboarding starts with these tasks. Changes do not affect those that have started.
      </Txt>
      <RowsCard>
        {items.map(({ title, owner, dueDays }, index) => (
          <ListRow
            key={index}
            title={title}
            detail={dotted(
              isOwnerRole(owner) ? OWNER_ROLE_LABELS[owner] : nameOf(owner),
              describeDueDays(dueDays),
            )}
            onPress={() => setOpen(index)}
          />
        ))}
      </RowsCard>
      {open !== undefined && (
        <ItemSheet item={items[open]} onSave={replace} onClose={() => setOpen(undefined)} />
      )}
    </Page>
  );
}
