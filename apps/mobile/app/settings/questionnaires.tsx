import { counted } from '@hiring/shared/format';
import { questionnaireApi } from '@hiring/shared/questionnaires';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ListRow, Loaded, Page, RowsCard } from '@/components/ui';
import { useAll } from '@/lib/queries';

const create = {
  label: 'New questionnaire',
  writes: true,
  onPress: () => router.push('/questionnaires/new'),
};

export default function QuestionnairesRoute(): ReactElement {
  const query = useAll(questionnaireApi.list);
  const message = "Build one here, then send it from a candidate's record.";
  return (
    <Page
      title="Questionnaires"
      footer={Boolean(query.data?.length) && <Button {...create} icon="add" grow />}
    >
      <Loaded
        query={query}
        empty={{ icon: 'list-outline', title: 'No questionnaires yet', message, action: create }}
      >
        {(questionnaires) => (
          <RowsCard>
            {questionnaires.map(({ id, title, questions }) => (
              <ListRow
                key={id}
                icon="list-outline"
                title={title}
                detail={counted(questions.length, 'question')}
                onPress={() => router.push(`/questionnaires/${id}`)}
              />
            ))}
          </RowsCard>
        )}
      </Loaded>
    </Page>
  );
}
