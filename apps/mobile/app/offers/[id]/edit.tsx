import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferEditor } from '@/components/offers/offer-editor';
import { Loaded } from '@/components/ui';
import { useOffer } from '@/lib/offers/use-offer';

export default function EditOfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useOffer(id)} title="Offer">
      {(offer) => <OfferEditor applicationId={offer.applicationId} offer={offer} />}
    </Loaded>
  );
}
