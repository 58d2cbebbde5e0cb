import { questionnaireApi } from '@hiring/shared/questionnaires';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { QuestionnaireBuilder } from '@/components/questionnaires/questionnaire-builder';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function QuestionnaireRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded title="Questionnaire" query={useRead(questionnaireApi.read, { params: { id } }, { fresh: true })}>
      {(questionnaire) => <QuestionnaireBuilder saved={questionnaire} />}
    </Loaded>
  );
}
