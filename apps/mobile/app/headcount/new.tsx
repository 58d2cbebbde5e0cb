import type { ReactElement } from 'react';
import { DepartmentForm } from '@/components/headcount/department-form';

export default function NewDepartmentRoute(): ReactElement {
  return <DepartmentForm />;
}
