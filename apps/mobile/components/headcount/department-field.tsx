import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, ChoiceField, FieldFrame, Notice, type ChoiceProps } from '@/components/ui';
import { useDepartmentOptions, useDepartments } from '@/lib/headcount/departments';
import { useMe } from '@/lib/me';

type DepartmentFieldProps = Omit<ChoiceProps<string | null>, 'options' | 'label'>;

export function DepartmentField(field: DepartmentFieldProps): ReactElement {
  const options = useDepartmentOptions();
  const isAdmin = useMe().can('administer');
  if (useDepartments().data?.length !== 0)
    return <ChoiceField<string | null> label="Department" {...field} options={options} />;
  return (
    <FieldFrame label="Department" error={field.error}>
      {isAdmin ? (
        <Button
          label="Add the first department"
          icon="add"
          look="plain"
          small
          writes
          onPress={() => router.push('/headcount/new')}
        />
      ) : (
        <Notice
          tone="waiting"
          message="There are none yet. Ask an admin to add yours under Headcount. Your draft waits meanwhile."
        />
      )}
    </FieldFrame>
  );
}
