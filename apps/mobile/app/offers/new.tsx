import { useLocalSearchParams } from 'expo-router';
import type { ReactElement } from 'react';
import { OfferEditor } from '@/components/offers/offer-editor';

export default function NewOfferRoute(): ReactElement {
  const { applicationId } = useLocalSearchParams<{ applicationId: string }>();
  return <OfferEditor applicationId={applicationId} />;
}
