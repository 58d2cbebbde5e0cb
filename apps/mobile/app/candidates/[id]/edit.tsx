import { candidateApi } from '@hiring/shared/candidates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { EditCandidateForm } from '@/components/candidates/edit-candidate';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function EditCandidateRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useRead(candidateApi.read, { params: { id } })} title="Edit details">
      {(candidate) => <EditCandidateForm candidate={candidate} />}
    </Loaded>
  );
}
