import { deletionApi, type DeletionRequest } from '@hiring/shared/deletion';
import { dotted, formatAge, formatIn } from '@hiring/shared/format';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Badge, Button, Card, Notice, Row, Txt } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';
import { WHAT_GOES } from './what-goes';

const SIGNED_OFFER = 'A signed offer goes with it. Download it first if the employment file needs it.';

export function DeletionCard({ request }: { request: DeletionRequest }): ReactElement {
  const { timeZone } = useMe();
  const { id, name, memberId, requestedByName, completedByName, at, dueAt, doneAt, signedOfferIds, actions } =
    request;
  const complete = useAction(deletionApi.complete, { done: 'The data is deleted' });
  const withdraw = useAction(deletionApi.withdraw, { done: 'Request taken back' });
  const kind = memberId ? 'member' : 'candidate';

  async function deleteNow(): Promise<void> {
    const message = [WHAT_GOES[kind], signedOfferIds.length > 0 && SIGNED_OFFER].filter(Boolean).join('\n\n');
    const sure = await confirm({
      title: `Delete ${name}'s data?`,
      message,
      yes: 'Delete for good',
      danger: true,
    });
    if (sure) await complete.press({ params: { id } });
  }

  const state = doneAt ? (
    <Badge label="Done" tone="good" />
  ) : (
    <Badge label={`Due ${formatIn(dueAt, timeZone, 'd MMM')}`} tone="waiting" />
  );
  return (
    <Card title={name} aside={state}>
      <Txt kind="quiet">
        {dotted(
          memberId ? 'Member' : 'Candidate',
          `asked by ${requestedByName ?? 'the applicant'}`,
          formatAge(at, timeZone),
        )}
      </Txt>
      {doneAt && (
        <Txt kind="quiet">
          {dotted(
            completedByName ? `Deleted by ${completedByName}` : 'Deleted when it fell due',
            formatAge(doneAt, timeZone),
          )}
        </Txt>
      )}
      {signedOfferIds.length > 0 && (
        <Notice tone="waiting" message={SIGNED_OFFER}>
          {signedOfferIds.map((offerId) => (
            <Button
              key={offerId}
              label="Open the signed offer"
              look="plain"
              small
              onPress={() => router.push(`/offers/${offerId}`)}
            />
          ))}
        </Notice>
      )}
      {actions.length > 0 && (
        <Row wrap>
          {actions.includes('withdraw') && (
            <Button
              label="Take back"
              look="plain"
              small
              writes
              busy={withdraw.busy}
              onPress={() => withdraw.press({ params: { id } })}
            />
          )}
          {actions.includes('complete') && (
            <Button label="Delete now" look="danger" small writes busy={complete.busy} onPress={deleteNow} />
          )}
        </Row>
      )}
    </Card>
  );
}
