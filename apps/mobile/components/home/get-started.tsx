import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Card, Column, Icon, ListRow, Meter, Txt } from '@/components/ui';
import { useFirstSteps } from '@/lib/first-steps';

/** Leads a new company's admin to its first open job. Only the next step explains itself. */
export function GetStarted(): ReactElement | null {
  const steps = useFirstSteps();
  if (!steps) return null;
  const done = steps.filter(({ isDone }) => isDone).length;
  const next = steps.find(({ isDone }) => !isDone);
  const progress = `${done} of ${steps.length} done`;
  return (
    <Card accent title="Get started" aside={<Txt kind="quiet">{progress}</Txt>} style={{ paddingBottom: 4 }}>
      <Meter parts={[{ value: done, color: 'good' }]} total={steps.length} label={progress} />
      <Column gap={0}>
        {steps.map((step) => (
          <ListRow
            key={step.title}
            title={step.title}
            detail={step.isDone ? 'Done' : step === next ? step.detail : undefined}
            lead={
              <Icon
                name={
                  step.isDone
                    ? 'checkmark-circle'
                    : step === next
                      ? 'arrow-forward-circle'
                      : 'ellipse-outline'
                }
                color={step.isDone ? 'good' : step === next ? 'action' : 'quiet'}
                size={26}
              />
            }
            onPress={step.isDone ? undefined : () => router.navigate(step.path)}
          />
        ))}
      </Column>
    </Card>
  );
}
