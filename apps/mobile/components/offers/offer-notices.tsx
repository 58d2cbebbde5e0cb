import { DELIVERY_LABELS } from '@hiring/shared/mail';
import type { Offer } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { Button, DeliveryNotice, Notice, Row, Txt } from '@/components/ui';

const NO_MAIL = `${DELIVERY_LABELS.not_set_up}. Whoever runs the server can pass the link on from its outbox.`;

/** What holds an offer up, or what became of it. */
export function OfferNotices({ offer }: { offer: Offer }): ReactElement {
  const { approval, approvalReasons, problems, nextId } = offer;
  const needsApproval = approvalReasons.length > 0 && approval !== 'approved';
  const isWaiting = offer.status === 'draft' && approval === 'pending';
  const asking = offer.events.findLast(({ kind }) => kind === 'approval_asked');
  const refusal =
    approval === 'rejected' &&
    offer.status === 'draft' &&
    offer.events.findLast(({ kind }) => kind === 'rejected');
  const ending = offer.events.findLast(({ kind }) => ['declined', 'withdrawn', 'voided'].includes(kind));
  return (
    <>
      {problems.length > 0 && <Notice tone="bad" message={problems.join('\n')} />}
      {isWaiting && (
        <Notice tone="waiting" message="Waiting for approval">
          <Txt selectable>{asking?.note}</Txt>
        </Notice>
      )}
      {refusal && (
        <Notice tone="bad" message="Why it was not approved">
          <Txt selectable>{refusal.note}</Txt>
        </Notice>
      )}
      {needsApproval && !isWaiting && !refusal && (
        <Notice tone="waiting" message={`Needs approval before sending: ${approvalReasons.join('; ')}.`} />
      )}
      {offer.needsCountersignature && !needsApproval && (
        <Notice message="An admin signs this letter for the company before it is sent." />
      )}
      {offer.delivery !== 'not_set_up' && <DeliveryNotice delivery={offer.delivery} />}
      {offer.delivery === 'not_set_up' && offer.status === 'sent' && (
        <Notice tone="waiting" message={NO_MAIL} />
      )}
      {ending?.note && <Notice tone="quiet" message={`Reason: ${ending.note}`} />}
      {nextId && (
        <Notice message="A newer version has replaced this one.">
          <Row>
            <Button
              label="Open the newer version"
              look="link"
              onPress={() => router.replace(`/offers/${nextId}`)}
            />
          </Row>
        </Notice>
      )}
    </>
  );
}
