import { interviewApi } from '@hiring/shared/interviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { FeedbackForm } from '@/components/interviews/feedback-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function FeedbackRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded title="Your feedback" query={useRead(interviewApi.read, { params: { id } }, { fresh: true })}>
      {(interview) => <FeedbackForm interview={interview} />}
    </Loaded>
  );
}
