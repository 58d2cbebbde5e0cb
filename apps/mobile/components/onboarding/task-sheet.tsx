import { dayIn } from '@hiring/shared/format';
import { onboardingApi, taskDetailsSchema, type OnboardingTask } from '@hiring/shared/onboarding';
import type { ReactElement } from 'react';
import { DateField, FormSheet, MemberField, TextField } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

interface TaskSheetProps {
  applicationId: string;
  task?: OnboardingTask;
  onClose: () => void;
}

export function TaskSheet({ applicationId, task, onClose }: TaskSheetProps): ReactElement {
  const me = useMe();
  const form = useSchemaForm(
    taskDetailsSchema,
    task ?? { title: '', ownerId: me.id, due: dayIn(new Date(), me.timeZone) },
  );
  const add = useAction(onboardingApi.add);
  const update = useAction(onboardingApi.update);
  const remove = useAction(onboardingApi.remove);

  const save = form.submit(async (body) => {
    await (task
      ? update.run({ params: { id: task.id }, body })
      : add.run({ body: { ...body, applicationId } }));
    onClose();
  });

  async function removeTask(id: string): Promise<void> {
    if (!(await confirm({ title: 'Remove this task?', yes: 'Remove', danger: true }))) return;
    await remove.press({ params: { id } });
    onClose();
  }

  return (
    <FormSheet
      title={task ? 'Edit task' : 'New task'}
      action={{ label: 'Save task', onPress: save }}
      other={
        task && { label: 'Remove', look: 'danger', busy: remove.busy, onPress: () => removeTask(task.id) }
      }
      {...{ form, onClose }}
    >
      <TextField label="Task" {...form.bind('title')} />
      <MemberField label="Owner" {...form.bind('ownerId')} />
      <DateField label="Due" {...form.bind('due')} />
    </FormSheet>
  );
}
