import { candidateApi } from '@hiring/shared/candidates';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DeletionForm } from '@/components/deletion/deletion-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function NewDeletionRoute(): ReactElement {
  const { candidateId: id = '' } = useLocalSearchParams<{ candidateId?: string }>();
  const query = useRead(candidateApi.read, { params: { id } }, { enabled: Boolean(id) });
  if (!id) return <DeletionForm />;
  return (
    <Loaded query={query} title="Request deletion">
      {(candidate) => <DeletionForm candidate={candidate} />}
    </Loaded>
  );
}
