import type { ReactElement } from 'react';
import { QuestionnaireBuilder } from '@/components/questionnaires/questionnaire-builder';

export default function NewQuestionnaireRoute(): ReactElement {
  return <QuestionnaireBuilder />;
}
