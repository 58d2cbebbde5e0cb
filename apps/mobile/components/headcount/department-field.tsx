import type { ReactElement } from 'react';
import { ChoiceField, type ChoiceProps, type Option } from '@/components/ui';
import { useDepartmentOptions, useDepartments } from '@/lib/headcount/departments';

type DepartmentFieldProps<Value> = Omit<ChoiceProps<Value>, 'options' | 'label'> & { label?: string };

export function DepartmentField<Value extends string | null | undefined>(
  field: DepartmentFieldProps<Value>,
): ReactElement {
  const options = useDepartmentOptions() as Option<Value>[];
  const hint =
    useDepartments().data?.length === 0
      ? 'There are none yet. An admin adds them under Headcount.'
      : field.hint;
  return <ChoiceField label="Department" {...field} hint={hint} options={options} />;
}
