import { dayIn, dotted } from '@hiring/shared/format';
import { describeDue, onboardingApi, type OnboardingTask } from '@hiring/shared/onboarding';
import type { ReactElement } from 'react';
import { Column, Icon, IconButton, Row, Tap, Txt } from '@/components/ui';
import { useMe } from '@/lib/me';
import { useOnline } from '@/lib/online';
import { useAction } from '@/lib/queries';
import { space } from '@/lib/theme';

interface TaskRowProps {
  task: OnboardingTask;
  /** Whose name stands under the title. */
  about: 'ownerName' | 'candidateName';
  onTicked?: (task: OnboardingTask) => void;
  onEdit?: () => void;
}

export function TaskRow({ task, about, onTicked, onEdit }: TaskRowProps): ReactElement {
  const today = dayIn(new Date(), useMe().timeZone);
  const online = useOnline();
  const update = useAction(onboardingApi.update);
  const { id, title, due, done } = task;

  async function tick(): Promise<void> {
    const ticked = await update.press({ params: { id }, body: { done: !done } });
    if (ticked) onTicked?.(ticked);
  }

  return (
    <Row gap={0}>
      <Tap
        role="checkbox"
        aria-checked={done}
        aria-label={title}
        disabled={!online || update.busy}
        onPress={() => void tick()}
        style={{
          flex: 1,
          flexDirection: 'row',
          alignItems: 'center',
          gap: space.gap,
          minHeight: 56,
          paddingVertical: space.sm,
        }}
      >
        <Icon
          name={done ? 'checkmark-circle' : 'ellipse-outline'}
          color={done ? 'good' : 'quiet'}
          size={26}
        />
        <Column gap={0} grow>
          <Txt kind="strong" color={done ? 'quiet' : 'title'}>
            {title}
          </Txt>
          <Txt kind="quiet" color={!done && due < today ? 'bad' : 'quiet'}>
            {dotted(task[about], done ? 'done' : describeDue(due, today))}
          </Txt>
        </Column>
      </Tap>
      {onEdit && task.actions.includes('edit') && (
        <IconButton icon="create-outline" label={`Edit ${title}`} writes onPress={onEdit} />
      )}
    </Row>
  );
}
