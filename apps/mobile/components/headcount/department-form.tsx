import { departmentApi, departmentInputSchema, type Department } from '@hiring/shared/headcount';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, FormPage, MemberField, MoreMenu, NumberField, TextField } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { goBack } from '@/lib/navigation';
import { useAction } from '@/lib/queries';
import { showFailure } from '@/lib/toast';

function RemoveMenu({ department: { id, name } }: { department: Department }): ReactElement {
  const remove = useAction(departmentApi.remove, { done: 'Department removed' });

  async function onPress(): Promise<void> {
    const message = 'Its budget history and its approval policy go with it.';
    if (!(await confirm({ title: `Remove ${name}?`, message, yes: 'Remove', danger: true }))) return;
    await remove.run({ params: { id } }).then(() => router.dismissTo('/headcount'), showFailure);
  }

  return (
    <MoreMenu
      items={[{ label: 'Remove department', icon: 'trash-outline', danger: true, writes: true, onPress }]}
    />
  );
}

export function DepartmentForm({ department }: { department?: Department }): ReactElement {
  const form = useSchemaForm(departmentInputSchema, department ?? { name: '', approverId: null });
  const create = useAction(departmentApi.create, { done: 'Department added' });
  const update = useAction(departmentApi.update, { done: 'Saved' });
  return (
    <FormPage
      needs="administer"
      title={department ? 'Edit department' : 'New department'}
      actions={department && <RemoveMenu department={department} />}
      form={form}
      saveLabel={department ? 'Save' : 'Add department'}
      onSave={(body) =>
        (department ? update.run({ params: { id: department.id }, body }) : create.run({ body })).then(goBack)
      }
    >
      <Card>
        <TextField label="Name" kind="name" {...form.bind('name')} />
        <NumberField
          label="Budgeted seats"
          hint="The hires it may make in a plan year."
          {...form.bind('budgetHeadcount')}
        />
        {department && form.values.budgetHeadcount !== department.budgetHeadcount && (
          <TextField
            label="Reason for the change"
            hint="Optional. It is kept in the budget's history."
            {...form.bind('note')}
          />
        )}
        <MemberField
          label="Approver"
          none="The requester picks"
          hint="Decides its requests, unless an approval policy applies."
          {...form.bind('approverId')}
        />
      </Card>
    </FormPage>
  );
}
