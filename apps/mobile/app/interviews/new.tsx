import { applicationApi } from '@hiring/shared/candidates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { InterviewForm } from '@/components/interviews/interview-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function NewInterviewRoute(): ReactElement {
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  return (
    <Loaded
      title="Schedule interview"
      query={useRead(applicationApi.read, { params: { id: applicationId } })}
    >
      {(application) => <InterviewForm about={{ ...application, applicationId }} />}
    </Loaded>
  );
}
