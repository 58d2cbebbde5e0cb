import { noteSchema, remarkSchema } from '@hiring/shared/requisitions';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { Button, Sheet, TextField } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';

interface NoteSheetProps {
  title: string;
  label: string;
  required?: boolean;
  yes: string;
  disabled?: boolean;
  onConfirm: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a step that goes into the history with a few words. */
export function NoteSheet({
  title,
  label,
  required,
  yes,
  disabled,
  onConfirm,
  onClose,
  children,
}: NoteSheetProps): ReactElement {
  const form = useSchemaForm(z.object({ note: required ? noteSchema : remarkSchema }), { note: '' });
  async function leave(): Promise<void> {
    if (
      !form.unsaved ||
      (await confirm({ title: 'Discard what you wrote?', yes: 'Discard', no: 'Keep writing' }))
    )
      onClose();
  }
  return (
    <Sheet
      title={title}
      onClose={() => void leave()}
      footer={
        <Button
          label={yes}
          grow
          writes
          disabled={disabled}
          busy={form.busy}
          onPress={form.submit(({ note }) => onConfirm(note))}
        />
      }
    >
      {children}
      <TextField label={label} hint={required ? undefined : 'Optional'} multiline {...form.bind('note')} />
    </Sheet>
  );
}
