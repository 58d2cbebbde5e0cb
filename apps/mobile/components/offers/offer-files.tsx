import type { Offer } from '@hiring/shared/offers';
import { router } from 'expo-router';
import type { ReactElement } from 'react';
import { ListRow, RowsCard } from '@/components/ui';
import { openSigningCopy } from '@/lib/offers/open-files';

export function OfferFiles({ offer }: { offer: Offer }): ReactElement | null {
  if (!offer.pdfKey) return null;
  const letter = `/offers/${offer.id}/letter` as const;
  return (
    <RowsCard>
      {offer.signedAt && (
        <ListRow
          icon="shield-checkmark"
          tone="good"
          title="Signed PDF"
          detail="Sealed, with its certificate of signing"
          onPress={() => router.push(`${letter}?file=signed`)}
        />
      )}
      <ListRow
        icon="document-text"
        title={offer.sentAt ? 'Letter as sent' : 'Letter'}
        onPress={() => router.push(letter)}
      />
      <ListRow
        icon="phone-portrait"
        title="See what the candidate sees"
        detail="A read-only copy of the signing page"
        onPress={() => openSigningCopy(offer)}
      />
    </RowsCard>
  );
}
