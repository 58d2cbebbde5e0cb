import { interviewApi } from '@hiring/shared/interviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InterviewForm } from '@/components/interviews/interview-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function RescheduleRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded
      title="Reschedule interview"
      query={useRead(interviewApi.read, { params: { id } }, { fresh: true })}
    >
      {(interview) => <InterviewForm about={interview} interview={interview} />}
    </Loaded>
  );
}
