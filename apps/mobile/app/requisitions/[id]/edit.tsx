import { requisitionApi } from '@hiring/shared/requisitions';
import { Redirect, useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { RequisitionEditor } from '@/components/requisitions/editor';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function EditRequisitionRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useRead(requisitionApi.read, { params: { id } })} title="Edit requisition">
      {(job) =>
        job.actions.includes('edit') ? (
          <RequisitionEditor job={job} />
        ) : (
          <Redirect href={`/requisitions/${id}`} />
        )
      }
    </Loaded>
  );
}
