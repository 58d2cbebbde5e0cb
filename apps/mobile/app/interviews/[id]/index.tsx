import { interviewApi } from '@hiring/shared/interviews';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InterviewScreen } from '@/components/interviews/interview-screen';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function InterviewRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded title="Interview" query={useRead(interviewApi.read, { params: { id } })}>
      {(interview) => <InterviewScreen interview={interview} />}
    </Loaded>
  );
}
