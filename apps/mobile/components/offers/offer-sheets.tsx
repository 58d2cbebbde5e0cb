import { formatInstant } from '@hiring/shared/format';
import { offerApi, suggestedExpiry, type Offer } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { FormSheet, InstantField, Notice, TextField, Toggle } from '@/components/ui';
import { useSchemaForm } from '@/lib/form';
import { useMe } from '@/lib/me';
import { useAction } from '@/lib/queries';

export interface OfferSheetProps {
  offer: Offer;
  onClose: () => void;
}

export function SendSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const { id, candidateName, candidateEmail } = offer;
  const form = useSchemaForm(offerApi.send.body, { message: '' });
  const send = useAction(offerApi.send, { done: 'Offer sent' });
  const onPress = form.submit(async ({ message }) => {
    await send.run({ params: { id }, body: { message, letterSha256: offer.letterSha256 ?? undefined } });
    onClose();
    router.dismissTo(`/offers/${id}`);
  });
  const deadline = formatInstant(offer.expiresAt, useMe().timeZone);
  return (
    <FormSheet
      title="Send for signature"
      lead={`${candidateName} gets a signing link at ${candidateEmail}. It works until ${deadline} time, and the letter can no longer be edited.`}
      action={{ label: 'Send', icon: 'send', onPress }}
      {...{ form, onClose }}
    >
      <TextField label="Personal message" hint="Optional" multiline {...form.bind('message')} />
    </FormSheet>
  );
}

export function ApprovalSheet({ offer: { id, approvalReasons }, onClose }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerApi.requestApproval.body, { note: '' });
  const ask = useAction(offerApi.requestApproval, { done: 'Approval requested' });
  const onPress = form.submit(async (body) => {
    await ask.run({ params: { id }, body });
    onClose();
    router.dismissTo(`/offers/${id}`);
  });
  return (
    <FormSheet
      title="Request approval"
      lead={[...approvalReasons, "It goes to the requisition's final approver."].join('. ')}
      action={{ label: 'Send for approval', onPress }}
      {...{ form, onClose }}
    >
      <TextField
        label="Why these terms?"
        hint="Optional. The candidate does not see it."
        multiline
        {...form.bind('note')}
      />
    </FormSheet>
  );
}

export function CountersignSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerApi.countersign.body, { name: '' });
  const countersign = useAction(offerApi.countersign, { done: 'Countersigned' });
  const letterSha256 = offer.letterSha256 ?? undefined;
  const onPress = form.submit(({ name }) =>
    countersign.run({ params: { id: offer.id }, body: { name, letterSha256 } }).then(onClose),
  );
  return (
    <FormSheet
      title="Countersign"
      lead={`Your typed name goes on this letter as your signature for ${useMe().company.name}.`}
      action={{ label: 'Sign for the company', onPress }}
      {...{ form, onClose }}
    >
      <TextField label="Your full name" kind="name" {...form.bind('name')} />
    </FormSheet>
  );
}

export function ResendSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerApi.resend.body, { message: offer.message ?? '' });
  const resend = useAction(offerApi.resend, { done: 'Offer sent again' });
  const onPress = form.submit((body) => resend.run({ params: { id: offer.id }, body }).then(onClose));
  return (
    <FormSheet
      title="Send again"
      lead={`A new link goes to ${offer.candidateEmail}, and earlier links stop working.`}
      action={{ label: 'Send a new link', icon: 'send', onPress }}
      {...{ form, onClose }}
    >
      <TextField label="Personal message" hint="Optional" multiline {...form.bind('message')} />
    </FormSheet>
  );
}

export function ExtendSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const from = new Date(Math.max(Date.now(), Date.parse(offer.expiresAt)));
  const form = useSchemaForm(offerApi.extend.body, { expiresAt: suggestedExpiry(from, useMe().timeZone) });
  const extend = useAction(offerApi.extend, { done: 'Offer extended' });
  const onPress = form.submit((body) => extend.run({ params: { id: offer.id }, body }).then(onClose));
  return (
    <FormSheet
      title="Give more time"
      lead={`${offer.candidateName} is emailed the new deadline. The letter stays as it was sent.`}
      action={{ label: 'Extend the offer', onPress }}
      {...{ form, onClose }}
    >
      <InstantField label="New expiry" {...form.bind('expiresAt')} />
    </FormSheet>
  );
}

export function WithdrawSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerApi.withdraw.body, { reason: '', tellCandidate: true });
  const withdraw = useAction(offerApi.withdraw, { done: 'Offer withdrawn' });
  const onPress = form.submit((body) => withdraw.run({ params: { id: offer.id }, body }).then(onClose));
  return (
    <FormSheet
      title="Withdraw the offer"
      lead={`${offer.candidateName} can then no longer sign it.`}
      action={{ label: 'Withdraw', look: 'danger', onPress }}
      {...{ form, onClose }}
    >
      <TextField
        label="Reason"
        hint="Optional. The candidate does not see it."
        multiline
        {...form.bind('reason')}
      />
      <Toggle label="Tell the candidate by email" {...form.bind('tellCandidate')} />
    </FormSheet>
  );
}

export function VoidSheet({ offer, onClose }: OfferSheetProps): ReactElement {
  const form = useSchemaForm(offerApi.void.body, { reason: '' });
  const recordVoid = useAction(offerApi.void, { done: 'Recorded as void' });
  const onPress = form.submit((body) => recordVoid.run({ params: { id: offer.id }, body }).then(onClose));
  return (
    <FormSheet
      title="Record as void"
      lead="For a hire that fell through, or terms that must change. The signed PDF stays, and the candidate is not emailed. This cannot be undone."
      action={{ label: 'Record as void', look: 'danger', onPress }}
      {...{ form, onClose }}
    >
      {!offer.actions.includes('mark_hired') && (
        <Notice
          tone="waiting"
          message={`${offer.candidateName} stays hired, and keeps the seat, until you move them to another stage.`}
        />
      )}
      <TextField label="Reason" multiline {...form.bind('reason')} />
    </FormSheet>
  );
}
