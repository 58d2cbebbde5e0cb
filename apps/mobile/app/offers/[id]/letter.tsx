import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferLetter } from '@/components/offers/offer-letter';
import { Loaded } from '@/components/ui';
import { useOffer } from '@/lib/offers/use-offer';

export default function OfferLetterRoute(): ReactElement {
  const { id, file } = useLocalSearchParams<{ id: string; file?: string }>();
  return (
    <Loaded query={useOffer(id)} title="Letter">
      {(offer) => <OfferLetter offer={offer} file={file === 'signed' ? 'signed' : 'letter'} />}
    </Loaded>
  );
}
