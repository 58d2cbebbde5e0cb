import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferDetail } from '@/components/offers/offer-detail';
import { Loaded } from '@/components/ui';
import { useOffer } from '@/lib/offers/use-offer';

export default function OfferRoute(): ReactElement {
  const { id } = useLocalSearchParams<{ id: string }>();
  return (
    <Loaded query={useOffer(id)} title="Offer">
      {(offer) => <OfferDetail offer={offer} />}
    </Loaded>
  );
}
