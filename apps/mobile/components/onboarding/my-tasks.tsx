import type { OnboardingTask } from '@hiring/shared/onboarding';
import { useState, type ReactElement } from 'react';
import { Prompt, RowsCard, Section } from '@/components/ui';
import { TaskRow } from './task-row';

/** Tasks ticked during this visit stay in view, so that a slip can be undone. */
export function MyTasks({ open }: { open: OnboardingTask[] }): ReactElement {
  const [ticked, setTicked] = useState<OnboardingTask[]>([]);
  const remember = (task: OnboardingTask): void =>
    setTicked((before) => [...before.filter(({ id }) => id !== task.id), ...(task.done ? [task] : [])]);
  const rows = (tasks: OnboardingTask[]): ReactElement => (
    <RowsCard>
      {tasks.map((task) => (
        <TaskRow key={task.id} task={task} about="candidateName" onTicked={remember} />
      ))}
    </RowsCard>
  );
  return (
    <>
      {open.length > 0 ? (
        rows(open)
      ) : (
        <Prompt
          icon="checkmark-done"
          tone="good"
          title="No open tasks"
          message="Onboarding tasks that are given to you appear here."
        />
      )}
      {ticked.length > 0 && <Section title="Just done">{rows(ticked)}</Section>}
    </>
  );
}
