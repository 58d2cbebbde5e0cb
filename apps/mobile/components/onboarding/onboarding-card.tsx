import { onboardingApi, type OnboardingTask } from '@hiring/shared/onboarding';
import { useState, type ReactElement } from 'react';
import { Badge, Button, Card, Column, Loaded, Txt } from '@/components/ui';
import { useAction, useRead } from '@/lib/queries';
import { TaskRow } from './task-row';
import { TaskSheet } from './task-sheet';

/** One hire's onboarding, from the button that starts it to its last task. */
export function OnboardingCard({ applicationId }: { applicationId: string }): ReactElement {
  const params = { id: applicationId };
  const start = useAction(onboardingApi.start, { done: 'Onboarding started' });
  const [open, setOpen] = useState<{ task?: OnboardingTask }>();

  return (
    <Loaded query={useRead(onboardingApi.read, { params })}>
      {({ items, started, actions }) => {
        const done = items.filter((task) => task.done).length;
        return (
          <Card
            title="Onboarding"
            aside={
              items.length > 0 && (
                <Badge
                  label={`${done} of ${items.length} done`}
                  tone={done === items.length ? 'good' : 'action'}
                />
              )
            }
          >
            {items.length === 0 ? (
              <Txt color="quiet">
                {started
                  ? 'There are no tasks for you here.'
                  : "Starting it hands out the tasks on your company's checklist."}
              </Txt>
            ) : (
              <Column gap={0}>
                {items.map((task) => (
                  <TaskRow key={task.id} task={task} about="ownerName" onEdit={() => setOpen({ task })} />
                ))}
              </Column>
            )}
            {actions.includes('start') && (
              <Button
                label="Start onboarding"
                writes
                busy={start.busy}
                onPress={() => start.press({ params })}
              />
            )}
            {actions.includes('add') && (
              <Button label="Add a task" icon="add" look="plain" small writes onPress={() => setOpen({})} />
            )}
            {open && (
              <TaskSheet applicationId={applicationId} task={open.task} onClose={() => setOpen(undefined)} />
            )}
          </Card>
        );
      }}
    </Loaded>
  );
}
