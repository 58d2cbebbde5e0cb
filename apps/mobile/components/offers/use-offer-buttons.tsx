import { awaitsSignature, offerApi, type Offer, type OfferAction } from '@hiring/shared/offers';
import { router } from 'expo-router';
import { useState, type ReactElement, type ReactNode } from 'react';
import { DecisionBar } from '@/components/approvals/decision-bar';
import { Button, type IconName, type MenuItem } from '@/components/ui';
import { confirm } from '@/lib/confirm';
import { useAction } from '@/lib/queries';
import { HireButton } from './hire-button';
import {
  ApprovalSheet,
  CountersignSheet,
  ExtendSheet,
  ResendSheet,
  SendSheet,
  VoidSheet,
  WithdrawSheet,
} from './offer-sheets';
import type { OfferSheetProps } from './offer-sheets';

/** In the order in which they claim the bottom bar. The rest go into the menu. */
const IN_BAR: OfferAction[] = [
  'send',
  'countersign',
  'request_countersignature',
  'request_approval',
  'edit',
  'extend',
  'revise',
];

interface OfferButtons {
  footer: ReactNode;
  menu: MenuItem[];
  sheet: ReactNode;
}

/** Draws an offer's `actions`. Sending and countersigning happen only where the server's PDF is on screen. */
export function useOfferButtons(offer: Offer, { showsLetter }: { showsLetter: boolean }): OfferButtons {
  const { id, actions, revision, review } = offer;
  const params = { id };
  const [open, setOpen] = useState<{ Form: (props: OfferSheetProps) => ReactElement }>();
  const askSignature = useAction(offerApi.requestCountersignature, { done: 'The admins have been asked' });
  const approve = useAction(offerApi.approve, { done: 'Your approval is recorded' });
  const reject = useAction(offerApi.reject, { done: 'Your rejection is recorded' });
  const discard = useAction(offerApi.withdraw, { done: 'Draft discarded' });

  const item = (label: string, icon: IconName, onPress: () => unknown, danger = false): MenuItem => ({
    ...{ label, icon, onPress, danger },
    writes: true,
  });
  const edit = (): void => router.push(`/offers/${id}/edit`);
  const preview = (): void => router.push(`/offers/${id}/letter`);
  const askToDiscard = async (): Promise<unknown> =>
    (await confirm({ title: 'Discard this draft?', yes: 'Discard', danger: true })) &&
    discard.press({ params, body: {} });

  const items: Partial<Record<OfferAction, MenuItem>> = {
    send: showsLetter
      ? item('Send for signature', 'send', () => setOpen({ Form: SendSheet }))
      : item('Preview and send', 'document-text', preview),
    countersign: showsLetter
      ? item('Countersign', 'create', () => setOpen({ Form: CountersignSheet }))
      : item('Read and countersign', 'document-text', preview),
    request_countersignature: item('Ask an admin to sign', 'create', () => askSignature.press({ params })),
    request_approval: item('Request approval', 'checkmark-done', () => setOpen({ Form: ApprovalSheet })),
    edit: item('Edit', 'pencil', edit),
    extend: item('Extend', 'time', () => setOpen({ Form: ExtendSheet })),
    revise: item('Revise', 'pencil', edit),
    resend: item('Send again', 'mail', () => setOpen({ Form: ResendSheet })),
    withdraw: item('Withdraw', 'close-circle', () => setOpen({ Form: WithdrawSheet }), true),
    discard: item('Discard the draft', 'trash', askToDiscard, true),
    void: item('Record as void', 'ban', () => setOpen({ Form: VoidSheet }), true),
  };

  const decides = review && actions.includes('approve');
  const inBar = decides ? [] : IN_BAR.filter((action) => actions.includes(action)).slice(0, 2);
  const [main, second] = inBar.map((action) => items[action]);

  // While it waits on someone else, no button is the next step.
  const isWaiting =
    awaitsSignature(offer.status) || (offer.status === 'draft' && offer.approval === 'pending');

  function footer(): ReactNode {
    if (decides) {
      return (
        <DecisionBar
          approval={review}
          onApprove={() => approve.run({ params, body: { revision } })}
          onReject={(reason) => reject.run({ params, body: { revision, reason } })}
        />
      );
    }
    if (actions.includes('mark_hired')) return <HireButton offer={offer} />;
    return (
      main && (
        <>
          {second && (
            <Button label={second.label} look="plain" grow={isWaiting} writes onPress={second.onPress} />
          )}
          <Button
            {...main}
            {...(isWaiting && { look: 'plain', icon: undefined })}
            grow
            busy={askSignature.busy}
          />
        </>
      )
    );
  }

  return {
    footer: footer(),
    menu: actions.flatMap((action) => (inBar.includes(action) ? [] : (items[action] ?? []))),
    sheet: open && <open.Form offer={offer} onClose={() => setOpen(undefined)} />,
  };
}
