import { counted } from '@hiring/shared/format';
import { DAYS_TO_ANSWER, questionnaireApi } from '@hiring/shared/questionnaires';
import { addDays } from 'date-fns/addDays';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Button, ChipField, Column, ListRow, Loaded, Sheet } from '@/components/ui';
import { useAction, useAll } from '@/lib/queries';

const PERIODS = [3, 7, DAYS_TO_ANSWER, 30].map((value) => ({ value, label: `${value} days` }));

export interface Recipient {
  candidateId: string;
  candidateName: string;
  applicationId?: string;
}

export function SendSheet({
  candidateName,
  onClose,
  ...about
}: Recipient & { onClose: () => void }): ReactElement {
  const query = useAll(questionnaireApi.list);
  const [picked, setPicked] = useState<string>();
  const [days, setDays] = useState(DAYS_TO_ANSWER);
  const send = useAction(questionnaireApi.send);
  const chosenId = picked ?? query.data?.[0]?.id;

  async function sendNow(id: string): Promise<void> {
    const body = { ...about, expiresAt: addDays(new Date(), days).toISOString() };
    if (await send.press({ params: { id }, body })) onClose();
  }
  function build(): void {
    onClose();
    router.push('/questionnaires/new');
  }

  return (
    <Sheet
      title={`Send to ${candidateName}`}
      onClose={onClose}
      footer={
        chosenId && (
          <Button
            label="Email the link"
            icon="send"
            grow
            writes
            busy={send.busy}
            onPress={() => sendNow(chosenId)}
          />
        )
      }
    >
      <Loaded
        query={query}
        empty={{
          icon: 'list-outline',
          title: 'No questionnaires yet',
          action: { label: 'New questionnaire', onPress: build },
        }}
      >
        {(questionnaires) => (
          <>
            <Column gap={0}>
              {questionnaires.map(({ id, title, questions }) => (
                <ListRow
                  key={id}
                  title={title}
                  detail={counted(questions.length, 'question')}
                  chosen={id === chosenId}
                  onPress={() => setPicked(id)}
                />
              ))}
            </Column>
            <ChipField label="Time to answer" options={PERIODS} value={days} onChange={setDays} />
          </>
        )}
      </Loaded>
    </Sheet>
  );
}
