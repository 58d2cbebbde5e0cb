import { noteSchema, type Note } from '@hiring/shared/candidates';
import { randomUUID } from 'expo-crypto';
import { useState, type ReactElement } from 'react';
import { Button, FormSheet, TextField, Toggle } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { queueNote } from '@/lib/notes/note-queue';
import { useOnline } from '@/lib/online';

interface NoteTarget {
  candidate: { id: string; name: string };
  application?: { id: string; requisitionTitle: string } | null;
  onSaved?: () => void;
}

function NoteForm({
  candidate,
  application,
  onSaved,
  onClose,
}: NoteTarget & { onClose: () => void }): ReactElement {
  const me = useMe();
  const form = useSchemaForm(noteSchema, { body: '', applicationId: application?.id ?? null });

  async function save({ body, applicationId = null }: Note): Promise<void> {
    const about = { candidateId: candidate.id, candidateName: candidate.name, applicationId };
    await queueNote({ id: randomUUID(), memberId: me.id, body, ...about });
    onSaved?.();
    onClose();
  }
  return (
    <FormSheet
      title={`Note on ${candidate.name}`}
      lead={
        useOnline()
          ? 'Only your team sees notes.'
          : 'It is kept on this device, and sent when you are back online.'
      }
      form={form}
      action={{ label: 'Save note', writes: false, onPress: form.submit(save) }}
      onClose={onClose}
    >
      <TextField label="Note" multiline autoFocus {...form.bind('body')} />
      {application && me.can('recruit') && (
        <Toggle
          label="Share with the hiring team"
          hint={`The hiring managers of ${application.requisitionTitle} can then read it.`}
          value={Boolean(form.values.applicationId)}
          onChange={(on) => form.setValue('applicationId', on ? application.id : null)}
        />
      )}
    </FormSheet>
  );
}

/** The one write that also works offline. */
export function AddNote({ isMain, ...target }: NoteTarget & { isMain: boolean }): ReactElement {
  const [writing, setWriting] = useState(false);
  return (
    <>
      <Button
        label="Add note"
        look={isMain ? 'main' : 'plain'}
        grow={isMain}
        onPress={() => setWriting(true)}
      />
      {writing && <NoteForm {...target} onClose={() => setWriting(false)} />}
    </>
  );
}
