import { applicationApi, stageApi } from '@hiring/shared/candidates';
import type { Offer } from '@hiring/shared/offers';
import type { ReactElement } from 'react';
import { Button } from '@/components/ui';
import { useAction, useRead } from '@/lib/queries';

export function HireButton({ offer }: { offer: Offer }): ReactElement {
  const stageId = useRead(stageApi.list).data?.items.find(({ kind }) => kind === 'hired')?.id;
  const move = useAction(applicationApi.move, { done: `${offer.candidateName} is hired` });
  return (
    <Button
      label="Mark as hired"
      icon="checkmark"
      grow
      writes
      busy={move.busy}
      disabled={!stageId}
      onPress={() => stageId && move.press({ params: { id: offer.applicationId }, body: { stageId } })}
    />
  );
}
