import { coverApi, type Cover } from '@hiring/shared/approvals';
import { formatDay } from '@hiring/shared/format';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Row, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useAction } from '@/lib/queries';

export function CoverCard({ cover }: { cover: Cover }): ReactElement {
  const { id, memberName, delegateName, firstDay, lastDay, inForce, actions } = cover;
  const remove = useAction(coverApi.remove, { done: 'Cover ended' });

  async function end(): Promise<void> {
    const message = `Approvals go to ${memberName} again.`;
    if (await confirm({ title: 'End this cover?', message, yes: 'End cover' }))
      await remove.press({ params: { id } });
  }

  return (
    <Card
      title={`${delegateName} for ${memberName}`}
      aside={<Badge label={inForce ? 'In force' : 'Coming'} tone={inForce ? 'good' : 'quiet'} />}
    >
      <Row>
        <Txt grow>{`${formatDay(firstDay, 'd MMM')} to ${formatDay(lastDay, 'd MMM yyyy')}`}</Txt>
        {actions.includes('end') && (
          <Button label="End cover" look="plain" small writes busy={remove.busy} onPress={end} />
        )}
      </Row>
    </Card>
  );
}
