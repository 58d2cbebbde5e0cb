import { isRefusal } from '@hiring/shared/api';
import { questionnaireApi } from '@hiring/shared/questionnaires';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { AnswerForm } from '@/components/questionnaire/answer-form';
import { Panel, Shell } from '@/components/ui/shell';
import { serverApi } from '@/lib/server-api';

export const metadata: Metadata = { title: 'Questions for you', robots: { index: false } };

export default async function QuestionnaireRoute({
  params,
}: {
  params: Promise<{ token: string }>;
}): Promise<ReactElement> {
  const { token } = await params;
  const page = await serverApi.call(questionnaireApi.open, { params: { token } }).catch((error: unknown) => {
    if (!isRefusal(error, 'link_dead')) throw error;
  });
  if (!page) {
    return (
      <Shell title="This link no longer works">
        <Panel>Check that the whole address was copied, or reply to the email to ask for a new link.</Panel>
      </Shell>
    );
  }
  return <AnswerForm token={token} page={page} />;
}
