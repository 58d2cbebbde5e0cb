import { departmentApi } from '@hiring/shared/headcount';
import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { DepartmentForm } from '@/components/headcount/department-form';
import { Loaded } from '@/components/ui';
import { useRead } from '@/lib/queries';

export default function EditDepartmentRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useRead(departmentApi.read, { params: { id } }, { fresh: true })} title="Edit department">
      {(department) => <DepartmentForm department={department} />}
    </Loaded>
  );
}
