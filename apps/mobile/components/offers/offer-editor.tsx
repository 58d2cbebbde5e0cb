import { templateApi } from '@hiring/shared/letters';
import { awaitsSignature, offerApi, type Offer, type OfferTerms } from '@hiring/shared/offers';
import { router } from 'expo-router';
import { useState, type ReactElement } from 'react';
import { Loaded } from '@/components/ui';
import { useAction, useRead } from '@/lib/queries';
import { OfferForm } from './offer-form';

function warningFor(offer: Offer): string | false {
  if (awaitsSignature(offer.status))
    return `Saving ends ${offer.candidateName}'s link to the present version.`;
  if (offer.status !== 'draft') return false;
  if (offer.countersignerName) return 'A change voids the countersignature, and any approval.';
  return ['pending', 'approved'].includes(offer.approval) && 'A change voids the approval.';
}

/** Writes a new offer, edits a draft, or revises one that was sent. Saving leads to the server's PDF. */
export function OfferEditor({
  applicationId,
  offer: latest,
}: {
  applicationId: string;
  offer?: Offer;
}): ReactElement {
  // As it was when the form opened, so that saving notices someone else's edit.
  const [offer] = useState(latest);
  const basis = useRead(offerApi.basis, { params: { id: applicationId } }, { fresh: true });
  const templates = useRead(templateApi.list, undefined, { fresh: true });
  const own = useRead(
    templateApi.read,
    { params: { id: offer?.templateId ?? '' } },
    { enabled: Boolean(offer) },
  );
  const [create, update, revise] = [
    useAction(offerApi.create),
    useAction(offerApi.update),
    useAction(offerApi.revise),
  ];
  const archived = own.data?.archived ? [own.data] : [];

  async function save(body: OfferTerms): Promise<void> {
    if (offer?.status === 'draft') {
      await update.run({ params: { id: offer.id }, body: { ...body, revision: offer.revision } });
      return router.dismissTo(`/offers/${offer.id}/letter`);
    }
    const { id } = await (offer
      ? revise.run({ params: { id: offer.id }, body })
      : create.run({ body: { ...body, applicationId } }));
    router.replace(`/offers/${id}/letter`);
  }

  return (
    <Loaded query={basis} title="Offer">
      {(loaded) => (
        <Loaded query={templates} title="Offer">
          {({ items }) => (
            <OfferForm
              basis={loaded}
              templates={[...items, ...archived]}
              offer={offer}
              warning={offer && warningFor(offer)}
              onSave={save}
            />
          )}
        </Loaded>
      )}
    </Loaded>
  );
}
