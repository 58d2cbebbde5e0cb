import { signingApi } from '@hiring/shared/offers';
import type { Metadata } from 'next';
import type { ReactElement } from 'react';
import { OfferPage } from '../../../components/signing/offer-page';
import { serverApi } from '../../../lib/server-api';

export const metadata: Metadata = { title: 'Your offer', robots: { index: false } };

export default async function SignRoute({
  params,
}: {
  params: Promise<{ token: string }>;
}): Promise<ReactElement> {
  const { token } = await params;
  return <OfferPage token={token} initial={await serverApi.call(signingApi.read, { params: { token } })} />;
}
