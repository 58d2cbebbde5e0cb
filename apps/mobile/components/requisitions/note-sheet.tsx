import { noteSchema, remarkSchema } from '@hiring/shared/requisitions';
import type { ReactElement, ReactNode } from 'react';
import { z } from 'zod';
import { FormSheet, TextField } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';

interface NoteSheetProps {
  title: string;
  lead?: string;
  label: string;
  required?: boolean;
  yes: string;
  onConfirm: (note: string) => Promise<unknown>;
  onClose: () => void;
  children?: ReactNode;
}

/** Confirms a step that goes into the history with a few words. */
export function NoteSheet({
  label,
  required,
  yes,
  onConfirm,
  children,
  ...sheet
}: NoteSheetProps): ReactElement {
  const form = useSchemaForm(z.object({ note: required ? noteSchema : remarkSchema }), { note: '' });
  return (
    <FormSheet
      {...sheet}
      form={form}
      action={{ label: yes, onPress: form.submit(({ note }) => onConfirm(note)) }}
    >
      {children}
      <TextField label={label} hint={required ? undefined : 'Optional'} multiline {...form.bind('note')} />
    </FormSheet>
  );
}
