import { isRefusal } from '@hiring/shared/api';
import { questionnaireApi } from '@hiring/shared/questionnaires';
import type { Metadata } from 'next';
import { notFound } from 'next/navigation';
import type { ReactElement } from 'react';
import { AnswerForm } from '../../../components/questionnaire/answer-form';
import { serverApi } from '../../../lib/server-api';

export const metadata: Metadata = { title: 'Questions for you', robots: { index: false } };

export default async function QuestionnaireRoute({
  params,
}: {
  params: Promise<{ token: string }>;
}): Promise<ReactElement> {
  const { token } = await params;
  const page = await serverApi.call(questionnaireApi.open, { params: { token } }).catch((error: unknown) => {
    if (isRefusal(error, 'link_dead')) notFound();
    throw error;
  });
  return <AnswerForm token={token} page={page} />;
}
