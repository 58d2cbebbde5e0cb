import type { ReactElement } from 'react';
import { Badge, Button, Card, Notice, Row, Txt } from '@/components/ui';
import { copyText } from '@/lib/clipboard';
import { confirm } from '@/lib/confirm';
import { discardNote, requeueNote, type QueuedNote } from '@/lib/notes/note-queue';
import { useUnsentNotes } from '@/lib/notes/use-notes';

function UnsentNote({ note }: { note: QueuedNote }): ReactElement {
  const { refusal, body, candidateName } = note;
  async function discard(): Promise<void> {
    if (await confirm({ title: 'Discard this note?', yes: 'Discard', no: 'Keep it', danger: true }))
      await discardNote(note);
  }
  return (
    <Card
      title={refusal ? `Note on ${candidateName}` : 'Note'}
      aside={
        refusal ? (
          <Badge label="Not saved" tone="bad" />
        ) : (
          <Badge label="Waiting to send" tone="waiting" icon="time-outline" />
        )
      }
    >
      <Txt selectable>{body}</Txt>
      {refusal && (
        <>
          <Notice tone="bad" message={refusal} />
          <Row wrap>
            <Button label="Send again" look="plain" small onPress={() => requeueNote(note)} />
            <Button label="Copy" look="plain" small onPress={() => copyText(body)} />
            <Button label="Discard" look="danger" small onPress={discard} />
          </Row>
        </>
      )}
    </Card>
  );
}

/** Shown over the list, since the record that a note was for may be gone. */
export function RefusedNotes(): ReactElement[] {
  return useUnsentNotes()
    .filter(({ refusal }) => refusal)
    .map((note) => <UnsentNote key={note.id} note={note} />);
}

export function UnsentNotesOn({ candidateId }: { candidateId: string }): ReactElement[] {
  return useUnsentNotes()
    .filter((note) => note.candidateId === candidateId)
    .reverse()
    .map((note) => <UnsentNote key={note.id} note={note} />);
}
