import { candidateApi } from '@hiring/shared/candidates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EmailForm } from '@/components/correspondence/email-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function NewEmailRoute(): ReactElement {
  const { candidateId, applicationId } = useLocalSearchParams<{
    candidateId: string;
    applicationId?: string;
  }>();
  return (
    <Loaded title="New email" query={useRead(candidateApi.read, { params: { id: candidateId } })}>
      {(candidate) => <EmailForm candidate={candidate} applicationId={applicationId || null} />}
    </Loaded>
  );
}
