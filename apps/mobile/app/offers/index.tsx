import type { ReactElement } from 'react';
import { OfferList } from '@/components/offers/offer-list';
import { SigningSettings } from '@/components/offers/signing-settings';
import { Page } from '@/components/ui';

export default function OffersRoute(): ReactElement {
  return (
    <Page title="Offers" scroll={false} actions={<SigningSettings />}>
      <OfferList />
    </Page>
  );
}
